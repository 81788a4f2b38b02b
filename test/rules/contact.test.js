import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEmail, readPhone, readSignInCode } from '@townpick/rules';

test('an e-mail address is trimmed and case-insensitive, however it was pasted', () => {
    for (const typed of [
        ' Ana@Example.COM\n',
        '\u202aana@example.com\u202c',
        'ana＠example.com',
        'mailto:ana@example.com',
    ])
        assert.deepEqual(readEmail(typed), { value: 'ana@example.com' }, typed);
});

test('unusual but real addresses are accepted', () => {
    for (const value of ["o'neil+deals@mail.example.co.uk", 'joão@exemplo.pt'])
        assert.deepEqual(readEmail(value), { value });
});

test('anything but one whole address is refused', () => {
    const notAddresses = [
        '',
        'ana',
        'ana@example',
        'ana @example.com',
        'ana.@example.com',
        'ana..ribeiro@example.com',
        'ana@example..com',
        'ana@example.com, rui@example.com',
        'ana@example.com\nBcc: rui@example.com',
        `${'a'.repeat(250)}@example.com`,
    ];
    for (const typed of notAddresses) assert.ok(readEmail(typed).error, typed);
});

test('a phone number is accepted as people type it', () => {
    for (const value of ['+1 (202) 555-0142', '(+351) 912 345 678', '06.12.34.56.78', '030/1234567'])
        assert.deepEqual(readPhone(value), { value });
});

test('a pasted phone number reads the same as a typed one', () => {
    for (const pasted of [
        '\u202d+1\u00a0202\u2011555\u20110142\u202c',
        'tel:+1 202-555-0142',
        '+١ ٢٠٢-٥٥٥-٠١٤٢',
    ])
        assert.deepEqual(readPhone(pasted), { value: '+1 202-555-0142' }, pasted);
});

test('a phone number holds 8 to 15 digits and no words', () => {
    const accepted = [7, 8, 15, 16].map((digits) => !readPhone('2 '.repeat(digits)).error);
    assert.deepEqual(accepted, [false, true, true, false]);
    assert.match(readPhone('1234567').error, /8 to 15 digits/);
    assert.match(readPhone('call 912345678').error, /only digits/);
});

test('a sign-in code is six digits, however they are spaced', () => {
    for (const typed of ['012345', ' 012 345\n', '012-345'])
        assert.deepEqual(readSignInCode(typed), { value: '012345' });
    for (const typed of ['12345', '1234567', 'O12345']) assert.match(readSignInCode(typed).error, /6 digits/);
});
