import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { book, moveThrough, startInHours } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, stop } = await startTownpick();
after(stop);

const shopper = await given.shopper();
const product = await given.product();
const { owner } = product.vendor;

const newOrder = () => ok(book(shopper, product));
const attempt = (client, { id }, action, body) => client.post(`/bookings/${id}/${action}`, body);
const seenBy = (client, { id }) => ok(client.get(`/bookings/${id}`));

async function reservationIn(hours, choices) {
    const booking = await ok(book(shopper, await given.service(), choices));
    await startInHours(db, booking, hours);
    return booking;
}

/** Each step is a status, what the vendor and the shopper may do in it. Every other move is refused. */
async function assertPath(booking, steps) {
    for (const [status, vendorActions, shopperActions] of steps) {
        const [forVendor, forShopper] = [await seenBy(owner, booking), await seenBy(shopper, booking)];
        assert.deepEqual(
            [forVendor.status, forVendor.actions, forShopper.actions],
            [status, vendorActions, shopperActions],
        );
        for (const action of ['confirm', 'deliver', 'complete', 'cancel']) {
            if (!vendorActions.includes(action))
                await refused(attempt(owner, booking, action, { reason: 'Closed' }), 409);
        }
        await moveThrough(owner, booking, ...vendorActions.slice(0, 1));
    }
}

test('an order is confirmed, delivered and completed, in that order', async () =>
    assertPath(await newOrder(), [
        ['pending', ['confirm', 'cancel'], ['cancel']],
        ['confirmed', ['deliver', 'cancel'], ['cancel']],
        ['delivered', ['complete'], []],
        ['completed', [], ['rate']],
    ]));

test('a cash reservation is confirmed and completed, even before it starts', async () =>
    assertPath(await reservationIn(48), [
        ['pending', ['confirm', 'cancel'], ['cancel']],
        ['confirmed', ['complete', 'cancel'], ['cancel']],
        ['completed', [], ['rate']],
    ]));

test('a cancelled booking stays cancelled', async () =>
    assertPath(await moveThrough(shopper, await newOrder(), 'cancel'), [['cancelled', [], []]]));

test("the vendor's moves are not the shopper's, and to anyone else the booking does not exist", async () => {
    const order = await newOrder();
    for (const action of ['confirm', 'deliver', 'complete'])
        await refused(attempt(shopper, order, action), 403);
    for (const stranger of [await given.shopper(), (await given.vendor()).owner]) {
        await refused(stranger.get(`/bookings/${order.id}`), 404);
        await refused(attempt(stranger, order, 'cancel', { reason: 'Closed' }), 404);
    }
});

test('a shopper may cancel a reservation only more than 24 hours ahead', async () => {
    assert.equal((await moveThrough(shopper, await reservationIn(24.5), 'cancel')).cancelledBy, 'shopper');
    const tooClose = await reservationIn(24);
    assert.deepEqual((await seenBy(shopper, tooClose)).actions, []);
    assert.match((await refused(attempt(shopper, tooClose, 'cancel'), 409)).message, /24 hours/);
});

test('a vendor has no deadline, and gives a reason that the shopper sees', async () => {
    const booking = await reservationIn(1);
    for (const body of [undefined, {}, { reason: ' ' }])
        assert.ok((await refused(attempt(owner, booking, 'cancel', body), 400)).fields.reason);
    await ok(attempt(owner, booking, 'cancel', { reason: 'The guide is ill.' }));
    const { status, cancelledBy, cancelReason } = await seenBy(shopper, booking);
    assert.deepEqual([status, cancelledBy, cancelReason], ['cancelled', 'vendor', 'The guide is ill.']);
});

test('a reservation paid online cannot be completed before it starts, and says so', async () => {
    const booking = await moveThrough(owner, await reservationIn(1, { paymentMethod: 'partial' }), 'confirm');
    assert.match(booking.blocked.complete, /once it has started/);
    assert.equal((await refused(attempt(owner, booking, 'complete'), 409)).message, booking.blocked.complete);

    await startInHours(db, booking, 0);
    assert.equal((await moveThrough(owner, booking, 'complete')).status, 'completed');
});

test('a paid reservation that ends unanswered can only be cancelled and refunded', async () => {
    const booking = await reservationIn(-0.5, { paymentMethod: 'online' });
    await refused(attempt(shopper, booking, 'cancel'), 409);

    await startInHours(db, booking, -2);
    await refused(attempt(owner, booking, 'confirm'), 409);
    assert.equal((await moveThrough(shopper, booking, 'cancel')).refund.amount, booking.total);
});

test('a move without a body works whatever content type the client names', async () => {
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
        const { id } = await newOrder();
        const { status } = await ok(
            shopper.post(`/bookings/${id}/cancel`, undefined, { 'content-type': type }),
        );
        assert.equal(status, 'cancelled');
    }
});
