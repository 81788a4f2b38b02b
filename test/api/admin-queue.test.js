import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, applicant, decide, draftOffer, given, liveOffer, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

const [bakery, suspended] = [await verifiedVendor(), await verifiedVendor()];
const bread = await liveOffer(bakery);
const shopper = await given.shopper();

const newOffer = await (await draftOffer(bakery, { title: 'Rye loaf' })).send();
const report = await ok(
    shopper.post('/reports', { subject: 'offer', subjectId: bread.id, reason: 'Stale.' }),
);
const heldOffer = await (await draftOffer(suspended)).send();
await ok(decide.suspend(suspended));
const appeal = await ok(suspended.owner.post('/vendor/appeal', { message: 'Please look again.' }));
const application = await (await applicant({ name: 'Tile Studio' })).send();
const edit = await bread.send({ price: '25', oldPrice: '30' });
const oldestFirst = idsOf([newOffer, report, heldOffer, appeal, application, edit]);

const readQueue = (query) => ok(admin.get(`/admin/queue?${new URLSearchParams(query)}`));

test('one list holds every kind, oldest first, across pages', async () => {
    const first = await readQueue({ limit: 4 });
    const second = await readQueue({ limit: 4, cursor: first.nextCursor });
    assert.deepEqual(idsOf([...first.items, ...second.items]), oldestFirst);
    assert.equal(second.nextCursor, null);
});

test('the counts cover the whole queue, whichever kind is shown', async () => {
    const { items, counts } = await readQueue({ kind: 'offers' });
    assert.deepEqual(idsOf(items), idsOf([newOffer, heldOffer, edit]));
    assert.deepEqual(counts, { vendors: 1, offers: 3, reports: 1, appeals: 1 });
});

test('an item says what it is, since when it has waited and whether it can be decided', async () => {
    const { items } = await readQueue();
    const itemFor = ({ id }) => items.find((item) => item.id === id);
    assertFields(itemFor(application), {
        kind: 'vendors',
        vendorName: 'Tile Studio',
        createdAt: application.createdAt,
    });
    assertFields(itemFor(newOffer), { offerTitle: 'Rye loaf', isEdit: false, onHold: false });
    assertFields(itemFor(edit), { isEdit: true, changeCount: 2, imageUrl: bread.media[0].cardUrl });
    assertFields(itemFor(heldOffer), { onHold: true });
    assertFields(itemFor(appeal), { kind: 'appeals', vendorId: suspended.id, onHold: false });
});

test('answering everything empties the queue', async () => {
    await ok(decide.reinstate(suspended));
    await ok(admin.post(`/admin/reports/${report.id}/dismiss`));
    for (const submission of [newOffer, heldOffer]) await ok(decide.approve(submission));
    for (const submission of [application, edit]) await ok(decide.decline(submission));
    assertFields(await readQueue(), { items: [], counts: { vendors: 0, offers: 0, reports: 0, appeals: 0 } });
});
