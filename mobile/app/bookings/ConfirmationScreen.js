import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Ticket } from '../../components/bookings';
import { Button, IconBadge, LoadedScreen, Stack, Text, useBottomPadding } from '../../components/ui';
import { gradients } from '../../constants/theme';
import { useAddToCalendar, useBooking, useMyBookings } from '../../hooks/bookings';
import { cancelTerms, cashMoment } from '../../utils/bookings';
import { showMoney } from '../../utils/money';
import { styles } from './styles/ConfirmationScreen.styles';

function Confirmation({ booking }) {
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const addToCalendar = useAddToCalendar();
    const isOrder = booking.kind === 'order';
    const payments = {
        'Paid online': showMoney(booking.amountPaid, booking.currency),
        [`In cash ${cashMoment(booking)}`]: showMoney(booking.dueInCash, booking.currency),
    };

    return (
        <LinearGradient {...gradients.celebration} style={[styles.page, { paddingTop: top }]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                <Stack center gap={6}>
                    <View style={styles.halo}>
                        <IconBadge name="checkmark" size={60} />
                    </View>
                    <Text variant="display" color="white" role="heading">
                        {isOrder ? 'Order sent' : 'Booking sent'}
                    </Text>
                    <Text color="white" center>
                        {booking.status === 'pending' && `${booking.vendor.name} still needs to confirm. `}
                        Follow its status in My bookings.
                    </Text>
                </Stack>
                <Ticket booking={booking} moreFacts={payments} ground="brand" />
                <Text variant="caption" color="white" center>
                    {cancelTerms(booking)}
                </Text>
            </ScrollView>
            <Stack style={[styles.actions, useBottomPadding()]}>
                <Button
                    title="Go to My bookings"
                    variant="light"
                    onPress={() =>
                        navigation.popTo('Tabs', { screen: 'MyBookings', params: { segment: 'upcoming' } })
                    }
                />
                {!isOrder && (
                    <Button
                        title="Add to calendar"
                        icon="calendar-outline"
                        variant="outlineLight"
                        onPress={() => addToCalendar(booking)}
                    />
                )}
            </Stack>
        </LinearGradient>
    );
}

export function ConfirmationScreen({ route }) {
    // Loading the list now puts the new booking on the device, in case there is no signal on the day.
    useMyBookings('upcoming');
    return (
        <LoadedScreen title="Booking sent" query={useBooking(route.params.id)}>
            {(booking) => <Confirmation booking={booking} />}
        </LoadedScreen>
    );
}
