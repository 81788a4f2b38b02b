import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing, for work that a job does in the background. */
export async function eventually(check, { seconds = 30 } = {}) {
    const deadline = Date.now() + seconds * 1000;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(40);
        }
    }
}
