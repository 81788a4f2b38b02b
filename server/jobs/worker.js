import { Logger, run } from 'graphile-worker';
import { createPool } from '../db/connection.js';
import { EVERY_MINUTE_TASKS, QUEUED_TASKS } from './tasks.js';

const CONCURRENCY = 4;

export async function startWorker(context) {
    const { log, settings } = context;

    const bind = ([name, task]) => [
        name,
        async (payload) => {
            try {
                await task(context, payload);
            } catch (error) {
                log.warn({ task: name, err: error }, 'Job failed and will be retried');
                // The queue stores the message, and the original may quote an address.
                throw new Error(`${name} failed`);
            }
        },
    ];

    const pgPool = createPool(settings.databaseUrl, { max: CONCURRENCY });
    const runner = await run({
        pgPool,
        concurrency: CONCURRENCY,
        pollInterval: 1000,
        noHandleSignals: true,
        logger: new Logger(() => (level, message) => log.debug(message)),
        taskList: Object.fromEntries(Object.entries({ ...QUEUED_TASKS, ...EVERY_MINUTE_TASKS }).map(bind)),
        crontab: Object.keys(EVERY_MINUTE_TASKS)
            .map((name) => `* * * * * ${name} ?max=3&priority=-1&jobKey=${name}`)
            .join('\n'),
    });

    return { stop: () => runner.stop().then(() => pgPool.end()) };
}
