import type { Box } from '@frutear/core/geo';
import type { Position, StreetFeature } from '../../db/schema/geography';
import type { TileAddress } from '../../services/tileSource';

/** Everything is stored by map tiles of this zoom, about 2 km across. */
export const DETAIL_ZOOM = 14;
/** Avenues, parks and water are stored again, thinned, by tiles of this zoom, for far-out maps. */
export const OVERVIEW_ZOOM = 9;

const MERCATOR_EDGE = 85.0511;

/** West to east across the world map, from 0 to 1. */
export const worldX = (lng: number) => lng / 360 + 0.5;

/** North to south down the world map, from 0 to 1. */
export function worldY(lat: number): number {
  const onMap = Math.max(-MERCATOR_EDGE, Math.min(MERCATOR_EDGE, lat));
  return 0.5 - Math.asinh(Math.tan((onMap * Math.PI) / 180)) / (2 * Math.PI);
}

/** `margin` is a share of the tile's width. */
export function tileBox({ z, x, y }: TileAddress, margin = 0): Box {
  const lng = (column: number) => (column / 2 ** z - 0.5) * 360;
  const lat = (row: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return {
    west: lng(x - margin),
    east: lng(x + 1 + margin),
    north: lat(y - margin),
    south: lat(y + 1 + margin),
  };
}

export function tileAt([lng, lat]: Position, z: number): TileAddress {
  return { z, x: Math.floor(worldX(lng) * 2 ** z), y: Math.floor(worldY(lat) * 2 ** z) };
}

export const tileKey = ({ z, x, y }: TileAddress) => `${z}/${x}/${y}`;

export function tilesCovering(box: Box, z: number): TileAddress[] {
  const first = tileAt([box.west, box.north], z);
  const last = tileAt([box.east, box.south], z);
  const tiles: TileAddress[] = [];
  for (let x = first.x; x <= last.x; x++)
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  return tiles;
}

export function boundsOf(lines: Position[][]): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const line of lines) {
    for (const [lng, lat] of line) {
      box.west = Math.min(box.west, lng);
      box.east = Math.max(box.east, lng);
      box.south = Math.min(box.south, lat);
      box.north = Math.max(box.north, lat);
    }
  }
  return box;
}

export const boxEdges = (box: Box): [number, number, number, number] => [
  box.west,
  box.south,
  box.east,
  box.north,
];

export const boxesTouch = (a: Box, b: Box) =>
  a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;

export const isArea = ({ kind }: Pick<StreetFeature, 'kind'>) =>
  kind === 'park' || kind === 'water';
export const isWalkable = ({ kind }: StreetFeature) =>
  kind === 'avenue' || kind === 'street' || kind === 'path';
