import { BOOKING_MOVES } from '@townpick/rules';
import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { checkOut } from './checkout.js';
import { listIncoming } from './incoming.js';
import { moveBooking } from './moves.js';
import { getBooking, listMyBookings } from './reading.js';
import * as schemas from './schemas.js';

export function bookingRoutes(app, context) {
    app.post('/bookings', {
        config: allow.signedIn,
        schema: {
            summary: 'Book or order',
            headers: schemas.checkoutHeaders,
            body: schemas.checkoutRequest,
            response: { 201: schemas.booking },
        },
        handler: ({ user, headers, body }) => checkOut(context, user, headers['idempotency-key'], body),
    });

    app.get('/bookings', {
        config: allow.signedIn,
        schema: {
            summary: 'My bookings',
            querystring: schemas.listQuery,
            response: { 200: output.page(schemas.booking) },
        },
        handler: ({ user, query }) => listMyBookings(context, user, query),
    });

    app.get('/bookings/:id', {
        config: allow.signedIn,
        schema: {
            summary: 'A booking, for its shopper or its vendor',
            params: input.byId,
            response: { 200: schemas.booking },
        },
        handler: ({ user, params }) => getBooking(context, user, params.id),
    });

    app.get('/vendor/bookings', {
        config: allow.vendor,
        schema: {
            summary: 'Incoming bookings, those waiting for an answer first',
            querystring: schemas.incomingQuery,
            response: { 200: output.page(schemas.booking) },
        },
        handler: ({ user, query }) => listIncoming(context, user.vendorId, query),
    });

    for (const [action, { to }] of Object.entries(BOOKING_MOVES)) {
        app.post(`/bookings/:id/${action}`, {
            config: allow.signedIn,
            schema: {
                summary: `Mark a booking ${to}`,
                params: input.byId,
                ...(action === 'cancel' && { body: schemas.cancellation }),
                response: { 200: schemas.booking },
            },
            handler: ({ user, params, body }) => moveBooking(context, user, params.id, action, body?.reason),
        });
    }
}
