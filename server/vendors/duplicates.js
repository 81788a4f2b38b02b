import { sql } from '../db/sql.js';

const bareNumber = (text) => sql`upper(regexp_replace(${text}, '[[:space:][:punct:]]', '', 'g'))`;
const bareDigits = (text) => sql`nullif(ltrim(regexp_replace(${text}, '[^0-9]', '', 'g'), '0'), '')`;

// One of two phones may leave out the country code that the other has.
const samePhone = (a, b) =>
    sql`(${bareDigits(a)} LIKE '%' || ${bareDigits(b)} OR ${bareDigits(b)} LIKE '%' || ${bareDigits(a)})`;

/** Other vendors, in any state, that have or have applied with this registration number or phone. */
export const findDuplicates = (db, { id, registrationNumber, phone }) =>
    db.all(sql`
        SELECT v.id, coalesce(v.name, v.changes ->> 'name') AS name, standing.state, found.same
        FROM vendors v
        JOIN vendor_standings standing ON standing.vendor_id = v.id,
        LATERAL (SELECT array_remove(ARRAY[
            CASE WHEN ${bareNumber(registrationNumber)}
                IN (${bareNumber(sql`v.registration_number`)}, ${bareNumber(sql`v.changes ->> 'registrationNumber'`)})
                THEN 'registrationNumber' END,
            CASE WHEN ${samePhone(phone, sql`v.phone`)} OR ${samePhone(phone, sql`v.changes ->> 'phone'`)}
                THEN 'phone' END
        ], NULL) AS same) found
        WHERE v.id <> ${id} AND cardinality(found.same) > 0
        ORDER BY v.created_at LIMIT 20`);
