import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields } from '../support/assertions.js';
import { book } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, payments, stop } = await startTownpick();
after(stop);

const [admin, shopper, offer] = [await given.admin(), await given.shopper(), await given.product()];

const failingRefunds = async () => (await ok(admin.get('/admin/refunds'))).items;
const retry = ({ id }) => admin.post(`/admin/refunds/${id}/retry`);
const paidOrder = () => ok(book(shopper, offer, { paymentMethod: 'online' }));
const refundsOf = ({ paymentRef }) => payments.refunds.filter((refund) => refund.paymentRef === paymentRef);

test('the admin sees a refund that keeps failing, and Retry sends it once the provider takes it', async (t) => {
    const refusing = t.mock.method(payments, 'refund', async () => ({
        ok: false,
        message: 'Balance too low.',
    }));
    const booking = await paidOrder();
    const refundState = async () => (await ok(shopper.get(`/bookings/${booking.id}`))).refund.state;
    await ok(shopper.post(`/bookings/${booking.id}/cancel`));

    await eventually(async () => assert.equal((await failingRefunds()).length, 1));
    const [failing] = await failingRefunds();
    assertFields(failing, {
        amount: '40.00',
        currency: 'EUR',
        reference: booking.reference,
        providerMessage: 'Balance too low.',
    });
    const stillFailing = await ok(retry(failing));
    assert.ok(stillFailing.failures > failing.failures);
    assert.deepEqual([stillFailing.refunded, await refundState()], [false, 'pending']);

    refusing.mock.restore();
    const taps = await Promise.all([ok(retry(failing)), ok(retry(failing))]);
    assert.deepEqual(
        taps.map(({ refunded }) => refunded),
        [true, true],
    );
    assert.deepEqual(
        [await refundState(), await failingRefunds(), refundsOf(booking).length],
        ['refunded', [], 1],
    );
});

test('Retry cannot refund a booking that stands', async () => {
    const booking = await paidOrder();
    await refused(
        retry(await db.one(sql`SELECT payment_id AS id FROM bookings WHERE id = ${booking.id}`)),
        404,
    );
    assert.deepEqual(refundsOf(booking), []);
});
