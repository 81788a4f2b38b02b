import { allow, limitedTo } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { getVendor } from '../vendors/reading.js';
import { appeal, vendor } from '../vendors/schemas.js';
import { approveSubmission, declineSubmission, getSubmission } from './decisions.js';
import { listHistory } from './history.js';
import { listQueue } from './queue.js';
import { removeReview, takeDownOffer } from './removals.js';
import { dismissReport, fileReport, getReport } from './reports.js';
import * as schemas from './schemas.js';
import * as standing from './standing.js';
import { submission } from './submissionSchemas.js';

function reviewQueueRoutes(app, context) {
    const { db } = context;

    app.get('/admin/queue', {
        config: allow.admin,
        schema: {
            summary: 'Everything waiting for an admin, oldest first',
            querystring: schemas.queueQuery,
            response: { 200: schemas.queue },
        },
        handler: ({ query }) => listQueue(context, query),
    });

    app.get('/admin/submissions/:id', {
        config: allow.admin,
        schema: {
            summary: 'A submission, before and after',
            params: input.byId,
            response: { 200: schemas.submissionDetail },
        },
        handler: ({ params }) => getSubmission(context, params.id),
    });

    app.post('/admin/submissions/:id/approve', {
        config: allow.admin,
        schema: {
            summary: 'Approve a submission',
            params: input.byId,
            body: schemas.approval,
            response: { 200: submission },
        },
        handler: ({ user, params, body }) => approveSubmission(db, user.id, params.id, body?.checks ?? []),
    });

    app.post('/admin/submissions/:id/decline', {
        config: allow.admin,
        schema: {
            summary: 'Decline a submission',
            params: input.byId,
            body: input.withReason,
            response: { 200: submission },
        },
        handler: ({ user, params, body }) => declineSubmission(db, user.id, params.id, body.reason),
    });
}

const STANDING_DECISIONS = {
    suspend: { decide: standing.suspendVendor, summary: 'Suspend a vendor', body: schemas.suspension },
    reinstate: { decide: standing.reinstateVendor, summary: 'End a suspension' },
    revoke: { decide: standing.revokeVendor, summary: 'Withdraw a verification', body: input.withReason },
    'decline-appeal': {
        decide: standing.declineAppeal,
        summary: 'Decline an appeal',
        body: input.withReason,
    },
};

function standingRoutes(app, context) {
    const { db } = context;

    for (const [name, { decide, ...schema }] of Object.entries(STANDING_DECISIONS)) {
        app.post(`/admin/vendors/:id/${name}`, {
            config: allow.admin,
            schema: { ...schema, params: input.byId, response: { 200: vendor } },
            handler: async ({ user, params, body }) => {
                await decide(db, user.id, params.id, schema.body && body);
                return getVendor(context, params.id);
            },
        });
    }

    app.get('/admin/vendors/:id/impact', {
        config: allow.admin,
        schema: {
            summary: 'What suspending a vendor would affect',
            params: input.byId,
            response: { 200: schemas.impact },
        },
        handler: ({ params }) => standing.suspensionImpact(db, params.id),
    });

    app.get('/admin/vendors/:id/history', {
        config: allow.admin,
        schema: {
            summary: 'Decisions on a vendor, newest first',
            params: input.byId,
            querystring: input.paging,
            response: { 200: output.page(schemas.decision) },
        },
        handler: ({ params, query }) => listHistory(db, params.id, query),
    });

    app.post('/vendor/appeal', {
        config: allow.vendor,
        schema: { summary: 'Appeal my suspension, once', body: schemas.newAppeal, response: { 201: appeal } },
        handler: ({ user, body }) => standing.appealSuspension(db, user.vendorId, body.message),
    });
}

function reportRoutes(app, context) {
    const { db, settings } = context;

    app.post('/reports', {
        config: { ...allow.signedIn, ...limitedTo(1 / 10, settings) },
        schema: {
            summary: 'Report an offer, a vendor or a review',
            body: schemas.newReport,
            response: { 201: schemas.report },
        },
        handler: ({ user, body }) => fileReport(db, user.id, body),
    });

    app.get('/admin/reports/:id', {
        config: allow.admin,
        schema: {
            summary: 'A report and what it is about',
            params: input.byId,
            response: { 200: schemas.reportDetail },
        },
        handler: ({ params }) => getReport(context, params.id),
    });

    app.post('/admin/reports/:id/dismiss', {
        config: allow.admin,
        schema: { summary: 'Dismiss a report', params: input.byId, response: { 200: schemas.report } },
        handler: ({ user, params }) => dismissReport(db, user.id, params.id),
    });

    app.post('/admin/offers/:id/takedown', {
        config: allow.admin,
        schema: {
            summary: 'Archive a live offer',
            params: input.byId,
            body: input.withReason,
            response: { 200: schemas.takenDownOffer },
        },
        handler: ({ user, params, body }) => takeDownOffer(db, user.id, params.id, body.reason),
    });

    app.post('/admin/reviews/:id/remove', {
        config: allow.admin,
        schema: {
            summary: 'Remove a review',
            params: input.byId,
            body: input.withReason,
            response: { 204: output.nothing },
        },
        handler: ({ user, params, body }) => removeReview(db, user.id, params.id, body.reason),
    });
}

export function trustRoutes(app, context) {
    reviewQueueRoutes(app, context);
    standingRoutes(app, context);
    reportRoutes(app, context);
}
