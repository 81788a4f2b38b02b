import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { freePort } from '../support/townpick.js';

async function runDev(settings) {
    const ports = { PORT: await freePort(), INBOX_PORT: await freePort(), APP_PORT: await freePort() };
    return promisify(execFile)(process.execPath, ['dev/run.js'], {
        cwd: new URL('../..', import.meta.url),
        env: {
            ...process.env,
            ...ports,
            DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/townpick`,
            ...settings,
        },
    });
}

test('npm run dev says in one line that PostgreSQL does not answer', () =>
    assert.rejects(runDev(), {
        code: 1,
        stderr: /^PostgreSQL does not answer at .* set DATABASE_URL[^\n]*\n$/,
    }));

test('npm run dev says in one line which port is taken, and its setting', async (context) => {
    const taken = createServer().listen(0, '127.0.0.1');
    context.after(() => taken.close());
    await once(taken, 'listening');
    const { port } = taken.address();

    await assert.rejects(runDev({ APP_PORT: port }), {
        code: 1,
        stderr: `Port ${port} is taken. Stop what is using it, or set APP_PORT to another.\n`,
    });
});
