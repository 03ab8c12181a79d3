import { stat } from 'node:fs/promises';
import { cleanLine } from '@frutear/core/text';
import type { FeatureKind, Position, StreetFeature } from '../../db/schema/geography';
import { type OsmElement, scanOsmFile } from './osmFile';
import { featureKind } from './osmTags';
import { SerializedList } from './serializedList';
import { isArea } from './squares';

/** A feature whose lines are still node ids. */
interface Outline {
  kind: FeatureKind;
  name?: string;
  lines: number[][];
}

const PASSES = 3;

/** The sorted, distinct ids of the nodes that `outlines` reference. */
function collectNodeIds(outlines: Iterable<Outline>): Float64Array {
  let referenceCount = 0;
  for (const { lines } of outlines) for (const line of lines) referenceCount += line.length;

  const references = new Float64Array(referenceCount);
  let offset = 0;
  for (const { lines } of outlines) {
    for (const line of lines) {
      references.set(line, offset);
      offset += line.length;
    }
  }
  return references.sort().filter((id, index) => id !== references[index - 1]);
}

/** Maps each of the sorted `ids` to a position. It uses typed arrays because a city has millions. */
function createNodeTable(ids: Float64Array) {
  const degrees = new Float64Array(ids.length * 2).fill(NaN);

  function findOffset(id: number): number {
    let low = 0;
    for (let high = ids.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low * 2 : -1;
  }

  return {
    set(id: number, position: Position) {
      const offset = findOffset(id);
      if (offset >= 0) degrees.set(position, offset);
    },
    get(id: number): Position | undefined {
      const offset = findOffset(id);
      return Number.isNaN(degrees[offset]) ? undefined : [degrees[offset]!, degrees[offset + 1]!];
    },
  };
}

/** Joins a multipolygon's ways end to end. A ring that the extract has clipped open is left out. */
function closeRings(ways: number[][]): number[][] {
  const rings: number[][] = [];
  for (let ring = ways.pop(); ring; ring = ways.pop()) {
    while (ring[0] !== ring.at(-1)) {
      const end: number | undefined = ring.at(-1);
      const next: number = ways.findIndex((way) => way[0] === end || way.at(-1) === end);
      if (next < 0) break;
      const way: number[] = ways.splice(next, 1)[0]!;
      ring = ring.concat((way[0] === end ? way : way.toReversed()).slice(1));
    }
    if (ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}

/** A clipped extract lacks some nodes. Joining their neighbours would invent a street. */
function splitAtGaps(positions: (Position | undefined)[]): Position[][] {
  const parts: Position[][] = [[]];
  for (const position of positions) {
    if (position) parts.at(-1)!.push(position);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

function* resolveOutlines(
  outlines: Iterable<Outline>,
  nodes: ReturnType<typeof createNodeTable>,
): Generator<StreetFeature> {
  for (const outline of outlines) {
    const resolvedLines = outline.lines.map((line) => line.map(nodes.get));
    const lines = isArea(outline)
      ? resolvedLines
          .map((ring) => ring.filter((position) => position !== undefined))
          .filter((ring) => ring.length > 2)
      : resolvedLines.flatMap(splitAtGaps);
    if (lines.length > 0) yield { ...outline, lines };
  }
}

/** Reads relations, then ways, then nodes, so that each pass keeps only what the one before needs. */
export async function readExtract(
  file: string,
  onProgress: (share: number) => void = () => {},
): Promise<Iterable<StreetFeature>> {
  const { size } = await stat(file);
  let bytesRead = 0;
  const scan = (visit: (element: OsmElement) => void) =>
    scanOsmFile(file, visit, (bytes) => onProgress((bytesRead += bytes) / (size * PASSES)));

  const multipolygons: { kind: FeatureKind; wayIds: number[] }[] = [];
  await scan((element) => {
    if (element.type !== 'relation' || element.tags?.type !== 'multipolygon') return;
    const kind = featureKind(element.tags);
    const wayIds = element.members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    if (kind && isArea({ kind })) multipolygons.push({ kind, wayIds });
  });

  const memberWays = new Map(
    multipolygons.flatMap(({ wayIds }) => wayIds.map((id): [number, number[]] => [id, []])),
  );
  const outlines = new SerializedList<Outline>();
  await scan((element) => {
    if (element.type !== 'way') return;
    const { id, refs, tags } = element;
    if (memberWays.has(id)) memberWays.set(id, refs);
    const kind = featureKind(tags);
    if (kind) outlines.push({ kind, name: tags?.name && cleanLine(tags.name), lines: [refs] });
  });
  for (const { kind, wayIds } of multipolygons) {
    outlines.push({ kind, lines: closeRings(wayIds.map((id) => memberWays.get(id) ?? [])) });
  }

  const nodes = createNodeTable(collectNodeIds(outlines));
  await scan((element) => {
    if (element.type === 'node') nodes.set(element.id, [element.lon, element.lat]);
  });
  return { [Symbol.iterator]: () => resolveOutlines(outlines, nodes) };
}
