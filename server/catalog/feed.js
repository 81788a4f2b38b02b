import { randomUUID } from 'node:crypto';
import { join, raw, sql, when } from '../db/sql.js';
import { listBanners } from './banners.js';
import { CARD_COLUMNS, presentCard } from './cards.js';
import { listCategories } from './categories.js';
import { withinLocation } from './cities.js';

const ROW_LENGTH = 10;
const ONE_ROW = raw(`LIMIT ${ROW_LENGTH}`);

const cardsOnSale = (cityId) =>
    sql`SELECT ${CARD_COLUMNS} FROM offers_on_sale o WHERE true ${withinLocation(cityId)}`;

const picked = (cityId) => sql`
    SELECT card.* FROM running_picks p, LATERAL (${cardsOnSale(cityId)} AND o.id = p.offer_id LIMIT 1) card
    ORDER BY p.sort, p.id ${ONE_ROW}`;

const newest = (cityId) => sql`
    ${cardsOnSale(cityId)} AND o.published_at > now() - interval '14 days'
    ORDER BY o.published_at DESC, o.id DESC ${ONE_ROW}`;

const mostBooked = (cityId) => sql`
    ${cardsOnSale(cityId)} AND o.recent_booking_count > 0
    ORDER BY o.recent_booking_count DESC, o.id DESC ${ONE_ROW}`;

/** Ids are random, so reading on from a random one samples the offers without sorting them all. */
function sampleOf(cards) {
    const start = randomUUID();
    return sql`
        (${cards} AND o.id >= ${start} ORDER BY o.id ${ONE_ROW})
        UNION ALL (${cards} AND o.id < ${start} ORDER BY o.id ${ONE_ROW}) ${ONE_ROW}`;
}

/** What the device has viewed and the account has booked, as an array of offer ids. */
const seenOffers = (viewed, userId) => sql`${viewed}::uuid[] || ARRAY(
    SELECT offer_id FROM bookings WHERE user_id = ${userId} ORDER BY happens_at DESC LIMIT 100)`;

const inFavouriteCategories = (cards, seen) => sql`
    SELECT card.* FROM (
        SELECT category_id, count(*) AS interest FROM unnest(${seen}) AS seen (id)
        JOIN offers USING (id) GROUP BY category_id ORDER BY interest DESC
    ) favourite, LATERAL (${sampleOf(sql`${cards} AND o.category_id = favourite.category_id`)}) card
    ORDER BY favourite.interest DESC ${ONE_ROW}`;

/** Reads several named lists of cards in one round trip. */
async function readLists({ db, settings }, queries) {
    const wanted = Object.entries(queries).filter(([, query]) => query);
    const selects = wanted.map(([name, query]) => sql`SELECT ${name}::text AS list, * FROM (${query}) cards`);
    const lists = Object.fromEntries(Object.keys(queries).map((name) => [name, []]));
    for (const row of await db.all(join(selects, ' UNION ALL ')))
        lists[row.list].push(presentCard(settings, row));
    return lists;
}

const withoutRepeats = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

async function readRows(context, { cityId, viewed, userId }) {
    const seen = (viewed.length > 0 || userId) && seenOffers(viewed, userId);
    const unseen = sql`${cardsOnSale(cityId)} ${when(seen, sql`AND o.id <> ALL (${seen})`)}`;
    const { favourites, others, ...rows } = await readLists(context, {
        picks: picked(cityId),
        new: newest(cityId),
        popular: mostBooked(cityId),
        favourites: seen && inFavouriteCategories(unseen, seen),
        others: sampleOf(unseen),
    });
    if (seen && others.length === 0) {
        return { ...rows, ...(await readLists(context, { discover: sampleOf(cardsOnSale(cityId)) })) };
    }
    return { ...rows, discover: withoutRepeats([...favourites, ...others]).slice(0, ROW_LENGTH) };
}

export async function getFeed(context, shopper) {
    const [banners, categories, rows] = await Promise.all([
        listBanners(context, shopper.cityId),
        listCategories(context.db),
        readRows(context, shopper),
    ]);
    return { banners, categories, ...rows };
}
