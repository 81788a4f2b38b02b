import { minorDigits, quote, savingPercent, toDecimal, toMinor } from '@townpick/rules';

// Making a formatter is slow on phones, and a list asks for the same one on every row.
const formatters = new Map();

function format(amount, currency, digits) {
    const key = currency + digits;
    if (!formatters.has(key)) {
        const options = {
            style: 'currency',
            currency,
            minimumFractionDigits: digits,
            maximumFractionDigits: digits,
        };
        formatters.set(key, new Intl.NumberFormat('en', options));
    }
    return formatters.get(key).format(Number(amount));
}

/** "100.00" as €100.00. */
export const showMoney = (amount, currency) => format(amount, currency, minorDigits(currency));

/** As on a price tag: €100, but €13.95. */
export const showPrice = (amount, currency) =>
    /\.\d*[1-9]/.test(amount) ? showMoney(amount, currency) : format(amount, currency, 0);

export const savingOf = ({ price, oldPrice, currency }) =>
    oldPrice ? savingPercent(toMinor(price, currency), toMinor(oldPrice, currency)) : 0;

/** The shared quote for an offer as the API sends it: decimal strings in, decimal strings out. */
export function quoteFor(offer, count, paymentMethod) {
    const { currency } = offer;
    const terms = {
        ...offer,
        price: toMinor(offer.price, currency),
        deliveryFee: toMinor(offer.deliveryFee, currency),
    };
    const amounts = Object.entries(quote(terms, count, paymentMethod));
    return Object.fromEntries(amounts.map(([name, minor]) => [name, toDecimal(minor, currency)]));
}
