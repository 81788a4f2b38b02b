// The two parts of a vendor's page that only a phone has: Mapbox, and links that leave the app.
import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';
import { createDeviceServices } from '@townpick/mobile/services/device';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { vendorPage } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';

jest.mock('expo-web-browser');

async function openVendorPage(settings = {}) {
    setAccessToken.mockResolvedValue();
    const { PlaceMap } = createDeviceServices(settings);
    await openApp({ at: `vendors/${vendorPage.id}`, PlaceMap });
    await see(vendorPage.address);
}

describe('the map', () => {
    test('is centred on the vendor, longitude first, with telemetry off', async () => {
        await openVendorPage({ mapboxToken: 'pk.test' });

        const position = [vendorPage.lng, vendorPage.lat];
        const [camera, marker] = screen.UNSAFE_getByType(MapView).props.children;
        expect(camera).toMatchObject({
            type: Camera,
            props: { defaultSettings: { centerCoordinate: position } },
        });
        expect(marker).toMatchObject({ type: MarkerView, props: { coordinate: position } });
        expect(setAccessToken).toHaveBeenCalledWith('pk.test');
        expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    });

    test('gives way to the address when its tiles fail', async () => {
        await openVendorPage({ mapboxToken: 'pk.test' });
        fireEvent(screen.UNSAFE_getByType(MapView), 'mapLoadingError');

        expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
        expect(screen.getByText(vendorPage.address)).toBeOnTheScreen();
    });

    test('is left out of a build with no token', async () => {
        await openVendorPage();

        expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
        expect(setAccessToken).not.toHaveBeenCalled();
    });
});

describe('the links', () => {
    beforeEach(() => openVendorPage());

    test('open the dialler, the mail app and the browser', async () => {
        Linking.openURL.mockResolvedValue();
        openBrowserAsync.mockResolvedValue();
        for (const button of [/^Call/, /^E-mail/, 'Website']) await tap(button);

        expect(Linking.openURL.mock.calls).toEqual([['tel:+351210000111'], ['mailto:hello@tide.example']]);
        expect(openBrowserAsync).toHaveBeenCalledWith(vendorPage.website);
    });

    test('say so when the phone has nothing to open them with', async () => {
        openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
        await tap('Website');

        expect(await see("Can't open link")).toBeOnTheScreen();
    });
});
