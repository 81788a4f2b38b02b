import { useNavigation } from '@react-navigation/native';
import { CancellationNotes, ReceiptLine, ReceiptTotal, Ticket } from '../../components/bookings';
import { RateOffer } from '../../components/reviews';
import {
    Button,
    Card,
    Divider,
    IconLine,
    ListRow,
    LoadedScreen,
    RowGroup,
    Screen,
} from '../../components/ui';
import { useAddToCalendar, useBooking, useBookingMove } from '../../hooks/bookings';
import { useOffline } from '../../stores/connection';
import { askFirst } from '../../stores/overlays';
import { cancelTerms, cashMoment, isAboveZero, showCount } from '../../utils/bookings';
import { callPhone } from '../../utils/links';
import { showMoney } from '../../utils/money';

function CancelBooking({ booking, offline }) {
    const move = useBookingMove(booking.id);
    const { kind, amountPaid, currency, blocked } = booking;

    async function askAndCancel() {
        const message = isAboveZero(amountPaid)
            ? `The ${showMoney(amountPaid, currency)} you paid online is refunded in full.`
            : 'You have not been charged.';
        if (await askFirst({ title: `Cancel this ${kind}?`, message, yes: 'Yes, cancel it', no: 'Keep it' }))
            move.start({ action: 'cancel' });
    }

    return (
        <>
            <IconLine icon="information-circle-outline">{blocked.cancel ?? cancelTerms(booking)}</IconLine>
            <Button
                title={`Cancel ${kind}`}
                variant="softDanger"
                busy={move.busy}
                disabled={offline || Boolean(blocked.cancel)}
                onPress={askAndCancel}
            />
        </>
    );
}

function Booking({ booking }) {
    const navigation = useNavigation();
    const offline = useOffline();
    const addToCalendar = useAddToCalendar();
    const { vendor, currency, actions } = booking;
    const isOrder = booking.kind === 'order';
    const isOpen = actions.includes('cancel') || 'cancel' in booking.blocked;
    const footer = isOpen ? (
        <CancelBooking booking={booking} offline={offline} />
    ) : (
        actions.includes('rate') && <RateOffer booking={booking} disabled={offline} />
    );

    return (
        <Screen title={isOrder ? 'Your order' : 'Your reservation'} subtitle={vendor.name} footer={footer}>
            <CancellationNotes booking={booking} side="shopper" />
            <Ticket booking={booking} />
            <Card>
                <ReceiptTotal {...booking} count={showCount(booking)} delivered={isOrder} />
                <Divider dashed />
                <ReceiptLine label="Paid online" amount={booking.amountPaid} currency={currency} />
                {booking.status !== 'cancelled' && (
                    <ReceiptLine
                        label={`In cash ${cashMoment(booking)}`}
                        amount={booking.dueInCash}
                        currency={currency}
                    />
                )}
            </Card>
            <RowGroup>
                {isOrder && (
                    <ListRow
                        icon="cube-outline"
                        title={`Delivery to ${booking.recipient}`}
                        detail={`${booking.address}, ${booking.cityName}\n${booking.phone}`}
                    />
                )}
                {booking.note && (
                    <ListRow icon="chatbubble-outline" title="Your note" detail={booking.note} />
                )}
                {!isOrder && isOpen && (
                    <ListRow
                        icon="calendar-outline"
                        title="Add to calendar"
                        onPress={() => addToCalendar(booking)}
                    />
                )}
                <ListRow
                    icon="storefront-outline"
                    title={vendor.name}
                    detail={vendor.address}
                    onPress={() => navigation.push('VendorPage', { id: vendor.id })}
                />
                {vendor.phone && (
                    <ListRow
                        icon="call-outline"
                        title="Call them"
                        detail={vendor.phone}
                        onPress={() => callPhone(vendor.phone)}
                    />
                )}
                <ListRow
                    icon="pricetag-outline"
                    title="See the offer"
                    onPress={() => navigation.push('Offer', { id: booking.offerId })}
                />
            </RowGroup>
        </Screen>
    );
}

export const BookingScreen = ({ route }) => (
    <LoadedScreen title="Your booking" query={useBooking(route.params.id)}>
        {(booking) => <Booking booking={booking} />}
    </LoadedScreen>
);
