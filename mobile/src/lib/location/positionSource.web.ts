// expo-location's web build returns cached positions of any age, and watches at low accuracy.
import type { LocationObject } from 'expo-location';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

export function readPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
}

export async function watchPosition(listener: (position: LocationObject) => void) {
  const watchId = navigator.geolocation.watchPosition(listener, null, POSITION_OPTIONS);
  return () => navigator.geolocation.clearWatch(watchId);
}
