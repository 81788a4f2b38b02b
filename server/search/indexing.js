import { sql } from '../db/sql.js';
import { indexWords } from './words.js';

const BATCH_SIZE = 500;

// An offer's city is among its words, so that the index alone narrows a search to it. No typed word starts so.
const CITY_MARK = '@';

/** The tsquery for offers in the whole city that a place is part of. */
export const cityTerm = (cityId) =>
    sql`(SELECT quote_literal(${CITY_MARK}::text || whole_city_id)::tsquery FROM cities WHERE id = ${cityId})`;

/** Lists each word once, at the weight of the best field that has it, so repeating a word gains nothing. */
function toVector({ title, vendorName, categoryName, description, wholeCityId }) {
    const fields = Object.entries({ D: description, C: categoryName, B: vendorName, A: title });
    const weights = new Map(
        fields.flatMap(([weight, text]) => indexWords(text).map((word) => [word, weight])),
    );
    return [
        `'${CITY_MARK}${wholeCityId}'`,
        ...Array.from(weights, ([word, weight]) => `'${word}':1${weight}`),
    ].join(' ');
}

async function indexBatch(tx, offers) {
    await tx.run(sql`
        INSERT INTO offer_words
        SELECT * FROM unnest(${offers.map(({ id }) => id)}::uuid[], ${offers.map(toVector)}::tsvector[])
        ON CONFLICT (offer_id) DO UPDATE SET words = excluded.words`);
    await tx.run(sql`
        INSERT INTO title_words SELECT DISTINCT unnest(${offers.flatMap(({ title }) => indexWords(title))}::text[])
        ORDER BY 1 ON CONFLICT DO NOTHING`);
}

async function indexWhere(tx, condition) {
    const offers = await tx.all(sql`
        SELECT o.id, o.whole_city_id, o.title, o.description, v.name AS vendor_name, c.name AS category_name
        FROM offers o JOIN vendors v ON v.id = o.vendor_id JOIN categories c ON c.id = o.category_id
        WHERE o.status = 'published' AND ${condition} ORDER BY o.id`);
    for (let start = 0; start < offers.length; start += BATCH_SIZE) {
        await indexBatch(tx, offers.slice(start, start + BATCH_SIZE));
    }
}

// Call one of these in the transaction that changes an approved text which search reads.
export const indexOffer = (tx, offerId) => indexWhere(tx, sql`o.id = ${offerId}`);
export const indexVendorOffers = (tx, vendorId) => indexWhere(tx, sql`o.vendor_id = ${vendorId}`);
export const indexCategoryOffers = (tx, categoryId) => indexWhere(tx, sql`o.category_id = ${categoryId}`);
