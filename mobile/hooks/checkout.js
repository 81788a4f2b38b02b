import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '../services';
import { dropDraft, updateDraft, useDraft } from '../stores/drafts';
import { isAboveZero } from '../utils/bookings';
import { quoteFor } from '../utils/money';
import { uniqueKey } from '../utils/uniqueKey';
import { useChange, useRemember } from './serverData';

/** The offer's payment methods that both the server and this build of the app can take. */
export function useUsableMethods(offer) {
    const { startPayment } = useServices();
    return offer.availablePaymentMethods.filter((method) => method === 'cash' || startPayment);
}

// These refuse a call before looking at it, so they say nothing of an earlier try with the same key.
const wasTurnedAway = (error) => error.status === 401 || error.status === 429;

/**
 * Pays for and books the offer's draft. An attempt is a request with its idempotency key. While its
 * outcome is unknown it stays in the draft, and confirming again sends exactly the same.
 */
export function useCheckout(offer, onBooked) {
    const { startPayment } = useServices();
    const draft = useDraft(offer.id);
    const usableMethods = useUsableMethods(offer);
    const [chosenMethod, chooseMethod] = useState(usableMethods.length === 1 ? usableMethods[0] : null);
    const [problem, setProblem] = useState(null);
    const [busy, setBusy] = useState(false);
    const underWay = useRef(false);
    const send = useChange((api, { request, key }) => api.bookings.create(request, key));

    const remember = useRemember();
    const navigation = useNavigation();
    // Only the move to the confirmation may leave while money is on its way.
    usePreventRemove(busy, ({ data }) => data.action.type === 'RESET' && navigation.dispatch(data.action));

    const unsettled = draft.attempt;
    const details = unsettled?.details ?? draft.details;
    const method =
        unsettled?.request.paymentMethod ?? usableMethods.find((usable) => usable === chosenMethod);
    const amounts = unsettled?.amounts ?? quoteFor(offer, details.people ?? details.quantity, method);

    async function beginAttempt() {
        if (!method) throw new Error('Choose how you will pay.');
        const { startsAt, ...fields } = details;
        const request = {
            ...fields,
            offerId: offer.id,
            paymentMethod: method,
            total: amounts.total,
            amountDue: amounts.dueNow,
        };
        if (isAboveZero(amounts.dueNow)) {
            const payment = await startPayment(amounts.dueNow, {
                ...request,
                title: offer.title,
                currency: offer.currency,
            });
            if (!payment.ok)
                throw new Error(payment.message ?? 'The payment was not completed, so nothing was booked.');
            request.paymentRef = payment.paymentRef;
        }
        return { request, key: uniqueKey(), details, amounts };
    }

    async function confirm() {
        if (underWay.current) return;
        underWay.current = true;
        setBusy(true);
        setProblem(null);
        try {
            const attempt = unsettled ?? (await beginAttempt());
            updateDraft(offer.id, { attempt });
            const booking = await send.run(attempt);
            remember(['booking', booking.id], booking);
            onBooked(booking);
            dropDraft(offer.id);
        } catch (error) {
            const stillUnknown = error.outcomeUnknown || (unsettled && wasTurnedAway(error));
            if (!stillUnknown) updateDraft(offer.id, { attempt: undefined });
            if (error.status !== 401) setProblem({ code: error.code, message: error.message, amounts });
        }
        underWay.current = false;
        setBusy(false);
    }

    function choose(newMethod) {
        chooseMethod(newMethod);
        setProblem(null);
    }

    return {
        details,
        amounts,
        method,
        usableMethods,
        choose,
        confirm,
        busy,
        problem,
        unsettled: Boolean(unsettled) && !busy,
    };
}
