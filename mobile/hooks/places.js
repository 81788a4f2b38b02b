import { useEffect, useRef, useState } from 'react';
import { chooseLocation, usePrefs } from '../stores/prefs';
import { useUser } from '../stores/session';
import { findPosition } from '../utils/position';
import { LOOKUP_FRESH_MS, useChange, useServerData } from './serverData';

export function useCities(options) {
    const query = useServerData(['cities'], (api) => api.catalog.listCities(), {
        shared: true,
        keep: true,
        staleTime: LOOKUP_FRESH_MS,
        ...options,
    });
    const cities = query.data?.items ?? [];
    return {
        query,
        options: cities.map(({ id, label }) => ({ value: id, label })),
        find: (cityId) => cities.find(({ id }) => id === cityId),
    };
}

/** Where the shopper is looking. The device's choice wins over the profile's default city. */
export function useLocation() {
    const mode = usePrefs((prefs) => prefs.locationMode);
    const deviceCityId = usePrefs((prefs) => prefs.cityId);
    const user = useUser();
    const chosenId = mode ? deviceCityId : user?.defaultCityId;
    // The list on the device is enough while it has the chosen city, which spares Home a call.
    const staleTime = ({ state }) =>
        state.data?.items.some(({ id }) => id === chosenId) ? 'static' : LOOKUP_FRESH_MS;
    const { query, find } = useCities({ staleTime });

    const city = find(chosenId);
    const wasRemoved = query.isSuccess && !city;
    const cityId = (!wasRemoved && chosenId) || null;
    return {
        mode,
        cityId,
        city,
        label: cityId ? (city?.label ?? 'Your city') : 'All locations',
        /** An offer's city, which is worth saying only when all of them are shown. */
        placeOf: (offer) => (cityId ? undefined : find(offer.cityId)?.name),
    };
}

// A kilometre is close enough to name a city, so no more exact position leaves the phone.
const roughly = ({ lat, lng }) => ({ lat: lat.toFixed(2), lng: lng.toFixed(2) });

const useNearestCity = () =>
    useChange((api, position) => api.catalog.nearestCity(roughly(position)), { refresh: false }).run;

async function findCity(nearestCity, options) {
    const position = await findPosition(options);
    return position && nearestCity(position).catch(() => null);
}

/** Finds the city that the device is in. `onResult` gets it, or null, unless it was stopped or the screen has closed. */
export function useLocating(onResult) {
    const nearestCity = useNearestCity();
    const [locating, setLocating] = useState(false);
    const wanted = useRef(false);
    useEffect(() => () => void (wanted.current = false), []);

    async function locate() {
        wanted.current = true;
        setLocating(true);
        const city = await findCity(nearestCity);
        if (wanted.current) onResult(city);
        stop();
    }

    function stop() {
        wanted.current = false;
        setLocating(false);
    }
    return { locate, stop, locating };
}

/** In automatic mode, follows the shopper to another city when the app opens. */
export function useFollowedLocation() {
    const nearestCity = useNearestCity();
    useEffect(() => {
        const isAutomatic = () => usePrefs.getState().locationMode === 'auto';
        if (!isAutomatic()) return;
        findCity(nearestCity, { quietly: true }).then(
            (city) => city && isAutomatic() && chooseLocation('auto', city.id),
        );
    }, [nearestCity]);
}
