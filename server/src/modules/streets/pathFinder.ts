import type { Point } from '@frutear/core/geo';
import type { NodeId } from 'ngraph.graph';
import { nba } from 'ngraph.path';
import type { Position } from '../../db/schema/geography';
import { createSnapper, type Snap } from './snapping';
import { buildGraph, metresBetween, projectionAround, stretchOf, type Vertex } from './streetGraph';

/** The shortest walk from one point to another, or null where no streets connect them. */
export type PathFinder = (from: Point, to: Point) => Point[] | null;

const START = -1;
const END = -2;
const SAME_SPOT_M = 0.05;

export function createPathFinder(lines: Position[][], origin: Point): PathFinder {
  if (lines.length === 0) return () => null;
  const project = projectionAround(origin);
  const graph = buildGraph(lines, project);
  const snapBoth = createSnapper(graph, project);
  const search = nba(graph, {
    distance: (_from, _to, link) => link.data.lengthM,
    heuristic: (from, to) => metresBetween(from.data, to.data),
  });

  /** Makes a spot in the middle of a stretch a junction, for one search. */
  function attach(id: NodeId, { link, segment, spot }: Snap) {
    const { vertices } = link.data;
    graph.addNode(id, spot);
    graph.addLink(link.fromId, id, stretchOf([...vertices.slice(0, segment + 1), spot]));
    graph.addLink(id, link.toId, stretchOf([spot, ...vertices.slice(segment + 1)]));
  }

  function linkWithinStretch(start: Snap, end: Snap) {
    const { vertices } = start.link.data;
    const passed =
      start.segment <= end.segment
        ? vertices.slice(start.segment + 1, end.segment + 1)
        : vertices.slice(end.segment + 1, start.segment + 1).reverse();
    graph.addLink(START, END, stretchOf([start.spot, ...passed, end.spot]));
  }

  function verticesBetween(from: NodeId, to: NodeId): Vertex[] {
    const [link] = [...(graph.getLinks(from) ?? [])]
      .filter(({ fromId, toId }) => fromId === to || toId === to)
      .sort((a, b) => a.data.lengthM - b.data.lengthM);
    return link!.fromId === from ? link!.data.vertices : link!.data.vertices.toReversed();
  }

  return (from, to) => {
    const snaps = snapBoth(from, to);
    if (!snaps) return null;
    try {
      attach(START, snaps[0]);
      attach(END, snaps[1]);
      if (snaps[0].link === snaps[1].link) linkWithinStretch(...snaps);
      // ngraph.path lists a path from its end.
      const junctions = search.find(START, END).reverse();
      const walked = junctions
        .slice(1)
        .flatMap(({ id }, index) => verticesBetween(junctions[index]!.id, id));
      const corners = walked.filter(
        (vertex, index) => index === 0 || metresBetween(vertex, walked[index - 1]!) > SAME_SPOT_M,
      );
      return [from, ...corners, to].map(({ lat, lng }) => ({ lat, lng }));
    } finally {
      graph.removeNode(START);
      graph.removeNode(END);
    }
  };
}
