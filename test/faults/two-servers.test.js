import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { book, checkoutBody, moveThrough, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { everyDayAt } from '../support/given.js';
import { finishJobs } from '../support/jobQueue.js';
import { idsOf, placesLeft, stockOf } from '../support/lookups.js';
import { otherCodeThan } from '../support/mailbox.js';
import { freePort } from '../support/townpick.js';

const { db, given, guest, mailbox, payments, launch, stop } = await prepareCluster();
after(stop);

// Both start on the empty database at once, so they also race to migrate it.
const servers = await Promise.all([launch(), launch({ PORT: await freePort() })]);

/** Even turns call one server and odd turns the other. */
const via = (turn, client) => servers[turn % 2].as(client);

const buyers = await atOnce(50, () => given.shopper());
const [shopper] = buyers;

async function assertRushSellsFive(offer) {
    const chargesBefore = payments.charges.length;
    const replies = await atOnce(50, (turn) =>
        book(via(turn, buyers[turn]), offer, { paymentMethod: 'online' }),
    );
    assert.deepEqual(countStatuses(replies), { 201: 5, 409: 45 });
    assert.equal(payments.charges.length - chargesBefore, 5);
}

test('a rush over two servers sells the last 5 units once', async () => {
    const offer = await given.product({ stock: 5 });
    await assertRushSellsFive(offer);
    assert.equal(await stockOf(guest, offer), 0);
});

test('a rush over two servers sells the last 5 places once', async () => {
    const offer = await given.service({ slots: everyDayAt('10:00', '11:00', 5) });
    await assertRushSellsFive(offer);
    assert.equal(await placesLeft(guest, offer), 0);
});

test('a double tap that reaches both servers gives one booking, one charge and one mail a side', async () => {
    const offer = await given.product({ stock: 5 });
    const body = checkoutBody(offer, { paymentMethod: 'online' });
    const bookings = await atOnce(8, (turn) => ok(sendCheckout(via(turn, shopper), body, 'double tap')));

    assert.equal(new Set(idsOf(bookings)).size, 1);
    assert.deepEqual([payments.historyOf(body).charged, await stockOf(guest, offer)], [[body.total], 4]);
    await finishJobs(db, 'mailBookingNews');
    assert.equal(mailbox.sent.filter(({ text }) => text.includes(bookings[0].reference)).length, 2);
});

test('both sides cancelling at once return the stock once and refund once', async () => {
    const offer = await given.product({ stock: 5 });
    const sides = [shopper, offer.vendor.owner];
    for (let round = 0; round < 5; round++) {
        const order = await ok(book(shopper, offer, { paymentMethod: 'online', count: 2 }));
        const replies = await atOnce(2, (turn) =>
            via(turn, sides[turn]).post(`/bookings/${order.id}/cancel`, { reason: 'Rain' }),
        );
        await finishJobs(db, 'sendRefund');

        assert.deepEqual(
            [await stockOf(guest, offer), payments.historyOf(order).refunded],
            [5, [order.total]],
        );
        assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
    }
});

test('an order that is cancelled as it is delivered ends as one or the other', async () => {
    const offer = await given.product();
    const { owner } = offer.vendor;
    for (let round = 0; round < 5; round++) {
        const { id } = await moveThrough(owner, await ok(book(shopper, offer)), 'confirm');
        const replies = await Promise.all([
            via(0, shopper).post(`/bookings/${id}/cancel`),
            via(1, owner).post(`/bookings/${id}/deliver`),
        ]);
        assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
    }
});

async function mailedCode(email) {
    await ok(guest.post('/auth/code', { email }));
    return { email, code: await mailbox.codeFor(email), fullName: 'Ana Ribeiro' };
}

test('two servers together send an address 5 codes', async () => {
    const replies = await atOnce(20, (turn) =>
        via(turn, guest).post('/auth/code', { email: 'eager@example.test' }),
    );
    assert.deepEqual(countStatuses(replies), { 200: 5, 429: 15 });
});

test('two servers together give a code 5 tries', async () => {
    const mailed = await mailedCode('guessed@example.test');
    const guess = { ...mailed, code: otherCodeThan(mailed.code) };
    const refusals = await atOnce(20, (turn) => refused(via(turn, guest).post('/auth/token', guess), 400));
    assert.equal(refusals.filter(({ code }) => code === 'wrong_code').length, 5);
    await refused(guest.post('/auth/token', mailed), 400, 'code_expired');
});

test('two servers together accept a code once', async () => {
    const mailed = await mailedCode(shopper.user.email);
    const replies = await atOnce(10, (turn) => via(turn, guest).post('/auth/token', mailed));
    assert.deepEqual(countStatuses(replies), { 200: 1, 400: 9 });
});

test('signing out on one server holds on the other', async () => {
    const leaving = await given.shopper();
    await ok(via(1, leaving).get('/me'));
    await ok(via(0, leaving).delete('/auth/token'));
    await refused(via(1, leaving).get('/me'), 401);
});
