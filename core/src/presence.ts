import type { Point } from './geo';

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
