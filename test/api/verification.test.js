import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';
import { uploadDocument } from '../support/uploads.js';

const {
    admin,
    applicant,
    buy,
    decide,
    draftOffer,
    given,
    guest,
    historyOf,
    liveOffer,
    queueOf,
    stop,
    verifiedVendor,
} = await startMarketplace();
after(stop);

const ALL_CHECKS = ['registration', 'address', 'phone'];
const firstStep = {
    name: 'Corner Bakery',
    categoryId: (await given.usualCategory()).id,
    cityId: (await given.usualCity()).id,
};

const pageOf = (vendor) => guest.get(`/vendors/${vendor.id}`);

test('an application can be left after its first step, and sending it names all that is missing', async () => {
    const owner = await given.shopper();
    await ok(owner.post('/vendor', firstStep));

    assert.equal((await ok(owner.get('/me'))).role, 'vendor');
    assertFields(await ok(owner.get('/vendor')), { ...firstStep, state: 'unsubmitted', verified: false });
    const { fields } = await refused(owner.post('/vendor/submit'), 400);
    assert.deepEqual(Object.keys(fields), [
        'address',
        'phone',
        'legalName',
        'registrationNumber',
        'documents',
    ]);
});

test('a user has one vendor, even after a double tap, and an admin has none', async () => {
    const owner = await given.shopper();
    const taps = await Promise.all([owner.post('/vendor', firstStep), owner.post('/vendor', firstStep)]);
    assert.deepEqual(taps.map(({ status }) => status).sort(), [201, 409]);
    await refused(admin.post('/vendor', firstStep), 403);
});

test('a refused application leaves the account a shopper', async () => {
    const owner = await given.shopper();
    const { fields } = await refused(owner.post('/vendor', { ...firstStep, lat: 38.7 }), 400);
    assert.match(fields.lat, /latitude and a longitude/);
    assert.equal((await ok(owner.get('/me'))).role, 'shopper');
});

test('a profile reads contacts as they are typed, and holds at most three documents', async () => {
    const vendor = await applicant({
        email: ' Hi@Corner.Example ',
        website: 'corner.example',
        instagram: '@corner_bakery',
        tiktok: ' ',
    });
    assertFields(vendor, {
        email: 'hi@corner.example',
        website: 'https://corner.example/',
        instagram: 'https://www.instagram.com/corner_bakery',
        tiktok: null,
    });
    const documents = await Promise.all([1, 2, 3, 4].map(() => uploadDocument(vendor.owner)));
    await refused(vendor.edit({ documents }), 400);
    await ok(vendor.edit({ documents: documents.slice(1) }));
});

test('a vendor cannot verify itself', async () => {
    const vendor = await applicant({ verified: true });
    assertFields(await ok(vendor.edit({ verified: true, state: 'verified' })), {
        verified: false,
        state: 'unsubmitted',
    });
    await refused(pageOf(vendor), 404);
});

test('while waiting, a vendor can draft offers but not send them', async () => {
    const vendor = await applicant();
    const submission = await vendor.send();
    assert.equal((await vendor.read()).state, 'waiting');
    assert.equal((await ok(vendor.submit())).id, submission.id);
    await refused((await draftOffer(vendor)).submit(), 409);
});

test('approval needs all three checks, and the page then says when each was made', async () => {
    const vendor = await applicant();
    const { id } = await vendor.send();
    const { profile, checks } = await ok(admin.get(`/admin/submissions/${id}`));
    assert.deepEqual([checks, profile.before], [ALL_CHECKS, null]);
    assertFields(profile.after, {
        registrationNumber: vendor.registrationNumber,
        documents: vendor.documents,
    });

    for (const skipped of ALL_CHECKS) {
        const others = ALL_CHECKS.filter((check) => check !== skipped);
        assert.match(
            (await refused(decide.approve({ id, checks: others }), 400)).message,
            new RegExp(skipped),
        );
    }
    assert.deepEqual([(await vendor.read()).state, await historyOf(vendor)], ['waiting', []]);

    const { decidedAt } = await ok(decide.approve({ id, checks: ALL_CHECKS }));
    assertFields(await ok(pageOf(vendor)), {
        verified: true,
        checks: { registration: decidedAt, address: decidedAt, phone: decidedAt },
    });
});

test('declining needs a reason, and the vendor corrects and sends again', async () => {
    const vendor = await applicant();
    const first = await vendor.send();
    await refused(decide.decline(first, '  '), 400);
    await ok(decide.decline(first, 'The number is not in the register.'));
    assertFields(await vendor.read(), { state: 'declined', reason: 'The number is not in the register.' });
    await refused(decide.approve(first), 409);

    await ok(decide.approve(await vendor.send({ registrationNumber: '509 000 111' })));
    assertFields(await vendor.read(), { state: 'verified', reason: null, registrationNumber: '509 000 111' });
});

