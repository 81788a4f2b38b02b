import { createEventInCalendarAsync } from 'expo-calendar/legacy';

/** Opens the system's own event editor, so the app never reads a calendar. */
export const deviceCalendar = {
    addEvent: ({ title, startsAt, endsAt, timeZone, place, notes }) =>
        createEventInCalendarAsync({
            title,
            startDate: new Date(startsAt),
            endDate: new Date(endsAt),
            timeZone,
            location: place,
            notes,
        }),
};
