import { useState } from 'react';
import { EmptyState, PagedList, Screen, SearchBox, Section } from '../../components/ui';
import { IncomingCard } from '../../components/vendor';
import { useSettled } from '../../hooks/useSettled';
import { useIncoming } from '../../hooks/vendor';
import { localDay, showDay } from '../../utils/dates';

function groupOf({ status, date, createdAt }) {
    if (status === 'pending') return 'Waiting for your answer';
    if (status === 'completed' || status === 'cancelled') return 'Finished';
    const day = date ?? localDay(createdAt);
    return day === localDay() ? 'Today' : showDay(day);
}

function renderBooking(booking, previous) {
    const card = <IncomingCard booking={booking} />;
    const group = groupOf(booking);
    return previous && groupOf(previous) === group ? card : <Section title={group}>{card}</Section>;
}

export function IncomingScreen() {
    const [typed, setTyped] = useState('');
    const reference = useSettled(typed).trim();
    return (
        <Screen title="Incoming" subtitle="Reservations and orders" scroll={false}>
            <PagedList
                query={useIncoming(reference)}
                header={<SearchBox label="Find by reference" value={typed} onChange={setTyped} />}
                renderItem={renderBooking}
                empty={
                    reference ? (
                        <EmptyState
                            icon="search-outline"
                            title="No booking has that reference"
                            action="Show all"
                            onAction={() => setTyped('')}
                        />
                    ) : (
                        <EmptyState
                            icon="file-tray-outline"
                            title="Nothing yet"
                            message="Bookings of your live offers arrive here, and by e-mail."
                        />
                    )
                }
            />
        </Screen>
    );
}
