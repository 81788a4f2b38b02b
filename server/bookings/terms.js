import { countOf, quote, readAmount, toDecimal } from '@townpick/rules';
import { slotsWithPlaces } from '../catalog/availability.js';
import { requireCity } from '../catalog/cities.js';
import { conflict, invalid, notAllowed } from '../http/errors.js';
import { usableMethods } from '../payments/provider.js';

const NEEDED_FIELDS = {
    service: { date: 'Choose a date.', time: 'Choose a time.', people: 'Say how many people are coming.' },
    product: {
        quantity: 'Choose a quantity.',
        recipient: 'Enter who the order is for.',
        phone: 'Enter a phone number.',
        address: 'Enter the delivery address.',
    },
};

function checkFields(offer, request) {
    const missing = Object.entries(NEEDED_FIELDS[offer.type]).filter(([field]) => !request[field]);
    if (missing.length > 0) throw invalid(Object.fromEntries(missing));
}

function checkMethod(context, offer, { paymentMethod }) {
    if (!offer.paymentMethods.includes(paymentMethod)) {
        throw invalid(
            { paymentMethod: `This offer does not take ${paymentMethod} payment.` },
            'method_not_allowed',
        );
    }
    if (!usableMethods(context, offer.paymentMethods).includes(paymentMethod)) {
        throw invalid({ paymentMethod: 'Paying online is not available right now.' }, 'method_unavailable');
    }
}

function checkAmounts({ currency }, request, { total, dueNow }) {
    for (const [field, expected] of Object.entries({ total, amountDue: dueNow })) {
        const { value, error } = readAmount(request[field], currency);
        if (error) throw invalid({ [field]: error });
        if (value === expected) continue;
        const shown = (amount) => `${toDecimal(amount, currency)} ${currency}`;
        throw conflict('total_changed', `The total is now ${shown(total)}, with ${shown(dueNow)} due now.`);
    }
    if (dueNow > 0 && !request.paymentRef) throw invalid({ paymentRef: 'Start the payment first.' });
}

const tooFewLeft = (left, noun) => conflict('not_enough_left', `Only ${countOf(left, noun)} left.`);

async function reservationTerms(tx, offer, { date, time, people, note }) {
    if (people > (offer.maxPeople ?? people)) {
        throw invalid({
            people: `One booking can be for at most ${countOf(offer.maxPeople, 'person', 'people')}.`,
        });
    }
    const slots = await slotsWithPlaces(tx, offer, { from: date, to: date });
    const chosen = slots.find((slot) => slot.time === time);
    if (!chosen) throw invalid({ time: 'That time cannot be booked. Choose another.' }, 'slot_unavailable');
    const { remaining, ...slot } = chosen;
    if (remaining === 0) throw conflict('slot_full', 'That time is now full. Choose another.');
    if (people > remaining) throw tooFewLeft(remaining, 'place');
    return { kind: 'reservation', units: people, ...slot, note: note || null };
}

async function orderTerms(tx, offer, { quantity, recipient, phone, address, cityId }) {
    if (quantity > (offer.stock ?? quantity)) throw tooFewLeft(offer.stock, 'item');
    if (cityId && cityId !== offer.cityId) await requireCity(tx, cityId);
    return { kind: 'order', units: quantity, recipient, phone, address, cityId: cityId ?? offer.cityId };
}

/** Checks a request against its locked offer, and gives the terms that the booking will keep. */
export async function agreeTerms(context, tx, offer, userId, request) {
    if (offer.vendorOwnerId === userId) throw notAllowed('Not allowed: you cannot book your own offer.');
    if (offer.expired) throw conflict('offer_expired', 'This offer has expired.');
    checkFields(offer, request);
    checkMethod(context, offer, request);
    if (offer.soldOut) throw conflict('sold_out', 'This offer has sold out.');

    const details = await (offer.type === 'service' ? reservationTerms : orderTerms)(tx, offer, request);
    const { paymentMethod } = request;
    const amounts = quote(offer, details.units, paymentMethod);
    checkAmounts(offer, request, amounts);
    return {
        offerId: offer.id,
        vendorId: offer.vendorId,
        title: offer.title,
        vendorName: offer.vendorName,
        imagePath: offer.imagePath,
        offerCityId: offer.cityId,
        currency: offer.currency,
        unitPrice: offer.price,
        deliveryFee: amounts.deliveryFee,
        total: amounts.total,
        paymentMethod,
        partialPercent: paymentMethod === 'partial' ? offer.partialPercent : null,
        amountPaid: amounts.dueNow,
        ...details,
    };
}
