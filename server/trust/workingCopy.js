// A vendor or offer row holds its approved fields in columns, and what waits for approval in `changes`.
import { isDeepStrictEqual } from 'node:util';
import { withdrawSubmission } from './submissions.js';

export const pick = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));

/** The row as its vendor sees it: the approved version with their changes on top. */
export const workingCopy = (row) => ({ ...row, ...row.changes });

/**
 * The row's `changes` after these edits. If they differ from before, any pending submission is
 * withdrawn, so that an admin only ever approves what they saw. The caller holds the row's lock.
 */
export async function reviseChanges(tx, row, edits) {
    const made = Object.entries(edits).filter(([, value]) => value !== undefined);
    const merged = Object.entries({ ...row.changes, ...Object.fromEntries(made) });
    const changes = Object.fromEntries(
        merged.filter(([field, value]) => !isDeepStrictEqual(value, row[field])),
    );
    if (!isDeepStrictEqual(changes, row.changes)) await withdrawSubmission(tx, row.id);
    return changes;
}
