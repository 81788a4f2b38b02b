// MP4 and MOV files are nested boxes. Blanking a box in place keeps every offset in the file valid,
// so the picture and sound need no re-encoding.
import { wrongType } from '../http/errors.js';

// Every maker has a box of its own for the place, so the file and its movie keep only what plays.
const NEEDED_IN_FILE = new Set(['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp']);
const NEEDED_IN_MOVIE = new Set(['mvhd', 'iods', 'trak', 'mvex']);
const TRACK_CONTAINERS = ['mdia', 'minf'];
const TRACK_METADATA = new Set(['udta', 'meta', 'uuid', 'free', 'skip']);
// Picture, its depth or alpha, sound and timecode. In any other track, a camera may log its route.
const PLAYED_TRACKS = new Set(['vide', 'auxv', 'soun', 'tmcd']);
const MOST_BOXES = 50_000;
const MOST_TRACKS = 32;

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

const handlerOf = (track) => bodyAt(track.body, 'mdia', 'hdlr').toString('latin1', 8, 12);

const blankBoxes = (bytes, isUnwanted) =>
    boxesIn(bytes)
        .filter(({ type }) => isUnwanted(type))
        .forEach(blank);

function blankTrackMetadata(bytes, [container, ...deeper] = TRACK_CONTAINERS) {
    blankBoxes(bytes, (type) => TRACK_METADATA.has(type));
    if (container) blankTrackMetadata(bodyAt(bytes, container), deeper);
}

function blankTelemetry(file, track) {
    // A fragmented file lists its samples outside the track's tables.
    if (bodyAt(file, 'moof')) {
        throw wrongType(
            'We cannot remove where this video was filmed. Export it again, without its location.',
        );
    }
    blankSamples(file, track.body);
    blank(track);
}

/** Blanks, in place, all that could say where a video was filmed. Throws if the file is damaged. */
export function blankFilmingPlace(file) {
    const movie = bodyAt(file, 'moov');
    if (!movie) throw new RangeError('No movie box');
    const tracks = boxesIn(movie).filter(({ type }) => type === 'trak');
    if (tracks.length > MOST_TRACKS) throw new RangeError('Too many tracks');
    if (!tracks.map(handlerOf).includes('vide')) throw new RangeError('No picture track');

    blankBoxes(file, (type) => !NEEDED_IN_FILE.has(type));
    blankBoxes(movie, (type) => !NEEDED_IN_MOVIE.has(type));
    for (const track of tracks) {
        if (PLAYED_TRACKS.has(handlerOf(track))) blankTrackMetadata(track.body);
        else blankTelemetry(file, track);
    }
}
