import { PAYMENT_LABELS } from '../../constants/labels';
import { cashMoment } from '../../utils/bookings';
import { quoteFor, showMoney } from '../../utils/money';
import { RadioCard, Section, Stack } from '../ui';

function describe(offer, details, method) {
    const { dueNow, dueInCash } = quoteFor(offer, details.people ?? details.quantity, method);
    const cash = showMoney(dueInCash, offer.currency);
    if (method === 'cash') return `${cash} ${cashMoment(details)}`;
    if (method === 'online') return `${showMoney(dueNow, offer.currency)} now`;
    return `${offer.partialPercent}% now, ${cash} in cash ${cashMoment(details)}`;
}

export const PaymentChoice = ({ offer, checkout }) => (
    <Section title="How will you pay?">
        <Stack role="radiogroup" aria-label="How will you pay?">
            {offer.paymentMethods.map((method) => {
                const usable = checkout.usableMethods.includes(method);
                return (
                    <RadioCard
                        key={method}
                        icon={PAYMENT_LABELS[method].icon}
                        title={PAYMENT_LABELS[method].label}
                        detail={
                            usable ? describe(offer, checkout.details, method) : 'Not available right now'
                        }
                        selected={method === checkout.method}
                        disabled={!usable || checkout.busy || checkout.unsettled}
                        onPress={() => checkout.choose(method)}
                    />
                );
            })}
        </Stack>
    </Section>
);
