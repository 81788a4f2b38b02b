import { pageOf } from '../db/page.js';
import { sql, valuesOf } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { enqueue } from '../jobs/queue.js';

/** The history `h`, with the names that its ids stand for today. */
export const DECISIONS = sql`
    SELECT h.*, admin.full_name AS admin_name, coalesce(o.title, o.changes ->> 'title') AS offer_title
    FROM history h LEFT JOIN users admin ON admin.id = h.admin_id LEFT JOIN offers o ON o.id = h.subject_id`;

/** Adds `{ adminId, vendorId, subjectId, action, checks?, reason? }` to the history, and tells the vendor. */
export async function recordDecision(tx, decision) {
    const { id } = await tx.one(sql`INSERT INTO history ${valuesOf(decision)} RETURNING id`);
    await enqueue(tx, 'mailDecision', { decisionId: id });
}

/** Outlives the vendor's account. */
export async function listHistory(db, vendorId, paging) {
    const vendor = await db.one(sql`SELECT id FROM vendors WHERE id = ${vendorId}`);
    if (!vendor) throw notFound('We could not find that business.');
    return pageOf(
        db,
        sql`${DECISIONS} WHERE h.vendor_id = ${vendorId}`,
        { by: ['id'], descending: true },
        paging,
    );
}
