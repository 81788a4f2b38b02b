import { execFileSync } from 'node:child_process';
import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { expect, sampleFile, test } from './support/fixtures.js';
import {
    applyAsVendor,
    approveFromQueue,
    declineFromQueue,
    fillOrder,
    OFFER_CHECKS,
    signedIn,
    uploaded,
    VENDOR_CHECKS,
} from './support/steps.js';

async function searchAndSelect(phone, label, typed, option) {
    await phone.tap(new RegExp(`^${label}:`));
    await phone.type('Search the list', typed);
    await phone.choose(option);
}

async function chooseLastDay(phone) {
    await phone.tap(/^Last day:/);
    await phone.tap('Next month');
    await phone.tap(/^\w{3} 20 /);
}

test('from an empty database to an ordered pick', async ({ town, phone: admin, newPhone }) => {
    execFileSync('npm', ['run', 'grant-admin', '--', 'boss@example.test'], {
        cwd: new URL('../..', import.meta.url),
        env: { ...process.env, ...town.env },
    });
    await admin.signIn('boss@example.test');
    await admin.tap(/^Admin/);
    await admin.tap(/^Cities/);
    await admin.tap('Add a city');
    await admin.type('Name', 'Braga');
    await searchAndSelect(admin, 'Time zone', 'lisbon', 'Europe/Lisbon');
    await searchAndSelect(admin, 'Currency', 'eur', 'EUR · Euro');
    await admin.type('Latitude', '41,55');
    await admin.type('Longitude', '-8.42');
    await admin.tap('Save');
    await admin.sees('EUR · Europe/Lisbon');
    await admin.tap('Back');
    await admin.tap(/^Categories/);
    await admin.tap('Add a category');
    await admin.type('Name', 'Bakeries');
    await admin.choose('cafe');
    await admin.tap('Save');
    await admin.sees('Bakeries');

    const vendor = await newPhone();
    await vendor.signIn('baker@example.test', 'Rui Matos');
    await applyAsVendor(vendor, { name: 'Forno do Largo', category: 'Bakeries', city: 'Braga' });
    await approveFromQueue(admin, /Forno do Largo/, VENDOR_CHECKS);

    await vendor.tap(/^Your offers/);
    await vendor.tap('New offer');
    await vendor.choose('Product');
    vendor.expectFailedRequest(/400.*submit/);
    await vendor.tap('Save and send for review');
    for (const missing of [
        'Enter a title.',
        'Add at least one picture.',
        'Enter a price.',
        'Choose at least one way to pay.',
        /^Choose a last day/,
    ])
        await vendor.sees(missing);
    await vendor.inspect('offer-editor-incomplete');
    await vendor.type('Title', 'Pastry box');
    await vendor.seesNo('Enter a title.');
    await vendor.upload('Add photos or videos', sampleFile('offers/bakery-box.jpg'));
    await vendor.sees('Photo 1');
    await vendor.type('Price', '13,5');
    await vendor.type('Old price', '54');
    await vendor.sees('Shoppers save €40.50 (75%).');
    await vendor.tick('Cash');
    await chooseLastDay(vendor);
    await vendor.tap('Save and send for review');
    await vendor.sees('In review');

    await declineFromQueue(admin, /Pastry box/, 'The old price is not the usual one.');
    await vendor.page.reload();
    await vendor.sees('The old price is not the usual one.');
    await vendor.tap(/Pastry box/);
    await vendor.type('Old price', '18');
    await vendor.tap('Save and send for review');
    await vendor.sees('In review');
    await approveFromQueue(admin, /Pastry box/, OFFER_CHECKS);

    await admin.open('/admin/picks');
    await admin.tap('Add a pick');
    await admin.tap(/^Offer:/);
    await admin.type('Search offers', 'pastry');
    await admin.tap(/^Pastry box/);
    await admin.type('Why we picked it', 'Still warm when it arrives.');
    await admin.tap('Save');
    await admin.sees('Saved');

    const shopper = await newPhone();
    await shopper.signIn('ana@example.test', 'Ana Ribeiro');
    await shopper.tab('Home');
    await shopper.tap(/Pastry box/, shopper.group('Our picks'));
    await shopper.sees('Still warm when it arrives.');
    await fillOrder(shopper, 2);
    await shopper.tap('Confirm');
    await shopper.sees('Order sent');
    await shopper.sees('€27.00');
});

