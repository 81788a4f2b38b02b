import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields, assertSilentOn, mentionsIn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { A_SERVICE, startMarketplace } from '../support/marketplace.js';
import { storedFiles, uploadPicture } from '../support/uploads.js';

const {
    admin,
    buy,
    completedOrder,
    db,
    decide,
    draftOffer,
    env,
    given,
    guest,
    historyOf,
    jobsDone,
    liveOffer,
    mailbox,
    payments,
    queueOf,
    stop,
    verifiedVendor,
} = await startMarketplace();
after(stop);

const bookingFor = (client, { id }) => ok(client.get(`/bookings/${id}`));
const fileIdOf = (url) => /([\w-]+)\.\w+$/.exec(url)[1];

/** Deletes the account, whose details are all in the database before and nowhere in it afterwards. */
async function assertErased(account, details) {
    assert.deepEqual(mentionsIn(await dumpDatabase(db), details), details);
    await ok(account.delete('/me'));
    const dump = await dumpDatabase(db);
    assertSilentOn(dump, details);
    await refused(account.get('/me'), 401);
    return dump;
}

test('nothing of a shopper stays in any table, not even in the jobs of mails that could not be sent', async (t) => {
    const vendor = await verifiedVendor();
    const [product, service] = [await liveOffer(vendor), await liveOffer(vendor, A_SERVICE)];
    const shopper = await given.shopper({ email: 'zita@example.test', fullName: 'Zita Quental' });
    const delivery = { recipient: 'Xavier Quental', phone: '+351 966 111 222', address: 'Beco do Segredo 7' };
    await ok(guest.post('/auth/code', { email: shopper.user.email }));
    t.mock.method(mailbox, 'send', ({ to, text }) => Promise.reject(new Error(`Refused ${to}: ${text}`)));

    await ok(shopper.patch('/me', { phone: '+351 966 333 444' }));
    await ok(shopper.post('/me/addresses', { ...delivery, label: 'Grandma', cityId: product.cityId }));
    await completedOrder(shopper, product, { ...delivery, paymentMethod: 'online' });
    await ok(shopper.put(`/offers/${product.id}/review`, { stars: 2, comment: 'My twins disliked it' }));
    await ok(
        shopper.post('/reports', { subject: 'offer', subjectId: product.id, reason: 'They rang my office' }),
    );
    const reservation = await ok(buy(shopper, service, { note: 'I use a wheelchair' }));
    await ok(shopper.post(`/bookings/${reservation.id}/cancel`, { reason: 'I am in hospital' }));
    const charge = t.mock.method(payments, 'charge', async () => ({
        ok: false,
        message: 'Visa 4242 has expired',
    }));
    await refused(buy(shopper, product, { ...delivery, paymentMethod: 'online' }), 402);
    charge.mock.mockImplementation(() => Promise.reject(new Error('No answer')));
    await refused(buy(shopper, product, { address: 'Travessa Retida 5', paymentMethod: 'online' }), 503);

    const dump = await assertErased(shopper, [
        shopper.user.id,
        'zita',
        'Quental',
        '966 111 222',
        '966 333 444',
        'Segredo',
        'Grandma',
        'twins',
        'my office',
        'wheelchair',
        'hospital',
        'Visa 4242',
        'Retida',
    ]);
    assert.match(dump['graphile_worker._private_jobs'], new RegExp(reservation.id));
    await db.run(sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs`);
});

test('a shopper who leaves cancels what they could cancel, and their reviews stop counting', async () => {
    const vendor = await verifiedVendor();
    const [product, service] = [await liveOffer(vendor, { stock: 5 }), await liveOffer(vendor, A_SERVICE)];
    const shopper = await given.shopper();
    const completed = await completedOrder(shopper, product);
    await ok(shopper.put(`/offers/${product.id}/review`, { stars: 1 }));
    const open = await ok(buy(shopper, product, { count: 2, paymentMethod: 'online' }));
    const imminent = await ok(buy(shopper, service));
    await db.run(sql`UPDATE bookings SET starts_at = now() + interval '3 hours' WHERE id = ${imminent.id}`);

    await ok(shopper.delete('/me'));
    await jobsDone();
    assertFields(await bookingFor(vendor.owner, completed), {
        status: 'completed',
        total: '30.00',
        shopper: null,
    });
    assertFields(await bookingFor(vendor.owner, open), {
        status: 'cancelled',
        refund: { state: 'refunded', amount: '60.00' },
    });
    await ok(vendor.owner.post(`/bookings/${imminent.id}/confirm`));
    assertFields(await ok(guest.get(`/offers/${product.id}`)), { stock: 4, ratingAvg: 0, ratingCount: 0 });

    const returned = await given.shopper({ email: shopper.user.email });
    assert.deepEqual((await ok(returned.get('/bookings?segment=past'))).items, []);
});

test('the reason for removing a review goes when its author does', async () => {
    const [shopper, offer] = [await given.shopper(), await liveOffer(await verifiedVendor())];
    await completedOrder(shopper, offer);
    const { id } = await ok(shopper.put(`/offers/${offer.id}/review`, { stars: 1 }));
    await ok(admin.post(`/admin/reviews/${id}/remove`, { reason: 'Yara posted her own phone number.' }));
    await assertErased(shopper, ['Yara']);
});

test('a vendor who leaves refunds its open bookings, and its page, files and details go', async () => {
    const profile = {
        description: 'Run by Olga since 1999',
        address: 'Largo Escondido 4',
        phone: '+351 277 555 666',
        email: 'olga@forno.example',
        instagram: 'olga_bakes',
        legalName: 'Olga Ximenes Unipessoal',
        registrationNumber: 'PT 500 600 700',
    };
    const vendor = await verifiedVendor(profile, { email: 'olga@example.test', fullName: 'Olga Ximenes' });
    const offer = await liveOffer(vendor, { description: 'Kneaded by Olga' });
    const logoUrl = await uploadPicture(vendor.owner);
    await ok(decide.decline(await vendor.send({ logoUrl }), 'Olga, this logo is not yours.'));
    await (await draftOffer(vendor, { title: 'Tea with Olga' })).send();
    await ok(admin.post('/admin/picks', { offerId: offer.id, note: 'Olga is the best.' }));
    const shopper = await given.shopper();
    const completed = await completedOrder(shopper, offer);
    const open = [
        await ok(buy(shopper, offer, { paymentMethod: 'online' })),
        await ok(buy(shopper, offer, { paymentMethod: 'online' })),
    ];
    await ok(vendor.owner.post(`/bookings/${open[0].id}/confirm`));
    await ok(shopper.post('/reports', { subject: 'vendor', subjectId: vendor.id, reason: 'Olga was rude.' }));
    await ok(buy(vendor.owner, await liveOffer(await verifiedVendor()), { recipient: 'Olga Ximenes' }));
    const files = [logoUrl, offer.media[0].url, ...vendor.documents].map(fileIdOf);
    assert.deepEqual(mentionsIn(await storedFiles(env), files), files);

    await assertErased(vendor.owner, [vendor.ownerId, 'Olga', 'Ximenes', ...Object.values(profile)]);
    await jobsDone();
    assertSilentOn([await storedFiles(env), await dumpDatabase(db)], files);
    for (const booking of open) {
        assertFields(await bookingFor(shopper, booking), {
            status: 'cancelled',
            refund: { state: 'refunded', amount: '30.00' },
        });
    }
    await mailbox.waitFor(shopper.user.email, /order was cancelled/);
    assertFields(await bookingFor(shopper, completed), {
        status: 'completed',
        title: offer.title,
        imageUrl: null,
    });
    assert.deepEqual(await queueOf(vendor), []);
    assertSilentOn(await ok(admin.get('/admin/vendors')), [vendor.id]);
    assert.deepEqual(
        (await historyOf(vendor)).map(({ action }) => action),
        ['vendor_edit_declined', 'offer_approved', 'vendor_approved'],
    );
});

test('of a suspended vendor, only the registration number stays', async () => {
    const vendor = await verifiedVendor({
        name: 'Ugo Tours',
        phone: '+351 288 777 888',
        registrationNumber: 'PT 511 222 333',
    });
    await ok(decide.suspend(vendor, { reason: 'Ugo forged a permit.' }));
    await ok(vendor.owner.post('/vendor/appeal', { message: 'Ugo did not.' }));
    await ok(admin.post(`/admin/vendors/${vendor.id}/decline-appeal`, { reason: 'Ugo did.' }));

    const dump = await assertErased(vendor.owner, [vendor.owner.user.email, 'Ugo', '288 777 888']);
    assert.match(dump['public.vendors'], /PT 511 222 333/);
});
