import { sql } from '../db/sql.js';

/**
 * Adds a job inside the caller's transaction, so that it exists exactly when the change does.
 * A payload holds ids only: personal details stay in tables that deleting an account wipes.
 * A list of payloads runs the task for each, and retries only those that failed.
 * A job replaces a waiting one with the same `key`, and `urgent` ones go ahead of mail.
 */
export const enqueue = (tx, task, payload, { delaySeconds = 0, key = null, urgent = false } = {}) =>
    tx.run(sql`
        SELECT FROM graphile_worker.add_job(
            ${task}, ${JSON.stringify(payload)}, job_key => ${key}, priority => ${urgent ? -1 : 0},
            run_at => now() + make_interval(secs => ${delaySeconds}))`);

/** Frees the jobs that a stopped pool of workers could not hand back. */
export const freeJobsOf = (db, poolId) =>
    db.run(sql`SELECT graphile_worker.force_unlock_workers(${[poolId]})`);

/**
 * Frees the jobs of a server that died, which the queue would otherwise leave locked for four hours.
 * Every task gives up well within this time, and is safe to run twice.
 */
export const freeOrphanedJobs = ({ db }) =>
    db.run(sql`
        SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
        FROM graphile_worker.jobs WHERE locked_at < now() - interval '45 seconds'`);
