import { isDeepStrictEqual } from 'node:util';
import { meetingPoint, stopObstacle, timesObstacle } from '@frutear/core/walkRules';
import type { StopTree, WalkPlan } from '@frutear/core/walks';
import { invalidField, Refusal } from '../../errors';
import type { Store } from '../../services/context';
import { monthAt } from '../places/localTime';
import { requireAllowedText } from '../publicText';
import type { Catalogue } from '../species/catalogue';
import type { NearbyTrees } from '../trees/nearby';
import { readStops } from './stops';

/** For a new walk, with nothing `before` it, everything has changed. */
export function whatChanged(plan: WalkPlan, before: WalkPlan | undefined) {
  const differs = (...fields: (keyof WalkPlan)[]) =>
    fields.some((field) => !isDeepStrictEqual(plan[field], before?.[field]));
  return {
    time: differs('startsAt', 'endsAt'),
    point: differs('meetLat', 'meetLng'),
    place: differs('meetLat', 'meetLng') || (plan.meetNote ?? '') !== (before?.meetNote ?? ''),
    stops: differs('treeIds'),
  };
}

export function createPlanChecker({ db, clock }: Store, catalogue: Catalogue, nearby: NearbyTrees) {
  /**
   * Refuses a plan that breaks a rule, and returns its available stops. An edit answers only for
   * what it changes: a tree that was hidden since, or marked beside the meeting point, stops nothing.
   */
  return async function checkPlan(
    organiserId: string,
    plan: WalkPlan,
    before?: WalkPlan,
  ): Promise<StopTree[]> {
    const changed = whatChanged(plan, before);
    const meet = meetingPoint(plan);
    requireAllowedText({ title: plan.title, meetNote: plan.meetNote });

    if (plan.endsAt <= plan.startsAt)
      throw invalidField('endsAt', 'expected a time after startsAt');
    const badTimes = timesObstacle(
      plan.startsAt.getTime(),
      plan.endsAt.getTime(),
      clock.now().getTime(),
    );
    if (badTimes)
      throw new Refusal(badTimes, { field: badTimes === 'too_long' ? 'endsAt' : 'startsAt' });

    const repeated = plan.treeIds.find((treeId, index) => plan.treeIds.indexOf(treeId) !== index);
    if (repeated) throw new Refusal('repeated_tree', { field: 'treeIds', treeId: repeated });

    const stops = await readStops(db, organiserId, plan.treeIds);
    const { byId } = await catalogue.current();
    const month = monthAt(meet, plan.startsAt);
    for (const stop of stops) {
      const isNew = !before?.treeIds.includes(stop.treeId);
      const obstacle = stop.available
        ? (isNew || changed.time || changed.point) &&
          stopObstacle(stop, byId.get(stop.speciesId), meet, month)
        : isNew && 'tree_unavailable';
      if (obstacle) throw new Refusal(obstacle, { field: 'treeIds', treeId: stop.treeId });
    }

    if (changed.point && (await nearby.isBesidePrivateTree(meet)))
      throw new Refusal('private_meeting_point', { field: 'meetLat' });
    return stops.filter((stop) => stop.available);
  };
}

export type PlanChecker = ReturnType<typeof createPlanChecker>;
