import { sql } from '../db/sql.js';

// Typographic dashes are named because not every database locale counts them as punctuation.
const SEPARATORS = '[[:space:][:punct:]\u2010-\u2015\u2212]';
// Some write the zero that callers from abroad leave out: +44 (0) 20.
const NOT_DIALLED = '[(]0[)]|[^0-9]';

/** A registration number, however it was spaced. */
export const bareNumber = (text) => sql`upper(regexp_replace(${text}, ${SEPARATORS}, '', 'g'))`;

const bareDigits = (text) => sql`nullif(ltrim(regexp_replace(${text}, ${NOT_DIALLED}, '', 'g'), '0'), '')`;

// One of two phones may leave out the country code that the other has.
const samePhone = (a, b) =>
    sql`(${bareDigits(a)} LIKE '%' || ${bareDigits(b)} OR ${bareDigits(b)} LIKE '%' || ${bareDigits(a)})`;

// What was once sent in counts too, or an applicant who was turned away could edit the warning away.
const CLAIMS = sql`
    SELECT id AS vendor_id, registration_number, phone FROM vendors
    UNION SELECT id, changes ->> 'registrationNumber', changes ->> 'phone' FROM vendors
    UNION SELECT vendor_id, snapshot ->> 'registrationNumber', snapshot ->> 'phone' FROM submissions
        WHERE subject = 'vendor'`;

/** Other vendors, in any state, that have or have applied with this registration number or phone. */
export const findDuplicates = (db, { id, registrationNumber, phone }) =>
    db.all(sql`
        WITH claims AS (${CLAIMS}), matches AS (
            SELECT vendor_id, 'registrationNumber' AS field FROM claims
            WHERE ${bareNumber(sql`registration_number`)} = ${bareNumber(registrationNumber)}
            UNION SELECT vendor_id, 'phone' FROM claims WHERE ${samePhone(sql`phone`, phone)})
        SELECT v.id, coalesce(v.name, v.changes ->> 'name') AS name, standing.state, found.same
        FROM (SELECT vendor_id, array_agg(field ORDER BY field DESC) AS same FROM matches GROUP BY vendor_id) found
        JOIN vendor_standings standing USING (vendor_id)
        JOIN vendors v ON v.id = vendor_id
        WHERE v.id <> ${id}
        ORDER BY v.created_at LIMIT 20`);
