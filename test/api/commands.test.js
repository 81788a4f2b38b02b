import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ok } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { startSmtp } from '../support/smtp.js';
import { freePort, prepareTownpick } from '../support/townpick.js';

const smtp = await startSmtp();
const { env, given, guest, remove } = await prepareTownpick(smtp);

function npm(args, settings) {
    const child = spawn('npm', ['--silent', '--no-update-notifier', ...args], {
        cwd: new URL('../..', import.meta.url),
        env: { ...process.env, ...env, ...settings },
        // In a group of its own, npm and what it starts can be interrupted together, as by Ctrl-C.
        detached: true,
    });
    const result = Promise.all([once(child, 'close'), text(child.stdout), text(child.stderr)]);
    return {
        interrupt: () => process.kill(-child.pid, 'SIGINT'),
        ended: result.then(([[code], stdout, stderr]) => ({ code, output: stdout + stderr })),
    };
}

const start = (settings) => npm(['start'], settings);
const grantAdmin = (email, settings) => npm(['run', 'grant-admin', '--', email], settings);

async function assertOneLine(command, expectedCode, pattern) {
    const { code, output } = await command.ended;
    assert.match(output, /^.+\n$/);
    assert.match(output, pattern);
    assert.equal(code, expectedCode);
}

const databaseWith = (parts) => ({ DATABASE_URL: Object.assign(new URL(env.DATABASE_URL), parts).href });

const server = start();
before(() => eventually(() => ok(guest.get('/health'))));
after(async () => {
    try {
        server.interrupt();
        await server.ended;
    } finally {
        await Promise.all([smtp.stop(), remove()]);
    }
});

test('npm start migrates and serves, with no sample data, mail by SMTP and no payment provider', async () => {
    assert.deepEqual((await ok(guest.get('/cities'))).items, []);
    const { id } = await given.product();
    assert.deepEqual((await ok(guest.get(`/offers/${id}`))).availablePaymentMethods, ['cash']);
    assert.match(smtp.mailbox.sent[0].subject, /^\d{6} is your Townpick code$/);
});

test('a missing setting stops the start with one line that names it', () => {
    const names = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'MEDIA_DIR'];
    return Promise.all(
        names.map((name) => assertOneLine(start({ [name]: undefined }), 1, new RegExp(`^Set ${name} `))),
    );
});

test('so does a setting that cannot work', () => {
    const mistakes = {
        PORT: 'eighty',
        TRUST_PROXY: 'yes',
        DATABASE_URL: 'postgres://ana:pass/word@127.0.0.1/townpick',
        MEDIA_DIR: `${fileURLToPath(import.meta.url)}/inside-a-file`,
    };
    return Promise.all(
        Object.entries(mistakes).map(([name, value]) =>
            assertOneLine(start({ [name]: value }), 1, new RegExp(`Set ${name} `)),
        ),
    );
});

test('when PostgreSQL does not answer, one line says so', async () => {
    const nowhere = { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/townpick` };
    const commands = [start(nowhere), grantAdmin('ana@example.test', nowhere)];
    await Promise.all(commands.map((command) => assertOneLine(command, 1, /PostgreSQL does not answer/)));
});

test('when the database does not exist, one line says so', () =>
    assertOneLine(
        start(databaseWith({ pathname: 'townpick_never_made' })),
        1,
        /"townpick_never_made" does not exist/,
    ));

test('when the port is taken, one line says so', () =>
    assertOneLine(start(), 1, new RegExp(`Port ${env.PORT} is taken`)));

test('grant-admin creates an admin, who can then sign in', async () => {
    await assertOneLine(
        grantAdmin(' Boss@Example.test', { SMTP_URL: undefined }),
        0,
        /^boss@example.test is now an admin/,
    );
    assert.equal((await given.shopper({ email: 'boss@example.test' })).user.role, 'admin');
});

test('grant-admin promotes a shopper who is signed in', async () => {
    const shopper = await given.shopper();
    await assertOneLine(grantAdmin(shopper.user.email), 0, /is now an admin/);
    assert.deepEqual(await ok(shopper.get('/me')), { ...shopper.user, role: 'admin' });
});

test("grant-admin refuses a vendor's account, and what is not an address", async () => {
    const { owner } = await given.vendor();
    await Promise.all([
        assertOneLine(grantAdmin(owner.user.email), 1, /vendor's account/),
        assertOneLine(grantAdmin('boss'), 1, /Give an e-mail address/),
    ]);
    assert.equal((await ok(owner.get('/me'))).role, 'vendor');
});
