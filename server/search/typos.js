import { sql } from '../db/sql.js';

// One slip in a shorter word could mean almost anything.
const SHORTEST_CORRECTED = 3;
const MOST_WORDS_CORRECTED = 6;

/** LIKE patterns for a letter missing, wrong, extra or swapped with its neighbour. */
function oneSlipFrom(word) {
    const letters = [...word];
    const slips = letters.flatMap((letter, at) => [
        letters.toSpliced(at, 0, '_'),
        letters.toSpliced(at, 1, '_'),
        letters.toSpliced(at, 1),
        letters.toSpliced(at, 2, letters[at + 1] ?? '', letter),
    ]);
    return [`${word}_`, ...slips.map((slip) => slip.join(''))];
}

const startsWith = (text, start) => sql`${text} BETWEEN ${start} AND ${`${start}\u{10ffff}`}`;

async function titleWordsNear(db, word) {
    const letters = [...word];
    const { length } = letters;
    if (length < SHORTEST_CORRECTED) return [];
    // One slip leaves the start or the end of a word as it was, and there is an index for each.
    const [start, end] = [letters, letters.toReversed()].map((run) =>
        run.slice(0, (length - 1) / 2).join(''),
    );
    const rows = await db.all(sql`
        SELECT word FROM title_words
        WHERE (${startsWith(sql`word`, start)} OR ${startsWith(sql`reverse(word)`, end)})
            AND length(word) BETWEEN ${length - 1} AND ${length + 1} AND word <> ${word}
            AND word LIKE ANY (${oneSlipFrom(word)})`);
    return rows.map((row) => row.word);
}

/** Each way to read the words with one of them corrected: `{ corrected, others }`. */
export async function correctionsOf(db, words) {
    const readings = [];
    for (const [at, word] of words.slice(0, MOST_WORDS_CORRECTED).entries()) {
        const near = await titleWordsNear(db, word);
        readings.push(...near.map((corrected) => ({ corrected, others: words.toSpliced(at, 1) })));
    }
    return readings;
}
