import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offerProblems, slotsProblem } from '@townpick/rules';

const slot = (weekday, start, end) => ({ weekday, start, end, capacity: 4 });

test('slots may overlap, repeat on other days and run past midnight', () => {
    assert.equal(
        slotsProblem([
            slot(1, '10:00', '12:00'),
            slot(1, '11:00', '13:00'),
            slot(2, '10:00', '12:00'),
            slot(6, '22:00', '02:00'),
        ]),
        null,
    );
});

test('a slot of no length, or two with one start, is named by its day, and day 0 is Sunday', () => {
    assert.match(slotsProblem([slot(0, '09:00', '09:00')]), /Sunday at 09:00/);
    assert.match(
        slotsProblem([slot(6, '10:00', '11:00'), slot(6, '10:00', '12:00')]),
        /Two slots .* Saturday at 10:00/,
    );
});

const NOW = '2027-03-01T12:00:00.000Z';
const READY = {
    type: 'service',
    title: 'Bread class',
    media: [{ kind: 'video' }, { kind: 'image' }],
    price: 3000,
    oldPrice: 3001,
    paymentMethods: ['cash', 'partial'],
    partialPercent: 30,
    slots: [slot(1, '10:00', '12:00')],
    expiresAt: '2027-03-01T12:00:00.001Z',
};

const fieldsAtFault = (changes, usableMethods = ['cash']) =>
    Object.keys(offerProblems({ ...READY, ...changes }, { usableMethods, now: Date.parse(NOW) }));

test('a complete offer is ready, and so is a free one, or a product without slots', () => {
    for (const changes of [{}, { price: 0, oldPrice: null }, { type: 'product', slots: [] }])
        assert.deepEqual(fieldsAtFault(changes), []);
    assert.deepEqual(fieldsAtFault({ paymentMethods: ['online'] }, ['cash', 'online']), []);
});

const FLAWS = {
    type: [null],
    title: [null],
    media: [[], [{ kind: 'video' }]],
    price: [null],
    oldPrice: [3000, 2999, 0],
    paymentMethods: [[], ['online']],
    partialPercent: [null],
    slots: [[]],
    expiresAt: [null, NOW],
};

for (const [field, values] of Object.entries(FLAWS)) {
    test(`a flaw in ${field} is reported there and nowhere else`, () => {
        for (const value of values) assert.deepEqual(fieldsAtFault({ [field]: value }), [field]);
    });
}
