import { METRES_PER_DEGREE } from '@frutear/core/geo';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { ItemList } from '../../components/base/ItemList';
import { LinkRow } from '../../components/base/ListRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { TabScreen } from '../../components/base/Screen';
import { FruitIcon } from '../../components/base/SpriteIcons';
import { Typography } from '../../components/base/Typography';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { fetchSeason } from '../../lib/api/species';
import { queryKeys } from '../../lib/cache/queryKeys';
import { formatMonth } from '../../lib/format/dates';
import { formatDistance } from '../../lib/format/units';
import { getZoomForSpan, ZOOM } from '../../lib/map/viewport';
import { requestCamera, selectMapView } from '../../stores/map';
import { useWalkerStore } from '../../stores/walker';

// The map's short side, as a multiple of the distance to the nearest tree.
const VIEW_SPAN_RATIO = 2.6;

export function SeasonScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { getSpeciesName } = useCatalogue();
  const position = useWalkerStore((state) => state.position);
  const query = useQuery({
    queryKey: queryKeys.getSeasonKey(position),
    queryFn: () => fetchSeason(position),
    placeholderData: keepPreviousData,
  });
  const season = query.data;
  useRefetchOnFocus(queryKeys.trees);

  function showSpeciesOnMap(speciesId: string, nearestM: number) {
    const zoom = getZoomForSpan(
      (nearestM * VIEW_SPAN_RATIO) / METRES_PER_DEGREE,
      Math.min(width, height),
    );
    selectMapView('season', speciesId);
    requestCamera({ center: position, zoom: Math.min(ZOOM.street, Math.floor(zoom)) });
    navigation.navigate('Tabs', { screen: 'Map' });
  }

  return (
    <TabScreen
      title={t('tabs.Season')}
      actions={
        <Button
          shape="pill"
          variant="secondary"
          icon="book-open-outline"
          label={t('species.catalogue')}
          onPress={() => navigation.navigate('Catalogue')}
        />
      }
    >
      {season ? (
        <ItemList
          data={season.species}
          keyExtractor={({ speciesId }) => speciesId}
          ListHeaderComponent={
            <Typography colour="muted">
              {t('species.seasonSummary', { month: formatMonth(season.month), city: season.city })}
            </Typography>
          }
          renderItem={({ item: { speciesId, count, nearestM } }) => (
            <LinkRow
              leading={<FruitIcon speciesId={speciesId} />}
              title={getSpeciesName(speciesId)}
              description={`${t('map.treeCount', { count })} · ${t('species.nearest', { distance: formatDistance(nearestM) })}`}
              onPress={() => showSpeciesOnMap(speciesId, nearestM)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="sprout-outline"
              title={t('species.nothingFruiting')}
              message={t('species.nothingFruitingHint')}
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </TabScreen>
  );
}
