import type { Point } from './geo';
import type { Walker } from './profile';
import type { TreeSetting } from './trees';
import type { WalkState } from './walkState';

export interface Attendee extends Omit<Walker, 'id'> {
  /** Given to fellow attendees only. */
  id?: string;
  organiser: boolean;
}

export interface AvailableStop extends Point {
  treeId: string;
  available: true;
  speciesId: string;
  setting: TreeSetting;
}

export type Stop = AvailableStop | { treeId: string; available: false };

export interface Walk {
  id: string;
  /** Null once the organiser has deleted their account. */
  organiserId: string | null;
  title: string;
  startsAt: string;
  endsAt: string;
  cancelledAt: string | null;
  status: WalkState | 'hidden';
  timeZone: string;
  /** The meeting place's offset from UTC at the start. */
  utcOffsetMin: number;
  meetLat: number;
  meetLng: number;
  meetNote: string | null;
  treeIds: string[];
  stops: Stop[];
  path: Point[];
  followsStreets: boolean;
  distanceM: number;
  capacity: number;
  attendeeCount: number;
  attendees: Attendee[];
  attending: boolean;
  unreadCount: number;
}
