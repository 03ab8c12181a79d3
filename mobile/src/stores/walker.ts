import { type Point, SAO_PAULO } from '@frutear/core/geo';
import { createSessionStore, createUserStore } from './persistence';

/** The avatar's saved position. It is not updated on each animation frame. */
export const useWalkerStore = createUserStore<{ position: Point; hasMoved: boolean }>('walker', {
  position: SAO_PAULO,
  hasMoved: false,
});

/** The path that the avatar is following, and its current position on it. */
export const useTripStore = createSessionStore<{ path: Point[] | null; position: Point | null }>({
  path: null,
  position: null,
});

export function getWalkerPosition(): Point {
  return useTripStore.getState().position ?? useWalkerStore.getState().position;
}

export function saveWalkerPosition() {
  useWalkerStore.setState({ position: getWalkerPosition() });
}

/** Ends any trip and sets the avatar's position. */
export function setWalkerPosition({ lat, lng }: Point) {
  useWalkerStore.setState({ position: { lat, lng }, hasMoved: true });
  useTripStore.setState({ path: null, position: null });
}

export function startTrip(path: Point[]) {
  useWalkerStore.setState({ position: getWalkerPosition(), hasMoved: true });
  useTripStore.setState({ path });
}

export function updateTripPosition({ lat, lng }: Point) {
  useTripStore.setState({ position: { lat, lng } });
}

export function finishTrip() {
  const destination = useTripStore.getState().path?.at(-1);
  if (destination) setWalkerPosition(destination);
}
