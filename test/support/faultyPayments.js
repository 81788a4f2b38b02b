import { createTestPayments } from '@townpick/dev/server/testPayments.js';

// A fault stands between the server and the provider. `act` makes the real call and gives its answer.
export const faults = {
    unreachable: () => Promise.reject(new Error('connect ECONNREFUSED')),
    losesAnswer: (act) => act().then(() => Promise.reject(new Error('socket hang up'))),
    garblesAnswer: (act) => act().then(() => ({ status: 'processing' })),
    hangs: (act) => act().then(() => new Promise(() => {})),
    refuses: async () => ({ ok: false, message: 'The merchant balance is too low.' }),
};

/** The test provider, with a `charge` and a `refund` that can each be given a fault. */
export function createFaultyPayments() {
    const provider = createTestPayments();
    const tries = { charge: [], refund: [] };
    const current = new Map();

    const operation = (name) => (call) => {
        tries[name].push(call);
        const act = () => provider[name](call);
        return current.has(name) ? current.get(name)(act, call) : act();
    };

    /** Acts on the next call, but keeps its answer back. Resolves then to what releases the answer. */
    const pauseNext = (name) =>
        new Promise((onActed) => {
            current.set(name, async (act) => {
                current.delete(name);
                const answer = await act();
                await new Promise(onActed);
                return answer;
            });
        });

    /** The amounts moved for one payment, and the key of each try at moving them. */
    function historyOf({ paymentRef }) {
        const list = (calls, field) =>
            calls.filter((call) => call.paymentRef === paymentRef).map((call) => call[field]);
        return {
            charged: list(provider.charges, 'amount'),
            refunded: list(provider.refunds, 'amount'),
            chargeKeys: list(tries.charge, 'key'),
            refundKeys: list(tries.refund, 'key'),
        };
    }

    return {
        ...provider,
        charge: operation('charge'),
        refund: operation('refund'),
        inject: (name, fault) => void current.set(name, fault),
        mend: () => current.clear(),
        pauseNext,
        historyOf,
    };
}
