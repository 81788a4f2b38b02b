import { PAYMENT_LABELS } from '../../constants/labels';
import { setFilters } from '../../stores/search';
import { toggled } from '../../utils/lists';
import { showPrice } from '../../utils/money';
import { Chip, Rail } from '../ui';

/** Each filter in force, as its label and the change that removes it. */
export function filtersInForce({ type, minPrice, maxPrice, topRated, payment, hideExpired }, currency) {
    const price = (amount) => (currency ? showPrice(amount, currency) : amount);
    return [
        type && [type === 'service' ? 'Services' : 'Products', { type: null }],
        minPrice && [`From ${price(minPrice)}`, { minPrice: null }],
        maxPrice && [`Up to ${price(maxPrice)}`, { maxPrice: null }],
        topRated && ['Top rated', { topRated: false }],
        ...payment.map((method) => [PAYMENT_LABELS[method].label, { payment: toggled(payment, method) }]),
        !hideExpired && ['Include expired', { hideExpired: true }],
    ].filter(Boolean);
}

export function ActiveFilters({ filters, currency }) {
    const inForce = filtersInForce(filters, currency);
    if (inForce.length === 0) return null;
    return (
        <Rail>
            {inForce.map(([title, removal]) => (
                <Chip
                    key={title}
                    tinted
                    title={title}
                    label={`Remove filter: ${title}`}
                    iconAfter="close"
                    onPress={() => setFilters({ ...filters, ...removal })}
                />
            ))}
        </Rail>
    );
}
