import { execFileSync } from 'node:child_process';
import { createApi } from '@townpick/mobile/api';
import { notAllowed, signedOut } from '@townpick/server/http/errors.js';
import { createMemoryApi, NOT_ALLOWED, SIGNED_OUT } from './memoryApi';
import { SAMPLE_CALLS } from './memoryApi/sampleCalls';
import { API_URL, holdRequests } from './support/network';

const realApi = createApi(API_URL);
const memoryApi = createMemoryApi().api;

const callsOf = (api) =>
    new Set(
        Object.entries(api).flatMap(([subject, calls]) =>
            Object.keys(calls).map((name) => `${subject}.${name}`),
        ),
    );

/** What the real client sends for a call, beside what the in-memory API answers to it. */
async function exchangeFor([name, ...args]) {
    const [subject, action] = name.split('.');
    const requests = holdRequests((request) => request.answer(200, {}));
    await realApi[subject][action](...args);
    const [{ method, url, headers, body }] = requests;
    return {
        ...{ method, url, headers },
        body: typeof body === 'string' ? JSON.parse(body) : undefined,
        reply: await memoryApi[subject][action](...args),
    };
}

test('the in-memory API has the calls of the real client, and each has a sample', () => {
    expect(callsOf(memoryApi)).toEqual(callsOf(realApi));
    expect(new Set(SAMPLE_CALLS.map(([name]) => name))).toEqual(callsOf(realApi));
});

test("the client's requests and the in-memory replies fit the server's routes and schemas", async () => {
    const exchanges = [];
    for (const sample of SAMPLE_CALLS) exchanges.push(await exchangeFor(sample));

    const verdict = execFileSync(process.execPath, [require.resolve('./memoryApi/compareWithServer.mjs')], {
        input: JSON.stringify(exchanges),
    });

    expect(JSON.parse(verdict)).toEqual({
        problems: [],
        // The feed holds the banners, and pictures load their own addresses.
        unreached: ['GET /banners', 'GET /documents/:file', 'GET /media/:file', 'GET /openapi.json'],
    });
});

test("the in-memory refusals are the server's", () => {
    const asSent = ({ statusCode, code, message }) => ({ status: statusCode, code, message });
    expect([SIGNED_OUT, NOT_ALLOWED]).toEqual([signedOut(), notAllowed()].map(asSent));
});
