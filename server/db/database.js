import pg from 'pg';
import { createPool } from './connection.js';
import { jsonRowReaderFor, rowReaderFor, types } from './rows.js';

/** The database could not be reached or did not answer in time. Trying again may work. */
export class DatabaseUnavailable extends Error {}

export const FOREIGN_KEY_VIOLATION = '23503';

// Connection trouble, deadlock, lack of resources, lock timeout, and shutdown or statement timeout.
const PASSING_FAILURES = /^(08|40|53|55P03|57|25P03)/;

function rethrow(cause) {
    if (cause instanceof pg.DatabaseError && !PASSING_FAILURES.test(cause.code)) throw cause;
    throw new DatabaseUnavailable('The database did not answer.', { cause });
}

// Each distinct text is prepared once per connection, so pass lists as one array value: = ANY($1).
const statements = new Map();
// Filters combine into thousands of texts, and each prepared one holds memory in every connection.
const MOST_PREPARED = 500;

function statementFor(text) {
    if (!statements.has(text) && statements.size < MOST_PREPARED)
        statements.set(text, { name: `s${statements.size}` });
    return statements.get(text) ?? {};
}

function queriesOn(connection) {
    /** Every row, with camelCase keys. */
    async function all({ text, values }) {
        const statement = statementFor(text);
        const result = await connection
            .query({ name: statement.name, text, values, rowMode: 'array' })
            .catch(rethrow);
        return result.rows.map((statement.readRow ??= rowReaderFor(result.fields.map(({ name }) => name))));
    }

    /** As `one`, for a row of dozens of columns. pg pays for each column, so the row comes as one JSON value. */
    async function oneWide({ text, values }) {
        const asJson = `SELECT to_json(wide) AS json FROM (${text}) wide`;
        const [found] = await all({ text: asJson, values });
        if (!found) return undefined;
        const readJson = (statementFor(asJson).readJson ??= jsonRowReaderFor(Object.keys(found.json)));
        return readJson(found.json);
    }

    return {
        all,
        oneWide,
        one: async (query) => (await all(query))[0],
        run: async (query) => void (await all(query)),
    };
}

export function openDatabase(connectionString) {
    const pool = createPool(connectionString, {
        types,
        max: 10,
        // A new connection has to plan every statement again.
        idleTimeoutMillis: 0,
        keepAlive: true,
        pipeline: true,
        lock_timeout: 5000,
        statement_timeout: 10_000,
        idle_in_transaction_session_timeout: 15_000,
        // At the default page cost, made for spinning disks, a list is sorted whole rather than read in order.
        options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c random_page_cost=1.1',
    });

    /**
     * Commits what `work(tx)` did, or rolls it back if it throws. Queries that are started together,
     * as in `Promise.all`, run in that order and share one wait for the database.
     */
    async function transaction(work) {
        const client = await pool.connect().catch(rethrow);
        let broken;
        try {
            await client.query('BEGIN').catch(rethrow);
            const result = await work(queriesOn(client));
            await client.query('COMMIT').catch(rethrow);
            return result;
        } catch (error) {
            await client.query('ROLLBACK').catch((failure) => (broken = failure));
            throw error;
        } finally {
            client.release(broken);
        }
    }

    return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
