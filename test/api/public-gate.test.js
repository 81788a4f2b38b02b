import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields, assertSilentOn } from '../support/assertions.js';
import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';
import { dayIn } from '../support/time.js';
import { uploadPicture } from '../support/uploads.js';

const { applicant, db, decide, draftOffer, given, guest, payments, stop } = await startMarketplace();
after(stop);

const shopper = await given.shopper();

// Whatever a shopper must never read holds this word.
const SECRET = 'confidential';
const REASON = `A ${SECRET} reason`;

const verify = async (vendor) => ok(decide.approve(await vendor.send()));
const sendEdit = (vendor) =>
    vendor.send({ name: `${SECRET} name`, address: `${SECRET} street`, email: `${SECRET}@corner.example` });
const decline = async (vendor) => ok(decide.decline(await vendor.send(), REASON));
const suspend = (vendor) => ok(decide.suspend(vendor, { reason: REASON }));
const reinstate = (vendor) => ok(decide.reinstate(vendor));
const revoke = (vendor) => ok(decide.revoke(vendor, REASON));
const leave = (vendor) => ok(vendor.owner.delete('/me'));

const STATES = {
    unsubmitted: { steps: [], page: 'none' },
    waiting: { steps: [sendEdit], page: 'none' },
    declined: { steps: [sendEdit, decline], page: 'none' },
    'suspended while waiting': { steps: [sendEdit, suspend], page: 'none' },
    verified: { steps: [verify], page: 'full' },
    'verified, with an edit waiting': { steps: [verify, sendEdit], page: 'full' },
    'verified, with an edit declined': { steps: [verify, sendEdit, decline], page: 'full' },
    suspended: { steps: [verify, sendEdit, suspend], page: 'bare' },
    reinstated: { steps: [verify, sendEdit, suspend, reinstate], page: 'full' },
    revoked: { steps: [verify, revoke], page: 'bare' },
    'revoked and applying again': { steps: [verify, revoke, sendEdit], page: 'bare' },
    'revoked, then reinstated': { steps: [verify, suspend, revoke, reinstate], page: 'bare' },
    deleted: { steps: [verify, leave], page: 'none' },
};

/** The offer is published and promoted straight in the database, so only its vendor's state can hide it. */
async function vendorWithPromotedOffer() {
    const { id: cityId } = await given.city();
    const vendor = await applicant({
        cityId,
        email: 'hello@corner.example',
        website: 'corner.example',
        legalName: `${SECRET} Lda`,
        registrationNumber: `${SECRET}-1`,
    });
    const logoUrl = await uploadPicture(vendor.owner);
    await ok(vendor.edit({ logoUrl, coverUrl: logoUrl, media: [{ url: logoUrl }] }));
    await draftOffer(vendor, { title: `${SECRET} draft` });

    const changes = { title: `${SECRET} title`, description: `${SECRET} text` };
    const { id } = await given.service({ cityId, changes, recentBookingCount: 1 });
    const offer = await db.one(sql`UPDATE offers SET vendor_id = ${vendor.id} WHERE id = ${id} RETURNING *`);
    await given.row('picks', { offerId: offer.id, note: 'Worth it.' });
    await given.row('banners', {
        offerId: offer.id,
        cityId,
        headline: 'Paddle out',
        imagePath: '/media/banner.webp',
    });
    await given.row('reviews', { offerId: offer.id, userId: shopper.user.id, stars: 5 });
    return { vendor: { ...vendor, logoUrl }, offer };
}

/** Each public read of an offer: its path, and whether a successful reply shows the offer. */
function readsOf({ id, cityId, vendorId }) {
    const lists = (field) => (body) => idsOf(body[field]).includes(id);
    const refersTo = (field) => (body) => body[field].some(({ offerId }) => offerId === id);
    const [feed, search] = [`/feed?cityId=${cityId}`, `/offers?cityId=${cityId}`];
    return {
        picks: [feed, lists('picks')],
        new: [feed, lists('new')],
        popular: [feed, lists('popular')],
        discover: [feed, lists('discover')],
        'discover, once viewed': [`${feed}&viewed=${id}`, lists('discover')],
        'banners on Home': [feed, refersTo('banners')],
        banners: ['/banners', refersTo('items')],
        browse: [`${search}&hideExpired=false`, lists('items')],
        search: [`${search}&q=kayak`, lists('items')],
        'search with a typo': [`${search}&q=kayek`, lists('items')],
        "vendor's offers": [`/offers?vendorId=${vendorId}`, lists('items')],
        detail: [`/offers/${id}`, (body) => body.id === id],
        availability: [
            `/offers/${id}/availability?from=${dayIn(7)}&to=${dayIn(7)}`,
            ({ items }) => items.length > 0,
        ],
        reviews: [`/offers/${id}/reviews`, refersTo('items')],
    };
}

const PAGES = {
    none: ({ status }) => assert.equal(status, 404),
    bare: ({ body }, { id, name, logoUrl, address, phone, email }) =>
        assert.deepEqual(body, { id, name, logoUrl, address, phone, email, media: [], verified: false }),
    full: ({ body }, { name, address, website, logoUrl }) =>
        assertFields(body, { name, address, website, coverUrl: logoUrl, verified: true }),
};

for (const [state, { steps, page }] of Object.entries(STATES)) {
    const selling = page === 'full';

    test(`${state}: offers are ${selling ? 'on sale' : 'hidden'}, page is ${page}`, async () => {
        const { vendor, offer } = await vendorWithPromotedOffer();
        for (const step of steps) await step(vendor);
        async function withNoSecrets(call) {
            const reply = await call;
            assertSilentOn(reply.body, [SECRET, '/documents/', vendor.ownerId, vendor.owner.user.email]);
            return reply;
        }

        for (const client of [guest, shopper]) {
            for (const [read, [path, showsOffer]] of Object.entries(readsOf(offer))) {
                const { status, body } = await withNoSecrets(client.get(path));
                assert.equal(status !== 404 && showsOffer(body), selling, read);
            }
            PAGES[page](await withNoSecrets(client.get(`/vendors/${vendor.id}`)), vendor);
            assert.deepEqual((await ok(client.get(`/offers?q=${SECRET}`))).items, []);
        }

        const chargesBefore = payments.charges.length;
        for (const paymentMethod of ['cash', 'online']) {
            const { status } = await withNoSecrets(book(shopper, offer, { paymentMethod }));
            assert.equal(status, selling ? 201 : 409, paymentMethod);
        }
        const bookings = await db.all(sql`SELECT id FROM bookings WHERE offer_id = ${offer.id}`);
        assert.deepEqual(
            [bookings.length, payments.charges.length - chargesBefore],
            selling ? [2, 1] : [0, 0],
        );
    });
}
