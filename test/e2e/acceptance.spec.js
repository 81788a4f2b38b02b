import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { instantIn } from '../support/time.js';
import { expect, test } from './support/fixtures.js';
import { fillOrder, fillReservation, signedIn, uploaded } from './support/steps.js';

test('Acceptance check 1: fresh install, location denied', async ({ town, phone }) => {
    await town.given.usualCity();
    await phone.page.context().grantPermissions([]);
    await phone.open();
    await phone.tap('Location: All locations');
    await expect(phone.radio('Lisbon')).toHaveCount(0);

    await phone.choose(/^Automatic/);

    await phone.sees('Location unavailable — choose a city');
    await phone.inspect('location-unavailable');
    await phone.choose('Lisbon');
    await expect(phone.button('Location: Lisbon')).toBeVisible();
});

test('Acceptance check 2: hide expired', async ({ town: { given }, phone }) => {
    await given.service({ title: 'Winter comedy night', expiresAt: instantIn(-1) });
    await given.service({ title: 'Spring comedy night' });
    await phone.open('/search');
    await phone.type('Search offers', 'comedy');
    await phone.sees('Spring comedy night');
    await phone.seesNo('Winter comedy night');

    await phone.tap('Filters');
    await phone.tick(/^Hide expired/);
    await phone.tap('Show offers');

    await expect(phone.button(/Winter comedy night/)).toContainText('Expired');
    await phone.tap(/Winter comedy night/);
    await expect(phone.button('Book')).toBeDisabled();
    await phone.inspect('offer-expired');
});

test('Acceptance check 3: type and price filters', async ({ town: { given }, phone }) => {
    await given.service({ title: 'Service at 50', price: 5000 });
    await given.service({ title: 'Service at 100', price: 10000 });
    await given.service({ title: 'Service at 200', price: 20000 });
    await given.product({ title: 'Product at 50', price: 5000 });
    await phone.open('/search');

    await phone.tap('Filters');
    await phone.type('Max price', '100');
    await phone.choose('Services');
    await phone.tap('Show offers');

    await phone.sees('2 offers in');
    expect((await phone.text(/ at \d+$/).allTextContents()).sort()).toEqual([
        'Service at 100',
        'Service at 50',
    ]);
});

test('Acceptance check 4: order total', async ({ town: { given }, phone }) => {
    const offer = await given.product({ price: 3000, deliveryFee: 1000, stock: 5 });
    await signedIn(phone, await given.shopper());
    await phone.open(`/offers/${offer.id}`);

    await fillOrder(phone, 3);

    await expect(phone.group('Delivery: €10.00')).toBeVisible();
    await expect(phone.group('Total: €100.00')).toBeVisible();
});

test('Acceptance check 5: partial payment', async ({ town: { given, payments }, phone }) => {
    const offer = await given.service({ price: 10000, paymentMethods: ['partial'], partialPercent: 30 });
    await signedIn(phone, await given.shopper());
    await phone.open(`/offers/${offer.id}`);

    await phone.tap('Book');
    await fillReservation(phone, 2);

    await expect(phone.group('Total: €200.00')).toBeVisible();
    await expect(phone.group('Amount due now: €60.00')).toBeVisible();
    await phone.tap('Confirm');
    await phone.tap('Pay €60.00');
    await phone.sees('Booking reference');
    expect(payments.charges.map(({ amount }) => amount)).toEqual(['60.00']);
});

test('Acceptance check 7: cancel and restore stock', async ({ town: { given, guest }, phone }) => {
    const offer = await given.product({ stock: 5 });
    const shopper = await given.shopper();
    const { id } = await ok(book(shopper, offer, { count: 2 }));
    await ok(offer.vendor.owner.post(`/bookings/${id}/confirm`));
    const stock = async () => (await ok(guest.get(`/offers/${offer.id}`))).stock;
    expect(await stock()).toBe(3);

    await signedIn(phone, shopper);
    await phone.tab('My bookings');
    await phone.tap(/Spring bouquet/);
    await phone.tap('Cancel order');
    await phone.tap('Yes, cancel it');

    await phone.sees('Cancelled');
    expect(await stock()).toBe(5);
});

