import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../settings.js';

// psql falls back to the system's user name. pg only reads USER, which services often lack.
pg.defaults.user ??= userInfo().username;

const CONNECT_TIMEOUT_MS = 5000;
// For a connection that has gone silent, where PostgreSQL's own timeouts cannot reach us.
const ANSWER_TIMEOUT_MS = 12_000;

function adviceFor(error, { host, port, user, database }) {
    if (error.code === '3D000')
        return `The database "${database}" does not exist. Create it, or change DATABASE_URL.`;
    if (error.code?.startsWith('28') || /password/i.test(error.message)) {
        return `PostgreSQL refused the role "${user}" or its password. Set DATABASE_URL to postgres://ROLE:PASSWORD@${host}:${port}/DATABASE.`;
    }
    if (error instanceof pg.DatabaseError)
        return `PostgreSQL refused the connection (${error.message}). Check DATABASE_URL.`;
    return `PostgreSQL does not answer at ${host}:${port}. Start it, or set DATABASE_URL to where it runs.`;
}

function clientFor(connectionString) {
    try {
        return new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    } catch (cause) {
        throw new SetupError(
            `Set DATABASE_URL to an address that can be read (${cause.message}). Percent-encode any / ? or # in its password.`,
        );
    }
}

/** Runs `work` on a connection of its own, for setup. A failure to connect says what to do. */
export async function withConnection(connectionString, work) {
    const client = clientFor(connectionString);
    try {
        await client.connect().catch((cause) => {
            throw new SetupError(adviceFor(cause, client), { cause });
        });
        return await work(client);
    } finally {
        await client.end();
    }
}

export function createPool(connectionString, options) {
    const pool = new pg.Pool({
        connectionString,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        query_timeout: ANSWER_TIMEOUT_MS,
        ...options,
    });
    // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
    const ignore = () => {};
    return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}
