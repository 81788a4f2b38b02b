// Letters that Unicode does not take apart into a base and an accent.
const STROKED = 'ⱥƀȼđðɇǥħɨɉłƚøᵽɍŧʉɏƶ';
const UNSTROKED = 'abcddeghijlloprtuyz';
const PLAIN_LETTERS = {
    ...Object.fromEntries(Array.from(STROKED, (letter, index) => [letter, UNSTROKED[index]])),
    ı: 'i',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    þ: 'th',
    ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, the optional points of Hebrew and Arabic, and the stroke that
// stretches an Arabic word. Other scripts' marks are part of the spelling.
const OPTIONAL_MARKS =
    /[\u0300-\u036f]|[\p{M}&&[\p{scx=Hebrew}\p{scx=Arabic}]]|\u0640|\p{Variation_Selector}|\p{Cf}/gv;
const APOSTROPHES = /[‘’‛ʻʼ′`´]/g;

const UNSPACED_SCRIPTS = [
    'Han',
    'Hiragana',
    'Katakana',
    'Hangul',
    'Thai',
    'Lao',
    'Khmer',
    'Myanmar',
    'Tibetan',
];
const UNSPACED = `[[${UNSPACED_SCRIPTS.map((script) => `\\p{scx=${script}}`).join('')}]&&[\\p{L}\\p{M}]]`;
const SPACED = `[[\\p{L}\\p{M}\\p{N}]--${UNSPACED}]`;
const RUNS = new RegExp(
    `(?<unspaced>${UNSPACED}+)|${SPACED}+(?:'${SPACED}+)*|\\p{Extended_Pictographic}`,
    'gv',
);

const LONGEST_WORD = 60;

const fold = (text) =>
    text
        .replace(APOSTROPHES, "'")
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
        .normalize('NFC');

// Where no spaces show the words, every pair of neighbours stands for one, and so does the last character.
const pairsIn = (run) => [...run].map((character, index, all) => character + (all[index + 1] ?? ''));

const runsIn = (text) => [...fold(text).matchAll(RUNS)];

function wordsOf(runs, spellingsOf) {
    const words = runs.flatMap((run) =>
        run.groups.unspaced ? pairsIn(run[0]) : spellingsOf(run[0].split("'")),
    );
    return [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join('')))];
}

const joined = (parts) => parts.join('');

const endsInPunctuation = (run) =>
    !run.groups.unspaced && /^(?!')[\p{P}\p{S}]/u.test(run.input.slice(run.index + run[0].length));

// No list holds punctuation, so a word is safe inside a tsvector, a tsquery or a LIKE pattern.

/** The words that a text can be found by. "L'Atelier" gives latelier, l and atelier. */
export const indexWords = (text) => wordsOf(runsIn(text), (parts) => [joined(parts), ...parts]);

/** The words that a search must all find, each as the start of an index word. */
export const queryWords = (text) => wordsOf(runsIn(text), joined);

/** The query words that punctuation shows to be whole: "50%" is not the start of 500. */
export const finishedWords = (text) => wordsOf(runsIn(text).filter(endsInPunctuation), joined);
