import { sql } from '@townpick/server/db/sql.js';
import { book } from '../support/checkout.js';
import { ok } from '../support/client.js';
import { expect, sampleFile, test } from './support/fixtures.js';
import {
    applyAsVendor,
    approveFromQueue,
    declineFromQueue,
    fillOrder,
    payOnline,
    signedIn,
    uploaded,
    VENDOR_CHECKS,
} from './support/steps.js';

/** A verified vendor with the document that any later edit has to keep. */
async function vendorWithProof({ given, db }) {
    const vendor = await given.vendor();
    const { path } = await uploaded(vendor.owner, 'certificate.png', '/documents');
    await db.run(sql`UPDATE vendors SET documents = ${[path]}`);
    return vendor;
}

test('apply, declined, corrected, verified, badge sheet', async ({
    town: { given },
    phone: vendor,
    newPhone,
}) => {
    await Promise.all([given.usualCity(), given.usualCategory()]);
    const admin = await signedIn(await newPhone(), await given.admin());
    await vendor.signIn('baker@example.test', 'Rui Matos');
    await applyAsVendor(vendor, { name: 'Forno do Largo', category: 'Activities', city: 'Lisbon' });

    await declineFromQueue(admin, /Forno do Largo/, 'The number does not match the certificate.');
    await vendor.page.reload();
    await vendor.sees('The number does not match the certificate.');
    await vendor.tap('Correct application');
    await vendor.tap('Continue');
    await vendor.type('Registration number', 'PT 501 234 999');
    await vendor.tap('Continue');
    await vendor.tap('Submit');
    await vendor.sees('We are checking your business');

    await approveFromQueue(admin, /Forno do Largo/, VENDOR_CHECKS);
    await vendor.page.reload();
    await vendor.sees('Your badge is live');
    await vendor.tap(/^View your page/);
    await vendor.sees('Where to find us');

    const shopper = await newPhone();
    await shopper.open(vendor.page.url());
    await shopper.tap(/See what was checked/);
    for (const text of [
        'Business registration',
        'Address',
        'Phone',
        "This badge can't be bought",
        /^Last checked/,
    ])
        await shopper.sees(text);
});

test('suspend, offers gone, shopper refunded, appeal, reinstate, order again', async ({
    town: { given, payments },
    phone: shopper,
    newPhone,
}) => {
    const offer = await given.product();
    const admin = await signedIn(await newPhone(), await given.admin());
    const vendor = await signedIn(await newPhone(), offer.vendor.owner);
    await signedIn(shopper, await given.shopper());

    async function orderFromHome() {
        await shopper.open();
        await shopper.tap(/Spring bouquet/);
        await fillOrder(shopper);
        await payOnline(shopper);
        await shopper.tap('Go to My bookings');
    }
    await orderFromHome();

    await admin.tap(/^Admin/);
    await admin.tap(/^Vendors/);
    await admin.tap('Suspend: Ventomar Outdoors');
    for (const text of ['1 live offer', '1 pending booking', '€40.00']) await admin.sees(text);
    await admin.tap('Suspend vendor');
    await admin.sees('Give a reason.');
    await admin.type('Reason', 'Shoppers were overcharged.');
    await admin.tap('Suspend vendor');
    await admin.sees('Vendor suspended');

    await shopper.tab('Home');
    await shopper.sees('No offers yet');
    await shopper.tab('My bookings');
    await shopper.tab('Past');
    await shopper.tap(/Cancelled.*Spring bouquet/);
    await shopper.sees('€40.00 refunded');
    await shopper.seesNo(/overcharged/);
    await shopper.inspect('booking-refunded');

    await vendor.tap(/^Vendor area/);
    await vendor.sees('Shoppers were overcharged.');
    await vendor.type('Your appeal', 'We have corrected our price list.');
    await vendor.tap('Send appeal');
    await vendor.sees('Your appeal is waiting');

    await admin.open('/admin/queue');
    await admin.tap(/^Appeal /);
    await admin.sees('We have corrected our price list.');
    await admin.tap('Reinstate');
    await admin.tap('Reinstate vendor');
    await admin.sees('Reinstated');

    await orderFromHome();
    await shopper.sees('Pending');
    expect([payments.charges.length, payments.refunds.length]).toEqual([2, 1]);
});

