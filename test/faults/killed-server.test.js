import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { enqueue } from '@townpick/server/jobs/queue.js';
import { book, checkoutBody, moveThrough, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { finishJobs, jobsOf, settleAllPayments } from '../support/jobQueue.js';
import { idsOf, placesLeft, stockOf, upcomingOf } from '../support/lookups.js';

const { db, given, guest, payments, launch, stop } = await prepareCluster();
after(stop);

let server = await launch();

async function killAndReplace() {
    await server.end('SIGKILL');
    server = await launch();
}

/** A checkout for 2 of 5 places, whose server is killed after the charge and before the booking. */
async function interruptedCheckout() {
    const shopper = await given.shopper();
    const offer = await given.service({ stock: 5 });
    const body = checkoutBody(offer, { paymentMethod: 'online', count: 2 });
    const send = () => sendCheckout(shopper, body, 'key');

    await Promise.all([payments.pauseNext('charge').then(killAndReplace), assert.rejects(send())]);

    async function outcome() {
        await settleAllPayments(db);
        const { charged, refunded } = payments.historyOf(body);
        const left = [await stockOf(guest, offer), await placesLeft(guest, offer)];
        return { charged, refunded, left, bookings: idsOf(await upcomingOf(shopper)) };
    }
    return { retry: send, outcome };
}

test('killed between the charge and the booking: a retry finishes the booking', async () => {
    const { retry, outcome } = await interruptedCheckout();
    const { id } = await ok(retry());
    assert.deepEqual(await outcome(), { charged: ['200.00'], refunded: [], left: [3, 3], bookings: [id] });
});

test('killed between the charge and the booking: with no retry, a job refunds within two minutes', async () => {
    const { retry, outcome } = await interruptedCheckout();
    const [{ delaySeconds }] = await jobsOf(db, 'settleUnfinishedPayment');
    assert.ok(delaySeconds >= 30 && delaySeconds <= 90, 'There is time for a retry, and then for the refund');

    const undone = { charged: ['200.00'], refunded: ['200.00'], left: [5, 5], bookings: [] };
    assert.deepEqual(await outcome(), undone);
    await refused(retry(), 409, 'checkout_undone');
    assert.deepEqual(await outcome(), undone);
});

test('killed in the middle of a refund: the next server finishes it, and it is paid once', async () => {
    const shopper = await given.shopper();
    const order = await ok(book(shopper, await given.product(), { paymentMethod: 'online' }));
    await Promise.all([payments.pauseNext('refund'), moveThrough(shopper, order, 'cancel')]);
    await killAndReplace();

    // The queue has no call that ages a lock.
    await db.run(sql`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`);
    await enqueue(db, 'freeOrphanedJobs', {});
    await finishJobs(db, 'sendRefund');

    assert.equal((await ok(shopper.get(`/bookings/${order.id}`))).refund.state, 'refunded');
    assert.deepEqual(payments.historyOf(order).refunded, [order.total]);
});
