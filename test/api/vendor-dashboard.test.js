import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';
import { instantIn } from '../support/time.js';

const { applicant, buy, completedOrder, decide, draftOffer, given, liveOffer, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

const dashboardOf = ({ owner }) => ok(owner.get('/vendor/dashboard'));

test('the counts follow bookings, offers, reviews and a suspension', async () => {
    const vendor = await verifiedVendor();
    const shopper = await given.shopper();
    const offer = await liveOffer(vendor);
    await ok((await liveOffer(vendor)).edit({ expiresAt: instantIn(-1) }));
    await ok((await liveOffer(vendor)).archive());
    await draftOffer(vendor);
    await (await draftOffer(vendor)).send();
    await vendor.send({ description: 'Not an offer.' });

    await completedOrder(shopper, offer);
    await ok(shopper.put(`/offers/${offer.id}/review`, { stars: 4 }));
    const order = () => ok(buy(shopper, offer));
    await ok(vendor.owner.post(`/bookings/${(await order()).id}/confirm`));
    await ok(shopper.post(`/bookings/${(await order()).id}/cancel`));
    const [oldest] = [await order(), await order()];

    assertFields(await dashboardOf(vendor), {
        toConfirm: 2,
        waitingSince: oldest.createdAt,
        confirmed: 1,
        liveOffers: 1,
        offersInReview: 1,
        hasPublished: true,
        ratingAvg: 4,
        ratingCount: 1,
    });
    await ok(decide.suspend(vendor));
    assertFields(await dashboardOf(vendor), { toConfirm: 0, confirmed: 1, liveOffers: 0 });
});

test("a new vendor's counts are zero, whatever others have", async () => {
    await ok(buy(await given.shopper(), await liveOffer(await verifiedVendor())));
    assertFields(await dashboardOf(await applicant()), {
        toConfirm: 0,
        waitingSince: null,
        confirmed: 0,
        liveOffers: 0,
        offersInReview: 0,
        hasPublished: false,
        ratingAvg: 0,
        ratingCount: 0,
    });
});
