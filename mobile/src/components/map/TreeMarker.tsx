import { memo } from 'react';
import { fruitMarkerImage } from '../../art/markerImages';
import { size } from '../../styles/tokens/spacing';
import { MARKER_Z_INDEX } from './mapContract';
import { MapMarker } from './MapMarker';
import { FruitDisc, TextDisc } from './markerShapes';

const FADED_OPACITY = 0.5;

// The props are primitives, so that a refetch does not re-render unchanged markers.
interface TreeMarkerProps {
  treeId: string;
  speciesId: string;
  lat: number;
  lng: number;
  label: string;
  /** Shown instead of the fruit sprite. */
  letter?: string;
  isFaded?: boolean;
  onPress?: (treeId: string) => void;
}

export const TreeMarker = memo(function TreeMarker({
  treeId,
  speciesId,
  lat,
  lng,
  label,
  letter,
  isFaded,
  onPress,
}: TreeMarkerProps) {
  return (
    <MapMarker
      // Android cannot switch a mounted marker between a bitmap and a view.
      key={letter}
      point={{ lat, lng }}
      label={label}
      width={size.target}
      height={size.target}
      zIndex={MARKER_Z_INDEX.tree}
      opacity={isFaded ? FADED_OPACITY : 1}
      androidImage={letter ? undefined : fruitMarkerImage(speciesId)}
      onPress={onPress && (() => onPress(treeId))}
    >
      {letter ? <TextDisc variant="letter" text={letter} /> : <FruitDisc speciesId={speciesId} />}
    </MapMarker>
  );
});
