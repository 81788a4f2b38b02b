// Run by Node, since the server does not load under a phone's preset. It reads exchanges as JSON,
// each `{ method, url, headers, body, reply }`, and prints where the server's routes disagree.
import { subscribe } from 'node:diagnostics_channel';
import { tmpdir } from 'node:os';
import { json } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import { inspectApp } from '../../support/routeList.js';

const schemas = new Map();
subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, schema }) => void schemas.set(`${method} ${url}`, schema)),
);
const { app, routes } = await inspectApp({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    PUBLIC_URL: 'https://api.townpick.example',
    MEDIA_DIR: tmpdir(),
});

function routeOf({ method, url }) {
    const { pathname } = new URL(url);
    const params = Object.entries(app.findRoute({ method, url: pathname })?.params ?? {});
    return `${method} ${params.reduce((path, [name, value]) => path.replace(value, `:${name}`), pathname)}`;
}

function* problemsWith({ url, headers, body, reply }, schema) {
    if (!schema) return yield 'there is no such route';
    const [replySchema] = Object.values(schema.response);
    const parts = [
        ['query', schema.querystring, Object.fromEntries(new URL(url).searchParams)],
        ['headers', schema.headers, headers],
        ['body', schema.body, body],
        ['reply', replySchema, reply],
    ];
    for (const [part, partSchema, value] of parts) {
        for (const { path, message } of partSchema?.safeParse(value).error?.issues ?? [])
            yield `${[part, ...path].join('.')}: ${message}`;
    }
    const { success, data } = replySchema.safeParse(reply);
    if (success && !isDeepStrictEqual(data, reply)) yield 'the reply has fields that the server never sends';
}

const exchanges = await json(process.stdin);
const reached = exchanges.map(routeOf);
console.log(
    JSON.stringify({
        problems: reached.flatMap((route, index) =>
            Array.from(
                problemsWith(exchanges[index], schemas.get(route)),
                (problem) => `${route}: ${problem}`,
            ),
        ),
        unreached: routes.filter((route) => !reached.includes(route)).sort(),
    }),
);
