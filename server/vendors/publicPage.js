import { averageRating } from '../catalog/cards.js';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { pick } from '../trust/workingCopy.js';
import { presentProfile } from './reading.js';

/** Only approval writes the name of the vendor `v`, and only deleting its account erases it. */
export const HAS_PUBLIC_PAGE = sql`v.name IS NOT NULL`;

const BARE_PAGE = ['id', 'name', 'logoUrl', 'address', 'phone', 'email'];

/** Archived offers count too, so that a vendor cannot shed poor reviews. */
export async function ratingOf(db, vendorId) {
    const totals = await db.one(sql`
        SELECT coalesce(sum(rating_count), 0) AS rating_count, sum(rating_sum) AS rating_sum
        FROM offers WHERE vendor_id = ${vendorId}`);
    return { ratingAvg: averageRating(totals), ratingCount: totals.ratingCount };
}

export async function getVendorPage({ db, settings }, vendorId) {
    const vendor = await db.one(sql`
        SELECT v.*, category.name AS category_name, city.label AS city_name
        FROM vendors v JOIN categories category ON category.id = v.category_id JOIN cities city ON city.id = v.city_id
        WHERE v.id = ${vendorId} AND ${HAS_PUBLIC_PAGE}`);
    if (!vendor) throw notFound('This business is not on Townpick.');
    const page = presentProfile(settings, vendor);
    if (!vendor.verified || vendor.status === 'suspended')
        return { ...pick(page, BARE_PAGE), verified: false, media: [] };
    return { ...page, ...(await ratingOf(db, vendorId)) };
}
