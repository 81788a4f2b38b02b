import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestPayments } from '@townpick/dev/server/testPayments.js';
import { startServer } from '@townpick/server';
import { openDatabase } from '@townpick/server/db/database.js';
import getPort from 'get-port';
import { createClient } from './client.js';
import { createScratchDatabase } from './database.js';
import { createGiven } from './given.js';
import { createMailbox } from './mailbox.js';

/**
 * Starts the real server on a new, empty database. Pass `payments: null` for a server without a
 * provider, and `settings` to add environment variables.
 */
export async function startTownpick({ payments = createTestPayments(), settings } = {}) {
    const database = await createScratchDatabase();
    const port = await getPort({ host: '127.0.0.1' });
    const url = `http://127.0.0.1:${port}`;
    const env = {
        DATABASE_URL: database.url,
        PUBLIC_URL: url,
        PORT: String(port),
        MEDIA_DIR: await mkdtemp(join(tmpdir(), 'townpick-media-')),
        RATE_LIMIT_PER_MINUTE: '1000000',
        LOG_LEVEL: 'error',
        ...settings,
    };
    const mailbox = createMailbox();
    const server = await startServer({ mail: mailbox, payments }, env);
    const db = openDatabase(database.url);

    async function stop() {
        await server.close();
        await db.close();
        await database.drop();
        await rm(env.MEDIA_DIR, { recursive: true });
    }

    return {
        url,
        env,
        db,
        mailbox,
        payments,
        guest: createClient(url),
        given: createGiven({ url, db, mailbox }),
        stop,
    };
}
