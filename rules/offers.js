import { problemsIn } from './problems.js';

export const OFFER_CHECKS = ['price', 'content', 'terms'];

/** A vendor's changes to these need no review. Nor does an earlier expiry. */
export const INSTANT_OFFER_FIELDS = ['stock', 'slots', 'maxPeople', 'firstDay', 'closedDates'];

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Why a set of weekly slots cannot be saved, or null. An end before its start means the next day. */
export function slotsProblem(slots) {
    const starts = new Set();
    for (const { weekday, start, end } of slots) {
        const name = `${WEEKDAYS[weekday]} at ${start}`;
        if (start === end) return `The slot on ${name} ends as it starts.`;
        if (starts.has(name)) return `Two slots start on ${name}.`;
        starts.add(name);
    }
    return null;
}

function paymentProblem({ paymentMethods }, usableMethods) {
    if (paymentMethods.length === 0) return 'Choose at least one way to pay.';
    const payable = paymentMethods.some((method) => usableMethods.includes(method));
    return !payable && 'Online payment is not available yet, so also accept cash.';
}

/** What keeps an offer from being sent for review, by field. Amounts are in minor units. */
export const offerProblems = (offer, { usableMethods, now }) =>
    problemsIn({
        type: !offer.type && 'Choose a service or a product.',
        title: !offer.title && 'Enter a title.',
        media: !offer.media.some(({ kind }) => kind === 'image') && 'Add at least one picture.',
        price: offer.price === null && 'Enter a price.',
        oldPrice:
            offer.oldPrice !== null &&
            offer.oldPrice <= offer.price &&
            'The old price must be above the price.',
        paymentMethods: paymentProblem(offer, usableMethods),
        partialPercent:
            offer.paymentMethods.includes('partial') &&
            !offer.partialPercent &&
            'Enter the deposit percentage.',
        slots: offer.type === 'service' && offer.slots.length === 0 && 'Add at least one time slot.',
        expiresAt: !(Date.parse(offer.expiresAt) > now) && 'Choose a last day that has not passed.',
    });
