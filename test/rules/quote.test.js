import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS, minorDigits, OFFER_TYPES, PAYMENT_METHODS, quote } from '@townpick/rules';
import fc from 'fast-check';
import { forAll } from '../support/property.js';

const amounts = fc.oneof(fc.nat(20_000), fc.bigInt(0n, BigInt(LIMITS.minorAmount)).map(Number));
const offers = fc.record({
    type: fc.constantFrom(...OFFER_TYPES),
    price: amounts,
    deliveryFee: amounts,
    partialPercent: fc.integer({ min: 10, max: 90 }),
    currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'HUF', 'CLF'),
});
const counts = fc.integer({ min: 1, max: LIMITS.count });
const methods = fc.constantFrom(...PAYMENT_METHODS);

function deposit(price, partialPercent, currency, people = 1) {
    const { dueNow, dueInCash } = quote(
        { type: 'service', price, partialPercent, currency },
        people,
        'partial',
    );
    return [dueNow, dueInCash];
}

test('3 items at 30 with a delivery fee of 10 come to 100', () => {
    const { total } = quote({ type: 'product', price: 3000, deliveryFee: 1000, currency: 'EUR' }, 3, 'cash');
    assert.equal(total, 10_000);
});

test('2 people at 100 with a 30% deposit pay 60 now', () => {
    assert.deepEqual(deposit(10_000, 30, 'EUR', 2), [6000, 14_000]);
});

test('13.95 at 30% is 4.19 now and 9.76 in cash', () => {
    assert.deepEqual(deposit(1395, 30, 'EUR'), [419, 976]);
});

test('a deposit is in whole yen, and has two decimals in a currency with three', () => {
    assert.deepEqual(deposit(1395, 30, 'JPY'), [419, 976]);
    assert.deepEqual(deposit(13_950, 30, 'KWD'), [4190, 9760]);
});

test('the total is exact, with the delivery fee once on an order and never on a reservation', () => {
    forAll(offers, counts, methods, (offer, count, method) => {
        const { line, deliveryFee, total } = quote(offer, count, method);
        assert.equal(BigInt(line), BigInt(offer.price) * BigInt(count));
        assert.equal(deliveryFee, offer.type === 'product' ? offer.deliveryFee : 0);
        assert.equal(BigInt(total), BigInt(line) + BigInt(deliveryFee));
    });
});

test('what is due now and in cash are whole amounts that add up to the total', () => {
    forAll(offers, counts, methods, (offer, count, method) => {
        const { total, dueNow, dueInCash } = quote(offer, count, method);
        for (const part of [dueNow, dueInCash]) assert.ok(Number.isSafeInteger(part) && part >= 0);
        assert.equal(dueNow + dueInCash, total);
    });
});

test('cash leaves nothing due now, and online leaves nothing for later', () => {
    forAll(offers, counts, (offer, count) => {
        assert.equal(quote(offer, count, 'cash').dueNow, 0);
        assert.equal(quote(offer, count, 'online').dueInCash, 0);
    });
});

test('a deposit is the percentage rounded half up, and never more than the total', () => {
    forAll(offers, counts, (offer, count) => {
        const { total, dueNow } = quote(offer, count, 'partial');
        const step = 10n ** BigInt(Math.max(0, minorDigits(offer.currency) - 2));
        const hundredthsOver = BigInt(dueNow) * 100n - BigInt(total) * BigInt(offer.partialPercent);
        assert.ok(hundredthsOver > -50n * step && hundredthsOver <= 50n * step);
        assert.ok(BigInt(dueNow) % step === 0n || dueNow === total);
    });
});
