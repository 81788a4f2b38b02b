import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields, assertSilentOn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { startMarketplace } from '../support/marketplace.js';
import { overlap } from '../support/overlap.js';
import { canvas, sendFile, storedFiles } from '../support/uploads.js';

const { admin, buy, db, env, given, jobsDone, liveOffer, payments, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

const BEFORE_BOOKINGS_CHANGE = sql`LOCK TABLE bookings IN SHARE MODE`;
// Sign-in codes are the last thing that a deletion wipes.
const BEFORE_LEAVING = sql`LOCK TABLE sign_in_codes IN SHARE MODE`;

test('a shopper who leaves in mid-charge is refunded', async (t) => {
    const [shopper, offer] = [await given.shopper(), await liveOffer(await verifiedVendor())];
    const { charge } = payments;
    t.mock.method(payments, 'charge', (call) => ok(shopper.delete('/me')).then(() => charge(call)));
    await refused(buy(shopper, offer, { address: 'Rua Tardia 1', paymentMethod: 'online' }), 409);
    await jobsDone();
    assert.equal(payments.refunds.at(-1).paymentRef, payments.charges.at(-1).paymentRef);
    assertSilentOn(await dumpDatabase(db), ['Tardia']);
});

test('an order that overlaps the deletion leaves no details behind', async () => {
    const [shopper, offer] = [await given.shopper(), await liveOffer(await verifiedVendor())];
    await ok(buy(shopper, offer));
    const replies = await overlap(
        db,
        BEFORE_BOOKINGS_CHANGE,
        () => buy(shopper, offer, { address: 'Rua Cruzada 2' }),
        () => shopper.delete('/me'),
    );
    assert.deepEqual(
        replies.map(({ status }) => status),
        [201, 204],
    );
    assertSilentOn(await dumpDatabase(db), ['Cruzada']);
});

test('an order that arrives during the deletion is told to sign in', async () => {
    const [shopper, offer] = [await given.shopper(), await liveOffer(await verifiedVendor())];
    const [deletion, order] = await overlap(
        db,
        BEFORE_LEAVING,
        () => shopper.delete('/me'),
        () => buy(shopper, offer),
    );
    await ok(deletion);
    await refused(order, 401);
});

test('two vendors who have booked with each other can leave at once', async () => {
    const [one, other] = [await verifiedVendor(), await verifiedVendor()];
    await ok(buy(one.owner, await liveOffer(other)));
    await ok(buy(other.owner, await liveOffer(one)));
    const replies = await overlap(
        db,
        BEFORE_BOOKINGS_CHANGE,
        () => one.owner.delete('/me'),
        () => other.owner.delete('/me'),
    );
    for (const reply of replies) await ok(reply);
});

test('an upload that the deletion overtakes leaves no file', async () => {
    const { owner } = await given.vendor();
    await jobsDone();
    const [picture, filesBefore] = [await canvas().jpeg().toBuffer(), await storedFiles(env)];
    const [, upload] = await overlap(
        db,
        BEFORE_LEAVING,
        () => owner.delete('/me'),
        () => sendFile(owner, '/media', picture),
    );
    await refused(upload, 409);
    assert.deepEqual(await storedFiles(env), filesBefore);
});

test('the last admin stays, even when two leave at once, and decisions outlive their admin', async () => {
    const vendor = await verifiedVendor();
    const second = await given.admin();
    const replies = await overlap(
        db,
        BEFORE_LEAVING,
        () => admin.delete('/me'),
        () => second.delete('/me'),
    );
    await ok(replies[0]);
    await refused(replies[1], 409, 'last_admin');

    assertSilentOn(await dumpDatabase(db), [admin.user.email]);
    const { items } = await ok(second.get(`/admin/vendors/${vendor.id}/history`));
    assertFields(items[0], { action: 'vendor_approved', adminId: admin.user.id, adminName: null });
});
