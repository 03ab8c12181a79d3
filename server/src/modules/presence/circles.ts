import type { Point } from '@frutear/core/geo';
import { and, eq, gt, sql } from 'drizzle-orm';
import { attendance, walks } from '../../db/schema/walks';
import type { Store } from '../../services/context';
import { encodeEvent, notification } from '../../services/events';
import { strangersTo, walkVisibleTo } from '../visibility';

/** Who is sharing in a live walk, and whom each of them may not see. */
export interface Circle {
  endsAtMs: number;
  strangersBySharer: Map<string, string[]>;
}

// Sharing can only be switched on in a live walk, so only the end needs checking.
const isSharer = and(
  eq(attendance.walkId, sql.placeholder('walkId')),
  attendance.sharing,
  gt(walks.endsAt, sql`${sql.placeholder('now')}`),
  walkVisibleTo(attendance.userId),
);

export function createCircles({ db, clock }: Store) {
  const sharersQuery = db
    .select({
      userId: attendance.userId,
      strangers: strangersTo(attendance.userId),
      endsAt: walks.endsAt,
    })
    .from(attendance)
    .innerJoin(walks, eq(walks.id, attendance.walkId))
    .where(isSharer)
    .prepare('walk_sharers');
  const announceIfSharer = db
    .select({ announced: notification(sql.placeholder('event')) })
    .from(attendance)
    .innerJoin(walks, eq(walks.id, attendance.walkId))
    .where(and(isSharer, eq(attendance.userId, sql.placeholder('userId'))))
    .prepare('announce_position');

  return {
    async load(walkId: string): Promise<Circle> {
      const sharers = await sharersQuery.execute({ walkId, now: clock.now() });
      return {
        endsAtMs: sharers[0]?.endsAt.getTime() ?? 0,
        strangersBySharer: new Map(sharers.map(({ userId, strangers }) => [userId, strangers])),
      };
    },

    /** Tells every process of a position, if its sender is sharing. It is stored nowhere. */
    async announce(
      report: Point & { walkId: string; userId: string; newcomer: boolean },
    ): Promise<boolean> {
      const now = clock.now();
      const event = encodeEvent('position', { ...report, ts: now.getTime() });
      return (
        (
          await announceIfSharer.execute({
            walkId: report.walkId,
            userId: report.userId,
            now,
            event,
          })
        ).length > 0
      );
    },
  };
}
