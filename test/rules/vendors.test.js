import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checksRepeatedBy } from '@townpick/rules';

const REPEATS = [
    [['registration'], ['name', 'legalName', 'registrationNumber', 'documents']],
    [['address'], ['address', 'lat', 'lng', 'cityId']],
    [['phone'], ['phone']],
    [[], ['description', 'categoryId', 'logoUrl', 'coverUrl', 'media', 'email', 'website', 'instagram']],
];

for (const [checks, fields] of REPEATS) {
    test(`a new ${fields.join(', ')} repeats ${checks[0] ?? 'no'} checks`, () => {
        for (const field of fields) assert.deepEqual(checksRepeatedBy([field]), checks, field);
    });
}

test('several changes repeat each check once, in the order of the checklist', () => {
    assert.deepEqual(checksRepeatedBy(['phone', 'lat', 'lng', 'website', 'name']), [
        'registration',
        'address',
        'phone',
    ]);
});
