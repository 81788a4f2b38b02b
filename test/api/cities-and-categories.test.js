import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, applicant, draftOffer, guest, liveOffer, stop, verifiedVendor } = await startMarketplace();
after(stop);

const PORTO = { name: 'Porto', lat: 41.15, lng: -8.61, timeZone: 'Europe/Lisbon', currency: 'EUR' };

const addCity = (fields) => admin.post('/admin/cities', { ...PORTO, ...fields });
const addCategory = (name = 'Food') => ok(admin.post('/admin/categories', { name, icon: 'restaurant' }));
const listed = async (list) => (await ok(guest.get(`/${list}`))).items;

const vendor = await verifiedVendor();

test('a city that nothing uses can be changed in every way, and deleted', async () => {
    const city = await ok(addCity({ currency: ' eur ', timeZone: 'europe/lisbon' }));
    assertFields(city, PORTO);
    const changes = { name: 'Kyiv', timeZone: 'Europe/Kyiv', currency: 'UAH' };
    await ok(admin.patch(`/admin/cities/${city.id}`, changes));
    assertFields(
        (await listed('cities')).find(({ id }) => id === city.id),
        changes,
    );

    await ok(admin.delete(`/admin/cities/${city.id}`));
    await refused(admin.delete(`/admin/cities/${city.id}`), 404);
    await refused(admin.patch(`/admin/cities/${city.id}`, changes), 404);
});

test('a city needs a name and a real zone, currency and position', async () => {
    for (const wrong of [{ name: ' ' }, { timeZone: 'Europe/Porto' }, { currency: 'EURO' }, { lat: 91 }]) {
        assert.deepEqual(Object.keys((await refused(addCity(wrong), 400)).fields), Object.keys(wrong));
    }
});

test("an area lies in a whole city, and shares that city's name, currency and zone", async () => {
    const city = await ok(addCity());
    const area = await ok(addCity({ area: 'Foz', parentId: city.id }));
    for (const wrong of [{ parentId: area.id }, { currency: 'USD' }, { timeZone: 'Asia/Tokyo' }]) {
        await refused(addCity({ area: 'Ribeira', parentId: city.id, ...wrong }), 400);
    }
    await refused(admin.delete(`/admin/cities/${city.id}`), 409);

    await ok(admin.patch(`/admin/cities/${city.id}`, { name: 'Oporto' }));
    assert.equal((await listed('cities')).find(({ id }) => id === area.id).label, 'Foz, Oporto');
});

const USES = {
    'an unsent application': applicant,
    'a verified vendor': verifiedVendor,
    'a draft': (fields) => draftOffer(vendor, fields),
    'a live offer': (fields) => liveOffer(vendor, fields),
};

for (const [user, use] of Object.entries(USES)) {
    test(`${user} keeps its category, and its city with the currency and zone`, async () => {
        const [city, category] = [await ok(addCity()), await addCategory()];
        await use({ cityId: city.id, categoryId: category.id });
        const path = `/admin/cities/${city.id}`;
        await refused(admin.delete(`/admin/categories/${category.id}`), 409, 'in_use');
        await refused(admin.delete(path), 409, 'in_use');
        await refused(admin.patch(path, { currency: 'USD' }), 409, 'in_use');
        await refused(admin.patch(path, { timeZone: 'Asia/Tokyo' }), 409, 'in_use');
        await ok(admin.patch(path, { ...city, name: 'Oporto' }));
    });
}

test('categories join the end of the list, and can be reordered and deleted', async () => {
    const added = await addCategory('Art');
    const order = idsOf(await listed('categories'));
    assert.equal(order.at(-1), added.id);

    await ok(admin.put('/admin/categories/order', { ids: order.toReversed() }));
    await ok(admin.delete(`/admin/categories/${added.id}`));
    assert.deepEqual(idsOf(await listed('categories')), order.toReversed().slice(1));
});

test('search follows a renamed category', async () => {
    const category = await addCategory('Pantry');
    const offer = await liveOffer(vendor, { categoryId: category.id });
    await ok(admin.patch(`/admin/categories/${category.id}`, { name: 'Delicatessen' }));
    assert.deepEqual(
        [idsOf(await listed('offers?q=delicatessen')), await listed('offers?q=pantry')],
        [[offer.id], []],
    );
});
