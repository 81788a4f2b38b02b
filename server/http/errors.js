/** A refusal whose message is fit to show. `fields` maps an input's name to what is wrong with it. */
export class Refusal extends Error {
    constructor(statusCode, code, message, fields) {
        super(message);
        Object.assign(this, { statusCode, code, fields });
    }
}

export const invalid = (fields, code = 'invalid') => new Refusal(400, code, Object.values(fields)[0], fields);
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const notAllowed = (message = 'Not allowed') => new Refusal(403, 'not_allowed', message);
export const notFound = (message) => new Refusal(404, 'not_found', message);
export const conflict = (code, message) => new Refusal(409, code, message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const wrongType = (message) => new Refusal(415, 'wrong_type', message);
export const tooMany = (message) => new Refusal(429, 'too_many', message);
export const unavailable = (code, message) => new Refusal(503, code, message);
