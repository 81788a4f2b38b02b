// Visits every screen and sheet on the sample data, and inspects each.
import { readFile } from 'node:fs/promises';
import { LOGINS } from '@townpick/dev/sample/people.js';
import { sql } from '@townpick/server/db/sql.js';
import { expect, test } from './support/fixtures.js';

test.use({ withSampleData: true });

/** Each stop is [its name, a text that shows it has loaded, ...what to tap or do on the way there]. */
async function walk(phone, stops) {
    for (const [name, shown, ...steps] of stops) {
        for (const step of steps) await (typeof step === 'function' ? step(phone) : phone.tap(step));
        await phone.text(shown).first().scrollIntoViewIfNeeded();
        await phone.inspect(name);
    }
}

const open = (path) => (phone) => phone.open(path);
const tab = (name) => (phone) => phone.tab(name);
const choose = (name) => (phone) => phone.choose(name);
const type = (label, text) => (phone) => phone.type(label, text);
const signIn = (email) => (phone) => phone.signIn(email);

const guestStops = (suspendedVendor) => [
    ['home', 'Our picks', open('/')],
    ['location', 'Porto', 'Location: All locations', choose(/^A city or area/)],
    ['home-city', 'Out on the water', choose('Lisbon')],
    ['filters', 'Hide expired', tab('Search'), type('Search offers', 'night'), 'Filters'],
    [
        'search',
        'Winter comedy night',
        choose('Services'),
        (phone) => phone.tick(/^Hide expired/),
        'Show offers',
    ],
    ['sort', 'Lowest price', /^Sort by/],
    ['offer', 'Why we picked it', 'Close', tab('Home'), /Sunrise balloon/],
    ['offer-reviews', 'Report this offer'],
    ['reviews', 'From completed bookings', /^All \d+ reviews/],
    ['vendor-page', 'Website', 'Back', /^Ventomar Outdoors Doca/],
    ['badge', 'Business registration', /See what was checked/],
    [
        'vendor-page-offers',
        'Sunset kayak tour',
        'Done',
        (phone) => phone.text('Offers').scrollIntoViewIfNeeded(),
    ],
    ['vendor-page-bare', 'Not taking bookings right now', open(`/vendors/${suspendedVendor.id}`)],
    ['bookings-guest', 'Your bookings, in one place', open('/bookings')],
    ['account-guest', 'Welcome to Townpick', tab('Account')],
    ['how-we-check', 'What we check', 'How we check and rank'],
    ['sign-in', "What's your e-mail?", 'Back', 'Sign in or sign up'],
    ['sign-in-code', 'Check your inbox', type('E-mail', 'new@example.test'), 'Send code'],
];

const SHOPPER_STOPS = [
    ['account', 'Sign out', signIn(LOGINS.shopper.email)],
    ['profile', 'Default city', /^Profile/],
    ['addresses', 'Home', 'Back', /^Saved addresses/],
    ['address', 'Remove address', /^Home/],
    ['delete-account', 'What will happen', open('/account/delete')],
    ['application', 'Step 1 of 3', open('/sell')],
    ['bookings', 'Late-night jazz set', open('/bookings')],
    ['booking', 'Booking reference', /Sunrise balloon/],
    ['cancel-dialog', 'Keep it', 'Cancel reservation'],
    ['review-sheet', 'Comment', 'Keep it', 'Back', tab('Past'), /Ten-piece sushi/, 'Rate', choose('4 stars')],
    ['report', 'What is wrong?', open('/'), /Sunrise balloon/, 'Report this offer'],
    ['booking-form', 'People', 'Back', 'Book', choose(/^09:30/), 'One more'],
    ['checkout', 'Total', 'Continue', choose(/^Partial/)],
    ['payment-sheet', 'Test payment', 'Confirm'],
    ['confirmation', 'Booking reference', 'Pay €60.00'],
    [
        'order-form',
        'Quantity',
        open('/search'),
        type('Search offers', 'spring'),
        /Spring bouquet/,
        'Order',
        'Home',
    ],
];

const VENDOR_STOPS = [
    ['vendor-area', 'To confirm', signIn(LOGINS.vendor.email), /^Vendor area/],
    ['incoming', 'Waiting for your answer', /^Incoming/],
    ['business-profile', 'The basics', 'Back', /^Business profile/],
    ['business-profile-pictures', 'Add photos or videos'],
    ['my-offers', 'Full-moon paddle', 'Back', /^Your offers/],
    ['stock-sheet', 'Save stock', /^Stock/],
    ['offer-editor', 'What you offer', 'Close', /^Live Edit waiting/],
    ['offer-editor-price', 'Ways to pay'],
    ['offer-editor-slots', 'Add slot'],
    ['closed-dates', 'Tap each day', 'Choose dates'],
    ['preview', 'As shoppers will see it', 'Done', 'Preview as a shopper'],
];

