import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { test as base, expect } from '@playwright/test';
import { loadSampleDataOnce } from '@townpick/dev/sample/load.js';
import { readSettings } from '@townpick/server/settings.js';
import Fastify from 'fastify';
import { startTownpick } from '../../support/townpick.js';
import { API_PLACEHOLDER, APP_FOLDER } from './exportApp.js';
import { createPhone } from './phone.js';

export { expect };

export const sampleFile = (name) => join(import.meta.dirname, '../../../dev/sample/media', name);

async function serveApp(apiUrl) {
    const host = Fastify({ forceCloseConnections: true });
    await host.register(serveStatic, { root: APP_FOLDER });
    host.get('/_expo/static/js/*', async ({ url }, reply) => {
        const script = await readFile(join(APP_FOLDER, url), 'utf8');
        return reply
            .type('text/javascript')
            .header('cache-control', 'max-age=3600')
            .send(script.replace(API_PLACEHOLDER, apiUrl()));
    });
    host.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
    return { url: await host.listen({ host: '127.0.0.1', port: 0 }), close: () => host.close() };
}

export const test = base.extend({
    withSampleData: [false, { option: true }],
    serverOptions: [{}, { option: true }],

    /** The real server on an empty database, and the app that talks to it. */
    async town({ withSampleData, serverOptions }, use) {
        const app = await serveApp(() => town.url);
        const town = await startTownpick({ ...serverOptions, settings: { CORS_ORIGINS: app.url } });
        if (withSampleData) await loadSampleDataOnce(readSettings(town.env, { needsSmtp: false }));
        await use({ ...town, appUrl: app.url });
        await app.close();
        await town.stop();
    },

    /** Gives a person a fresh install of the app. Any console error on it fails the test. */
    async newPhone({ browser, town }, use) {
        const phones = [];
        await use(async (options) => {
            const context = await browser.newContext({ baseURL: town.appUrl, ...options });
            phones.push(createPhone(await context.newPage(), town));
            return phones.at(-1);
        });
        const errors = phones.flatMap((phone) => phone.unexpectedErrors());
        for (const { page } of phones) await page.context().close();
        expect(errors).toEqual([]);
    },

    phone: async ({ newPhone }, use) => use(await newPhone()),
});
