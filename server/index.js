import { buildApp } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { startWorker } from './jobs/worker.js';
import { createLog } from './log.js';
import { createSmtpMail } from './mail/smtp.js';
import { readSettings, SetupError } from './settings.js';

/**
 * Migrates, listens and works the job queue. Mail defaults to SMTP. Without `payments`, the server
 * takes cash only.
 */
export async function startServer({ mail, payments } = {}, env = process.env) {
    const settings = readSettings(env, { needsSmtp: !mail });
    const log = createLog(settings);
    await migrate(settings.databaseUrl);

    const db = openDatabase(settings.databaseUrl);
    const smtp = mail ? null : createSmtpMail(settings);
    const context = { settings, log, db, mail: mail ?? smtp, payments };
    const app = await buildApp(context);
    const worker = await startWorker(context);

    async function close() {
        await app.close();
        await worker.stop();
        smtp?.close();
        await db.close();
    }

    try {
        await app.listen({ host: settings.host, port: settings.port });
    } catch (error) {
        await close();
        if (error.code !== 'EADDRINUSE') throw error;
        throw new SetupError(
            `Port ${settings.port} is taken. Stop what is using it, or set PORT to another.`,
        );
    }
    return { close };
}
