import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, Text } from 'react-native';
import { fetchStreetNames } from '../../lib/api/geography';
import { queryKeys } from '../../lib/cache/queryKeys';
import { layOutStreetLabels } from '../../lib/map/streetLabels';
import { getQueryBox, type Viewport } from '../../lib/map/viewport';
import { mapColours } from '../../styles/tokens/colours';
import { font } from '../../styles/tokens/typography';
import { MARKER_Z_INDEX } from './mapContract';
import { MapMarker } from './MapMarker';

const MIN_ZOOM = 15;

export function StreetNameLayer({ viewport }: { viewport: Viewport }) {
  const box = getQueryBox(viewport.bounds, 0);
  const isZoomedIn = viewport.zoom >= MIN_ZOOM;
  const { data } = useQuery({
    queryKey: queryKeys.getStreetNamesKey(box),
    queryFn: () => fetchStreetNames(box),
    enabled: isZoomedIn,
    placeholderData: keepPreviousData,
  });
  if (!data || !isZoomedIn) return null;

  return layOutStreetLabels(data.names, viewport.zoom).map(
    ({ name, lat, lng, angle, textWidth, frame }) => (
      <MapMarker
        key={`${name},${angle}`}
        point={{ lat, lng }}
        label={name}
        width={frame.width}
        height={frame.height}
        zIndex={MARKER_Z_INDEX.label}
      >
        <Text
          allowFontScaling={false}
          style={[styles.name, { width: textWidth, transform: [{ rotate: `${angle}deg` }] }]}
        >
          {name}
        </Text>
      </MapMarker>
    ),
  );
}

const styles = StyleSheet.create({
  name: {
    backgroundColor: mapColours.credit,
    borderRadius: 8,
    color: mapColours.label,
    fontFamily: font.regular,
    fontSize: 11,
    lineHeight: 16,
    textAlign: 'center',
  },
});
