import { allow, limitedTo, tokenOf } from '../http/access.js';
import * as output from '../http/output.js';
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
        handler: ({ body, ip }) => sendCode(context, body.email, ip).then(() => ({ sent: true })),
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
        handler: (request, reply) => closeSession(db, tokenOf(request)).then(() => reply.code(204).send()),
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
}
