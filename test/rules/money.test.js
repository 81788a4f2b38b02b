import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    CURRENCIES,
    minorDigits,
    readAmount,
    readPrice,
    readPriceBound,
    savingPercent,
    toDecimal,
} from '@townpick/rules';
import fc from 'fast-check';
import { forAll } from '../support/property.js';

const currencies = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

test('minor digits follow ISO 4217, also where Intl does not', () => {
    assert.deepEqual(['EUR', 'JPY', 'HUF', 'IQD'].map(minorDigits), [2, 0, 2, 3]);
});

test("an amount is written with its currency's digits", () => {
    assert.equal(toDecimal(1395, 'EUR'), '13.95');
    assert.equal(toDecimal(5, 'EUR'), '0.05');
    assert.equal(toDecimal(1395, 'JPY'), '1395');
    assert.equal(toDecimal(1395, 'IQD'), '1.395');
});

test('a price is read as people type it', () => {
    for (const typed of ['3,5', '3.5', '3.50', ' 3,50 ', '€3.50', '3,50\u00a0€', '03.5', '３．５', '٣٫٥'])
        assert.deepEqual(readPrice(typed, 'EUR'), { value: 350 }, typed);
    for (const typed of ['1234.5', '1 234,50', '1\u202f234,50', '1.234,50', '1,234.50', "1'234.50"])
        assert.deepEqual(readPrice(typed, 'EUR'), { value: 123_450 }, typed);
});

test('more decimals than the currency has are refused, never rounded', () => {
    assert.match(readPrice('4.567', 'EUR').error, /at most 2 decimals/);
    assert.match(readPrice('4.5', 'JPY').error, /no decimals/);
    assert.deepEqual(readPrice('4.567', 'KWD'), { value: 4567 });
});

test('what could be one or a thousand is refused, and the message says why', () => {
    assert.match(readPrice('1,000', 'EUR').error, /thousands mark/);
    assert.match(readPrice('1.000', 'JPY').error, /thousands mark/);
    assert.match(readPriceBound('1,000').error, /thousands mark/);
});

test('what is not a price is refused', () => {
    for (const typed of ['', '.', '-5', '1e3', '0x10', 'free', '1.2.3', '12 50', 'Infinity', '9'.repeat(12)])
        assert.ok(readPrice(typed, 'EUR').error, typed);
});

test('a price bound needs no currency, and a blank one sets none', () => {
    const bounds = ['13,95', '100', '1.250', '.5', ' '].map((typed) => readPriceBound(typed).value);
    assert.deepEqual(bounds, ['13.95', '100', '1.250', '0.5', null]);
});

test('showing an amount and reading it back never changes it, with either decimal mark', () => {
    forAll(fc.oneof(fc.nat(2_000_000), fc.maxSafeNat()), currencies, (value, currency) => {
        const shown = toDecimal(value, currency);
        assert.deepEqual(readAmount(shown, currency), { value });
        assert.deepEqual(readAmount(shown.replace('.', ','), currency), { value });
    });
});

test('one decimal too many is refused in every currency', () => {
    forAll(fc.nat(), fc.integer({ min: 1, max: 9 }), currencies, (value, digit, currency) => {
        const mark = minorDigits(currency) === 0 ? '.' : '';
        assert.match(readAmount(toDecimal(value, currency) + mark + digit, currency).error, /decimals/);
    });
});

test('any text gives either whole minor units or a message', () => {
    const typing = fc.string({ unit: fc.constantFrom(..."0123456789.,' -e€"), maxLength: 24 });
    forAll(fc.oneof(typing, fc.string({ unit: 'binary' })), currencies, (typed, currency) => {
        const { value, error } = readAmount(typed, currency);
        assert.ok(error ? value === undefined : Number.isSafeInteger(value) && value >= 0);
    });
});

test('a saving is never overstated', () => {
    forAll(fc.nat(1e9), fc.integer({ min: 1, max: 1e9 }), (price, saved) => {
        const percent = savingPercent(price, price + saved);
        assert.ok(percent * (price + saved) <= saved * 100 && saved * 100 < (percent + 1) * (price + saved));
    });
});
