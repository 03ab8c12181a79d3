import { and, eq, notExists } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { ContentStatus } from '../../db/schema/columns';
import { reports } from '../../db/schema/safety';
import { messages } from '../../db/schema/walks';
import { found } from '../../errors';
import { publish } from '../../services/events';

export async function setMessageStatus(tx: Transaction, messageId: string, status: ContentStatus) {
  const [changed] = await tx
    .update(messages)
    .set({ status })
    .where(eq(messages.id, messageId))
    .returning();
  const { walkId } = found(changed);
  if (status === 'visible') return publish(tx, 'walk_changed', { walkId });
  await publish(tx, 'message_removed', { walkId, messageId });

  if (status !== 'deleted') return;
  // Deleted words are erased, but not before a moderator has seen what was reported.
  const awaitingReview = tx
    .select()
    .from(reports)
    .where(and(eq(reports.messageId, messageId), eq(reports.status, 'open')));
  await tx
    .update(messages)
    .set({ text: null })
    .where(and(eq(messages.id, messageId), notExists(awaitingReview)));
}
