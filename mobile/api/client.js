import { create } from 'axios';
import { useSession } from '../stores/session';
import { ApiError } from './ApiError';

export const TIMEOUT_MS = 15_000;

const GAVE_UP = ['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'];
const IDS = /[\da-f]{8}-[\da-f-]{27}/g;

function authorization() {
    const { token } = useSession.getState();
    return token ? `Bearer ${token}` : undefined;
}

function toApiError({ config, response, code }) {
    const call = `${config.method.toUpperCase()} ${config.url.replace(IDS, ':id')}`;
    // A reply without our error body came from a proxy or a Wi-Fi portal, so the API was not reached.
    if (!response?.data?.code)
        return new ApiError({ code: GAVE_UP.includes(code) ? 'timeout' : 'offline', call });
    const error = new ApiError({ ...response.data, status: response.status, call });
    // A late refusal of an earlier session must not end the present one.
    if (error.status === 401 && config.headers.Authorization !== authorization())
        error.code = 'earlier_session';
    return error;
}

export function createClient(baseURL) {
    const client = create({ baseURL, timeout: TIMEOUT_MS });
    client.interceptors.request.use(
        (config) => {
            config.headers.Authorization = authorization();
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
