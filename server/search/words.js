// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = {
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ŧ: 't',
    ı: 'i',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    þ: 'th',
    ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. Other
// scripts' marks are part of the spelling.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\p{Variation_Selector}|\p{Cf}/gu;
const APOSTROPHES = /[‘’‛ʼ′`´]/g;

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

function split(text, spellingsOf) {
    const runs = [...fold(text).matchAll(RUNS)];
    const words = runs.flatMap((run) =>
        run.groups.unspaced ? pairsIn(run[0]) : spellingsOf(run[0].split("'")),
    );
    return [...new Set(words.map((word) => [...word].slice(0, LONGEST_WORD).join('')))];
}

// Neither list holds punctuation, so a word is safe inside a tsvector, a tsquery or a LIKE pattern.

/** The words that a text can be found by. "L'Atelier" gives latelier, l and atelier. */
export const indexWords = (text) => split(text, (parts) => [parts.join(''), ...parts]);

/** The words that a search must all find, each as the start of an index word. */
export const queryWords = (text) => split(text, (parts) => [parts.join('')]);