test('the editor applies slots at once, holds back a price, and undoes no sale', async ({
    town: { given, guest },
    phone,
}) => {
    const vendor = await given.vendor();
    const offer = await given.service({
        vendor,
        stock: 10,
        media: [await uploaded(vendor.owner, 'offers/kayak.jpg')],
    });
    await signedIn(phone, vendor.owner);
    await phone.open('/vendor/offers');
    await phone.tap(/^Live Sunset kayak tour/);

    await phone.type('Price', '4.567');
    await phone.tap('Save and send for review');
    await phone.sees(/^EUR amounts have at most 2 decimals/);
    await phone.type('Price', '13,95');
    await phone.sees('For one: €4.19 now and €9.76 in cash.');

    await phone.tick('Sat', 'Sun');
    await phone.type('Places in the slot', '4');
    await phone.tap('Add slot');
    await phone.sees('Two slots start on Saturday at 10:00.');
    await phone.tap(/^Starts:/);
    await phone.choose('22', phone.page.getByRole('radiogroup', { name: 'Hour' }));
    await phone.inspect('time-sheet');
    await phone.tap('Set 22:00');
    await phone.tap('Save and send for review');
    await phone.sees(/^Tap Add slot to keep this slot/);
    await phone.tap('Add slot');
    await phone.sees('22:00–11:00 next day');

    await phone.tap('Back');
    await phone.tap('Keep editing');
    await ok(book(await given.shopper(), offer, { count: 3 }));
    await phone.tap('Save and send for review');
    await phone.sees('Edit waiting');

    const { price, stock, slots } = await ok(guest.get(`/offers/${offer.id}`));
    expect([price, stock, slots.length]).toEqual(['100.00', 7, 9]);
});

test('a saved gallery can be reordered and added to', async ({ town: { given }, phone }) => {
    const vendor = await given.vendor();
    const media = [
        await uploaded(vendor.owner, 'offers/kayak.jpg'),
        await uploaded(vendor.owner, 'offers/pizza.jpg'),
    ];
    const { id } = await given.service({ vendor, media });
    await signedIn(phone, vendor.owner);
    await phone.open(`/vendor/offer/${id}`);

    await phone.tap('Move Photo 2 up');
    await phone.upload('Add photos or videos', sampleFile('video/kayak.mp4'));
    await phone.sees('Video 3');
    await phone.tap('Save and send for review');
    await phone.sees('Sent for review');

    const saved = await ok(vendor.owner.get(`/vendor/offers/${id}`));
    expect(saved.media.map(({ url }) => new URL(url).pathname)).toEqual([
        media[1].path,
        media[0].path,
        expect.stringMatching(/\.mp4$/),
    ]);
});

test('changing stock takes three taps and the number', async ({ town: { given, guest }, phone }) => {
    const offer = await given.product({ stock: 2 });
    await signedIn(phone, offer.vendor.owner);
    await phone.open('/vendor/offers');

    await phone.tap(/^Stock: 2/);
    await phone.type('Stock', '40');
    await phone.tap('Save stock');

    await phone.sees('Stock: 40');
    expect((await ok(guest.get(`/offers/${offer.id}`))).stock).toBe(40);
});

test('a banner leads to its offer until the offer is taken down', async ({
    town: { given },
    phone: admin,
}) => {
    await given.product();
    await signedIn(admin, await given.admin());
    await admin.open('/admin/banners');
    await admin.tap('Add a banner');
    await admin.upload('Add picture', sampleFile('banners/weekend.jpg'));
    await admin.sees('Change picture');
    await admin.type('Headline', 'Flowers this week');
    await admin.tap(/^Offer:/);
    await admin.tap(/^Spring bouquet/);
    await admin.tap('Save');
    await admin.sees('Opens Spring bouquet');

    await admin.open();
    await admin.tap('See offer: Flowers this week');
    await admin.tap('Take down');
    await admin.type('Reason', 'The picture is misleading.');
    await admin.tap('Take offer down');
    await admin.sees('No offers yet');
    await admin.seesNo('Flowers this week');
    await admin.open('/admin/banners');
    await admin.sees('Hidden: the offer is not live');
    await admin.inspect('banners-hidden');
});
