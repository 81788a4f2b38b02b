// Builds the boxes that MP4, MOV and HEIC files are made of. A number is four bytes, and text is itself.

function toBytes(part) {
    if (typeof part !== 'number') return Buffer.from(part, 'latin1');
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(part);
    return bytes;
}

export function box(type, ...parts) {
    const body = Buffer.concat(parts.map(toBytes));
    return Buffer.concat([toBytes(body.length + 8), toBytes(type), body]);
}

function trackBox({ handler, chunks, boxes = [], longOffsets }, offsetOf) {
    const samples = chunks.flat();
    const offsets = chunks.map(([first]) => offsetOf(first));
    const tables = [
        box('stsc', 0, chunks.length, ...chunks.flatMap((chunk, index) => [index + 1, chunk.length, 1])),
        box('stsz', 0, 0, samples.length, ...samples.map(({ length }) => length)),
        longOffsets
            ? box('co64', 0, offsets.length, ...offsets.flatMap((offset) => [0, offset]))
            : box('stco', 0, offsets.length, ...offsets),
    ];
    return box(
        'trak',
        box('mdia', box('hdlr', 0, 0, handler), box('minf', box('stbl', ...tables))),
        ...boxes,
    );
}

/**
 * A movie whose tracks take turns in the data, as a camera writes them. A track is `{ handler, chunks }`,
 * and each chunk is a list of samples, which are distinct texts.
 */
export function movie({ brand = 'isom', tracks, inMovie = [], atEnd = [] }) {
    const turns = Math.max(...tracks.map(({ chunks }) => chunks.length));
    const samples = Array.from({ length: turns }, (_, turn) =>
        tracks.flatMap(({ chunks }) => chunks[turn] ?? []),
    );
    const head = Buffer.concat([box('ftyp', brand, 0, brand), box('mdat', ...samples.flat())]);
    const trackBoxes = tracks.map((track) => trackBox(track, (sample) => head.indexOf(sample)));
    return Buffer.concat([head, box('moov', box('mvhd', 0), ...trackBoxes, ...inMovie), ...atEnd]);
}
