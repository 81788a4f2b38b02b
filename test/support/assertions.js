import assert from 'node:assert/strict';

/** Asserts the fields that `expected` names, and ignores the rest. */
export function assertFields(actual, expected) {
    assert.deepEqual(
        Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])),
        expected,
    );
}

/** Those of the texts that appear anywhere in a value. */
export function mentionsIn(value, texts) {
    const whole = JSON.stringify(value).toLowerCase();
    return texts.filter((text) => whole.includes(text.toLowerCase()));
}

export const assertSilentOn = (value, texts) => assert.deepEqual(mentionsIn(value, texts), []);
