import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';
import { createLog } from './log.js';
import { createSmtpMail } from './mail/smtp.js';
import { readSettings, SetupError } from './settings.js';

async function prepareMediaDir({ mediaDir }) {
    try {
        await mkdir(mediaDir, { recursive: true });
        await access(mediaDir, constants.W_OK);
    } catch (cause) {
        throw new SetupError(`Cannot write to ${mediaDir} (${cause.code}). Set MEDIA_DIR to another folder.`);
    }
}

async function listen(app, { host, port }) {
    await app.ready();
    await app.listen({ host, port }).catch(({ code }) => {
        throw new SetupError(
            code === 'EADDRINUSE'
                ? `Port ${port} is taken. Stop what is using it, or set PORT to another.`
                : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
        );
    });
}

/**
 * Migrates, listens and works the job queue. Mail defaults to SMTP. Without `payments`, the server
 * takes cash only.
 */
export async function startServer({ mail, payments } = {}, env = process.env) {
    const settings = readSettings(env, { needsSmtp: !mail });
    const log = createLog(settings);
    await prepareMediaDir(settings);
    await migrate(settings.databaseUrl);

    const db = openDatabase(settings.databaseUrl);
    const smtp = mail ? null : createSmtpMail(settings);
    const context = { settings, log, db, mail: mail ?? smtp, payments };
    const app = await buildApp(context);
    let worker;

    async function close() {
        await app.close();
        await worker?.stop();
        smtp?.close();
        await db.close();
    }

    try {
        await listen(app, settings);
        worker = await startWorker(context);
    } catch (error) {
        await close();
        throw error;
    }
    return { close };
}
