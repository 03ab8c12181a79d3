import { distanceM, type Point } from '@frutear/core/geo';
import { advanceStopProgress, INITIAL_STOP_PROGRESS } from '@frutear/core/stopProgress';
import type { Walk } from '@frutear/core/walks';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { useTree } from '../../hooks/trees/useTree';
import { formatDistance } from '../../lib/format/units';
import { setStopProgress, useStopProgressStore } from '../../stores/sharing';
import { size } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { FruitIcon } from '../base/SpriteIcons';
import { ConfirmTreeButton } from '../trees/ConfirmTreeButton';

function StopConfirmation({ treeId }: { treeId: string }) {
  const { data: tree } = useTree(treeId);
  // The reserved height keeps the map from resizing when the tree loads.
  return (
    <View style={{ minHeight: size.control }}>{tree && <ConfirmTreeButton tree={tree} />}</View>
  );
}

/** `position` is the user's GPS position, or null while not sharing. */
export function NextStop({ walk, position }: { walk: Walk; position: Point | null }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useCatalogue();
  const stops = useMemo(() => walk.stops.filter((stop) => stop.available), [walk.stops]);
  const progress = useStopProgressStore(
    (progressByWalk) => progressByWalk[walk.id] ?? INITIAL_STOP_PROGRESS,
  );

  useEffect(() => {
    const nextProgress = position ? advanceStopProgress(progress, stops, position) : progress;
    if (nextProgress !== progress) setStopProgress(walk.id, nextProgress);
  }, [position, progress, stops, walk.id]);

  // A stop can become unavailable during the walk.
  const stopIndex = Math.min(progress.stopIndex, stops.length - 1);
  const stop = stops[stopIndex];
  if (!stop) return null;

  const selectStop = (index: number) =>
    setStopProgress(walk.id, { stopIndex: index, hasArrived: false });
  const orderText = t('together.stopOrder', {
    number: walk.stops.indexOf(stop) + 1,
    total: walk.stops.length,
  });
  return (
    <>
      <ListRow
        leading={<FruitIcon speciesId={stop.speciesId} scale={1.5} />}
        title={t('together.nextStop', { name: getSpeciesName(stop.speciesId) })}
        description={
          position ? `${orderText} · ${formatDistance(distanceM(position, stop))}` : orderText
        }
      >
        <Row gap="none">
          <Button
            shape="icon"
            variant="plain"
            icon="chevron-left"
            label={t('together.previousStop')}
            isDisabled={stopIndex === 0}
            onPress={() => selectStop(stopIndex - 1)}
          />
          <Button
            shape="icon"
            variant="plain"
            icon="chevron-right"
            label={t('together.followingStop')}
            isDisabled={stopIndex === stops.length - 1}
            onPress={() => selectStop(stopIndex + 1)}
          />
        </Row>
      </ListRow>
      <StopConfirmation key={stop.treeId} treeId={stop.treeId} />
    </>
  );
}
