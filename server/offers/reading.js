import { toDecimal } from '@townpick/rules';
import { averageRating } from '../catalog/cards.js';
import { dayOf } from '../catalog/schedule.js';
import { lockOffer } from '../db/locks.js';
import { mapPage, pageOf } from '../db/page.js';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { presentGallery } from '../media/urls.js';
import { newestSubmission, reviewStateOf } from '../trust/submissions.js';
import { workingCopy } from '../trust/workingCopy.js';

const offersOf = (vendorId) => sql`
    SELECT o.*, submission.*, city.currency AS working_currency, city.time_zone AS working_time_zone,
        (SELECT reason FROM history WHERE subject_id = o.id AND action IN ('offer_approved', 'offer_taken_down')
         ORDER BY id DESC LIMIT 1) AS takedown_reason
    FROM offers o JOIN cities city ON city.id = coalesce(o.changed_city_id, o.city_id) ${newestSubmission(sql`o.id`)}
    WHERE o.vendor_id = ${vendorId}`;

export async function readOwnOffer(db, vendorId, offerId) {
    const offer = await db.one(sql`${offersOf(vendorId)} AND o.id = ${offerId}`);
    if (!offer) throw notFound('We could not find that offer.');
    return offer;
}

export async function lockAndReadOwnOffer(tx, vendorId, offerId) {
    await lockOffer(tx, offerId);
    return readOwnOffer(tx, vendorId, offerId);
}

/** The working copy, in the currency and zone of the city that it now names. */
export const workingOffer = (offer) => ({
    ...workingCopy(offer),
    currency: offer.workingCurrency,
    timeZone: offer.workingTimeZone,
});

export function presentPrices({ price, oldPrice, deliveryFee, currency }) {
    const decimal = (amount) => (amount === null ? null : toDecimal(amount, currency));
    return {
        price: decimal(price),
        oldPrice: decimal(oldPrice),
        deliveryFee: decimal(deliveryFee),
        currency,
    };
}

export const presentVersion = (settings, version) => ({
    ...version,
    ...presentPrices(version),
    media: presentGallery(settings, version.media),
    lastDay: dayOf(version.expiresAt, version.timeZone),
});

function stateOf({ status, expiresAt, takedownReason }) {
    if (status === 'published') return Date.parse(expiresAt) <= Date.now() ? 'expired' : 'live';
    return status === 'archived' && takedownReason ? 'taken_down' : status;
}

const presentOwnOffer = (settings, offer) => ({
    ...presentVersion(settings, workingOffer(offer)),
    state: stateOf(offer),
    review: reviewStateOf(offer, offer.status === 'published'),
    approvedLastDay: dayOf(offer.expiresAt, offer.timeZone),
    ratingAvg: averageRating(offer),
});

export const getOwnOffer = async ({ db, settings }, vendorId, offerId) =>
    presentOwnOffer(settings, await readOwnOffer(db, vendorId, offerId));

export async function listOwnOffers({ db, settings }, vendorId, paging) {
    const page = await pageOf(db, offersOf(vendorId), { by: ['created_at', 'id'], descending: true }, paging);
    return mapPage(page, (offer) => presentOwnOffer(settings, offer));
}
