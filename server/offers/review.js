import { OFFER_CHECKS, offerProblems, PAYMENT_METHODS } from '@townpick/rules';
import { assignmentsOf, sql } from '../db/sql.js';
import { usableMethods } from '../payments/provider.js';
import { indexOffer } from '../search/indexing.js';
import { submit } from '../trust/submissions.js';
import { pick } from '../trust/workingCopy.js';
import { lockAndReadOwnOffer, presentPrices, presentVersion, readOwnOffer, workingOffer } from './reading.js';

// prettier-ignore
export const REVIEWED_FIELDS = [
    'type', 'title', 'description', 'categoryId', 'cityId', 'media',
    'price', 'oldPrice', 'deliveryFee', 'paymentMethods', 'partialPercent', 'expiresAt',
];

export const submitOffer = (context, vendorId, offerId) =>
    context.db.transaction(async (tx) => {
        const offer = await lockAndReadOwnOffer(tx, vendorId, offerId);
        const working = workingOffer(offer);
        return submit(
            tx,
            {
                subject: 'offer',
                subjectId: offerId,
                vendorId,
                isEdit: offer.status === 'published',
                snapshot: pick(working, [...REVIEWED_FIELDS, 'currency', 'timeZone']),
                changedFields: Object.keys(offer.changes),
                checks: OFFER_CHECKS,
            },
            offerProblems(working, {
                usableMethods: usableMethods(context, PAYMENT_METHODS),
                now: Date.now(),
            }),
        );
    });

async function earlierPrices(db, offerId) {
    const approvals = await db.all(sql`
        SELECT snapshot, decided_at FROM submissions
        WHERE subject_id = ${offerId} AND status = 'approved' AND changed_fields && '{price,oldPrice}'
        ORDER BY created_at DESC LIMIT 10`);
    return approvals.map(({ snapshot, decidedAt }) => ({
        ...presentPrices(snapshot),
        approvedAt: decidedAt,
    }));
}

export async function describeOfferSubmission({ db, settings }, { vendorId, subjectId, snapshot }, changes) {
    const approved = await readOwnOffer(db, vendorId, subjectId);
    return {
        offer: {
            before: approved.publishedAt && presentVersion(settings, approved),
            after: presentVersion(settings, {
                ...approved,
                ...changes,
                ...pick(snapshot, ['currency', 'timeZone']),
            }),
            earlierPrices: await earlierPrices(db, subjectId),
        },
    };
}

/** Writes only the reviewed fields that changed, so it cannot undo a sale or an instant edit. */
export async function publishOffer(tx, { subjectId }, changes) {
    await tx.run(sql`
        UPDATE offers
        SET ${assignmentsOf({ ...changes, media: JSON.stringify(changes.media), status: 'published', changes: {} })},
            published_at = coalesce(published_at, now())
        WHERE id = ${subjectId}`);
    await indexOffer(tx, subjectId);
}
