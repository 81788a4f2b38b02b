import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';

const FIX_WITHIN_MS = 10_000;

/** `{ lat, lng }`, or null without permission or a fix in time. `quietly` never prompts. */
export async function findPosition({ quietly = false, precisely = false } = {}) {
    let timer;
    try {
        const { granted } = await (quietly
            ? getForegroundPermissionsAsync()
            : requestForegroundPermissionsAsync());
        if (!granted) return null;
        const fix = await Promise.race([
            getCurrentPositionAsync({
                accuracy: precisely ? Accuracy.High : Accuracy.Low,
                mayShowUserSettingsDialog: !quietly,
            }),
            new Promise((giveUp) => (timer = setTimeout(giveUp, FIX_WITHIN_MS))),
        ]);
        return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null;
    } catch {
        return null;
    } finally {
        clearTimeout(timer);
    }
}

export const showPosition = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
