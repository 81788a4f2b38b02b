import { screen } from '@testing-library/react-native';
import { usePrefs } from '@townpick/mobile/stores/prefs';
import {
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';
import { createMemoryApi } from './memoryApi';
import { city } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';
import { letPass } from './support/time';

jest.mock('expo-location');

const UNAVAILABLE = 'Location unavailable — choose a city';
const FIX = { coords: { latitude: 38.712345, longitude: -9.139876 } };

const after = (milliseconds, value) => () =>
    new Promise((resolve) => setTimeout(resolve, milliseconds, value));

let server;
beforeEach(() => void (server = createMemoryApi()));

async function chooseAutomatic({ permission = after(0, { granted: true }), fix }) {
    requestForegroundPermissionsAsync.mockImplementation(permission);
    getCurrentPositionAsync.mockImplementation(fix);
    await openApp({ server, at: 'location' });
    await tap(/Automatic/, 'radio');
}

test('a denied permission says so and opens the city list', async () => {
    await chooseAutomatic({ permission: after(0, { granted: false }) });

    await see(UNAVAILABLE);
    expect(await screen.findByRole('radio', { name: city.label })).toBeOnTheScreen();
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the 10 seconds start at the grant, and only a rough position leaves the phone', async () => {
    await chooseAutomatic({ permission: after(30_000, { granted: true }), fix: after(9900, FIX) });
    await letPass(39_900);

    await screen.findByRole('button', { name: `Location: ${city.label}` });
    expect(server.received('catalog.nearestCity')).toEqual([[{ lat: '38.71', lng: '-9.14' }]]);
});

test('after 10 seconds without a fix it gives up, and ignores a late one', async () => {
    await chooseAutomatic({ fix: after(12_000, FIX) });

    await letPass(9900);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    await letPass(200);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

    await letPass(5000);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(server.received('catalog.nearestCity')).toEqual([]);
});

test('location services that are switched off count as unavailable', async () => {
    await chooseAutomatic({ fix: () => Promise.reject(new Error('Location services are disabled')) });

    expect(await see(UNAVAILABLE)).toBeOnTheScreen();
});

test('in automatic mode a launch follows the phone, and never prompts', async () => {
    usePrefs.setState({ locationMode: 'auto' });
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockImplementation(after(100, FIX));
    await openApp({ server });

    await screen.findByRole('button', { name: `Location: ${city.label}` });
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(getCurrentPositionAsync).toHaveBeenCalledWith(
        expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
});
