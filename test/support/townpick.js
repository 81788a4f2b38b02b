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

export const freePort = async () => String(await getPort({ host: '127.0.0.1' }));

/** A new, empty database, with the settings for a server on it and the means to set a scene there. */
export async function prepareTownpick({ settings, mailbox = createMailbox() } = {}) {
    const database = await createScratchDatabase();
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
        DATABASE_URL: database.url,
        PUBLIC_URL: url,
        HOST: '127.0.0.1',
        PORT: port,
        MEDIA_DIR: await mkdtemp(join(tmpdir(), 'townpick-media-')),
        RATE_LIMIT_PER_MINUTE: '1000000',
        LOG_LEVEL: 'error',
        ...settings,
    };
    const db = openDatabase(database.url);

    async function remove() {
        await db.close();
        await database.drop();
        await rm(env.MEDIA_DIR, { recursive: true });
    }

    return {
        url,
        env,
        db,
        mailbox,
        guest: createClient(url),
        given: createGiven({ url, db, mailbox }),
        remove,
    };
}

/**
 * Starts the real server on a new, empty database. Pass `payments: null` for a server without a
 * provider, `settings` to add environment variables, and an `smtp` server to send mail through it.
 */
export async function startTownpick({ payments = createTestPayments(), settings, smtp } = {}) {
    const { remove, ...townpick } = await prepareTownpick({
        settings: { ...smtp?.settings, ...settings },
        mailbox: smtp?.mailbox,
    });
    const mail = smtp ? undefined : townpick.mailbox;
    const server = await startServer({ mail, payments }, townpick.env).catch(async (error) => {
        await remove();
        throw error;
    });
    return { ...townpick, payments, stop: () => server.close().finally(remove) };
}
