// Browsers have no keychain, so the token is kept in the origin's local storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'frutear.token';

export const readToken = () => AsyncStorage.getItem(TOKEN_KEY);
export const writeToken = (token: string) => AsyncStorage.setItem(TOKEN_KEY, token);
export const deleteToken = () => AsyncStorage.removeItem(TOKEN_KEY);