test('a profile edit waits for approval, with its uploads, links and position', async ({
    town,
    newPhone,
}) => {
    const { given, guest } = town;
    const { id, owner } = await vendorWithProof(town);
    const vendor = await signedIn(
        await newPhone({ permissions: ['geolocation'], geolocation: { latitude: 38.7, longitude: -9.1 } }),
        owner,
    );
    await vendor.open('/vendor/profile');
    await vendor.tap('Use my current location');
    await vendor.sees('38.70000, -9.10000');
    await vendor.type('Instagram', '@corner_bakery');

    vendor.expectFailedRequest(/415/);
    await vendor.upload('Add logo', {
        name: 'logo.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('not a picture'),
    });
    await vendor.sees(/^Use a JPEG, PNG or WebP picture/);
    await vendor.upload(
        'Add photos or videos',
        ['offers/kayak.jpg', 'offers/pizza.jpg', 'video/kayak.mp4'].map(sampleFile),
    );
    await vendor.tap('Move Video 3 up');
    await vendor.tap('Remove Photo 1');
    await vendor.tap('Save and send for review');
    await vendor.sees('Sent for review');
    expect(await ok(guest.get(`/vendors/${id}`))).toMatchObject({ instagram: null, lat: null, media: [] });

    await approveFromQueue(await signedIn(await newPhone(), await given.admin()), /Ventomar/, [
        VENDOR_CHECKS[1],
    ]);
    expect(await ok(guest.get(`/vendors/${id}`))).toMatchObject({
        instagram: 'https://www.instagram.com/corner_bakery',
        lat: 38.7,
        media: [{ kind: 'video' }, { kind: 'image' }],
    });
});

test('deciding on an edit that the vendor has since changed says so, and approves nothing', async ({
    town,
    phone: admin,
}) => {
    const { given, guest } = town;
    const { id, owner } = await vendorWithProof(town);
    await ok(owner.patch('/vendor', { description: 'Harmless.' }));
    await ok(owner.post('/vendor/submit'));
    await signedIn(admin, await given.admin());
    await admin.open('/admin/queue');
    await admin.tap(/Ventomar/);
    await admin.sees('Harmless.');

    await ok(owner.patch('/vendor', { description: 'Swapped.' }));
    admin.expectFailedRequest(/409/);
    await admin.tap('Approve');

    await admin.sees(/^The vendor changed this after sending it/);
    await admin.inspect('submission-stale');
    expect((await ok(guest.get(`/vendors/${id}`))).description).toMatch(/^Small-group/);
});

test('a review is edited, reported and removed', async ({
    town: { given, guest, mailbox },
    phone: shopper,
    newPhone,
}) => {
    const offer = await given.service();
    const author = await given.shopper();
    const { id } = await ok(book(author, offer));
    for (const move of ['confirm', 'complete']) await ok(offer.vendor.owner.post(`/bookings/${id}/${move}`));
    await ok(author.put(`/offers/${offer.id}/review`, { stars: 5 }));
    await signedIn(shopper, author);
    await shopper.open(`/bookings/${id}`);
    await shopper.tap('Edit your review');
    await shopper.tap('Delete review');
    await shopper.tap('Delete');
    await shopper.tap('Rate');
    await shopper.choose('1 star');
    await shopper.type('Comment', 'Something rude.');
    await shopper.tap('Post review');
    await shopper.tap('See the offer');
    await shopper.tap('Report the review by Ana R.');
    await shopper.type('What is wrong?', 'It is abusive.');
    await shopper.tap('Send report');
    await shopper.sees(/^Thank you/);

    const admin = await signedIn(await newPhone(), await given.admin());
    await admin.open('/admin/queue');
    await admin.tap(/^Reported review/);
    await admin.sees('Something rude.');
    await admin.tap('Remove review');
    await admin.type('Reason', 'Abusive.');
    await admin.tap('Remove it');
    await admin.sees('All clear');

    expect((await ok(guest.get(`/offers/${offer.id}`))).ratingCount).toBe(0);
    await mailbox.waitFor(author.user.email, /removed the review/);
});
