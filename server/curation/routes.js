import { z } from 'zod';
import * as catalog from '../catalog/schemas.js';
import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { categories } from './categories.js';
import { cities } from './cities.js';
import { banners, picks } from './featured.js';
import { addEntry, changeEntry, removeEntry, reorderEntries } from './lists.js';
import * as schemas from './schemas.js';

function listRoutes(app, context, kind, { fields, entry }) {
    const path = `/admin/${kind.table}`;

    app.get(path, {
        config: allow.admin,
        schema: { summary: `All ${kind.table}`, response: { 200: output.whole(entry) } },
        handler: async () => ({ items: await kind.list(context) }),
    });

    app.post(path, {
        config: allow.admin,
        schema: { summary: `Add a ${kind.noun}`, body: fields, response: { 201: entry } },
        handler: ({ user, body }) => addEntry(context, kind, user.id, body),
    });

    app.patch(`${path}/:id`, {
        config: allow.admin,
        schema: {
            summary: `Change a ${kind.noun}`,
            params: input.byId,
            body: fields.partial(),
            response: { 200: entry },
        },
        handler: ({ user, params, body }) => changeEntry(context, kind, user.id, params.id, body),
    });

    app.delete(`${path}/:id`, {
        config: allow.admin,
        schema: { summary: `Delete a ${kind.noun}`, params: input.byId, response: { 204: output.nothing } },
        handler: ({ params }) => removeEntry(context, kind, params.id),
    });

    if (!kind.sortable) return;
    app.put(`${path}/order`, {
        config: allow.admin,
        schema: {
            summary: `Put the ${kind.table} in this order`,
            body: schemas.newOrder,
            response: { 200: output.whole(entry) },
        },
        handler: async ({ body }) => ({ items: await reorderEntries(context, kind, body.ids) }),
    });
}

export function curationRoutes(app, context) {
    listRoutes(app, context, cities, { fields: schemas.newCity, entry: catalog.city });
    listRoutes(app, context, categories, { fields: schemas.newCategory, entry: catalog.category });
    listRoutes(app, context, banners, { fields: schemas.newBanner, entry: schemas.banner });
    listRoutes(app, context, picks, { fields: schemas.newPick, entry: schemas.pick });

    app.get('/admin/time-zones', {
        config: allow.admin,
        schema: {
            summary: 'The time zones that a city can have',
            response: { 200: output.whole(z.string()) },
        },
        handler: async () => ({ items: Intl.supportedValuesOf('timeZone') }),
    });
}
