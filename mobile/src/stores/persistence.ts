import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { UserStorage } from '../lib/storage/userStorage';

type LoadStore = () => Promise<void> | void;

const deviceStoreLoaders: LoadStore[] = [];
const userStoreLoaders: LoadStore[] = [];
const sessionStoreResetters: (() => void)[] = [];

let activeUserStorage: UserStorage | null = null;

const userStateStorage: StateStorage = {
  getItem: (key) => activeUserStorage?.getItem(key) ?? null,
  setItem: (key, value) => activeUserStorage?.setItem(key, value),
  removeItem: (key) => activeUserStorage?.removeItem(key),
};

function createPersistedStore<State>(name: string, initialState: State, storage: StateStorage) {
  return create(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

/** A store that is persisted for the device, across accounts. */
export function createDeviceStore<State>(name: string, initialState: State) {
  const store = createPersistedStore(`frutear.${name}`, initialState, AsyncStorage);
  deviceStoreLoaders.push(store.persist.rehydrate);
  return store;
}

/** A store that is persisted for the signed-in user and erased on sign-out. */
export function createUserStore<State>(name: string, initialState: State) {
  const store = createPersistedStore(name, initialState, userStateStorage);
  userStoreLoaders.push(store.persist.rehydrate);
  sessionStoreResetters.push(() => store.setState(initialState, true));
  return store;
}

/** An in-memory store that is reset on sign-out. */
export function createSessionStore<State>(initialState: State) {
  const store = create(() => initialState);
  sessionStoreResetters.push(() => store.setState(initialState, true));
  return store;
}

export async function loadDeviceStores() {
  await Promise.all(deviceStoreLoaders.map((loadStore) => loadStore()));
}

export async function loadUserStores(storage: UserStorage) {
  // Callbacks of the previous session may have written to the stores after its sign-out.
  resetUserStores();
  activeUserStorage = storage;
  await Promise.all(userStoreLoaders.map((loadStore) => loadStore()));
}

export function resetUserStores() {
  activeUserStorage = null;
  for (const resetStore of sessionStoreResetters) resetStore();
}
