import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { ok, refused } from '../support/client.js';
import { box } from '../support/movies.js';
import { startTownpick } from '../support/townpick.js';
import { canvas, MEGABYTE, sendFile } from '../support/uploads.js';

const { given, guest, stop } = await startTownpick();
after(stop);

const { owner } = await given.vendor();

const upload = async (bytes, options) => sendFile(owner, '/media', await bytes, options);
const sizeOf = async (url) => {
    const { width, height } = await sharp(await ok(guest.get(url))).metadata();
    return [width, height];
};

/** As a phone held upright saves it: lying on its side, with its red top to the left, and with its position. */
const phonePhoto = async () =>
    canvas(300, 200, 'blue')
        .composite([{ input: await canvas(100, 200, 'red').png().toBuffer(), gravity: 'west' }])
        .withExif({
            IFD0: { Artist: 'Rui Matos' },
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 20/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Rua do Cais 12</x:xmpmeta>')
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();

test('pictures and documents are stored upright, without EXIF or GPS data', async () => {
    const photo = await phonePhoto();
    const sent = await sharp(photo).metadata();
    assert.ok(
        sent.orientation === 6 && sent.exif.includes('Rui Matos') && sent.xmp,
        'The photo has data to lose',
    );

    const [picture, document] = [await ok(upload(photo)), await ok(sendFile(owner, '/documents', photo))];
    for (const url of [picture.url, picture.cardUrl, document.url]) {
        const stored = sharp(await ok(owner.get(url)));
        const { width, height, exif, xmp, orientation } = await stored.metadata();
        assert.deepEqual([width, height, exif ?? xmp ?? orientation], [200, 300, undefined]);
        const [red, , blue] = await stored
            .extract({ left: 190, top: 10, width: 1, height: 1 })
            .raw()
            .toBuffer();
        assert.ok(red > blue, 'The top is at the top');
    }
});

test('a picture comes in a card size and a full size, and neither is enlarged', async () => {
    const large = await ok(upload(canvas(4000, 3000).jpeg().toBuffer()));
    assert.deepEqual(
        [await sizeOf(large.cardUrl), await sizeOf(large.url)],
        [
            [640, 480],
            [1600, 1200],
        ],
    );
    const small = await ok(upload(canvas(40, 30).jpeg().toBuffer()));
    assert.deepEqual(await sizeOf(small.url), [40, 30]);
});

test('a picture is judged by its content, whatever it is called', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
        const { kind } = await ok(
            upload(canvas().toFormat(format).toBuffer(), { name: 'notes.txt', type: 'text/plain' }),
        );
        assert.equal(kind, 'image');
    }
    const others = [
        canvas().gif().toBuffer(),
        canvas().tiff().toBuffer(),
        '<svg xmlns="http://www.w3.org/2000/svg"/>',
        '%PDF-1.7',
        '',
    ];
    for (const bytes of others) {
        const { message } = await refused(upload(bytes, { name: 'photo.jpg', type: 'image/jpeg' }), 415);
        assert.match(message, /JPEG, PNG or WebP/);
    }
});

test('HEIC gets a message that names the format', async () => {
    for (const brand of ['heic', 'heix', 'mif1']) {
        const heic = Buffer.concat([box('ftyp', brand, 0, 'mif1', 'heic'), box('meta', 0)]);
        for (const path of ['/media', '/documents'])
            assert.match((await refused(sendFile(owner, path, heic), 415)).message, /HEIC/);
    }
});

test('a picture that was cut short is refused', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
        const whole = await canvas(800, 600).toFormat(format).toBuffer();
        assert.match((await refused(upload(whole.subarray(0, whole.length / 2)), 415)).message, /damaged/);
    }
});

test('a picture may have 20 MB and no more', async () => {
    const picture = await canvas().jpeg().toBuffer();
    await ok(upload(Buffer.concat([picture], 20 * MEGABYTE)));
    assert.match((await refused(upload(Buffer.concat([picture], 20 * MEGABYTE + 1)), 413)).message, /20 MB/);
});

test('a picture may have 100 megapixels and no more', async () => {
    const withHeight = (height) => canvas(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    await ok(upload(withHeight(10_000)));
    assert.match((await refused(upload(withHeight(10_001)), 413)).message, /100 megapixels/);
});

test('a request without its file is told where the file goes', async () => {
    for (const call of [
        owner.post('/media', {}),
        owner.post('/media', new FormData()),
        upload('x', { field: 'photo' }),
    ]) {
        assert.match((await refused(call, 400)).message, /"file"/);
    }
});
