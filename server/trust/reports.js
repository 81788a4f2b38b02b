import { sql, valuesOf } from '../db/sql.js';
import { conflict, notFound } from '../http/errors.js';
import { enqueue } from '../jobs/queue.js';
import { cardUrl } from '../media/urls.js';
import { findReview } from '../reviews/reviews.js';
import { presentVendorSummary } from '../vendors/directory.js';
import { HAS_PUBLIC_PAGE } from '../vendors/publicPage.js';
import { readVendor } from '../vendors/reading.js';
import { recordDecision } from './history.js';

// Only what a shopper can see can be reported.
const VISIBLE = {
    offer: (id) => sql`SELECT vendor_id, id AS offer_id FROM public_offers WHERE id = ${id}`,
    vendor: (id) => sql`SELECT id AS vendor_id FROM vendors v WHERE id = ${id} AND ${HAS_PUBLIC_PAGE}`,
    review: (id) => sql`
        SELECT o.vendor_id, r.offer_id, r.id AS review_id
        FROM reviews r JOIN public_offers o ON o.id = r.offer_id WHERE r.id = ${id}`,
};

export async function fileReport(db, reporterId, { subject, subjectId, reason }) {
    const about = await db.one(VISIBLE[subject](subjectId));
    if (!about) throw notFound(`This ${subject} is no longer there.`);
    const report = await db.one(sql`
        INSERT INTO reports ${valuesOf({ reporterId, subject, reason, ...about })} ON CONFLICT DO NOTHING RETURNING *`);
    if (!report)
        throw conflict('already_reported', 'You have reported this already. We will e-mail you the outcome.');
    return report;
}

async function readReport(db, reportId) {
    const report = await db.one(sql`
        SELECT r.*, u.full_name AS reporter_name, o.title, o.image_path, o.status AS offer_status
        FROM reports r JOIN users u ON u.id = r.reporter_id LEFT JOIN offers o ON o.id = r.offer_id
        WHERE r.id = ${reportId}`);
    if (!report) throw notFound('This report is no longer there.');
    return report;
}

export async function getReport({ db, settings }, reportId) {
    const { offerId, title, imagePath, offerStatus, ...report } = await readReport(db, reportId);
    return {
        ...report,
        vendor: presentVendorSummary(settings, await readVendor(db, report.vendorId)),
        offer: offerId && { id: offerId, title, imageUrl: cardUrl(settings, imagePath), status: offerStatus },
        review: await findReview(db, report.reviewId),
    };
}

async function closeReports(tx, condition, status) {
    const reports = await tx.all(
        sql`UPDATE reports SET status = ${status} WHERE status = 'open' AND ${condition} RETURNING *`,
    );
    for (const { reporterId, subject, vendorId, offerId } of reports) {
        await enqueue(tx, 'mailReportOutcome', { reporterId, subject, status, vendorId, offerId });
    }
    return reports;
}

/** Acting on a vendor, an offer or a review answers every open report about it. */
export const upholdReports = (tx, subjectId) => closeReports(tx, sql`subject_id = ${subjectId}`, 'upheld');

export const dismissReport = (db, adminId, reportId) =>
    db.transaction(async (tx) => {
        const { vendorId, offerId } = await readReport(tx, reportId);
        const [report] = await closeReports(tx, sql`id = ${reportId}`, 'dismissed');
        if (!report) throw conflict('report_closed', 'This report has been answered already.');
        await recordDecision(tx, {
            adminId,
            vendorId,
            subjectId: offerId ?? vendorId,
            action: 'report_dismissed',
        });
        return report;
    });
