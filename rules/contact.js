import { LIMITS, SIGN_IN_CODE } from './limits.js';
import { toPlainCharacters } from './text.js';

// Leaves out every character that could add a recipient or a header to a mail.
const MAIL_ADDRESS =
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
const STRAY_DOT = /^\.|\.[.@]/;
const PHONE_CHARACTERS = /^\(?\+?[\d ().\-/]+$/;

export function readEmail(typed) {
    const value = toPlainCharacters(typed)
        .toLowerCase()
        .replace(/^mailto:/, '');
    if (value.length <= LIMITS.email && MAIL_ADDRESS.test(value) && !STRAY_DOT.test(value)) return { value };
    return { error: 'Enter an e-mail address like name@example.com.' };
}

/** Keeps the spacing that the person chose, which is how they know their number. */
export function readPhone(typed) {
    const value = toPlainCharacters(typed)
        .replace(/^tel:/i, '')
        .replace(/[\p{Pd}\u2212]/gu, '-')
        .replace(/\s+/g, ' ');
    const { length } = value.replace(/\D/g, '');
    if (length < 8 || length > 15 || value.length > LIMITS.phone) {
        return { error: 'Enter a phone number with 8 to 15 digits.' };
    }
    if (!PHONE_CHARACTERS.test(value))
        return { error: 'Use only digits, spaces and + ( ) - in a phone number.' };
    return { value };
}

export function readSignInCode(typed) {
    const value = toPlainCharacters(typed).replace(/[\s-]/g, '');
    if (/^\d+$/.test(value) && value.length === SIGN_IN_CODE.digits) return { value };
    return { error: `Enter the ${SIGN_IN_CODE.digits} digits from the e-mail.` };
}
