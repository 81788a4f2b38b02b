import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { startTownpick } from '../support/townpick.js';

const { given, stop } = await startTownpick();
after(stop);

const HOME = {
    label: 'Home',
    recipient: 'Ana Ribeiro',
    phone: '+1 (202) 555-0142',
    address: 'Rua das Flores 8',
    cityId: (await given.city()).id,
};

const save = (shopper, fields) => shopper.post('/me/addresses', { ...HOME, ...fields });
const savedBy = (shopper) => ok(shopper.get('/me/addresses'));

test('a shopper saves, changes and removes addresses, which nobody else sees', async () => {
    const shopper = await given.shopper();
    const [home, work] = [await ok(save(shopper)), await ok(save(shopper, { label: undefined }))];
    await ok(shopper.patch(`/me/addresses/${home.id}`, { address: ' Rua Nova 2 ' }));
    assert.deepEqual((await savedBy(shopper)).items, [{ ...HOME, id: home.id, address: 'Rua Nova 2' }, work]);
    assert.deepEqual((await savedBy(await given.shopper())).items, []);

    await ok(shopper.delete(`/me/addresses/${home.id}`));
    await refused(shopper.patch(`/me/addresses/${home.id}`, {}), 404);
    assert.deepEqual((await savedBy(shopper)).items, [work]);
});

test('an address follows the rules of the order form', async () => {
    const shopper = await given.shopper();
    const { id } = await ok(save(shopper, { address: '🏠'.repeat(300) }));
    for (const wrong of [
        { recipient: ' ' },
        { phone: '555 0142' },
        { address: 'a'.repeat(301) },
        { cityId: randomUUID() },
    ]) {
        for (const call of [save(shopper, wrong), shopper.patch(`/me/addresses/${id}`, wrong)]) {
            assert.deepEqual(Object.keys((await refused(call, 400)).fields), Object.keys(wrong));
        }
    }
});

test('an account keeps 20 addresses, all on one page, however many are sent at once', async () => {
    const shopper = await given.shopper();
    await Promise.all(Array.from({ length: 30 }, () => save(shopper)));
    const { items, nextCursor } = await savedBy(shopper);
    assert.deepEqual([items.length, nextCursor], [20, null]);
    assert.match((await refused(save(shopper), 400)).message, /Remove one first/);
});
