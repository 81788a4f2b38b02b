import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { lockOffer } from '@townpick/server/db/locks.js';
import { sql } from '@townpick/server/db/sql.js';
import { book, checkoutBody, moveThrough, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { eventually } from '../support/eventually.js';
import { finishJobs } from '../support/jobQueue.js';
import { stockOf } from '../support/lookups.js';

const { db, env, given, guest, mailbox, payments, launch, stop } = await prepareCluster();
const network = await startDatabaseProxy(env.DATABASE_URL);
after(() => stop().finally(network.close));
afterEach(network.restore);
const server = await launch({ DATABASE_URL: network.url, PGAPPNAME: 'server under test' });

const shopper = await given.shopper();

const SERVER_CONNECTIONS = sql`
    pg_stat_activity WHERE datname = current_database() AND application_name = 'server under test'`;

const mailAbout = ({ reference }) => mailbox.waitFor(shopper.user.email, new RegExp(reference));

test('without its database the server answers 503 and signs nobody out, then recovers by itself', async () => {
    const offer = await given.product();
    const calls = () => [
        guest.get('/health'),
        guest.get('/feed'),
        guest.post('/auth/code', { email: shopper.user.email }),
        shopper.get('/me'),
        book(shopper, offer),
    ];
    network.cut();
    await Promise.all(calls().map((call) => refused(call, 503, 'unavailable')));

    network.restore();
    const replies = await Promise.all(calls().map(ok));
    await mailAbout(replies.at(-1));
});

test('cut between the charge and the booking: a retry books it with one charge', async () => {
    const offer = await given.product({ stock: 5 });
    const body = checkoutBody(offer, { paymentMethod: 'online' });
    const paused = payments.pauseNext('charge');
    const checkout = sendCheckout(shopper, body, 'cut');
    const resume = await paused;
    network.cut();
    resume();
    await refused(checkout, 503);

    network.restore();
    await ok(sendCheckout(shopper, body, 'cut'));
    assert.deepEqual([payments.historyOf(body).charged, await stockOf(guest, offer)], [[body.total], 4]);
});

test('cut in the middle of a job: the server lives, and the job is finished later', async () => {
    const order = await ok(book(shopper, await given.product(), { paymentMethod: 'online' }));
    const [resume] = await Promise.all([payments.pauseNext('refund'), moveThrough(shopper, order, 'cancel')]);
    network.cut();
    resume();
    await network.turnsAway(10);
    await refused(guest.get('/health'), 503);

    network.restore();
    await finishJobs(db, 'sendRefund');
    assert.equal((await ok(shopper.get(`/bookings/${order.id}`))).refund.state, 'refunded');
    assert.deepEqual(payments.historyOf(order).refunded, [order.total]);
});

test('PostgreSQL ends every connection in mid-checkout: nothing is taken, and jobs run again', async () => {
    const offer = await given.product({ stock: 5 });
    await db.transaction(async (tx) => {
        await lockOffer(tx, offer.id);
        const checkout = book(shopper, offer);
        await eventually(async () =>
            assert.ok(await db.one(sql`SELECT pid FROM ${SERVER_CONNECTIONS} AND wait_event_type = 'Lock'`)),
        );
        await db.run(sql`SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`);
        await refused(checkout, 503);
    });

    const order = await eventually(() => ok(sendCheckout(shopper, checkoutBody(offer), 'ended')));
    await mailAbout(order);
    assert.equal(await stockOf(guest, offer), 4);
});

test('SIGTERM stops the server cleanly even without its database', async () => {
    network.cut();
    await network.turnsAway(2);
    assert.equal(await server.end('SIGTERM'), 0);
});
