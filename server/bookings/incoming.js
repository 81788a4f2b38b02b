import { toPlainCharacters } from '@townpick/rules';
import { mapPage, pageOf } from '../db/page.js';
import { sql, when } from '../db/sql.js';
import { BOOKING_ROWS, presentBooking } from './reading.js';

/** "tp 7k4 r9x" and "7K4R9X" both find TP-7K4R9X, and so does any part of it. */
function matchesReference(typed) {
    const characters = toPlainCharacters(typed)
        .toUpperCase()
        .replace(/[\s\p{Pd}#.,]/gu, '');
    return sql`AND strpos(replace(reference, '-', ''), ${characters}) > 0`;
}

export async function listIncoming({ db, settings }, vendorId, { reference, ...paging }) {
    const rows = sql`
        SELECT *, serving_order(status, happens_at) AS turn FROM (${BOOKING_ROWS}) booking
        WHERE vendor_id = ${vendorId} ${when(reference, matchesReference(reference))}`;
    const page = await pageOf(db, rows, { by: ['turn', 'id'] }, paging);
    return mapPage(page, (booking) => presentBooking(settings, booking, 'vendor'));
}
