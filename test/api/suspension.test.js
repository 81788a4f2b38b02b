import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields, assertSilentOn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { A_SERVICE, startMarketplace } from '../support/marketplace.js';
import { instantIn } from '../support/time.js';

const {
    admin,
    applicant,
    buy,
    db,
    decide,
    draftOffer,
    given,
    guest,
    jobsDone,
    liveOffer,
    mailbox,
    payments,
    queueOf,
    stop,
    verifiedVendor,
} = await startMarketplace();
after(stop);

const REASON = 'Forged hygiene certificate';

// `kept` and `cancelledToo` are what each of the admin's two choices does to the booking.
const BOOKINGS = {
    'pending order': { moves: [], kept: 'refunded', cancelledToo: 'refunded' },
    'pending reservation': { startsInDays: 7, moves: [], kept: 'refunded', cancelledToo: 'refunded' },
    'confirmed order': { moves: ['confirm'], kept: 'stands', cancelledToo: 'refunded' },
    'confirmed reservation': {
        startsInDays: 0.2,
        moves: ['confirm'],
        kept: 'stands',
        cancelledToo: 'refunded',
    },
    'started reservation': {
        startsInDays: -0.01,
        moves: ['confirm'],
        kept: 'unchanged',
        cancelledToo: 'unchanged',
    },
    'delivered order': { moves: ['confirm', 'deliver'], kept: 'unchanged', cancelledToo: 'unchanged' },
    'completed order': {
        moves: ['confirm', 'deliver', 'complete'],
        kept: 'unchanged',
        cancelledToo: 'unchanged',
    },
};

/** A vendor with one of each booking, paid online at 30.00 by a shopper of its own. */
async function busyVendor() {
    const vendor = await verifiedVendor();
    const [product, service] = [await liveOffer(vendor, { stock: 10 }), await liveOffer(vendor, A_SERVICE)];
    const bookings = {};
    for (const [name, { startsInDays, moves }] of Object.entries(BOOKINGS)) {
        const shopper = await given.shopper();
        const { id } = await ok(buy(shopper, startsInDays ? service : product, { paymentMethod: 'online' }));
        for (const move of moves) await ok(vendor.owner.post(`/bookings/${id}/${move}`));
        if (startsInDays)
            await db.run(sql`UPDATE bookings SET starts_at = ${instantIn(startsInDays)} WHERE id = ${id}`);
        bookings[name] = { ...(await ok(shopper.get(`/bookings/${id}`))), shopper };
    }
    await jobsDone();
    return { vendor, product, bookings };
}

const CHOICES = { kept: {}, cancelledToo: { cancelConfirmed: true } };

for (const [choice, fields] of Object.entries(CHOICES)) {
    test(`a suspension settles each booking and tells those affected, with confirmed ones ${choice}`, async (t) => {
        const { vendor, product, bookings } = await busyVendor();
        const mailsBefore = mailbox.sent.length;
        await ok(decide.suspend(vendor, { reason: REASON, ...fields }));
        await jobsDone();

        for (const [name, { id, status, paymentRef, shopper }] of Object.entries(bookings)) {
            const outcome = BOOKINGS[name][choice];
            await t.test(`${name}: ${outcome}`, async () => {
                const booking = await ok(shopper.get(`/bookings/${id}`));
                const mails = mailbox.sent.slice(mailsBefore).filter(({ to }) => to === shopper.user.email);
                const refunds = payments.refunds.filter((refund) => refund.paymentRef === paymentRef);
                const expected = {
                    refunded: ['cancelled', ['30.00'], ['cancelled']],
                    stands: [status, [], ['stands']],
                    unchanged: [status, [], []],
                };
                assert.deepEqual(
                    [
                        booking.status,
                        refunds.map(({ amount }) => amount),
                        mails.map(({ subject }) => /cancelled|stands/.exec(subject)?.[0]),
                    ],
                    expected[outcome],
                );
                assertSilentOn([booking, mails], [REASON]);
            });
        }
        assert.equal((await product.read()).stock, { kept: 7, cancelledToo: 8 }[choice]);
    });
}

test('the admin first sees what a suspension affects', async () => {
    const { vendor } = await busyVendor();
    await draftOffer(vendor);
    assert.deepEqual(await ok(admin.get(`/admin/vendors/${vendor.id}/impact`)), {
        liveOffers: 2,
        pendingBookings: 2,
        confirmedBookings: 2,
        refundsForPending: [{ amount: '60.00', currency: 'EUR' }],
        refundsForAll: [{ amount: '120.00', currency: 'EUR' }],
    });
    await refused(admin.get(`/admin/vendors/${randomUUID()}/impact`), 404);
});

