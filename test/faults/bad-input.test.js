import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { requestsFor } from '../support/badInput.js';
import { book, checkoutBody, moveThrough } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { prepareCluster } from '../support/cluster.js';
import { SEED } from '../support/property.js';
import { dayIn, instantIn } from '../support/time.js';
import { uploadPicture } from '../support/uploads.js';

const { given, guest, url: origin, launch, stop } = await prepareCluster();
after(stop);
const server = await launch();

const sameFor = (names, value) => Object.fromEntries(names.map((name) => [name, value]));

/** Real things for requests to name, and the people who may name them. */
async function setScene() {
    const [shopper, admin, vendor] = await Promise.all([given.shopper(), given.admin(), given.vendor()]);
    const { owner } = vendor;
    const [product, service] = await Promise.all([given.product({ vendor }), given.service({ vendor })]);
    const [picture, adminPicture] = await Promise.all([owner, admin].map(uploadPicture));

    async function review() {
        await moveThrough(owner, await ok(book(shopper, service)), 'confirm', 'complete');
        return ok(shopper.put(`/offers/${service.id}/review`, { stars: 4, comment: 'Good' }));
    }

    async function submission() {
        await ok(owner.patch(`/vendor/offers/${product.id}`, { media: [{ url: picture }] }));
        return ok(owner.post(`/vendor/offers/${product.id}/submit`));
    }

    // The first of these that a path contains makes the thing that its id names.
    const subjects = {
        '/reviews/': review,
        '/review': () => review().then(() => service),
        '/submissions/': submission,
        '/offers/': () => service,
        '/vendors/': () => vendor,
        '/cities/': given.city,
        '/categories/': given.category,
        '/bookings/': () => ok(book(shopper, product)),
        '/addresses/': () => ok(shopper.post('/me/addresses', checkoutBody(product))),
        '/reports/': () =>
            ok(shopper.post('/reports', { subject: 'offer', subjectId: product.id, reason: 'Wilted' })),
        '/banners/': () => ok(admin.post('/admin/banners', { imageUrl: adminPicture, headline: 'Spring' })),
        '/picks/': () =>
            ok(admin.post('/admin/picks', { offerId: service.id, note: 'A favourite', sort: 0 })),
    };
    const subjectOf = (path) => Object.entries(subjects).find(([part]) => path.includes(part))?.[1]();

    const examples = {
        ...checkoutBody(service),
        ...checkoutBody(product, { paymentRef: 'card' }),
        'idempotency-key': [...'abcdefghij'],
        uuid: [service.id, vendor.id, vendor.cityId],
        'date-time': instantIn(30),
        to: dayIn(14),
        categoryId: vendor.categoryId,
        email: shopper.user.email,
        code: '123456',
        icon: 'bicycle',
        file: picture.split('/').at(-1),
        timeZone: 'Europe/Lisbon',
        currency: 'EUR',
        ...sameFor(['website', 'facebook', 'instagram', 'tiktok'], 'example.test'),
        imageUrl: adminPicture,
        ...sameFor(['url', 'logoUrl', 'coverUrl'], picture),
        ...sameFor(['start', 'end'], ['10:00', '11:00', '23:59']),
        ...sameFor(['price', 'oldPrice', 'deliveryFee', 'minPrice', 'maxPrice'], ['13.95', '200']),
        ...sameFor(['lat', 'lng', 'limit'], 5),
        ...sameFor(['topRated', 'hideExpired'], [true, false]),
        ...sameFor(['cursor', 'viewed', 'payment'], ''),
    };
    return { shopper, admin, owner, subjectOf, examples };
}

function callersFor(path, { security }, { shopper, owner, admin }) {
    if (path.startsWith('/admin')) return [admin];
    if (/^\/(vendor\/|media|documents)/.test(path)) return [owner];
    return security.length > 0 ? [shopper, owner] : [guest];
}

function assertNoServerError({ status, body }, request) {
    assert.ok(
        status < 500,
        `${status} for ${JSON.stringify(request).slice(0, 2000)}\n${server.output().slice(-1500)}`,
    );
    if (status >= 400) assert.ok(body.code && body.message, `${status} without a code and a message`);
}

const { paths } = await ok(guest.get('/openapi.json'));
const sceneForReads = await setScene();

for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
        test(`bad input to ${method.toUpperCase()} ${path} never gets a 5xx`, async () => {
            const isRead = method === 'get';
            const scene = isRead ? sceneForReads : await setScene();
            const subject = await scene.subjectOf(path);
            const requests = requestsFor(path, operation, { ...scene.examples, id: subject?.id });
            const numRuns = operation.requestBody || operation.parameters?.length > 1 ? 30 : 12;
            const calls = fc.tuple(fc.constantFrom(...callersFor(path, operation, scene)), requests);

            for (const [caller, request] of fc.sample(calls, { seed: SEED, numRuns, unbiased: true })) {
                const { url, body, headers } = request;
                assertNoServerError(await caller[method](url, isRead ? undefined : body, headers), request);
            }
        });
    }
}

test('a request that cannot even be parsed is refused in the usual form', async () => {
    const post = (type, body) => ['/auth/code', { method: 'POST', headers: { 'content-type': type }, body }];
    const cases = [
        [400, post('application/json', '{"email":')],
        [400, post('application/json', '{"__proto__":{"email":"ana@example.test"}}')],
        [400, post('application/json', '['.repeat(50_000) + ']'.repeat(50_000))],
        [415, post('application/xml', '<email/>')],
        [400, ['/offers/%E0%A4%A']],
        [400, ['/offers?q=one&q=two']],
        [404, ['/nothing-here']],
    ];
    for (const [status, [path, options]] of cases) {
        const response = await fetch(origin + path, options);
        const { code, message } = await response.json();
        assert.deepEqual([response.status, typeof code, typeof message], [status, 'string', 'string'], path);
    }
});
