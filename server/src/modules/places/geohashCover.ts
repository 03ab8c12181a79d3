import { type Box, splitAtAntimeridian } from '@frutear/core/geo';
import ngeohash from 'ngeohash';

/** About how many cells of this length cover the box, without listing them. */
export function coverSize(box: Box, length: number): number {
  const cellWidth = 360 / 2 ** Math.ceil(length * 2.5);
  const cellHeight = 180 / 2 ** Math.floor(length * 2.5);
  return (boxWidth(box) / cellWidth + 1) * ((box.north - box.south) / cellHeight + 1);
}

export function boxWidth({ west, east }: Box): number {
  return east - west + (west > east ? 360 : 0);
}

export function cellsCovering(box: Box, length: number): string[] {
  const cells = splitAtAntimeridian(box).flatMap(({ south, west, north, east }) =>
    ngeohash.bboxes(south, west, north, east, length),
  );
  return [...new Set(cells)];
}
