import { path, saveIn } from './client';

export const adminCalls = (client) => ({
    listQueue: (params) => client.get('/admin/queue', { params }),
    getSubmission: (id) => client.get(path`/admin/submissions/${id}`),
    approve: (id, checks) => client.post(path`/admin/submissions/${id}/approve`, { checks }),
    decline: (id, reason) => client.post(path`/admin/submissions/${id}/decline`, { reason }),

    listVendors: (params) => client.get('/admin/vendors', { params }),
    getVendor: (id) => client.get(path`/admin/vendors/${id}`),
    getImpact: (id) => client.get(path`/admin/vendors/${id}/impact`),
    listHistory: (id, params) => client.get(path`/admin/vendors/${id}/history`, { params }),
    /** `decision` is suspend, reinstate, revoke or decline-appeal. */
    decideOnVendor: (id, decision, details = {}) =>
        client.post(path`/admin/vendors/${id}/${decision}`, details),

    getReport: (id) => client.get(path`/admin/reports/${id}`),
    dismissReport: (id) => client.post(path`/admin/reports/${id}/dismiss`, {}),
    takeDownOffer: (id, reason) => client.post(path`/admin/offers/${id}/takedown`, { reason }),
    removeReview: (id, reason) => client.post(path`/admin/reviews/${id}/remove`, { reason }),

    listRefunds: (params) => client.get('/admin/refunds', { params }),
    retryRefund: (id) => client.post(path`/admin/refunds/${id}/retry`, {}),

    /** `list` is cities, categories, banners or picks. */
    listEntries: (list) => client.get(path`/admin/${list}`),
    saveEntry: (list, id, fields) => saveIn(client, path`/admin/${list}`, id, fields),
    removeEntry: (list, id) => client.delete(path`/admin/${list}/${id}`),
    reorderEntries: (list, ids) => client.put(path`/admin/${list}/order`, { ids }),
    listTimeZones: () => client.get('/admin/time-zones'),
});
