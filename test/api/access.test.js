import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { ok } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';
import { inspectApp } from '../support/routeList.js';
import { uploadPicture } from '../support/uploads.js';

const { buy, completedOrder, db, env, given, guest, liveOffer, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

// A caller who is let in may still hear that the body is incomplete, or that the state is wrong.
const IN = 'let in';
const outcomeOf = (status) => (status < 300 || status === 400 || status === 409 ? IN : status);

const OUTCOMES = {
    anyone: { guest: IN, shopper: IN, otherVendor: IN, admin: IN, owner: IN },
    signedIn: { guest: 401, shopper: IN, otherVendor: IN, admin: IN, owner: IN },
    allButAdmins: { guest: 401, shopper: IN, otherVendor: IN, admin: 403, owner: IN },
    vendors: { guest: 401, shopper: 403, otherVendor: IN, admin: 403, owner: IN },
    vendorsAndAdmins: { guest: 401, shopper: 403, otherVendor: IN, admin: IN, owner: IN },
    owningVendor: { guest: 401, shopper: 403, otherVendor: 404, admin: 403, owner: IN },
    owner: { guest: 401, shopper: 404, otherVendor: 404, admin: 404, owner: IN },
    ownerAndAdmins: { guest: 401, shopper: 404, otherVendor: 404, admin: IN, owner: IN },
    admins: { guest: 401, shopper: 403, otherVendor: 403, admin: IN, owner: 403 },
};

const under = (prefix, ...endings) => endings.map((ending) => `${prefix}/${ending}`);

const ROUTES = {
    anyone: [
        ...under('GET ', 'health', 'openapi.json', 'cities', 'geo/city', 'categories', 'banners', 'feed'),
        ...under('GET ', 'offers', 'vendors/:id', 'media/:file'),
        ...under('GET /offers', ':id', ':id/availability', ':id/reviews'),
        ...under('POST /auth', 'code', 'token'),
    ],
    signedIn: [
        ...under('GET ', 'me', 'me/addresses', 'bookings', 'offers/:id/review'),
        ...under('POST ', 'me/addresses', 'bookings', 'reports'),
        ...under('DELETE ', 'me', 'auth/token', 'offers/:id/review'),
        'PATCH /me',
        'PUT /offers/:id/review',
    ],
    allButAdmins: ['POST /vendor'],
    vendors: [
        'GET /vendor',
        'PATCH /vendor',
        ...under('GET /vendor', 'dashboard', 'offers', 'bookings'),
        ...under('POST /vendor', 'submit', 'offers', 'appeal'),
    ],
    vendorsAndAdmins: ['POST /media', 'POST /documents'],
    owningVendor: [
        'GET /vendor/offers/:id',
        'PATCH /vendor/offers/:id',
        ...under('POST /vendor/offers/:id', 'submit', 'archive'),
    ],
    owner: [
        'PATCH /me/addresses/:id',
        'DELETE /me/addresses/:id',
        'GET /bookings/:id',
        ...under('POST /bookings/:id', 'confirm', 'deliver', 'complete', 'cancel'),
    ],
    ownerAndAdmins: ['GET /documents/:file'],
    admins: [
        ...under('GET /admin', 'queue', 'submissions/:id', 'reports/:id', 'refunds', 'time-zones', 'vendors'),
        ...under('GET /admin/vendors', ':id', ':id/impact', ':id/history'),
        ...under('POST /admin/submissions/:id', 'approve', 'decline'),
        ...under('POST /admin/vendors/:id', 'suspend', 'reinstate', 'revoke', 'decline-appeal'),
        ...under('POST /admin', 'offers/:id/takedown', 'reports/:id/dismiss'),
        ...under('POST /admin', 'reviews/:id/remove', 'refunds/:id/retry'),
        ...under('PUT /admin', 'categories/order', 'banners/order', 'picks/order'),
        ...under('/admin', 'cities', 'categories', 'banners', 'picks').flatMap((list) => [
            `GET ${list}`,
            `POST ${list}`,
            `PATCH ${list}/:id`,
            `DELETE ${list}/:id`,
        ]),
    ],
};

const EXPECTED = new Map(
    Object.entries(ROUTES).flatMap(([who, routes]) => routes.map((route) => [route, OUTCOMES[who]])),
);

// These end a session or change a role, so their callers cannot be used again.
const USES_UP_ITS_CALLERS = ['DELETE /me', 'DELETE /auth/token', 'POST /vendor'];

async function newScene() {
    const vendor = await verifiedVendor();
    const callers = {
        guest,
        shopper: await given.shopper(),
        otherVendor: (await given.vendor()).owner,
        admin: await given.admin(),
        owner: vendor.owner,
    };
    return { vendor, offer: await liveOffer(vendor), buyer: await given.shopper(), callers };
}

const fileAt = (url) => ({ id: url.split('/').at(-1) });
const reviewBy = ({ user }, offer) => given.row('reviews', { userId: user.id, offerId: offer.id, stars: 3 });

// Makes the real thing that a path's parameter names, so that a 404 can only mean "not yours".
const TARGETS = {
    vendors: ({ vendor }) => vendor,
    documents: ({ vendor }) => fileAt(vendor.documents[0]),
    media: ({ offer }) => fileAt(offer.media[0].url),
    submissions: ({ offer }) => offer.send({ description: 'Baked at dawn.' }),
    bookings: ({ buyer, offer }) => completedOrder(buyer, offer),
    reviews: ({ buyer, offer }) => reviewBy(buyer, offer),
    cities: () => given.city(),
    categories: () => given.category(),
    addresses: ({ vendor: { owner, phone, address, cityId } }) =>
        ok(owner.post('/me/addresses', { recipient: 'Rui', phone, address, cityId })),
    banners: async ({ callers: { admin } }) =>
        ok(admin.post('/admin/banners', { headline: 'Fresh', imageUrl: await uploadPicture(admin) })),
    picks: async ({ vendor }) => given.row('picks', { offerId: (await liveOffer(vendor)).id, note: 'Good.' }),
    reports: async ({ offer }) =>
        ok(
            (await given.shopper()).post('/reports', {
                subject: 'offer',
                subjectId: offer.id,
                reason: 'Stale.',
            }),
        ),
    async offers({ vendor, callers }) {
        const offer = await liveOffer(vendor);
        for (const caller of Object.values(callers)) if (caller.user) await reviewBy(caller, offer);
        return offer;
    },
    async refunds({ buyer, offer }) {
        const { id } = await ok(buy(buyer, offer, { paymentMethod: 'online' }));
        await ok(buyer.post(`/bookings/${id}/cancel`));
        return db.one(sql`SELECT payment_id AS id FROM bookings WHERE id = ${id}`);
    },
};

async function fillIn(pattern, scene) {
    const [, collection, parameter] = /(\w+)\/(:\w+)/.exec(pattern) ?? [];
    return parameter ? pattern.replace(parameter, (await TARGETS[collection](scene)).id) : pattern;
}

const { app, routes: served } = await inspectApp(env);
const usualScene = await newScene();
const { name, cityId, categoryId } = usualScene.vendor;
const BODIES = { 'POST /vendor': { name, cityId, categoryId } };

test('every route has an expectation here, and every expectation a route', () => {
    assert.deepEqual(served.toSorted(), Object.values(ROUTES).flat().sort());
});

test('the server refuses a route that declares no access rule', () => {
    assert.throws(() => app.get('/forgotten', () => 'open to all'), /declares no access rule/);
});

for (const route of served) {
    test(route, async () => {
        const [method, pattern] = route.toLowerCase().split(' ');
        const scene = USES_UP_ITS_CALLERS.includes(route) ? await newScene() : usualScene;
        const path = await fillIn(pattern, scene);
        const body = ['get', 'delete'].includes(method) ? undefined : (BODIES[route] ?? {});
        const outcomes = {};
        for (const [who, client] of Object.entries(scene.callers)) {
            outcomes[who] = outcomeOf((await client[method](path, body)).status);
        }
        assert.deepEqual(outcomes, EXPECTED.get(route));
    });
}
