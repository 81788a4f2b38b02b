import { userForToken } from '../accounts/sessions.js';
import { notAllowed, signedOut } from './errors.js';

const ALL_ROLES = ['shopper', 'vendor', 'admin'];

/** Who may call a route. Every route gives one of these as its `config`. */
export const allow = {
    anyone: { access: { guests: true } },
    guestOrUser: { access: { guests: true, roles: ALL_ROLES } },
    signedIn: { access: { roles: ALL_ROLES } },
    vendor: { access: { roles: ['vendor'] } },
    vendorOrAdmin: { access: { roles: ['vendor', 'admin'] } },
    admin: { access: { roles: ['admin'] } },
};

/** Route `config` that gives a costly call a share of the per-client limit. */
export const limitedTo = (share, { rateLimitPerMinute }) => ({
    rateLimit: { max: Math.ceil(rateLimitPerMinute * share) },
});

export const tokenOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Refuses to add a route without an access rule, and sets `request.user` before a body is read. */
export function guardRoutes(app, { db }) {
    const checkAccess =
        ({ guests, roles }) =>
        async (request) => {
            const token = tokenOf(request);
            if (!token && guests) return;
            request.user = token && (await userForToken(db, token));
            if (!request.user) throw signedOut();
            if (!roles.includes(request.user.role)) throw notAllowed();
        };

    app.decorateRequest('user', null);
    app.addHook('onRoute', (route) => {
        const access = route.config?.access;
        if (!access) throw new Error(`${route.method} ${route.url} declares no access rule`);
        if (access.roles) route.onRequest = [route.onRequest ?? [], checkAccess(access)].flat();
    });
}
