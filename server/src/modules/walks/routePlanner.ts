import { distanceM, type Point } from '@frutear/core/geo';
import { suggestStops } from '@frutear/core/stopSuggestion';
import { type RoutePlan, WALK_LIMITS } from '@frutear/core/walks';
import type { Context } from '../../services/context';
import type { StreetRouter } from '../streets/router';
import type { NearbyTrees } from '../trees/nearby';
import { readStops } from './stops';

/** Routes for a walk that is still being planned. */
export function createRoutePlanner(
  { db, limits }: Context,
  router: StreetRouter,
  nearby: NearbyTrees,
) {
  async function preview(
    viewerId: string,
    meet: Point,
    treeIds: string[],
    shortest = false,
  ): Promise<RoutePlan> {
    await limits.routePlans.spend(viewerId);
    const asked = await readStops(db, viewerId, treeIds);
    const available = asked.filter((stop) => stop.available);
    const reorder =
      shortest && available.every((stop) => distanceM(meet, stop) <= WALK_LIMITS.stopWithinM);
    const stops = reorder
      ? [
          ...(await router.inShortestOrder(meet, available)),
          ...asked.filter((stop) => !stop.available),
        ]
      : asked;
    return {
      stops,
      ...(await router.routeThrough(
        meet,
        stops.filter((stop) => stop.available),
      )),
    };
  }

  async function suggest(viewerId: string, meet: Point, month: number): Promise<RoutePlan> {
    const { trees } = await nearby.offerStops(viewerId, meet, month);
    return preview(
      viewerId,
      meet,
      suggestStops(meet, trees).map(({ treeId }) => treeId),
      true,
    );
  }

  return { preview, suggest };
}
