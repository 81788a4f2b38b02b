import { lockOffer } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { conflict, notFound } from '../http/errors.js';
import { archiveLockedOffer } from '../offers/editing.js';
import { recordDecision } from './history.js';
import { upholdReports } from './reports.js';

export const takeDownOffer = (db, adminId, offerId, reason) =>
    db.transaction(async (tx) => {
        await lockOffer(tx, offerId);
        const offer = await tx.one(
            sql`SELECT id, vendor_id, title, status FROM offers WHERE id = ${offerId}`,
        );
        if (!offer) throw notFound('We could not find that offer.');
        if (offer.status !== 'published') throw conflict('not_live', 'This offer is not live.');
        await archiveLockedOffer(tx, offerId);
        await upholdReports(tx, offerId);
        await recordDecision(tx, {
            adminId,
            vendorId: offer.vendorId,
            subjectId: offerId,
            action: 'offer_taken_down',
            reason,
        });
        return { ...offer, status: 'archived' };
    });

const reviewIsGone = () => notFound('This review is no longer there.');

export const removeReview = (db, adminId, reviewId, reason) =>
    db.transaction(async (tx) => {
        const offer = await tx.one(sql`
            SELECT o.id, o.vendor_id FROM reviews r JOIN offers o ON o.id = r.offer_id WHERE r.id = ${reviewId}`);
        if (!offer) throw reviewIsGone();
        await lockOffer(tx, offer.id);
        await upholdReports(tx, reviewId);
        const removed = await tx.one(sql`DELETE FROM reviews WHERE id = ${reviewId} RETURNING user_id`);
        if (!removed) throw reviewIsGone();
        await recordDecision(tx, {
            adminId,
            vendorId: offer.vendorId,
            subjectId: offer.id,
            authorId: removed.userId,
            action: 'review_removed',
            reason,
        });
    });
