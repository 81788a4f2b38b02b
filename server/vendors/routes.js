import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { submission } from '../trust/submissionSchemas.js';
import { getDashboard } from './dashboard.js';
import { listVendors } from './directory.js';
import { editProfile, startApplication } from './editing.js';
import { getVendorPage } from './publicPage.js';
import { getVendor } from './reading.js';
import { submitProfile } from './review.js';
import * as schemas from './schemas.js';

export function vendorRoutes(app, context) {
    app.get('/vendors/:id', {
        config: allow.anyone,
        schema: { summary: "A vendor's page", params: input.byId, response: { 200: schemas.publicPage } },
        handler: ({ params }) => getVendorPage(context, params.id),
    });

    app.post('/vendor', {
        config: allow.signedIn,
        schema: {
            summary: 'Start an application',
            body: schemas.application,
            response: { 201: schemas.vendor },
        },
        handler: ({ user, body }) => startApplication(context, user, body),
    });

    app.get('/vendor', {
        config: allow.vendor,
        schema: { summary: 'My profile and where it stands', response: { 200: schemas.vendor } },
        handler: ({ user }) => getVendor(context, user.vendorId),
    });

    app.patch('/vendor', {
        config: allow.vendor,
        schema: {
            summary: 'Save changes to my profile',
            body: schemas.profileEdits,
            response: { 200: schemas.vendor },
        },
        handler: ({ user, body }) => editProfile(context, user.vendorId, body),
    });

    app.post('/vendor/submit', {
        config: allow.vendor,
        schema: { summary: 'Send my profile for review', response: { 201: submission } },
        handler: ({ user }) => submitProfile(context.db, user.vendorId),
    });

    app.get('/vendor/dashboard', {
        config: allow.vendor,
        schema: { summary: 'Counts for my Vendor area', response: { 200: schemas.dashboard } },
        handler: ({ user }) => getDashboard(context, user.vendorId),
    });

    app.get('/admin/vendors', {
        config: allow.admin,
        schema: {
            summary: 'Vendors, newest first',
            querystring: schemas.directoryQuery,
            response: { 200: output.page(schemas.vendorSummary) },
        },
        handler: ({ query }) => listVendors(context, query),
    });

    app.get('/admin/vendors/:id', {
        config: allow.admin,
        schema: {
            summary: 'A vendor and where it stands',
            params: input.byId,
            response: { 200: schemas.vendor },
        },
        handler: ({ params }) => getVendor(context, params.id),
    });
}
