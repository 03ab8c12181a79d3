import { HOUR_MS, MINUTE_MS } from '@frutear/core/time';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import { walks } from '../../db/schema/walks';
import { later } from '../../services/clock';
import type { Store } from '../../services/context';
import type { Jobs, WalkMailKind } from '../../services/jobs';
import { attendeeIds } from './access';

const REMIND_BEFORE_MS = 3 * HOUR_MS;
// The queue goes by the database's clock, which may run a little ahead of ours.
const CLOCK_SLACK_MS = MINUTE_MS;

/** One job for each attendee, so that one bad mailbox delays nobody else. */
export async function queueWalkMail(
  jobs: Jobs,
  tx: Transaction,
  walkId: string,
  kind: WalkMailKind,
  exceptId?: string | null,
) {
  for (const userId of await attendeeIds(tx, walkId)) {
    if (userId !== exceptId) await jobs.enqueue(tx, 'walk_mail', { walkId, userId, kind });
  }
}

export async function scheduleReminder(
  { jobs, clock }: Store,
  tx: Transaction,
  walkId: string,
  startsAt: Date,
) {
  const delayMs = startsAt.getTime() - REMIND_BEFORE_MS - clock.now().getTime();
  if (delayMs >= 0) await jobs.enqueue(tx, 'walk_reminder', { walkId }, delayMs);
}

/** Does nothing if the walk has since moved to later, or its reminder has gone out. */
export function remindAttendees({ transaction, jobs, clock }: Store, walkId: string) {
  return transaction(async (tx) => {
    const isDue = lte(walks.startsAt, later(clock.now(), REMIND_BEFORE_MS + CLOCK_SLACK_MS));
    const { rowCount } = await tx
      .update(walks)
      .set({ remindedFor: walks.startsAt })
      .where(
        and(
          eq(walks.id, walkId),
          isDue,
          sql`${walks.remindedFor} is distinct from ${walks.startsAt}`,
        ),
      );
    if (rowCount) await queueWalkMail(jobs, tx, walkId, 'reminder');
  });
}
