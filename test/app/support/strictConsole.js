import { format } from 'node:util';

const complaints = [];
let expected = [];

/** Lets the running test log errors and warnings that match. Any other fails it. */
export const expectOnConsole = (pattern) => expected.push(pattern);

for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts));

beforeEach(() => {
    expected = [];
});

afterEach(() => {
    const unexpected = complaints.splice(0).filter((text) => !expected.some((pattern) => pattern.test(text)));
    if (unexpected.length > 0) throw new Error(`Unexpected console output:\n${unexpected.join('\n\n')}`);
});
