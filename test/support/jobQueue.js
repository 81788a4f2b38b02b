import assert from 'node:assert/strict';
import { sql } from '@townpick/server/db/sql.js';
import { eventually } from './eventually.js';

/** A task's queued jobs, newest first, each with the seconds from its queuing until it is due. */
export const jobsOf = (db, task) =>
    db.all(sql`
        SELECT attempts, last_error, extract(epoch FROM run_at - created_at) AS delay_seconds
        FROM graphile_worker.jobs WHERE task_identifier = ${task} ORDER BY id DESC`);

/** Makes a task's waiting jobs due now, so that a test need not wait for them. */
export const bringForward = (db, task) =>
    db.run(sql`
        SELECT FROM graphile_worker.reschedule_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = ${task}), run_at => now())`);

/** Runs a task's jobs, and their retries, without their delays until none is left. */
export const finishJobs = (db, task) =>
    eventually(async () => {
        await bringForward(db, task);
        assert.deepEqual(await jobsOf(db, task), []);
    });

/** Runs the payment jobs without their delays, until every charge has ended as a booking or a refund. */
export async function settleAllPayments(db) {
    for (const task of ['settleUnfinishedPayment', 'undoAbandonedCharge', 'sendRefund'])
        await finishJobs(db, task);
}
