import { requireCity } from '../catalog/cities.js';
import { dayOf, endOfDay } from '../catalog/schedule.js';
import { sql } from '../db/sql.js';
import { conflict, invalid } from '../http/errors.js';
import { ownPicturePath } from '../media/uploads.js';
import { cardUrl, fullUrl } from '../media/urls.js';

/** Every pick or banner, each with why its offer keeps it from shoppers, if it does. */
const withOffers = (table) => sql`
    SELECT entry.*, o.title, o.image_path AS offer_image_path, o.time_zone, v.name AS vendor_name,
        CASE WHEN o.id IS NULL THEN NULL
             WHEN shown.id IS NULL THEN 'offer_hidden'
             WHEN shown.expired THEN 'offer_expired'
             WHEN shown.sold_out THEN 'offer_sold_out' END AS hidden_because
    FROM ${table} entry
    LEFT JOIN offers o ON o.id = entry.offer_id
    LEFT JOIN vendors v ON v.id = o.vendor_id
    LEFT JOIN public_offers shown ON shown.id = entry.offer_id
    ORDER BY entry.sort, entry.id`;

const offerOf = (settings, { offerId, title, vendorName, offerImagePath }) =>
    offerId && { id: offerId, title, vendorName, imageUrl: cardUrl(settings, offerImagePath) };

const isNewChoice = (offerId, stored) => offerId && offerId !== stored?.offerId;

async function requireLiveOffer(tx, offerId) {
    const offer = await tx.one(sql`SELECT id FROM public_offers WHERE id = ${offerId} AND NOT expired`);
    if (!offer) throw invalid({ offerId: 'Choose an offer that is live.' });
}

export const picks = {
    table: 'picks',
    noun: 'pick',
    sortable: true,

    async list({ db, settings }) {
        return (await db.all(withOffers(sql`picks`))).map((pick) => ({
            ...pick,
            offer: offerOf(settings, pick),
            lastDay: dayOf(pick.endsAt, pick.timeZone),
            hiddenBecause: Date.parse(pick.endsAt) <= Date.now() ? 'ended' : pick.hiddenBecause,
        }));
    },

    async prepare(tx, { lastDay, ...fields }, { stored }) {
        if (isNewChoice(fields.offerId, stored)) {
            await requireLiveOffer(tx, fields.offerId);
            const picked = await tx.one(sql`SELECT id FROM picks WHERE offer_id = ${fields.offerId}`);
            if (picked) throw conflict('already_picked', 'This offer is one of our picks already.');
        }
        if (lastDay === undefined) return fields;
        const { timeZone } = await tx.one(
            sql`SELECT time_zone FROM offers WHERE id = ${fields.offerId ?? stored.offerId}`,
        );
        return { ...fields, endsAt: lastDay && endOfDay(lastDay, timeZone) };
    },
};

export const banners = {
    table: 'banners',
    noun: 'banner',
    sortable: true,

    async list({ db, settings }) {
        return (await db.all(withOffers(sql`banners`))).map((banner) => ({
            ...banner,
            offer: offerOf(settings, banner),
            imageUrl: fullUrl(settings, banner.imagePath),
            hiddenBecause: banner.active ? banner.hiddenBecause : 'switched_off',
        }));
    },

    async prepare(tx, { imageUrl, ...fields }, { adminId, stored }) {
        if (isNewChoice(fields.offerId, stored)) await requireLiveOffer(tx, fields.offerId);
        if (fields.cityId) await requireCity(tx, fields.cityId);
        // The picture that a banner has may be another admin's upload.
        if (stored && imageUrl?.endsWith(stored.imagePath)) return fields;
        return { ...fields, imagePath: await ownPicturePath(tx, adminId, imageUrl, 'imageUrl') };
    },
};
