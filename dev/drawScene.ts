// Draws the picture behind the sign-in card: npx tsx dev/drawScene.ts

import { join } from 'node:path';
import { SAO_PAULO } from '@frutear/core/geo';
import { boundsOf, tileAt } from '@frutear/server/modules/streets/squares';
import { drawPixelTile } from '@frutear/server/modules/tiles/pixelTiles';
import sharp from 'sharp';
import { madeUpNeighbourhood } from './neighbourhood';

const [COLUMNS, ROWS, TILE_PX] = [6, 4, 256];

const features = madeUpNeighbourhood().map((feature) => ({
  ...feature,
  key: '',
  bounds: boundsOf(feature.lines),
}));
const { z, x, y } = tileAt([SAO_PAULO.lng, SAO_PAULO.lat], 16);
const tiles = Array.from({ length: COLUMNS * ROWS }, async (_, index) => {
  const [column, row] = [index % COLUMNS, Math.floor(index / COLUMNS)];
  return {
    input: await drawPixelTile({ z, x: x - 2 + column, y: y - 2 + row }, features),
    left: column * TILE_PX,
    top: row * TILE_PX,
  };
});

await sharp({
  create: { width: COLUMNS * TILE_PX, height: ROWS * TILE_PX, channels: 3, background: 'white' },
})
  .composite(await Promise.all(tiles))
  .png({ palette: true, colours: 16, dither: 0 })
  .toFile(join(import.meta.dirname, '../mobile/assets/scene.png'));
