import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { PaymentChoice, ReceiptLine, ReceiptTotal } from '../../components/bookings';
import { PictureHeading, VerifiedBadge } from '../../components/trust';
import {
    AmountBar,
    Button,
    Card,
    Divider,
    IconLine,
    EmptyState,
    LoadedScreen,
    Notice,
    Screen,
} from '../../components/ui';
import { useOffer } from '../../hooks/catalog';
import { useCheckout } from '../../hooks/checkout';
import { useOffline } from '../../stores/connection';
import { useDraft } from '../../stores/drafts';
import { useUser } from '../../stores/session';
import { cancelTerms, cashMoment, isAboveZero, showCount, showSlotTime } from '../../utils/bookings';
import { showFullDay } from '../../utils/dates';
import { isSame } from '../../utils/lists';
import { showMoney } from '../../utils/money';

function Outcome({ checkout: { problem, unsettled, amounts }, currency }) {
    if (unsettled) {
        const title = isAboveZero(amounts.dueNow)
            ? 'Your payment is being confirmed'
            : 'We did not hear back';
        return (
            <Notice
                tone="pending"
                icon="time-outline"
                title={title}
                message="Retry to finish. You will not be booked or charged twice."
            />
        );
    }
    // Until the offer has reloaded, only the server's own message has the new total.
    if (problem?.code === 'total_changed' && !isSame(problem.amounts, amounts)) {
        return (
            <Notice
                tone="danger"
                title="The price has changed"
                message={`The total is now ${showMoney(amounts.total, currency)}. Nothing was charged. Confirm again to accept it.`}
            />
        );
    }
    return problem && <Notice tone="danger" message={problem.message} />;
}

function Checkout({ offer }) {
    const navigation = useNavigation();
    const offline = useOffline();
    const user = useUser();
    const checkout = useCheckout(offer, ({ id }) => {
        notificationAsync();
        navigation.reset({
            index: 1,
            routes: [navigation.getState().routes[0], { name: 'Confirmation', params: { id } }],
        });
    });
    const { details, amounts, method } = checkout;
    const { currency } = offer;
    const paysNow = isAboveZero(amounts.dueNow);

    return (
        <Screen
            title="Checkout"
            subtitle="Check the details, then confirm"
            footer={
                <>
                    <Outcome checkout={checkout} currency={currency} />
                    <AmountBar
                        label={paysNow ? 'Amount due now' : 'Total'}
                        amount={showMoney(paysNow ? amounts.dueNow : amounts.total, currency)}
                    >
                        <Button
                            title={checkout.unsettled ? 'Retry' : 'Confirm'}
                            iconAfter="lock-closed"
                            fill
                            busy={checkout.busy}
                            disabled={offline}
                            onPress={user ? checkout.confirm : () => navigation.navigate('SignIn')}
                        />
                    </AmountBar>
                </>
            }
        >
            <Card>
                <PictureHeading imageUrl={offer.imageUrl} title={offer.title}>
                    <VerifiedBadge vendor={offer.vendor} explains />
                    {details.people ? (
                        <IconLine icon="calendar-outline">
                            {showFullDay(details.date)} · {showSlotTime(details, offer.cityName)}
                        </IconLine>
                    ) : (
                        <IconLine icon="location-outline">
                            {details.recipient}, {details.address}
                        </IconLine>
                    )}
                </PictureHeading>
                <Divider dashed />
                <ReceiptTotal
                    {...amounts}
                    unitPrice={offer.price}
                    count={showCount(details)}
                    currency={currency}
                    delivered={offer.type === 'product'}
                />
                {method && (
                    <>
                        <Divider dashed />
                        <ReceiptLine
                            label="Amount due now"
                            amount={amounts.dueNow}
                            currency={currency}
                            weight="due"
                        />
                        {isAboveZero(amounts.dueInCash) && (
                            <ReceiptLine
                                label={`In cash ${cashMoment(details)}`}
                                amount={amounts.dueInCash}
                                currency={currency}
                            />
                        )}
                    </>
                )}
            </Card>
            <PaymentChoice offer={offer} checkout={checkout} />
            <IconLine icon="information-circle-outline">{cancelTerms(details)}</IconLine>
        </Screen>
    );
}

export function CheckoutScreen({ route }) {
    const navigation = useNavigation();
    const { id } = route.params;
    const offer = useOffer(id);

    if (!useDraft(id)?.details) {
        return (
            <Screen title="Checkout">
                <EmptyState
                    icon="bag-outline"
                    title="Nothing to check out yet"
                    message="Start from the offer."
                    action="See the offer"
                    onAction={() => navigation.replace('Offer', { id })}
                />
            </Screen>
        );
    }
    // An offer that goes in mid-payment must not take the outcome of that payment off the screen.
    return offer.data ? <Checkout offer={offer.data} /> : <LoadedScreen title="Checkout" query={offer} />;
}
