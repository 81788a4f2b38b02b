import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { BOOKING_STATUS_TAGS } from '../../constants/labels';
import { colors, tones } from '../../constants/theme';
import { paymentSummary, showCount, showSlotTime } from '../../utils/bookings';
import { showDay, showTime } from '../../utils/dates';
import { showMoney } from '../../utils/money';
import { PictureHeading, VerifiedBadge } from '../trust';
import { Caption, Card, Icon, Row, Tag, Text } from '../ui';
import { styles } from './styles/BookingCard.styles';

const Detail = ({ icon, children }) => (
    <Row gap={6} style={styles.detail}>
        <Icon name={icon} size={16} color="brand" />
        <Text variant="label">{children}</Text>
    </Row>
);

/** What both sides see of a booking in a list. `byline` goes under the title. */
export function BookingSummary({ booking, byline, children, ...card }) {
    const status = BOOKING_STATUS_TAGS[booking.status];
    const isOrder = booking.kind === 'order';
    return (
        <Card style={styles.card} {...card}>
            <View
                style={[
                    styles.stripe,
                    { backgroundColor: booking.status === 'pending' ? colors.star : tones[status.tone].text },
                ]}
            />
            <PictureHeading
                imageUrl={booking.imageUrl}
                size={68}
                title={booking.title}
                above={
                    <Row spread wrap gap={2}>
                        <Text variant="eyebrow" color="secondary">
                            {booking.kind}
                        </Text>
                        <Tag {...status} />
                    </Row>
                }
            >
                {byline}
            </PictureHeading>
            <Row wrap style={styles.details}>
                <Detail icon="calendar-outline">
                    {isOrder
                        ? `Placed ${showDay(booking.createdAt)} · ${showTime(booking.createdAt)}`
                        : `${showDay(booking.date)} · ${showSlotTime(booking, booking.offerCityName)}`}
                </Detail>
                <Detail icon={isOrder ? 'cube-outline' : 'people-outline'}>{showCount(booking)}</Detail>
            </Row>
            {children}
        </Card>
    );
}

export function BookingCard({ booking }) {
    const navigation = useNavigation();
    return (
        <BookingSummary
            booking={booking}
            byline={<VerifiedBadge vendor={booking.vendor} />}
            onPress={() => navigation.navigate('Booking', { id: booking.id })}
        >
            <Row gap={6}>
                <Caption fill>{paymentSummary(booking)}</Caption>
                <Text variant="price">{showMoney(booking.total, booking.currency)}</Text>
                <Icon name="chevron-forward" color="secondary" />
            </Row>
        </BookingSummary>
    );
}
