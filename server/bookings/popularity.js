import { sql } from '../db/sql.js';

const TOO_OLD = sql`recent AND created_at <= now() - interval '30 days'`;

/** Stops old bookings from counting towards Popular. An offer that is busy waits for the next run. */
export const ageOutBookings = ({ db }) =>
    db.run(sql`
        UPDATE bookings SET recent = false
        WHERE ${TOO_OLD} AND offer_id = ANY (ARRAY(
            SELECT id FROM offers WHERE id IN (SELECT offer_id FROM bookings WHERE ${TOO_OLD} LIMIT 2000)
            FOR NO KEY UPDATE SKIP LOCKED))`);
