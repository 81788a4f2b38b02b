import { createApi } from '../api';
import { createCrashReports } from './crashReports';
import { deviceCalendar } from './deviceCalendar';
import { createMapboxMap } from './mapboxMap';
import { secureTokenStore } from './secureTokenStore';

export const createDeviceServices = ({ apiUrl, mapboxToken, sentryDsn }) => ({
    api: createApi(apiUrl),
    tokenStore: secureTokenStore,
    calendar: deviceCalendar,
    crashReports: createCrashReports(sentryDsn),
    PlaceMap: mapboxToken ? createMapboxMap(mapboxToken) : undefined,
});
