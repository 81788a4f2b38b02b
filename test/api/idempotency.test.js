import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DECLINED_PREFIX } from '@townpick/dev/paymentRefs.js';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { checkoutBody, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { createFaultyPayments, faults } from '../support/faultyPayments.js';
import { idsOf, stockOf, upcomingOf } from '../support/lookups.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, payments, stop } = await startTownpick({
    payments: createFaultyPayments(),
    settings: { LOG_LEVEL: 'silent' },
});
after(stop);
afterEach(payments.mend);

async function newCheckout(choices) {
    const offer = await given.product({ stock: 5 });
    return { offer, shopper: await given.shopper(), body: checkoutBody(offer, choices) };
}

test('a checkout needs a key', async () => {
    const { shopper, body } = await newCheckout();
    assert.match((await refused(shopper.post('/bookings', body), 400)).message, /Idempotency-Key/);
});

for (const [paymentMethod, charged] of Object.entries({ cash: [], online: ['40.00'] })) {
    test(`a double tap on a ${paymentMethod} checkout gives one booking`, async () => {
        const { offer, shopper, body } = await newCheckout({ paymentMethod });
        const bookings = await atOnce(5, () => ok(sendCheckout(shopper, body, 'key')));
        assert.deepEqual([...new Set(idsOf(bookings))], idsOf(await upcomingOf(shopper)));
        assert.deepEqual([await stockOf(guest, offer), payments.historyOf(body).charged], [4, charged]);
    });

    test(`the key of a ${paymentMethod} checkout is refused with another body`, async () => {
        const { offer, shopper, body } = await newCheckout({ paymentMethod });
        await ok(sendCheckout(shopper, body, 'key'));
        await refused(sendCheckout(shopper, { ...body, address: 'Rua Nova 1' }, 'key'), 409, 'key_reused');
        assert.equal(await stockOf(guest, offer), 4);
    });
}

test('a retry gives its booking even after the offer has sold out and been withdrawn', async () => {
    const { offer, shopper, body } = await newCheckout({ paymentMethod: 'online', count: 5 });
    const booking = await ok(sendCheckout(shopper, body, 'key'));
    await ok(offer.vendor.owner.post(`/vendor/offers/${offer.id}/archive`));
    const reordered = Object.fromEntries(Object.entries(body).reverse());
    assert.deepEqual(await ok(sendCheckout(shopper, reordered, 'key')), booking);
});

test('a key belongs to one user', async () => {
    const { shopper, body } = await newCheckout();
    const other = await given.shopper();
    await ok(sendCheckout(shopper, body, 'key'));
    assert.equal((await ok(sendCheckout(other, body, 'key'))).userId, other.user.id);
});

test('one key sent for two offers at once books one, and never charges for the other', async () => {
    const { offer, shopper } = await newCheckout();
    const service = await given.service();
    for (const key of ['a', 'b', 'c', 'd', 'e']) {
        const bodies = [checkoutBody(service, { paymentMethod: 'online' }), checkoutBody(offer)];
        const replies = await Promise.all(bodies.map((body) => sendCheckout(shopper, body, key)));
        assert.deepEqual(countStatuses(replies), { 201: 1, 409: 1 });
        assert.equal(payments.historyOf(bodies[0]).charged.length, replies[0].status === 201 ? 1 : 0);
    }
});

test('a declined key stays declined, and a new one can pay', async () => {
    const { shopper, body } = await newCheckout({ paymentMethod: 'online' });
    const declined = { ...body, paymentRef: `${DECLINED_PREFIX}card` };
    await refused(sendCheckout(shopper, declined, 'first'), 402);
    await refused(sendCheckout(shopper, declined, 'first'), 402);
    assert.equal(payments.historyOf(declined).chargeKeys.length, 1);
    await ok(sendCheckout(shopper, body, 'second'));
});

test('a key whose outcome is unknown is kept for its own body', async () => {
    const { offer, shopper, body } = await newCheckout({ paymentMethod: 'online' });
    payments.inject('charge', faults.losesAnswer);
    await refused(sendCheckout(shopper, body, 'key'), 503, 'payment_unconfirmed');
    payments.mend();

    await refused(sendCheckout(shopper, checkoutBody(offer), 'key'), 409, 'key_reused');
    await refused(sendCheckout(shopper, body, 'another'), 409, 'payment_used');
    await ok(sendCheckout(shopper, body, 'key'));
    assert.deepEqual([await stockOf(guest, offer), payments.historyOf(body).charged], [4, ['40.00']]);
});
