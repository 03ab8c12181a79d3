import type { Point } from './geo';

export const TREE_SETTINGS = ['sidewalk', 'square', 'private'] as const;
export type TreeSetting = (typeof TREE_SETTINGS)[number];

export interface TreeMarker extends Point {
  id: string;
  speciesId: string;
  setting: TreeSetting;
  faded: boolean;
}

export interface TreeCluster extends Point {
  count: number;
}

export interface TreesInView {
  trees: TreeMarker[];
  clusters: TreeCluster[];
}
