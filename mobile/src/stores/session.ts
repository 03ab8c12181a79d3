import type { SignedIn } from '@frutear/core/auth';
import type { Me } from '@frutear/core/profile';
import { create } from 'zustand';
import { setCredentials } from '../lib/api/http';
import { deleteToken, readToken, writeToken } from '../lib/storage/tokenStorage';
import { openUserStorage, type UserStorage } from '../lib/storage/userStorage';
import { createDeviceStore, resetUserStores } from './persistence';

export interface Session {
  token: string;
  storage: UserStorage;
}

type EndReason = 'signedOut' | 'revoked' | 'deleted';

export const useSessionStore = create<{ session: Session | null; endReason: EndReason | null }>(
  () => ({ session: null, endReason: null }),
);

/** The last known profile, which an offline launch needs. */
export const useProfileStore = createDeviceStore<{ user: Me | null }>('profile', { user: null });

function activateSession(token: string, userId: string) {
  setCredentials({ token, onRejected: () => void endSession('revoked') });
  useSessionStore.setState({
    session: { token, storage: openUserStorage(userId) },
    endReason: null,
  });
}

/** Call after `loadDeviceStores`. */
export async function restoreSession() {
  const { user } = useProfileStore.getState();
  // The iOS keychain survives a reinstall and AsyncStorage does not, so `user` is the install marker.
  if (!user) return deleteToken();
  const token = await readToken();
  if (token) activateSession(token, user.id);
}

export async function startSession({ token, user }: SignedIn) {
  await writeToken(token);
  useProfileStore.setState({ user });
  activateSession(token, user.id);
}

export function saveProfile(user: Me) {
  // The response can arrive after sign-out.
  if (useProfileStore.getState().user?.id === user.id) useProfileStore.setState({ user });
}

/** Signs out locally and erases the user's token, cache, drafts and outbox. */
export async function endSession(endReason: EndReason) {
  const { session } = useSessionStore.getState();
  setCredentials(null);
  useSessionStore.setState({ session: null, endReason });
  useProfileStore.setState({ user: null });
  resetUserStores();
  await Promise.all([deleteToken(), session?.storage.eraseItems()]);
}
