import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { atOnce } from '../support/atOnce.js';
import { book, checkoutBody, moveThrough, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { eventually } from '../support/eventually.js';
import { faults } from '../support/faultyPayments.js';
import { bringForward, finishJobs, jobsOf, settleAllPayments } from '../support/jobQueue.js';
import { everyItem, stockOf, upcomingOf } from '../support/lookups.js';

const { db, given, guest, payments, launch, stop } = await prepareCluster();
after(stop);
afterEach(payments.mend);
await launch();

async function newCheckout() {
    const shopper = await given.shopper();
    const offer = await given.product({ stock: 5 });
    const body = checkoutBody(offer, { paymentMethod: 'online' });

    async function outcome() {
        await settleAllPayments(db);
        const { charged, refunded } = payments.historyOf(body);
        return {
            charged,
            refunded,
            stock: await stockOf(guest, offer),
            bookings: (await upcomingOf(shopper)).length,
        };
    }
    return { shopper, offer, body, outcome, send: () => sendCheckout(shopper, body, 'key') };
}

const BOOKED = { charged: ['40.00'], refunded: [], stock: 4, bookings: 1 };
const REFUNDED = { charged: ['40.00'], refunded: ['40.00'], stock: 5, bookings: 0 };

for (const name of ['unreachable', 'losesAnswer', 'garblesAnswer', 'hangs']) {
    test(`a charge with the fault "${name}" gets a 503, and a retry books it with one charge`, async () => {
        const { send, outcome } = await newCheckout();
        payments.inject('charge', faults[name]);
        assert.match((await refused(send(), 503, 'payment_unconfirmed')).message, /being confirmed/);

        payments.mend();
        await ok(send());
        assert.deepEqual(await outcome(), BOOKED);
    });
}

test('while the provider stays down, holds are released and cash works, and refunds follow later', async () => {
    const checkouts = await atOnce(6, newCheckout);
    payments.inject('charge', faults.losesAnswer);
    for (const { send } of checkouts) await refused(send(), 503);
    await ok(book(await given.shopper(), await given.product()));

    await finishJobs(db, 'settleUnfinishedPayment');
    for (const { offer } of checkouts) assert.equal(await stockOf(guest, offer), 5);

    payments.mend();
    for (const { outcome } of checkouts) assert.deepEqual(await outcome(), REFUNDED);
});

test('an unanswered charge that turns out to have failed is not refunded', async () => {
    const { send, outcome } = await newCheckout();
    payments.inject('charge', faults.unreachable);
    await refused(send(), 503);

    payments.inject('charge', faults.refuses);
    assert.deepEqual(await outcome(), { charged: [], refunded: [], stock: 5, bookings: 0 });
    await refused(send(), 402);
});

test('an answer that comes after its hold was released makes no booking', async () => {
    const { send, outcome } = await newCheckout();
    const paused = payments.pauseNext('charge');
    const checkout = send();
    const resume = await paused;
    await settleAllPayments(db);

    resume();
    await refused(checkout, 409, 'checkout_undone');
    assert.deepEqual(await outcome(), REFUNDED);
});

/** Cancels a paid order and lets its refund fail three times. Gives the wait that followed each failure. */
async function failRefundThrice({ shopper, body, send }, fault) {
    payments.inject('refund', fault);
    const order = await moveThrough(shopper, await ok(send()), 'cancel');
    const waits = [];
    let triesSeen = 0;
    while (waits.length < 3) {
        if (triesSeen > 0) await bringForward(db, 'sendRefund');
        await eventually(async () => {
            assert.ok(payments.historyOf(body).refundKeys.length > triesSeen);
            const [next, ...running] = await jobsOf(db, 'sendRefund');
            assert.deepEqual([next.attempts, running], [0, []]);
            waits.push(next.delaySeconds);
        });
        triesSeen = payments.historyOf(body).refundKeys.length;
    }
    return { order, waits };
}

test('a refused refund is retried under a new key with a growing delay, and the admin sees it', async () => {
    const admin = await given.admin();
    const checkout = await newCheckout();
    const { order, waits } = await failRefundThrice(checkout, faults.refuses);
    const refundState = async () => (await ok(checkout.shopper.get(`/bookings/${order.id}`))).refund.state;

    assert.ok(0 < waits[0] && waits[0] < waits[1] && waits[1] < waits[2], `Waits of ${waits}`);
    assert.equal(await refundState(), 'pending');
    const [failing] = await everyItem(admin, '/admin/refunds');
    assert.equal(failing.reference, order.reference);

    payments.mend();
    assert.deepEqual(await checkout.outcome(), REFUNDED);
    const { refundKeys } = payments.historyOf(order);
    assert.equal(new Set(refundKeys).size, refundKeys.length);
    assert.deepEqual([await refundState(), await everyItem(admin, '/admin/refunds')], ['refunded', []]);
});

test('a refund whose answer is lost keeps its key, and so is paid once', async () => {
    const checkout = await newCheckout();
    const { order } = await failRefundThrice(checkout, faults.losesAnswer);

    payments.mend();
    assert.deepEqual(await checkout.outcome(), REFUNDED);
    assert.equal(new Set(payments.historyOf(order).refundKeys).size, 1);
});
