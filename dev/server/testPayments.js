import { DECLINED_PREFIX } from '../paymentRefs.js';

/**
 * A payment provider that moves no money. As a real one does, it acts once for each key.
 * `charges` and `refunds` list what it has done.
 */
export function createTestPayments() {
    const answers = new Map();
    const charges = [];
    const refunds = [];

    const oncePerKey = (act) => async (call) => {
        if (!answers.has(call.key)) answers.set(call.key, act(call));
        return answers.get(call.key);
    };

    return {
        charges,
        refunds,
        charge: oncePerKey((call) => {
            if (call.paymentRef.startsWith(DECLINED_PREFIX))
                return { ok: false, message: 'The test card was declined.' };
            charges.push(call);
            return { ok: true };
        }),
        refund: oncePerKey((call) => {
            refunds.push(call);
            return { ok: true };
        }),
    };
}
