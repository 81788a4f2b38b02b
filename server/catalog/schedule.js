import { DateTime, Info } from 'luxon';
import { LruMap } from 'toad-cache';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A day's last millisecond in a zone, so that it still shows as that day there. */
export const endOfDay = (day, zone) => DateTime.fromISO(day, { zone }).endOf('day').toJSDate().toISOString();

export const dayOf = (instant, zone) => instant && DateTime.fromISO(instant, { zone }).toISODate();

const knownOffsets = new LruMap(10_000);

function offsetAt(zone, midnight) {
    const key = `${zone.name} ${midnight}`;
    if (knownOffsets.get(key) === undefined) knownOffsets.set(key, zone.offset(midnight));
    return knownOffsets.get(key);
}

/**
 * Reads wall-clock times on a date and the next. A time that comes twice means the first, and one that
 * is `skipped` is read as if the clocks had not changed. Looking up an offset is slow, so each time
 * has a look-up of its own only around a clock change.
 */
function clockAround(date, zone) {
    const [before, after] = [-1, 3].map((days) => offsetAt(zone, Date.parse(date) + days * DAY_MS));
    return (day, time) => {
        const instantAt = (offset) => Date.parse(`${day}T${time}Z`) - offset * MINUTE_MS;
        const fits = (offset) => before === after || zone.offset(instantAt(offset)) === offset;
        const offset = [before, after].find(fits);
        return {
            instant: new Date(instantAt(offset ?? before)).toISOString(),
            skipped: offset === undefined,
        };
    };
}

/** Weekly slots on one date, less any whose start a clock change skips. */
function occurrences(slots, date, zone) {
    if (slots.length === 0) return [];
    const readClock = clockAround(date, zone);
    return slots.flatMap(({ start, end, capacity }) => {
        const starts = readClock(date, start);
        if (starts.skipped) return [];
        const ends = readClock(end < start ? addDays(date, 1) : date, end);
        return { date, time: start, endTime: end, startsAt: starts.instant, endsAt: ends.instant, capacity };
    });
}

/** The offer's slots from one day to another, inclusive, that are open for booking at `now`. */
export function openSlots(offer, { from, to }, now) {
    const zone = Info.normalizeZone(offer.timeZone);
    const slots = offer.slots.toSorted((a, b) => a.start.localeCompare(b.start));
    const slotsOn = (date) => slots.filter(({ weekday }) => weekday === new Date(date).getUTCDay());
    return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset))
        .filter((date) => date >= (offer.firstDay ?? date) && !offer.closedDates.includes(date))
        .flatMap((date) => occurrences(slotsOn(date), date, zone))
        .filter(({ startsAt }) => Date.parse(startsAt) > now && startsAt < offer.expiresAt);
}
