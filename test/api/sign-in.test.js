import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { ok, refused } from '../support/client.js';
import { otherCodeThan } from '../support/mailbox.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, guest, mailbox, stop } = await startTownpick({ settings: { TRUST_PROXY: '1' } });
after(stop);

const newAddress = () => `${randomUUID()}@example.test`;
const askForCode = (email, client = '192.0.2.1') =>
    guest.post('/auth/code', { email }, { 'x-forwarded-for': client });
const signIn = (fields) => guest.post('/auth/token', { fullName: 'Ana Ribeiro', ...fields });
const guessWrong = ({ email, code }) => signIn({ email, code: otherCodeThan(code) });

async function mailedCode(email = newAddress(), client = undefined) {
    await ok(askForCode(email, client));
    return { email, code: await mailbox.codeFor(email) };
}

const letTimePass = ({ email }, interval) =>
    db.run(
        sql`UPDATE sign_in_codes SET created_at = created_at - ${interval}::interval WHERE email = ${email}`,
    );

test('a right code for a new address asks for a name, and stays usable', async () => {
    const mailed = await mailedCode();
    await refused(guest.post('/auth/token', mailed), 400, 'name_required');
    await refused(signIn({ ...mailed, fullName: '  ' }), 400, 'name_required');

    const { user } = await ok(signIn({ ...mailed, role: 'admin' }));
    assert.deepEqual([user.email, user.fullName, user.role], [mailed.email, 'Ana Ribeiro', 'shopper']);
});

test('an address in another case signs in to the same account, which keeps its name', async () => {
    const { user } = await given.shopper({ email: 'rita@example.test', fullName: 'Rita Sousa' });
    await ok(askForCode(' Rita@Example.TEST '));
    const code = await mailbox.codeFor(user.email);
    assert.deepEqual((await ok(signIn({ email: 'RITA@example.test', code: ` ${code}\n` }))).user, user);
});

test('a code works once, and only for its address', async () => {
    const mailed = await mailedCode();
    await refused(signIn({ ...mailed, email: newAddress() }), 400);
    await ok(signIn(mailed));
    await refused(signIn(mailed), 400, 'code_expired');
});

test('codes differ from one another', async () => {
    const mailed = await atOnce(4, () => mailedCode());
    assert.ok(new Set(mailed.map(({ code }) => code)).size > 2);
});

test('a code lasts 10 minutes', async () => {
    const [fresh, stale] = await atOnce(2, () => mailedCode());
    await letTimePass(fresh, '9 minutes');
    await letTimePass(stale, '10 minutes');
    await ok(signIn(fresh));
    await refused(signIn(stale), 400, 'code_expired');
});

test('a code allows 5 tries, and a wrong one is a 400', async () => {
    const [lucky, unlucky] = await atOnce(2, () => mailedCode());
    await atOnce(4, () => refused(guessWrong(lucky), 400, 'wrong_code'));
    await ok(signIn(lucky));
    await atOnce(5, () => refused(guessWrong(unlucky), 400, 'wrong_code'));
    await refused(signIn(unlucky), 400, 'code_expired');
});

test('an address gets 5 unused codes an hour from one client', async () => {
    const email = newAddress();
    await ok(signIn(await mailedCode(email)));
    assert.deepEqual(countStatuses(await atOnce(6, () => askForCode(email))), { 200: 5, 429: 1 });
    await ok(askForCode(email, '192.0.2.2'));

    await letTimePass({ email }, '1 hour');
    await ok(askForCode(email));
});

test('the addresses of one IPv6 network count as one client', async () => {
    const email = newAddress();
    const replies = await atOnce(6, (host) => askForCode(email, `2001:db8::${host + 1}`));
    assert.deepEqual(countStatuses(replies), { 200: 5, 429: 1 });
});

test('an address gets 50 wrong tries a day from all clients together', async () => {
    const email = newAddress();
    let mailed;
    for (const [client, tries] of [5, 5, 5, 5, 5, 5, 5, 5, 5, 4, 1].entries()) {
        mailed = await mailedCode(email, `192.0.2.${client}`);
        await atOnce(tries, () => refused(guessWrong(mailed), 400, 'wrong_code'));
    }
    await refused(signIn(mailed), 429);
    await refused(askForCode(email, '192.0.2.99'), 429);

    await letTimePass(mailed, '1 day');
    await ok(signIn(await mailedCode(email)));
});

test('replies do not reveal whether an account exists', async () => {
    async function repliesFor(email) {
        const unasked = await guest.post('/auth/token', { email, code: '123456' });
        const asked = await askForCode(email);
        const code = otherCodeThan(await mailbox.codeFor(email));
        const guessed = await guest.post('/auth/token', { email, code });
        return [unasked, asked, guessed].map(({ status, body }) => [status, body]);
    }
    const { user } = await given.shopper();
    assert.deepEqual(await repliesFor(user.email), await repliesFor(newAddress()));
});

test('a mistyped address or code is explained beside its field', async () => {
    const { fields } = await refused(signIn({ email: 'ana@example', code: '123' }), 400);
    assert.match(fields.email, /name@example.com/);
    assert.match(fields.code, /6 digits/);
});
