import { bookingOptions } from '@townpick/rules';
import { cancelBooking } from '../bookings/moves.js';
import { BOOKING_ROWS } from '../bookings/reading.js';
import { lockName, lockOffer, lockVendor } from '../db/locks.js';
import { sql } from '../db/sql.js';
import { conflict, signedOut } from '../http/errors.js';
import { closeVendor } from '../vendors/closing.js';

async function keepAnAdmin(tx, userId) {
    const another = await tx.one(sql`SELECT id FROM users WHERE role = 'admin' AND id <> ${userId} LIMIT 1`);
    if (!another)
        throw conflict('last_admin', 'You are the only admin. Have another one made before you leave.');
}

/** Locks the account's business and the offers that it has booked. */
async function lockDealings(tx, userId) {
    const dealings = await tx.all(sql`
        SELECT id AS vendor_id, NULL AS offer_id FROM vendors WHERE owner_id = ${userId}
        UNION SELECT vendor_id, offer_id FROM bookings WHERE user_id = ${userId}
        ORDER BY vendor_id, offer_id`);
    for (const { vendorId, offerId } of dealings)
        await (offerId ? lockOffer(tx, offerId) : lockVendor(tx, vendorId));
}

async function anonymiseBookings(tx, userId) {
    for (const booking of await tx.all(sql`${BOOKING_ROWS} WHERE b.user_id = ${userId}`)) {
        const { actions } = bookingOptions(booking, 'shopper', Date.now());
        if (actions.includes('cancel')) await cancelBooking(tx, booking.id, { by: 'shopper' });
    }
    await tx.run(sql`
        UPDATE bookings
        SET recipient = NULL, phone = NULL, address = NULL, note = NULL, cancel_reason = NULL, request_hash = NULL
        WHERE user_id = ${userId}`);
    await tx.run(sql`
        UPDATE payments
        SET held_booking = held_booking - '{recipient,phone,address,note}'::text[], request_hash = NULL,
            provider_message = NULL
        WHERE user_id = ${userId}`);
}

export const deleteAccount = (db, userId) =>
    db.transaction(async (tx) => {
        // Deletions take turns: the last two admins, or a vendor and its customer, may leave at once.
        await lockName(tx, 'account deletion');
        // Locking the row holds off any booking that would be stored after the others are wiped.
        const user = await tx.one(sql`SELECT role, email FROM users WHERE id = ${userId} FOR UPDATE`);
        if (!user) throw signedOut();
        await lockDealings(tx, userId);
        if (user.role === 'admin') await keepAnAdmin(tx, userId);
        if (user.role === 'vendor') await closeVendor(tx, userId);
        await anonymiseBookings(tx, userId);
        await tx.run(sql`UPDATE history SET reason = NULL WHERE author_id = ${userId}`);
        await tx.run(sql`DELETE FROM sign_in_codes WHERE email = ${user.email}`);
        // Sessions, addresses, reviews and reports go with the row.
        await tx.run(sql`DELETE FROM users WHERE id = ${userId}`);
    });
