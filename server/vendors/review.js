import { checksRepeatedBy, profileProblems, VENDOR_CHECKS } from '@townpick/rules';
import { assignmentsOf, sql } from '../db/sql.js';
import { indexVendorOffers } from '../search/indexing.js';
import { submit } from '../trust/submissions.js';
import { pick, workingCopy } from '../trust/workingCopy.js';
import { findDuplicates } from './duplicates.js';
import { lockAndReadVendor, presentProfile, readVendor } from './reading.js';

// prettier-ignore
const PROFILE_FIELDS = [
    'name', 'categoryId', 'cityId', 'description', 'logoPath', 'coverPath', 'media',
    'phone', 'email', 'website', 'facebook', 'instagram', 'tiktok', 'address', 'lat', 'lng',
    'legalName', 'registrationNumber', 'documents',
];

export const submitProfile = (db, vendorId) =>
    db.transaction(async (tx) => {
        const vendor = await lockAndReadVendor(tx, vendorId);
        const snapshot = pick(workingCopy(vendor), PROFILE_FIELDS);
        const changedFields = Object.keys(vendor.changes);
        const checks = vendor.verified ? checksRepeatedBy(changedFields) : VENDOR_CHECKS;
        return submit(
            tx,
            {
                subject: 'vendor',
                subjectId: vendorId,
                vendorId,
                isEdit: vendor.verified,
                snapshot,
                changedFields,
                checks,
            },
            profileProblems(snapshot),
        );
    });

export async function describeProfileSubmission({ db, settings }, { vendorId, snapshot }) {
    const approved = await readVendor(db, vendorId);
    const sent = { ...approved, ...snapshot };
    return {
        profile: {
            before: approved.name && presentProfile(settings, approved),
            after: presentProfile(settings, sent),
            duplicates: await findDuplicates(db, sent),
        },
    };
}

export async function verifyProfile(tx, { vendorId, checks, decidedAt }, changes) {
    const checkedNow = Object.fromEntries(checks.map((check) => [check, decidedAt]));
    await tx.run(sql`
        UPDATE vendors
        SET ${assignmentsOf({ ...changes, media: JSON.stringify(changes.media), verified: true, changes: {} })},
            checks = checks || ${checkedNow}
        WHERE id = ${vendorId}`);
    if (changes.name) await indexVendorOffers(tx, vendorId);
}
