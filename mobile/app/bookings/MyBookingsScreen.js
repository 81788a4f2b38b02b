import { useNavigation } from '@react-navigation/native';
import { BookingCard } from '../../components/bookings';
import { EmptyState, PagedList, Screen, Segments, showTotal } from '../../components/ui';
import { useMyBookings } from '../../hooks/bookings';
import { useUser } from '../../stores/session';

const NOTHING_YET = {
    upcoming: { title: 'Nothing coming up', message: 'What you book or order will be here.' },
    past: { title: 'No past bookings', message: 'Finished and cancelled bookings will be here.' },
};

function Bookings({ segment }) {
    const navigation = useNavigation();
    // Both are loaded, so that both are on the device when the signal goes.
    const lists = { upcoming: useMyBookings('upcoming'), past: useMyBookings('past') };
    const options = [
        {
            value: 'upcoming',
            label: 'Upcoming',
            count: lists.upcoming.data && showTotal(lists.upcoming.data),
        },
        { value: 'past', label: 'Past' },
    ];
    return (
        <PagedList
            query={lists[segment]}
            header={
                <Segments
                    options={options}
                    value={segment}
                    onChange={(chosen) => navigation.setParams({ segment: chosen })}
                />
            }
            renderItem={(booking) => <BookingCard booking={booking} />}
            empty={
                <EmptyState
                    icon="calendar-outline"
                    {...NOTHING_YET[segment]}
                    action="Find a deal"
                    onAction={() => navigation.navigate('Home')}
                />
            }
        />
    );
}

export function MyBookingsScreen({ route }) {
    const navigation = useNavigation();
    return (
        <Screen title="My bookings" subtitle="Your reservations and orders" back={false} scroll={false}>
            {useUser() ? (
                <Bookings segment={route.params?.segment === 'past' ? 'past' : 'upcoming'} />
            ) : (
                <EmptyState
                    icon="ticket-outline"
                    title="Your bookings, in one place"
                    message="Sign in to book, order and follow what you have coming up."
                    action="Sign in"
                    onAction={() => navigation.navigate('SignIn')}
                />
            )}
        </Screen>
    );
}
