import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { LIMITS } from '@townpick/rules';
import { raw, sql } from '@townpick/server/db/sql.js';
import { atOnce, countStatuses } from '../support/atOnce.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { everyDayAt } from '../support/given.js';
import { slotsOf } from '../support/lookups.js';
import { dayIn, instantIn } from '../support/time.js';
import { freePort } from '../support/townpick.js';

const PER_MINUTE = 30;

const { db, given, guest, url, launch, stop } = await prepareCluster({
    RATE_LIMIT_PER_MINUTE: String(PER_MINUTE),
});
after(stop);
const [behindProxy, direct] = await Promise.all([
    launch({ TRUST_PROXY: '1' }),
    launch({ PORT: await freePort() }),
]);

const offer = await given.service({ expiresAt: instantIn(400) });

const from = (client) => ({ 'x-forwarded-for': client });

test('an oversized body is refused before it has been sent', async (t) => {
    const headers = { 'content-type': 'application/json', 'content-length': 10_000_000 };
    const upload = request(`${url}/auth/code`, { method: 'POST', headers });
    t.after(() => upload.destroy());
    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    await refused({ status: response.statusCode, body: await json(response) }, 413, 'too_large');
});

test('an oversized address is refused in the usual form', async () => {
    await refused(guest.get(`/offers?q=${'a'.repeat(20_000)}`), 431, 'too_large');
});

test('the largest offer that the limits allow fits in a body', async () => {
    const starts = Array.from({ length: LIMITS.slots / 7 }, (_, step) =>
        new Date(step * 600_000).toISOString().slice(11, 16),
    );
    const { slots } = await ok(
        offer.vendor.owner.post('/vendor/offers', {
            description: '😀'.repeat(LIMITS.description),
            closedDates: Array.from({ length: LIMITS.closedDates }, (_, days) => dayIn(days)),
            slots: starts.flatMap((start) => everyDayAt(start, '23:59', LIMITS.stock)),
        }),
    );
    assert.equal(slots.length, LIMITS.slots);
});

test('availability covers at most 366 days', async () => {
    assert.equal((await slotsOf(guest, offer, dayIn(2), dayIn(367))).length, 366);
    for (const to of [dayIn(368), '2999-12-31']) {
        const call = guest.get(`/offers/${offer.id}/availability?from=${dayIn(2)}&to=${to}`);
        assert.match((await refused(call, 400)).message, /at most 366 days/);
    }
});

test('a client over its rate is told when to try again, and others carry on', async () => {
    const get = (path, client) => behindProxy.as(guest).get(path, undefined, from(client));
    const paths = ['/cities', '/me', '/nothing-here'];
    const allowed = await atOnce(PER_MINUTE, (turn) => get(paths[turn % 3], '192.0.2.1'));
    assert.deepEqual(countStatuses(allowed), { 200: 10, 401: 10, 404: 10 });

    const oneMore = await get('/feed', '192.0.2.1');
    assert.match((await refused(oneMore, 429, 'too_many')).message, /Try again in/);
    assert.ok(oneMore.headers.get('retry-after') > 0);
    await ok(get('/health', '192.0.2.1'));
    await ok(get('/feed', '192.0.2.2'));
});

test('asking for sign-in codes has a tenth of the rate', async () => {
    const replies = await atOnce(5, (turn) =>
        behindProxy.as(guest).post('/auth/code', { email: `person${turn}@example.test` }, from('192.0.2.3')),
    );
    assert.deepEqual(countStatuses(replies), { 200: 3, 429: 2 });
});

test('without TRUST_PROXY, a client cannot escape its rate by naming another address', async () => {
    const replies = await atOnce(PER_MINUTE + 1, (turn) =>
        direct.as(guest).get('/cities', undefined, from(`192.0.2.${turn}`)),
    );
    assert.deepEqual(countStatuses(replies), { 200: PER_MINUTE, 429: 1 });
});

test('however many ways filters combine, a connection prepares a bounded number of statements', () =>
    db.transaction(async (tx) => {
        for (let variant = 0; variant < 600; variant++)
            assert.deepEqual(await tx.one(raw(`SELECT ${variant} AS variant`)), { variant });
        assert.ok((await tx.one(sql`SELECT count(*) FROM pg_prepared_statements`)).count <= 500);
    }));
