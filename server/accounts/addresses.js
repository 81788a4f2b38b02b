import { requireCity } from '../catalog/cities.js';
import { lockName } from '../db/locks.js';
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

export const addAddress = (db, userId, fields) =>
    db.transaction(async (tx) => {
        await requireCity(tx, fields.cityId);
        await lockName(tx, `addresses ${userId}`);
        const { saved } = await tx.one(
            sql`SELECT count(*) AS saved FROM addresses WHERE user_id = ${userId}`,
        );
        if (saved >= MOST_ADDRESSES)
            throw invalid({ address: `You can save ${MOST_ADDRESSES} addresses. Remove one first.` });
        return tx.one(sql`INSERT INTO addresses ${valuesOf({ ...fields, userId })} RETURNING *`);
    });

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
