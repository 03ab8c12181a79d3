import * as z from 'zod/mini';
import { geohashField, idField, latField, lngField } from './fields';
import type { Point } from './geo';
import { MINUTE_MS, SECOND_MS } from './time';

export interface Presence extends Point {
  walkId: string;
  userId: string;
  ts: number;
}

export interface PresenceEvents {
  presence: (presence: Presence) => void;
  'presence:gone': (gone: { walkId: string; userId: string }) => void;
  'area:count': (area: { geohash: string; count: number | null }) => void;
}

export interface PresenceRequests {
  presence: (position: Point & { walkId: string }) => void;
  'area:here': (area: { geohash: string }) => void;
}

export const PUBLISH_EVERY_MS = 10 * SECOND_MS;
export const FADES_AFTER_MS = 30 * SECOND_MS;
export const GONE_AFTER_MS = 2 * MINUTE_MS;

export const AREA_GEOHASH_LENGTH = 5;
export const AREA_MEMORY_MS = 15 * MINUTE_MS;
export const SMALLEST_SHOWN_COUNT = 3;

export const positionReport = z.object({ walkId: idField, lat: latField, lng: lngField });
export const sharingChange = z.object({ sharing: z.boolean() });
export const areaReport = z.object({ geohash: geohashField.check(z.length(AREA_GEOHASH_LENGTH)) });
