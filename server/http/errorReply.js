import { STATUS_CODES } from 'node:http';
import { DatabaseUnavailable, FOREIGN_KEY_VIOLATION } from '../db/database.js';
import { conflict, invalid, Refusal, unavailable } from './errors.js';

const UNREADABLE = ['invalid', 'Part of this request could not be read.'];
const FRAMEWORK_REFUSALS = {
    404: ['not_found', 'There is nothing at this address.'],
    413: ['too_large', 'This request is too large.'],
    415: ['wrong_type', 'This kind of content is not accepted here.'],
};

const fieldOf = (issue, part) => issue.instancePath.slice(1).replaceAll('/', '.') || part;

function toRefusal(error) {
    if (error instanceof Refusal) return error;
    if (error instanceof DatabaseUnavailable) {
        return unavailable('unavailable', 'Townpick is busy right now. Try again in a moment.');
    }
    if (error.validation) {
        const fields = error.validation.map((issue) => [
            fieldOf(issue, error.validationContext),
            issue.message,
        ]);
        return invalid(Object.fromEntries(fields));
    }
    // PostgreSQL's class 22 is a value that its column cannot hold, such as an altered cursor.
    if (/^22...$/.test(error.code)) return new Refusal(400, ...UNREADABLE);
    if (error.code === FOREIGN_KEY_VIOLATION) {
        return conflict('gone', 'Something that this refers to has just been removed. Reload and try again.');
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new Refusal(error.statusCode, ...(FRAMEWORK_REFUSALS[error.statusCode] ?? UNREADABLE));
    }
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/** The one place where a thrown error becomes `{ code, message, fields? }`. */
export function replyWithError(error, request, reply) {
    const { statusCode, code, message, fields } = toRefusal(error);
    if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Request failed');
    return reply.code(statusCode).send({ code, message, fields });
}

const PARSER_REFUSALS = {
    ERR_HTTP_REQUEST_TIMEOUT: [408, 'too_slow', 'This request took too long to arrive.'],
    HPE_HEADER_OVERFLOW: [431, ...FRAMEWORK_REFUSALS[413]],
};

/** The same reply for what never became a request, and so has only a socket to answer on. */
export function replyToUnparsed(error, socket) {
    const [status, code, message] = PARSER_REFUSALS[error.code] ?? [400, ...UNREADABLE];
    const body = JSON.stringify({ code, message });
    const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
    ];
    if (socket.writable) socket.write([...head, '', body].join('\r\n'));
    socket.destroy();
}
