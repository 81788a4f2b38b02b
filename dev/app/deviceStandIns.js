import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'townpick.dev.token';

/** A browser has no secure store. */
export const plainTokenStore = {
    read: () => AsyncStorage.getItem(TOKEN_KEY),
    write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
    clear: () => AsyncStorage.removeItem(TOKEN_KEY),
};

export const consoleCrashReports = {
    reportCrash: (error) => console.error(error),
    reportFailedCall: ({ call, code }) => console.info(`${call} failed: ${code}`),
};
