import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { book, moveThrough } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { eventually } from '../support/eventually.js';
import { jobsOf } from '../support/jobQueue.js';

const { db, given, guest, payments, launch, stop } = await prepareCluster();
after(stop);

/** Sends SIGTERM, lets the paused work go on once the server has stopped listening, and gives the exit code. */
async function terminate(server, resume) {
    const exited = server.end('SIGTERM');
    await eventually(() => assert.rejects(guest.get('/health')));
    resume();
    return exited;
}

test('SIGTERM finishes a checkout in flight, and does not wait for its client to hang up', async () => {
    const server = await launch();
    const paused = payments.pauseNext('charge');
    const checkout = book(await given.shopper(), await given.product(), { paymentMethod: 'online' });
    const exited = terminate(server, await paused);

    const { status, body, headers } = await checkout;
    assert.deepEqual([status, body.amountPaid, headers.get('connection')], [201, '40.00', 'close']);
    assert.equal(await exited, 0);
});

test('SIGTERM finishes a job in flight', async () => {
    const server = await launch();
    const shopper = await given.shopper();
    const order = await ok(book(shopper, await given.product(), { paymentMethod: 'online' }));
    const [resume] = await Promise.all([payments.pauseNext('refund'), moveThrough(shopper, order, 'cancel')]);

    assert.equal(await terminate(server, resume), 0);
    assert.deepEqual(await jobsOf(db, 'sendRefund'), []);
    assert.deepEqual(payments.historyOf(order).refunded, [order.total]);
});
