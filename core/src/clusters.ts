import type { Point } from './geo';
import type { TreeCluster } from './trees';

/** Groups points by a grid fixed to the globe, so that groups hold still while the map pans. */
export function groupByGrid<Item extends Point>(
  items: readonly Item[],
  stepDegrees: number,
): Item[][] {
  const columns = Math.ceil(360 / stepDegrees) + 1;
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const square =
      Math.floor((item.lat + 90) / stepDegrees) * columns +
      Math.floor((item.lng + 180) / stepDegrees);
    const group = groups.get(square);
    if (group) group.push(item);
    else groups.set(square, [item]);
  }
  return [...groups.values()];
}

/** One cluster at the members' centre of mass. A member without a count is one tree. */
export function mergeCluster(members: readonly (Point & { count?: number })[]): TreeCluster {
  const sum = { lat: 0, lng: 0, count: 0 };
  for (const { lat, lng, count = 1 } of members) {
    sum.lat += lat * count;
    sum.lng += lng * count;
    sum.count += count;
  }
  return { lat: sum.lat / sum.count, lng: sum.lng / sum.count, count: sum.count };
}
