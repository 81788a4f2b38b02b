import { minorDigits } from './money.js';

export const OFFER_TYPES = ['product', 'service'];
export const PAYMENT_METHODS = ['cash', 'online', 'partial'];
export const PARTIAL_PERCENT = { min: 10, max: 90 };

/** Rounds half up to two decimals, or to whole units where the currency has none. */
function depositOf(total, percent, currency) {
    const step = BigInt(10 ** Math.max(0, minorDigits(currency) - 2));
    const steps = (BigInt(total) * BigInt(percent) + 50n * step) / (100n * step);
    return Math.min(total, Number(steps * step));
}

/**
 * What `count` people or items of an offer cost, and how that splits for a payment method.
 * Every amount, in and out, is in minor units.
 */
export function quote({ type, price, deliveryFee, partialPercent, currency }, count, paymentMethod) {
    const line = price * count;
    const fee = type === 'product' ? deliveryFee : 0;
    const total = line + fee;
    let dueNow = 0;
    if (paymentMethod === 'online') dueNow = total;
    if (paymentMethod === 'partial') dueNow = depositOf(total, partialPercent, currency);
    return { line, deliveryFee: fee, total, dueNow, dueInCash: total - dueNow };
}
