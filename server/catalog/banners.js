import { toDecimal } from '@townpick/rules';
import { sql, when } from '../db/sql.js';
import { fullUrl } from '../media/urls.js';
import { placesCoveredBy } from './cities.js';

export const bannersIn = (cityId) => sql`
    SELECT b.id, b.headline, b.active, b.sort, b.image_path AS "imagePath", b.offer_id AS "offerId",
        b.city_id AS "cityId", o.title, o.vendor_name AS "vendorName", o.price, o.currency
    FROM banners b LEFT JOIN LATERAL (SELECT * FROM offers_on_sale WHERE id = b.offer_id LIMIT 1) o ON true
    WHERE b.active AND (b.offer_id IS NULL OR o.id IS NOT NULL)
        ${when(cityId, sql`AND (b.city_id IS NULL OR b.city_id = ANY (${placesCoveredBy(cityId)}))`)}
    ORDER BY b.sort, b.id`;

export const presentBanner = (settings, { title, vendorName, price, currency, ...banner }) => ({
    imageUrl: fullUrl(settings, banner.imagePath),
    offer: banner.offerId && { title, vendorName, price: toDecimal(price, currency), currency },
    ...banner,
});

export const listBanners = async ({ db, settings }, cityId) =>
    (await db.all(bannersIn(cityId))).map((banner) => presentBanner(settings, banner));
