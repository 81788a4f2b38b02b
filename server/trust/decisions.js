import { lockVendor } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { conflict, invalid, notFound } from '../http/errors.js';
import { describeOfferSubmission, publishOffer } from '../offers/review.js';
import { readVendor } from '../vendors/reading.js';
import { describeProfileSubmission, verifyProfile } from '../vendors/review.js';
import { presentVendorSummary } from '../vendors/directory.js';
import { recordDecision } from './history.js';
import { checkReviewIsOpen, reviewBlock } from './submissions.js';
import { pick } from './workingCopy.js';

// All that differs between verifying a vendor and curating an offer.
const SUBJECTS = {
    vendor: { apply: verifyProfile, describe: describeProfileSubmission },
    offer: { apply: publishOffer, describe: describeOfferSubmission },
};

const changesIn = ({ snapshot, changedFields }) => pick(snapshot, changedFields);

async function readSubmission(db, submissionId) {
    const submission = await db.one(sql`SELECT * FROM submissions WHERE id = ${submissionId}`);
    if (!submission) throw notFound('We could not find that submission.');
    return submission;
}

/** A submission with all that an admin needs to decide on it. */
export async function getSubmission(context, submissionId) {
    const submission = await readSubmission(context.db, submissionId);
    const vendor = await readVendor(context.db, submission.vendorId);
    return {
        ...submission,
        blocked: reviewBlock(submission.subject, vendor),
        vendor: presentVendorSummary(context.settings, vendor),
        ...(await SUBJECTS[submission.subject].describe(context, submission, changesIn(submission))),
    };
}

/** Closes a pending submission and records it. Of two admins deciding at once, the second is refused. */
async function decide(tx, adminId, submissionId, { status, reason }) {
    const { vendorId, subject, subjectId, isEdit, checks } = await readSubmission(tx, submissionId);
    await lockVendor(tx, vendorId);
    const decided = await tx.one(sql`
        UPDATE submissions SET status = ${status}, reason = ${reason}, decided_at = now()
        WHERE id = ${submissionId} AND status = 'pending' RETURNING *`);
    if (!decided)
        throw conflict('stale_submission', 'This was changed or decided while you were looking at it.');
    await recordDecision(tx, {
        adminId,
        vendorId,
        subjectId,
        action: `${subject}${isEdit ? '_edit' : ''}_${status}`,
        checks: status === 'approved' ? checks : [],
        reason,
    });
    return decided;
}

export const approveSubmission = (db, adminId, submissionId, ticked) =>
    db.transaction(async (tx) => {
        const submission = await decide(tx, adminId, submissionId, { status: 'approved' });
        await checkReviewIsOpen(tx, submission);
        const missing = submission.checks.filter((check) => !ticked.includes(check));
        if (missing.length > 0)
            throw invalid({ checks: `Tick every check first. Still to do: ${missing.join(', ')}.` });
        await SUBJECTS[submission.subject].apply(tx, submission, changesIn(submission));
        return submission;
    });

export const declineSubmission = (db, adminId, submissionId, reason) =>
    db.transaction((tx) => decide(tx, adminId, submissionId, { status: 'declined', reason }));
