import { eq } from 'drizzle-orm';
import { clipPolygon } from 'lineclip';
import {
  type Position,
  streetChunks,
  type StreetFeature,
  streetImports,
} from '../../db/schema/geography';
import { OperatorError } from '../../errors';
import type { Store } from '../../services/context';
import { publish } from '../../services/events';
import {
  boundsOf,
  boxEdges,
  DETAIL_ZOOM,
  isArea,
  isWalkable,
  OVERVIEW_ZOOM,
  tileBox,
  tileKey,
  tilesCovering,
} from './squares';

const FEATURES_PER_WRITE = 10_000;
const CHUNKS_PER_WRITE = 1000;
const OVERVIEW_STEPS_PER_DEGREE = 2000;
// No street or park spans a degree. What does has a stray node, or crosses the antimeridian.
const WIDEST_FEATURE_DEGREES = 1;

function thinned(line: Position[]): Position[] {
  const snap = (degrees: number) =>
    Math.round(degrees * OVERVIEW_STEPS_PER_DEGREE) / OVERVIEW_STEPS_PER_DEGREE;
  return line
    .map(([lng, lat]): Position => [snap(lng), snap(lat)])
    .filter(([lng, lat], index, all) => lng !== all[index - 1]?.[0] || lat !== all[index - 1]?.[1]);
}

/** Ways are stored whole, so that they join up across squares. Areas are cut to each square. */
function* piecesAt(zoom: number, feature: StreetFeature): Generator<[string, StreetFeature]> {
  const bounds = boundsOf(feature.lines);
  if (Math.max(bounds.east - bounds.west, bounds.north - bounds.south) > WIDEST_FEATURE_DEGREES)
    return;
  for (const square of tilesCovering(bounds, zoom)) {
    const lines = isArea(feature)
      ? feature.lines
          .map((ring) => clipPolygon(ring, boxEdges(tileBox(square, 0.01))))
          .filter((ring) => ring.length > 2)
      : feature.lines.filter((line) => line.length > 1);
    if (lines.length > 0) yield [tileKey(square), { ...feature, lines }];
  }
}

function* piecesOf(feature: StreetFeature) {
  yield* piecesAt(DETAIL_ZOOM, feature);
  if (feature.kind === 'street' || feature.kind === 'path') return;
  yield* piecesAt(OVERVIEW_ZOOM, { kind: feature.kind, lines: feature.lines.map(thinned) });
}

/** Replaces the import of this name, all or nothing. */
export function importStreets(
  { transaction, clock }: Store,
  name: string,
  features: Iterable<StreetFeature>,
) {
  return transaction(async (tx) => {
    await tx.delete(streetImports).where(eq(streetImports.name, name));
    const [created] = await tx
      .insert(streetImports)
      .values({ name, importedAt: clock.now() })
      .returning();

    const pending = new Map<string, (typeof streetChunks.$inferInsert)['features']>();
    async function write() {
      const chunks = [...pending].map(([square, features]) => ({
        importId: created!.id,
        square,
        features,
      }));
      pending.clear();
      while (chunks.length > 0)
        await tx.insert(streetChunks).values(chunks.splice(0, CHUNKS_PER_WRITE));
    }

    const counts = { ways: 0, parksAndWater: 0 };
    let serial = 0;
    for (const feature of features) {
      counts[isWalkable(feature) ? 'ways' : 'parksAndWater']++;
      for (const [square, piece] of piecesOf(feature)) {
        if (!pending.has(square)) pending.set(square, []);
        pending.get(square)!.push({ ...piece, serial });
      }
      if (++serial % FEATURES_PER_WRITE === 0) await write();
    }
    if (counts.ways === 0) throw new OperatorError('The file holds no way that a person may walk.');
    await write();
    await publish(tx, 'streets_changed', null);
    return counts;
  });
}
