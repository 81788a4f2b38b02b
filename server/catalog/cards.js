import { toDecimal } from '@townpick/rules';
import { sql } from '../db/sql.js';
import { cardUrl } from '../media/urls.js';

/** What a list shows of the public offer `o`. */
export const CARD_COLUMNS = sql`
    o.id, o.type, o.title, o.image_path, o.price, o.old_price, o.currency, o.expires_at, o.expired, o.sold_out,
    o.rating_count, o.rating_sum, o.category_id, o.city_id, o.vendor_id, o.vendor_name`;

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
