// expo-location's web build returns cached positions of any age, and watches at low accuracy.
import type { LocationObject } from 'expo-location';

const POLL_INTERVAL_MS = 3000;
const POSITION_OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: 20_000,
};

export function readPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) =>
    // With `maximumAge: 0` the position is current, but its timestamp is that of its last change.
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ coords, timestamp: Date.now() }),
      reject,
      POSITION_OPTIONS,
    ),
  );
}

/** Polls, because during a browser watch Chromium answers `getCurrentPosition` only after a move. */
export async function watchPosition(listener: (position: LocationObject) => void) {
  const timer = setInterval(() => readPosition().then(listener, () => undefined), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
