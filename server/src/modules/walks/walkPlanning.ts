import type { Notice } from '@frutear/core/messages';
import { meetingPoint } from '@frutear/core/walkRules';
import type { WalkPlan } from '@frutear/core/walks';
import { and, eq } from 'drizzle-orm';
import ngeohash from 'ngeohash';
import type { Queryable, Transaction } from '../../db/connection';
import { attendance, walkRoutes, walks, walkStops } from '../../db/schema/walks';
import { found, Refusal } from '../../errors';
import type { Context } from '../../services/context';
import { postNotice } from '../messages/append';
import { timeZoneAt, utcOffsetMin } from '../places/localTime';
import type { StreetRouter } from '../streets/router';
import { attendeeIds, lockOwnWalk } from './access';
import { queueWalkMail, scheduleReminder } from './mailQueue';
import { fromOrganiser, requireScheduled, reviseWalk } from './organising';
import { type PlanChecker, whatChanged } from './planChecks';
import { MEET_CELL_LENGTH } from './walkLists';

/** Creating and editing walks. */
export function createWalkPlanning(context: Context, checkPlan: PlanChecker, router: StreetRouter) {
  const { db, transaction, clock, limits, jobs } = context;

  /** Checks and routes a plan. This can be slow, so it happens before any lock is taken. */
  async function prepare(organiserId: string, plan: WalkPlan, before?: WalkPlan) {
    const { title, startsAt, endsAt, meetLat, meetLng, capacity } = plan;
    const stops = await checkPlan(organiserId, plan, before);
    const route = await router.routeThrough(meetingPoint(plan), stops);
    return {
      columns: {
        ...{ title, startsAt, endsAt, meetLat, meetLng, capacity },
        meetNote: plan.meetNote || null,
        meetCell: ngeohash.encode(meetLat, meetLng, MEET_CELL_LENGTH),
        timeZone: timeZoneAt(meetingPoint(plan)),
        distanceM: route.distanceM,
      },
      async saveRoute(tx: Transaction, walkId: string) {
        const routed = { treeIds: stops.map(({ treeId }) => treeId), route };
        await tx.delete(walkStops).where(eq(walkStops.walkId, walkId));
        await tx
          .insert(walkStops)
          .values(plan.treeIds.map((treeId, position) => ({ walkId, treeId, position })));
        await tx
          .insert(walkRoutes)
          .values({ walkId, ...routed })
          .onConflictDoUpdate({ target: walkRoutes.walkId, set: routed });
      },
    };
  }

  async function create(organiserId: string, plan: WalkPlan, clientId?: string): Promise<string> {
    const findRepeat = async (via: Queryable) =>
      clientId &&
      (
        await via
          .select()
          .from(walks)
          .where(and(eq(walks.organiserId, organiserId), eq(walks.clientId, clientId)))
      )[0]?.id;
    const repeat = await findRepeat(db);
    if (repeat) return repeat;

    const { columns, saveRoute } = await prepare(organiserId, plan);
    await limits.walks.spend(organiserId);
    return transaction(async (tx) => {
      const [walk] = await tx
        .insert(walks)
        .values({ ...columns, organiserId, clientId, createdAt: clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!walk) return found(await findRepeat(tx));
      await saveRoute(tx, walk.id);
      await tx
        .insert(attendance)
        .values({ walkId: walk.id, userId: organiserId, joinedAt: walk.createdAt });
      await scheduleReminder(context, tx, walk.id, walk.startsAt);
      return walk.id;
    });
  }

  /** False if another edit got in first, in which case nothing was saved. */
  async function tryEdit(
    organiserId: string,
    walkId: string,
    change: Partial<WalkPlan>,
  ): Promise<boolean> {
    const before = await transaction(async (tx) => {
      const walk = await lockOwnWalk(tx, organiserId, walkId);
      const stops = await tx
        .select()
        .from(walkStops)
        .where(eq(walkStops.walkId, walkId))
        .orderBy(walkStops.position);
      return { ...walk, treeIds: stops.map(({ treeId }) => treeId) };
    });
    requireScheduled(before, clock.now());
    const plan = { ...before, ...change };
    const changed = whatChanged(plan, before);
    const { columns, saveRoute } = await prepare(organiserId, plan, before);

    return transaction(async (tx) => {
      const walk = await lockOwnWalk(tx, organiserId, walkId);
      if (walk.revision !== before.revision) return false;
      requireScheduled(walk, clock.now());
      if (plan.capacity < (await attendeeIds(tx, walkId)).length)
        throw new Refusal('capacity_below_attendees', { field: 'capacity' });
      await reviseWalk(tx, walk, columns);
      await saveRoute(tx, walkId);

      const announce = (notice: Notice) => postNotice(tx, fromOrganiser(walk, clock.now()), notice);
      if (changed.time) {
        const { startsAt, endsAt, timeZone } = columns;
        await announce({
          code: 'time_changed',
          startsAt: startsAt.toISOString(),
          endsAt: endsAt.toISOString(),
          utcOffsetMin: utcOffsetMin(timeZone, startsAt),
        });
        await scheduleReminder(context, tx, walkId, startsAt);
      }
      if (changed.place) await announce({ code: 'place_changed' });
      if (changed.stops) await announce({ code: 'route_changed' });
      if (changed.time || changed.place)
        await queueWalkMail(jobs, tx, walkId, 'changed', organiserId);
      return true;
    });
  }

  async function edit(organiserId: string, walkId: string, change: Partial<WalkPlan>) {
    do await limits.walkEdits.spend(organiserId);
    while (!(await tryEdit(organiserId, walkId, change)));
  }

  return { create, edit };
}
