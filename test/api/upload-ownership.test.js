import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertSilentOn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { startMarketplace } from '../support/marketplace.js';
import { movie } from '../support/movies.js';
import { sendFile, uploadDocument, uploadPicture } from '../support/uploads.js';

const { admin, db, draftOffer, guest, liveOffer, stop, url, verifiedVendor } = await startMarketplace();
after(stop);

const [vendor, rival] = [await verifiedVendor(), await verifiedVendor()];
const picture = await uploadPicture(vendor.owner);
const clip = movie({ tracks: [{ handler: 'vide', chunks: [['frame']] }] });
const { url: video } = await ok(sendFile(vendor.owner, '/media', clip));
const [document] = vendor.documents;

test("a profile, an offer or a banner shows only its owner's public uploads", async () => {
    const offer = await draftOffer(vendor);
    for (const address of [
        await uploadPicture(rival.owner),
        'https://pictures.example/media/bread.webp',
        document,
    ]) {
        const media = [{ url: picture }, { url: address }];
        for (const edits of [{ logoUrl: address }, { coverUrl: address }, { media }]) {
            assert.deepEqual(
                Object.keys((await refused(vendor.edit(edits), 400)).fields),
                Object.keys(edits),
            );
        }
        await refused(offer.edit({ media }), 400);
        await refused(admin.post('/admin/banners', { headline: 'Fresh', imageUrl: address }), 400);
    }
});

test("proof is the vendor's own documents, and a logo is a picture", async () => {
    await refused(vendor.edit({ documents: [await uploadDocument(rival.owner)] }), 400);
    await refused(vendor.edit({ documents: [picture] }), 400);
    await refused(vendor.edit({ logoUrl: video }), 400);
});

test('a gallery holds up to 10 items in the order given, each of the kind that it really is', async () => {
    const offer = await liveOffer(vendor, {
        media: [
            { url: picture, order: 1 },
            { url: video, kind: 'image', order: 0 },
        ],
    });
    const { media, imageUrl } = await ok(guest.get(`/offers/${offer.id}`));
    assert.deepEqual(
        media.map((item) => [item.url, item.kind]),
        [
            [video, 'video'],
            [picture, 'image'],
        ],
    );
    assert.equal(imageUrl, media[1].cardUrl);

    await ok(offer.edit({ media: Array(10).fill({ url: picture }) }));
    await refused(offer.edit({ media: Array(11).fill({ url: picture }) }), 400);
});

test('a document is never cached, and is not among the public files', async () => {
    const { status, headers } = await vendor.owner.get(document);
    assert.deepEqual([status, headers.get('cache-control')], [200, 'private, no-store']);
    await refused(guest.get(document.replace('/documents/', '/media/')), 404);
    await refused(guest.get(document.replace('/documents/', '/media/..%2Fdocuments%2F')), 400);
});

test('a stored file never changes: uploading under the same name makes another', async () => {
    assert.notEqual(await uploadPicture(vendor.owner), picture);
    assert.match((await guest.get(picture)).headers.get('cache-control'), /immutable/);
});

test('the database keeps paths, not hosts', async () => {
    await vendor.send({ logoUrl: picture, media: [{ url: video }] });
    await liveOffer(vendor);
    const dump = await dumpDatabase(db);
    assert.ok(dump['public.vendors'].includes(new URL(picture).pathname));
    assertSilentOn(dump, [new URL(url).host]);
});
