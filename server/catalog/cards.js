import { toDecimal } from '@townpick/rules';
import { sql } from '../db/sql.js';
import { cardUrl } from '../media/urls.js';

/** What a list shows of the public offer `o`, spelled so that it reads the same as a row and as JSON. */
export const CARD_COLUMNS = sql`
    o.id, o.type, o.title, o.image_path AS "imagePath", o.price, o.old_price AS "oldPrice", o.currency,
    to_char(o.expires_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "expiresAt", o.expired, o.sold_out AS "soldOut",
    o.rating_count AS "ratingCount", o.rating_sum AS "ratingSum", o.category_id AS "categoryId",
    o.city_id AS "cityId", o.vendor_id AS "vendorId", o.vendor_name AS "vendorName"`;

export const averageRating = ({ ratingSum, ratingCount }) => (ratingCount > 0 ? ratingSum / ratingCount : 0);

export const presentCard = (settings, offer) => ({
    id: offer.id,
    type: offer.type,
    title: offer.title,
    imageUrl: cardUrl(settings, offer.imagePath),
    price: toDecimal(offer.price, offer.currency),
    oldPrice: offer.oldPrice === null ? null : toDecimal(offer.oldPrice, offer.currency),
    currency: offer.currency,
    expiresAt: offer.expiresAt,
    expired: offer.expired,
    soldOut: offer.soldOut,
    ratingAvg: averageRating(offer),
    ratingCount: offer.ratingCount,
    categoryId: offer.categoryId,
    cityId: offer.cityId,
    vendorId: offer.vendorId,
    // The gate lets only verified vendors' offers through.
    vendor: { id: offer.vendorId, name: offer.vendorName, verified: true },
});
