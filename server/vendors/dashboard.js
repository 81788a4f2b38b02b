import { PAYMENT_METHODS } from '@townpick/rules';
import { sql } from '../db/sql.js';
import { usableMethods } from '../payments/provider.js';
import { ratingOf } from './publicPage.js';

export async function getDashboard(context, vendorId) {
    const { db } = context;
    const counts = await db.one(sql`
        SELECT count(*) FILTER (WHERE status = 'pending') AS to_confirm,
            min(created_at) FILTER (WHERE status = 'pending') AS waiting_since,
            count(*) FILTER (WHERE status = 'confirmed') AS confirmed,
            (SELECT count(*) FROM public_offers WHERE vendor_id = ${vendorId} AND NOT expired) AS live_offers,
            (SELECT count(*) FROM queue WHERE vendor_id = ${vendorId} AND kind = 'offers') AS offers_in_review,
            EXISTS (SELECT FROM offers WHERE vendor_id = ${vendorId} AND published_at IS NOT NULL) AS has_published
        FROM bookings WHERE vendor_id = ${vendorId} AND status IN ('pending', 'confirmed')`);
    return {
        ...counts,
        ...(await ratingOf(db, vendorId)),
        availablePaymentMethods: usableMethods(context, PAYMENT_METHODS),
    };
}
