import { LIMITS, OFFER_TYPES, PAYMENT_METHODS, readKeyword, readPriceBound } from '@townpick/rules';
import { z } from 'zod';
import { card } from '../catalog/schemas.js';
import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { searchOffers } from './search.js';

const searchQuery = input.paging.extend({
    q: input.readWith(readKeyword).meta({ maxLength: LIMITS.keyword }).optional(),
    cityId: input.id.optional(),
    categoryId: input.id.optional(),
    vendorId: input.id.optional(),
    type: z.enum(OFFER_TYPES).optional(),
    minPrice: input.readWith(readPriceBound).optional(),
    maxPrice: input.readWith(readPriceBound).optional(),
    topRated: z.stringbool().default(false),
    payment: input.commaList(z.enum(PAYMENT_METHODS), PAYMENT_METHODS.length).default([]),
    hideExpired: z.stringbool().default(true),
    sort: z.enum(['relevance', 'price', 'newest']).default('relevance'),
});

export function searchRoutes(app, context) {
    app.get('/offers', {
        config: allow.anyone,
        schema: {
            summary: 'Search and filter offers',
            querystring: searchQuery,
            response: { 200: output.page(card) },
        },
        handler: ({ query }) => searchOffers(context, query),
    });
}
