import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOOKING_MOVES, BOOKING_STATUSES, bookingOptions } from '@townpick/rules';
import fc from 'fast-check';
import { forAll } from '../support/property.js';

const HOUR = 60 * 60 * 1000;
const SLOT = { startsAt: '2030-05-10T10:00:00.000Z', endsAt: '2030-05-10T11:00:00.000Z' };
const START = Date.parse(SLOT.startsAt);
const END = Date.parse(SLOT.endsAt);

const PATHS = {
    order: ['pending', 'confirmed', 'delivered', 'completed'],
    reservation: ['pending', 'confirmed', 'completed'],
};
const isOpen = ({ status }) => ['pending', 'confirmed'].includes(status);

const bookings = fc
    .record({
        kind: fc.constantFrom('order', 'reservation'),
        status: fc.constantFrom(...BOOKING_STATUSES),
        amountPaid: fc.constantFrom(0, 419),
        vendorSuspended: fc.boolean(),
    })
    .filter(({ kind, status }) => kind === 'order' || status !== 'delivered')
    .map((booking) => ({ ...booking, ...(booking.kind === 'reservation' && SLOT) }));
const sides = fc.constantFrom('shopper', 'vendor');
const moments = fc.integer({ min: -60, max: 20 }).map((halfHours) => START + (halfHours * HOUR) / 2);

const reservation = (fields) => ({
    kind: 'reservation',
    status: 'confirmed',
    amountPaid: 0,
    ...SLOT,
    ...fields,
});
const may = (side, action, booking, now) => bookingOptions(booking, side, now).actions.includes(action);

test('a move takes one step along its path, or cancels an open booking', () => {
    forAll(bookings, sides, moments, (booking, side, now) => {
        const path = PATHS[booking.kind];
        for (const [action, { to }] of Object.entries(BOOKING_MOVES)) {
            if (!may(side, action, booking, now)) continue;
            if (to === 'cancelled') assert.ok(isOpen(booking));
            else assert.deepEqual([side, booking.status], ['vendor', path[path.indexOf(to) - 1]]);
        }
    });
});

test('a vendor may cancel any open booking, and a shopper any open order, at any time', () => {
    forAll(bookings, moments, (booking, now) => {
        assert.equal(may('vendor', 'cancel', booking, now), isOpen(booking));
        assert.equal(may('shopper', 'cancel', { ...booking, kind: 'order' }, now), isOpen(booking));
    });
});

test('a vendor can always take an order or a cash reservation to its end', () => {
    forAll(bookings, moments, (booking, now) => {
        fc.pre(booking.kind === 'order' || booking.amountPaid === 0);
        const path = PATHS[booking.kind];
        for (const [step, status] of path.slice(0, -1).entries()) {
            const { actions } = bookingOptions({ ...booking, status }, 'vendor', now);
            assert.ok(actions.some((action) => BOOKING_MOVES[action].to === path[step + 1]));
        }
    });
});

test('only the shopper may rate, and only a completed booking', () => {
    forAll(bookings, sides, moments, (booking, side, now) => {
        assert.equal(may(side, 'rate', booking, now), side === 'shopper' && booking.status === 'completed');
    });
});

test('a shopper may cancel a reservation strictly more than 24 hours before it starts', () => {
    for (const status of ['pending', 'confirmed']) {
        assert.ok(may('shopper', 'cancel', reservation({ status }), START - 24 * HOUR - 1));
        const { actions, blocked } = bookingOptions(reservation({ status }), 'shopper', START - 24 * HOUR);
        assert.deepEqual(actions, []);
        assert.match(blocked.cancel, /24 hours/);
    }
});

test('a shopper may cancel a reservation that is still pending after it has ended', () => {
    assert.ok(!may('shopper', 'cancel', reservation({ status: 'pending' }), END - 1));
    assert.ok(may('shopper', 'cancel', reservation({ status: 'pending' }), END));
    assert.ok(!may('shopper', 'cancel', reservation({ status: 'confirmed' }), END));
});

test("a suspended vendor's reservation can be cancelled until it starts", () => {
    assert.ok(may('shopper', 'cancel', reservation({ vendorSuspended: true }), START - 1));
    assert.ok(!may('shopper', 'cancel', reservation({ vendorSuspended: true }), START));
});

test('a reservation paid online cannot be completed before it starts', () => {
    const paid = reservation({ amountPaid: 419 });
    assert.match(bookingOptions(paid, 'vendor', START - 1).blocked.complete, /once it has started/);
    assert.ok(!may('vendor', 'complete', paid, START - 1));
    assert.ok(may('vendor', 'complete', paid, START));
});

test('a reservation paid online cannot be confirmed after it has ended', () => {
    const paid = reservation({ status: 'pending', amountPaid: 419 });
    assert.ok(may('vendor', 'confirm', paid, END - 1));
    assert.ok(!may('vendor', 'confirm', paid, END));
});
