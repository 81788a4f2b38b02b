import { PARTIAL_PERCENT, readPrice, toDecimal, toMinor } from '@townpick/rules';
import { PAYMENT_OPTIONS } from '../../constants/labels';
import { useDashboard } from '../../hooks/vendor';
import { isAboveZero } from '../../utils/bookings';
import { quoteFor, savingOf, showMoney } from '../../utils/money';
import { NUMBER_READERS } from '../../utils/offerForm';
import { optional } from '../../utils/readers';
import { ChipsField, TextField } from '../forms';
import { Notice, Row } from '../ui';

function Saving({ offer }) {
    const { price, oldPrice, currency } = offer;
    const saved = oldPrice && isAboveZero(price) ? toMinor(oldPrice, currency) - toMinor(price, currency) : 0;
    return (
        saved > 0 && (
            <Notice
                tone="verified"
                icon="pricetag-outline"
                message={`Shoppers save ${showMoney(toDecimal(saved, currency), currency)} (${savingOf(offer)}%).`}
            />
        )
    );
}

function depositHint(offer) {
    if (!offer.partialPercent)
        return `From ${PARTIAL_PERCENT.min} to ${PARTIAL_PERCENT.max}. The rest is paid in cash.`;
    const { dueNow, dueInCash } = quoteFor(offer, 1, 'partial');
    return `For one: ${showMoney(dueNow, offer.currency)} now and ${showMoney(dueInCash, offer.currency)} in cash.`;
}

/** `offer` is what the form describes so far, so the saving and the deposit follow the typing. */
export function PriceFields({ form, offer }) {
    const cashOnly = useDashboard().data?.availablePaymentMethods.length === 1;
    const amount = {
        form,
        kind: 'amount',
        note: offer.currency,
        read: optional((typed) => readPrice(typed, offer.currency)),
    };
    return (
        <>
            <Row top gap={12}>
                <TextField
                    {...amount}
                    name="price"
                    label="Price"
                    hint={offer.type === 'service' ? 'Per person, with tax' : 'Per item, with tax'}
                    fill
                />
                <TextField {...amount} name="oldPrice" label="Old price" hint="Optional" fill />
            </Row>
            <Saving offer={offer} />
            {(offer.type === 'product' || form.formState.errors.deliveryFee) && (
                <TextField
                    {...amount}
                    name="deliveryFee"
                    label="Delivery fee"
                    placeholder="Free"
                    hint="Charged once for each order."
                />
            )}
            <ChipsField
                form={form}
                name="paymentMethods"
                label="Ways to pay"
                hint={cashOnly && 'Only cash can be taken for now.'}
                options={PAYMENT_OPTIONS}
            />
            {offer.paymentMethods.includes('partial') && (
                <TextField
                    form={form}
                    name="partialPercent"
                    label="Deposit"
                    note="% of the total"
                    kind="count"
                    hint={depositHint(offer)}
                    read={NUMBER_READERS.partialPercent}
                />
            )}
        </>
    );
}
