import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { checkoutBody, sendCheckout } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { eventually } from '../support/eventually.js';
import { finishJobs, jobsOf } from '../support/jobQueue.js';

const { db, given, guest, mailbox, payments, launch, stop } = await prepareCluster({ LOG_LEVEL: 'debug' });
after(stop);

const person = { email: 'zuleica@example.test', fullName: 'Zuleica Quintanilha' };
const delivery = {
    recipient: 'Teodósio Quintanilha',
    phone: '+351 967 111 222',
    address: 'Beco do Mexias 4',
};
const TELLING_PARTS = [
    'zuleica',
    'quintanilha',
    '967 111 222',
    'mexias',
    'card-of-hers',
    'acupuncture',
    '38.71234',
];

async function useEverything(shopper, body) {
    await ok(shopper.patch('/me', { phone: delivery.phone }));
    await ok(shopper.get('/offers?q=acupuncture'));
    await ok(shopper.get('/geo/city?lat=38.71234&lng=-9.1'));
    await refused(shopper.get(`/people/${person.email}?token=${shopper.token}`), 404);
    await refused(shopper.get(`/offers/${person.email}%E0`), 400);
    await refused(sendCheckout(shopper, { ...body, phone: person.fullName }), 400);
}

/** Each service fails with a message that quotes a person, as real ones do. */
async function breakEverything(t, shopper, body) {
    const failingMail = t.mock.method(mailbox, 'send', async ({ to, text }) => {
        throw new Error(`550 <${to}> refused:\n    at ${text}`);
    });
    await refused(guest.post('/auth/code', person), 503);

    payments.inject('charge', () => Promise.reject(new Error(`No answer for ${body.paymentRef}`)));
    await refused(sendCheckout(shopper, body, 'key'), 503);
    payments.mend();
    await ok(sendCheckout(shopper, body, 'key'));
    await eventually(async () =>
        assert.ok((await jobsOf(db, 'mailBookingNews')).every(({ lastError }) => lastError)),
    );

    // PostgreSQL quotes the whole row that breaks a constraint.
    await db.run(sql`ALTER TABLE addresses ADD CONSTRAINT always_fails CHECK (false)`);
    await refused(shopper.post('/me/addresses', body), 500);

    const unsent = failingMail.mock.calls.map((call) => call.arguments[0]);
    failingMail.mock.restore();
    return unsent;
}

test('logs hold no token, code or personal detail, even at debug level and when things fail', async (t) => {
    const server = await launch();
    const shopper = await given.shopper(person);
    const body = checkoutBody(await given.product(), {
        ...delivery,
        paymentMethod: 'online',
        paymentRef: 'card-of-hers',
    });
    await useEverything(shopper, body);
    const unsent = await breakEverything(t, shopper, body);
    await finishJobs(db, 'mailBookingNews');
    await server.end('SIGTERM');

    const log = server.output();
    for (const useful of [
        '"route":"/geo/city"',
        'always_fails',
        'provider did not answer',
        'could not be mailed',
        'Job failed',
    ])
        assert.ok(log.includes(useful), `The log lacks ${useful}`);

    const linesWith = (pattern) => log.split('\n').filter((line) => new RegExp(pattern, 'i').test(line));
    const codes = [...mailbox.sent, ...unsent].flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
    // A process id, or the end of a duration, may be the same six digits by chance.
    const asCode = (code) => `(?<!"pid":|\\.)\\b${code}\\b`;
    for (const secret of [...TELLING_PARTS, shopper.token, ...codes.map(asCode)])
        assert.deepEqual(linesWith(secret), []);
});
