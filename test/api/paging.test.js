import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { ok, refused } from '../support/client.js';
import { everyItem, idsOf } from '../support/lookups.js';
import { instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, guest, stop } = await startTownpick();
after(stop);

// One price and one rank, and published within a millisecond, which is finer than JavaScript's clock.
const yesterday = instantIn(-1);
const alike = [];
for (let index = 0; index < 24; index++)
    alike.push(
        await given.product({ title: 'Massage oil', publishedAt: yesterday.replace('Z', `00${index % 3}Z`) }),
    );

for (const sort of ['relevance', 'price', 'newest']) {
    test(`pages by ${sort} never repeat or skip a row, even where rows are alike`, async () => {
        for (const q of ['', 'massage', 'masage']) {
            const found = await everyItem(guest, '/offers', { q, sort, limit: 5 });
            assert.deepEqual(idsOf(found).sort(), idsOf(alike).sort(), q);
        }
    });
}

test('a page holds 20 by default, and a full last page ends the list', async () => {
    const first = await ok(guest.get('/offers'));
    const last = await ok(guest.get(`/offers?limit=4&cursor=${first.nextCursor}`));
    assert.deepEqual(
        [first.items.length, first.total, last.items.length, last.nextCursor],
        [20, 24, 4, null],
    );
});

test('a limit is a whole number from 1 to 100', async () => {
    await ok(guest.get('/offers?limit=100'));
    for (const limit of ['0', '101', '1.5', 'all']) {
        const { fields } = await refused(guest.get(`/offers?limit=${limit}`), 400);
        assert.match(fields.limit, /from 1 to 100/);
    }
});

test('a damaged cursor, or one from another order, is refused', async () => {
    const { nextCursor } = await ok(guest.get('/offers?sort=price'));
    await refused(guest.get(`/offers?sort=price&cursor=${nextCursor.slice(0, -4)}`), 400);
    await refused(guest.get(`/offers?sort=newest&cursor=${nextCursor}`), 400);
    await refused(guest.get(`/offers?q=massage&cursor=${nextCursor}`), 400);
});

test('an offer that leaves between pages does not shift the rest', async () => {
    const leaving = await given.product();
    const first = await ok(guest.get('/offers?limit=5'));
    await db.run(sql`UPDATE offers SET status = 'archived' WHERE id = ${leaving.id}`);
    const rest = await everyItem(guest, '/offers', { cursor: first.nextCursor });
    assert.deepEqual(idsOf([...first.items, ...rest]).sort(), idsOf([leaving, ...alike]).sort());
});

test('a first page counts up to 50, and says when there are more', async () => {
    const vendor = await given.vendor();
    const firstPage = async () => {
        const { items, total, totalIsCapped } = await ok(
            guest.get(`/offers?vendorId=${vendor.id}&limit=100`),
        );
        return [items.length, total, totalIsCapped];
    };
    for (let count = 0; count < 50; count++) await given.product({ vendor });
    assert.deepEqual(await firstPage(), [50, 50, false]);

    await Promise.all([given.product({ vendor }), given.product({ vendor })]);
    assert.deepEqual(await firstPage(), [52, 50, true]);
});
