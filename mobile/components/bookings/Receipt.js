import { isAboveZero } from '../../utils/bookings';
import { showMoney } from '../../utils/money';
import { Row, Text } from '../ui';

const WEIGHTS = {
    plain: { label: { variant: 'label', color: 'secondary' }, amount: { variant: 'strong' } },
    total: { label: { variant: 'strong' }, amount: { variant: 'price' } },
    due: { label: { variant: 'strong' }, amount: { variant: 'title', color: 'brand' } },
};

export function ReceiptLine({ label, amount, currency, weight = 'plain' }) {
    const money = showMoney(amount, currency);
    return (
        <Row spread accessible role="group" aria-label={`${label}: ${money}`}>
            <Text {...WEIGHTS[weight].label} fill>
                {label}
            </Text>
            <Text {...WEIGHTS[weight].amount}>{money}</Text>
        </Row>
    );
}

/** How a total is made up. `count` is in words, such as "2 people". */
export const ReceiptTotal = ({ unitPrice, count, line, deliveryFee, total, currency, delivered }) => (
    <>
        <ReceiptLine
            label={`${showMoney(unitPrice, currency)} × ${count}`}
            amount={line}
            currency={currency}
        />
        {delivered && (
            <ReceiptLine
                label={isAboveZero(deliveryFee) ? 'Delivery' : 'Free delivery'}
                amount={deliveryFee}
                currency={currency}
            />
        )}
        <ReceiptLine label="Total" amount={total} currency={currency} weight="total" />
    </>
);
