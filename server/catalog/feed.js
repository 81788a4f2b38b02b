import { randomUUID } from 'node:crypto';
import { asList, raw, sql, when } from '../db/sql.js';
import { bannersIn, presentBanner } from './banners.js';
import { CARD_COLUMNS, presentCard } from './cards.js';
import { CATEGORIES } from './categories.js';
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
        SELECT category_id, count(*) AS interest FROM unnest(${seen}) AS offer (id)
        JOIN offers USING (id) GROUP BY category_id ORDER BY interest DESC
    ) favourite, LATERAL (${sampleOf(sql`${cards} AND o.category_id = favourite.category_id`)}) card
    ORDER BY favourite.interest DESC ${ONE_ROW}`;

const withoutRepeats = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

export async function getFeed({ db, settings }, { cityId, viewed }, userId) {
    const seen = (viewed.length > 0 || userId) && sql`(SELECT ids FROM seen)::uuid[]`;
    const unseen = sql`${cardsOnSale(cityId)} ${when(seen, sql`AND o.id <> ALL (${seen})`)}`;
    const found = await db.one(sql`
        ${when(seen, sql`WITH seen AS (SELECT ${seenOffers(viewed, userId)} AS ids)`)}
        SELECT ${asList(bannersIn(cityId))} AS banners, ${asList(CATEGORIES)} AS categories,
            ${asList(picked(cityId))} AS picks, ${asList(newest(cityId))} AS new,
            ${asList(mostBooked(cityId))} AS popular, ${asList(sampleOf(unseen))} AS others
            ${when(seen, sql`, ${asList(inFavouriteCategories(unseen, seen))} AS favourites`)}`);

    const { favourites = [], others } = found;
    const hasSeenAll = seen && others.length === 0;
    const discover = hasSeenAll ? await db.all(sampleOf(cardsOnSale(cityId))) : [...favourites, ...others];
    const present = (cards) => cards.map((card) => presentCard(settings, card));
    return {
        banners: found.banners.map((banner) => presentBanner(settings, banner)),
        categories: found.categories,
        picks: present(found.picks),
        new: present(found.new),
        popular: present(found.popular),
        discover: present(withoutRepeats(discover).slice(0, ROW_LENGTH)),
    };
}
