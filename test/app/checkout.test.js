import { screen } from '@testing-library/react-native';
import { createMemoryApi, SIGNED_OUT } from './memoryApi';
import { candles, delivery, shopper } from './memoryApi/fixtures';
import { openApp, see, signIn, tap, type } from './support/app';
import { letPass } from './support/time';

let server;
let services;

const attempts = () => server.received('bookings.create').map(([request, key]) => ({ request, key }));

beforeEach(async () => {
    server = createMemoryApi();
    services = await openApp({
        server,
        user: shopper,
        at: `offers/${candles.id}/order`,
        startPayment: jest.fn(async () => ({ ok: true, paymentRef: 'payment-1' })),
    });
    await type('Quantity', '3');
    await type('Delivery address', delivery.address);
    await tap('Continue');
    await tap(/online/i, 'radio');
});

async function confirmWithNoAnswer() {
    server.delay('bookings.create', Infinity);
    await tap('Confirm');
    await letPass(15_000);
    await see('Your payment is being confirmed');
    server.recover();
}

test('a checkout that timed out is retried with the same key and payment', async () => {
    await confirmWithNoAnswer();
    await tap('Retry');

    await see('Order sent');
    const [first, second] = attempts();
    expect(first).toEqual({
        key: expect.any(String),
        request: expect.objectContaining({ total: '100.00', paymentRef: 'payment-1' }),
    });
    expect(second).toEqual(first);
    expect(services.startPayment).toHaveBeenCalledTimes(1);
});

test('a refused checkout shows why, and the next attempt has a new key', async () => {
    server.refuse('bookings.create', {
        status: 402,
        code: 'payment_failed',
        message: 'The card was declined.',
    });
    await tap('Confirm');
    await see('The card was declined.');

    server.recover();
    await tap('Confirm');

    await see('Order sent');
    const [first, second] = attempts();
    expect(second.key).not.toBe(first.key);
});

test('a 401 leads to sign-in, and back to the same draft', async () => {
    server.refuse('bookings.create', SIGNED_OUT);
    await tap('Confirm');
    await screen.findByLabelText('E-mail');
    expect(await services.tokenStore.read()).toBeNull();

    server.recover();
    await signIn();
    await tap('Confirm');

    await see('Order sent');
    expect(attempts().at(-1).request).toMatchObject({ ...delivery, quantity: 3, paymentMethod: 'online' });
});

test('an attempt whose outcome is unknown keeps its key through a 401', async () => {
    await confirmWithNoAnswer();
    server.refuse('bookings.create', SIGNED_OUT);
    await tap('Retry');
    await screen.findByLabelText('E-mail');

    server.recover();
    await signIn();
    await tap('Retry');

    await see('Order sent');
    const [first] = attempts();
    expect(attempts()).toEqual([first, first, first]);
    expect(services.startPayment).toHaveBeenCalledTimes(1);
});
