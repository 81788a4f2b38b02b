// Building blocks for reply schemas. A reply holds only the fields that its schema names.
import { z } from 'zod';

export const id = z.string().meta({ format: 'uuid' });
export const instant = z.string().meta({ format: 'date-time' });
export const day = z.string().meta({ format: 'date' });
export const time = z.string().meta({ examples: ['09:30'] });
export const amount = z.string().meta({ examples: ['13.95'] });
export const url = z.string().meta({ format: 'uri' });
export const nothing = z.undefined().describe('No content');

export const mediaItem = z.object({
    url,
    cardUrl: url.nullable(),
    kind: z.enum(['image', 'video']),
    order: z.number(),
});

export const whole = (item) => z.object({ items: z.array(item) });

export const page = (item) =>
    whole(item).extend({
        nextCursor: z.string().nullable(),
        total: z.number().optional(),
        totalIsCapped: z.boolean().optional(),
    });

export const refusal = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});

/** Checks a reply against its schema, drops every other field, and writes it. */
export function serializerFor({ schema }) {
    const compiled = z.compile(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
}
