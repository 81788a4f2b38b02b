import { toDecimal } from '@townpick/rules';
import pTimeout from 'p-timeout';

// Shorter than the app's 15 seconds, so that the shopper hears that the payment is being confirmed.
const ANSWER_WITHIN_MS = 10_000;

/** Those of the methods that this server can take. */
export const usableMethods = ({ payments }, methods) =>
    payments ? methods : methods.filter((method) => method === 'cash');

/**
 * Calls the provider's `charge` or `refund`. Gives `{ ok, message? }`, or null where the outcome is
 * unknown, in which case the next try must keep the key.
 */
export async function askProvider({ payments, log }, operation, { paymentRef, amount, currency }, key) {
    try {
        const answer = payments[operation]({
            paymentRef,
            amount: toDecimal(amount, currency),
            currency,
            key,
        });
        const { ok, message } = await pTimeout(Promise.resolve(answer), { milliseconds: ANSWER_WITHIN_MS });
        if (typeof ok !== 'boolean') throw new TypeError('The answer says neither yes nor no');
        return { ok, message };
    } catch (error) {
        log.warn({ operation, key, err: error }, 'The payment provider did not answer');
        return null;
    }
}
