import { ApiError } from '@townpick/mobile/api/ApiError';
import { TIMEOUT_MS } from '@townpick/mobile/api/client';
import { REPLIES } from './replies';

export const SIGNED_OUT = { status: 401, code: 'signed_out', message: 'Sign in to continue.' };
export const NOT_ALLOWED = { status: 403, code: 'not_allowed', message: 'Not allowed' };

const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/**
 * An `api` with the calls of the real one, answered from fixtures. The other members take a call's
 * name, such as 'catalog.getFeed', and what they set holds until `recover`.
 */
export function createMemoryApi() {
    const api = {};
    const calls = {};

    for (const [name, reply] of Object.entries(REPLIES)) {
        const [subject, action] = name.split('.');
        const call = (calls[name] = { reply, obstacle: null, received: [] });
        (api[subject] ??= {})[action] = async (...args) => {
            call.received.push(args);
            const problem = await call.obstacle?.();
            if (problem) throw new ApiError({ ...problem, call: name });
            return call.reply(...args);
        };
    }

    const obstruct = (name, obstacle) => void (calls[name].obstacle = obstacle);

    return {
        api,
        /** The arguments of each time that the call was made. */
        received: (name) => calls[name].received,
        answer: (name, body) => void (calls[name].reply = () => body),
        /** A call times out if its delay is as long as the real client waits. */
        delay: (name, milliseconds) =>
            obstruct(name, async () => {
                await wait(Math.min(milliseconds, TIMEOUT_MS));
                return milliseconds >= TIMEOUT_MS && { code: 'timeout' };
            }),
        /** Makes the whole API unreachable. */
        fail: () => Object.keys(calls).forEach((name) => obstruct(name, () => ({ code: 'offline' }))),
        refuse: (name, refusal) => obstruct(name, () => refusal),
        recover: () => Object.keys(calls).forEach((name) => obstruct(name, null)),
    };
}
