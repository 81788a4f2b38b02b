import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields, assertSilentOn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, buy, completedOrder, decide, given, guest, historyOf, liveOffer, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

const vendor = await verifiedVendor();

const mine = (offer) => `/offers/${offer.id}/review`;
const reviewsOf = (offer, query) =>
    ok(guest.get(`/offers/${offer.id}/reviews?${new URLSearchParams(query)}`));
const assertRating = async (offer, ratingAvg, ratingCount) =>
    assertFields(await ok(guest.get(`/offers/${offer.id}`)), { ratingAvg, ratingCount });

async function customerOf(offer, account) {
    const shopper = await given.shopper(account);
    await completedOrder(shopper, offer);
    return shopper;
}

test('only a completed booking of that offer lets a shopper review it', async () => {
    const offer = await liveOffer(vendor);
    const shopper = await customerOf(await liveOffer(vendor));
    const { id } = await ok(buy(shopper, offer));
    for (const move of ['confirm', 'deliver', 'complete']) {
        await refused(shopper.put(mine(offer), { stars: 4 }), 403);
        await ok(vendor.owner.post(`/bookings/${id}/${move}`));
    }
    await ok(shopper.put(mine(offer), { stars: 4 }));
    await refused(vendor.owner.put(mine(offer), { stars: 5 }), 403);
    await assertRating(offer, 4, 1);
});

test('a shopper has one review of an offer, and the average follows each edit and deletion', async () => {
    const offer = await liveOffer(vendor);
    const [ana, rui] = [await customerOf(offer), await customerOf(offer)];
    const [{ id }] = await Promise.all(
        [ana, ana, rui].map((shopper) => ok(shopper.put(mine(offer), { stars: 5 }))),
    );
    await assertRating(offer, 5, 2);

    await ok(ana.put(mine(offer), { stars: 2, comment: ' Stale by noon. ' }));
    assertFields((await ok(ana.get(mine(offer)))).review, { id, stars: 2, comment: 'Stale by noon.' });
    await assertRating(offer, 3.5, 2);

    await ok(rui.delete(mine(offer)));
    await refused(rui.delete(mine(offer)), 404);
    await assertRating(offer, 2, 1);
});

test('a review has 1 to 5 whole stars and up to 500 characters', async () => {
    const offer = await liveOffer(vendor);
    const shopper = await customerOf(offer);
    for (const stars of [0, 6, 4.5, undefined]) await refused(shopper.put(mine(offer), { stars }), 400);
    await refused(shopper.put(mine(offer), { stars: 5, comment: '🥖'.repeat(501) }), 400);
    await ok(shopper.put(mine(offer), { stars: 5, comment: '🥖'.repeat(500) }));
});

const SHOWN_AS = {
    'Ana Sofia Ribeiro': 'Ana R.',
    'joão  ávila': 'joão Á.',
    Madonna: 'Madonna',
    'ana@example.test': 'A shopper',
};

test('the list runs newest first in pages, with first names and initials only', async () => {
    const offer = await liveOffer(vendor);
    const newestFirst = [];
    for (const fullName of Object.keys(SHOWN_AS)) {
        newestFirst.unshift(await ok((await customerOf(offer, { fullName })).put(mine(offer), { stars: 4 })));
    }
    const first = await reviewsOf(offer, { limit: 3 });
    const listed = [...first.items, ...(await reviewsOf(offer, { cursor: first.nextCursor })).items];
    assert.deepEqual(idsOf(listed), idsOf(newestFirst));
    assert.deepEqual(
        listed.map(({ author }) => author),
        Object.values(SHOWN_AS).reverse(),
    );
    assertSilentOn(listed, ['Ribeiro', '@', 'userId']);
});

test("a shopper's own review stays theirs when the offer is gone", async () => {
    const seller = await verifiedVendor();
    const offer = await liveOffer(seller);
    const shopper = await customerOf(offer);
    await ok(shopper.put(mine(offer), { stars: 5 }));
    await ok(decide.suspend(seller));

    await ok(shopper.put(mine(offer), { stars: 1 }));
    assert.equal((await ok(shopper.get(mine(offer)))).review.stars, 1);
    await ok(shopper.delete(mine(offer)));
});

test('an admin removes a review with a reason, and it stops counting', async () => {
    const offer = await liveOffer(vendor);
    const { id } = await ok((await customerOf(offer)).put(mine(offer), { stars: 1 }));
    const remove = (reason) => admin.post(`/admin/reviews/${id}/remove`, { reason });
    await refused(remove(''), 400);
    await ok(remove('Abusive.'));
    await refused(remove('Abusive.'), 404);

    assert.deepEqual((await reviewsOf(offer)).items, []);
    await assertRating(offer, 0, 0);
    assertFields((await historyOf(vendor))[0], { action: 'review_removed', reason: 'Abusive.' });
});
