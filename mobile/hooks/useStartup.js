import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '../constants/fontFiles';
import { usePrefs } from '../stores/prefs';
import { useSession } from '../stores/session';

preventAutoHideAsync();

async function restoreDevice(tokenStore) {
    // A token that can no longer be decrypted only means signing in again.
    const [token] = await Promise.all([
        tokenStore.read().catch(() => null),
        useSession.persist.rehydrate(),
        usePrefs.persist.rehydrate(),
    ]);
    // The keychain outlives an uninstall, so a token can be there without its user.
    useSession.setState(({ user }) => (token && user ? { token } : { token: null, user: null }));
}

/** Holds the splash screen until the fonts and what the device kept are loaded. */
export function useStartup(tokenStore) {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [restored, setRestored] = useState(false);
    const ready = restored && Boolean(fontsLoaded || fontError);

    useEffect(() => {
        restoreDevice(tokenStore).then(() => setRestored(true));
    }, [tokenStore]);

    useEffect(() => {
        if (ready) hide();
    }, [ready]);

    return ready;
}
