import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { submission } from '../trust/submissionSchemas.js';
import { archiveOffer, createOffer, editOffer } from './editing.js';
import { getOwnOffer, listOwnOffers } from './reading.js';
import { submitOffer } from './review.js';
import { offerEdits, ownOffer } from './schemas.js';

export function offerRoutes(app, context) {
    app.get('/vendor/offers', {
        config: allow.vendor,
        schema: {
            summary: 'My offers, newest first',
            querystring: input.paging,
            response: { 200: output.page(ownOffer) },
        },
        handler: ({ user, query }) => listOwnOffers(context, user.vendorId, query),
    });

    app.post('/vendor/offers', {
        config: allow.vendor,
        schema: { summary: 'Start a draft offer', body: offerEdits, response: { 201: ownOffer } },
        handler: ({ user, body }) => createOffer(context, user, body),
    });

    app.get('/vendor/offers/:id', {
        config: allow.vendor,
        schema: { summary: 'My offer and where it stands', params: input.byId, response: { 200: ownOffer } },
        handler: ({ user, params }) => getOwnOffer(context, user.vendorId, params.id),
    });

    app.patch('/vendor/offers/:id', {
        config: allow.vendor,
        schema: {
            summary: 'Save changes to my offer',
            params: input.byId,
            body: offerEdits,
            response: { 200: ownOffer },
        },
        handler: ({ user, params, body }) => editOffer(context, user, params.id, body),
    });

    app.post('/vendor/offers/:id/submit', {
        config: allow.vendor,
        schema: { summary: 'Send my offer for review', params: input.byId, response: { 201: submission } },
        handler: ({ user, params }) => submitOffer(context, user.vendorId, params.id),
    });

    app.post('/vendor/offers/:id/archive', {
        config: allow.vendor,
        schema: { summary: 'Take my offer off sale', params: input.byId, response: { 200: ownOffer } },
        handler: ({ user, params }) => archiveOffer(context, user.vendorId, params.id),
    });
}
