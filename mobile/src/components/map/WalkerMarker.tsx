import { type Avatar, DEFAULT_AVATAR } from '@frutear/core/avatar';
import type { Point } from '@frutear/core/geo';
import { StyleSheet, Text } from 'react-native';
import { type Facing, type Stride, walkerSprite } from '../../art/walker';
import { mapColours } from '../../styles/tokens/colours';
import { font } from '../../styles/tokens/typography';
import { PixelSprite } from '../base/PixelSprite';
import { MapMarker } from './MapMarker';

const SPRITE_SCALE = 2.5;
const SPRITE_SIZE = { width: 16 * SPRITE_SCALE, height: 20 * SPRITE_SCALE };
const CAPTIONED_SIZE = { width: 110, height: SPRITE_SIZE.height + 20 };
const FACINGS_CLOCKWISE: Facing[] = ['up', 'right', 'down', 'left'];
const STRIDE_CYCLE: Stride[] = [1, 0, 2, 0];

export interface WalkerMarkerProps {
  avatar: Avatar | null;
  label: string;
  point: Point;
  /** Set while the walker is moving. `bearing` is in degrees clockwise from north. */
  motion?: { bearing: number; strideIndex: number };
  showsLabel?: boolean;
  opacity?: number;
  zIndex: number;
}

export function WalkerMarker({
  avatar,
  label,
  motion,
  showsLabel,
  ...markerProps
}: WalkerMarkerProps) {
  const facing =
    motion && FACINGS_CLOCKWISE[Math.round(motion.bearing / 90) % FACINGS_CLOCKWISE.length];
  const stride = motion && STRIDE_CYCLE[motion.strideIndex % STRIDE_CYCLE.length];
  return (
    <MapMarker
      {...markerProps}
      {...(showsLabel ? CAPTIONED_SIZE : SPRITE_SIZE)}
      label={label}
      anchorY={SPRITE_SIZE.height}
      renderKey={JSON.stringify([avatar, label, facing, stride])}
    >
      <PixelSprite
        sprite={walkerSprite(avatar ?? DEFAULT_AVATAR, facing, stride)}
        scale={SPRITE_SCALE}
      />
      {showsLabel && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
          {label}
        </Text>
      )}
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  caption: {
    backgroundColor: mapColours.marker,
    borderRadius: 10,
    color: mapColours.markerLine,
    fontFamily: font.strong,
    fontSize: 11,
    lineHeight: 20,
    overflow: 'hidden',
    paddingHorizontal: 8,
  },
});
