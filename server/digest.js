import { hash } from 'node:crypto';

/** What the database keeps in place of a token, a code or a request. */
export const digest = (text) => hash('sha256', text, 'buffer');
