import { WEEKDAYS } from '@townpick/rules';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

function showWeekdays(slots) {
    if (slots.length === MONDAY_FIRST.length) return 'Every day';
    const days = MONDAY_FIRST.filter((day) => slots.some(({ weekday }) => weekday === day));
    return days.map((day) => WEEKDAYS[day].slice(0, 3)).join(', ');
}

/** Gathers the weekly slots that differ only in their day, earliest first. */
export function groupSlots(slots) {
    const keyOf = ({ start, end, capacity }) => `${start} ${end} ${capacity}`;
    return [...new Set(slots.map(keyOf))].sort().map((key) => {
        const members = slots.filter((slot) => keyOf(slot) === key);
        const { start, end, capacity } = members[0];
        return {
            key,
            members,
            capacity,
            days: showWeekdays(members),
            times: `${start}–${end}${end < start ? ' next day' : ''}`,
        };
    });
}
