import { sql, when } from '../db/sql.js';
import { enqueue } from '../jobs/queue.js';
import { askProvider } from './provider.js';

const LONGEST_DELAY_SECONDS = 60 * 60;

const queueRefund = (tx, paymentId, delaySeconds = 0) =>
    enqueue(tx, 'sendRefund', { paymentId }, { key: `refund ${paymentId}`, delaySeconds, urgent: true });

/** Gives a charge back in full. However often it is called, one refund starts. */
export async function startRefund(tx, paymentId) {
    const started = await tx.one(sql`
        UPDATE payments SET state = 'refunding' WHERE id = ${paymentId} AND state IN ('paid', 'abandoned') RETURNING id`);
    if (started) await queueRefund(tx, paymentId);
}

/** A refusal is final for its key, so the next try takes a new one. An unknown outcome keeps it. */
async function retryLater(tx, payment, refusal) {
    const failed = await tx.one(sql`
        UPDATE payments
        SET refund_failures = refund_failures + 1,
            provider_message = ${refusal ? refusal.message : 'The provider did not answer.'}
            ${when(refusal, sql`, refund_key = gen_random_uuid()`)}
        WHERE id = ${payment.id} AND state = 'refunding' AND refund_key = ${payment.refundKey}
        RETURNING refund_failures`);
    if (failed)
        await queueRefund(tx, payment.id, Math.min(2 ** failed.refundFailures, LONGEST_DELAY_SECONDS));
}

export async function sendRefund(context, { paymentId }) {
    const { db } = context;
    const payment = await db.one(sql`SELECT * FROM payments WHERE id = ${paymentId} AND state = 'refunding'`);
    if (!payment) return;
    const outcome = await askProvider(context, 'refund', payment, payment.refundKey);
    if (outcome?.ok) await db.run(sql`UPDATE payments SET state = 'refunded' WHERE id = ${paymentId}`);
    else await db.transaction((tx) => retryLater(tx, payment, outcome));
}
