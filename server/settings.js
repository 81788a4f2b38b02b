import { resolve } from 'node:path';
import { z } from 'zod';

/** A problem that the operator can fix. Its message is one line that says how. */
export class SetupError extends Error {}

const commaList = (text) =>
    text
        .split(',')
        .map((entry) => entry.trim())
        .filter(Boolean);

function readProxies(text) {
    if (/^(true|false)$/i.test(text)) return text.toLowerCase() === 'true';
    return /^\d+$/.test(text) ? (address, hop) => hop < Number(text) : commaList(text);
}

const proxy = z.union([
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const namesOnlyProxies = (trust) => !Array.isArray(trust) || z.array(proxy).safeParse(trust).success;

const serverSettings = z.object({
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//)
        .describe('an address like postgres://user:password@host/townpick'),
    PUBLIC_URL: z
        .url({ protocol: /^https?$/ })
        .describe('the address of this API, like https://api.example.com'),
    MEDIA_DIR: z.string().describe('the folder that keeps uploads'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(1).max(65535).default(4000).describe('a port from 1 to 65535'),
    TRUST_PROXY: z
        .string()
        .default('false')
        .transform(readProxies)
        .refine(namesOnlyProxies)
        .describe('true, false, the number of proxies, or their addresses with commas between'),
    CORS_ORIGINS: z.string().default('').transform(commaList),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600).describe('a whole number above 0'),
    LOG_LEVEL: z
        .enum(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info')
        .describe('debug, info, warn, error or silent'),
});

const withSmtpSettings = serverSettings.extend({
    SMTP_URL: z
        .url({ protocol: /^smtps?$/ })
        .describe('an address like smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string().includes('@').describe('a sender like "Townpick <hello@example.com>"'),
});

const withoutEndSlash = (url) => url.replace(/\/+$/, '');

function parse(schema, env) {
    const given = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
    const { data, error } = schema.safeParse(Object.fromEntries(given));
    if (data) return data;
    const names = [...new Set(error.issues.map((issue) => issue.path[0]))];
    throw new SetupError(names.map((name) => `Set ${name} to ${schema.shape[name].description}.`).join(' '));
}

export const readDatabaseUrl = (env) => parse(serverSettings.pick({ DATABASE_URL: true }), env).DATABASE_URL;

export function readSettings(env, { needsSmtp }) {
    const values = parse(needsSmtp ? withSmtpSettings : serverSettings, env);
    return {
        databaseUrl: values.DATABASE_URL,
        publicUrl: withoutEndSlash(values.PUBLIC_URL),
        mediaDir: resolve(values.MEDIA_DIR),
        smtpUrl: values.SMTP_URL,
        mailFrom: values.MAIL_FROM,
        host: values.HOST,
        port: values.PORT,
        trustProxy: values.TRUST_PROXY,
        corsOrigins: values.CORS_ORIGINS.map(withoutEndSlash),
        rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
        logLevel: values.LOG_LEVEL,
    };
}
