import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { everyDayAt } from '../support/given.js';
import { idsOf } from '../support/lookups.js';
import { A_SERVICE, startMarketplace } from '../support/marketplace.js';
import { dayIn, instantIn } from '../support/time.js';
import { uploadPicture } from '../support/uploads.js';

const { admin, buy, decide, draftOffer, given, guest, liveOffer, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

const vendor = await verifiedVendor();
const shopper = await given.shopper();
const tokyo = await given.city({ name: 'Tokyo', timeZone: 'Asia/Tokyo', currency: 'JPY' });

const shown = ({ id }) => ok(guest.get(`/offers/${id}`));
const assertHidden = ({ id }) => refused(guest.get(`/offers/${id}`), 404);

test('only approval with all three checks publishes an offer', async () => {
    const offer = await draftOffer(vendor);
    const submission = await offer.send();
    assert.deepEqual(submission.checks, ['price', 'content', 'terms']);
    await refused(decide.approve({ ...submission, checks: ['price', 'content', 'phone'] }), 400);
    await assertHidden(offer);

    await ok(decide.approve(submission));
    assertFields(await shown(offer), { title: offer.title, price: '30.00', media: offer.media });
    assertFields(await offer.read(), { state: 'live', review: { status: 'approved' } });
});

test('a declined offer shows why, and a correction shows as unsent until it is sent', async () => {
    const offer = await liveOffer(vendor);
    await ok(decide.decline(await offer.send({ oldPrice: '90' }), 'It never cost 90.'));
    assertFields((await ok(offer.edit({ stock: 4 }))).review, {
        status: 'declined',
        reason: 'It never cost 90.',
    });
    assert.equal((await shown(offer)).oldPrice, null);

    assert.deepEqual((await ok(offer.edit({ oldPrice: '35' }))).review, {
        status: 'unsent',
        reason: 'It never cost 90.',
    });
    await offer.send();
    assertFields((await offer.read()).review, { status: 'pending', reason: null });
});

test('the approved price keeps selling while an edit waits, and approval does not undo the sale', async () => {
    const offer = await liveOffer(vendor, { stock: 5 });
    const { publishedAt } = await shown(offer);
    const edit = await offer.send({ price: '45' });
    const booking = await ok(buy(shopper, offer, { count: 2, total: '60' }));

    await ok(decide.approve(edit));
    assertFields(await shown(offer), { price: '45.00', stock: 3, publishedAt });
    assertFields(await ok(shopper.get(`/bookings/${booking.id}`)), { unitPrice: '30.00', total: '60.00' });
    await refused(buy(shopper, offer, { total: '30' }), 409);
});

const REVIEWED_EDITS = {
    title: 'Rye box',
    description: 'Now with fewer loaves.',
    categoryId: (await given.category({ name: 'Food' })).id,
    cityId: tokyo.id,
    media: [{ url: await uploadPicture(vendor.owner) }],
    price: '29',
    oldPrice: '80',
    deliveryFee: '5',
    paymentMethods: ['online'],
    partialPercent: 50,
    lastDay: dayIn(120),
};

for (const [field, value] of Object.entries(REVIEWED_EDITS)) {
    test(`a new ${field} waits for approval, and swapping it in after sending gets a 409`, async () => {
        const offer = await liveOffer(vendor);
        const approved = await shown(offer);
        const seen = await offer.send({ description: 'Four loaves.' });
        assert.equal((await ok(offer.edit({ [field]: value }))).review.status, 'unsent');
        await refused(decide.approve(seen), 409);
        assert.deepEqual(await shown(offer), approved);
    });
}

test('instant fields apply at once, leave an edit waiting, and survive its approval', async () => {
    const offer = await liveOffer(vendor, { ...A_SERVICE, stock: 20, maxPeople: 6 });
    const edit = await offer.send({ title: 'Pastry class' });
    const instant = {
        stock: 7,
        maxPeople: null,
        slots: everyDayAt('22:00', '01:00', 3),
        firstDay: dayIn(3),
        closedDates: [dayIn(5)],
    };
    await ok(offer.edit(instant));
    assertFields(await shown(offer), { ...instant, title: A_SERVICE.title });

    await ok(decide.approve(edit));
    assertFields(await shown(offer), { ...instant, title: 'Pastry class' });
    assert.deepEqual(idsOf((await ok(guest.get('/offers?q=pastry'))).items), [offer.id]);
});

test('opening and saving the editor changes nothing, and undoing an edit leaves nothing to review', async () => {
    const offer = await liveOffer(vendor, { price: '1234.5', oldPrice: '2000' });
    const opened = await offer.read();
    assert.deepEqual(await ok(offer.edit(opened)), opened);

    await offer.send({ price: '10' });
    assert.deepEqual(await ok(offer.edit({ price: '1234,50' })), opened);
    await refused(offer.submit(), 409);
});

test('a published offer keeps its type', async () => {
    const offer = await liveOffer(vendor);
    await ok(offer.archive());
    for (const type of ['service', null]) await refused(offer.edit({ type }), 400);
});

test('the admin sees before and after, with the prices approved earlier', async () => {
    const offer = await liveOffer(vendor);
    await ok(decide.approve(await offer.send({ price: '24', oldPrice: '30' })));
    await ok(decide.decline(await offer.send({ price: '1' })));
    const { id } = await offer.send({ price: '20', oldPrice: '60' });

    const { before, after, earlierPrices } = (await ok(admin.get(`/admin/submissions/${id}`))).offer;
    const pricesOf = ({ price, oldPrice }) => `${price}, was ${oldPrice}`;
    assert.deepEqual([before, after].map(pricesOf), ['24.00, was 30.00', '20.00, was 60.00']);
    assert.deepEqual(earlierPrices.map(pricesOf), ['24.00, was 30.00', '30.00, was null']);
});

test('an earlier expiry applies at once, and approving another edit does not undo it', async () => {
    const offer = await liveOffer(vendor);
    const edit = await offer.send({ price: '25' });
    const { expiresAt } = await ok(offer.edit({ lastDay: dayIn(10) }));
    assertFields(await shown(offer), { expiresAt, price: '30.00' });
    await ok(decide.approve(edit));
    assertFields(await shown(offer), { expiresAt, price: '25.00' });
});

test('an earlier expiry withdraws a waiting extension', async () => {
    const offer = await liveOffer(vendor);
    const extension = await offer.send({ lastDay: dayIn(120) });
    const lastDay = dayIn(10);
    assertFields(await ok(offer.edit({ lastDay })), {
        approvedLastDay: lastDay,
        review: { status: 'approved' },
    });
    await refused(decide.approve(extension), 409);
});

test('an expired offer can still be opened, and returns to sale through review', async () => {
    const offer = await liveOffer(vendor);
    assert.equal((await ok(offer.edit({ expiresAt: instantIn(-1) }))).state, 'expired');
    const extension = await offer.send({ lastDay: dayIn(30) });
    assert.equal((await shown(offer)).expired, true);
    await ok(decide.approve(extension));
    assert.equal((await shown(offer)).expired, false);
});

test('a move to another city takes its currency and zone only once approved', async () => {
    const offer = await liveOffer(vendor, { lastDay: '2099-06-30' });
    const move = await offer.send({ cityId: tokyo.id, lastDay: '2099-06-30' });
    assertFields(await shown(offer), {
        price: '30.00',
        currency: 'EUR',
        expiresAt: '2099-06-30T22:59:59.999Z',
    });
    await ok(decide.approve(move));
    assertFields(await shown(offer), { price: '30', currency: 'JPY', expiresAt: '2099-06-30T14:59:59.999Z' });
});

test('archiving applies at once, and the offer returns only through a new review', async () => {
    const offer = await liveOffer(vendor);
    const { publishedAt } = await shown(offer);
    const edit = await offer.send({ price: '25' });
    assert.equal((await ok(offer.archive())).state, 'archived');
    await refused(decide.approve(edit), 409);

    const comeback = await offer.send();
    await assertHidden(offer);
    await ok(decide.approve(comeback));
    assertFields(await shown(offer), { price: '25.00', publishedAt });
});

test('a takedown needs a reason, tells the vendor why, and leaves the bookings', async () => {
    const offer = await liveOffer(vendor);
    const booking = await ok(buy(shopper, offer, { paymentMethod: 'online' }));
    const edit = await offer.send({ price: '25' });

    await refused(decide.takeDown(offer, ' '), 400);
    await ok(decide.takeDown(offer, 'Allergens are missing.'));
    await refused(decide.takeDown(offer), 409);
    await refused(decide.approve(edit), 409);
    await assertHidden(offer);
    assertFields(await offer.read(), { state: 'taken_down', takedownReason: 'Allergens are missing.' });
    assert.deepEqual(await ok(shopper.get(`/bookings/${booking.id}`)), booking);

    await ok(decide.approve(await offer.send({ description: 'Contains gluten.' })));
    assertFields(await ok(offer.archive()), { state: 'archived', takedownReason: null });
});
