import { LIMITS } from '@townpick/rules';
import { createKeptStore } from './onDevice';

const SEARCHES_KEPT = 6;

/** `locationMode` is auto, manual or all, and null until the person has chosen. */
export const usePrefs = createKeptStore('townpick.prefs', {
    locationMode: null,
    cityId: null,
    hideExpired: true,
    recentSearches: [],
    viewedOffers: [],
});

const moveToFront = (list, entry, most) =>
    [entry, ...list.filter((other) => other.toLowerCase() !== entry.toLowerCase())].slice(0, most);

export const chooseLocation = (locationMode, cityId = null) => usePrefs.setState({ locationMode, cityId });

export const noteSearch = (keyword) =>
    usePrefs.setState(({ recentSearches }) => ({
        recentSearches: moveToFront(recentSearches, keyword, SEARCHES_KEPT),
    }));

export const forgetSearches = () => usePrefs.setState({ recentSearches: [] });

export const noteViewedOffer = (offerId) =>
    usePrefs.setState(({ viewedOffers }) => ({
        viewedOffers: moveToFront(viewedOffers, offerId, LIMITS.viewedOffers),
    }));

export const forgetBrowsing = () => usePrefs.setState({ recentSearches: [], viewedOffers: [] });
