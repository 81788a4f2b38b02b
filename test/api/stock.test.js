import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { book, moveThrough } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { everyDayAt } from '../support/given.js';
import { everyItem, placesLeft, stockOf } from '../support/lookups.js';
import { dayIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, payments, stop } = await startTownpick();
after(stop);

const buyers = await atOnce(50, () => given.shopper());
const [shopper] = buyers;
const edit = (offer, changes) => ok(offer.vendor.owner.patch(`/vendor/offers/${offer.id}`, changes));

async function assertRushSellsFive(offer) {
    const chargesBefore = payments.charges.length;
    const replies = await Promise.all(buyers.map((buyer) => book(buyer, offer, { paymentMethod: 'online' })));
    assert.deepEqual(countStatuses(replies), { 201: 5, 409: 45 });
    assert.equal((await everyItem(offer.vendor.owner, '/vendor/bookings')).length, 5);
    assert.equal(payments.charges.length - chargesBefore, 5);
}

test('50 buyers at once for the last 5 units make exactly 5 bookings and 5 charges', async () => {
    const offer = await given.product({ vendor: await given.vendor(), stock: 5 });
    await assertRushSellsFive(offer);
    assert.equal(await stockOf(guest, offer), 0);
});

test('50 buyers at once for the last 5 places make exactly 5 bookings and 5 charges', async () => {
    const offer = await given.service({
        vendor: await given.vendor(),
        slots: everyDayAt('10:00', '11:00', 5),
    });
    await assertRushSellsFive(offer);
    assert.equal(await placesLeft(guest, offer), 0);
});

test('an order takes its stock, and cancelling returns it once', async () => {
    const offer = await given.product({ stock: 5 });
    const order = await moveThrough(
        offer.vendor.owner,
        await ok(book(shopper, offer, { count: 2 })),
        'confirm',
    );
    assert.equal(await stockOf(guest, offer), 3);

    assert.equal((await moveThrough(shopper, order, 'cancel')).status, 'cancelled');
    assert.match(
        (await refused(shopper.post(`/bookings/${order.id}/cancel`), 409)).message,
        /already cancelled/,
    );
    assert.equal(await stockOf(guest, offer), 5);
});

test('an order cannot exceed the stock', async () => {
    const offer = await given.product({ stock: 2 });
    assert.equal((await refused(book(shopper, offer, { count: 3 }), 409)).message, 'Only 2 items left.');
    await ok(book(shopper, offer, { count: 2 }));
    await refused(book(shopper, offer), 409, 'sold_out');
});

test('capacity counts the people not cancelled, for each offer, date and start', async () => {
    const slots = [...everyDayAt('10:00', '11:00', 4), ...everyDayAt('11:00', '12:00', 4)];
    const offer = await given.service({ slots });
    const first = await ok(book(shopper, offer, { count: 3 }));
    assert.equal((await refused(book(shopper, offer, { count: 2 }), 409)).message, 'Only 1 place left.');

    await ok(book(shopper, offer, { count: 4, time: '11:00' }));
    await ok(book(shopper, offer, { count: 4, date: dayIn(14) }));
    await ok(book(shopper, await given.service({ slots }), { count: 4 }));

    await moveThrough(offer.vendor.owner, await ok(book(shopper, offer)), 'confirm', 'complete');
    await refused(book(shopper, offer), 409, 'slot_full');
    await moveThrough(shopper, first, 'cancel');
    assert.equal(await placesLeft(guest, offer), 3);
});

test('stock on a service counts places over all dates', async () => {
    const offer = await given.service({ stock: 5 });
    await ok(book(shopper, offer, { count: 3, date: dayIn(8) }));
    assert.equal(await placesLeft(guest, offer), 2);
    await refused(book(shopper, offer, { count: 3 }), 409);
});

test('a party is limited by maxPeople, and otherwise only by the slot', async () => {
    const offer = await given.service({ maxPeople: 2 });
    assert.match((await refused(book(shopper, offer, { count: 3 }), 400)).fields.people, /at most 2 people/);
    await edit(offer, { maxPeople: null });
    await ok(book(shopper, offer, { count: 8 }));
});

test('empty stock stays empty through a sale and its cancellation', async () => {
    const offer = await given.product({ stock: null });
    await moveThrough(shopper, await ok(book(shopper, offer, { count: 500 })), 'cancel');
    assert.equal(await stockOf(guest, offer), null);
});

test('saving a description does not undo a sale', async () => {
    const offer = await given.product({ stock: 5 });
    await ok(book(shopper, offer));
    await edit(offer, { description: 'Cut this morning.' });
    assert.equal(await stockOf(guest, offer), 4);
});

test('shrinking a slot leaves its bookings standing and no places over', async () => {
    const offer = await given.service();
    const booking = await ok(book(shopper, offer, { count: 5 }));
    await edit(offer, { slots: everyDayAt('10:00', '10:30', 2) });
    assert.deepEqual(await ok(shopper.get(`/bookings/${booking.id}`)), booking);
    assert.equal(await placesLeft(guest, offer), 0);
});
