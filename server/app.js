import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes.js';
import { bookingRoutes } from './bookings/routes.js';
import { catalogRoutes } from './catalog/routes.js';
import { curationRoutes } from './curation/routes.js';
import { guardRoutes } from './http/access.js';
import { replyToUnparsed, replyWithError } from './http/errorReply.js';
import { notFound, tooMany } from './http/errors.js';
import { addCommonHooks } from './http/hooks.js';
import { openApiOptions } from './http/openApi.js';
import { serializerFor } from './http/output.js';
import { serviceRoutes } from './http/routes.js';
import { mediaRoutes } from './media/routes.js';
import { offerRoutes } from './offers/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { searchRoutes } from './search/routes.js';
import { trustRoutes } from './trust/routes.js';
import { vendorRoutes } from './vendors/routes.js';

const SUBJECTS = [
    serviceRoutes,
    accountRoutes,
    catalogRoutes,
    searchRoutes,
    bookingRoutes,
    paymentRoutes,
    reviewRoutes,
    mediaRoutes,
    vendorRoutes,
    offerRoutes,
    trustRoutes,
    curationRoutes,
];

/** Builds the API without listening. `context` is `{ settings, log, db, mail, payments }`. */
export async function buildApp(context) {
    const { settings, log } = context;
    const app = Fastify({
        loggerInstance: log,
        logController: new LogController({ disableRequestLogging: settings.logLevel !== 'debug' }),
        trustProxy: settings.trustProxy,
        bodyLimit: 256 * 1024,
        frameworkErrors: replyWithError,
        clientErrorHandler: replyToUnparsed,
        // A request that slips in during shutdown is served, since the database closes last.
        return503OnClosing: false,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerFor);
    app.setErrorHandler(replyWithError);

    if (settings.corsOrigins.length > 0) {
        await app.register(cors, {
            origin: settings.corsOrigins,
            methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
            maxAge: 7200,
        });
    }
    await app.register(rateLimit, {
        max: settings.rateLimitPerMinute,
        errorResponseBuilder: (request, { after }) => tooMany(`Too many requests. Try again in ${after}.`),
    });
    await app.register(swagger, openApiOptions(settings));

    guardRoutes(app, context);
    addCommonHooks(app);
    app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
        throw notFound('There is nothing at this address.');
    });
    for (const routes of SUBJECTS) app.register(async (scope) => routes(scope, context));
    return app;
}
