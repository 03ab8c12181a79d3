import { type Box, pathLengthM, splitAtAntimeridian } from '@frutear/core/geo';
import { pointAlong } from '@frutear/core/path';
import type { StreetName } from '@frutear/core/place';
import { clipPolyline } from 'lineclip';
import { invalidField } from '../../errors';
import { boxWidth } from '../places/geohashCover';
import { boxEdges, boxesTouch, isWalkable } from './squares';
import type { StreetStore } from './streetStore';

const WIDEST_BOX_DEGREES = 0.1;

/** One label for each street in the box, halfway along its longest part, the longest streets first. */
export async function streetNamesIn(streets: StreetStore, box: Box): Promise<StreetName[]> {
  if (Math.max(boxWidth(box), box.north - box.south) > WIDEST_BOX_DEGREES) {
    throw invalidField('bbox', `expected a box of at most ${WIDEST_BOX_DEGREES} degrees a side`);
  }
  const labels = new Map<string, { label: StreetName; lengthM: number }>();
  for (const side of splitAtAntimeridian(box)) {
    for (const way of await streets.around(side)) {
      const { name } = way;
      if (!name || !isWalkable(way) || !boxesTouch(way.bounds, side)) continue;
      for (const part of way.lines.flatMap((line) => clipPolyline(line, boxEdges(side)))) {
        const path = part.map(([lng, lat]) => ({ lat, lng }));
        const lengthM = pathLengthM(path);
        if (lengthM <= (labels.get(name)?.lengthM ?? 0)) continue;
        const { lat, lng, bearing } = pointAlong(path, lengthM / 2);
        labels.set(name, {
          label: { name, lat, lng, angle: Math.round(bearing % 180) - 90 },
          lengthM,
        });
      }
    }
  }
  return [...labels.values()].sort((a, b) => b.lengthM - a.lengthM).map(({ label }) => label);
}
