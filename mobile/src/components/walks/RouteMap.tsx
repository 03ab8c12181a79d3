import { offsetPoint, type Point } from '@frutear/core/geo';
import type { Stop, StopTree } from '@frutear/core/walks';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { ZOOM } from '../../lib/map/viewport';
import { MARKER_Z_INDEX } from '../map/mapContract';
import { MapMarker } from '../map/MapMarker';
import { MapPath } from '../map/MapPath';
import { FruitDisc, TextDisc } from '../map/markerShapes';
import { PinMarker } from '../map/PinMarker';
import { TileMap, type TileMapProps } from '../map/TileMap';

const STOP_MARKER_SIZE = 54;
const FIT_PADDING = { top: 44, right: 30, bottom: 30, left: 30 };
// Limits the zoom for a very short route.
const MIN_FIT_RADIUS_M = 60;

function StopMarker({
  stop,
  number,
  onPress,
}: {
  stop: StopTree;
  number: number;
  onPress?: (treeId: string) => void;
}) {
  const { t } = useTranslation();
  const { getSpeciesName } = useCatalogue();
  return (
    <MapMarker
      point={stop}
      label={t('walk.stopLabel', { number, name: getSpeciesName(stop.speciesId) })}
      width={STOP_MARKER_SIZE}
      height={STOP_MARKER_SIZE}
      zIndex={MARKER_Z_INDEX.stop}
      onPress={onPress && (() => onPress(stop.treeId))}
    >
      <FruitDisc speciesId={stop.speciesId} />
      <View style={{ position: 'absolute', top: 0, right: 0 }}>
        <TextDisc variant="badge" text={String(number)} />
      </View>
    </MapMarker>
  );
}

interface RouteMapProps extends Omit<TileMapProps, 'label' | 'initialCamera' | 'fit'> {
  meet: Point;
  stops: Stop[];
  path: Point[] | undefined;
  /** The camera is fitted to these points and `meet`. Defaults to `path`. */
  fitPoints?: Point[];
  onStopPress?: (treeId: string) => void;
}

export function RouteMap({
  meet,
  stops,
  path,
  fitPoints = path,
  onStopPress,
  children,
  ...mapProps
}: RouteMapProps) {
  const { t } = useTranslation();
  const { lat, lng } = meet;
  const fit = useMemo(() => {
    const meetCorners = [-MIN_FIT_RADIUS_M, MIN_FIT_RADIUS_M].map((offsetM) =>
      offsetPoint({ lat, lng }, offsetM, offsetM),
    );
    return { points: [...meetCorners, ...(fitPoints ?? [])], padding: FIT_PADDING };
  }, [lat, lng, fitPoints]);

  return (
    <TileMap
      {...mapProps}
      label={t('walk.routeMap')}
      initialCamera={{ center: meet, zoom: ZOOM.street }}
      fit={fit}
    >
      {path && <MapPath points={path} />}
      <PinMarker point={meet} label={t('walk.meetingPoint')} symbol="flag" />
      {stops.map(
        (stop, index) =>
          stop.available && (
            <StopMarker key={stop.treeId} stop={stop} number={index + 1} onPress={onStopPress} />
          ),
      )}
      {children}
    </TileMap>
  );
}
