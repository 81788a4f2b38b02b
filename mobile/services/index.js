import { createContext, useContext } from 'react';

/**
 * What an entry point hands to <App>.
 *
 * - `api`: the calls of `createApi`.
 * - `tokenStore`: `{ read(), write(token), clear() }`, each giving a promise.
 * - `calendar`: `{ addEvent({ title, startsAt, endsAt, timeZone, place, notes }) }`.
 * - `crashReports`: `{ reportCrash(error), reportFailedCall(apiError) }`.
 * - `PlaceMap`, optional: a component that takes `{ lat, lng, onFail }` and fills its parent.
 * - `startPayment(amountDue, bookingDraft)`, optional: shows the provider's payment sheet and gives
 *   `{ ok: true, paymentRef }` or `{ ok: false, message? }`. Without it, only cash is offered.
 */
export const Services = createContext(null);

export const useServices = () => useContext(Services);
