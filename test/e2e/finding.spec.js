import { sql } from '@townpick/server/db/sql.js';
import { expect, test } from './support/fixtures.js';
import { signedIn, uploaded } from './support/steps.js';

function recordRequests({ page }, { url }) {
    const paths = [];
    page.on(
        'request',
        (request) => request.url().startsWith(url) && paths.push(new URL(request.url()).pathname),
    );
    return paths;
}

test('a signed-in Home takes two calls, and loads pictures at card size', async ({ town, phone }) => {
    const vendor = await town.given.vendor();
    await town.given.service({ vendor, media: [await uploaded(vendor.owner, 'offers/kayak.jpg')] });
    await signedIn(phone, await town.given.shopper());
    await phone.page.goto('about:blank');
    const paths = recordRequests(phone, town);

    await phone.page.goto('/', { waitUntil: 'networkidle' });
    await phone.sees('Sunset kayak tour');

    const isPicture = (path) => path.startsWith('/media/');
    expect(paths.filter((path) => !isPicture(path)).sort()).toEqual(['/cities', '/feed']);
    await expect
        .poll(() => [...new Set(paths.filter(isPicture))])
        .toEqual([expect.stringMatching(/\.card\.webp$/)]);
});

test('Automatic finds the nearest city and says when it is far', async ({ town: { given }, newPhone }) => {
    await given.service();
    await given.city({ name: 'Porto', lat: 41.1579, lng: -8.6291 });
    const phone = await newPhone({
        permissions: ['geolocation'],
        geolocation: { latitude: 42.24, longitude: -8.72 },
    });
    await phone.open();
    await phone.tap(/^See what's near you/);
    await phone.choose(/^Automatic/);

    await phone.sees('Our nearest city is Porto, 121 km away');
    await phone.sees('No offers here yet. Try All locations.');
    await phone.inspect('home-empty');
    await phone.tap('Show all locations');
    await phone.sees('Sunset kayak tour');
});

test('search waits for two characters, forgives a typo and remembers what was found', async ({
    town,
    phone,
}) => {
    await town.given.service({ title: 'Crème massage' });
    await town.given.product();
    await phone.open('/search');
    await phone.type('Search offers', 'm');
    await phone.sees('Type at least 2 characters.');

    await phone.type('Search offers', 'zzzz');
    await phone.sees('No matches');
    await phone.inspect('search-empty');
    await phone.tap('Clear filters');
    await phone.sees('2 offers in');

    await phone.type('Search offers', 'masage');
    await phone.sees('1 offer in');
    await phone.tap(/Crème massage/);
    await phone.open('/search');
    await phone.tap('masage', phone.group('Recent searches'));
    await phone.sees('1 offer in');
});

test('1,000 results scroll with a bounded number of rows, also under another screen', async ({
    town: { db, given },
    phone,
}) => {
    await given.product({ title: 'Bouquet 1', paymentMethods: ['cash'] });
    await db.run(sql`
        INSERT INTO offers (vendor_id, city_id, category_id, status, type, title, price, payment_methods, expires_at, published_at)
        SELECT vendor_id, city_id, category_id, status, type, 'Bouquet ' || n, price, payment_methods, expires_at,
            published_at - n * interval '1 minute'
        FROM offers, generate_series(2, 1000) n`);
    const { page } = phone;
    const mountedRows = () => page.getByText(/^Bouquet \d+$/).count();
    await phone.open('/search');
    await phone.text('Bouquet 2').hover();

    let mostRows = 0;
    while (!(await phone.text('Bouquet 1000').isVisible())) {
        await page.mouse.wheel(0, 3000);
        mostRows = Math.max(mostRows, await mountedRows());
    }
    await phone.tap(/Bouquet 1000/);
    await phone.sees('Ways to pay');

    expect(Math.max(mostRows, await mountedRows())).toBeLessThan(40);
});

test('the gallery shows a placeholder for what fails to load, and moves on', async ({
    town: { given },
    phone,
}) => {
    const vendor = await given.vendor();
    const missing = [
        { path: '/media/missing.webp', kind: 'image' },
        { path: '/media/missing.mp4', kind: 'video' },
    ];
    const offer = await given.service({
        vendor,
        media: [...missing, await uploaded(vendor.owner, 'offers/kayak.jpg')],
    });
    phone.expectFailedRequest(/missing/);
    await phone.open(`/offers/${offer.id}`);
    await expect(phone.page.getByRole('img', { name: 'Sunset kayak tour, 3 of 3' })).toBeVisible();
});

test("a vendor's page shows the address without a position, and says when a link cannot open", async ({
    town: { given },
    phone,
}) => {
    const vendor = await given.vendor({ website: 'ftp://ventomar.example' });
    await phone.open(`/vendors/${vendor.id}`);
    await phone.sees('Rua do Cais 12');
    await phone.seesNo('Test map');
    await phone.tap('Website');
    await phone.sees("Can't open link");
    await phone.inspect('vendor-page-plain');
});
