import { returnStock } from '../bookings/stock.js';
import { lockOffer } from '../db/locks.js';
import { sql, valuesOf } from '../db/sql.js';
import { enqueue } from '../jobs/queue.js';
import { askProvider } from './provider.js';
import { startRefund } from './refunds.js';

// Time for the app's retries, while leaving a minute of the promised two for the refund.
const HOLD_SECONDS = 60;

/** Records the intent to charge, with the job that cleans up if nobody comes back to finish it. */
export async function openPayment(tx, booking, paymentRef) {
    const { userId, idempotencyKey, requestHash, ...heldBooking } = booking;
    const { offerId, amountPaid: amount, currency } = booking;
    const payment = await tx.one(sql`
        INSERT INTO payments
        ${valuesOf({ userId, idempotencyKey, requestHash, offerId, heldBooking, paymentRef, amount, currency })}
        RETURNING *`);
    await enqueue(
        tx,
        'settleUnfinishedPayment',
        { paymentId: payment.id },
        { delaySeconds: HOLD_SECONDS, urgent: true },
    );
    return payment;
}

export const getPayment = (db, paymentId) => db.one(sql`SELECT * FROM payments WHERE id = ${paymentId}`);

export const charge = (context, payment) => askProvider(context, 'charge', payment, payment.id);

/** Ends a hold, under its offer's lock. Unless it became a booking, its stock goes back on sale. */
export async function endHold(tx, payment, state, providerMessage = null) {
    if (state !== 'paid') await returnStock(tx, payment.heldBooking);
    return tx.one(sql`
        UPDATE payments SET state = ${state}, held_booking = NULL, provider_message = ${providerMessage}
        WHERE id = ${payment.id} RETURNING *`);
}

/**
 * Releases a hold that no request finished. Asking the provider is a job of its own, so that one that
 * hangs does not keep the holds behind this one waiting.
 */
export async function settleUnfinishedPayment({ db }, { paymentId }) {
    const { state, offerId } = await getPayment(db, paymentId);
    if (state !== 'held') return;
    await db.transaction(async (tx) => {
        await lockOffer(tx, offerId);
        const payment = await getPayment(tx, paymentId);
        if (payment.state !== 'held') return;
        await endHold(tx, payment, 'abandoned');
        await enqueue(tx, 'undoAbandonedCharge', { paymentId }, { urgent: true });
    });
}

/** Gives back whatever a released hold had charged. */
export async function undoAbandonedCharge(context, { paymentId }) {
    const { db } = context;
    const payment = await getPayment(db, paymentId);
    if (payment.state !== 'abandoned') return;

    // Repeating the charge under its key is how a provider is asked what became of it.
    const outcome = await charge(context, payment);
    if (!outcome) throw new Error('The outcome of the charge is still unknown');
    if (outcome.ok) return db.transaction((tx) => startRefund(tx, paymentId));
    await db.run(sql`UPDATE payments SET state = 'declined' WHERE id = ${paymentId} AND state = 'abandoned'`);
}
