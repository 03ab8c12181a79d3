import type { Presence } from '@frutear/core/presence';
import type { StopProgress } from '@frutear/core/stopProgress';
import { createSessionStore, createUserStore } from './persistence';

interface SharingState {
  /** The walk that this device publishes its position to. */
  walkId: string | null;
  /** The last position of each other sharer, keyed by user id. */
  positions: Partial<Record<string, Presence>>;
}

interface SharingHistory {
  hasSeenExplanation: boolean;
  /** The walk whose server-side `sharing` flag this device set and has not yet cleared. */
  enabledWalkId: string | null;
}

// Not persisted: location is never read at launch, and positions are never stored.
export const useSharingStore = createSessionStore<SharingState>({ walkId: null, positions: {} });

export const useSharingHistoryStore = createUserStore<SharingHistory>('sharing', {
  hasSeenExplanation: false,
  enabledWalkId: null,
});

/** Keyed by walk id. */
export const useStopProgressStore = createUserStore<Partial<Record<string, StopProgress>>>(
  'stopProgress',
  {},
);

export function setSharingWalk(walkId: string | null) {
  useSharingStore.setState({ walkId, positions: {} });
}

function setPosition(walkId: string, userId: string, presence: Presence | undefined) {
  const state = useSharingStore.getState();
  if (state.walkId === walkId)
    useSharingStore.setState({ positions: { ...state.positions, [userId]: presence } });
}

export function recordPresence(presence: Presence) {
  setPosition(presence.walkId, presence.userId, presence);
}

export function removePresence({ walkId, userId }: Pick<Presence, 'walkId' | 'userId'>) {
  setPosition(walkId, userId, undefined);
}

export function clearPresences() {
  useSharingStore.setState({ positions: {} });
}

export function setStopProgress(walkId: string, progress: StopProgress) {
  useStopProgressStore.setState({ [walkId]: progress });
}
