import { sql } from './sql.js';

// Locks last until the transaction ends. Take them in this order: user, vendor, offer, booking or payment.

const lockOn = (name) => sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`;

/** Makes a user's checkouts with one key take turns, whatever their offers, and holds off deleting the account. */
export const lockCheckout = (tx, { userId, idempotencyKey }) =>
    tx.run(sql`
        SELECT ${lockOn(`checkout ${userId} ${idempotencyKey}`)} FROM users WHERE id = ${userId} FOR KEY SHARE`);

/** Waits out, and then holds off, every checkout and change on any of the vendor's offers. */
export const lockVendor = (tx, vendorId) => tx.run(sql`SELECT lock_vendor(${vendorId})`);

/** Locks an offer in any state, and gives it back only if it is public. */
export const lockOffer = (tx, offerId) => tx.oneWide(sql`SELECT * FROM lock_offer(${offerId})`);

/** Makes transactions that name the same thing take turns, where there is no row to lock. */
export const lockName = (tx, name) => tx.run(sql`SELECT ${lockOn(name)}`);
