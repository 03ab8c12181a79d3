import type { Point } from '@frutear/core/geo';
import Flatbush from 'flatbush';
import type { Graph, Link, NodeId } from 'ngraph.graph';
import { metresBetween, type Stretch, type Vertex } from './streetGraph';

/** The nearest spot to a point along one network's streets. */
export interface Snap {
  link: Link<Stretch>;
  /** The spot lies between this vertex of the link and the next. */
  segment: number;
  spot: Vertex;
  gapM: number;
}

const FARTHEST_SNAP_M = 300;
const SMALL_ISLAND_M = 1000;
const SEGMENTS_COMPARED = [12, Infinity];

/** The graph's connected parts, without the small islands: a courtyard's paths lead nowhere. */
function findNetworks(graph: Graph<Vertex, Stretch>): Link<Stretch>[][] {
  const reached = new Set<NodeId>();
  const networks: { links: Link<Stretch>[]; lengthM: number }[] = [];
  graph.forEachNode(({ id }) => {
    if (reached.has(id)) return;
    const nodes = new Set([id]);
    const links = new Set<Link<Stretch>>();
    for (const node of nodes) {
      reached.add(node);
      for (const link of graph.getLinks(node) ?? []) {
        links.add(link);
        nodes.add(link.fromId).add(link.toId);
      }
    }
    networks.push({
      links: [...links],
      lengthM: [...links].reduce((sum, link) => sum + link.data.lengthM, 0),
    });
  });
  const longestM = networks.reduce((most, { lengthM }) => Math.max(most, lengthM), 0);
  return networks
    .filter(({ lengthM }) => lengthM >= Math.min(SMALL_ISLAND_M, longestM))
    .map(({ links }) => links);
}

export function createSnapper(graph: Graph<Vertex, Stretch>, project: (point: Point) => Vertex) {
  const segments = findNetworks(graph).flatMap((links, network) =>
    links.flatMap((link) =>
      link.data.vertices
        .slice(1)
        .map((b, segment) => ({ network, link, segment, a: link.data.vertices[segment]!, b })),
    ),
  );
  const index = new Flatbush(segments.length);
  for (const { a, b } of segments)
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  index.finish();

  function nearestByNetwork(point: Vertex, compared: number): Map<number, Snap> {
    const snaps = new Map<number, Snap>();
    for (const candidate of index.neighbors(point.x, point.y, compared, FARTHEST_SNAP_M)) {
      const { network, link, segment, a, b } = segments[candidate]!;
      const along =
        ((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) /
        (metresBetween(a, b) ** 2 || 1);
      const share = Math.max(0, Math.min(1, along));
      const spot = project({
        lat: a.lat + (b.lat - a.lat) * share,
        lng: a.lng + (b.lng - a.lng) * share,
      });
      const gapM = metresBetween(point, spot);
      if (gapM < (snaps.get(network)?.gapM ?? FARTHEST_SNAP_M))
        snaps.set(network, { link, segment, spot, gapM });
    }
    return snaps;
  }

  /** The nearest pair of spots that streets connect. It looks wider only if the closest do not. */
  return function snapBoth(from: Point, to: Point): [Snap, Snap] | undefined {
    for (const compared of SEGMENTS_COMPARED) {
      const ends = nearestByNetwork(project(to), compared);
      const [pair] = [...nearestByNetwork(project(from), compared)]
        .filter(([network]) => ends.has(network))
        .map(([network, start]): [Snap, Snap] => [start, ends.get(network)!])
        .sort((a, b) => a[0].gapM + a[1].gapM - b[0].gapM - b[1].gapM);
      if (pair) return pair;
    }
    return undefined;
  };
}
