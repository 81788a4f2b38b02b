import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services';
import { showProblem, showToast } from '../stores/overlays';
import { useChange, usePagedData, useServerData } from './serverData';

const REFUND_RECHECK_MS = 3000;

export const useMyBookings = (segment) =>
    usePagedData(['bookings', segment], (api, page) => api.bookings.list({ segment, ...page }), {
        keep: true,
    });

/** Starts from the booking's row in My bookings, so that it opens at once, and offline too. */
export function useBooking(id) {
    const queryClient = useQueryClient();
    const listed = () =>
        queryClient
            .getQueriesData({ queryKey: [{ keep: true }, 'bookings'] })
            .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
            .find((booking) => booking.id === id);
    return useServerData(['booking', id], (api) => api.bookings.get(id), {
        initialData: listed,
        refetchInterval: ({ state }) => state.data?.refund?.state === 'pending' && REFUND_RECHECK_MS,
    });
}

export const useBookingMove = (id) =>
    useChange((api, { action, ...details }) => api.bookings.move(id, action, details), {
        onSuccess: ({ kind, status }) => showToast(`${kind === 'order' ? 'Order' : 'Reservation'} ${status}`),
    });

export function useAddToCalendar() {
    const { calendar } = useServices();
    return ({ title, startsAt, endsAt, timeZone, vendor, offerCityName, reference }) =>
        calendar
            .addEvent({
                title,
                startsAt,
                endsAt,
                timeZone,
                place: [vendor.name, vendor.address, offerCityName].filter(Boolean).join(', '),
                notes: `Townpick booking ${reference}`,
            })
            .catch(() => showProblem("Can't open the calendar"));
}
