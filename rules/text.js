// A reader turns what a person typed into `{ value }`, or into `{ error }` with a message to show.
// Forms and routes call the same readers, so each input's rule is written once.
import { LIMITS } from './limits.js';

// Control characters, and half of an emoji that was cut through.
const NOT_TEXT = /[^\P{Cc}\n\t]|[\ud800-\udfff]/gu;
// Contact cards and chat apps wrap what is copied in direction marks and zero-width spaces.
const INVISIBLE_MARKS = /\p{Cf}/gu;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_MARK = /\u066b/g;
const FIRST_IDEOGRAPH = '\u3400';

export const countCharacters = (text) => [...text].length;

/** Evens out what keyboards and clipboards do to numbers, codes and addresses. */
export const toPlainCharacters = (typed) =>
    String(typed ?? '')
        .normalize('NFKC')
        .replace(INVISIBLE_MARKS, '')
        .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
        .replace(ARABIC_DECIMAL_MARK, '.')
        .trim();

/** `missing` is the message for empty text. Without one, empty text is fine. */
export function readText(typed, { max, missing }) {
    const value = (typed ?? '').replace(NOT_TEXT, '').normalize('NFC').trim();
    if (!toPlainCharacters(value)) return missing ? { error: missing } : { value: '' };
    if (countCharacters(value) > max) return { error: `Use at most ${max} characters.` };
    return { value };
}

/** A keyword needs two characters, unless one alone is a word, as in Chinese. Blank sets none. */
export function readKeyword(typed) {
    const keyword = readText(typed, { max: LIMITS.keyword });
    const tooShort = keyword.value?.length === 1 && keyword.value < FIRST_IDEOGRAPH;
    return tooShort ? { error: 'Type at least 2 characters.' } : keyword;
}

export function readWholeNumber(typed, { min, max }) {
    const digits = toPlainCharacters(typed).replace(/\s/g, '');
    const value = Number(digits);
    if (/^\d+$/.test(digits) && value >= min && value <= max) return { value };
    return { error: `Enter a whole number from ${min} to ${max}.` };
}

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
