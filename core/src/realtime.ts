import type { ThreadEvents } from './messages';
import type { PresenceEvents, PresenceRequests } from './presence';

export interface ServerEvents extends ThreadEvents, PresenceEvents {
  'walk:changed': (change: { walkId: string }) => void;
  /** A tree was hidden, removed or restored. */
  'tree:changed': (change: { treeId: string }) => void;
  'species:changed': () => void;
  /** What this walker may see has changed, so everything on screen is fetched again. */
  refresh: () => void;
}

export interface AppEvents extends PresenceRequests {
  /** Asks for `walk:changed` of a walk that the walker is looking at without attending. */
  'walk:watch': (walk: { walkId: string }) => void;
}
