import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { ok, refused } from '../support/client.js';
import { decisionsBy, startMarketplace } from '../support/marketplace.js';
import { overlap } from '../support/overlap.js';

const {
    applicant,
    buy,
    db,
    decide,
    draftOffer,
    given,
    guest,
    historyOf,
    jobsDone,
    liveOffer,
    payments,
    stop,
    verifiedVendor,
} = await startMarketplace();
after(stop);

const secondAdmin = decisionsBy(await given.admin());
const shopper = await given.shopper();

// Each stops a transaction at a late write: it has read and checked, and has not yet committed.
const BEFORE_BOOKING = sql`LOCK TABLE bookings IN SHARE MODE`;
const BEFORE_RECORDING = sql`LOCK TABLE history IN SHARE MODE`;
const BEFORE_SUBMITTING = sql`LOCK TABLE submissions IN SHARE MODE`;

const statusesOf = (things) => things.map(({ status }) => status);
const bookingsOf = async (offer) =>
    statusesOf(await db.all(sql`SELECT status FROM bookings WHERE offer_id = ${offer.id}`));

async function shop() {
    const vendor = await verifiedVendor();
    return { vendor, offer: await liveOffer(vendor, { stock: 5 }) };
}

const WAYS_OFF_SALE = {
    suspension: ({ vendor }) => decide.suspend(vendor),
    revocation: ({ vendor }) => decide.revoke(vendor),
    takedown: ({ offer }) => decide.takeDown(offer),
    "vendor's deletion": ({ vendor }) => vendor.owner.delete('/me'),
};

for (const [name, takeOffSale] of Object.entries(WAYS_OFF_SALE)) {
    test(`a ${name} in mid-charge leaves no booking and keeps no money`, async (t) => {
        const { vendor, offer } = await shop();
        const { charge } = payments;
        const charged = t.mock.method(payments, 'charge', async (call) => {
            await ok(takeOffSale({ vendor, offer }));
            return charge(call);
        });

        await refused(buy(shopper, offer, { paymentMethod: 'online', count: 2 }), 409);
        await jobsDone();
        const [{ paymentRef }] = charged.mock.calls[0].arguments;
        const amountsIn = (calls) =>
            calls.filter((call) => call.paymentRef === paymentRef).map(({ amount }) => amount);
        assert.deepEqual([amountsIn(payments.charges), amountsIn(payments.refunds)], [['60.00'], ['60.00']]);
        assert.deepEqual(
            [
                await bookingsOf(offer),
                (await db.one(sql`SELECT stock FROM offers WHERE id = ${offer.id}`)).stock,
            ],
            [[], 5],
        );
    });
}

test('a suspension waits for a cash checkout that is under way, and then cancels it', async () => {
    const { vendor, offer } = await shop();
    const replies = await overlap(
        db,
        BEFORE_BOOKING,
        () => buy(shopper, offer),
        () => decide.suspend(vendor),
    );
    assert.deepEqual([statusesOf(replies), await bookingsOf(offer)], [[201, 200], ['cancelled']]);
});

test('a cash checkout that arrives during a suspension is refused', async () => {
    const { vendor, offer } = await shop();
    const replies = await overlap(
        db,
        BEFORE_RECORDING,
        () => decide.suspend(vendor),
        () => buy(shopper, offer),
    );
    assert.deepEqual([statusesOf(replies), await bookingsOf(offer)], [[200, 409], []]);
});

for (const [first, second, state] of [
    ['approve', 'decline', 'verified'],
    ['decline', 'approve', 'declined'],
    ['approve', 'approve', 'verified'],
]) {
    test(`of two admins who ${first} and ${second} at once, one wins`, async () => {
        const vendor = await applicant();
        const submission = await vendor.send();
        const replies = await overlap(
            db,
            BEFORE_RECORDING,
            () => decide[first](submission),
            () => secondAdmin[second](submission),
        );
        assert.deepEqual(statusesOf(replies), [200, 409]);
        assert.deepEqual([(await vendor.read()).state, (await historyOf(vendor)).length], [state, 1]);
    });
}

test('of two admins who suspend at once, one wins', async () => {
    const { vendor } = await shop();
    const replies = await overlap(
        db,
        BEFORE_RECORDING,
        () => decide.suspend(vendor),
        () => secondAdmin.suspend(vendor),
    );
    assert.deepEqual(statusesOf(replies), [200, 409]);
});

test("a suspension cannot slip in between an approval's check and its effect", async () => {
    const vendor = await verifiedVendor();
    const offer = await draftOffer(vendor);
    const submission = await offer.send();
    let statusOnceSuspended;
    async function suspend() {
        await ok(secondAdmin.suspend(vendor));
        statusOnceSuspended = (await offer.read()).status;
    }
    await overlap(
        db,
        sql`SELECT FROM offers WHERE id = ${offer.id} FOR UPDATE`,
        () => decide.approve(submission),
        suspend,
    );
    assert.equal((await offer.read()).status, statusOnceSuspended);
});

test('an edit that overlaps sending is neither approved unseen nor lost', async () => {
    const { offer } = await shop();
    await ok(offer.edit({ price: '25' }));
    const [sent] = await overlap(db, BEFORE_SUBMITTING, offer.submit, () => offer.edit({ price: '99' }));
    await refused(decide.approve(sent.body), 409);
    assert.deepEqual(
        [(await ok(guest.get(`/offers/${offer.id}`))).price, (await offer.read()).price],
        ['30.00', '99.00'],
    );
});
