import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { enqueue } from '@townpick/server/jobs/queue.js';
import { createClient, ok, refused } from '../support/client.js';
import { finishJobs } from '../support/jobQueue.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, guest, url, stop } = await startTownpick();
after(stop);

const leaveUnused = ({ user }, days) =>
    db.run(sql`
        UPDATE sessions SET last_used_at = last_used_at - make_interval(days => ${days}) WHERE user_id = ${user.id}`);

const storedFor = ({ user }) =>
    db.all(sql`SELECT s::text AS text FROM sessions s WHERE user_id = ${user.id}`);

test('a missing or unknown token gets a 401', async () => {
    await refused(guest.get('/me'), 401);
    await refused(createClient(url, 'unknown').get('/me'), 401);
    await refused(createClient(url, 'unknown').get('/feed'), 401);
});

test("signing out revokes that device's token and no other", async () => {
    const phone = await given.shopper();
    const tablet = await given.shopper({ email: phone.user.email });
    await ok(phone.delete('/auth/token'));
    await refused(phone.get('/me'), 401);
    assert.equal((await ok(tablet.get('/me'))).id, phone.user.id);
});

test('the database does not hold the token', async () => {
    const shopper = await given.shopper();
    const [{ text }] = await storedFor(shopper);
    const asBytes = ['utf8', 'base64url'].map((encoding) =>
        Buffer.from(shopper.token, encoding).toString('hex'),
    );
    for (const form of [shopper.token, ...asBytes]) assert.ok(!text.includes(form));
});

test('a token expires after 90 days unused, and each use starts the count again', async () => {
    const shopper = await given.shopper();
    for (const days of [89, 89]) {
        await leaveUnused(shopper, days);
        await ok(shopper.get('/me'));
    }
    await leaveUnused(shopper, 90);
    await refused(shopper.get('/me'), 401);
});

test('expired tokens are cleared away, and live ones are not', async () => {
    const [gone, active] = [await given.shopper(), await given.shopper()];
    await leaveUnused(gone, 90);
    await enqueue(db, 'forgetOldSignIns', {});
    await finishJobs(db, 'forgetOldSignIns');
    assert.deepEqual(await storedFor(gone), []);
    await ok(active.get('/me'));
});

test('the role is read on every request', async () => {
    const admin = await given.admin();
    await ok(admin.get('/admin/queue'));
    await db.run(sql`UPDATE users SET role = 'shopper' WHERE id = ${admin.user.id}`);
    assert.equal((await refused(admin.get('/admin/queue'), 403)).message, 'Not allowed');
});

test('a profile edit changes only what it names, and never the role or the address', async () => {
    const shopper = await given.shopper();
    const changes = { phone: '+1 (202) 555-0142', defaultCityId: (await given.usualCity()).id };
    const edited = await ok(shopper.patch('/me', { ...changes, role: 'admin', email: 'new@example.test' }));
    assert.deepEqual(edited, { ...shopper.user, ...changes });
    assert.deepEqual(await ok(shopper.patch('/me', { phone: ' ', defaultCityId: null })), shopper.user);
});
