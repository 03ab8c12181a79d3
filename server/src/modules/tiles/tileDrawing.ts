import { METRES_PER_DEGREE } from '@frutear/core/geo';
import type { FeatureKind } from '../../db/schema/geography';
import type { TileAddress } from '../../services/tileSource';
import {
  boxesTouch,
  DETAIL_ZOOM,
  OVERVIEW_ZOOM,
  tileBox,
  worldX,
  worldY,
} from '../streets/squares';
import type { StoredFeature, StreetStore } from '../streets/streetStore';

/** SVG paints for each kind of feature; `defs` holds the patterns that they name. */
export type TilePaints = Record<FeatureKind | 'ground' | 'kerb' | 'farStreet' | 'defs', string>;

/** Tiles are drawn on a grid of this many units a side. */
export const TILE_UNITS = 128;

const WIDTH_M = { river: 14, path: 4, street: 11, avenue: 18 };
const PATHS_FROM_ZOOM = 16;
const KERBS_FROM_ZOOM = 15;
// A way just outside the tile still spills its width into it.
const SPILL = 0.15;

/** The imported features around a tile: none if nothing was imported there. */
export async function featuresForTile(
  streets: StreetStore,
  tile: TileAddress,
): Promise<StoredFeature[]> {
  if (tile.z <= OVERVIEW_ZOOM) return [];
  return streets.around(
    tileBox(tile, tile.z > DETAIL_ZOOM ? SPILL : -0.001),
    tile.z < DETAIL_ZOOM - 1 ? OVERVIEW_ZOOM : DETAIL_ZOOM,
  );
}

export function drawTile(
  tile: TileAddress,
  features: StoredFeature[],
  paints: TilePaints,
  svgAttributes: string,
): Buffer {
  const reach = tileBox(tile, SPILL);
  const near = features.filter(({ bounds }) => boxesTouch(bounds, reach));
  const tiles = 2 ** tile.z;
  const metresPerUnit =
    (360 * METRES_PER_DEGREE * Math.cos((reach.north * Math.PI) / 180)) / tiles / TILE_UNITS;

  const unit = (world: number, origin: number) =>
    ((world * tiles - origin) * TILE_UNITS).toFixed(1);
  const outlines = (kind: FeatureKind) =>
    near
      .filter((feature) => feature.kind === kind)
      .map(({ lines }) =>
        lines
          .map(
            (line) =>
              `M${line.map(([lng, lat]) => `${unit(worldX(lng), tile.x)} ${unit(worldY(lat), tile.y)}`).join('L')}`,
          )
          .join(''),
      );
  const areas = (kind: FeatureKind) =>
    outlines(kind)
      .map((outline) => `<path d="${outline}" fill="${paints[kind]}"/>`)
      .join('');
  const ways = (kind: keyof typeof WIDTH_M, paint = paints[kind], kerbUnits = 0) => {
    const least = tile.z >= KERBS_FROM_ZOOM && kind !== 'path' ? 2 : 1;
    const width = Math.max(least, Math.round(WIDTH_M[kind] / metresPerUnit)) + kerbUnits;
    return `<path d="${outlines(kind).join('')}" stroke="${paint}" stroke-width="${width}"/>`;
  };

  const layers = [
    `<rect width="100%" height="100%" fill="${paints.ground}"/>`,
    areas('park'),
    areas('water'),
    ways('river'),
    tile.z >= PATHS_FROM_ZOOM ? ways('path') : '',
    tile.z >= KERBS_FROM_ZOOM
      ? ways('street', paints.kerb, 2) + ways('avenue', paints.kerb, 2) + ways('street')
      : ways('street', paints.farStreet),
    ways('avenue'),
  ];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_UNITS} ${TILE_UNITS}" ${svgAttributes}
      fill="none" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round"><defs>${paints.defs}</defs>${layers.join('')}</svg>`,
  );
}
