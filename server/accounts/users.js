import { requireCity } from '../catalog/cities.js';
import { assignmentsOf, sql } from '../db/sql.js';
import { signedOut } from '../http/errors.js';

export async function getProfile(db, userId) {
    const user = await db.one(sql`SELECT * FROM users WHERE id = ${userId}`);
    if (!user) throw signedOut();
    return user;
}

export async function updateProfile(db, userId, changes) {
    if (changes.defaultCityId) await requireCity(db, changes.defaultCityId, 'defaultCityId');
    await db.run(sql`UPDATE users SET ${assignmentsOf(changes)} WHERE id = ${userId}`);
    return getProfile(db, userId);
}

/** Gives nothing for a vendor's account, since nobody may approve their own business. */
export const grantAdmin = (db, email) =>
    db.one(sql`
        INSERT INTO users (email, full_name, role) VALUES (${email}, 'Townpick admin', 'admin')
        ON CONFLICT (email) DO UPDATE SET role = 'admin' WHERE users.role <> 'vendor'
        RETURNING id`);
