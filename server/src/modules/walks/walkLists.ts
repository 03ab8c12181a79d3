import { boxAround, type Point } from '@frutear/core/geo';
import { WALK_LIMITS, type WalkPage } from '@frutear/core/walks';
import { and, eq, gt, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { attendance, walks } from '../../db/schema/walks';
import { earlier } from '../../services/clock';
import type { Store } from '../../services/context';
import { type Cursor, cutPage, pagedBy } from '../paging';
import { cellsCovering } from '../places/geohashCover';
import { centreParameters, metresFrom } from '../places/groundSql';
import { walkKnownTo, walkVisibleTo } from '../visibility';
import type { WalkViews } from './walkViews';

export const MEET_CELL_LENGTH = 4;
const NEARBY_M = 15_000;
const WALKS_PER_PAGE = 20;

export function createWalkLists({ db, clock }: Store, views: WalkViews) {
  async function page(
    viewerId: string,
    which: SQL | undefined,
    order: 'oldest' | 'newest',
    cursor?: Cursor,
  ): Promise<WalkPage> {
    const paging = pagedBy(walks.startsAt, walks.id, order, cursor);
    const matches = await db
      .select()
      .from(walks)
      .where(and(which, paging.where))
      .orderBy(...paging.orderBy)
      .limit(WALKS_PER_PAGE + 1);
    const { rows, next } = cutPage(matches, WALKS_PER_PAGE, (walk) => walk.startsAt);
    return { walks: await views.summarise(viewerId, rows), next };
  }

  return {
    /** Live and coming walks, soonest first. */
    nearby(viewerId: string, point: Point, cursor?: Cursor) {
      const now = clock.now();
      const which = and(
        inArray(walks.meetCell, cellsCovering(boxAround(point, NEARBY_M), MEET_CELL_LENGTH)),
        // Implied by the end being ahead, but this one an index can use.
        gt(walks.startsAt, earlier(now, WALK_LIMITS.maxDurationMs)),
        gt(walks.endsAt, now),
        isNull(walks.cancelledAt),
        lte(metresFrom(centreParameters(point), walks.meetLat, walks.meetLng), NEARBY_M),
        walkVisibleTo(viewerId),
      );
      return page(viewerId, which, 'oldest', cursor);
    },

    /** A cancelled walk stays under `going` until its time has passed, so that nobody misses the news. */
    attendedBy(viewerId: string, when: 'going' | 'past' | undefined, cursor?: Cursor) {
      const attended = db
        .select({ id: attendance.walkId })
        .from(attendance)
        .where(eq(attendance.userId, viewerId));
      const inTime = when && (when === 'going' ? gt : lte)(walks.endsAt, clock.now());
      return page(
        viewerId,
        and(inArray(walks.id, attended), inTime, walkKnownTo(viewerId)),
        when === 'going' ? 'oldest' : 'newest',
        cursor,
      );
    },
  };
}
