import { raw, sql } from '@townpick/server/db/sql.js';

/** The rows of every table as text, by table. The job queue's schema is included. */
export async function dumpDatabase(db) {
    const tables = await db.all(sql`
        SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
        WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
    const dump = {};
    for (const { name } of tables) {
        const rows = await db.all(sql`SELECT stored::text FROM ${raw(name)} stored`);
        dump[name] = rows.map(({ stored }) => stored).join('\n');
    }
    return dump;
}
