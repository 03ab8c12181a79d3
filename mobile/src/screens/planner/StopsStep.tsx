import type { Point } from '@frutear/core/geo';
import { type OfferedTree, type RoutePlan, type Stop, WALK_LIMITS } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { Column, Row } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Footer, ScrollBody } from '../../components/base/Screen';
import { TreeMarker } from '../../components/map/TreeMarker';
import { OfferedTreeList } from '../../components/planner/OfferedTreeList';
import type { PlannerStepProps } from '../../components/planner/PlannerFrame';
import { StopEditor } from '../../components/planner/StopEditor';
import { RouteMap } from '../../components/walks/RouteMap';
import { useDraftRoute } from '../../hooks/planner/useDraftRoute';
import { useServerFieldError } from '../../hooks/planner/useDraftSubmission';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import {
  fetchOfferedTrees,
  fetchShortestRoutePlan,
  fetchSuggestedRoutePlan,
} from '../../lib/api/planning';
import { queryKeys } from '../../lib/cache/queryKeys';
import { formatRouteLength } from '../../lib/format/units';
import { showToast } from '../../lib/toast';
import { getDraftMonth, getDraftTreeIds } from '../../lib/walkDraft';
import { updateWalkDraft } from '../../stores/drafts';

const INITIAL_FIT_TREE_COUNT = 8;

const getStopPoints = (stops: Stop[]): Point[] => stops.filter((stop) => stop.available);

export function StopsStep({ draftId, draft }: PlannerStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { getSpeciesName } = useCatalogue();
  const { route, stops, hasInvalidStops } = useDraftRoute(draft);
  const serverError = useServerFieldError(draftId)('treeIds');
  const month = getDraftMonth(draft);
  const treeIds = getDraftTreeIds(draft);
  const setStops = (nextStops: Stop[]) => updateWalkDraft(draftId, { stops: nextStops });

  const offerQuery = useQuery({
    queryKey: queryKeys.getOfferedTreesKey(draft.meet, month),
    queryFn: () => fetchOfferedTrees(draft.meet, month),
  });
  const offer = offerQuery.data;
  const unselectedTrees = offer?.trees.filter(({ treeId }) => !treeIds.includes(treeId)) ?? [];

  // The camera follows computed routes only. Moving it on each manual pick would shift the next target.
  const [fittedStops, setFittedStops] = useState(() => getStopPoints(draft.stops));
  const nearestTrees = useMemo(() => offer?.trees.slice(0, INITIAL_FIT_TREE_COUNT), [offer]);

  function applyRoutePlan(plan: RoutePlan) {
    // Seeds the route query, which would otherwise request the same route again.
    const plannedTreeIds = plan.stops.map(({ treeId }) => treeId);
    queryClient.setQueryData(queryKeys.getRoutePlanKey(draft.meet, plannedTreeIds), plan);
    setStops(plan.stops);
    setFittedStops(getStopPoints(plan.stops));
  }

  const suggestion = useMutation({
    mutationFn: () => fetchSuggestedRoutePlan(draft.meet, month),
    onSuccess: applyRoutePlan,
  });
  const reordering = useMutation({
    mutationFn: () => fetchShortestRoutePlan(draft.meet, treeIds),
    onSuccess: applyRoutePlan,
  });

  function addStop(tree: OfferedTree) {
    if (stops.length >= WALK_LIMITS.maxStops)
      showToast(t('planner.tooManyStops', { max: WALK_LIMITS.maxStops }));
    else setStops([...stops, { ...tree, available: true }]);
  }

  return (
    <>
      <RouteMap
        meet={draft.meet}
        stops={stops}
        path={route?.path}
        fitPoints={fittedStops.length > 0 ? fittedStops : nearestTrees}
        onStopPress={(treeId) => setStops(stops.filter((stop) => stop.treeId !== treeId))}
        style={{ height: '38%' }}
      >
        {unselectedTrees.map((tree) => (
          <TreeMarker
            key={tree.treeId}
            {...tree}
            label={t('planner.addStop', { name: getSpeciesName(tree.speciesId) })}
            onPress={() => addStop(tree)}
          />
        ))}
      </RouteMap>
      <ScrollBody>
        <Column>
          <ListRow
            title={t('planner.selectedCount', {
              selected: stops.length,
              max: WALK_LIMITS.maxStops,
            })}
            description={route ? formatRouteLength(route.distanceM) : t('planner.stopsHint')}
          />
          <Row wraps>
            {offer && !offer.shortage && (
              <Button
                shape="pill"
                variant="secondary"
                icon="auto-fix"
                label={t('planner.suggest')}
                isBusy={suggestion.isPending}
                onPress={suggestion.mutate}
              />
            )}
            {stops.length > 1 && (
              <Button
                shape="pill"
                variant="secondary"
                icon="map-marker-path"
                label={t('planner.shortest')}
                isBusy={reordering.isPending}
                onPress={reordering.mutate}
              />
            )}
          </Row>
          {serverError && <Callout tone="error" message={serverError} />}
          {route?.followsStreets === false && (
            <Callout tone="warning" message={t('walk.straightRoute')} />
          )}
          <StopEditor draft={draft} onChange={setStops} />
        </Column>
        {offer ? (
          <OfferedTreeList
            trees={unselectedTrees}
            shortage={offer.shortage}
            month={month}
            onAdd={addStop}
          />
        ) : (
          <QueryFallback query={offerQuery} />
        )}
      </ScrollBody>
      <Footer>
        <Button
          label={hasInvalidStops ? t('planner.fixStops') : t('planner.toReview')}
          isDisabled={stops.length === 0 || hasInvalidStops}
          onPress={() => navigation.navigate('PlanReview', { draftId })}
        />
      </Footer>
    </>
  );
}
