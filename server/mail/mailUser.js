import { sql } from '../db/sql.js';
import { letter } from './letter.js';

/** Sends a letter to an account, unless it has been deleted since the job was queued. */
export async function mailUser({ db, mail }, userId, content) {
    const user = await db.one(sql`SELECT email FROM users WHERE id = ${userId}`);
    if (user) await mail.send(letter({ to: user.email, ...content }));
}
