import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { dayIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, mailbox, payments, stop } = await startTownpick();
after(stop);

const titles = (cards) => cards.map((card) => card.title);

test('a shopper finds a service, pays a deposit, cancels and is refunded', async () => {
    const offer = await given.service({ title: 'Crème massage', price: 1395 });
    const shopper = await given.shopper();

    for (const q of ['creme', 'MASS', 'masage']) {
        const found = await ok(guest.get(`/offers?q=${q}&cityId=${offer.cityId}&maxPrice=13,95`));
        assert.deepEqual(titles(found.items), ['Crème massage']);
    }
    assert.equal((await ok(guest.get(`/offers/${offer.id}`))).price, '13.95');

    const booking = await ok(book(shopper, offer, { paymentMethod: 'partial' }));
    assert.deepEqual([booking.amountPaid, booking.dueInCash, booking.actions], ['4.19', '9.76', ['cancel']]);
    const slots = await ok(guest.get(`/offers/${offer.id}/availability?from=${dayIn(7)}&to=${dayIn(8)}`));
    assert.deepEqual(
        slots.items.map((slot) => slot.remaining),
        [7, 8],
    );
    assert.deepEqual(titles((await ok(shopper.get(`/feed?cityId=${offer.cityId}`))).popular), [
        'Crème massage',
    ]);
    assert.deepEqual(titles((await ok(shopper.get('/bookings'))).items), ['Crème massage']);
    await mailbox.waitFor(offer.vendor.owner.user.email, /New reservation/);

    await ok(shopper.post(`/bookings/${booking.id}/cancel`));
    await eventually(async () => {
        const { refund } = await ok(shopper.get(`/bookings/${booking.id}`));
        assert.deepEqual(refund, { state: 'refunded', amount: '4.19' });
    });
    assert.deepEqual(
        payments.refunds.map((refund) => refund.amount),
        ['4.19'],
    );
    assert.deepEqual((await ok(guest.get('/feed'))).popular, []);
});

test('a vendor takes an order from pending to completed, and the shopper may then rate it', async () => {
    const offer = await given.product({ stock: 5 });
    const shopper = await given.shopper();
    const { id, total } = await ok(book(shopper, offer, { count: 3 }));
    assert.equal(total, '100.00');

    for (const action of ['confirm', 'deliver', 'complete'])
        await ok(offer.vendor.owner.post(`/bookings/${id}/${action}`));

    const { items } = await ok(shopper.get('/bookings?segment=past'));
    assert.deepEqual([items[0].status, items[0].actions], ['completed', ['rate']]);
    assert.equal((await ok(guest.get(`/offers/${offer.id}`))).stock, 2);
});

test('the OpenAPI document describes checkout', async () => {
    const { paths } = await ok(guest.get('/openapi.json'));
    const { requestBody, security } = paths['/bookings'].post;
    assert.deepEqual(requestBody.content['application/json'].schema.required, [
        'offerId',
        'paymentMethod',
        'total',
        'amountDue',
    ]);
    assert.deepEqual(security, [{ token: [] }]);
});
