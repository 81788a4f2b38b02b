import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DECLINED_PREFIX } from '@townpick/dev/paymentRefs.js';
import { PAYMENT_METHODS, toMinor } from '@townpick/rules';
import fc from 'fast-check';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { checkoutBody, sendCheckout } from '../support/checkout.js';
import { prepareCluster } from '../support/cluster.js';
import { faults } from '../support/faultyPayments.js';
import { everyDayAt } from '../support/given.js';
import { bringForward, settleAllPayments } from '../support/jobQueue.js';
import { everyItem, placesLeft, stockOf } from '../support/lookups.js';
import { SEED } from '../support/property.js';
import { freePort } from '../support/townpick.js';

const STEPS = 500;
const AT_A_TIME = 12;
const SUPPLY = 15;
const LOST_PREFIX = 'lost-';

const { db, given, guest, payments, launch, stop } = await prepareCluster();
after(stop);
const servers = await Promise.all([launch(), launch({ PORT: await freePort() })]);

const admin = await given.admin();
const shoppers = await atOnce(6, () => given.shopper());
const vendors = await atOnce(2, () => given.vendor());
const offers = await Promise.all(
    vendors.flatMap((vendor) => [
        given.product({ vendor, stock: SUPPLY }),
        given.service({ vendor, price: 1395, slots: everyDayAt('10:00', '11:00', SUPPLY) }),
    ]),
);
const placed = [];

/** A step on one of the newest bookings, where steps are likeliest to collide. */
const onBooking = (act) => (step) => {
    const booking = placed.at(-step.count);
    return booking ? act({ ...step, ...booking }) : [];
};

const ACTIONS = {
    async checkOut({ server, shopper, offer, count, paymentMethod, refPrefix, taps, key }) {
        const body = checkoutBody(offer, { count, paymentMethod, paymentRef: refPrefix + key });
        const replies = await atOnce(taps, () => sendCheckout(server.as(shopper), body, key));
        if (replies[0].status === 201) placed.push({ id: replies[0].body.id, shopper, offer });
        return replies;
    },
    cancel: onBooking(({ server, shopper, id }) => server.as(shopper).post(`/bookings/${id}/cancel`)),
    decline: onBooking(({ server, offer, id }) =>
        server.as(offer.vendor.owner).post(`/bookings/${id}/cancel`, { reason: 'Closed' }),
    ),
    confirm: onBooking(({ server, offer, id }) =>
        server.as(offer.vendor.owner).post(`/bookings/${id}/confirm`),
    ),
    edit: ({ server, offer, key }) =>
        server.as(offer.vendor.owner).patch(`/vendor/offers/${offer.id}`, { description: key, maxPeople: 5 }),
    suspend: ({ server, offer, cancelConfirmed }) =>
        server
            .as(admin)
            .post(`/admin/vendors/${offer.vendorId}/suspend`, { reason: 'Complaints', cancelConfirmed }),
    reinstate: ({ server, offer }) => server.as(admin).post(`/admin/vendors/${offer.vendorId}/reinstate`),
    releaseHolds: () => bringForward(db, 'settleUnfinishedPayment').then(() => []),
};

const WEIGHTS = {
    checkOut: 24,
    cancel: 6,
    decline: 4,
    confirm: 4,
    edit: 3,
    suspend: 1,
    reinstate: 5,
    releaseHolds: 1,
};

const steps = fc.record({
    action: fc.oneof(
        ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
    ),
    server: fc.constantFrom(...servers),
    shopper: fc.constantFrom(...shoppers),
    offer: fc.constantFrom(...offers),
    count: fc.integer({ min: 1, max: 3 }),
    paymentMethod: fc.constantFrom(...PAYMENT_METHODS),
    refPrefix: fc.constantFrom('card-', 'bank-', 'wallet-', 'voucher-', DECLINED_PREFIX, LOST_PREFIX),
    taps: fc.integer({ min: 1, max: 2 }),
    cancelConfirmed: fc.boolean(),
});

async function runMix() {
    const remaining = fc.sample(steps, { seed: SEED, numRuns: STEPS, unbiased: true }).entries();
    const replies = [];
    await atOnce(AT_A_TIME, async () => {
        for (const [index, step] of remaining)
            replies.push(await ACTIONS[step.action]({ ...step, key: `step-${index}` }));
    });
    return replies.flat();
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const centsIn = (things, field) => sum(things.map((thing) => toMinor(thing[field], 'EUR')));

test('a mix of checkouts, cancellations, edits and suspensions conserves stock, places and money', async () => {
    payments.inject('charge', (act, call) =>
        call.paymentRef.startsWith(LOST_PREFIX) ? faults.losesAnswer(act) : act(),
    );
    const replies = await runMix();
    payments.mend();
    await settleAllPayments(db);
    for (const { id } of vendors) await admin.post(`/admin/vendors/${id}/reinstate`);

    const answered = replies.filter(({ body }) => body.code !== 'payment_unconfirmed');
    assert.deepEqual(Object.keys(countStatuses(answered)), ['200', '201', '402', '409']);

    const bookings = await Promise.all(vendors.map(({ owner }) => everyItem(owner, '/vendor/bookings')));
    const live = bookings.flat().filter(({ status }) => status !== 'cancelled');
    for (const offer of offers) {
        const sold = live
            .filter(({ offerId }) => offerId === offer.id)
            .map((booking) => booking.people ?? booking.quantity);
        const left = await (offer.type === 'product' ? stockOf : placesLeft)(guest, offer);
        assert.equal(sum(sold) + left, SUPPLY);
    }

    assert.ok(payments.refunds.length > 0);
    assert.equal(
        centsIn(payments.charges, 'amount') - centsIn(payments.refunds, 'amount'),
        centsIn(live, 'amountPaid'),
    );
});
