import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

/** A `mail` service that keeps what it is given. */
export function createMailbox() {
    const sent = [];

    /** The newest mail to an address whose subject or text matches, once there is one. */
    const waitFor = (to, pattern) =>
        eventually(() => {
            const found = sent.findLast(
                (mail) => mail.to === to && pattern.test(`${mail.subject}\n${mail.text}`),
            );
            assert.ok(found, `No mail to ${to} matches ${pattern}`);
            return found;
        });

    return {
        sent,
        waitFor,
        send: async (mail) => void sent.push(mail),
        codeFor: async (to) => (await waitFor(to, /your Townpick code/)).text.match(/\d{6}/)[0],
    };
}

export const otherCodeThan = (code) => (code === '000000' ? '111111' : '000000');
