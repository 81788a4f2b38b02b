import { DateTime } from 'luxon';

const DAY_MS = 24 * 60 * 60 * 1000;

const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A day's last millisecond in a zone, so that it still shows as that day there. */
export const endOfDay = (day, zone) => DateTime.fromISO(day, { zone }).endOf('day').toJSDate().toISOString();

export const dayOf = (instant, zone) => instant && DateTime.fromISO(instant, { zone }).toISODate();

/** A weekly slot on one date, or nothing where a clock change skips its start. */
function occurrence({ start, end, capacity }, date, zone) {
    const starts = DateTime.fromISO(`${date}T${start}`, { zone });
    if (!starts.toISO().startsWith(`${date}T${start}`)) return [];
    const ends = DateTime.fromISO(`${end < start ? addDays(date, 1) : date}T${end}`, { zone });
    return {
        date,
        time: start,
        endTime: end,
        startsAt: starts.toJSDate().toISOString(),
        endsAt: ends.toJSDate().toISOString(),
        capacity,
    };
}

/** The offer's slots from one day to another, inclusive, that are open for booking at `now`. */
export function openSlots(offer, { from, to }, now) {
    const slots = offer.slots.toSorted((a, b) => a.start.localeCompare(b.start));
    const slotsOn = (date) => slots.filter(({ weekday }) => weekday === new Date(date).getUTCDay());
    return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset))
        .filter((date) => date >= (offer.firstDay ?? date) && !offer.closedDates.includes(date))
        .flatMap((date) => slotsOn(date).flatMap((slot) => occurrence(slot, date, offer.timeZone)))
        .filter(({ startsAt }) => Date.parse(startsAt) > now && startsAt < offer.expiresAt);
}
