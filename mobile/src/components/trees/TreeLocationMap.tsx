import type { Tree } from '@frutear/core/trees';
import { useTranslation } from 'react-i18next';
import { ZOOM } from '../../lib/map/viewport';
import { radius } from '../../styles/tokens/shape';
import { TileMap } from '../map/TileMap';
import { TreeMarker } from '../map/TreeMarker';

const MAP_STYLE = { height: 160, borderRadius: radius.card };

export function TreeLocationMap({ tree: { id, speciesId, lat, lng } }: { tree: Tree }) {
  const { t } = useTranslation();
  return (
    <TileMap
      key={id}
      label={t('tree.position')}
      initialCamera={{ center: { lat, lng }, zoom: ZOOM.street }}
      isStatic
      style={MAP_STYLE}
    >
      <TreeMarker treeId={id} speciesId={speciesId} lat={lat} lng={lng} label={t('tree.title')} />
    </TileMap>
  );
}
