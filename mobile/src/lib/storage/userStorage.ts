import AsyncStorage from '@react-native-async-storage/async-storage';

/** AsyncStorage with every key prefixed by `userId`. */
export function openUserStorage(userId: string) {
  const keyPrefix = `frutear.user.${userId}.`;
  let isErased = false;

  return {
    getItem: (key: string) => AsyncStorage.getItem(keyPrefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(keyPrefix + key),

    async setItem(key: string, value: string) {
      // Throttled writes and in-flight requests can complete after sign-out.
      if (!isErased) await AsyncStorage.setItem(keyPrefix + key, value);
    },

    async eraseItems() {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      const userKeys = keys.filter((key) => key.startsWith(keyPrefix));
      await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}

export type UserStorage = ReturnType<typeof openUserStorage>;
