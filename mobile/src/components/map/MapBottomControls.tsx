import { boxHolds } from '@frutear/core/geo';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { Failure } from '../../lib/errors';
import { getQueryBox, type Viewport, ZOOM } from '../../lib/map/viewport';
import { saveLastFix } from '../../stores/lastFix';
import { requestCamera } from '../../stores/map';
import {
  finishTrip,
  getWalkerPosition,
  setWalkerPosition,
  useTripStore,
  useWalkerStore,
} from '../../stores/walker';
import { size, space } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { MapChip } from './MapChip';
import { MapOverlay, MapOverlayRow } from './MapOverlay';

export function MapBottomControls({
  viewport,
  onMarkTree,
}: {
  viewport: Viewport | undefined;
  onMarkTree: () => void;
}) {
  const { t } = useTranslation();
  const { location } = useServices();
  const isOnline = useIsOnline();
  const isWalking = useTripStore((state) => state.path !== null);
  const { hasMoved, position } = useWalkerStore();
  const isWalkerOffScreen = viewport && !boxHolds(getQueryBox(viewport.bounds, 0), position);

  const gpsMutation = useMutation({
    async mutationFn() {
      if ((await location.requestPermission()) === 'denied') throw new Failure('location_denied');
      return location.readFix();
    },
    onSuccess(fix) {
      saveLastFix(fix);
      setWalkerPosition(fix);
      requestCamera({ center: fix, zoom: ZOOM.street });
    },
  });

  return (
    <MapOverlay edge="bottom">
      <MapOverlayRow>
        {!hasMoved && <MapChip icon="gesture-tap" label={t('map.tapHint')} />}
        {isWalking && (
          <Button
            shape="pill"
            variant="floating"
            icon="skip-next"
            label={t('map.skip')}
            onPress={finishTrip}
          />
        )}
        {isWalkerOffScreen && (
          <Button
            shape="pill"
            variant="floating"
            icon="walk"
            label={t('map.findWalker')}
            onPress={() => requestCamera({ center: getWalkerPosition(), zoom: ZOOM.street })}
          />
        )}
      </MapOverlayRow>
      <MapOverlayRow>
        <Button
          variant="floating"
          icon="plus"
          label={t('tree.mark')}
          isDisabled={!isOnline}
          onPress={onMarkTree}
          style={{ paddingHorizontal: space.lg }}
        />
        <Button
          shape="icon"
          variant="floating"
          icon="crosshairs-gps"
          label={t('map.gps')}
          isBusy={gpsMutation.isPending}
          onPress={gpsMutation.mutate}
          style={{ width: size.control, height: size.control }}
        />
      </MapOverlayRow>
    </MapOverlay>
  );
}
