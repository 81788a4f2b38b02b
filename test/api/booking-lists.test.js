import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { book, moveThrough, startInHours } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { everyItem, idsOf, titlesOf, upcomingOf } from '../support/lookups.js';
import { dayIn, instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, stop } = await startTownpick();
after(stop);

const shopper = await given.shopper();
const vendor = await given.vendor();

const placeAt = ({ id }, instant) =>
    db.run(sql`UPDATE bookings SET created_at = ${instant} WHERE id = ${id}`);

async function booked(offer, moves) {
    const booking = await ok(book(shopper, offer));
    return moveThrough(moves.includes('cancel') ? shopper : vendor.owner, booking, ...moves);
}

async function reservation(title, hours, ...moves) {
    await startInHours(db, await booked(await given.service({ title, vendor }), moves), hours);
}

async function order(title, hours, ...moves) {
    await placeAt(await booked(await given.product({ title, vendor }), moves), instantIn(hours / 24));
}

await reservation('pending next week', 170);
await reservation('confirmed tomorrow', 24, 'confirm');
await reservation('confirmed, under way', -0.5, 'confirm');
await reservation('pending, ended', -3);
await reservation('completed', -48, 'confirm', 'complete');
await order('pending order', -100);
await order('confirmed order', -5, 'confirm');
await order('delivered order', -30, 'confirm', 'deliver');
await order('cancelled order', -10, 'cancel');
const elsewhere = await ok(book(await given.shopper(), await given.product({ title: "someone else's" })));

const incoming = ({ owner }, query) => everyItem(owner, '/vendor/bookings', { limit: 2, ...query });
const myBookings = async (segment) => titlesOf(await everyItem(shopper, '/bookings', { segment, limit: 2 }));

test('Upcoming holds open orders, and open reservations until they end, soonest first', async () => {
    assert.deepEqual(await myBookings('upcoming'), [
        'pending order',
        'confirmed order',
        'confirmed, under way',
        'confirmed tomorrow',
        'pending next week',
    ]);
});

test('Past holds the rest, newest first', async () => {
    assert.deepEqual(await myBookings('past'), [
        'pending, ended',
        'cancelled order',
        'delivered order',
        'completed',
    ]);
});

test('a booking stays in the list when its offer is withdrawn', async () => {
    const buyer = await given.shopper();
    const offer = await given.product();
    const booking = await ok(book(buyer, offer));
    await ok(offer.vendor.owner.post(`/vendor/offers/${offer.id}/archive`));
    assert.deepEqual(await upcomingOf(buyer), [booking]);
});

test('Incoming has those waiting for an answer, then those to serve by day, then the finished', async () => {
    assert.deepEqual(titlesOf(await incoming(vendor)), [
        ...['pending order', 'pending, ended', 'pending next week'],
        ...['delivered order', 'confirmed order', 'confirmed, under way', 'confirmed tomorrow'],
        ...['cancelled order', 'completed'],
    ]);
});

test('orders placed within one second come in as they were placed', async () => {
    const offer = await given.product({ vendor: await given.vendor() });
    const buyer = await given.shopper();
    const orders = [];
    for (let millisecond = 0; millisecond < 6; millisecond++) {
        orders.push(await ok(book(buyer, offer)));
        await placeAt(orders.at(-1), `${dayIn(-1)}T12:00:00.00${millisecond}Z`);
    }
    assert.deepEqual(idsOf(await incoming(offer.vendor)), idsOf(orders));
});

test('Incoming shows who, where and the cash to collect, but not how the shopper paid or signs in', async () => {
    const offer = await given.product({ vendor: await given.vendor(), price: 1395, deliveryFee: 0 });
    const buyer = await given.shopper({ fullName: 'Inês Prata' });
    const { paymentRef } = await ok(book(buyer, offer, { paymentMethod: 'partial', phone: '912 000 111' }));

    const [row] = await incoming(offer.vendor);
    assert.deepEqual(row.shopper, { name: 'Inês Prata', phone: '912 000 111' });
    assert.deepEqual([row.address, row.dueInCash], ['Rua das Flores 8', '9.76']);
    for (const secret of [paymentRef, buyer.user.email]) assert.ok(!JSON.stringify(row).includes(secret));
});

test('a vendor finds a booking by its reference, however it is typed', async () => {
    const { id, reference } = (await incoming(vendor)).at(-1);
    const bare = reference.replace('TP-', '');
    for (const typed of [
        reference,
        bare,
        ` tp ${[...bare.toLowerCase()].join(' ')}`,
        `TP–${bare}`,
        `#${reference}.`,
    ])
        assert.deepEqual(idsOf(await incoming(vendor, { reference: typed })), [id], typed);
});

test("a reference finds nothing of another vendor's, and no wildcard works", async () => {
    for (const reference of [elsewhere.reference, '%', '______'])
        assert.deepEqual(await incoming(vendor, { reference }), [], reference);
});
