import { Logger, run } from 'graphile-worker';
import { EVERY_MINUTE_TASKS, QUEUED_TASKS } from './tasks.js';

export const CONCURRENCY = 4;

function taskListFor(context) {
    function bind([name, task]) {
        async function runOne(payload) {
            try {
                await task(context, payload);
            } catch (error) {
                context.log.warn({ task: name, err: error }, 'Job failed and will be retried');
                // The queue stores the message, and the original may quote an address.
                throw new Error(`${name} failed`);
            }
        }
        return [name, (payload) => (Array.isArray(payload) ? payload.map(runOne) : runOne(payload))];
    }
    return Object.fromEntries(Object.entries({ ...QUEUED_TASKS, ...EVERY_MINUTE_TASKS }).map(bind));
}

/** Runs jobs until it is stopped, or until it cannot record how one ended and emits `pool:fatalError`. */
export const startRunner = (context, pgPool) =>
    run({
        pgPool,
        concurrency: CONCURRENCY,
        pollInterval: 1000,
        noHandleSignals: true,
        // Unbatched, a failure to record a job's end is an unhandled rejection, which ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        logger: new Logger(() => (level, message) => context.log.debug(message)),
        taskList: taskListFor(context),
        crontab: Object.keys(EVERY_MINUTE_TASKS)
            .map((name) => `* * * * * ${name} ?max=3&priority=-1&jobKey=${name}`)
            .join('\n'),
    });
