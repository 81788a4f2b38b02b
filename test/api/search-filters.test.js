import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok } from '../support/client.js';
import { everyItem, titlesOf } from '../support/lookups.js';
import { instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, stop } = await startTownpick();
after(stop);

/** Publishes offers, newest first, in a category of their own. Gives a search for titles there. */
async function searchAmong(fieldsByTitle) {
    const { id: categoryId } = await given.category();
    for (const [age, [title, fields]] of Object.entries(fieldsByTitle).entries())
        await given.service({ title, categoryId, publishedAt: instantIn(-age), ...fields });
    return async (query) => titlesOf(await everyItem(guest, '/offers', { categoryId, ...query }));
}

const tokyo = await given.city({ name: 'Tokyo', currency: 'JPY' });
const kuwait = await given.city({ name: 'Kuwait City', currency: 'KWD' });

test('type and price filter together', async () => {
    const search = await searchAmong({
        cheap: { price: 5000 },
        dear: { price: 20_000 },
        product: { price: 5000, type: 'product' },
    });
    assert.deepEqual(await search({ type: 'service', maxPrice: '100' }), ['cheap']);
    assert.deepEqual(await search({ type: 'product' }), ['product']);
});

test('price bounds are inclusive', async () => {
    const search = await searchAmong({
        below: { price: 1394 },
        exact: { price: 1395 },
        above: { price: 1396 },
    });
    assert.deepEqual(await search({ minPrice: '13.95' }), ['exact', 'above']);
    assert.deepEqual(await search({ minPrice: '', maxPrice: '13,95' }), ['below', 'exact']);
});

test('a highest price of 0 finds what is free', async () => {
    const search = await searchAmong({ free: { price: 0 }, paid: { price: 1 } });
    assert.deepEqual(await search({ maxPrice: '0' }), ['free']);
});

test('price bounds compare the amount as shown, whatever its currency', async () => {
    const search = await searchAmong({
        '50 EUR': { price: 5000 },
        '50 JPY': { price: 50, cityId: tokyo.id },
        '5000 JPY': { price: 5000, cityId: tokyo.id },
        '50 KWD': { price: 50_000, cityId: kuwait.id },
        '5 KWD': { price: 5000, cityId: kuwait.id },
    });
    assert.deepEqual(await search({ minPrice: '50', maxPrice: '50' }), ['50 EUR', '50 JPY', '50 KWD']);
});

test('sorting by price keeps each currency together', async () => {
    const search = await searchAmong({
        '900 JPY': { price: 900, cityId: tokyo.id },
        '10 EUR': { price: 1000 },
        '5 JPY': { price: 5, cityId: tokyo.id },
        '2 EUR': { price: 200 },
    });
    assert.deepEqual(await search({ sort: 'price' }), ['2 EUR', '10 EUR', '5 JPY', '900 JPY']);
});

test('the chosen sort overrides relevance', async () => {
    const search = await searchAmong({
        Newest: { price: 300, description: 'With a picnic' },
        Cheapest: { price: 100, description: 'With a picnic' },
        Picnic: { price: 200 },
    });
    assert.deepEqual(await search({ q: 'picnic' }), ['Picnic', 'Newest', 'Cheapest']);
    assert.deepEqual(await search({ q: 'picnic', sort: 'newest' }), ['Newest', 'Cheapest', 'Picnic']);
    assert.deepEqual(await search({ q: 'picnic', sort: 'price' }), ['Cheapest', 'Picnic', 'Newest']);
});

test('any chosen payment option matches', async () => {
    const search = await searchAmong({
        cash: { paymentMethods: ['cash'] },
        online: { paymentMethods: ['online'] },
        either: { paymentMethods: ['online', 'partial'] },
    });
    assert.deepEqual(await search({ payment: 'cash,partial' }), ['cash', 'either']);
    assert.deepEqual(await search({ payment: '' }), ['cash', 'online', 'either']);
});

test('top rated uses the unrounded average', async () => {
    const search = await searchAmong({
        four: { ratingCount: 2, ratingSum: 8 },
        nearly: { ratingCount: 1000, ratingSum: 3999 },
        unrated: {},
    });
    assert.deepEqual(await search({ topRated: true }), ['four']);
    assert.deepEqual(await search({ topRated: false }), ['four', 'nearly', 'unrated']);
});

test("a vendor's offers can be listed alone", async () => {
    const vendor = await given.vendor();
    const search = await searchAmong({ theirs: { vendor }, other: {} });
    assert.deepEqual(await search({ vendorId: vendor.id }), ['theirs']);
});

test('an expired offer is hidden by default, but can be found and opened', async () => {
    const { id } = await given.service({ title: 'Bygone', expiresAt: instantIn(-1) });
    assert.deepEqual(await everyItem(guest, '/offers', { q: 'bygone' }), []);
    const [card] = await everyItem(guest, '/offers', { q: 'bygone', hideExpired: false });
    assert.deepEqual([card.id, card.expired], [id, true]);
    assert.equal((await ok(guest.get(`/offers/${id}`))).expired, true);
});
