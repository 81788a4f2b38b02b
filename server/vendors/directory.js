import { mapPage, pageOf } from '../db/page.js';
import { sql, when } from '../db/sql.js';
import { cardUrl } from '../media/urls.js';
import { indexWords, queryWords } from '../search/words.js';
import { reviewStateOf } from '../trust/submissions.js';
import { workingCopy } from '../trust/workingCopy.js';
import { VENDOR_ROWS } from './reading.js';

/** The words that an admin can find a vendor by, in any of these versions of its profile. */
export const directoryWords = (...versions) =>
    indexWords(
        versions
            .flatMap(({ name, legalName, registrationNumber }) => [
                name,
                legalName,
                registrationNumber,
                registrationNumber?.replace(/\W/g, ''),
            ])
            .join(' '),
    );

export function presentVendorSummary(settings, vendor) {
    const shown = vendor.name ? vendor : workingCopy(vendor);
    return {
        ...shown,
        logoUrl: cardUrl(settings, shown.logoPath),
        review: reviewStateOf(vendor, vendor.verified),
    };
}

export async function listVendors({ db, settings }, { q = '', state, ...paging }) {
    const typed = queryWords(q)
        .map((word) => `'${word}':*`)
        .join(' & ');
    const rows = sql`${VENDOR_ROWS}
        ${when(state, sql`AND standing.state = ${state}`)}
        ${when(q, sql`AND array_to_tsvector(v.directory_words) @@ ${typed}::tsquery`)}`;
    const page = await pageOf(
        db,
        rows,
        { by: ['created_at', 'id'], descending: true, counted: true },
        paging,
    );
    return mapPage(page, (vendor) => presentVendorSummary(settings, vendor));
}
