import { stopObstacle } from '@frutear/core/walkRules';
import type { Stop } from '@frutear/core/walks';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchRoutePlan } from '../../lib/api/planning';
import { queryKeys } from '../../lib/cache/queryKeys';
import { getDraftMonth, getDraftTreeIds, type WalkDraft } from '../../lib/walkDraft';
import { useCatalogue } from '../species/useCatalogue';

/** The draft's stops with their current availability, and the route through them. */
export function useDraftRoute(draft: WalkDraft) {
  const { findSpecies } = useCatalogue();
  const treeIds = getDraftTreeIds(draft);
  const { data: route } = useQuery({
    queryKey: queryKeys.getRoutePlanKey(draft.meet, treeIds),
    queryFn: treeIds.length > 0 ? () => fetchRoutePlan(draft.meet, treeIds) : skipToken,
  });
  const stops = route?.stops ?? draft.stops;

  function getStopViolation(stop: Stop) {
    return stop.available
      ? stopObstacle(stop, findSpecies(stop.speciesId), draft.meet, getDraftMonth(draft))
      : null;
  }

  return { route, stops, getStopViolation, hasInvalidStops: stops.some(getStopViolation) };
}
