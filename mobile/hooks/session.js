import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services';
import { dropAllDrafts } from '../stores/drafts';
import { showToast } from '../stores/overlays';
import { forgetBrowsing } from '../stores/prefs';
import { startSearch } from '../stores/search';
import { useSession, useUser } from '../stores/session';
import { useChange } from './serverData';

/** Clears all that the device keeps about the user. Drafts stay in memory, to come back to after signing in. */
export function endSession(queryClient, tokenStore) {
    useSession.setState({ token: null, user: null });
    queryClient.removeQueries({ queryKey: [{ shared: false }] });
    forgetBrowsing();
    return tokenStore.clear();
}

function useLeave() {
    const { tokenStore } = useServices();
    const queryClient = useQueryClient();
    return () => {
        dropAllDrafts();
        startSearch();
        return endSession(queryClient, tokenStore);
    };
}

export const useRequestCode = () =>
    useChange((api, email) => api.accounts.requestCode(email), { refresh: false });

export function useSignIn() {
    const { tokenStore } = useServices();
    return useChange(
        async (api, credentials) => {
            const session = await api.accounts.signIn(credentials);
            await tokenStore.write(session.token);
            useSession.setState(session);
        },
        { refresh: false },
    );
}

export function useSignOut() {
    const { api } = useServices();
    const leave = useLeave();
    return async () => {
        // Signing out must work offline too. A token that could not be revoked lapses by itself.
        api.accounts.signOut().catch(() => {});
        await leave();
        showToast('You are signed out');
    };
}

export const useDeleteAccount = () =>
    useChange((api) => api.accounts.deleteAccount(), {
        onSuccess: useLeave(),
        done: 'Your account is deleted',
    });

/** Opens a screen that needs an account. A guest signs in first, and then arrives there. */
export function useOpenSignedIn() {
    const navigation = useNavigation();
    const user = useUser();
    return (screen, params) =>
        user
            ? navigation.navigate(screen, params)
            : navigation.navigate('SignIn', { next: screen, ...params });
}
