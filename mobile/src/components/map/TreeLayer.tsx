import type { Point } from '@frutear/core/geo';
import type { TreesInView } from '@frutear/core/trees';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { clusterTrees } from '../../lib/map/clusterTrees';
import { size } from '../../styles/tokens/spacing';
import { MARKER_Z_INDEX } from './mapContract';
import { MapMarker } from './MapMarker';
import { TextDisc } from './markerShapes';
import { TreeMarker } from './TreeMarker';

interface TreeLayerProps {
  treesInView: TreesInView;
  zoom: number;
  showsLetters?: boolean;
  onTreePress?: (treeId: string) => void;
  onClusterPress?: (center: Point) => void;
}

const formatCount = (count: number) =>
  count < 1000 ? String(count) : `${Math.round(count / 1000)}k`;

export const TreeLayer = memo(function TreeLayer({
  treesInView,
  zoom,
  showsLetters,
  onTreePress,
  onClusterPress,
}: TreeLayerProps) {
  const { t } = useTranslation();
  const { findSpecies, getSpeciesName } = useCatalogue();
  const { trees, clusters } = clusterTrees(treesInView, zoom);
  return (
    <>
      {trees.map(({ id, speciesId, lat, lng, faded }) => (
        <TreeMarker
          key={id}
          treeId={id}
          speciesId={speciesId}
          lat={lat}
          lng={lng}
          label={getSpeciesName(speciesId)}
          letter={showsLetters ? findSpecies(speciesId)?.letter : undefined}
          isFaded={faded}
          onPress={onTreePress}
        />
      ))}
      {clusters.map(({ lat, lng, count }) => (
        <MapMarker
          key={`${lat},${lng}`}
          point={{ lat, lng }}
          label={t('map.treeCount', { count })}
          width={size.target}
          height={size.target}
          zIndex={MARKER_Z_INDEX.tree}
          onPress={onClusterPress && (() => onClusterPress({ lat, lng }))}
        >
          <TextDisc variant="cluster" text={formatCount(count)} />
        </MapMarker>
      ))}
    </>
  );
});
