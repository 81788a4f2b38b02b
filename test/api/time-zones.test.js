// Clock changes fall on fixed dates, so these give the schedule a fixed "now" instead of calling the API.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf, endOfDay, openSlots } from '@townpick/server/catalog/schedule.js';
import { everyDayAt } from '../support/given.js';

const NEW_YORK = 'America/New_York';

/** When a daily slot starts and ends on a date, in UTC. Nothing if it is not offered. */
function instantsOf(timeZone, date, start, end) {
    const offer = {
        timeZone,
        slots: everyDayAt(start, end, 1),
        closedDates: [],
        expiresAt: '2030-01-01T00:00:00.000Z',
    };
    return openSlots(offer, { from: date, to: date }, Date.parse('2027-01-01'))
        .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
        .map((instant) => instant.replace(':00.000Z', 'Z'));
}

test('New York 09:00 is 13:00Z on 2027-10-31 and 14:00Z on 2027-11-07', () => {
    assert.equal(instantsOf(NEW_YORK, '2027-10-31', '09:00', '10:00')[0], '2027-10-31T13:00Z');
    assert.equal(instantsOf(NEW_YORK, '2027-11-07', '09:00', '10:00')[0], '2027-11-07T14:00Z');
});

test('a time that a clock change skips is not offered', () => {
    assert.deepEqual(instantsOf(NEW_YORK, '2027-03-14', '02:30', '04:00'), []);
    assert.deepEqual(instantsOf('Atlantic/Azores', '2027-03-28', '00:00', '02:00'), []);
    assert.equal(instantsOf(NEW_YORK, '2027-03-14', '03:00', '04:00')[0], '2027-03-14T07:00Z');
});

test('a slot whose end is skipped keeps its length', () => {
    assert.deepEqual(instantsOf(NEW_YORK, '2027-03-14', '01:30', '02:30'), [
        '2027-03-14T06:30Z',
        '2027-03-14T07:30Z',
    ]);
});

test('a time that comes twice means the first, in whatever season it is asked for', (t) => {
    t.mock.timers.enable({ apis: ['Date'] });
    for (const today of ['2027-01-15', '2027-07-15']) {
        t.mock.timers.setTime(Date.parse(today));
        assert.equal(instantsOf(NEW_YORK, '2027-11-07', '01:30', '03:00')[0], '2027-11-07T05:30Z');
    }
});

test('an end before the start is on the next day, also across a clock change', () => {
    assert.deepEqual(instantsOf(NEW_YORK, '2027-11-06', '22:00', '04:00'), [
        '2027-11-07T02:00Z',
        '2027-11-07T09:00Z',
    ]);
    assert.deepEqual(instantsOf('Pacific/Auckland', '2027-09-25', '22:00', '04:00'), [
        '2027-09-25T10:00Z',
        '2027-09-25T15:00Z',
    ]);
});

test('a zone may be off the hour', () => {
    assert.equal(instantsOf('Asia/Kathmandu', '2027-06-01', '00:00', '01:00')[0], '2027-05-31T18:15Z');
});

test('a last day ends at its last millisecond in the city, however long that day is', () => {
    const ends = { '2027-03-14': '2027-03-15T03:59:59.999Z', '2027-11-07': '2027-11-08T04:59:59.999Z' };
    for (const [day, end] of Object.entries(ends)) {
        assert.equal(endOfDay(day, NEW_YORK), end);
        assert.equal(dayOf(end, NEW_YORK), day);
    }
});
