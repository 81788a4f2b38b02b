import { useChange, usePagedData, useServerData } from './serverData';

export const useReviews = (offerId) =>
    usePagedData(['reviews', offerId], (api, page) => api.reviews.list(offerId, page), { shared: true });

export const useMyReview = (offerId) =>
    useServerData(['my review', offerId], (api) => api.reviews.getMine(offerId));

export const useSaveReview = (offerId) =>
    useChange((api, review) => api.reviews.save(offerId, review), { done: 'Your review is posted' });

export const useDeleteReview = (offerId) =>
    useChange((api) => api.reviews.remove(offerId), { done: 'Your review is deleted' });
