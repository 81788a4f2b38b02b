import { cancelDeadline, countOf } from '@townpick/rules';
import { hasPassed, isInOtherZone, showDay, showTime } from './dates';
import { showMoney } from './money';

export const isAboveZero = (amount) => /[1-9]/.test(amount);

/** "2 people" or "1 item", for a booking or a draft. */
export const showCount = ({ people, quantity }) =>
    people ? countOf(people, 'person', 'people') : countOf(quantity, 'item');

export const showSlotTime = (slot, cityName) =>
    isInOtherZone(slot) ? `${slot.time} (${cityName} time)` : slot.time;

export const cashMoment = ({ people }) => (people ? 'on the day' : 'on delivery');

export function paymentSummary(booking) {
    const { status, refund, amountPaid, dueInCash, currency } = booking;
    if (refund)
        return refund.state === 'refunded'
            ? `${showMoney(refund.amount, currency)} refunded`
            : 'Refund on its way';
    if (status === 'cancelled') return 'Nothing charged';
    if (!isAboveZero(dueInCash)) return isAboveZero(amountPaid) ? 'Paid online' : 'Nothing to pay';
    if (isAboveZero(amountPaid))
        return `${showMoney(amountPaid, currency)} paid · ${showMoney(dueInCash, currency)} in cash`;
    return ['pending', 'confirmed'].includes(status) ? `Pay in cash ${cashMoment(booking)}` : 'Paid in cash';
}

/** Until when a booking, or a draft, can be cancelled. */
export function cancelTerms(booking) {
    if (!booking.startsAt) return 'You can cancel until the order is delivered.';
    const deadline = cancelDeadline(booking.startsAt);
    if (hasPassed(deadline) && booking.actions?.includes('cancel'))
        return 'You can still cancel this reservation.';
    if (hasPassed(deadline)) return "This slot is less than 24 hours away, so you won't be able to cancel.";
    return `You can cancel until ${showDay(deadline)}, ${showTime(deadline)}${isInOtherZone(booking) ? ' your time' : ''}, 24 hours before your slot.`;
}
