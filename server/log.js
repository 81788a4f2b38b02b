import pino from 'pino';

// A message from PostgreSQL, a mail server or a provider may quote a person's data, so an error is
// logged by its kind and its place in the code.
const describeError = (error) => ({
    type: error?.constructor?.name,
    code: error?.code,
    constraint: error?.constraint,
    smtpStatus: error?.responseCode,
    at: error?.stack
        ?.replace(error.message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '))
        .map((line) => line.trim()),
    cause: error?.cause && describeError(error.cause),
});

// The route's pattern stands in for the URL, which can hold search text and positions.
const describeRequest = (request) => ({ method: request.method, route: request.routeOptions?.url });

export const createLog = ({ logLevel }) =>
    pino({ level: logLevel, serializers: { err: describeError, req: describeRequest } });