test('Acceptance check 8: review eligibility', async ({ town: { given }, phone, newPhone }) => {
    const offer = await given.service();
    const shopper = await given.shopper({ fullName: 'Ana Sofia Ribeiro' });
    await given.row('reviews', {
        offerId: offer.id,
        userId: (await given.shopper({ fullName: 'Tiago' })).user.id,
        stars: 5,
    });
    const { id } = await ok(book(shopper, offer));
    await signedIn(phone, shopper);
    await phone.open(`/bookings/${id}`);
    await phone.sees('Pending');
    await expect(phone.button('Rate')).toHaveCount(0);

    const vendor = await signedIn(await newPhone(), offer.vendor.owner);
    await vendor.open('/vendor/incoming');
    await vendor.tap('Confirm');
    await vendor.tap('Complete');
    await vendor.tap('Yes, complete it');
    await vendor.sees('Completed');

    await phone.page.reload();
    await phone.tap('Rate');
    await phone.choose('4 stars');
    await phone.type('Comment', 'A calm, golden hour.');
    await phone.tap('Post review');
    await phone.tap('See the offer');
    await expect(phone.page.getByRole('img', { name: 'Rated 4.5 from 2 reviews' })).toBeVisible();
    await phone.sees('Ana R.');
});

test('Acceptance check 9: gallery', async ({ town: { given }, phone }) => {
    const vendor = await given.vendor();
    const files = ['offers/kayak.jpg', 'offers/kayak-detail.jpg', 'video/kayak.mp4'];
    const offer = await given.service({
        vendor,
        media: await Promise.all(files.map((file) => uploaded(vendor.owner, file))),
    });
    const { page } = phone;
    const percentShown = () =>
        page.getByTestId('gallery-progress').evaluate((bar) => parseFloat(bar.style.width));
    // The clock is ours, and a picture's time starts only once it has loaded.
    const runUntilStarted = () =>
        expect.poll(() => page.clock.runFor(50).then(percentShown)).toBeGreaterThan(0);

    await page.clock.install();
    await phone.open(`/offers/${offer.id}`);
    await phone.tap('Pause the gallery');
    await phone.tap('Next in the gallery');
    await phone.tap('Previous in the gallery');
    await page.clock.pauseAt(Date.now() + 60_000);
    await phone.tap('Resume the gallery');

    await runUntilStarted();
    await page.clock.runFor(4700);
    await phone.sees('1 / 3');
    expect(await percentShown()).toBeGreaterThan(90);
    await page.clock.runFor(400);
    await phone.sees('2 / 3');

    await runUntilStarted();
    await phone.tap('Pause the gallery');
    const pausedAt = await percentShown();
    await page.clock.runFor(10_000);
    await phone.sees('2 / 3');
    expect(await percentShown()).toBe(pausedAt);

    await phone.tap('Resume the gallery');
    await page.clock.runFor(5100);
    await phone.sees('3 / 3');
    await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
    await phone.sees('1 / 3');
});

test('Acceptance check 10: expiry across time zones', async ({ town: { given }, newPhone }) => {
    const offer = await given.service({ expiresAt: '2025-06-30T23:00:00Z' });
    for (const [timezoneId, shown] of [
        ['Africa/Lagos', '1 July 2025'],
        ['UTC', '30 June 2025'],
    ]) {
        const phone = await newPhone({ timezoneId });
        await phone.open(`/offers/${offer.id}`);
        await phone.sees(`Offer ended ${shown}`);
    }
});

test('Acceptance check 11: offline', async ({ town: { given, url }, phone }) => {
    const offer = await given.product();
    const shopper = await given.shopper();
    await ok(book(shopper, await given.service()));
    const { page } = phone;
    phone.expectFailedRequest(/ERR_FAILED|ERR_INTERNET_DISCONNECTED/);
    await signedIn(phone, shopper);
    await phone.tab('My bookings');
    await phone.sees('Sunset kayak tour');
    await phone.tab('Home');
    await phone.tap(/Spring bouquet/);
    await fillOrder(phone);

    await page.context().setOffline(true);
    await phone.sees('Offline');
    await expect(phone.button('Confirm')).toBeDisabled();
    await phone.tap('Back');
    await phone.tap('Back');
    await expect(phone.button('Order')).toBeDisabled();

    // The app itself is on the phone, so only the API stays out of reach while it reopens, twice.
    await page.route(`${url}/**`, (route) => route.abort());
    await page.context().setOffline(false);
    for (const name of ['home-offline', 'home-offline-again']) {
        await phone.open();
        await phone.sees('Offline');
        await phone.sees(offer.title);
        await phone.inspect(name);
    }
    await phone.tab('My bookings');
    await phone.tap(/Sunset kayak tour/);
    await expect(phone.button('Cancel reservation')).toBeDisabled();

    await page.unrouteAll();
    await phone.seesNo('Offline');
    await expect(phone.button('Cancel reservation')).toBeEnabled();
});
