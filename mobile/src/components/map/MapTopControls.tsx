import type { TreesInView } from '@frutear/core/trees';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { MAP_VIEWS, selectMapView, toggleStreetNames, useMapStore } from '../../stores/map';
import { Button } from '../base/Button';
import { SegmentedControl } from '../base/SegmentedControl';
import { LetterLegend } from './LetterLegend';
import { MapOverlay, MapOverlayRow } from './MapOverlay';
import { WalkerCountChip } from './WalkerCountChip';

export function MapTopControls({ treesInView }: { treesInView: TreesInView }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { showInCount } = useCurrentUser();
  const { getSpeciesName } = useCatalogue();
  const { view, speciesFilter, showsStreetNames } = useMapStore();
  return (
    <MapOverlay edge="top" inset={insets.top}>
      <SegmentedControl
        label={t('map.viewSwitcher')}
        values={MAP_VIEWS}
        selected={view}
        getLabel={(name) => t(`map.views.${name}`)}
        onSelect={selectMapView}
        isFloating
      />
      {view === 'letter' && <LetterLegend trees={treesInView.trees} />}
      <MapOverlayRow>
        {showInCount && <WalkerCountChip />}
        {view === 'street' && (
          <Button
            shape="pill"
            variant="floating"
            icon="format-text"
            label={showsStreetNames ? t('map.hideStreetNames') : t('map.showStreetNames')}
            onPress={toggleStreetNames}
          />
        )}
        {speciesFilter && (
          <Button
            shape="pill"
            variant="floating"
            icon="close"
            label={t('map.onlySpecies', { name: getSpeciesName(speciesFilter) })}
            onPress={() => selectMapView('season')}
          />
        )}
      </MapOverlayRow>
    </MapOverlay>
  );
}
