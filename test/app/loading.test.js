import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createMemoryApi, NOT_ALLOWED } from './memoryApi';
import { admin, banner, candles, cards, feed, massage, order, shopper } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';
import { expectOnConsole } from './support/strictConsole';
import { letPass } from './support/time';

let server;
beforeEach(() => void (server = createMemoryApi()));

describe('a slow API', () => {
    test('shows a spinner until it answers', async () => {
        server.delay('catalog.getFeed', 8000);
        await openApp({ server });

        await letPass(7000);
        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

        await letPass(1000);
        await see(massage.title);
        expect(screen.queryByLabelText('Loading')).toBeNull();
    });

    test('times out with a Retry, and is reported but not called offline', async () => {
        server.delay('catalog.getFeed', Infinity);
        const { crashReports } = await openApp({ server });

        await letPass(15_000);
        await see('Townpick is taking too long to answer.');
        expect(screen.queryByText('Offline')).toBeNull();
        expect(crashReports.reportFailedCall).toHaveBeenCalledWith(
            expect.objectContaining({ code: 'timeout' }),
        );

        server.recover();
        await tap('Retry');
        await see(massage.title);
    });
});

test('an unreachable API leaves what was last loaded under the Offline banner, until it returns', async () => {
    await openApp({ server, user: shopper });
    await see(massage.title);
    await letPass(1000);
    await screen.unmountAsync();

    server.fail();
    const { tokenStore } = await openApp({ server, user: shopper });
    await see('Offline');
    await see(massage.title);
    expect(await tokenStore.read()).not.toBeNull();

    server.recover();
    await letPass(5000);
    expect(screen.queryByText('Offline')).toBeNull();
});

test('a 403 shows Not allowed, and signs nobody out', async () => {
    server.refuse('admin.listVendors', NOT_ALLOWED);
    const { tokenStore } = await openApp({ server, user: admin, at: 'admin/vendors' });

    await see('Not allowed');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(await tokenStore.read()).not.toBeNull();
});

describe('pulling to refresh', () => {
    const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    const pull = () => void fireEvent(control(), 'refresh');

    test("reloads Home's banners and rows, and spins meanwhile", async () => {
        await openApp({ server });
        await see(banner.headline);

        server.answer('catalog.getFeed', {
            ...feed,
            banners: [{ ...banner, headline: 'A night out' }],
            new: [{ ...cards[0], title: 'Sauna for two' }],
        });
        server.delay('catalog.getFeed', 2000);
        pull();
        await letPass(1000);
        expect(control().props.refreshing).toBe(true);

        await letPass(1000);
        await see('A night out');
        await see('Sauna for two');
        expect(control().props.refreshing).toBe(false);
    });

    test('reloads My bookings', async () => {
        await openApp({ server, user: shopper, at: 'bookings' });
        await see(massage.title);

        server.answer('bookings.list', { items: [order], nextCursor: null });
        pull();
        await letPass(1000);

        await see(candles.title);
        expect(screen.queryByText(massage.title)).toBeNull();
    });

    test('keeps the rows when it fails, and says why', async () => {
        await openApp({ server });
        await see(massage.title);

        server.delay('catalog.getFeed', Infinity);
        pull();
        await letPass(15_000);

        await see('Townpick is taking too long to answer.');
        await see(massage.title);
        expect(control().props.refreshing).toBe(false);
    });
});

test('a reply that cannot be drawn shows the crash screen, which restarts without it', async () => {
    expectOnConsole(/TypeError/);
    server.answer('catalog.getFeed', { ...feed, new: null });
    const { crashReports } = await openApp({ server });

    await see('Something went wrong');
    expect(crashReports.reportCrash).toHaveBeenCalledWith(expect.any(TypeError));

    // By now the reply is in the offline cache too.
    await letPass(1000);
    server.answer('catalog.getFeed', feed);
    server.delay('catalog.getFeed', 500);
    await tap('Restart');
    await see(massage.title);
    expect(crashReports.reportCrash).toHaveBeenCalledTimes(1);
});
