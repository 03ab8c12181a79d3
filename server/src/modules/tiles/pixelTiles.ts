import sharp, { type Sharp } from 'sharp';
import type { TileAddress } from '../../services/tileSource';
import type { StoredFeature } from '../streets/streetStore';
import { drawTile, TILE_UNITS, type TilePaints } from './tileDrawing';

const pattern = (id: string, size: number, ground: string, ink: string, marks: string) =>
  `<pattern id="${id}" width="${size}" height="${size}" patternUnits="userSpaceOnUse">
    <rect width="${size}" height="${size}" fill="${ground}"/><path d="${marks}" fill="${ink}"/></pattern>`;

const tuft = (x: number, y: number) => `M${x} ${y}h1v1h1v-1h1v1h-1v1h-1v-1h-1z`;
const dash = (x: number, y: number, length: number) => `M${x} ${y}h${length}v1h-${length}z`;

const PAINTS: TilePaints = {
  defs:
    pattern('grass', 32, '#CDE6B5', '#BCDAA1', tuft(4, 6) + tuft(21, 12) + tuft(11, 25)) +
    pattern('park', 8, '#8DC77B', '#74B464', dash(1, 1, 2) + dash(5, 5, 2)) +
    pattern('water', 16, '#93CBE6', '#C0E3F2', dash(2, 3, 4) + dash(10, 11, 3)),
  ground: 'url(#grass)',
  park: 'url(#park)',
  water: 'url(#water)',
  river: '#93CBE6',
  path: '#F3F1D8',
  street: '#FCF6E3',
  farStreet: '#EFF2D6',
  avenue: '#F9DFA0',
  kerb: '#B0B78C',
};

const enlarge = (image: Sharp) =>
  image
    .resize(TILE_UNITS * 2, TILE_UNITS * 2, { kernel: 'nearest' })
    .removeAlpha()
    .png()
    .toBuffer();

export async function drawPixelTile(tile: TileAddress, features: StoredFeature[]): Promise<Buffer> {
  return pixelate(
    drawTile(
      tile,
      features,
      PAINTS,
      `width="${TILE_UNITS}" height="${TILE_UNITS}" shape-rendering="crispEdges"`,
    ),
  );
}

export async function pixelate(image: Buffer): Promise<Buffer> {
  // Two pipelines: in one, sharp would skip the half-size step.
  const { data, info } = await sharp(image)
    .resize(TILE_UNITS, TILE_UNITS)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return enlarge(
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } }),
  );
}
