import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import { App } from '@townpick/mobile/app/App';
import { useConnection } from '@townpick/mobile/stores/connection';
import { dropAllDrafts } from '@townpick/mobile/stores/drafts';
import { useOverlays } from '@townpick/mobile/stores/overlays';
import { usePrefs } from '@townpick/mobile/stores/prefs';
import { useSearch } from '@townpick/mobile/stores/search';
import { useSession } from '@townpick/mobile/stores/session';
import { Linking, Modal } from 'react-native';
import { createMemoryApi } from '../memoryApi';
import { session } from '../memoryApi/fixtures';
import { letPass } from './time';

beforeEach(async () => {
    // The offline cache is written on a timer, which must not outlive its test.
    await jest.runOnlyPendingTimersAsync();
    for (const store of [useConnection, useOverlays, usePrefs, useSearch, useSession])
        store.setState(store.getInitialState(), true);
    dropAllDrafts();
    await AsyncStorage.clear();
});

const createTokenStore = (token) => ({
    read: async () => token,
    write: async (newToken) => void (token = newToken),
    clear: async () => void (token = null),
});

/** Starts the real app at the link `at`, signed in as `user` if there is one, and gives its services. */
export async function openApp({ server = createMemoryApi(), at = '', user, ...replacements } = {}) {
    const services = {
        api: server.api,
        tokenStore: createTokenStore(user ? session.token : null),
        calendar: { addEvent: jest.fn() },
        crashReports: { reportCrash: jest.fn(), reportFailedCall: jest.fn() },
        ...replacements,
    };
    if (user) useSession.setState({ user });
    Linking.getInitialURL.mockResolvedValue(`townpick://${at}`);
    await renderAsync(<App services={services} />);
    return services;
}

export const see = (text) => screen.findByText(text);

export async function tap(name, role = 'button', area = screen) {
    fireEvent.press(await area.findByRole(role, { name, disabled: false }));
    await letPass(0);
}

/** The sheet or dialog that covers the app. */
export const openLayer = () => screen.UNSAFE_getByType(Modal);

export const agree = (answer) => tap(answer, 'button', within(openLayer()));

export async function type(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await letPass(0);
}

export async function signIn() {
    await type('E-mail', session.user.email);
    await tap('Send code');
    await type('Code', '482913');
    await tap('Sign in');
}
