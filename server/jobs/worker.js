import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import { createPool } from '../db/connection.js';
import { freeJobsOf } from './queue.js';
import { CONCURRENCY, startRunner } from './runner.js';

const RESTART_EVERY_MS = 1000;
// Longer than a job takes. A runner that has lost the database may never say that it has stopped.
const STOP_WITHIN_MS = 20_000;

/** Works the job queue, with a new runner whenever losing the database has ended the last. */
export async function startWorker(context) {
    const { db, log, settings } = context;
    const pgPool = createPool(settings.databaseUrl, { max: CONCURRENCY });
    const stopping = new AbortController();
    const { signal } = stopping;
    const note = (error) => void log.debug({ err: error }, 'The job runner was interrupted');
    let runner = await startRunner(context, pgPool);

    async function replaceRunner(failedPoolId) {
        runner.stop().catch(note);
        runner = null;
        while (!runner) {
            await sleep(RESTART_EVERY_MS, null, { signal });
            runner = await freeJobsOf(db, failedPoolId)
                .then(() => startRunner(context, pgPool))
                .catch(note);
        }
    }

    async function supervise() {
        for (;;) {
            const [{ error, workerPool }] = await once(runner.events, 'pool:fatalError', { signal });
            log.error({ err: error }, 'Jobs are paused until the database answers');
            await replaceRunner(workerPool.id);
            log.info('Jobs are running again');
        }
    }
    const supervision = supervise().catch((error) => {
        if (!signal.aborted) throw error;
    });

    async function stop() {
        stopping.abort();
        await supervision;
        if (runner) await pTimeout(runner.stop(), { milliseconds: STOP_WITHIN_MS }).catch(note);
        await pgPool.end();
    }

    return { stop };
}
