import type { LocationFix } from '../lib/location/locationService';
import { createSessionStore } from './persistence';

/** The newest GPS fix that the user requested. It is kept in memory only. */
export const useLastFixStore = createSessionStore<{ fix: LocationFix | null }>({ fix: null });

export function saveLastFix(fix: LocationFix) {
  useLastFixStore.setState({ fix });
}
