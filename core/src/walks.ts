import * as z from 'zod/mini';
import { clientIdField, idField, latField, lineField, lngField, pointField } from './fields';
import type { Point } from './geo';
import type { Walker } from './profile';
import { HOUR_MS } from './time';
import type { TreeSetting } from './trees';
import type { WalkState } from './walkState';

export interface Attendee extends Omit<Walker, 'id'> {
  /** Given to fellow attendees only. */
  id?: string;
  organiser: boolean;
}

export interface StopTree extends Point {
  treeId: string;
  speciesId: string;
  setting: TreeSetting;
}

export type Stop = (StopTree & { available: true }) | { treeId: string; available: false };

export interface WalkRoute {
  path: Point[];
  distanceM: number;
  /** The length of the leg that ends at each available stop. */
  legsM: number[];
  /** False when a leg is a straight line because no streets are known there. */
  followsStreets: boolean;
}

/** A walk as lists show it. */
export interface WalkSummary {
  id: string;
  /** Null once the organiser has deleted their account. */
  organiserId: string | null;
  title: string;
  startsAt: string;
  endsAt: string;
  cancelledAt: string | null;
  status: WalkState;
  timeZone: string;
  /** The meeting place's offset from UTC at the start. */
  utcOffsetMin: number;
  meetLat: number;
  meetLng: number;
  meetNote: string | null;
  treeIds: string[];
  stops: Stop[];
  distanceM: number;
  capacity: number;
  attendeeCount: number;
  attendees: Attendee[];
  attending: boolean;
  sharing: boolean;
  unreadCount: number;
}

export interface Walk extends WalkSummary, WalkRoute {
  url: string;
  /** Whether the organiser took the viewer out. */
  removed: boolean;
}

/** All that an attendee is told of a walk that reports have hidden. */
export interface WalkUnderReview extends Pick<
  WalkSummary,
  'id' | 'startsAt' | 'endsAt' | 'timeZone' | 'utcOffsetMin'
> {
  status: 'hidden';
}

export interface WalkPage {
  walks: (WalkSummary | WalkUnderReview)[];
  /** Pass as `cursor` for the next page. */
  next: string | null;
}

export const WALK_LIMITS = {
  titleLength: 60,
  noteLength: 140,
  minCapacity: 2,
  maxCapacity: 30,
  maxStops: 15,
  maxDurationMs: 4 * HOUR_MS,
  stopWithinM: 5000,
  clearOfPrivateTreeM: 15,
};

const instantField = z.pipe(
  z.iso.datetime({ offset: true }).check(z.regex(/^(19|2\d)/, 'expected a year from 1900 to 2999')),
  z.transform((text) => new Date(text)),
);
const treeIdsField = z.array(idField).check(z.minLength(1), z.maxLength(WALK_LIMITS.maxStops));

export const walkFields = z.object({
  title: lineField(1, WALK_LIMITS.titleLength),
  startsAt: instantField,
  endsAt: instantField,
  meetLat: latField,
  meetLng: lngField,
  meetNote: z.nullish(lineField(0, WALK_LIMITS.noteLength)),
  treeIds: treeIdsField,
  capacity: z.int().check(z.gte(WALK_LIMITS.minCapacity), z.lte(WALK_LIMITS.maxCapacity)),
});
export type WalkPlan = z.output<typeof walkFields>;
export type WalkInput = z.input<typeof walkFields>;

export const newWalk = z.extend(walkFields, { clientId: z.optional(clientIdField) });
export const walkChange = z.partial(walkFields);

export const routePlanRequest = z.object({
  meet: pointField,
  treeIds: treeIdsField,
  shortest: z.optional(z.boolean()),
});

export interface RoutePlan extends WalkRoute {
  stops: Stop[];
}

export interface OfferedTree extends StopTree {
  distanceM: number;
  confirmedDaysAgo: number;
}

export interface OfferedTrees {
  /** The nearest ones. */
  trees: OfferedTree[];
  /** Why `trees` is empty. */
  shortage: 'no_public_trees' | 'none_in_season' | null;
}
