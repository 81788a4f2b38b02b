import { createKeptStore } from './onDevice';

/** The user is kept so that the app opens signed in when offline. The token store keeps the token. */
export const useSession = createKeptStore(
    'townpick.session',
    { token: null, user: null },
    { partialize: ({ user }) => ({ user }) },
);

export const useUser = () => useSession((session) => session.user);

/** Ignores a reply that arrives after its user has signed out. */
export const updateUser = (changes) =>
    useSession.setState(({ user }) => (user?.id === changes.id ? { user: { ...user, ...changes } } : {}));
