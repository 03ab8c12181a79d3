import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAP_COPYRIGHT_URL } from '../../lib/config';
import { mapColours } from '../../styles/tokens/colours';
import { font } from '../../styles/tokens/typography';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './mapContract';

export interface TileMapProps extends Omit<MapCanvasProps, 'isOnline' | 'tileStyle'> {
  label: string;
  tileStyle?: MapCanvasProps['tileStyle'];
  style?: StyleProp<ViewStyle>;
}

/** The platform's map with the OpenStreetMap attribution. It fills its parent by default. */
export function TileMap({
  label,
  tileStyle = 'pixel',
  style = styles.fill,
  ...canvasProps
}: TileMapProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View role="region" aria-label={label} style={[styles.map, style]}>
      <MapCanvas {...canvasProps} tileStyle={tileStyle} isOnline={isOnline} />
      <Text
        role="link"
        style={styles.attribution}
        onPress={() => void Linking.openURL(MAP_COPYRIGHT_URL)}
      >
        {t('map.attribution')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { backgroundColor: mapColours.ground, overflow: 'hidden' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: mapColours.credit,
    color: mapColours.label,
    fontFamily: font.regular,
    fontSize: 11,
    paddingLeft: 6,
    paddingRight: 12,
    paddingVertical: 2,
  },
});
