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

export const removeReview = (db, adminId, reviewId, reason) =>
    db.transaction(async (tx) => {
        await upholdReports(tx, reviewId);
        const review = await tx.one(sql`
            DELETE FROM reviews r USING offers o WHERE r.id = ${reviewId} AND o.id = r.offer_id
            RETURNING r.offer_id AS subject_id, o.vendor_id`);
        if (!review) throw notFound('This review is no longer there.');
        await recordDecision(tx, { adminId, ...review, action: 'review_removed', reason });
    });