test('a change withdraws the waiting application and says so, but saving it unchanged does not', async () => {
    const vendor = await applicant();
    const submission = await vendor.send();
    await ok(vendor.edit(await vendor.read()));
    assert.deepEqual(idsOf(await queueOf(vendor)), [submission.id]);

    assertFields(await ok(vendor.edit({ name: 'Other Bakery' })), {
        state: 'unsubmitted',
        review: { status: 'unsent' },
    });
    await refused(decide.approve(submission), 409);
    await refused(decide.decline(submission), 409);
    const withdrawn = await ok(admin.get(`/admin/submissions/${submission.id}`));
    assert.deepEqual([withdrawn.status, withdrawn.profile.after.name], ['withdrawn', 'Corner Bakery']);
});

test('shoppers keep the checked profile until an edit is approved', async () => {
    const vendor = await verifiedVendor();
    const offer = await liveOffer(vendor);
    const checked = await ok(pageOf(vendor));
    const foundByNewName = async () => idsOf((await ok(guest.get('/offers?q=zephyr'))).items);

    await ok(decide.decline(await vendor.send({ name: 'Best Bakery' })));
    assertFields(await vendor.read(), { state: 'verified', name: 'Best Bakery' });
    const edit = await vendor.send({ name: 'Zephyr Bakery' });
    const { profile } = await ok(admin.get(`/admin/submissions/${edit.id}`));
    assert.deepEqual([profile.before.name, profile.after.name], ['Corner Bakery', 'Zephyr Bakery']);
    assert.deepEqual([await ok(pageOf(vendor)), await foundByNewName()], [checked, []]);

    const { decidedAt } = await ok(decide.approve(edit));
    assertFields(await ok(pageOf(vendor)), {
        name: 'Zephyr Bakery',
        checks: { ...checked.checks, registration: decidedAt },
    });
    assert.deepEqual(await foundByNewName(), [offer.id]);
});

test('an edit repeats just the checks that its fields stand behind', async () => {
    const vendor = await verifiedVendor();
    const edits = [
        [{ documents: [await uploadDocument(vendor.owner)] }, ['registration']],
        [{ lat: 38.71, lng: -9.14 }, ['address']],
        [{ cityId: (await given.city({ name: 'Porto' })).id, phone: '220 000 111' }, ['address', 'phone']],
        [{ description: 'Baked at dawn.' }, []],
    ];
    for (const [fields, checks] of edits) {
        const submission = await vendor.send(fields);
        assert.deepEqual(submission.checks, checks);
        if (checks.length > 0) await refused(decide.approve({ ...submission, checks: checks.slice(1) }), 400);
        await ok(decide.approve(submission));
        assertFields(await vendor.read(), { ...fields, review: { status: 'approved' } });
    }
    await refused(vendor.submit(), 409, 'nothing_to_review');
});

test('revoking takes the offers away, leaves the bookings, and lets the vendor apply again', async () => {
    const vendor = await verifiedVendor();
    const offer = await liveOffer(vendor);
    const shopper = await given.shopper();
    const booking = await ok(buy(shopper, offer, { paymentMethod: 'online' }));

    await refused(decide.revoke(vendor, ''), 400);
    await ok(decide.revoke(vendor, 'The licence has lapsed.'));
    await refused(decide.revoke(vendor), 409);
    assertFields(await vendor.read(), { state: 'revoked', reason: 'The licence has lapsed.' });
    await refused(guest.get(`/offers/${offer.id}`), 404);
    const standing = await ok(shopper.get(`/bookings/${booking.id}`));
    assert.deepEqual([standing.status, standing.refund, standing.vendor.verified], ['pending', null, false]);
    await ok(vendor.owner.post(`/bookings/${booking.id}/confirm`));

    const application = await vendor.send();
    assert.deepEqual(application.checks, ALL_CHECKS);
    await ok(decide.approve(application));
    await ok(guest.get(`/offers/${offer.id}`));
});

test('nothing sent before a revocation can be approved after it', async () => {
    const vendor = await verifiedVendor();
    const waiting = [
        await vendor.send({ description: 'Needs no check.' }),
        await (await draftOffer(vendor)).send(),
    ];
    await ok(decide.revoke(vendor));
    for (const submission of waiting) await refused(decide.approve(submission), 409);
    assert.equal((await ok(pageOf(vendor))).verified, false);
});
