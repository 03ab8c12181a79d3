import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'frutear.token';

export const readToken = () => getItemAsync(TOKEN_KEY);
export const writeToken = (token: string) => setItemAsync(TOKEN_KEY, token);
export const deleteToken = () => deleteItemAsync(TOKEN_KEY);
