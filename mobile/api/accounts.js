import { path, saveIn } from './client';

export const accountCalls = (client) => ({
    requestCode: (email) => client.post('/auth/code', { email }),
    signIn: (credentials) => client.post('/auth/token', credentials),
    signOut: () => client.delete('/auth/token'),
    getProfile: () => client.get('/me'),
    updateProfile: (changes) => client.patch('/me', changes),
    deleteAccount: () => client.delete('/me'),
    listAddresses: () => client.get('/me/addresses', { params: { limit: 100 } }),
    saveAddress: (id, fields) => saveIn(client, '/me/addresses', id, fields),
    removeAddress: (id) => client.delete(path`/me/addresses/${id}`),
});
