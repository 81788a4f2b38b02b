import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assignmentsOf, sql } from '@townpick/server/db/sql.js';
import { book, checkoutBody, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { everyDayAt } from '../support/given.js';
import { upcomingOf } from '../support/lookups.js';
import { instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, guest, payments, stop } = await startTownpick();
after(stop);

const shopper = await given.shopper();

const approveChanges = (offer, changes) =>
    db.run(sql`UPDATE offers SET ${assignmentsOf(changes)} WHERE id = ${offer.id}`);

/** The refusal of a checkout, which must have booked, held and charged nothing. */
async function refusalOf(offer, choices, status, code) {
    const traces = async () => [
        payments.charges.length,
        await db.one(sql`SELECT stock FROM offers WHERE id = ${offer.id}`),
        await db.one(sql`SELECT count(*) FROM taken_places`),
    ];
    const before = await traces();
    const refusal = await refused(
        book(shopper, offer, { paymentMethod: 'online', ...choices }),
        status,
        code,
    );
    assert.deepEqual(await traces(), before);
    return refusal;
}

test('Acceptance check 6: payment method not allowed', async () => {
    const offer = await given.product({ paymentMethods: ['cash'], stock: 5 });
    const { fields } = await refusalOf(offer, { paymentMethod: 'online' }, 400, 'method_not_allowed');
    assert.match(fields.paymentMethod, /does not take online/);
    assert.ok((await upcomingOf(shopper)).every(({ offerId }) => offerId !== offer.id));
});

test('an order has its delivery fee once, and a reservation has none', async () => {
    const amounts = ({ unitPrice, deliveryFee, total, status }) => [unitPrice, deliveryFee, total, status];
    const priced = { price: 3000, deliveryFee: 1000 };
    const order = await ok(book(shopper, await given.product(priced), { count: 3 }));
    const reservation = await ok(book(shopper, await given.service(priced), { count: 3 }));
    assert.deepEqual(amounts(order), ['30.00', '10.00', '100.00', 'pending']);
    assert.deepEqual(amounts(reservation), ['30.00', '0.00', '90.00', 'pending']);
});

test('amounts are compared by value, and never rounded', async () => {
    const offer = await given.service({ price: 3000 });
    assert.equal((await ok(book(shopper, offer, { total: '30', amountDue: '0' }))).total, '30.00');
    assert.match((await refusalOf(offer, { total: '30.001' }, 400)).fields.total, /2 decimals/);
    assert.match((await refusalOf(offer, { total: 30 }, 400)).fields.total, /decimal string/);
});

test('a total or an amount due that is off by a cent is refused', async () => {
    const offer = await given.service({ price: 1395 });
    await refusalOf(offer, { total: '13.94' }, 409, 'total_changed');
    await refusalOf(offer, { paymentMethod: 'partial', amountDue: '4.18' }, 409, 'total_changed');
    await refusalOf(offer, { paymentMethod: 'cash', amountDue: '13.95' }, 409, 'total_changed');
});

test('a price that changed during checkout is refused with the new total', async () => {
    const offer = await given.service({ price: 3000 });
    await approveChanges(offer, { price: 3500 });
    assert.match((await refusalOf(offer, {}, 409, 'total_changed')).message, /35\.00 EUR/);
    assert.equal((await ok(book(shopper, { ...offer, price: 3500 }))).total, '35.00');
});

test('a booking keeps the terms it was made on', async () => {
    const vendor = await given.vendor();
    const offer = await given.service({ vendor });
    const booking = await ok(book(shopper, offer, { paymentMethod: 'partial' }));

    const { id: cityId } = await given.city({ name: 'Tokyo', currency: 'JPY', timeZone: 'Asia/Tokyo' });
    await ok(vendor.owner.patch(`/vendor/offers/${offer.id}`, { slots: everyDayAt('18:00', '19:00', 2) }));
    await approveChanges(offer, { title: 'Another tour', price: 1, partialPercent: 90, cityId });
    await db.run(sql`UPDATE vendors SET name = 'Another name' WHERE id = ${vendor.id}`);
    assert.deepEqual(await ok(shopper.get(`/bookings/${booking.id}`)), booking);
});

test('an offer that is expired, withdrawn or unknown cannot be booked', async () => {
    await refusalOf(await given.product({ expiresAt: instantIn(-1) }), {}, 409, 'offer_expired');
    await refusalOf(await given.product({ status: 'archived' }), {}, 409, 'offer_unavailable');
    await refusalOf(await given.product({ status: 'draft', publishedAt: null }), {}, 404);
    await refusalOf(await given.product(), { offerId: randomUUID() }, 404);
});

test('a guest cannot book, and a vendor can book any offer but their own', async () => {
    const offer = await given.product();
    await refused(book(guest, offer), 401);
    await refused(book(offer.vendor.owner, offer), 403);
    await ok(book((await given.vendor()).owner, offer));
});

test('each missing detail is named beside its field', async () => {
    const blanks = { quantity: null, recipient: ' ', phone: undefined, address: '' };
    const order = await refusalOf(await given.product(), blanks, 400);
    assert.deepEqual(Object.keys(order.fields), Object.keys(blanks));
    const reservation = await refusalOf(await given.service(), { date: null, time: null, people: null }, 400);
    assert.deepEqual(Object.keys(reservation.fields), ['date', 'time', 'people']);
});

test('quantity and people go up to 9,999', async () => {
    const offers = {
        quantity: await given.product(),
        people: await given.service({ slots: everyDayAt('10:00', '11:00', 50_000) }),
    };
    for (const [field, offer] of Object.entries(offers)) {
        assert.equal((await ok(book(shopper, offer, { count: 9999 })))[field], 9999);
        for (const count of [0, -1, 1.5, 10_000, '2'])
            assert.match((await refusalOf(offer, { [field]: count }, 400)).fields[field], /from 1 to 9999/);
    }
});

test('a delivery address goes up to 300 characters, and a phone holds 8 to 15 digits', async () => {
    const offer = await given.product();
    const delivery = { address: '🏠'.repeat(300), phone: '+1 (202) 555-0142' };
    const { address, phone } = await ok(book(shopper, offer, delivery));
    assert.deepEqual({ address, phone }, delivery);

    const { fields } = await refusalOf(offer, { address: 'a'.repeat(301), phone: '555-0142' }, 400);
    assert.match(fields.address, /300 characters/);
    assert.match(fields.phone, /8 to 15 digits/);
});

test('a pasted note is kept the same whether or not a payment comes between', async () => {
    const offer = await given.service();
    for (const paymentMethod of ['cash', 'online']) {
        const body = checkoutBody(offer, { paymentMethod, note: ' "Nut-free" \\ 🥜\u0000\r\nThanks \ud83d' });
        assert.equal((await ok(sendCheckout(shopper, body))).note, '"Nut-free" \\ 🥜\nThanks');
    }
});

test("the delivery city defaults to the offer's, and another listed one is pointed out", async () => {
    const offer = await given.product();
    const area = await given.city({ parentId: offer.cityId, area: 'Belém' });
    const porto = await given.city({ name: 'Porto' });
    async function deliveryTo(cityId) {
        const { id } = await ok(book(shopper, offer, { cityId }));
        const seenByVendor = await ok(offer.vendor.owner.get(`/bookings/${id}`));
        return [seenByVendor.cityName, seenByVendor.deliveredElsewhere];
    }
    assert.deepEqual(await deliveryTo(undefined), ['Lisbon', false]);
    assert.deepEqual(await deliveryTo(area.id), ['Belém, Lisbon', false]);
    assert.deepEqual(await deliveryTo(porto.id), ['Porto', true]);
    assert.match((await refusalOf(offer, { cityId: randomUUID() }, 400)).fields.cityId, /from the list/);
});

test('a reference is short, with no characters that look alike', async () => {
    const { reference } = await ok(book(shopper, await given.product()));
    assert.match(reference, /^TP-[2-9A-HJKMNP-Z]{6}$/);
});
