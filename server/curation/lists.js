// Cities, categories, banners and picks are all short lists that admins edit. Each describes itself
// with `{ table, noun, sortable, list, prepare, afterRename? }`, and these functions do the rest.
import { FOREIGN_KEY_VIOLATION } from '../db/database.js';
import { lockName } from '../db/locks.js';
import { assignmentsOf, raw, sql, valuesOf } from '../db/sql.js';
import { conflict, notFound } from '../http/errors.js';

const isGone = ({ noun }) => notFound(`This ${noun} is no longer there.`);

const takingTurns = (db, { table }, work) =>
    db.transaction(async (tx) => {
        await lockName(tx, table);
        return work(tx, raw(table));
    });

async function getEntry(context, kind, id) {
    const entry = (await kind.list(context)).find((listed) => listed.id === id);
    if (!entry) throw isGone(kind);
    return entry;
}

export async function addEntry(context, kind, adminId, fields) {
    const { id } = await takingTurns(context.db, kind, async (tx, table) => {
        const atTheEnd =
            kind.sortable && (await tx.one(sql`SELECT coalesce(max(sort) + 1, 0) AS sort FROM ${table}`));
        const values = await kind.prepare(tx, fields, { adminId });
        return tx.one(sql`INSERT INTO ${table} ${valuesOf({ ...atTheEnd, ...values })} RETURNING id`);
    });
    return getEntry(context, kind, id);
}

export async function changeEntry(context, kind, adminId, id, fields) {
    await takingTurns(context.db, kind, async (tx, table) => {
        // This lock also holds off a first use of the row until the change is in.
        const stored = await tx.one(sql`SELECT * FROM ${table} WHERE id = ${id} FOR UPDATE`);
        if (!stored) throw isGone(kind);
        const values = await kind.prepare(tx, fields, { adminId, stored });
        await tx.run(sql`UPDATE ${table} SET ${assignmentsOf(values)} WHERE id = ${id}`);
        if (values.name && values.name !== stored.name) await kind.afterRename(tx, id, values.name);
    });
    return getEntry(context, kind, id);
}

export async function removeEntry({ db }, kind, id) {
    const removed = await db
        .one(sql`DELETE FROM ${raw(kind.table)} WHERE id = ${id} RETURNING id`)
        .catch((error) => {
            throw error.code === FOREIGN_KEY_VIOLATION
                ? conflict('in_use', `This ${kind.noun} is in use, so it cannot be deleted.`)
                : error;
        });
    if (!removed) throw isGone(kind);
}

export async function reorderEntries(context, kind, ids) {
    await takingTurns(context.db, kind, (tx, table) =>
        tx.run(
            sql`UPDATE ${table} SET sort = array_position(${ids}::uuid[], id) - 1 WHERE id = ANY (${ids})`,
        ),
    );
    return kind.list(context);
}
