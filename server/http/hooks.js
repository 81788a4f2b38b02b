import helmet from 'helmet';

// Made once here, where Fastify's plugin makes it on every request. What is off concerns HTML pages,
// which we do not serve, or would keep the app from showing our pictures.
const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    },
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
});

function protectReply(request, reply, done) {
    // A phone's HTTP cache would keep replies on disk after sign-out. Files set their own rule.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, done);
}

/** A route's schema names its one success status, so its handler need not. */
function useDeclaredStatus(route) {
    const [status = 200] = Object.keys(route.schema?.response ?? {});
    const { handler } = route;
    route.handler = (request, reply) => handler(request, reply.code(status));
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

export function addCommonHooks(app) {
    app.addHook('onRoute', useDeclaredStatus);
    app.addHook('onRequest', protectReply);
    app.addHook('onRequest', ignoreTypeOfNoBody);
    hangUpOnceClosing(app);
}
