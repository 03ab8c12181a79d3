import { groupByGrid, mergeCluster } from '@frutear/core/clusters';
import type { TreesInView } from '@frutear/core/trees';
import { getDegreesPerPoint, ZOOM } from './viewport';

const GRID_CELL_POINTS = 72;
const MIN_CLUSTER_SIZE = 3;

/** Merges trees whose markers would overlap at `zoom`. At the maximum zoom nothing is merged. */
export function clusterTrees(view: TreesInView, zoom: number): TreesInView {
  if (zoom >= ZOOM.max) return view;
  const cellDegrees = GRID_CELL_POINTS * getDegreesPerPoint(zoom);
  const groups = groupByGrid(view.trees, cellDegrees);
  const denseGroups = groups.filter((group) => group.length >= MIN_CLUSTER_SIZE);
  return {
    trees: groups.filter((group) => group.length < MIN_CLUSTER_SIZE).flat(),
    clusters: [...groupByGrid(view.clusters, cellDegrees), ...denseGroups].map(mergeCluster),
  };
}
