import { BOOKING_MOVES, bookingOptions } from '@townpick/rules';
import { lockOffer } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { conflict, invalid, notAllowed } from '../http/errors.js';
import { startRefund } from '../payments/refunds.js';
import { queueBookingNews } from './mails.js';
import { getBooking, readBooking, sideOf } from './reading.js';
import { returnStock } from './stock.js';

/**
 * Cancels an open booking: its stock returns, its payment is refunded and the other side is told.
 * The caller holds the offer's or the vendor's lock. `by` is 'shopper', 'vendor' or 'townpick',
 * and both sides can read the `reason`.
 */
export async function cancelBooking(tx, bookingId, { by, reason }) {
    const booking = await tx.one(sql`
        UPDATE bookings SET status = 'cancelled', cancelled_by = ${by}, cancel_reason = ${reason || null}
        WHERE id = ${bookingId} RETURNING offer_id, units, payment_id`);
    await returnStock(tx, booking);
    if (booking.paymentId) await startRefund(tx, booking.paymentId);
    await queueBookingNews(tx, bookingId, 'cancelled', [by === 'shopper' ? 'vendor' : 'shopper']);
}

function checkMove(booking, side, action) {
    const move = BOOKING_MOVES[action];
    if (!move.by.includes(side)) throw notAllowed();
    const { actions, blocked } = bookingOptions(booking, side, Date.now());
    if (actions.includes(action)) return;
    const { kind, status } = booking;
    const wrongStatus =
        status === move.to
            ? `This ${kind} is already ${status}.`
            : `A ${status} ${kind} cannot be ${move.to}.`;
    throw conflict('status_changed', blocked[action] ?? wrongStatus);
}

export async function moveBooking(context, user, bookingId, action, reason) {
    const seen = await readBooking(context.db, bookingId);
    const side = sideOf(user, seen);
    if (action === 'cancel' && side === 'vendor' && !reason) {
        throw invalid({ reason: 'Tell the shopper why you are cancelling.' });
    }

    await context.db.transaction(async (tx) => {
        await lockOffer(tx, seen.offerId);
        checkMove(await readBooking(tx, bookingId), side, action);
        if (action === 'cancel') return cancelBooking(tx, bookingId, { by: side, reason });
        const status = BOOKING_MOVES[action].to;
        await tx.run(sql`UPDATE bookings SET status = ${status} WHERE id = ${bookingId}`);
        if (status !== 'completed') await queueBookingNews(tx, bookingId, status, ['shopper']);
    });
    return getBooking(context, user, bookingId);
}
