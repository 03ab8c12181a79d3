import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObject,
  watchPositionAsync,
} from 'expo-location';

export function readPosition(): Promise<LocationObject> {
  return getCurrentPositionAsync({ accuracy: Accuracy.Highest });
}

export async function watchPosition(listener: (position: LocationObject) => void) {
  const subscription = await watchPositionAsync(
    { accuracy: Accuracy.Highest, distanceInterval: 0 },
    listener,
  );
  return () => subscription.remove();
}
