import { create, isCancel } from 'axios';
import { useSession } from '../stores/session';
import { ApiError } from './ApiError';

export const TIMEOUT_MS = 15_000;

// A call's name goes into crash reports, and an id that came from a link can be any text.
const withoutIds = (url) => url.replace(/[^/]+/g, (segment) => (/^[a-z-]+$/.test(segment) ? segment : ':id'));

function authorization() {
    const { token } = useSession.getState();
    return token ? `Bearer ${token}` : undefined;
}

function toApiError(failure) {
    const { config, response } = failure;
    const call = `${config.method.toUpperCase()} ${withoutIds(config.url)}`;
    // A reply without our error body came from a proxy or a Wi-Fi portal, so the API was not reached.
    if (!response?.data?.code) return new ApiError({ code: isCancel(failure) ? 'timeout' : 'offline', call });
    const error = new ApiError({ ...response.data, status: response.status, call });
    // A late refusal of an earlier session must not end the present one.
    if (error.status === 401 && config.headers.Authorization !== authorization())
        error.code = 'earlier_session';
    return error;
}

export function createClient(baseURL) {
    const client = create({ baseURL });
    client.interceptors.request.use(
        (config) => {
            config.headers.Authorization = authorization();
            // Android reports the end of axios's own `timeout` as a lost connection.
            config.signal ??= AbortSignal.timeout(TIMEOUT_MS);
            return config;
        },
        null,
        // Signing out sends its call and drops the token in one step.
        { synchronous: true },
    );
    client.interceptors.response.use(
        (response) => response.data,
        (error) => Promise.reject(toApiError(error)),
    );
    return client;
}

/** Builds a path whose values, which may come from a link, stay within their segment. */
export const path = (parts, ...values) => String.raw({ raw: parts }, ...values.map(encodeURIComponent));

/** Creates a thing in a collection, or changes it if it has an id. */
export const saveIn = (client, collection, id, fields) =>
    id ? client.patch(collection + path`/${id}`, fields) : client.post(collection, fields);
