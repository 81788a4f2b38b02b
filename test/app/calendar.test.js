import { deviceCalendar } from '@townpick/mobile/services/deviceCalendar';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { reservation, shopper } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';

jest.mock('expo-calendar/legacy', () => ({
    createEventInCalendarAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
}));

const PROMPTS_BY_VERSION = {
    ios: [
        ['16.7', 1],
        ['17.0', 0],
        ['26.1', 0],
    ],
    android: [
        [24, 0],
        [36, 0],
    ],
};

async function addToCalendar() {
    await openApp({ user: shopper, at: `bookings/${reservation.id}`, calendar: deviceCalendar });
    await tap(/Add to calendar/);
}

test("the system's editor opens with the booking's start, end and place", async () => {
    await addToCalendar();

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
        title: 'Hot stone massage',
        startDate: new Date('2099-06-15T14:00+01:00'),
        endDate: new Date('2099-06-15T15:30+01:00'),
        timeZone: 'Europe/Lisbon',
        location: 'Tide Spa, 12 Rua do Cais, Lisbon',
        notes: expect.stringContaining(reservation.reference),
    });
});

test('an editor that does not open is not passed over in silence', async () => {
    createEventInCalendarAsync.mockRejectedValueOnce(new Error('CALENDAR permission is required'));
    await addToCalendar();

    expect(await see("Can't open the calendar")).toBeOnTheScreen();
});

test.each(PROMPTS_BY_VERSION[Platform.OS])('system version %s prompts %i times', async (version, prompts) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    await deviceCalendar.addEvent(reservation);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(prompts);
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
});
