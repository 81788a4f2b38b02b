import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { book } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { everyDayAt } from '../support/given.js';
import { slotsOf } from '../support/lookups.js';
import { dayIn, instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, stop } = await startTownpick();
after(stop);

const shopper = await given.shopper();
const cityIn = async (timeZone) => (await given.city({ timeZone })).id;

// Far enough ahead to be always in the future. 2900-01-03 is a Sunday.
const january = (day) => `2900-01-0${day}`;
const lastingService = (fields) => given.service({ expiresAt: '2901-01-01T00:00:00Z', ...fields });

/** Availability lists just these of the first nine days, and checkout agrees with it on each. */
async function assertOpenOn(offer, days) {
    const slots = await slotsOf(guest, offer, january(1), january(9));
    assert.deepEqual(
        slots.map(({ date }) => date),
        days.map(january),
    );
    for (let day = 1; day <= 9; day++) {
        const call = book(shopper, offer, { date: january(day) });
        await (days.includes(day) ? ok(call) : refused(call, 400, 'slot_unavailable'));
    }
}

test("a slot is wall-clock time in its offer's city, and its booking keeps the same instants", async () => {
    const offer = await lastingService({
        cityId: await cityIn('Asia/Tokyo'),
        slots: everyDayAt('22:00', '01:00', 8),
    });
    const [slot] = await slotsOf(guest, offer, january(5));
    const booking = await ok(book(shopper, offer, { date: january(5) }));

    for (const { date, time, startsAt, endsAt } of [slot, booking]) {
        assert.deepEqual([date, time], [january(5), '22:00']);
        assert.deepEqual([startsAt, endsAt], ['2900-01-05T13:00:00.000Z', '2900-01-05T16:00:00.000Z']);
    }
    assert.equal(booking.timeZone, 'Asia/Tokyo');
});

test("weekday 0 is Sunday in the offer's city, whatever day that is in UTC", async () => {
    for (const [zone, start] of [
        ['Pacific/Kiritimati', '00:30'],
        ['Pacific/Honolulu', '23:30'],
    ]) {
        const slots = [{ weekday: 0, start, end: '02:00', capacity: 8 }];
        await assertOpenOn(await lastingService({ cityId: await cityIn(zone), slots }), [3]);
    }
});

test('nothing is open before the first day or on a closed date', async () => {
    const offer = await lastingService({ firstDay: january(6), closedDates: [january(8)] });
    await assertOpenOn(offer, [6, 7, 9]);
});

test('a slot must start before the offer expires', async () => {
    await assertOpenOn(await given.service({ expiresAt: `${january(2)}T10:00:00.000Z` }), [1]);
    await assertOpenOn(await given.service({ expiresAt: `${january(2)}T10:00:00.001Z` }), [1, 2]);
});

test('a slot must start after now', async () => {
    const [started, coming] = [-5, 30].map((minutes) => {
        const instant = instantIn(minutes / (24 * 60));
        return { date: instant.slice(0, 10), time: instant.slice(11, 16) };
    });
    const slots = [...everyDayAt(started.time, coming.time, 8), ...everyDayAt(coming.time, started.time, 8)];
    const offer = await given.service({ cityId: await cityIn('UTC'), slots });

    const [{ date, time }] = await slotsOf(guest, offer, dayIn(-2), dayIn(2));
    assert.deepEqual({ date, time }, coming);
    await ok(book(shopper, offer, coming));
    await refused(book(shopper, offer, started), 400, 'slot_unavailable');
});

test('a time that is not a slot cannot be booked', async () => {
    await refused(book(shopper, await given.service(), { time: '10:30' }), 400, 'slot_unavailable');
});

test('slots come in order, full ones included', async () => {
    const offer = await given.service({
        slots: [...everyDayAt('15:00', '16:00', 2), ...everyDayAt('09:00', '10:00', 4)],
    });
    await ok(book(shopper, offer, { count: 2 }));
    const slots = await slotsOf(guest, offer, dayIn(7), dayIn(8));
    assert.deepEqual(
        slots.map(({ time, remaining }) => `${remaining} at ${time}`),
        ['4 at 09:00', '0 at 15:00', '4 at 09:00', '2 at 15:00'],
    );
});

test("a vendor's last day is stored as its last millisecond in the city", async () => {
    const { owner } = await given.vendor({ cityId: await cityIn('Asia/Tokyo') });
    const { expiresAt, lastDay } = await ok(owner.post('/vendor/offers', { lastDay: january(5) }));
    assert.deepEqual([expiresAt, lastDay], ['2900-01-05T14:59:59.999Z', january(5)]);
});

test('a range that makes no sense is refused, and the message names the cause', async () => {
    const { id } = await given.service();
    const problemsWith = async (range) =>
        (await refused(guest.get(`/offers/${id}/availability?${range}`), 400)).fields;
    const notADay = 'Give a day as YYYY-MM-DD.';

    assert.match((await problemsWith(`from=${dayIn(2)}&to=${dayIn(1)}`)).to, /before the first/);
    assert.deepEqual(await problemsWith('from=2900-02-01&to=2900-02-30'), { to: notADay });
    assert.deepEqual(await problemsWith('from=31/01/2900&to=2900-02-01'), { from: notADay });
});
