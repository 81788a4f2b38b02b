import { randomInt } from 'node:crypto';
import { sql, valuesOf } from '../db/sql.js';
import { queueBookingNews } from './mails.js';

// No vowels, so that it spells nothing, and no characters that look alike.
const REFERENCE_CHARACTERS = '23456789CDFGHJKMNPQRTVWXY';

const randomCharacter = () => REFERENCE_CHARACTERS[randomInt(REFERENCE_CHARACTERS.length)];

const newReference = () => `TP-${Array.from({ length: 6 }, randomCharacter).join('')}`;

/** Stores a booking whose stock is already taken, tells both sides, and gives its id. */
export async function createBooking(tx, booking) {
    let created;
    while (!created) {
        created = await tx.one(sql`
            INSERT INTO bookings ${valuesOf({ reference: newReference(), ...booking })}
            ON CONFLICT (reference) DO NOTHING RETURNING id`);
    }
    await queueBookingNews(tx, created.id, 'pending', ['shopper', 'vendor']);
    return created.id;
}
