import { sql } from '../db/sql.js';
import { offerIsGone } from './offers.js';
import { openSlots } from './schedule.js';

/** The offer's open slots in a range of days, each with the places that can still be booked. */
export async function slotsWithPlaces(db, offer, { from, to }) {
    const rows = await db.all(sql`
        SELECT date, time, sum(units) AS people FROM taken_places
        WHERE offer_id = ${offer.id} AND date BETWEEN ${from} AND ${to} GROUP BY date, time`);
    const taken = new Map(rows.map(({ date, time, people }) => [date + time, people]));
    return openSlots(offer, { from, to }, Date.now()).map(({ capacity, ...slot }) => {
        const free = Math.max(0, capacity - (taken.get(slot.date + slot.time) ?? 0));
        return { remaining: Math.min(free, offer.stock ?? free), ...slot };
    });
}

export async function getAvailability(db, offerId, range) {
    const offer = await db.one(sql`
        SELECT id, type, slots, first_day, closed_dates, time_zone, expires_at, stock
        FROM public_offers WHERE id = ${offerId}`);
    if (!offer) throw offerIsGone();
    return offer.type === 'service' ? slotsWithPlaces(db, offer, range) : [];
}
