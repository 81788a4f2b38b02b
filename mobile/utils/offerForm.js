import { INSTANT_OFFER_FIELDS, LIMITS, PARTIAL_PERCENT, readPrice, toDecimal } from '@townpick/rules';
import { optional, wholeNumber } from './readers';

// prettier-ignore
export const BLANK_OFFER = {
    type: 'service', title: '', description: '', categoryId: null, cityId: null, media: [],
    price: '', oldPrice: '', deliveryFee: '', paymentMethods: [], partialPercent: '',
    stock: '', maxPeople: '', slots: [], firstDay: null, lastDay: null, closedDates: [],
};

export const NUMBER_READERS = {
    partialPercent: optional(wholeNumber(PARTIAL_PERCENT.min, PARTIAL_PERCENT.max)),
    stock: optional(wholeNumber(0, LIMITS.stock)),
    maxPeople: optional(wholeNumber(1, LIMITS.count)),
};

/** The form holds numbers as typed. Prices go as typed too, since the server reads them the same way. */
export const toOfferEdits = (values) =>
    Object.fromEntries(
        Object.entries(values).map(([name, value]) => [
            name,
            name in NUMBER_READERS ? NUMBER_READERS[name](value).value : value,
        ]),
    );

/** The offer that the form describes so far, with what cannot be read yet left out. */
export function offerAsTyped(values, currency) {
    function amount(typed, otherwise) {
        const { value } = readPrice(typed, currency);
        return value === undefined ? otherwise : toDecimal(value, currency);
    }
    return {
        ...toOfferEdits(values),
        title: values.title.trim() || 'Untitled offer',
        currency,
        price: amount(values.price, '0'),
        oldPrice: amount(values.oldPrice, null),
        deliveryFee: amount(values.deliveryFee, '0'),
        expiresAt: values.lastDay,
    };
}

/** Whether any of these changes to an offer has to wait for approval. */
export const needsReview = (changes, { approvedLastDay }) =>
    Object.keys(changes).some((name) =>
        name === 'lastDay'
            ? !approvedLastDay || changes.lastDay > approvedLastDay
            : !INSTANT_OFFER_FIELDS.includes(name),
    );
