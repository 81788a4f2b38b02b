import { path } from './client';

const commaList = (values) => values?.join(',') || undefined;

export const catalogCalls = (client) => ({
    checkHealth: () => client.get('/health'),
    listCities: () => client.get('/cities'),
    nearestCity: (position) => client.get('/geo/city', { params: position }),
    listCategories: () => client.get('/categories'),
    getFeed: ({ cityId, viewed }) => client.get('/feed', { params: { cityId, viewed: commaList(viewed) } }),
    searchOffers: (search) =>
        client.get('/offers', { params: { ...search, payment: commaList(search.payment) } }),
    getOffer: (id) => client.get(path`/offers/${id}`),
    getAvailability: (id, days) => client.get(path`/offers/${id}/availability`, { params: days }),
    getVendor: (id) => client.get(path`/vendors/${id}`),
    report: (report) => client.post('/reports', report),
});
