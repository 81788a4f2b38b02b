import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { enqueue } from '@townpick/server/jobs/queue.js';
import { atOnce } from '../support/atOnce.js';
import { book } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { finishJobs } from '../support/jobQueue.js';
import { idsOf } from '../support/lookups.js';
import { instantIn } from '../support/time.js';
import { startTownpick } from '../support/townpick.js';

const { db, given, guest, stop } = await startTownpick();
after(stop);

async function newTown() {
    const { id: cityId } = await given.city();
    const publish = (fields) => given.product({ cityId, ...fields });
    return {
        publish,
        async publishInNewCategory(count) {
            const { id: categoryId } = await given.category();
            return atOnce(count, () => publish({ categoryId }));
        },
        feedFor: (client, viewed = []) => ok(client.get(`/feed?cityId=${cityId}&viewed=${idsOf(viewed)}`)),
    };
}

test('a place without offers has empty rows', async () => {
    const { feedFor } = await newTown();
    await given.product();
    const feed = await feedFor(guest);
    assert.deepEqual([feed.picks, feed.new, feed.popular, feed.discover], [[], [], [], []]);
});

test('New holds what was published in the last 14 days, newest first', async () => {
    const { publish, feedFor } = await newTown();
    const older = await publish({ publishedAt: instantIn(-13.9) });
    const newer = await publish({ publishedAt: instantIn(-1), createdAt: instantIn(-60) });
    await publish({ publishedAt: instantIn(-14.1) });
    assert.deepEqual(idsOf((await feedFor(guest)).new), idsOf([newer, older]));
});

test('Popular counts bookings that are not cancelled, and leaves out offers with none', async () => {
    const { publish, feedFor } = await newTown();
    const shopper = await given.shopper();
    const [twice, once, cancelled] = await atOnce(4, () => publish());
    await atOnce(2, () => ok(book(shopper, twice)));
    await ok(book(shopper, once, { count: 9 }));
    for (const { id } of await atOnce(3, () => ok(book(shopper, cancelled))))
        await ok(shopper.post(`/bookings/${id}/cancel`));

    assert.deepEqual(idsOf((await feedFor(guest)).popular), idsOf([twice, once]));
});

test('a booking stops counting after 30 days, and cancelling it then takes nothing more away', async () => {
    const { publish, feedFor } = await newTown();
    const shopper = await given.shopper();
    async function bookDaysAgo(offer, days) {
        const { id } = await ok(book(shopper, offer));
        await db.run(sql`UPDATE bookings SET created_at = ${instantIn(-days)} WHERE id = ${id}`);
        return id;
    }
    const [steady, faded] = await atOnce(2, () => publish());
    await bookDaysAgo(faded, 30.1);
    await bookDaysAgo(steady, 29.9);
    const oldId = await bookDaysAgo(steady, 30.1);

    await enqueue(db, 'ageOutBookings', {});
    await finishJobs(db, 'ageOutBookings');
    await ok(shopper.post(`/bookings/${oldId}/cancel`));
    assert.deepEqual(idsOf((await feedFor(guest)).popular), [steady.id]);
});

test('Home shows no expired or sold-out offer', async () => {
    const { publish, feedFor } = await newTown();
    const shopper = await given.shopper();
    const [onSale, soldOut, expired] = [await publish(), await publish({ stock: 1 }), await publish()];
    for (const offer of [onSale, soldOut, expired]) {
        await ok(book(shopper, offer));
        await given.row('picks', { offerId: offer.id, note: 'A favourite' });
    }
    await db.run(sql`UPDATE offers SET expires_at = now() WHERE id = ${expired.id}`);

    const feed = await feedFor(guest);
    for (const row of ['picks', 'new', 'popular', 'discover'])
        assert.deepEqual(idsOf(feed[row]), [onSale.id], row);
});

test('a row holds at most 10 offers, and Discover varies when nothing is known', async () => {
    const { publishInNewCategory, feedFor } = await newTown();
    await publishInNewCategory(25);
    const feeds = await atOnce(10, () => feedFor(guest));
    for (const feed of feeds)
        assert.deepEqual([feed.new.length, new Set(idsOf(feed.discover)).size], [10, 10]);
    assert.ok(new Set(feeds.map((feed) => feed.discover[0].id)).size > 1);
});

test("Discover leads with unviewed offers from a guest's most viewed categories", async () => {
    const { publishInNewCategory, feedFor } = await newTown();
    const [unrelated] = await publishInNewCategory(1);
    const [second, ...viewedOnce] = await publishInNewCategory(2);
    const [first, ...viewedTwice] = await publishInNewCategory(3);

    const { discover } = await feedFor(guest, [...viewedOnce, ...viewedTwice]);
    assert.deepEqual(idsOf(discover), idsOf([first, second, unrelated]));
});

test("Discover adds an account's bookings to what its device has viewed", async () => {
    const { publishInNewCategory, feedFor } = await newTown();
    const shopper = await given.shopper();
    const [unrelated] = await publishInNewCategory(1);
    const [second, viewed] = await publishInNewCategory(2);
    const [first, ...booked] = await publishInNewCategory(3);
    for (const offer of booked) await ok(book(shopper, offer));

    assert.deepEqual(idsOf((await feedFor(shopper, [viewed])).discover), idsOf([first, second, unrelated]));
});

test('Discover shows viewed or booked offers only when there is no other', async () => {
    const { publishInNewCategory, feedFor } = await newTown();
    const shopper = await given.shopper();
    const offers = await publishInNewCategory(2);
    for (const offer of offers) await ok(book(shopper, offer));

    assert.deepEqual(idsOf((await feedFor(guest, [offers[0]])).discover), [offers[1].id]);
    for (const feed of [await feedFor(guest, offers), await feedFor(shopper)])
        assert.deepEqual(idsOf(feed.discover).sort(), idsOf(offers).sort());
});

test('a device may send 100 viewed offers, gone ones included', async () => {
    const viewed = Array.from({ length: 101 }, () => randomUUID());
    await ok(guest.get(`/feed?viewed=${viewed.slice(1)}`));
    await refused(guest.get(`/feed?viewed=${viewed}`), 400);
});
