import { normalizeIP } from '@fastify/rate-limit';
import { allow, limitedTo, tokenOf } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { addAddress, changeAddress, listAddresses, removeAddress } from './addresses.js';
import { deleteAccount } from './deletion.js';
import * as schemas from './schemas.js';
import { closeSession } from './sessions.js';
import { redeemCode, sendCode } from './signIn.js';
import { getProfile, updateProfile } from './users.js';

export function accountRoutes(app, context) {
    const { db, settings } = context;
    const signingIn = { ...allow.anyone, ...limitedTo(1 / 10, settings) };

    app.post('/auth/code', {
        config: signingIn,
        schema: {
            summary: 'Mail a sign-in code',
            body: schemas.codeRequest,
            response: { 200: schemas.codeSent },
        },
        handler: ({ body, ip }) =>
            sendCode(context, body.email, normalizeIP(ip)).then(() => ({ sent: true })),
    });

    app.post('/auth/token', {
        config: signingIn,
        schema: {
            summary: 'Sign in or sign up',
            body: schemas.tokenRequest,
            response: { 200: schemas.session },
        },
        handler: ({ body }) => redeemCode(context, body),
    });

    app.delete('/auth/token', {
        config: allow.signedIn,
        schema: { summary: 'Sign out', response: { 204: output.nothing } },
        handler: (request) => closeSession(db, tokenOf(request)),
    });

    app.get('/me', {
        config: allow.signedIn,
        schema: { summary: 'My profile', response: { 200: schemas.user } },
        handler: ({ user }) => getProfile(db, user.id),
    });

    app.patch('/me', {
        config: allow.signedIn,
        schema: {
            summary: 'Change my profile',
            body: schemas.profileChanges,
            response: { 200: schemas.user },
        },
        handler: ({ user, body }) => updateProfile(db, user.id, body),
    });

    app.delete('/me', {
        config: allow.signedIn,
        schema: { summary: 'Delete my account', response: { 204: output.nothing } },
        handler: ({ user }) => deleteAccount(db, user.id),
    });

    app.get('/me/addresses', {
        config: allow.signedIn,
        schema: {
            summary: 'My saved addresses',
            querystring: input.paging,
            response: { 200: output.page(schemas.address) },
        },
        handler: ({ user, query }) => listAddresses(db, user.id, query),
    });

    app.post('/me/addresses', {
        config: allow.signedIn,
        schema: { summary: 'Save an address', body: schemas.newAddress, response: { 201: schemas.address } },
        handler: ({ user, body }) => addAddress(db, user.id, body),
    });

    app.patch('/me/addresses/:id', {
        config: allow.signedIn,
        schema: {
            summary: 'Change a saved address',
            params: input.byId,
            body: schemas.newAddress.partial(),
            response: { 200: schemas.address },
        },
        handler: ({ user, params, body }) => changeAddress(db, user.id, params.id, body),
    });

    app.delete('/me/addresses/:id', {
        config: allow.signedIn,
        schema: { summary: 'Remove a saved address', params: input.byId, response: { 204: output.nothing } },
        handler: ({ user, params }) => removeAddress(db, user.id, params.id),
    });
}
