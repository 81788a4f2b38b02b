import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { getAvailability } from './availability.js';
import { listBanners } from './banners.js';
import { listCategories } from './categories.js';
import { listCities, nearestCity } from './cities.js';
import { getFeed } from './feed.js';
import { getOffer } from './offers.js';
import * as schemas from './schemas.js';

export function catalogRoutes(app, context) {
    const { db } = context;

    app.get('/cities', {
        config: allow.anyone,
        schema: { summary: 'Cities and their areas', response: { 200: output.whole(schemas.city) } },
        handler: async () => ({ items: await listCities(db) }),
    });

    app.get('/geo/city', {
        config: allow.anyone,
        schema: {
            summary: 'The city nearest to a position',
            querystring: schemas.positionQuery,
            response: { 200: schemas.nearestCity },
        },
        handler: ({ query }) => nearestCity(db, query),
    });

    app.get('/categories', {
        config: allow.anyone,
        schema: { summary: 'Categories', response: { 200: output.whole(schemas.category) } },
        handler: async () => ({ items: await listCategories(db) }),
    });

    app.get('/banners', {
        config: allow.anyone,
        schema: {
            summary: 'Banners for a location',
            querystring: schemas.locationQuery,
            response: { 200: output.whole(schemas.banner) },
        },
        handler: async ({ query }) => ({ items: await listBanners(context, query.cityId) }),
    });

    app.get('/feed', {
        config: allow.guestOrUser,
        schema: {
            summary: 'Everything on Home',
            querystring: schemas.feedQuery,
            response: { 200: schemas.feed },
        },
        handler: ({ query, user }) => getFeed(context, query, user?.id),
    });

    app.get('/offers/:id', {
        config: allow.anyone,
        schema: { summary: 'An offer', params: input.byId, response: { 200: schemas.offer } },
        handler: ({ params }) => getOffer(context, params.id),
    });

    app.get('/offers/:id/availability', {
        config: allow.anyone,
        schema: {
            summary: 'Bookable and full slots',
            params: input.byId,
            querystring: schemas.dayRange,
            response: { 200: output.whole(schemas.slot) },
        },
        handler: async ({ params, query }) => ({ items: await getAvailability(db, params.id, query) }),
    });
}
