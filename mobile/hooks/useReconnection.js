import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services';
import { setOffline, useConnection, useOffline } from '../stores/connection';

const RECHECK_MS = 3000;

// Our own calls tell whether the API is reachable. Left on, this would ping a third party.
configure({ reachabilityShouldRun: () => false });

/** Notices a lost connection, waits for the API to answer again, and then refreshes what is shown. */
export function useReconnection() {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const offline = useOffline();

    useEffect(() => {
        if (!offline) return;
        const check = () =>
            queryClient.prefetchQuery({ queryKey: ['health'], queryFn: () => api.catalog.checkHealth() });
        const timer = setInterval(check, RECHECK_MS);
        return () => clearInterval(timer);
    }, [offline, api, queryClient]);

    useEffect(() => addEventListener(({ isConnected }) => isConnected === false && setOffline(true)), []);

    useEffect(
        () =>
            useConnection.subscribe(
                (now, before) => before.offline && !now.offline && queryClient.invalidateQueries(),
            ),
        [queryClient],
    );

    useEffect(() => {
        const listener = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => listener.remove();
    }, []);
}
