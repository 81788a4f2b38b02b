import { offerIsGone } from '../catalog/offers.js';
import { mapPage, pageOf } from '../db/page.js';
import { sql, valuesOf } from '../db/sql.js';
import { notAllowed, notFound } from '../http/errors.js';

/** "Ana Sofia Ribeiro" shows as "Ana R.". Anything like an e-mail address is left out. */
function publicName(fullName) {
    const [first, ...others] = fullName.split(/\s+/).filter((word) => !word.includes('@'));
    if (!first) return 'A shopper';
    return others.length > 0 ? `${first} ${[...others.at(-1)][0].toUpperCase()}.` : first;
}

const REVIEWS = sql`SELECT r.*, u.full_name FROM reviews r JOIN users u ON u.id = r.user_id`;

const present = (review) => ({ author: publicName(review.fullName), ...review });

export async function listReviews(db, offerId, paging) {
    if (!(await db.one(sql`SELECT id FROM public_offers WHERE id = ${offerId}`))) throw offerIsGone();
    const rows = sql`${REVIEWS} WHERE r.offer_id = ${offerId}`;
    return mapPage(await pageOf(db, rows, { by: ['created_at', 'id'], descending: true }, paging), present);
}

export async function findReview(db, reviewId) {
    const review = await db.one(sql`${REVIEWS} WHERE r.id = ${reviewId}`);
    return review ? present(review) : null;
}

/** A shopper's own review stays theirs whatever becomes of the offer, so this skips the gate. */
export async function findMyReview(db, userId, offerId) {
    const review = await db.one(sql`${REVIEWS} WHERE r.user_id = ${userId} AND r.offer_id = ${offerId}`);
    return review ? present(review) : null;
}

export async function saveReview(db, userId, offerId, { stars, comment }) {
    const completed = await db.one(sql`
        SELECT id FROM bookings WHERE user_id = ${userId} AND offer_id = ${offerId} AND status = 'completed' LIMIT 1`);
    if (!completed) throw notAllowed('Not allowed: you can rate an offer once your booking is completed.');
    await db.run(sql`
        INSERT INTO reviews ${valuesOf({ userId, offerId, stars, comment })}
        ON CONFLICT (user_id, offer_id) DO UPDATE SET stars = excluded.stars, comment = excluded.comment`);
    return findMyReview(db, userId, offerId);
}

export async function deleteMyReview(db, userId, offerId) {
    const deleted = await db.one(
        sql`DELETE FROM reviews WHERE user_id = ${userId} AND offer_id = ${offerId} RETURNING id`,
    );
    if (!deleted) throw notFound('You have not reviewed this offer.');
}
