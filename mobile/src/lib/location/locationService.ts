import type { GpsFix } from '@frutear/core/confirmation';
import type { Point } from '@frutear/core/geo';
import { Failure } from '../errors';

export interface LocationFix extends Point {
  accuracyM: number | null;
  /** On the device's clock. */
  timestampMs: number;
}

export type LocationPermission = 'precise' | 'approximate' | 'denied';

export interface LocationService {
  requestPermission(): Promise<LocationPermission>;
  /** Rejects with the failure `location_unavailable` when no fix can be obtained. */
  readFix(): Promise<LocationFix>;
  /** Resolves to the function that unsubscribes `listener`. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}

export async function requirePrecisePermission(location: LocationService) {
  const permission = await location.requestPermission();
  if (permission !== 'precise') throw new Failure(`location_${permission}`);
}

/** Replaces the timestamp with an age, which does not depend on the device's clock being right. */
export function convertToGpsFix({ timestampMs, ...fix }: LocationFix): GpsFix {
  return { ...fix, fixAgeMs: Math.max(0, Date.now() - timestampMs) };
}
