import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readKeyword, readText, readWholeNumber } from '@townpick/rules';
import fc from 'fast-check';
import { forAll } from '../support/property.js';

test('a text limit counts characters, not bytes or UTF-16 units', () => {
    for (const character of ['a', 'é', 'e\u0301', '寿', '😀']) {
        assert.ok(readText(character.repeat(500), { max: 500 }).value, character);
        assert.equal(readText(character.repeat(501), { max: 500 }).error, 'Use at most 500 characters.');
    }
});

test('text keeps its lines and its emoji, and loses what cannot be stored', () => {
    assert.equal(readText(' Gate 2\r\nRing 👩‍👧\u0000 ', { max: 50 }).value, 'Gate 2\nRing 👩‍👧');
    assert.equal(readText('Cut off 😀'.slice(0, -1), { max: 50 }).value, 'Cut off');
});

test('text with nothing to see counts as missing', () => {
    for (const typed of [undefined, null, '', ' \n\t', '\u200b', '\u202a \u202c']) {
        assert.deepEqual(readText(typed, { max: 5, missing: 'Enter a name.' }), { error: 'Enter a name.' });
        assert.deepEqual(readText(typed, { max: 5 }), { value: '' });
    }
});

test('text that a form has read is read the same by the server', () => {
    forAll(fc.string({ unit: 'binary' }), (typed) => {
        const inForm = readText(typed, { max: 100 });
        assert.deepEqual(readText(inForm.value, { max: 100 }), inForm);
    });
});

test('a keyword needs two characters, unless one is a word', () => {
    assert.match(readKeyword(' a ').error, /at least 2/);
    assert.deepEqual(
        ['ab', '茶', ' '].map((typed) => readKeyword(typed).value),
        ['ab', '茶', ''],
    );
});

test('a whole number is read within its bounds', () => {
    const read = (typed) => readWholeNumber(typed, { min: 1, max: 9999 });
    assert.deepEqual(
        ['1', ' 9 999 ', '٣'].map((typed) => read(typed).value),
        [1, 9999, 3],
    );
    for (const typed of ['', '0', '10000', '1.5', '-1', '1e2']) assert.match(read(typed).error, /1 to 9999/);
});
