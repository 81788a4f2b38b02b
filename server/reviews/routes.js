import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { deleteMyReview, findMyReview, listReviews, saveReview } from './reviews.js';
import * as schemas from './schemas.js';

export function reviewRoutes(app, { db }) {
    app.get('/offers/:id/reviews', {
        config: allow.anyone,
        schema: {
            summary: "An offer's reviews, newest first",
            params: input.byId,
            querystring: input.paging,
            response: { 200: output.page(schemas.review) },
        },
        handler: ({ params, query }) => listReviews(db, params.id, query),
    });

    app.get('/offers/:id/review', {
        config: allow.signedIn,
        schema: {
            summary: 'My review of an offer, if I wrote one',
            params: input.byId,
            response: { 200: schemas.myReview },
        },
        handler: async ({ user, params }) => ({ review: await findMyReview(db, user.id, params.id) }),
    });

    app.put('/offers/:id/review', {
        config: allow.signedIn,
        schema: {
            summary: 'Write or edit my review',
            params: input.byId,
            body: schemas.rating,
            response: { 200: schemas.review },
        },
        handler: ({ user, params, body }) => saveReview(db, user.id, params.id, body),
    });

    app.delete('/offers/:id/review', {
        config: allow.signedIn,
        schema: { summary: 'Delete my review', params: input.byId, response: { 204: output.nothing } },
        handler: ({ user, params }) => deleteMyReview(db, user.id, params.id),
    });
}
