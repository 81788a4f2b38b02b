import { useChange, usePagedData, useServerData } from './serverData';

export const useQueue = (kind) =>
    usePagedData(['queue', kind], (api, page) => api.admin.listQueue({ kind, ...page }));

export function useQueueCounts() {
    const counts = useQueue(null).data?.counts;
    return { counts, total: counts && Object.values(counts).reduce((sum, count) => sum + count) };
}

export const useSubmission = (id) => useServerData(['submission', id], (api) => api.admin.getSubmission(id));

export const useApprove = (id) =>
    useChange((api, checks) => api.admin.approve(id, checks), { done: 'Approved' });

export const useDecline = (id) =>
    useChange((api, reason) => api.admin.decline(id, reason), { done: 'Declined' });

export const useVendorList = (search) =>
    usePagedData(['vendors', search], (api, page) => api.admin.listVendors({ ...search, ...page }));

export const useVendorRecord = (id) => useServerData(['vendor record', id], (api) => api.admin.getVendor(id));

export const useHistory = (id) =>
    usePagedData(['history', id], (api, page) => api.admin.listHistory(id, page));

export const useImpact = (id) =>
    useServerData(['impact', id], (api) => api.admin.getImpact(id), { gcTime: 0 });

const DECIDED = {
    suspend: 'Vendor suspended',
    reinstate: 'Vendor reinstated',
    revoke: 'Verification revoked',
    'decline-appeal': 'Appeal declined',
};

export const useVendorDecision = (id, decision) =>
    useChange((api, details) => api.admin.decideOnVendor(id, decision, details), { done: DECIDED[decision] });

export const useReportRecord = (id) => useServerData(['report', id], (api) => api.admin.getReport(id));

export const useDismissReport = (id) =>
    useChange((api) => api.admin.dismissReport(id), { done: 'Report dismissed' });

export const useTakedown = (id) =>
    useChange((api, reason) => api.admin.takeDownOffer(id, reason), {
        done: 'Offer taken down',
        refresh: 'later',
    });

export const useRemoveReview = (id) =>
    useChange((api, reason) => api.admin.removeReview(id, reason), {
        done: 'Review removed',
        refresh: 'later',
    });

export const useFailingRefunds = () => usePagedData(['refunds'], (api, page) => api.admin.listRefunds(page));

export const useRetryRefund = () => useChange((api, id) => api.admin.retryRefund(id));
