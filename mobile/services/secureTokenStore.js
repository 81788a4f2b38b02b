import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

const KEY = 'townpick.token';

// iOS can start the app while the phone is locked, and a backup must not sign in another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = {
    read: () => getItemAsync(KEY),
    write: (token) => setItemAsync(KEY, token, OPTIONS),
    clear: () => deleteItemAsync(KEY),
};
