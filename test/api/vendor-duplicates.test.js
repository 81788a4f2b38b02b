import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, applicant, decide, stop, verifiedVendor } = await startMarketplace();
after(stop);

async function warningsOn({ id }) {
    const { profile } = await ok(admin.get(`/admin/submissions/${id}`));
    return profile.duplicates.map(({ id, state, same }) => ({ id, state, same }));
}

const warningsFor = async (fields) => warningsOn(await (await applicant(fields)).send());

const SPELLINGS = [
    ['registrationNumber', 'PT 509 442 013', 'pt509.442.013'],
    ['registrationNumber', 'HRB 12-345', 'HRB\u00a012\u2013345'],
    ['phone', '+1 (202) 555-0142', '+12025550142'],
    ['phone', '+351 912 000 444', '00351 912000444'],
    ['phone', '+351 913 000 555', '913 000 555'],
    ['phone', '+44 20 7946 0958', '+44 (0)20 7946 0958'],
];

for (const [field, first, second] of SPELLINGS) {
    test(`${second} is the same ${field} as ${first}`, async () => {
        const { id } = await verifiedVendor({ [field]: first });
        assert.deepEqual(await warningsFor({ [field]: second }), [{ id, state: 'verified', same: [field] }]);
    });
}

test('a vendor duplicates neither itself nor a near number', async () => {
    const vendor = await verifiedVendor({ registrationNumber: '600 100 200', phone: '+351 930 100 200' });
    assert.deepEqual(await warningsOn(await vendor.send({ description: 'Baked at dawn.' })), []);
    assert.deepEqual(await warningsFor({ registrationNumber: '600 100 201', phone: '+351 930 100 201' }), []);
});

test('a suspended vendor counts', async () => {
    const details = { registrationNumber: '700 100 200', phone: '+351 940 100 200' };
    const { id } = await ok(decide.suspend(await verifiedVendor(details)));
    assert.deepEqual(await warningsFor(details), [
        { id, state: 'suspended', same: ['registrationNumber', 'phone'] },
    ]);
});

test('a suspended applicant cannot shed its number by editing it or by leaving', async () => {
    const details = { registrationNumber: '800 100 200' };
    const [suspended, returning] = [await applicant(details), await applicant(details)];
    await suspended.send();
    await ok(decide.suspend(suspended));
    const application = await returning.send();
    const expected = [{ id: suspended.id, state: 'suspended', same: ['registrationNumber'] }];

    await ok(suspended.edit({ registrationNumber: '1' }));
    assert.deepEqual(await warningsOn(application), expected);
    await ok(suspended.owner.delete('/me'));
    assert.deepEqual(await warningsOn(application), expected);
});
