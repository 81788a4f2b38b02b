import { path, saveIn } from './client';

export const vendorCalls = (client) => ({
    apply: (profile) => client.post('/vendor', profile),
    getProfile: () => client.get('/vendor'),
    updateProfile: (changes) => client.patch('/vendor', changes),
    submitProfile: () => client.post('/vendor/submit', {}),
    getDashboard: () => client.get('/vendor/dashboard'),
    appeal: (message) => client.post('/vendor/appeal', { message }),
    listOffers: (params) => client.get('/vendor/offers', { params }),
    getOffer: (id) => client.get(path`/vendor/offers/${id}`),
    saveOffer: (id, changes) => saveIn(client, '/vendor/offers', id, changes),
    submitOffer: (id) => client.post(path`/vendor/offers/${id}/submit`, {}),
    archiveOffer: (id) => client.post(path`/vendor/offers/${id}/archive`, {}),
    listIncoming: (params) => client.get('/vendor/bookings', { params }),
});
