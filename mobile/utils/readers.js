// Shorthands that fit the shared readers to a form field's `read` prop.
import { readText, readWholeNumber, toPlainCharacters } from '@townpick/rules';

export const text = (max, missing) => (typed) => readText(typed, { max, missing });

export const wholeNumber = (min, max) => (typed) => readWholeNumber(typed, { min, max });

export const optional = (read) => (typed) => (typed.trim() ? read(typed) : { value: null });

export const degrees = (limit) => (typed) => {
    const value = Number(
        toPlainCharacters(typed)
            .replace(',', '.')
            .replace(/^[\p{Pd}\u2212]/u, '-')
            .replace('°', '') || NaN,
    );
    return Math.abs(value) <= limit ? { value } : { error: `Enter a number from -${limit} to ${limit}.` };
};
