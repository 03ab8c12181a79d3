import type { ReportTarget } from '@frutear/core/reports';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { ContentStatus } from '../../db/schema/columns';
import { trees } from '../../db/schema/trees';
import { messages, walks } from '../../db/schema/walks';
import { publish } from '../../services/events';
import { setMessageStatus } from '../messages/messageStatus';
import { stopAllSharingIn } from '../presence/sharing';
import { setTreeStatus } from '../trees/tallies';

async function setWalkStatus(tx: Transaction, walkId: string, status: ContentStatus) {
  await tx.update(walks).set({ status }).where(eq(walks.id, walkId));
  if (status !== 'visible') await stopAllSharingIn(tx, walkId);
  await publish(tx, 'walk_changed', { walkId });
}

/** The three kinds of thing that can be reported and moderated. */
export const CONTENT = {
  tree: {
    table: trees,
    authorId: trees.authorId,
    reportColumn: 'treeId',
    setStatus: setTreeStatus,
  },
  walk: {
    table: walks,
    authorId: walks.organiserId,
    reportColumn: 'walkId',
    setStatus: setWalkStatus,
  },
  message: {
    table: messages,
    authorId: messages.userId,
    reportColumn: 'messageId',
    setStatus: setMessageStatus,
  },
} as const;

export async function lockContent(tx: Transaction, type: ReportTarget, id: string) {
  const { table, authorId } = CONTENT[type];
  const [item] = await tx
    .select({ status: table.status, authorId })
    .from(table)
    .where(eq(table.id, id))
    .for('no key update');
  return item;
}
