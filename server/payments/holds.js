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

/** Releases a hold that no request finished, and gives back whatever it charged. */
export async function settleUnfinishedPayment(context, { paymentId }) {
    const { db } = context;
    let payment = await getPayment(db, paymentId);
    if (payment.state === 'held') {
        payment = await db.transaction(async (tx) => {
            await lockOffer(tx, payment.offerId);
            const current = await getPayment(tx, paymentId);
            return current.state === 'held' ? endHold(tx, current, 'abandoned') : current;
        });
    }
    if (payment.state !== 'abandoned') return;

    // Repeating the charge under its key is how a provider is asked what became of it.
    const outcome = await charge(context, payment);
    if (!outcome) throw new Error('The outcome of the charge is still unknown');
    if (outcome.ok) await db.transaction((tx) => startRefund(tx, paymentId));
    else
        await db.run(
            sql`UPDATE payments SET state = 'declined' WHERE id = ${paymentId} AND state = 'abandoned'`,
        );
}
