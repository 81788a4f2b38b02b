import { toDecimal } from '@townpick/rules';
import { mapPage, pageOf } from '../db/page.js';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { sendRefund } from './refunds.js';

const REFUNDS = sql`
    SELECT p.id, p.state = 'refunded' AS refunded, p.amount, p.currency, p.payment_ref, p.provider_message,
        p.refund_failures AS failures, p.created_at, coalesce(b.title, o.title) AS title, b.reference
    FROM payments p JOIN offers o ON o.id = p.offer_id LEFT JOIN bookings b ON b.payment_id = p.id`;

const present = (refund) => ({ ...refund, amount: toDecimal(refund.amount, refund.currency) });

export async function listFailingRefunds(db, paging) {
    const rows = sql`${REFUNDS} WHERE p.state = 'refunding' AND p.refund_failures >= 2`;
    return mapPage(await pageOf(db, rows, { by: ['created_at', 'id'], counted: true }, paging), present);
}

export async function retryRefund(context, paymentId) {
    await sendRefund(context, { paymentId });
    const refund = await context.db.one(
        sql`${REFUNDS} WHERE p.id = ${paymentId} AND p.state IN ('refunding', 'refunded')`,
    );
    if (!refund) throw notFound('We could not find that refund.');
    return present(refund);
}
