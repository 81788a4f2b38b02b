import { path } from './client';

export const reviewCalls = (client) => ({
    list: (offerId, params) => client.get(path`/offers/${offerId}/reviews`, { params }),
    getMine: (offerId) => client.get(path`/offers/${offerId}/review`),
    save: (offerId, review) => client.put(path`/offers/${offerId}/review`, review),
    remove: (offerId) => client.delete(path`/offers/${offerId}/review`),
});
