import { mapPage, pageOf } from '../db/page.js';
import { sql, when } from '../db/sql.js';
import { cardUrl } from '../media/urls.js';
import { indexWords, queryWords } from '../search/words.js';
import { reviewStateOf } from '../trust/submissions.js';
import { workingCopy } from '../trust/workingCopy.js';
import { bareNumber } from './duplicates.js';
import { VENDOR_ROWS } from './reading.js';

/** The words that an admin can find a vendor by, in any of these versions of its profile. */
export const directoryWords = (...versions) =>
    indexWords(versions.flatMap(({ name, legalName }) => [name, legalName]).join(' '));

export function presentVendorSummary(settings, vendor) {
    const shown = vendor.name ? vendor : workingCopy(vendor);
    return {
        ...shown,
        logoUrl: cardUrl(settings, shown.logoPath),
        review: reviewStateOf(vendor, vendor.verified),
    };
}

/** The starts of words in a vendor's names, or any part of its registration number. */
function matches(typed) {
    const starts = queryWords(typed).map((word) => `'${word}':*`);
    const isIn = (number) => sql`strpos(${bareNumber(number)}, ${bareNumber(typed)}) > 0`;
    const byNumber = sql`OR ${isIn(sql`v.registration_number`)} OR ${isIn(sql`v.changes ->> 'registrationNumber'`)}`;
    return sql`(array_to_tsvector(v.directory_words) @@ ${starts.join(' & ')}::tsquery
        ${when(/\d/.test(typed), byNumber)})`;
}

export async function listVendors({ db, settings }, { q = '', state, ...paging }) {
    const rows = sql`${VENDOR_ROWS}
        ${when(state, sql`AND standing.state = ${state}`)}
        ${when(q, sql`AND ${matches(q)}`)}`;
    const page = await pageOf(
        db,
        rows,
        { by: ['created_at', 'id'], descending: true, counted: true },
        paging,
    );
    return mapPage(page, (vendor) => presentVendorSummary(settings, vendor));
}
