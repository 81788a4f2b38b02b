import { toDecimal } from '@townpick/rules';
import { sql, when } from '../db/sql.js';
import { fullUrl } from '../media/urls.js';
import { placesCoveredBy } from './cities.js';

export async function listBanners({ db, settings }, cityId) {
    const banners = await db.all(sql`
        SELECT b.*, o.title, o.vendor_name, o.price, o.currency
        FROM banners b LEFT JOIN LATERAL (SELECT * FROM offers_on_sale WHERE id = b.offer_id LIMIT 1) o ON true
        WHERE b.active AND (b.offer_id IS NULL OR o.id IS NOT NULL)
            ${when(cityId, sql`AND (b.city_id IS NULL OR b.city_id = ANY (${placesCoveredBy(cityId)}))`)}
        ORDER BY b.sort, b.id`);
    return banners.map(({ title, vendorName, price, currency, ...banner }) => ({
        ...banner,
        imageUrl: fullUrl(settings, banner.imagePath),
        offer: banner.offerId && { title, vendorName, price: toDecimal(price, currency), currency },
    }));
}
