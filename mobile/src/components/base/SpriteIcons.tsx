import { type Avatar, DEFAULT_AVATAR } from '@frutear/core/avatar';
import { View } from 'react-native';
import { fruitSprite } from '../../art/fruits';
import type { Sprite } from '../../art/sprite';
import { walkerSprite } from '../../art/walker';
import { createThemedStyles } from '../../styles/theme';
import { PixelSprite } from './PixelSprite';

const DISC_DIAMETER_PIXELS = 24;

function SpriteDisc({ sprite, scale }: { sprite: Sprite; scale: number }) {
  const styles = useStyles();
  const diameter = DISC_DIAMETER_PIXELS * scale;
  return (
    <View style={[styles.disc, { width: diameter, height: diameter }]}>
      <PixelSprite sprite={sprite} scale={scale} />
    </View>
  );
}

export function FruitIcon({ speciesId, scale = 2 }: { speciesId: string; scale?: number }) {
  return <SpriteDisc sprite={fruitSprite(speciesId)} scale={scale} />;
}

export function AvatarIcon({
  avatar,
  scale = 2,
}: {
  avatar: Avatar | null | undefined;
  scale?: number;
}) {
  return <SpriteDisc sprite={walkerSprite(avatar ?? DEFAULT_AVATAR)} scale={scale} />;
}

const useStyles = createThemedStyles(({ colours, radius }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.spriteBackground,
    borderRadius: radius.pill,
  },
}));
