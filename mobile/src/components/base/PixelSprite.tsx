import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type Sprite, spritePaths, spriteSize } from '../../art/sprite';

/** Draws `sprite` with each pixel `scale` layout points wide. */
export const PixelSprite = memo(function PixelSprite({
  sprite,
  scale,
}: {
  sprite: Sprite;
  scale: number;
}) {
  const { width, height } = spriteSize(sprite);
  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      {spritePaths(sprite).map(({ fill, d }) => (
        <Path key={fill} fill={fill} d={d} />
      ))}
    </Svg>
  );
});
