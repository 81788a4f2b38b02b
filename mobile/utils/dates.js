import { countOf, WEEKDAYS } from '@townpick/rules';

const monthName = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });
const MONTHS = Array.from({ length: 12 }, (_, month) => monthName.format(Date.UTC(2001, month, 15)));

export const twoDigits = (number) => String(number).padStart(2, '0');

/** An instant is read in the device's zone. A day (YYYY-MM-DD) is that day wherever the device is. */
function partsOf(when) {
    const date = new Date(when.length === 10 ? `${when}T12:00:00` : when);
    return {
        weekday: WEEKDAYS[date.getDay()].slice(0, 3),
        day: date.getDate(),
        month: MONTHS[date.getMonth()],
        year: date.getFullYear(),
    };
}

const showing = (layout) => (when) => layout(partsOf(when));

export const showShortDate = showing(({ day, month }) => `${day} ${month.slice(0, 3)}`);
export const showDate = showing(({ day, month, year }) => `${day} ${month} ${year}`);
export const showDay = showing(({ weekday, day, month }) => `${weekday} ${day} ${month}`);
export const showFullDay = showing(({ weekday, day, month, year }) => `${weekday} ${day} ${month} ${year}`);
export const showMonth = showing(({ month, year }) => `${month} ${year}`);

export function showTime(instant) {
    const date = new Date(instant);
    return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export function localDay(instant = Date.now()) {
    const date = new Date(instant);
    return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export const firstOfMonth = (day) => `${day.slice(0, 7)}-01`;

export const addDays = (day, days) =>
    new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

/** Whether the device's clock shows another time than the slot's own when it starts. */
export const isInOtherZone = ({ date, time, startsAt }) =>
    localDay(startsAt) !== date || showTime(startsAt) !== time;

export const hasPassed = (milliseconds) => milliseconds <= Date.now();

export const hoursSince = (instant) => (Date.now() - Date.parse(instant)) / 3_600_000;

export function showWait(since) {
    const hours = hoursSince(since);
    if (hours >= 24) return countOf(Math.floor(hours / 24), 'day');
    return hours >= 1 ? `${Math.floor(hours)} h` : `${Math.max(1, Math.floor(hours * 60))} min`;
}
