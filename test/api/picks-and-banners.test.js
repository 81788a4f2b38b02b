import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';
import { dayIn, instantIn } from '../support/time.js';
import { uploadPicture } from '../support/uploads.js';

const { admin, decide, draftOffer, given, guest, liveOffer, stop, verifiedVendor } = await startMarketplace();
after(stop);

const imageUrl = await uploadPicture(admin);

const pick = (offer, fields) =>
    admin.post('/admin/picks', { offerId: offer.id, note: 'Worth it.', ...fields });
const addBanner = (fields) => admin.post('/admin/banners', { imageUrl, headline: 'Fresh', ...fields });
const homeIn = ({ cityId }) => ok(guest.get(`/feed?cityId=${cityId}`));
const vendorInNewCity = async () => verifiedVendor({ cityId: (await given.city()).id });

const sendAgain = async ({ offer }) => decide.approve(await offer.send({ lastDay: dayIn(90) }));

const INTERRUPTIONS = {
    suspended: [
        'offer_hidden',
        ({ vendor }) => decide.suspend(vendor),
        ({ vendor }) => decide.reinstate(vendor),
    ],
    revoked: [
        'offer_hidden',
        ({ vendor }) => decide.revoke(vendor),
        async ({ vendor }) => decide.approve(await vendor.send()),
    ],
    archived: ['offer_hidden', ({ offer }) => offer.archive(), sendAgain],
    'taken down': ['offer_hidden', ({ offer }) => decide.takeDown(offer), sendAgain],
    expired: ['offer_expired', ({ offer }) => offer.edit({ expiresAt: instantIn(-1) }), sendAgain],
    'sold out': [
        'offer_sold_out',
        ({ offer }) => offer.edit({ stock: 0 }),
        ({ offer }) => offer.edit({ stock: 1 }),
    ],
};

for (const [name, [why, interrupt, resume]] of Object.entries(INTERRUPTIONS)) {
    test(`${name}: a pick and a banner hide, say why, and return with their offer`, async () => {
        const vendor = await vendorInNewCity();
        const offer = await liveOffer(vendor);
        await ok(pick(offer));
        await ok(addBanner({ offerId: offer.id, cityId: offer.cityId }));
        async function assertShown(count, hiddenBecause) {
            const home = await homeIn(offer);
            for (const list of ['picks', 'banners']) {
                assert.equal(home[list].length, count, list);
                const { items } = await ok(admin.get(`/admin/${list}`));
                assertFields(
                    items.find(({ offerId }) => offerId === offer.id),
                    { hiddenBecause },
                );
            }
        }

        await assertShown(1, null);
        await ok(interrupt({ vendor, offer }));
        await assertShown(0, why);
        await ok(resume({ vendor, offer }));
        await assertShown(1, null);
    });
}

test('only a live offer can be picked or put on a banner, and it is picked once', async () => {
    const vendor = await vendorInNewCity();
    const [draft, expired, live] = [
        await draftOffer(vendor),
        await liveOffer(vendor),
        await liveOffer(vendor),
    ];
    await ok(expired.edit({ expiresAt: instantIn(-1) }));
    for (const offer of [draft, expired]) {
        await refused(pick(offer), 400);
        await refused(addBanner({ offerId: offer.id }), 400);
    }
    await refused(pick(live, { note: ' ' }), 400);
    await ok(pick(live));
    await refused(pick(live), 409);
});

test("picks keep the admin's order within their location, and alter no other ranking", async () => {
    const vendor = await vendorInNewCity();
    const [first, second] = [await liveOffer(vendor), await liveOffer(vendor), await liveOffer(vendor)];
    const rankings = async () => [
        (await homeIn(vendor)).new,
        await ok(guest.get(`/offers?q=sourdough&cityId=${vendor.cityId}`)),
    ];
    const unpicked = await rankings();

    const picks = [await ok(pick(first)), await ok(pick(second))];
    assert.deepEqual(idsOf((await homeIn(vendor)).picks), idsOf([first, second]));
    await ok(admin.put('/admin/picks/order', { ids: idsOf(picks).reverse() }));
    assert.deepEqual(idsOf((await homeIn(vendor)).picks), idsOf([second, first]));
    assert.deepEqual((await homeIn({ cityId: (await given.city()).id })).picks, []);
    assert.deepEqual(await rankings(), unpicked);
});

test("a pick's one-line note shows on the offer until the pick ends or is removed", async () => {
    const offer = await liveOffer(await vendorInNewCity());
    const noteShown = async () => (await ok(guest.get(`/offers/${offer.id}`))).pickNote;
    const picked = await ok(pick(offer, { note: 'Baked\nat dawn.', lastDay: '2099-06-30' }));
    const path = `/admin/picks/${picked.id}`;
    assertFields(picked, { lastDay: '2099-06-30', endsAt: '2099-06-30T22:59:59.999Z' });
    assert.equal(await noteShown(), 'Baked at dawn.');

    assertFields(await ok(admin.patch(path, { endsAt: instantIn(-1) })), { hiddenBecause: 'ended' });
    assert.deepEqual([await noteShown(), (await homeIn(offer)).picks], [null, []]);
    await ok(admin.patch(path, { lastDay: null, note: 'Back again.' }));
    assert.equal(await noteShown(), 'Back again.');
    await ok(admin.delete(path));
    assert.equal(await noteShown(), null);
});

test('a banner shows in its city, or everywhere with none, while it is switched on', async () => {
    const [here, there] = [{ cityId: (await given.city()).id }, { cityId: (await given.city()).id }];
    const bannersIn = async (place) => idsOf((await homeIn(place)).banners);
    const [local, everywhere] = [await ok(addBanner(here)), await ok(addBanner())];
    assert.deepEqual(
        [await bannersIn(here), await bannersIn(there)],
        [[local.id, everywhere.id], [everywhere.id]],
    );

    // Another admin saves the whole form, whose picture is not their upload.
    const switchedOff = await ok(
        (await given.admin()).patch(`/admin/banners/${everywhere.id}`, { ...everywhere, active: false }),
    );
    assertFields(switchedOff, { hiddenBecause: 'switched_off', imageUrl });
    assert.deepEqual(await bannersIn(here), [local.id]);
});
