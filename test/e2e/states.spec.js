import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { expect, test } from './support/fixtures.js';
import { fillOrder, signedIn } from './support/steps.js';

test('screens show a skeleton while loading, and Retry after a failure', async ({
    town: { given, url },
    phone,
}) => {
    const offer = await given.product();
    const { page } = phone;
    phone.expectFailedRequest(/503/);

    for (const [name, path, call] of [
        ['home', '/', '/feed*'],
        ['search', '/search', '/offers?*'],
        ['offer', `/offers/${offer.id}`, `/offers/${offer.id}`],
    ]) {
        const held = new Promise((hold) => page.route(url + call, hold, { times: 1 }));
        await phone.open(path);
        const route = await held;
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
        await phone.inspect(`${name}-loading`, { loading: true });

        await route.fulfill({
            status: 503,
            json: { code: 'unavailable', message: 'Townpick is busy right now.' },
        });
        await phone.sees('Townpick is busy right now.');
        await phone.inspect(`${name}-error`);
        await phone.tap('Retry');
        await phone.sees('Spring bouquet');
    }
});

test('an offer that is gone says so, and leads back', async ({ town: { given }, phone }) => {
    const offer = await given.product({ status: 'archived' });
    phone.expectFailedRequest(/404/);
    await phone.open(`/offers/${offer.id}`);
    await phone.sees('This offer is no longer available.');
    await phone.inspect('offer-gone');
    await phone.tap('Go back');
    await phone.sees('No offers yet');
});

for (const [flaw, spoil] of [
    ['damaged', (cache) => cache.slice(0, -20)],
    ['outdated', (cache) => JSON.stringify({ ...JSON.parse(cache), buster: 'older' })],
]) {
    test(`a cache that is ${flaw} is dropped`, async ({ town: { given, url }, phone }) => {
        await given.product();
        const { page } = phone;
        const cache = () => page.evaluate(() => localStorage.getItem('townpick.cache') ?? '');
        await phone.open();
        await expect.poll(cache).toContain('Spring bouquet');

        await page.addInitScript(
            (spoiled) => localStorage.setItem('townpick.cache', spoiled),
            spoil(await cache()),
        );
        phone.expectFailedRequest(/ERR_FAILED/);
        await page.route(`${url}/**`, (route) => route.abort());
        await page.reload();
        await phone.sees('No connection');

        await page.unrouteAll();
        await phone.sees('Spring bouquet');
    });
}

/** Text that sticks out past the screen's edge, other than in a row that scrolls sideways. */
const overflowingText = ({ page }) =>
    page.evaluate(() => {
        const scrollsSideways = (element) =>
            element &&
            (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
        return [...document.querySelectorAll('[dir=auto]')]
            .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !scrollsSideways(text))
            .filter((text) => text.getBoundingClientRect().right > innerWidth)
            .map((text) => text.textContent);
    });

test('very long text and large amounts fit a small phone', async ({ town: { given }, newPhone }) => {
    const city = await given.city({ name: 'Vila Real de Santo António e Monte Gordo' });
    const category = await given.category({ name: 'Handmade furniture, restoration and upholstery' });
    const name = 'Donaudampfschifffahrtsgesellschaftskapitän & Filhos, Sociedade Unipessoal';
    const vendor = await given.vendor({ name, cityId: city.id, categoryId: category.id });
    const title =
        'A hand-carved oak dining table with twelve matching chairs, delivered, assembled and polished in your own home';
    const offer = await given.product({ vendor, title, price: 123456789, oldPrice: 234567890 });
    const shopper = await given.shopper({
        fullName: 'Maria da Conceição Albuquerque de Vasconcelos e Sousa',
    });
    const booking = await ok(
        book(shopper, offer, { count: 99, paymentMethod: 'partial', address: 'Rua Comprida '.repeat(15) }),
    );
    const phone = await signedIn(await newPhone({ viewport: { width: 320, height: 844 } }), shopper);

    async function fits(screen, shown = title) {
        await phone.sees(shown);
        expect.soft(await overflowingText(phone), screen).toEqual([]);
        await phone.inspect(`long-${screen}`);
    }

    const paths = {
        home: '/',
        search: '/search',
        bookings: '/bookings',
        booking: `/bookings/${booking.id}`,
        vendor: `/vendors/${vendor.id}`,
        offer: `/offers/${offer.id}`,
    };
    for (const [screen, path] of Object.entries(paths)) {
        await phone.open(path);
        await fits(screen, name);
    }
    await fillOrder(phone, 99);
    await phone.choose(/^Partial/);
    await fits('checkout');
});