const vendorState = (state, shown, ...more) => [
    [`vendor-${state}`, shown, signIn(`${state}@townpick.test`), /^Vendor area/],
    ...more,
];

const VENDOR_STATE_WALKS = [
    vendorState(
        'unsubmitted',
        'Finish your application',
        ['application-summary', 'Step 3 of 3', 'Continue application'],
        ['application-proof', 'Step 2 of 3', 'Previous'],
    ),
    vendorState(
        'waiting',
        'We are checking your business',
        ['my-offers-empty', 'No offers yet', /^Your offers/],
        ['incoming-empty', 'Nothing yet', 'Back', /^Incoming/],
        ['bookings-empty', 'Nothing coming up', open('/bookings')],
    ),
    vendorState('declined', 'Your application was declined'),
    vendorState('revoked', 'Your verification was revoked'),
    vendorState('suspended', 'Your appeal is waiting'),
];

const ADMIN_STOPS = [
    ['admin', 'Curation', signIn(LOGINS.admin.email), /^Admin/],
    ['queue', /items waiting/, /^Review queue/],
    ['review-offer-edit', 'What changed', choose(/^Offers/), /Sunset kayak/],
    ['review-offer', 'As sent', 'Back', /Green clay facial/],
    ['review-vendor', 'Possible duplicate', 'Back', choose(/^Vendors/), /Trilho Norte/],
    ['document', 'Zoom in', 'Open Document 1'],
    ['decline-sheet', 'Send decision', 'Close', 'Decline'],
    ['review-vendor-edit', 'What changed', 'Close', 'Back', /Lotus Calma/],
    ['review-report', 'The review', 'Back', choose(/^Reports/), /^Reported review/],
    ['vendor-record', 'History', 'Back', choose(/^Appeals/), /^Appeal /],
    ['vendor-list', 'Trilho Norte', open('/admin/vendors')],
    [
        'suspend-sheet',
        'Amount to refund',
        type('Name or registration number', 'brasalina'),
        (phone) => phone.sees(/^1 vendor/),
        'Suspend: Brasalina Pizzeria',
    ],
    ['refunds', 'No refund is stuck', open('/admin/refunds')],
    ['picks', 'Hot stone massage', open('/admin/picks')],
    ['pick', 'Why we picked it', /^Hot stone massage/],
    ['offer-search-sheet', 'Live offers only', /^Offer:/],
    ['banners', 'Stay out late', open('/admin/banners')],
    ['banner', 'Headline', /^Stay out late/],
    ['categories', 'Beauty', open('/admin/categories')],
    ['category', 'Icon', 'Beauty'],
    ['cities', 'Porto', open('/admin/cities')],
    ['city', 'Latitude', /^Porto/],
];

/** A pattern for the link of each screen that the navigators declare. */
async function screenLinks() {
    const source = await readFile(new URL('../../mobile/app/Navigation.js', import.meta.url), 'utf8');
    const toPattern = (path) =>
        path.replace(/\/:\w+\?/, '(/[^/]+)?').replace(/:\w+(\(.+?\))?/g, (_, choices) => choices ?? '[^/]+');
    return Array.from(
        source.matchAll(/\bat\(\s*'([^']*)'/g),
        ([, path]) => new RegExp(`^/${toPattern(path)}$`),
    );
}

test('every screen opens, without an error or a serious accessibility finding', async ({
    town,
    newPhone,
}) => {
    test.setTimeout(900_000);
    const suspendedVendor = await town.db.one(sql`SELECT id FROM vendors WHERE status = 'suspended'`);
    const visited = [];

    for (const stops of [
        guestStops(suspendedVendor),
        SHOPPER_STOPS,
        VENDOR_STOPS,
        ...VENDOR_STATE_WALKS,
        ADMIN_STOPS,
    ]) {
        const phone = await newPhone();
        phone.page.on('framenavigated', (frame) => visited.push(new URL(frame.url()).pathname));
        await walk(phone, stops);
        await phone.page.close();
    }

    const links = await screenLinks();
    expect(links.length).toBeGreaterThan(30);
    expect(links.filter((link) => !visited.some((path) => link.test(path)))).toEqual([]);
});
