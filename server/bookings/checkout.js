import { lockCheckout, lockOffer } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { digest } from '../digest.js';
import { conflict, Refusal, signedOut, unavailable } from '../http/errors.js';
import { offerIsGone } from '../catalog/offers.js';
import { charge, endHold, getPayment, openPayment } from '../payments/holds.js';
import { startRefund } from '../payments/refunds.js';
import { createBooking } from './create.js';
import { getBooking } from './reading.js';
import { takeStock } from './stock.js';
import { agreeTerms } from './terms.js';

const keyReused = () => conflict('key_reused', 'This checkout was already sent with other details.');

const CONSTRAINT_REFUSALS = {
    one_booking_per_key: keyReused,
    one_payment_per_key: keyReused,
    one_charge_per_payment_ref: () =>
        conflict('payment_used', 'That payment has been used already. Pay again.'),
    bookings_user_id_fkey: signedOut,
    payments_user_id_fkey: signedOut,
};

/** How far an earlier request with this key got: `{ bookingId }`, `{ payment }` or nothing. */
async function earlierProgress(tx, { userId, idempotencyKey, requestHash }) {
    const sameKey = sql`user_id = ${userId} AND idempotency_key = ${idempotencyKey}`;
    const earlier = await tx.one(sql`
        SELECT id, request_hash, true AS booked FROM bookings WHERE ${sameKey}
        UNION ALL SELECT id, request_hash, false FROM payments WHERE ${sameKey} AND state <> 'paid'`);
    if (!earlier) return null;
    if (!earlier.requestHash.equals(requestHash)) throw keyReused();
    return earlier.booked ? { bookingId: earlier.id } : { payment: await getPayment(tx, earlier.id) };
}

async function whyNotForSale(tx, offerId) {
    const wasForSale = await tx.one(
        sql`SELECT id FROM offers WHERE id = ${offerId} AND published_at IS NOT NULL`,
    );
    return wasForSale ? conflict('offer_unavailable', 'This offer is no longer available.') : offerIsGone();
}

/** Takes the stock or places. With nothing due now, that is the booking; otherwise it is a hold. */
async function reserve(context, tx, attempt, request) {
    // The locks come first, so that the second of a double tap waits and then finds the first.
    const [, offer, earlier] = await Promise.all([
        lockCheckout(tx, attempt),
        lockOffer(tx, request.offerId),
        earlierProgress(tx, attempt),
    ]);
    if (earlier) return earlier;
    if (!offer) throw await whyNotForSale(tx, request.offerId);

    const booking = Object.assign(await agreeTerms(context, tx, offer, attempt.userId, request), attempt);
    const paysNow = booking.amountPaid > 0;
    const [, made] = await Promise.all([
        takeStock(tx, booking),
        paysNow ? openPayment(tx, booking, request.paymentRef) : createBooking(tx, booking),
    ]);
    return paysNow ? { payment: made } : { bookingId: made };
}

const bookingPaidBy = (tx, paymentId) =>
    tx.one(sql`SELECT id AS booking_id FROM bookings WHERE payment_id = ${paymentId}`);

/** Turns a hold into a booking, or releases it, now that the provider has answered. */
async function settle(tx, attempt, { id: paymentId, offerId }, outcome) {
    const [, stillPublic, payment] = await Promise.all([
        lockCheckout(tx, attempt),
        lockOffer(tx, offerId),
        getPayment(tx, paymentId),
    ]);
    if (payment.state === 'paid') return bookingPaidBy(tx, paymentId);
    if (payment.state !== 'held') return { payment };
    if (!outcome.ok) return { payment: await endHold(tx, payment, 'declined', outcome.message) };
    if (!stillPublic || !payment.userId) {
        const abandoned = await endHold(tx, payment, 'abandoned');
        await startRefund(tx, paymentId);
        return { payment: abandoned };
    }
    await endHold(tx, payment, 'paid');
    return { bookingId: await createBooking(tx, { paymentId, ...payment.heldBooking, ...attempt }) };
}

async function pay(context, attempt, payment) {
    // No transaction is open here: a slow provider must not hold up other buyers.
    const outcome = await charge(context, payment);
    if (!outcome)
        throw unavailable('payment_unconfirmed', 'Your payment is being confirmed. Try again in a moment.');
    return context.db.transaction((tx) => settle(tx, attempt, payment, outcome));
}

const whyUnpaid = ({ state, providerMessage }) =>
    state === 'declined'
        ? new Refusal(402, 'payment_failed', providerMessage || 'The payment did not go through.')
        : conflict('checkout_undone', 'This booking could not be made. Anything you paid is being refunded.');

async function placeBooking(context, attempt, request) {
    let progress = await context.db.transaction((tx) => reserve(context, tx, attempt, request));
    if (progress.payment?.state === 'held') progress = await pay(context, attempt, progress.payment);
    if (progress.payment) throw whyUnpaid(progress.payment);
    return progress.bookingId;
}

/** Validates, holds, charges and books. Sent again with the same key, it carries on where it stopped. */
export async function checkOut(context, user, idempotencyKey, request) {
    const attempt = { userId: user.id, idempotencyKey, requestHash: digest(JSON.stringify(request)) };
    const bookingId = await placeBooking(context, attempt, request).catch((error) => {
        throw CONSTRAINT_REFUSALS[error.constraint]?.() ?? error;
    });
    return getBooking(context, user, bookingId);
}
