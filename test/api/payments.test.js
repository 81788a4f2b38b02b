import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DECLINED_PREFIX } from '@townpick/dev/paymentRefs.js';
import { book, checkoutBody, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { createFaultyPayments } from '../support/faultyPayments.js';
import { placesLeft, stockOf, upcomingOf } from '../support/lookups.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, payments, stop } = await startTownpick({ payments: createFaultyPayments() });
after(stop);
afterEach(payments.mend);

const shopper = await given.shopper();

test('online charges the total, partial the deposit, and cash nothing', async () => {
    const offer = await given.service({ price: 1395, partialPercent: 30 });
    async function paying(paymentMethod) {
        const body = checkoutBody(offer, { paymentMethod, paymentRef: `for-${paymentMethod}` });
        const { amountPaid, dueInCash } = await ok(sendCheckout(shopper, body));
        return [amountPaid, dueInCash, payments.historyOf(body).charged];
    }
    assert.deepEqual(await paying('online'), ['13.95', '0.00', ['13.95']]);
    assert.deepEqual(await paying('partial'), ['4.19', '9.76', ['4.19']]);
    assert.deepEqual(await paying('cash'), ['0.00', '13.95', []]);
});

test("a charge is in the city's currency, with that currency's digits", async () => {
    for (const [currency, amount] of Object.entries({ JPY: '4185', HUF: '41.85', IQD: '4.190' })) {
        const offer = await given.service({ price: 13_950, cityId: (await given.city({ currency })).id });
        const booking = await ok(book(shopper, offer, { paymentMethod: 'partial' }));
        const charge = payments.charges.at(-1);
        assert.deepEqual([charge.amount, charge.currency, booking.amountPaid], [amount, currency, amount]);
    }
});

test('where nothing is due now, no payment starts', async () => {
    const chargesBefore = payments.charges.length;
    await ok(book(shopper, await given.service({ price: 0 }), { paymentMethod: 'online' }));
    await ok(book(shopper, await given.service({ price: 1 }), { paymentMethod: 'partial' }));
    assert.equal(payments.charges.length, chargesBefore);
});

test('money due now needs a payment reference', async () => {
    const call = book(shopper, await given.service(), { paymentMethod: 'online', paymentRef: undefined });
    assert.ok((await refused(call, 400)).fields.paymentRef);
});

test("a failed charge gives the provider's message, releases the hold and creates nothing", async () => {
    const buyer = await given.shopper();
    const offer = await given.service({ stock: 20 });
    const call = book(buyer, offer, {
        paymentMethod: 'online',
        paymentRef: `${DECLINED_PREFIX}card`,
        count: 8,
    });
    assert.equal((await refused(call, 402)).message, 'The test card was declined.');
    assert.deepEqual([await stockOf(guest, offer), await placesLeft(guest, offer)], [20, 8]);
    assert.deepEqual(await upcomingOf(buyer), []);
});

test('while the provider answers, the places are held and the offer is not locked', async () => {
    const slowBuyer = await given.shopper();
    const offer = await given.service();
    const paused = payments.pauseNext('charge');
    const slowCheckout = book(slowBuyer, offer, { paymentMethod: 'online', count: 6 });
    const resume = await paused;

    assert.deepEqual(await upcomingOf(slowBuyer), []);
    const tooMany = checkoutBody(offer, { paymentMethod: 'online', count: 3 });
    await refused(sendCheckout(shopper, tooMany), 409);
    assert.deepEqual(payments.historyOf(tooMany).chargeKeys, []);
    await ok(book(shopper, offer, { paymentMethod: 'online', count: 2 }));
    await ok(offer.vendor.owner.patch(`/vendor/offers/${offer.id}`, { maxPeople: 2 }));

    resume();
    assert.equal((await ok(slowCheckout)).people, 6);
    assert.equal(await placesLeft(guest, offer), 0);
});

test('a checkout that archiving overtakes makes no booking and keeps no money', async () => {
    const buyer = await given.shopper();
    const offer = await given.product({ stock: 5 });
    const { owner } = offer.vendor;
    const body = checkoutBody(offer, { paymentMethod: 'online' });
    const paused = payments.pauseNext('charge');
    const checkout = sendCheckout(buyer, body);
    const resume = await paused;
    await ok(owner.post(`/vendor/offers/${offer.id}/archive`));
    resume();

    await refused(checkout, 409);
    await eventually(() => assert.deepEqual(payments.historyOf(body).refunded, [body.total]));
    assert.deepEqual(await upcomingOf(buyer), []);
    assert.equal((await ok(owner.get(`/vendor/offers/${offer.id}`))).stock, 5);
});

test('cancelling refunds what was paid online, and the booking shows it', async () => {
    const offer = await given.service({ price: 1395 });
    const paid = await ok(book(shopper, offer, { paymentMethod: 'partial' }));
    await ok(offer.vendor.owner.post(`/bookings/${paid.id}/cancel`, { reason: 'A storm is coming.' }));
    await eventually(async () => {
        const { refund } = await ok(shopper.get(`/bookings/${paid.id}`));
        assert.deepEqual(refund, { state: 'refunded', amount: '4.19' });
    });
    assert.deepEqual(payments.historyOf(paid).refunded, ['4.19']);

    const cash = await ok(book(shopper, offer));
    assert.equal((await ok(shopper.post(`/bookings/${cash.id}/cancel`))).refund, null);
});

test('a payment reference pays for one booking only, even once it has been refunded', async () => {
    const offer = await given.product({ stock: 5 });
    const body = checkoutBody(offer, { paymentMethod: 'online' });
    const { id } = await ok(sendCheckout(shopper, body));
    await refused(sendCheckout(await given.shopper(), body), 409, 'payment_used');
    await ok(shopper.post(`/bookings/${id}/cancel`));
    await refused(sendCheckout(shopper, body), 409, 'payment_used');
    assert.deepEqual([payments.historyOf(body).charged, await stockOf(guest, offer)], [[body.total], 5]);
});

test('with no provider, online and partial payment are unavailable and cash still works', async (t) => {
    const cashOnly = await startTownpick({ payments: null });
    t.after(cashOnly.stop);
    const buyer = await cashOnly.given.shopper();
    const offer = await cashOnly.given.product();

    assert.deepEqual((await ok(buyer.get(`/offers/${offer.id}`))).availablePaymentMethods, ['cash']);
    for (const paymentMethod of ['online', 'partial'])
        await refused(book(buyer, offer, { paymentMethod }), 400, 'method_unavailable');
    assert.deepEqual(await upcomingOf(buyer), []);
    await ok(book(buyer, offer));
});
