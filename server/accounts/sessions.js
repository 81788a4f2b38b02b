import { randomBytes } from 'node:crypto';
import { sql } from '../db/sql.js';
import { digest } from '../digest.js';

export const SESSION_HAS_LAPSED = sql`last_used_at < now() - interval '90 days'`;

export async function openSession(tx, userId) {
    const token = randomBytes(32).toString('base64url');
    await tx.run(sql`INSERT INTO sessions (token_hash, user_id) VALUES (${digest(token)}, ${userId})`);
    return token;
}

export const closeSession = (db, token) =>
    db.run(sql`DELETE FROM sessions WHERE token_hash = ${digest(token)}`);

/** Gives `{ id, role, vendorId }` as they stand now, or nothing for an unknown or lapsed token. */
export async function userForToken(db, token) {
    const tokenHash = digest(token);
    const user = await db.one(sql`
        SELECT u.id, u.role, v.id AS vendor_id, last_used_at < now() - interval '1 hour' AS was_idle
        FROM sessions s
        JOIN users u ON u.id = s.user_id
        LEFT JOIN vendors v ON v.owner_id = u.id
        WHERE token_hash = ${tokenHash} AND NOT ${SESSION_HAS_LAPSED}`);
    // Noting use once an hour spares most requests a write.
    if (user?.wasIdle)
        await db.run(sql`UPDATE sessions SET last_used_at = now() WHERE token_hash = ${tokenHash}`);
    return user;
}
