import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { boxAround, distanceM, type Point, splitAtAntimeridian } from '@frutear/core/geo';
import Flatbush from 'flatbush';

/** Parallel arrays, sorted by descending weight. A city's weight is the cube root of its population. */
interface CityTable {
  names: string[];
  lats: Float64Array;
  lngs: Float64Array;
  weights: Float64Array;
}

const worker = new Worker(new URL('cityTableWorker.js', import.meta.url), { execArgv: [] });
const [{ names, lats, lngs, weights }] = (await once(worker, 'message')) as [CityTable];

// One index per weight range: small cities are numerous, but can win only at a short distance.
const TIER_START_ROWS = [0, 500, 10_000];
const tiers = TIER_START_ROWS.map((startRow, tierIndex) => {
  const endRow = TIER_START_ROWS[tierIndex + 1] ?? names.length;
  const index = new Flatbush(endRow - startRow);
  for (let row = startRow; row < endRow; row++) index.add(lngs[row]!, lats[row]!);
  index.finish();
  return { index, startRow, maxWeight: weights[startRow]! };
});

/** The city with the least distance ÷ weight. The nearest one is often a suburb of the right one. */
export function findLikeliestCity(point: Point): string {
  let best = { row: 0, score: Infinity };

  function scoreRow(row: number) {
    const score = distanceM(point, { lat: lats[row]!, lng: lngs[row]! }) / weights[row]!;
    if (score < best.score) best = { row, score };
  }

  // The nearest large city gives the first bound on the search radius.
  tiers[0]!.index.neighbors(point.lng, point.lat, 1).forEach(scoreRow);
  for (const { index, startRow, maxWeight } of tiers) {
    for (const { west, south, east, north } of splitAtAntimeridian(
      boxAround(point, best.score * maxWeight),
    )) {
      for (const offset of index.search(west, south, east, north)) scoreRow(startRow + offset);
    }
  }
  return names[best.row]!;
}
