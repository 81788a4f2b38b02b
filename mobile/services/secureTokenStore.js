import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'townpick.token';

export const secureTokenStore = {
    read: () => getItemAsync(KEY),
    write: (token) => setItemAsync(KEY, token),
    clear: () => deleteItemAsync(KEY),
};