test('the vendor serves the bookings that stand, and their shoppers may cancel inside 24 hours', async () => {
    const { vendor, bookings } = await busyVendor();
    const { id, shopper } = bookings['confirmed reservation'];
    await refused(shopper.post(`/bookings/${id}/cancel`), 409);

    await ok(decide.suspend(vendor));
    assert.equal((await ok(shopper.post(`/bookings/${id}/cancel`))).refund.amount, '30.00');
    await ok(vendor.owner.post(`/bookings/${bookings['confirmed order'].id}/deliver`));
    const started = bookings['started reservation'];
    await refused(started.shopper.post(`/bookings/${started.id}/cancel`), 409);
    await ok(vendor.owner.post(`/bookings/${started.id}/cancel`, { reason: 'We have closed.' }));
});

test('a suspension needs a reason, which the vendor can sign in and read', async () => {
    const vendor = await verifiedVendor();
    await refused(decide.reinstate(vendor), 409);
    await refused(decide.suspend(vendor, { reason: ' ' }), 400);
    await ok(decide.suspend(vendor, { reason: REASON }));
    await refused(decide.suspend(vendor), 409);

    const signedInAgain = await given.shopper({ email: vendor.owner.user.email });
    assertFields(await ok(signedInAgain.get('/vendor')), { state: 'suspended', reason: REASON });
});

test('nothing is sent or approved while suspended, and reinstating brings back exactly what was live', async () => {
    const vendor = await verifiedVendor();
    const [live, archived] = [await liveOffer(vendor), await liveOffer(vendor)];
    const [inReview, unsent] = [await draftOffer(vendor), await draftOffer(vendor)];
    await ok(archived.archive());
    const waiting = [
        await live.send({ price: '45' }),
        await inReview.send(),
        await vendor.send({ name: 'New Name' }),
    ];
    const shown = () =>
        Promise.all(
            [`/offers?vendorId=${vendor.id}`, `/offers/${live.id}`, `/vendors/${vendor.id}`].map((path) =>
                ok(guest.get(path)),
            ),
        );
    const before = await shown();

    await ok(decide.suspend(vendor));
    await refused(unsent.submit(), 409);
    await refused(vendor.submit(), 409);
    for (const submission of waiting) await refused(decide.approve(submission), 409);

    await ok(decide.reinstate(vendor));
    assert.deepEqual(await shown(), before);
    for (const submission of waiting) await ok(decide.approve(submission));
});

test('reinstating verifies nobody', async () => {
    const [unchecked, revoked] = [await applicant(), await verifiedVendor()];
    await ok(decide.suspend(unchecked));
    await ok(decide.suspend(revoked));
    await ok(decide.revoke(revoked));
    assertFields(await ok(decide.reinstate(unchecked)), { state: 'unsubmitted', verified: false });
    assertFields(await ok(decide.reinstate(revoked)), { state: 'revoked', verified: false });
});

test('a vendor appeals once for each suspension, and reads the answer', async () => {
    const vendor = await verifiedVendor();
    const appeal = (message = 'The certificate is real.') => vendor.owner.post('/vendor/appeal', { message });
    const answer = (reason) => admin.post(`/admin/vendors/${vendor.id}/decline-appeal`, { reason });
    await refused(appeal(), 409);

    await ok(decide.suspend(vendor, { reason: REASON }));
    await refused(answer('Nothing to answer.'), 409);
    await refused(appeal(' '), 400);
    const { id } = await ok(appeal());
    await refused(appeal(), 409);
    assert.deepEqual(idsOf(await queueOf(vendor)), [id]);
    assert.equal(
        (await ok(admin.get(`/admin/vendors/${vendor.id}`))).appeal.message,
        'The certificate is real.',
    );

    await refused(answer(''), 400);
    await ok(answer('The council has no record of it.'));
    const answered = await vendor.read();
    assertFields(answered, { state: 'suspended', reason: REASON });
    assertFields(answered.appeal, { status: 'declined', answer: 'The council has no record of it.' });
    await refused(appeal(), 409);

    await ok(decide.reinstate(vendor));
    await ok(decide.suspend(vendor));
    assert.equal((await vendor.read()).appeal, null);
    await ok(appeal());
    await ok(decide.reinstate(vendor));
    assert.deepEqual(await queueOf(vendor), []);
});
