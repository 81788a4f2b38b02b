import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as output from './output.js';

function securityOf({ guests, roles }) {
    if (!roles) return [];
    return guests ? [{}, { token: [] }] : [{ token: [] }];
}

export const openApiOptions = ({ publicUrl }) => ({
    openapi: {
        openapi: '3.1.0',
        info: { title: 'Townpick API', version: '1.0.0' },
        servers: [{ url: publicUrl }],
        components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, route, ...document }) =>
        jsonSchemaTransform({
            ...document,
            route,
            schema: {
                ...schema,
                security: securityOf(route.config.access),
                response: { ...schema?.response, default: output.refusal },
            },
        }),
});
