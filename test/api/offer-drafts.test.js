import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';
import { dayIn } from '../support/time.js';

// This server has no payment provider.
const { draftOffer, given, guest, queueOf, stop, verifiedVendor } = await startMarketplace({
    payments: null,
});
after(stop);

const vendor = await verifiedVendor();
const tokyo = await given.city({ name: 'Tokyo', timeZone: 'Asia/Tokyo', currency: 'JPY' });

const problemsOf = async (call) => Object.keys((await refused(call, 400)).fields);

test('an empty offer saves as a draft, and sending it names all that is missing', async () => {
    const draft = await ok(vendor.owner.post('/vendor/offers', {}));
    assertFields(draft, {
        state: 'draft',
        cityId: vendor.cityId,
        categoryId: vendor.categoryId,
        currency: 'EUR',
    });
    assert.deepEqual(await ok(vendor.owner.patch(`/vendor/offers/${draft.id}`, draft)), draft);
    assert.deepEqual(await problemsOf(vendor.owner.post(`/vendor/offers/${draft.id}/submit`)), [
        'type',
        'title',
        'media',
        'price',
        'paymentMethods',
        'expiresAt',
    ]);
});

const NOT_READY = [
    ['no picture', { media: [] }, 'media'],
    ['no method that this server can take', { paymentMethods: ['online'] }, 'paymentMethods'],
    ['a deposit with no percentage', { paymentMethods: ['cash', 'partial'] }, 'partialPercent'],
    ['a last day that has passed', { lastDay: dayIn(-2) }, 'expiresAt'],
    ['its last day cleared', { lastDay: null }, 'expiresAt'],
    ['a service with no slots', { type: 'service' }, 'slots'],
    ['an old price that is not above the price', { oldPrice: '30' }, 'oldPrice'],
];

for (const [flaw, edits, field] of NOT_READY) {
    test(`${flaw} can be saved but not sent`, async () => {
        const offer = await draftOffer(vendor);
        await ok(offer.edit(edits));
        assert.deepEqual(await problemsOf(offer.submit()), [field]);
        assert.deepEqual(await queueOf(vendor), []);
    });
}

test('a vendor cannot publish, rate or choose a currency by sending the field', async () => {
    const offer = await draftOffer(vendor, { status: 'published', currency: 'USD', ratingCount: 9 });
    assertFields(await ok(offer.edit({ status: 'published' })), {
        status: 'draft',
        currency: 'EUR',
        ratingCount: 0,
    });
    await refused(guest.get(`/offers/${offer.id}`), 404);
});

test('prices are read as people type them', async () => {
    const offer = await draftOffer(vendor);
    for (const price of ['3,5', '3.5', '3.50', ' 3,50 € '])
        assert.equal((await ok(offer.edit({ price }))).price, '3.50');
    assertFields(await ok(offer.edit({ price: '1.234,50', oldPrice: '', deliveryFee: ' ' })), {
        price: '1234.50',
        oldPrice: null,
        deliveryFee: '0.00',
    });
});

test('every amount that cannot be read is refused beside its field, and nothing is saved', async () => {
    const offer = await draftOffer(vendor);
    const { fields } = await refused(
        offer.edit({ price: '4.567', oldPrice: 'ten', deliveryFee: '-1', stock: 3 }),
        400,
    );
    assert.deepEqual(Object.keys(fields), ['price', 'oldPrice', 'deliveryFee']);
    assert.match(fields.price, /at most 2 decimals/);
    assertFields(await offer.read(), { price: '30.00', stock: null });
});

const slot = (start, end) => ({ weekday: 1, start, end, capacity: 4 });

const REFUSED_EDITS = [
    { slots: [slot('10:00', '10:00')] },
    { slots: [slot('10:00', '11:00'), slot('10:00', '12:00')] },
    { partialPercent: 9 },
    { partialPercent: 91 },
    { stock: -1 },
    { lastDay: '2099-02-30' },
    { cityId: randomUUID() },
    { categoryId: randomUUID() },
];

test('a value that no offer may have is refused beside its field', async () => {
    const offer = await draftOffer(vendor);
    for (const edits of REFUSED_EDITS)
        assert.deepEqual(await problemsOf(offer.edit(edits)), Object.keys(edits));
});

test("a last day is kept as that day's last millisecond in the city", async () => {
    const offer = await draftOffer(vendor);
    const days = [
        [{ lastDay: '2099-01-31' }, '2099-01-31T23:59:59.999Z'],
        [{ lastDay: '2099-06-30' }, '2099-06-30T22:59:59.999Z'],
        [{ lastDay: '2099-06-30', cityId: tokyo.id }, '2099-06-30T14:59:59.999Z'],
    ];
    for (const [edits, expiresAt] of days) assertFields(await ok(offer.edit(edits)), { ...edits, expiresAt });
});

test('a move to another city keeps the price and the last day as shown, and never rounds', async () => {
    const offer = await draftOffer(vendor, { price: '30.50', lastDay: '2099-06-30' });
    assert.deepEqual(await problemsOf(offer.edit({ cityId: tokyo.id })), ['price']);
    await ok(offer.edit({ price: '30' }));
    assertFields(await ok(offer.edit({ cityId: tokyo.id })), {
        price: '30',
        currency: 'JPY',
        lastDay: '2099-06-30',
    });
});

test('a move from a currency with three decimals drops only zeros', async () => {
    const kuwait = await given.city({ name: 'Kuwait City', timeZone: 'Asia/Kuwait', currency: 'KWD' });
    const offer = await draftOffer(vendor, { cityId: kuwait.id, price: '100', oldPrice: '120.5' });
    assertFields(await ok(offer.edit({ cityId: vendor.cityId })), {
        price: '100.00',
        oldPrice: '120.50',
        deliveryFee: '0.00',
    });
});
