import { lockVendor } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { fullUrl, presentGallery } from '../media/urls.js';
import { newestSubmission, reviewStateOf } from '../trust/submissions.js';
import { workingCopy } from '../trust/workingCopy.js';

/** The vendors `v` as owners and admins see them. A deleted account's vendor is left out. */
export const VENDOR_ROWS = sql`
    SELECT v.*, standing.state, standing.reason, standing.decided_at, standing.decision_id, submission.*,
        (SELECT count(*) FROM reports WHERE vendor_id = v.id AND status = 'open') AS open_reports
    FROM vendors v JOIN vendor_standings standing ON standing.vendor_id = v.id ${newestSubmission(sql`v.id`)}
    WHERE v.owner_id IS NOT NULL`;

export async function readVendor(db, vendorId) {
    const vendor = await db.one(sql`${VENDOR_ROWS} AND v.id = ${vendorId}`);
    if (!vendor) throw notFound('We could not find that business.');
    return vendor;
}

export async function lockAndReadVendor(tx, vendorId) {
    await lockVendor(tx, vendorId);
    return readVendor(tx, vendorId);
}

export const presentProfile = (settings, profile) => ({
    ...profile,
    logoUrl: fullUrl(settings, profile.logoPath),
    coverUrl: fullUrl(settings, profile.coverPath),
    media: presentGallery(settings, profile.media),
    documents: profile.documents.map((path) => fullUrl(settings, path)),
});

/** The working copy of a profile, with where the vendor stands. */
export async function getVendor({ db, settings }, vendorId) {
    const vendor = await readVendor(db, vendorId);
    const appeal = await db.one(sql`SELECT * FROM appeals WHERE suspension_id = ${vendor.decisionId}`);
    return {
        ...presentProfile(settings, workingCopy(vendor)),
        review: reviewStateOf(vendor, vendor.verified),
        appeal: appeal ?? null,
    };
}
