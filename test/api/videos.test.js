import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { ok, refused } from '../support/client.js';
import { box, movie } from '../support/movies.js';
import { startTownpick } from '../support/townpick.js';
import { MEGABYTE, sendFile } from '../support/uploads.js';

const { given, guest, stop } = await startTownpick();
after(stop);

const { owner } = await given.vendor();

const PLACE = '+38.7223-009.1393/';
const PICTURE = { handler: 'vide', chunks: [['frame 1', 'frame 2'], ['frame 3'], ['frame 4']] };
const SOUND = { handler: 'soun', chunks: [['sound 1'], ['sound 2']] };
const ROUTE = [[`a ${PLACE}`, `second ${PLACE}`], [`the third ${PLACE}`]];
const PLAIN_MOVIE = movie({ tracks: [PICTURE, SOUND] });

const upload = (bytes) => sendFile(owner, '/media', bytes);
const storedCopyOf = async (bytes) => ok(guest.get((await ok(upload(bytes))).url));
const withRoute = (track) => ({ tracks: [PICTURE, { chunks: ROUTE, ...track }, SOUND] });

const WHERE_CAMERAS_KEEP_THE_PLACE = {
    'user data': { inMovie: [box('udta', box('©xyz', PLACE))] },
    'QuickTime metadata': { brand: 'qt  ', inMovie: [box('meta', box('ilst', box('data', PLACE)))] },
    "a track's user data": { tracks: [{ ...PICTURE, boxes: [box('udta', box('loci', PLACE))] }, SOUND] },
    XMP: { atEnd: [box('uuid', 0, 0, 0, 0, PLACE)] },
    "a maker's own boxes": { inMovie: [box('gps ', PLACE)], atEnd: [box('sefd', PLACE)] },
    'space marked as free': { atEnd: [box('free', `GPS ${PLACE}`)] },
    'a metadata track': withRoute({ handler: 'meta' }),
    'a motion track with 64-bit offsets': withRoute({ handler: 'camm', longOffsets: true }),
    subtitles: withRoute({ handler: 'sbtl' }),
    "a maker's own track": withRoute({ handler: 'data' }),
};

for (const [where, layout] of Object.entries(WHERE_CAMERAS_KEEP_THE_PLACE)) {
    test(`a place in ${where} is blanked, and picture and sound stay where they were`, async () => {
        const filmed = movie({ tracks: [PICTURE, SOUND], ...layout });
        assert.ok(filmed.includes(PLACE));
        const stored = await storedCopyOf(filmed);
        assert.doesNotMatch(stored.toString('latin1'), /38\.7223|009\.1393/);
        const positionsIn = (file) => [
            file.length,
            ...[PICTURE, SOUND].flatMap(({ chunks }) => chunks.flat()).map((sample) => file.indexOf(sample)),
        ];
        assert.deepEqual(positionsIn(stored), positionsIn(filmed));
    });
}

test('a fragmented video is taken, unless it logs a route that cannot be blanked', async () => {
    const fragment = (data) => [box('moof', box('mfhd', 0, 1)), box('mdat', data)];
    await ok(upload(movie({ tracks: [PICTURE], atEnd: fragment('frame 5') })));
    const logged = movie({ ...withRoute({ handler: 'meta', chunks: [] }), atEnd: fragment(PLACE) });
    assert.match((await refused(upload(logged), 415)).message, /where this video was filmed/);
});

test('a real video is not re-encoded: its samples and their tables are untouched', async () => {
    const filmed = await readFile(new URL('../../dev/sample/media/video/kayak.mp4', import.meta.url));
    const stored = await storedCopyOf(filmed);
    for (const type of ['mvhd', 'tkhd', 'stbl', 'mdat']) {
        const start = filmed.indexOf(type) - 4;
        const boxIn = (file) => file.subarray(start, start + filmed.readUInt32BE(start));
        assert.ok(boxIn(stored).equals(boxIn(filmed)), type);
    }
});

test('a video is served as its type, with byte ranges', async () => {
    for (const [brand, type] of [
        ['mp42', 'video/mp4'],
        ['qt  ', 'video/quicktime'],
    ]) {
        const filmed = movie({ brand, tracks: [PICTURE] });
        const { url, kind } = await ok(upload(filmed));
        const { status, headers, body } = await guest.get(url, undefined, { range: 'bytes=4-11' });
        assert.deepEqual(
            [kind, status, headers.get('content-type'), headers.get('content-range'), String(body)],
            ['video', 206, type, `bytes 4-11/${filmed.length}`, `ftyp${brand}`],
        );
        assert.equal((await guest.get(url, undefined, { range: 'bytes=99999-' })).status, 416);
    }
});

test('a video that is cut short or has no picture is refused, and no video is a document', async () => {
    for (const bytes of [
        PLAIN_MOVIE.subarray(0, -9),
        box('ftyp', 'isom', 0, 'isom'),
        movie({ tracks: [SOUND] }),
    ]) {
        assert.match((await refused(upload(bytes), 415)).message, /damaged/);
    }
    await refused(sendFile(owner, '/documents', PLAIN_MOVIE), 415);
});

test('a video may have 100 MB and no more', async () => {
    // The zeros that pad it read as one box, which runs to the end of the file.
    const paddedTo = (size) => Buffer.concat([PLAIN_MOVIE], size);
    await ok(upload(paddedTo(100 * MEGABYTE)));
    for (const size of [100 * MEGABYTE + 1, 120 * MEGABYTE]) {
        assert.match((await refused(upload(paddedTo(size)), 413)).message, /100 MB/);
    }
});
