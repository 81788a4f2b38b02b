import assert from 'node:assert/strict';

/** Calls the API over HTTP. Each call gives `{ status, headers, body }`, whatever the status. */
export function createClient(baseUrl, token) {
    const send = (method) => async (path, body, headers) => {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(new URL(path, baseUrl), {
            method,
            body: isJson ? JSON.stringify(body) : body,
            headers: {
                ...(isJson && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const repliedJson = response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: repliedJson ? JSON.parse(bytes) : bytes,
        };
    };
    return {
        token,
        get: send('GET'),
        post: send('POST'),
        put: send('PUT'),
        patch: send('PATCH'),
        delete: send('DELETE'),
    };
}

/** The body of a call that must succeed. */
export async function ok(call) {
    const { status, body } = await call;
    assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
    return body;
}

/** The body of a call that must be refused with this status and, if given, this code. */
export async function refused(call, expectedStatus, expectedCode) {
    const { status, body } = await call;
    assert.equal(status, expectedStatus, `Expected ${expectedStatus}, got ${status} ${JSON.stringify(body)}`);
    assert.ok(body.message, 'A refusal has a message');
    if (expectedCode) assert.equal(body.code, expectedCode);
    return body;
}
