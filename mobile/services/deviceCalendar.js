import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const editorNeedsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

/** Opens the system's own event editor, so the app never reads a calendar. */
export const deviceCalendar = {
    async addEvent({ title, startsAt, endsAt, timeZone, place, notes }) {
        if (editorNeedsPermission()) await requestCalendarPermissionsAsync();
        await createEventInCalendarAsync({
            title,
            startDate: new Date(startsAt),
            endDate: new Date(endsAt),
            timeZone,
            location: place,
            notes,
        });
    },
};
