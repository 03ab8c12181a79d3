import { CONFIRM_WITHIN_M } from './confirmation';
import { distanceM, type Point } from './geo';

const ARRIVAL_RADIUS_M = 25;

export interface StopProgress {
  stopIndex: number;
  hasArrived: boolean;
}

export const INITIAL_STOP_PROGRESS: StopProgress = { stopIndex: 0, hasArrived: false };

/**
 * Advances `stopIndex` when `position` leaves the confirmation radius of a stop that it had reached.
 * Advancing on arrival would replace the stop before the user could confirm it.
 */
export function advanceStopProgress(
  progress: StopProgress,
  stops: readonly Point[],
  position: Point,
): StopProgress {
  const stop = stops[progress.stopIndex];
  if (!stop) return progress;
  const stopDistanceM = distanceM(position, stop);
  if (!progress.hasArrived) {
    return stopDistanceM <= ARRIVAL_RADIUS_M ? { ...progress, hasArrived: true } : progress;
  }
  const isLastStop = progress.stopIndex === stops.length - 1;
  if (isLastStop || stopDistanceM <= CONFIRM_WITHIN_M) return progress;
  return { stopIndex: progress.stopIndex + 1, hasArrived: false };
}
