import { useUser } from '../stores/session';
import { useChange, usePagedData, useServerData } from './serverData';

export const useMyBusiness = () =>
    useServerData(['my business'], (api) => api.vendor.getProfile(), {
        enabled: useUser()?.role === 'vendor',
    });

export const useDashboard = () => useServerData(['dashboard'], (api) => api.vendor.getDashboard());

export const useAppeal = () =>
    useChange((api, message) => api.vendor.appeal(message), { done: 'Appeal sent' });

export const useIncoming = (reference) =>
    usePagedData(['incoming', reference], (api, page) => api.vendor.listIncoming({ reference, ...page }), {
        refetchInterval: 60_000,
    });

export const useMyOffers = () => usePagedData(['my offers'], (api, page) => api.vendor.listOffers(page));

/** All that the offer editor needs before it can open. Without an id, the offer is a new one. */
export const useOfferToEdit = (id) =>
    useServerData(['offer to edit', id], async (api) => {
        const [offer, vendor, cities] = await Promise.all([
            id && api.vendor.getOffer(id),
            api.vendor.getProfile(),
            api.catalog.listCities(),
        ]);
        return { offer, vendor, cities: cities.items };
    });

export const useSetStock = (id) =>
    useChange((api, stock) => api.vendor.saveOffer(id, { stock }), { done: 'Stock updated' });

export const useArchiveOffer = () =>
    useChange((api, id) => api.vendor.archiveOffer(id), { done: 'Offer archived' });
