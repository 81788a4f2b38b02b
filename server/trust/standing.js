import { toDecimal } from '@townpick/rules';
import { queueBookingNews } from '../bookings/mails.js';
import { cancelBooking } from '../bookings/moves.js';
import { sql, valuesOf } from '../db/sql.js';
import { conflict } from '../http/errors.js';
import { lockAndReadVendor, readVendor } from '../vendors/reading.js';
import { recordDecision } from './history.js';
import { upholdReports } from './reports.js';
import { withdrawSubmission } from './submissions.js';

/** The bookings that a suspension touches: all but those started, delivered or finished. */
const bookingsAtStake = (db, vendorId) =>
    db.all(sql`
        SELECT id, status, amount_paid, currency FROM bookings
        WHERE vendor_id = ${vendorId} AND status IN ('pending', 'confirmed')
            AND (status = 'pending' OR kind = 'order' OR starts_at > now())`);

function paidByCurrency(bookings) {
    const sums = new Map();
    for (const { amountPaid, currency } of bookings) {
        if (amountPaid > 0) sums.set(currency, (sums.get(currency) ?? 0) + amountPaid);
    }
    return Array.from(sums, ([currency, sum]) => ({ amount: toDecimal(sum, currency), currency }));
}

export async function suspensionImpact(db, vendorId) {
    const vendor = await readVendor(db, vendorId);
    const bookings = await bookingsAtStake(db, vendor.id);
    const pending = bookings.filter(({ status }) => status === 'pending');
    const { liveOffers } = await db.one(sql`
        SELECT count(*) AS live_offers FROM public_offers WHERE vendor_id = ${vendorId} AND NOT expired`);
    return {
        liveOffers,
        pendingBookings: pending.length,
        confirmedBookings: bookings.length - pending.length,
        refundsForPending: paidByCurrency(pending),
        refundsForAll: paidByCurrency(bookings),
    };
}

/** Makes an admin's decision on a locked vendor with `change`, and records it. */
const decision =
    (action, change) =>
    (db, adminId, vendorId, details = {}) =>
        db.transaction(async (tx) => {
            await change(tx, await lockAndReadVendor(tx, vendorId), details);
            await recordDecision(tx, {
                adminId,
                vendorId,
                subjectId: vendorId,
                action,
                reason: details.reason,
            });
        });

const notSuspended = () => conflict('not_suspended', 'This business is not suspended.');

const closeAppeal = (tx, vendorId, status, answer) =>
    tx.one(sql`
        UPDATE appeals SET status = ${status}, answer = ${answer}
        WHERE vendor_id = ${vendorId} AND status = 'open' RETURNING id`);

export const suspendVendor = decision('vendor_suspended', async (tx, vendor, { cancelConfirmed }) => {
    if (vendor.status === 'suspended')
        throw conflict('already_suspended', 'This business is suspended already.');
    await tx.run(sql`UPDATE vendors SET status = 'suspended' WHERE id = ${vendor.id}`);
    for (const { id, status } of await bookingsAtStake(tx, vendor.id)) {
        if (status === 'pending' || cancelConfirmed) await cancelBooking(tx, id, { by: 'townpick' });
        else await queueBookingNews(tx, id, 'vendorSuspended', ['shopper']);
    }
    await upholdReports(tx, vendor.id);
});

export const reinstateVendor = decision('vendor_reinstated', async (tx, vendor) => {
    if (vendor.status !== 'suspended') throw notSuspended();
    await tx.run(sql`UPDATE vendors SET status = 'active' WHERE id = ${vendor.id}`);
    await closeAppeal(tx, vendor.id, 'accepted');
});

export const revokeVendor = decision('vendor_revoked', async (tx, vendor) => {
    if (!vendor.verified) throw conflict('not_verified', 'This business is not verified.');
    await tx.run(sql`UPDATE vendors SET verified = false, checks = '{}' WHERE id = ${vendor.id}`);
    // Approving a waiting edit would bring the badge back without the three checks.
    await withdrawSubmission(tx, vendor.id);
});

export const declineAppeal = decision('appeal_declined', async (tx, vendor, { reason }) => {
    const appeal = await closeAppeal(tx, vendor.id, 'declined', reason);
    if (!appeal) throw conflict('no_appeal', 'No appeal is waiting for an answer.');
});

export const appealSuspension = (db, vendorId, message) =>
    db.transaction(async (tx) => {
        const { status, decisionId: suspensionId } = await lockAndReadVendor(tx, vendorId);
        if (status !== 'suspended') throw notSuspended();
        const appeal = await tx.one(sql`
            INSERT INTO appeals ${valuesOf({ vendorId, suspensionId, message })} ON CONFLICT DO NOTHING RETURNING *`);
        if (!appeal) throw conflict('already_appealed', 'You have already appealed this suspension.');
        return appeal;
    });
