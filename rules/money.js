import currencyCodes from 'currency-codes';
import { LIMITS } from './limits.js';
import { toPlainCharacters } from './text.js';

export const CURRENCIES = currencyCodes.data.map(({ code, currency, digits }) => ({
    code,
    name: currency,
    digits,
}));

const DIGITS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const minorDigits = (currency) => DIGITS.get(currency);

const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
// Thousands marks count only where they cannot be a decimal mark: 1 234, 1.234,50 or 1,234,567.
const GROUPED_AMOUNTS = [
    /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
    /^(\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
    /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const COMMA_OF_EITHER_KIND = /^\D*[1-9]\d{0,2},\d{3}\D*$/;

function splitAmount(typed) {
    const text = toPlainCharacters(typed).replace(/^\p{Sc}\s*|\s*\p{Sc}$/u, '');
    const [, whole = '', fraction = ''] =
        PLAIN_AMOUNT.exec(text) ?? GROUPED_AMOUNTS.map((form) => form.exec(text)).find(Boolean) ?? [];
    return { whole: whole.replace(/\D/g, ''), fraction };
}

/** Reads a typed or sent amount into integer minor units. It never rounds. */
export function readAmount(typed, currency) {
    const { whole, fraction } = splitAmount(typed);
    const digits = minorDigits(currency);
    if (!whole && !fraction) return { error: `Enter an amount like ${toDecimal(1250, currency)}.` };
    // 30.00 yen is plainly 30, but 1.000 may mean one or a thousand.
    const onlyPadded = /^0{1,2}$/.test(fraction);
    if (fraction.length > digits && !onlyPadded) {
        const allowed = digits === 0 ? 'no decimals' : `at most ${digits} decimals`;
        return { error: `${currency} amounts have ${allowed}. Leave out any thousands mark.` };
    }
    const value = Number(whole + fraction.padEnd(digits, '0').slice(0, digits));
    return Number.isSafeInteger(value) ? { value } : { error: 'That amount is too large.' };
}

/** Reads a price or a fee, which has a lower ceiling than a total. */
export function readPrice(typed, currency) {
    const amount = readAmount(typed, currency);
    if (amount.error || amount.value <= LIMITS.minorAmount) return amount;
    return { error: `Enter at most ${toDecimal(LIMITS.minorAmount, currency)}.` };
}

/** Reads a search's lowest or highest price, which has no currency, into a decimal string. Blank sets none. */
export function readPriceBound(typed) {
    const text = toPlainCharacters(typed);
    if (!text) return { value: null };
    if (COMMA_OF_EITHER_KIND.test(text)) return { error: 'Leave out any thousands mark.' };
    const { whole, fraction } = splitAmount(text);
    if ((!whole && !fraction) || whole.length > 12 || fraction.length > 4)
        return { error: 'Enter a price like 12.50.' };
    return { value: `${Number(whole)}${fraction && `.${fraction}`}` };
}

/** Minor units as the decimal string that goes on the wire: 1395 is "13.95". */
export function toDecimal(minor, currency) {
    const digits = minorDigits(currency);
    const padded = String(minor).padStart(digits + 1, '0');
    return digits === 0 ? padded : `${padded.slice(0, -digits)}.${padded.slice(-digits)}`;
}

/** The inverse of `toDecimal`, for amounts that are known to be well formed. */
export function toMinor(decimal, currency) {
    const { value, error } = readAmount(decimal, currency);
    if (error) throw new RangeError(error);
    return value;
}

/** Rounds down, so that a saving is never overstated. */
export const savingPercent = (price, oldPrice) =>
    oldPrice > price ? Math.floor(((oldPrice - price) * 100) / oldPrice) : 0;
