/** A route's schema names its one success status, so its handler need not. */
function useDeclaredStatus(request, reply, done) {
    const [status = 200] = Object.keys(request.routeOptions.schema?.response ?? {});
    reply.code(status);
    done();
}

/** Many clients name a content type on every call, even one without a body. */
function ignoreTypeOfNoBody({ raw: { headers } }, reply, done) {
    const hasBody = headers['content-length'] > 0 || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
    done();
}

/** Closing waits for every connection, so one that was busy at the time must not be kept alive. */
function hangUpOnceClosing(app) {
    let closing = false;
    app.addHook('preClose', async () => {
        closing = true;
    });
    app.addHook('onSend', (request, reply, payload, done) => {
        if (closing) reply.header('connection', 'close');
        done();
    });
}

/** A phone's HTTP cache would keep replies on disk after sign-out. Files set their own rule. */
function forbidStoring(request, reply, done) {
    reply.header('cache-control', 'no-store');
    done();
}

export function addCommonHooks(app) {
    app.addHook('onRequest', forbidStoring);
    app.addHook('onRequest', ignoreTypeOfNoBody);
    app.addHook('preHandler', useDeclaredStatus);
    hangUpOnceClosing(app);
}
