import { requireCity } from '../catalog/cities.js';
import { pageOf } from '../db/page.js';
import { assignmentsOf, sql, valuesOf } from '../db/sql.js';
import { invalid, notFound } from '../http/errors.js';

const MOST_ADDRESSES = 20;

function found(address) {
    if (!address) throw notFound('That address is no longer saved.');
    return address;
}

export const listAddresses = (db, userId, paging) =>
    pageOf(db, sql`SELECT * FROM addresses WHERE user_id = ${userId}`, { by: ['created_at', 'id'] }, paging);

export async function addAddress(db, userId, fields) {
    await requireCity(db, fields.cityId);
    const { saved } = await db.one(sql`SELECT count(*) AS saved FROM addresses WHERE user_id = ${userId}`);
    if (saved >= MOST_ADDRESSES)
        throw invalid({ address: `You can save ${MOST_ADDRESSES} addresses. Remove one first.` });
    return db.one(sql`INSERT INTO addresses ${valuesOf({ ...fields, userId })} RETURNING *`);
}

export async function changeAddress(db, userId, addressId, changes) {
    if (changes.cityId) await requireCity(db, changes.cityId);
    return found(
        await db.one(sql`
            UPDATE addresses SET ${assignmentsOf(changes)} WHERE id = ${addressId} AND user_id = ${userId} RETURNING *`),
    );
}

export async function removeAddress(db, userId, addressId) {
    found(
        await db.one(sql`DELETE FROM addresses WHERE id = ${addressId} AND user_id = ${userId} RETURNING id`),
    );
}
