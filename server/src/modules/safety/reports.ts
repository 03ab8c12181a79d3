import { type NewReport, REPORTS_TO_HIDE } from '@frutear/core/reports';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { reports } from '../../db/schema/safety';
import { found, Refusal } from '../../errors';
import type { Context } from '../../services/context';
import { publish } from '../../services/events';
import type { Threads } from '../messages/threads';
import type { TreeDetails } from '../trees/treeDetails';
import { vacateSeat } from '../walks/seats';
import type { WalkViews } from '../walks/walkViews';
import { CONTENT, lockContent } from './content';

export function createReporter(
  { db, transaction, clock, limits }: Context,
  treeDetails: TreeDetails,
  walkViews: WalkViews,
  threads: Threads,
) {
  return async function report(reporterId: string, { targetType, targetId, reason }: NewReport) {
    const onTarget = eq(reports.targetId, targetId);
    if (
      await db.$count(
        reports,
        and(onTarget, eq(reports.reporterId, reporterId), ne(reports.status, 'dismissed')),
      )
    )
      return;

    if (targetType === 'tree') await treeDetails.one(reporterId, targetId);
    if (targetType === 'walk' && !(await walkViews.isKnown(reporterId, targetId)))
      throw new Refusal('not_found');
    const message =
      targetType === 'message' ? await threads.findVisible(reporterId, targetId) : undefined;
    await limits.reports.spend(reporterId);

    await transaction(async (tx) => {
      // Under the lock, the third of three reports that arrive together counts all three.
      const item = found(await lockContent(tx, targetType, targetId));
      if (item.authorId === reporterId || message?.kind === 'notice')
        throw new Refusal('forbidden');
      const { reportColumn, setStatus } = CONTENT[targetType];
      await tx
        .insert(reports)
        .values({ reporterId, [reportColumn]: targetId, reason, createdAt: clock.now() })
        .onConflictDoNothing();

      // Reporters who have deleted their accounts do not count: they could be one person.
      const reporters = await tx.$count(
        reports,
        and(onTarget, eq(reports.status, 'open'), isNotNull(reports.reporterId)),
      );
      if (reporters >= REPORTS_TO_HIDE && item.status === 'visible')
        await setStatus(tx, targetId, 'hidden');

      // A walk that one can no longer see is a seat that one could never give back.
      if (targetType === 'walk') await vacateSeat(tx, reporterId, targetId);
      if (message)
        await publish(tx, 'message_removed', {
          walkId: message.walkId,
          messageId: targetId,
          onlyFor: reporterId,
        });
      await publish(tx, 'view_changed', { userId: reporterId });
    });
  };
}
