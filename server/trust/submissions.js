import { isDeepStrictEqual } from 'node:util';
import { sql, valuesOf } from '../db/sql.js';
import { conflict, invalid } from '../http/errors.js';

/** Joins a vendor's or an offer's newest submission, for `reviewStateOf`. */
export const newestSubmission = (subjectId) => sql`
    LEFT JOIN LATERAL (
        SELECT id AS submission_id, status AS submission_status, reason AS decline_reason, created_at AS sent_at,
            (SELECT jsonb_object_agg(field, snapshot -> field) FROM unnest(changed_fields) field) AS sent_changes
        FROM submissions WHERE subject_id = ${subjectId} ORDER BY created_at DESC LIMIT 1
    ) submission ON true`;

/** Where a row stands with review. `isLive` says whether an approved version of it is in force. */
export function reviewStateOf(row, isLive) {
    const {
        changes,
        sentChanges,
        submissionId,
        submissionStatus: status,
        declineReason: reason,
        sentAt,
    } = row;
    if (isLive && Object.keys(changes).length === 0) return { status: 'approved' };
    if (!['pending', 'declined'].includes(status)) return { status: 'unsent' };
    // What was declined has been edited since. The reason stays, to correct it by.
    if (!isDeepStrictEqual(changes, sentChanges ?? {})) return { status: 'unsent', reason };
    return { status, submissionId, reason, sentAt };
}

export const withdrawSubmission = (tx, subjectId) =>
    tx.run(sql`
        UPDATE submissions SET status = 'withdrawn', decided_at = now()
        WHERE subject_id = ${subjectId} AND status = 'pending'`);

/** Why nothing of this subject can be sent or approved for the vendor now, or null. */
export function reviewBlock(subject, { status, verified }) {
    if (status === 'suspended') return 'This business is suspended, so nothing of theirs can be reviewed.';
    if (subject === 'offer' && !verified) return 'Offers can be reviewed once the business is verified.';
    return null;
}

export async function checkReviewIsOpen(tx, { subject, vendorId }) {
    const vendor = await tx.one(sql`SELECT status, verified FROM vendors WHERE id = ${vendorId}`);
    const block = reviewBlock(subject, vendor);
    if (block) throw conflict('review_blocked', block);
}

/** Sends a locked row for review, unless it has `problems`. Sending it twice gives the same submission. */
export async function submit(tx, submission, problems) {
    await checkReviewIsOpen(tx, submission);
    const pending = await tx.one(
        sql`SELECT * FROM submissions WHERE subject_id = ${submission.subjectId} AND status = 'pending'`,
    );
    if (pending) return pending;
    if (Object.keys(problems).length > 0) throw invalid(problems, 'incomplete');
    if (submission.isEdit && submission.changedFields.length === 0) {
        throw conflict('nothing_to_review', 'Nothing has changed that needs a review.');
    }
    return tx.one(sql`INSERT INTO submissions ${valuesOf(submission)} RETURNING *`);
}
