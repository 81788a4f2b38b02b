import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, applicant, decide, stop, verifiedVendor } = await startMarketplace();
after(stop);

const vendors = {
    unsubmitted: await applicant({ name: 'Café São João' }),
    waiting: await applicant({ name: 'O’Neill’s Bikes', legalName: 'Velocipede Lda' }),
    declined: await applicant({ name: 'Tile Studio', registrationNumber: '612345678' }),
    verified: await verifiedVendor({ name: 'Tile Museum', registrationNumber: 'PT 509 442 013' }),
    revoked: await verifiedVendor({ name: 'Old Mill' }),
    suspended: await verifiedVendor({ name: '寿司の店' }),
};
await vendors.waiting.send();
await ok(decide.decline(await vendors.declined.send()));
await vendors.verified.send({ name: 'Azulejo House' });
await ok(decide.revoke(vendors.revoked));
await ok(decide.suspend(vendors.suspended));

const list = (query) => admin.get(`/admin/vendors?${new URLSearchParams(query)}`);
const statesFound = async (query) => (await ok(list(query))).items.map(({ state }) => state);

test('each state filters to its own vendors', async () => {
    for (const [state, { id }] of Object.entries(vendors)) {
        assert.deepEqual(idsOf((await ok(list({ state }))).items), [id], state);
    }
    await refused(list({ state: 'famous' }), 400);
});

const SEARCHES = {
    'cafe sao': ['unsubmitted'],
    "o'neill": ['waiting'],
    VELOCI: ['waiting'],
    ' tile ': ['verified', 'declined'],
    azulejo: ['verified'],
    'pt 509': ['verified'],
    509442013: ['verified'],
    '612 345 678': ['declined'],
    寿司: ['suspended'],
    '%': [],
    "') | !\\": [],
};

for (const [q, states] of Object.entries(SEARCHES)) {
    test(`searching for "${q}" finds ${states.join(' and ') || 'no'} vendors`, async () => {
        assert.deepEqual(await statesFound({ q }), states);
    });
}

test('a search and a state narrow the list together', async () => {
    assert.deepEqual(await statesFound({ q: 'tile', state: 'declined' }), ['declined']);
});

test('pages run newest first, with a total', async () => {
    const first = await ok(list({ limit: 4 }));
    const second = await ok(list({ limit: 4, cursor: first.nextCursor }));
    assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(Object.values(vendors)).reverse());
    assert.deepEqual([first.total, second.nextCursor], [6, null]);
});
