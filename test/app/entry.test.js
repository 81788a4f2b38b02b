// The production entry, with the real client and device services, over a network held by the test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { useSession } from '@townpick/mobile/stores/session';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { hide } from 'expo-splash-screen';
import { AppRegistry, Linking } from 'react-native';
import { city, feed, massage, session, shopper } from './memoryApi/fixtures';
import { agree, see, signIn, tap } from './support/app';
import { API_URL, holdRequests } from './support/network';

jest.mock('expo-splash-screen');
jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
}));

const REPLIES = {
    '/feed': feed,
    '/cities': { items: [city] },
    '/auth/code': { sent: true },
    '/auth/token': session,
    '/me': shopper,
};

const keychain = new Map();
let Root;
let requests;

beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = API_URL;
    jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provide) => (Root = provide()));
    jest.requireActual('@townpick/mobile');
});

beforeEach(() => {
    keychain.clear();
    getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
    deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
    requests = holdRequests((request) => request.answer(200, REPLIES[new URL(request.url).pathname]));
});

async function launch(at = '') {
    Linking.getInitialURL.mockResolvedValue(`townpick://${at}`);
    await renderAsync(<Root />);
}

async function signInAndQuit() {
    await launch('sign-in');
    await signIn();
    await see(massage.title);
    await screen.unmountAsync();
    useSession.setState({ token: null });
}

test('it lifts the splash screen and shows the feed from the address that it was built with', async () => {
    await launch();

    await see(massage.title);
    expect(hide).toHaveBeenCalled();
    expect(requests.map(({ url }) => url)).toContain(`${API_URL}/feed`);
});

test('the token is kept in the secure store of this phone alone', async () => {
    await signInAndQuit();

    expect(setItemAsync.mock.calls).toEqual([
        [expect.any(String), session.token, { keychainAccessible: 'this device only' }],
    ]);
    const writtenInTheClear = JSON.stringify(AsyncStorage.setItem.mock.calls);
    expect(writtenInTheClear).toContain(shopper.id);
    expect(writtenInTheClear).not.toContain(session.token);
});

test('the next launch is signed in, until signing out empties the secure store', async () => {
    await signInAndQuit();
    await launch('account');

    await see(shopper.fullName);
    expect(requests.at(-1).headers.authorization).toBe(`Bearer ${session.token}`);

    await tap('Sign out');
    await agree('Sign out');
    await see('You are signed out');
    expect(keychain.size).toBe(0);
});

test.each([
    ['cannot be decrypted', () => getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'))],
    ['outlived an uninstall', () => useSession.setState({ user: null })],
])('a token that %s leaves a guest', async (cause, spoil) => {
    await signInAndQuit();
    spoil();
    await launch('account');

    await see('Sign in or sign up');
    expect(useSession.getState()).toEqual({ token: null, user: null });
});
