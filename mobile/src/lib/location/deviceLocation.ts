import {
  type LocationObject,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Failure } from '../errors';
import type { LocationFix, LocationService } from './locationService';
import { readPosition, watchPosition } from './positionSource';

const FIX_TIMEOUT_MS = 20_000;

function convertToFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
  };
}

export const deviceLocation: LocationService = {
  async requestPermission() {
    const { status, ios, android } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
      ? 'approximate'
      : 'precise';
  },

  readFix() {
    return new Promise((resolve, reject) => {
      const rejectAsUnavailable = () => reject(new Failure('location_unavailable'));
      // expo-location has no timeout option, and indoors the request can stay pending.
      const timeout = setTimeout(rejectAsUnavailable, FIX_TIMEOUT_MS);
      readPosition()
        .then((position) => resolve(convertToFix(position)), rejectAsUnavailable)
        .finally(() => clearTimeout(timeout));
    });
  },

  watchFixes: (listener) => watchPosition((position) => listener(convertToFix(position))),
};
