import { isDeepStrictEqual } from 'node:util';
import { meetingPoint } from '@frutear/core/walkRules';
import type { Walk, WalkSummary, WalkUnderReview } from '@frutear/core/walks';
import { walkStateAt } from '@frutear/core/walkState';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { users } from '../../db/schema/accounts';
import { trees } from '../../db/schema/trees';
import { attendance, messages, type WalkRow, walkRoutes, walkStops } from '../../db/schema/walks';
import { found } from '../../errors';
import type { Context } from '../../services/context';
import { walkerColumns } from '../accounts/profile';
import { utcOffsetMin } from '../places/localTime';
import type { StreetRouter } from '../streets/router';
import { messageVisibleTo, treeVisibleTo, walkerVisibleTo } from '../visibility';
import { selectKnownWalk, wasRemoved } from './access';
import { stopColumns, toStop } from './stops';

export const walkUrl = (config: Config, walkId: string) =>
  `${config.PUBLIC_URL}/app/walks/${walkId}`;

const viewer = sql.placeholder('viewerId');
const walkIds = sql.placeholder('walkIds');

/** Turns walk rows into what one viewer is shown of them. */
export function createWalkViews({ db, clock, config }: Context, router: StreetRouter) {
  const isUnread = and(
    eq(messages.walkId, attendance.walkId),
    gt(messages.seq, attendance.readSeq),
    sql`${messages.userId} is distinct from ${viewer}`,
    messageVisibleTo(viewer),
  );
  const seatsQuery = db
    .select({
      walkId: attendance.walkId,
      ...walkerColumns,
      sharing: attendance.sharing,
      visible: sql<boolean>`${walkerVisibleTo(viewer, users.id)}`,
      unreadCount: sql<number>`case when ${users.id} = ${viewer} then (select count(*)::int from ${messages} where ${isUnread}) else 0 end`,
    })
    .from(attendance)
    .innerJoin(users, eq(users.id, attendance.userId))
    .where(sql`${attendance.walkId} = any(${walkIds})`)
    .orderBy(attendance.joinedAt)
    .prepare('walk_seats');
  const stopsQuery = db
    .select({ walkId: walkStops.walkId, treeId: walkStops.treeId, tree: stopColumns })
    .from(walkStops)
    .leftJoin(trees, and(eq(trees.id, walkStops.treeId), treeVisibleTo(viewer)))
    .where(sql`${walkStops.walkId} = any(${walkIds})`)
    .orderBy(walkStops.position)
    .prepare('walk_stops');
  const knownWalk = selectKnownWalk(db, viewer, sql.placeholder('walkId')).prepare('known_walk');

  async function summarise(
    viewerId: string,
    rows: WalkRow[],
  ): Promise<(WalkSummary | WalkUnderReview)[]> {
    const parameters = { viewerId, walkIds: rows.map(({ id }) => id) };
    const [allSeats, allStops] = await Promise.all([
      seatsQuery.execute(parameters),
      stopsQuery.execute(parameters),
    ]);
    return rows.map((row) => {
      const { id, organiserId, title, timeZone, meetLat, meetLng, meetNote, distanceM, capacity } =
        row;
      const when = {
        startsAt: row.startsAt.toISOString(),
        endsAt: row.endsAt.toISOString(),
        timeZone,
        utcOffsetMin: utcOffsetMin(timeZone, row.startsAt),
      };
      if (row.status !== 'visible') return { id, ...when, status: 'hidden' };

      const seats = allSeats.filter(({ walkId }) => walkId === id);
      const stops = allStops
        .filter(({ walkId }) => walkId === id)
        .map(({ treeId, tree }) => toStop(treeId, tree));
      const mine = seats.find((seat) => seat.id === viewerId);
      const status = walkStateAt(row, clock.now().getTime());
      return {
        ...{
          id,
          organiserId,
          title,
          status,
          ...when,
          meetLat,
          meetLng,
          meetNote,
          stops,
          distanceM,
          capacity,
        },
        cancelledAt: row.cancelledAt?.toISOString() ?? null,
        treeIds: stops.map(({ treeId }) => treeId),
        attendeeCount: seats.length,
        attendees: seats
          .filter(({ visible }) => visible)
          .map((seat) => ({
            id: mine && seat.id,
            nickname: seat.nickname,
            avatar: seat.avatar,
            organiser: seat.id === organiserId,
          })),
        attending: mine !== undefined,
        sharing: status === 'live' && mine?.sharing === true,
        unreadCount: mine?.unreadCount ?? 0,
      };
    });
  }

  async function detail(viewerId: string, walkId: string): Promise<Walk | WalkUnderReview> {
    const row = found((await knownWalk.execute({ viewerId, walkId }))[0]);
    const [[summary], [stored]] = await Promise.all([
      summarise(viewerId, [row]),
      db.select().from(walkRoutes).where(eq(walkRoutes.walkId, walkId)),
    ]);
    const walk = found(summary);
    if (walk.status === 'hidden') return walk;

    const available = walk.stops.filter((stop) => stop.available);
    // The stored path would show where an unavailable stop is.
    const route =
      stored &&
      isDeepStrictEqual(
        stored.treeIds,
        available.map(({ treeId }) => treeId),
      )
        ? stored.route
        : await router.routeThrough(meetingPoint(walk), available);
    return {
      ...walk,
      ...route,
      url: walkUrl(config, walkId),
      removed: !walk.attending && (await wasRemoved(db, viewerId, walkId)),
    };
  }

  const isKnown = async (viewerId: string, walkId: string) =>
    (await knownWalk.execute({ viewerId, walkId })).length > 0;

  return { summarise, detail, isKnown };
}

export type WalkViews = ReturnType<typeof createWalkViews>;
