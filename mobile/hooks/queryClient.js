import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { setOffline } from '../stores/connection';

const DAY_MS = 24 * 60 * 60 * 1000;

/** What stays on the device for use offline. A cache with another `buster` is dropped. */
export const offlineCache = {
    persister: createAsyncStoragePersister({
        storage: AsyncStorage,
        key: 'townpick.cache',
        throttleTime: 250,
    }),
    buster: '1',
    maxAge: 30 * DAY_MS,
    dehydrateOptions: {
        // A query whose last refresh failed still holds the data that offline use is about.
        shouldDehydrateQuery: (query) => query.queryKey[0].keep && query.state.data !== undefined,
    },
};

/** Every call's outcome passes through here, whichever screen made it. */
export function createQueryClient({ crashReports, onSignedOut }) {
    const outcomes = {
        onSuccess: () => setOffline(false),
        onError(error) {
            if (!(error instanceof ApiError)) return void crashReports.reportCrash(error);
            if (error.code !== 'timeout') setOffline(error.code === 'offline');
            if (error.code === 'signed_out') onSignedOut(client);
            if (error.code !== 'offline') crashReports.reportFailedCall(error);
        },
    };
    const client = new QueryClient({
        queryCache: new QueryCache(outcomes),
        mutationCache: new MutationCache(outcomes),
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, gcTime: DAY_MS },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
    client.setQueryDefaults([{ keep: true }], { gcTime: Infinity });
    return client;
}
