import { create } from 'zustand';
import { usePrefs } from './prefs';

const UNFILTERED = { type: null, minPrice: null, maxPrice: null, topRated: false, payment: [] };

export const NO_FILTERS = { ...UNFILTERED, hideExpired: true };

export const useSearch = create(() => ({
    typed: '',
    categoryId: null,
    sort: 'relevance',
    filters: UNFILTERED,
}));

export const changeSearch = (changes) => useSearch.setState(changes);

export const startSearch = (choices) => changeSearch({ ...useSearch.getInitialState(), ...choices });

// Hide expired is a filter like the others, but the device remembers it.
export const useFilters = () => ({
    ...useSearch((search) => search.filters),
    hideExpired: usePrefs((prefs) => prefs.hideExpired),
});

export function setFilters({ hideExpired, ...filters }) {
    changeSearch({ filters });
    usePrefs.setState({ hideExpired });
}
