import { METRES_PER_DEGREE, type Point } from '@frutear/core/geo';
import createGraph, { type Graph } from 'ngraph.graph';
import type { Position } from '../../db/schema/geography';

/** A point, with its place in metres east and north of the graph's origin. */
export interface Vertex extends Point {
  x: number;
  y: number;
}

/** A piece of street from one junction to the next. */
export interface Stretch {
  vertices: Vertex[];
  lengthM: number;
}

export const metresBetween = (a: Vertex, b: Vertex) =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export function stretchOf(vertices: Vertex[]): Stretch {
  const lengthM = vertices.reduce(
    (sum, vertex, index) => sum + metresBetween(vertices[index - 1] ?? vertex, vertex),
    0,
  );
  return { vertices, lengthM };
}

export function projectionAround(origin: Point) {
  const metresPerLng = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return ({ lat, lng }: Point): Vertex => ({
    lat,
    lng,
    x: (lng - origin.lng) * metresPerLng,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
  });
}

/** Only junctions become nodes. Ways join where they share a position, so separate imports do too. */
export function buildGraph(
  lines: Position[][],
  project: (point: Point) => Vertex,
): Graph<Vertex, Stretch> {
  const corners = new Map<number, { id: number; vertex: Vertex; uses: number }>();
  const ways = lines.map((line) =>
    line.map(([lng, lat]) => {
      const vertex = project({ lat, lng });
      const centimetreKey = Math.round(vertex.x * 100) * 2 ** 26 + Math.round(vertex.y * 100);
      const corner = corners.get(centimetreKey) ?? { id: corners.size, vertex, uses: 0 };
      corners.set(centimetreKey, corner);
      corner.uses++;
      return corner;
    }),
  );

  const graph = createGraph<Vertex, Stretch>({ multigraph: true });
  for (const way of ways) {
    let start = 0;
    way.forEach((corner, index) => {
      if (corner.uses === 1 && index > 0 && index < way.length - 1) return;
      graph.addNode(corner.id, corner.vertex);
      if (index > 0)
        graph.addLink(
          way[start]!.id,
          corner.id,
          stretchOf(way.slice(start, index + 1).map(({ vertex }) => vertex)),
        );
      start = index;
    });
  }
  return graph;
}
