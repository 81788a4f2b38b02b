import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SetupError } from '../settings.js';
import { withConnection } from './connection.js';

const quiet = () => {};

async function checkMayCreateTables(client) {
    const { rows } = await client.query("SELECT has_schema_privilege(current_schema(), 'CREATE') AS allowed");
    if (rows[0].allowed) return;
    throw new SetupError(
        `The role "${client.user}" may not create tables in "${client.database}". Make it the owner, or change DATABASE_URL.`,
    );
}

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export const migrate = (connectionString) =>
    withConnection(connectionString, async (dbClient) => {
        await checkMayCreateTables(dbClient);
        await dbClient.query("SELECT pg_advisory_lock(hashtextextended('townpick migrations', 0))");
        await runner({
            dbClient,
            dir: fileURLToPath(new URL('../migrations', import.meta.url)),
            migrationsTable: 'migrations',
            direction: 'up',
            singleTransaction: true,
            noLock: true,
            log: quiet,
        });
        await runMigrations({ connectionString, logger: new Logger(() => quiet) });
    });
