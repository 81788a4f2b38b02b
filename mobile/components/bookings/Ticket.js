import { View } from 'react-native';
import { BOOKING_STATUS_TAGS } from '../../constants/labels';
import { colors } from '../../constants/theme';
import { showCount, showSlotTime } from '../../utils/bookings';
import { showFullDay } from '../../utils/dates';
import { PictureHeading, VerifiedBadge } from '../trust';
import { Divider, Fact, Row, Stack, Tag, Text } from '../ui';
import { styles } from './styles/Ticket.styles';

const factsOf = (booking) =>
    booking.kind === 'order'
        ? { Placed: showFullDay(booking.createdAt), Quantity: showCount(booking) }
        : {
              Date: showFullDay(booking.date),
              'Time and people': `${showSlotTime(booking, booking.offerCityName)} · ${showCount(booking)}`,
          };

/** What a shopper shows at the door. `ground` is the colour behind it, which its notches take. */
export const Ticket = ({ booking, moreFacts, ground = 'page' }) => (
    <View style={styles.ticket}>
        <Stack gap={14} style={styles.part}>
            <PictureHeading imageUrl={booking.imageUrl} size={56} title={booking.title}>
                <VerifiedBadge vendor={booking.vendor} explains />
            </PictureHeading>
            <Divider />
            <Row wrap top gap={12}>
                {Object.entries({ ...factsOf(booking), ...moreFacts }).map(([label, value]) => (
                    <Fact key={label} label={label} style={styles.fact}>
                        {value}
                    </Fact>
                ))}
            </Row>
        </Stack>
        <View style={styles.tearLine}>
            <Divider dashed />
            <View style={[styles.notch, styles.leftNotch, { backgroundColor: colors[ground] }]} />
            <View style={[styles.notch, styles.rightNotch, { backgroundColor: colors[ground] }]} />
        </View>
        <Stack center gap={4} style={styles.part}>
            <Text variant="eyebrow" color="secondary">
                Booking reference
            </Text>
            <Text variant="reference" selectable>
                {booking.reference}
            </Text>
            <Tag {...BOOKING_STATUS_TAGS[booking.status]} />
        </Stack>
    </View>
);
