import * as z from 'zod/mini';
import { clientIdField, latField, lngField } from './fields';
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

export interface Tree extends TreeMarker {
  mine: boolean;
  geohash: string;
  photoUrl: string | null;
  confirmations: number;
  /** The day it was marked, until someone confirms it. */
  lastConfirmedAt: string;
  /** When the viewer last confirmed it. */
  myConfirmationAt: string | null;
  status: 'visible';
  city: string;
  createdAt: string;
}

export const FADE_AFTER_DAYS = 365;
export const DUPLICATE_WITHIN_M = 5;
export const PHOTO_MAX_EDGE = 1280;
export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;

const photoUrlField = z.nullable(z.string().check(z.maxLength(500)));

export const newTree = z.object({
  speciesId: z.string(),
  lat: latField,
  lng: lngField,
  setting: z.enum(TREE_SETTINGS),
  photoUrl: z.optional(photoUrlField),
  allowDuplicate: z.optional(z.boolean()),
  clientId: z.optional(clientIdField),
});
export type NewTree = z.output<typeof newTree>;

export const treeChange = z.object({ photoUrl: photoUrlField });
