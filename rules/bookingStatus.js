export const BOOKING_STATUSES = ['pending', 'confirmed', 'delivered', 'completed', 'cancelled'];

const CANCEL_NOTICE_MS = 24 * 60 * 60 * 1000;

/** A shopper may cancel strictly before this instant, given in milliseconds. */
export const cancelDeadline = (startsAt) => Date.parse(startsAt) - CANCEL_NOTICE_MS;

const hasStarted = (booking, now) => now >= Date.parse(booking.startsAt);
const hasEnded = (booking, now) => now >= Date.parse(booking.endsAt);

function tooLateToCancel(booking, side, now) {
    if (side === 'vendor' || now < cancelDeadline(booking.startsAt)) return null;
    if (booking.status === 'pending' && hasEnded(booking, now)) return null;
    if (booking.vendorSuspended && !hasStarted(booking, now)) return null;
    return 'A reservation can be cancelled until 24 hours before it starts.';
}

// These two guards keep a vendor from taking away a refund that the shopper still has a right to.
const tooLateToConfirm = (booking, side, now) =>
    booking.amountPaid > 0 && hasEnded(booking, now)
        ? 'This paid reservation ended before it was confirmed, so it can only be cancelled.'
        : null;

const tooEarlyToComplete = (booking, side, now) =>
    booking.amountPaid > 0 && !hasStarted(booking, now)
        ? 'A reservation paid online can be completed once it has started.'
        : null;

export const BOOKING_MOVES = {
    confirm: {
        to: 'confirmed',
        by: ['vendor'],
        order: { from: ['pending'] },
        reservation: { from: ['pending'], guard: tooLateToConfirm },
    },
    deliver: {
        to: 'delivered',
        by: ['vendor'],
        order: { from: ['confirmed'] },
        reservation: { from: [] },
    },
    complete: {
        to: 'completed',
        by: ['vendor'],
        order: { from: ['delivered'] },
        reservation: { from: ['confirmed'], guard: tooEarlyToComplete },
    },
    cancel: {
        to: 'cancelled',
        by: ['shopper', 'vendor'],
        order: { from: ['pending', 'confirmed'] },
        reservation: { from: ['pending', 'confirmed'], guard: tooLateToCancel },
    },
};

/**
 * What `side` ('shopper' or 'vendor') may do with a booking at `now`, in milliseconds.
 * `blocked` says why for each move that the status allows and the clock does not.
 */
export function bookingOptions(booking, side, now) {
    const actions = [];
    const blocked = {};
    for (const [action, move] of Object.entries(BOOKING_MOVES)) {
        const { from, guard } = move[booking.kind];
        if (!move.by.includes(side) || !from.includes(booking.status)) continue;
        const reason = guard?.(booking, side, now);
        if (reason) blocked[action] = reason;
        else actions.push(action);
    }
    if (side === 'shopper' && booking.status === 'completed') actions.push('rate');
    return { actions, blocked };
}
