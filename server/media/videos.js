// MP4 and MOV files are nested boxes. Blanking a box in place keeps every offset in the file valid,
// so the picture and sound need no re-encoding.

const CONTAINERS = new Set(['moov', 'trak', 'mdia', 'minf']);
// Android and 3GP keep the place in user data, Apple in `meta`, and editors in an XMP `uuid` box.
const METADATA = new Set(['udta', 'meta', 'uuid']);
// Action cameras and drones record their route as a track of its own.
const TELEMETRY_HANDLERS = new Set(['meta', 'camm', 'sbtl', 'text']);
const MOST_BOXES = 50_000;

function boxesIn(bytes) {
    const boxes = [];
    for (let at = 0; at + 8 <= bytes.length; at += boxes.at(-1).whole.length) {
        const declared = bytes.readUInt32BE(at);
        const headerSize = declared === 1 ? 16 : 8;
        const size = declared === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : declared || bytes.length - at;
        if (size < headerSize || at + size > bytes.length || boxes.length > MOST_BOXES)
            throw new RangeError('Bad box');
        const whole = bytes.subarray(at, at + size);
        boxes.push({ type: whole.toString('latin1', 4, 8), whole, body: whole.subarray(headerSize) });
    }
    return boxes;
}

const bodyAt = (bytes, ...path) =>
    path.reduce((parent, type) => parent && boxesIn(parent).find((box) => box.type === type)?.body, bytes);

function blank({ whole, body }) {
    whole.write('free', 4, 'latin1');
    body.fill(0);
}

/** Zeroes a track's samples, which its tables of chunk offsets, runs and sizes locate in the file. */
function blankSamples(file, track) {
    const table = (type) => bodyAt(track, 'mdia', 'minf', 'stbl', type);
    const [offsets, longOffsets, runs, sizes] = ['stco', 'co64', 'stsc', 'stsz'].map(table);
    const fixedSize = sizes.readUInt32BE(4);
    let [run, sample, blankedTo] = [0, 0, 0];
    for (let chunk = 0; chunk < (offsets ?? longOffsets).readUInt32BE(4); chunk++) {
        if (run + 1 < runs.readUInt32BE(4) && runs.readUInt32BE(20 + run * 12) === chunk + 1) run++;
        const samples = runs.readUInt32BE(12 + run * 12);
        let length = fixedSize * samples;
        for (let left = fixedSize ? 0 : samples; left > 0; left--)
            length += sizes.readUInt32BE(12 + sample++ * 4);
        const start = offsets
            ? offsets.readUInt32BE(8 + chunk * 4)
            : Number(longOffsets.readBigUInt64BE(8 + chunk * 8));
        if (start < blankedTo) throw new RangeError('Chunks overlap');
        blankedTo = start + length;
        file.fill(0, start, blankedTo);
    }
}

const isTelemetry = ({ type, body }) =>
    type === 'trak' && TELEMETRY_HANDLERS.has(bodyAt(body, 'mdia', 'hdlr')?.toString('latin1', 8, 12));

function blankWithin(file, bytes) {
    for (const box of boxesIn(bytes)) {
        const telemetry = isTelemetry(box);
        if (telemetry) blankSamples(file, box.body);
        if (telemetry || METADATA.has(box.type)) blank(box);
        else if (CONTAINERS.has(box.type)) blankWithin(file, box.body);
    }
}

/** Blanks, in place, all that could say where a video was filmed. Throws if the file is damaged. */
export function blankFilmingPlace(file) {
    if (!bodyAt(file, 'moov')) throw new RangeError('No movie box');
    blankWithin(file, file);
}
