import { hermes, nativeSentry, sentEnvelopes, sentEvents } from './support/nativeSentry';
import { addBreadcrumb, setExtra, setUser } from '@sentry/react-native';
import { createApi } from '@townpick/mobile/api';
import { createCrashReports } from '@townpick/mobile/services/crashReports';
import { useSession } from '@townpick/mobile/stores/session';
import { delivery, session, shopper } from './memoryApi/fixtures';
import { API_URL, holdRequests } from './support/network';

const SEARCH = 'prenatal';
const POSITION = { lat: '38.71234', lng: '-9.13987' };
const PERSONAL = [
    session.token,
    shopper.email,
    shopper.fullName,
    shopper.phone,
    delivery.address,
    POSITION.lat,
    POSITION.lng,
    SEARCH,
];
const QUOTE = PERSONAL.join(' ');

const settle = () => jest.advanceTimersByTimeAsync(1000);
const leaked = () => PERSONAL.filter((detail) => sentEnvelopes().join().includes(detail));

// As in a release: in development Sentry also asks the bundler about each stack.
beforeAll(() => void jest.replaceProperty(globalThis, '__DEV__', false));

test('without a DSN, Sentry is not started and nothing is sent', async () => {
    const reports = createCrashReports(undefined);
    reports.reportCrash(new Error('A crash'));
    reports.reportFailedCall({ call: 'GET /feed', status: 500 });
    await settle();

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
    expect(sentEnvelopes()).toEqual([]);
});

describe('with a DSN', () => {
    let reports;
    let nativeSettings;
    let rejections;

    beforeAll(async () => {
        ErrorUtils.setGlobalHandler(() => {});
        reports = createCrashReports('https://key@sentry.townpick.example/1');
        await settle();
        [nativeSettings] = nativeSentry.initNativeSdk.mock.lastCall;
        [rejections] = hermes.enablePromiseRejectionTracker.mock.lastCall;
    });

    // Whatever a library or the native half attaches must be dropped too.
    beforeEach(() => {
        setUser({ email: shopper.email });
        setExtra('draft', delivery);
        addBreadcrumb({ message: QUOTE });
        nativeSentry.fetchNativeDeviceContexts.mockResolvedValue({
            contexts: { device: { model: 'Pixel 8', name: `${shopper.fullName}'s phone` } },
            breadcrumbs: [{ category: 'http', data: { url: `${API_URL}/offers?q=${SEARCH}` } }],
        });
    });

    test('a crash is sent with its kind, stack and phone model, and nothing personal', async () => {
        const message = `${QUOTE}\nfrom ${API_URL}/offers?q=${SEARCH}`;
        reports.reportCrash(new TypeError(message, { cause: new Error(QUOTE) }));
        await settle();

        const [event] = sentEvents();
        const { stacktrace } = event.exception.values.find(({ type }) => type === 'TypeError');
        expect(stacktrace.frames.at(-1)).toMatchObject({ lineno: expect.any(Number) });
        expect(event).toMatchObject({
            release: 'app.townpick@1.0.0+1',
            contexts: { device: { model: 'Pixel 8' } },
        });
        expect(event.sdk.settings.infer_ip).toBe('never');
        expect(leaked()).toEqual([]);
    });

    test('an error that nothing caught is sent in the same way', async () => {
        ErrorUtils.getGlobalHandler()(new RangeError(QUOTE), true);
        await settle();

        expect(sentEvents()).toMatchObject([
            {
                level: 'fatal',
                exception: { values: [{ type: 'RangeError', mechanism: { handled: false } }] },
            },
        ]);
        expect(leaked()).toEqual([]);
    });

    test.each([
        ['an object', delivery],
        ['text', QUOTE],
    ])('so is an unhandled rejection with %s', async (kind, reason) => {
        rejections.onUnhandled(1, reason);
        await settle();

        expect(sentEvents()).toMatchObject([{ level: 'error' }]);
        expect(leaked()).toEqual([]);
    });

    test('a failed call is sent as its route and status', async () => {
        const { bookings, catalog } = createApi(API_URL);
        useSession.setState(session);
        holdRequests((request) => request.answer(400, { code: 'invalid', message: QUOTE }));

        await catalog.searchOffers({ q: SEARCH }).catch(reports.reportFailedCall);
        await catalog.nearestCity(POSITION).catch(reports.reportFailedCall);
        await bookings.create(delivery, 'key-1').catch(reports.reportFailedCall);
        await settle();

        expect(sentEvents().filter((event) => event.exception)).toEqual([]);
        // For Android, Sentry wraps the text.
        expect(sentEvents().map(({ message }) => message.message ?? message)).toEqual([
            'GET /offers failed: 400',
            'GET /geo/city failed: 400',
            'POST /bookings failed: 400',
        ]);
        expect(leaked()).toEqual([]);
    });

    test('the native half, whose reports we cannot trim, gets no breadcrumbs and reports no crashes', () => {
        expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
        expect(nativeSettings).toMatchObject({
            sendDefaultPii: false,
            maxBreadcrumbs: 0,
            enableNativeCrashHandling: false,
        });
    });
});
