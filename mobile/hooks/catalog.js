import { readKeyword } from '@townpick/rules';
import { usePrefs } from '../stores/prefs';
import { useFilters, useSearch } from '../stores/search';
import { addDays, firstOfMonth } from '../utils/dates';
import { useLocation } from './places';
import { LOOKUP_FRESH_MS, useChange, usePagedData, useServerData } from './serverData';
import { useSettled } from './useSettled';

const MINUTE_MS = 60_000;

export function useCategories() {
    const query = useServerData(['categories'], (api) => api.catalog.listCategories(), {
        shared: true,
        keep: true,
        staleTime: LOOKUP_FRESH_MS,
    });
    const categories = query.data?.items ?? [];
    return {
        query,
        options: categories.map(({ id, name, icon }) => ({ value: id, label: name, icon })),
        nameOf: (categoryId) => categories.find(({ id }) => id === categoryId)?.name,
    };
}

export function useFeed() {
    const { cityId } = useLocation();
    const read = (api) => api.catalog.getFeed({ cityId, viewed: usePrefs.getState().viewedOffers });
    // Coming back from an offer should find Discover as it was left.
    return useServerData(['feed', cityId], read, { keep: true, staleTime: 5 * MINUTE_MS });
}

export const useOffers = (search, options) =>
    usePagedData(['offers', search], (api, page) => api.catalog.searchOffers({ ...search, ...page }), {
        shared: true,
        ...options,
    });

export function useSearchResults() {
    const { typed, categoryId, sort } = useSearch();
    const { value: keyword, error: keywordProblem } = readKeyword(useSettled(typed));
    const { cityId } = useLocation();
    const search = { q: keyword || undefined, cityId, categoryId, sort, ...useFilters() };
    return { results: useOffers(search), searchKey: JSON.stringify(search), keywordProblem };
}

export const useOffer = (id) =>
    useServerData(['offer', id], (api) => api.catalog.getOffer(id), { shared: true });

/** The slots of the month that begins on `firstDay`, and of the next. */
export const useAvailability = (id, firstDay) =>
    useServerData(
        ['availability', id, firstDay],
        (api) =>
            api.catalog.getAvailability(id, {
                from: firstDay,
                to: addDays(firstOfMonth(addDays(firstDay, 62)), -1),
            }),
        { shared: true },
    );

export const useVendorPage = (id) =>
    useServerData(['vendor page', id], (api) => api.catalog.getVendor(id), { shared: true });

export const useReport = () =>
    useChange((api, report) => api.catalog.report(report), {
        done: 'Thank you. We will e-mail you the outcome.',
    });
