import assert from 'node:assert/strict';
import { sql } from '@townpick/server/db/sql.js';
import { eventually } from './eventually.js';

const WAITING = sql`
    SELECT count(*) AS waiting FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/**
 * Makes calls overlap in a known order, and gives their replies. While `lock` is held, each call
 * runs until it ends or waits in the database, and only then does the next one start.
 */
export async function overlap(db, lock, ...calls) {
    const replies = [];
    let ended = 0;
    await db.transaction(async (tx) => {
        await tx.run(lock);
        for (const call of calls) {
            replies.push(call().finally(() => ended++));
            await eventually(async () =>
                assert.equal((await db.one(WAITING)).waiting + ended, replies.length),
            );
        }
        assert.ok(ended < calls.length, 'The lock held up no call, so none overlapped');
    });
    return Promise.all(replies);
}
