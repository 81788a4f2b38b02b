import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { everyItem, idsOf, titlesOf } from '../support/lookups.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, stop } = await startTownpick();
after(stop);

const lisbon = await given.usualCity();
const belem = await given.city({ parentId: lisbon.id, area: 'Belém', lat: 38.6968, lng: -9.2065 });
const alfama = await given.city({ parentId: lisbon.id, area: 'Alfama', lat: 38.7118, lng: -9.13 });
const almada = await given.city({ name: 'Almada', lat: 38.679, lng: -9.1569 });
const porto = await given.city({ name: 'Porto', lat: 41.1579, lng: -8.6291 });
const places = [lisbon, belem, alfama, almada, porto];
for (const { id, name, area } of places) await given.product({ cityId: id, title: area ?? name });

async function assertShownIn(location, expected) {
    const feed = await ok(guest.get(`/feed?${new URLSearchParams(location)}`));
    const listed = await everyItem(guest, '/offers', location);
    const found = await everyItem(guest, '/offers', { ...location, q: 'ventomar' });
    for (const cards of [feed.new, feed.discover, listed, found])
        assert.deepEqual(titlesOf(cards).sort(), expected);
}

const nearestTo = (lat, lng) => ok(guest.get(`/geo/city?lat=${lat}&lng=${lng}`));

test('the city list has each city followed by its areas', async () => {
    const { items } = await ok(guest.get('/cities'));
    const listed = idsOf(items).filter((id) => idsOf(places).includes(id));
    assert.deepEqual(listed, idsOf([almada, lisbon, alfama, belem, porto]));
});

test('choosing a city includes its areas', () =>
    assertShownIn({ cityId: lisbon.id }, ['Alfama', 'Belém', 'Lisbon']));

test('choosing an area shows its offers and the city-wide ones', () =>
    assertShownIn({ cityId: belem.id }, ['Belém', 'Lisbon']));

test('All locations shows everything', () =>
    assertShownIn({}, ['Alfama', 'Almada', 'Belém', 'Lisbon', 'Porto']));

test("a position in an area gives its whole city, although another city's centre is closer", async () => {
    const { id, distanceKm } = await nearestTo(belem.lat, belem.lng);
    assert.deepEqual([id, distanceKm], [lisbon.id, 0]);
});

test('the nearest city comes with its distance', async () => {
    const { id, distanceKm } = await nearestTo(porto.lat + 1, porto.lng);
    assert.deepEqual([id, Math.round(distanceKm)], [porto.id, 111]);
});

test('distance follows the globe, across the date line and near a pole', async () => {
    const acrossTheLine = await given.city({ name: 'Taveuni', lat: -16.8, lng: -179.9 });
    await given.city({ name: 'Suva', lat: -18.1, lng: 178.4 });
    assert.equal((await nearestTo(-16.8, 179.9)).id, acrossTheLine.id);

    const tenDegreesEast = await given.city({ name: 'Longyearbyen', lat: 78.2, lng: 15.6 });
    await given.city({ name: 'Further south', lat: 74.2, lng: 5.6 });
    assert.equal((await nearestTo(78.2, 5.6)).id, tenDegreesEast.id);
});

test('a position that is missing or off the globe is refused', async () => {
    for (const query of ['lat=38.7', 'lat=&lng=', 'lat=91&lng=0', 'lat=0&lng=181', 'lat=NaN&lng=0'])
        await refused(guest.get(`/geo/city?${query}`), 400);
});
