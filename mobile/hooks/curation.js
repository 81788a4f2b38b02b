// `list` is cities, categories, banners or picks.
import { useChange, useServerData } from './serverData';

export const useEntries = (list) => useServerData(['curated', list], (api) => api.admin.listEntries(list));

export const useSaveEntry = (list, id) =>
    useChange((api, fields) => api.admin.saveEntry(list, id, fields), { done: 'Saved' });

export const useRemoveEntry = (list) =>
    useChange((api, id) => api.admin.removeEntry(list, id), { done: 'Deleted' });

export const useReorder = (list) =>
    useChange((api, ids) => api.admin.reorderEntries(list, ids), { done: 'Order saved' });

export const useTimeZones = () => useServerData(['time zones'], (api) => api.admin.listTimeZones());
