import { z } from 'zod';
import { sql } from '../db/sql.js';
import { allow } from './access.js';

export function serviceRoutes(app, { db }) {
    app.get('/health', {
        config: { ...allow.anyone, rateLimit: false },
        schema: {
            summary: 'Answers while the database does',
            response: { 200: z.object({ ok: z.boolean() }) },
        },
        handler: () => db.one(sql`SELECT true AS ok`),
    });

    app.get('/openapi.json', {
        config: allow.anyone,
        schema: { hide: true },
        handler: async () => app.swagger(),
    });
}
