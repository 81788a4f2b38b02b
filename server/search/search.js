import { CURRENCIES } from '@townpick/rules';
import { CARD_COLUMNS, presentCard } from '../catalog/cards.js';
import { withinLocation } from '../catalog/cities.js';
import { mapPage, pageOf } from '../db/page.js';
import { sql, when } from '../db/sql.js';
import { usableMethods } from '../payments/provider.js';
import { cityTerm } from './indexing.js';
import { correctionsOf } from './typos.js';
import { finishedWords, queryWords } from './words.js';

const NO_MATCHES = { items: [], nextCursor: null, total: 0, totalIsCapped: false };

const ORDERS = {
    relevance: { by: ['rank', 'published_at', 'id'], descending: true },
    newest: { by: ['published_at', 'id'], descending: true },
    price: { by: ['currency', 'price', 'id'] },
};

const UNUSUAL_DIGITS = JSON.stringify(
    Object.fromEntries(
        CURRENCIES.filter(({ digits }) => digits !== 2).map(({ code, digits }) => [code, digits]),
    ),
);
const SHOWN_PRICE = sql`o.price / 10::numeric ^ coalesce((${UNUSUAL_DIGITS}::jsonb -> o.currency)::integer, 2)`;

const conditionsOf = (context, filters) => sql`
    ${withinLocation(filters.cityId)}
    ${when(filters.categoryId, sql`AND o.category_id = ${filters.categoryId}`)}
    ${when(filters.vendorId, sql`AND o.vendor_id = ${filters.vendorId}`)}
    ${when(filters.type, sql`AND o.type = ${filters.type}`)}
    ${when(filters.minPrice, sql`AND ${SHOWN_PRICE} >= ${filters.minPrice}`)}
    ${when(filters.maxPrice, sql`AND ${SHOWN_PRICE} <= ${filters.maxPrice}`)}
    ${when(filters.topRated, sql`AND o.rating_count > 0 AND o.rating_sum >= 4 * o.rating_count`)}
    ${when(filters.payment.length > 0, sql`AND o.payment_methods && ${usableMethods(context, filters.payment)}`)}
    ${when(filters.hideExpired, sql`AND NOT o.expired`)}`;

const ALL_OFFERS = sql`SELECT ${CARD_COLUMNS}, o.published_at FROM public_offers o WHERE true`;

/**
 * Offers that have every term of at least one reading. The weights run from description to title, too
 * far apart for many matches in one field to outweigh one in the next.
 */
function offersMatching(readings, { cityId }) {
    const required = readings.map((terms) => terms.join(' & ')).join(' | ');
    const ranked = readings.flat().join(' | ');
    return sql`
        SELECT ${CARD_COLUMNS}, o.published_at,
            (ts_rank('{0, 0.0001, 0.01, 1}', w.words, ${ranked}::tsquery) * 1e6)::integer AS rank
        FROM public_offers o JOIN offer_words w ON w.offer_id = o.id
        WHERE w.words @@ (${required}::tsquery ${when(cityId, sql`&& ${cityTerm(cityId)}`)})`;
}

export async function searchOffers(context, { q, sort, cursor, limit, ...filters }) {
    const { db, settings } = context;
    const order = ORDERS[!q && sort === 'relevance' ? 'newest' : sort];

    async function pageFrom(offers, paging = { cursor, limit }) {
        const page = await pageOf(
            db,
            sql`${offers} ${conditionsOf(context, filters)}`,
            { counted: true, ...order },
            paging,
        );
        return mapPage(page, (offer) => presentCard(settings, offer));
    }

    if (!q) return pageFrom(ALL_OFFERS);
    const words = queryWords(q);
    if (words.length === 0) return NO_MATCHES;

    const finished = finishedWords(q);
    const termFor = (word) => (finished.includes(word) ? `'${word}'` : `'${word}':*`);

    const asTyped = offersMatching([words.map(termFor)], filters);
    const page = await pageFrom(asTyped);
    if (page.items.length > 0) return page;
    // A later page can be empty although earlier ones matched.
    if (cursor && (await pageFrom(asTyped, { limit: 1 })).items.length > 0) return page;

    const corrections = await correctionsOf(db, words);
    if (corrections.length === 0) return page;
    return pageFrom(
        offersMatching(
            corrections.map(({ corrected, others }) => [`'${corrected}':A`, ...others.map(termFor)]),
            filters,
        ),
    );
}
