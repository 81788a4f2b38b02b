import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '@townpick/server/app.js';
import { createLog } from '@townpick/server/log.js';
import { readSettings } from '@townpick/server/settings.js';

/**
 * Builds the API with no database and without listening. `routes` lists every route that it added,
 * hidden ones included, as "GET /offers/:id". A HEAD route counts as the GET route that it mirrors.
 */
export async function inspectApp(env) {
    const routes = new Set();
    const listen = ({ fastify }) =>
        fastify.addHook('onRoute', ({ method, url }) => {
            for (const name of [method].flat()) routes.add(`${name === 'HEAD' ? 'GET' : name} ${url}`);
        });

    const settings = readSettings(env, { needsSmtp: false });
    subscribe('fastify.initialization', listen);
    const app = await buildApp({ settings, log: createLog(settings) });
    unsubscribe('fastify.initialization', listen);
    // A browser's CORS preflight carries no token and reaches no data.
    routes.delete('OPTIONS *');
    return { app, routes: [...routes] };
}
