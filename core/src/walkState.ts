import { DAY_MS } from './time';

export type WalkState = 'scheduled' | 'live' | 'ended' | 'cancelled';

export interface WalkTimes {
  startsAt: Date | string;
  endsAt: Date | string;
  cancelledAt: Date | string | null;
}

const THREAD_GRACE_MS = DAY_MS;

/** State is read off the clock, so it is right even if no process ran when it changed. */
export function walkStateAt(walk: WalkTimes, nowMs: number): WalkState {
  if (walk.cancelledAt) return 'cancelled';
  if (nowMs < new Date(walk.startsAt).getTime()) return 'scheduled';
  return nowMs < new Date(walk.endsAt).getTime() ? 'live' : 'ended';
}

export function threadIsOpen(walk: WalkTimes, nowMs: number): boolean {
  return !walk.cancelledAt && nowMs < new Date(walk.endsAt).getTime() + THREAD_GRACE_MS;
}
