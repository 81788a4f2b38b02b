import { countOf } from '@townpick/rules';
import { useState } from 'react';
import { useImpact, useVendorDecision } from '../../hooks/admin';
import { showMoney } from '../../utils/money';
import { ReasonSheet } from '../forms';
import { VendorLogo } from '../trust';
import { Button, CardsSkeleton, Icon, ListRow, Loaded, RadioCard, RowGroup, Stack, Tag, Text } from '../ui';

const showSums = (sums) =>
    sums.map(({ amount, currency }) => showMoney(amount, currency)).join(' + ') || 'Nothing';

const FATES = {
    hidden: { label: 'Will be hidden', tone: 'neutral' },
    cancelled: { label: 'Will be cancelled', tone: 'danger' },
    kept: { label: 'Will be kept', tone: 'confirmed' },
};

const Affected = ({ icon, count, noun, fate }) => (
    <ListRow
        start={<Icon name={icon} color="secondary" />}
        title={countOf(count, noun)}
        end={count > 0 && <Tag {...FATES[fate]} />}
    />
);

function Impact({ impact, cancelConfirmed, onChoose }) {
    const { liveOffers, pendingBookings, confirmedBookings, refundsForPending, refundsForAll } = impact;
    return (
        <Stack gap={8}>
            <Text variant="eyebrow" color="brand">
                What it affects
            </Text>
            <RowGroup>
                <Affected icon="pricetag-outline" count={liveOffers} noun="live offer" fate="hidden" />
                <Affected
                    icon="time-outline"
                    count={pendingBookings}
                    noun="pending booking"
                    fate="cancelled"
                />
                <Affected
                    icon="calendar-outline"
                    count={confirmedBookings}
                    noun="confirmed booking"
                    fate={cancelConfirmed ? 'cancelled' : 'kept'}
                />
                <ListRow
                    title="Amount to refund"
                    end={
                        <Text variant="price">
                            {showSums(cancelConfirmed ? refundsForAll : refundsForPending)}
                        </Text>
                    }
                />
            </RowGroup>
            <Stack gap={8} role="radiogroup" aria-label="Confirmed bookings">
                <RadioCard
                    title="Keep confirmed bookings"
                    detail="The vendor still has to honour them"
                    selected={!cancelConfirmed}
                    onPress={() => onChoose(false)}
                />
                <RadioCard
                    title="Cancel them too"
                    detail={`For fraud or safety. To refund in all: ${showSums(refundsForAll)}`}
                    selected={cancelConfirmed}
                    onPress={() => onChoose(true)}
                />
            </Stack>
        </Stack>
    );
}

function SuspendSheet({ vendor, onClose }) {
    const impact = useImpact(vendor.id);
    const suspend = useVendorDecision(vendor.id, 'suspend');
    const [cancelConfirmed, setCancelConfirmed] = useState(false);
    const sheet = {
        title: 'Suspend this vendor?',
        subtitle: vendor.name,
        start: <VendorLogo vendor={vendor} />,
        onClose,
    };
    return (
        <ReasonSheet
            {...sheet}
            readBy="the vendor"
            action="Suspend vendor"
            disabled={!impact.data}
            onSubmit={(reason) => suspend.run({ reason, cancelConfirmed })}
        >
            <Loaded query={impact} skeleton={<CardsSkeleton count={4} pictureSize={40} />}>
                {(data) => (
                    <Impact impact={data} cancelConfirmed={cancelConfirmed} onChoose={setCancelConfirmed} />
                )}
            </Loaded>
        </ReasonSheet>
    );
}

export function SuspendButton({ vendor, ...button }) {
    const [open, setOpen] = useState(false);
    if (vendor.status === 'suspended') return null;
    return (
        <>
            <Button
                title="Suspend"
                label={`Suspend: ${vendor.name}`}
                icon="ban"
                variant="softDanger"
                fill
                onPress={() => setOpen(true)}
                {...button}
            />
            {open && <SuspendSheet vendor={vendor} onClose={() => setOpen(false)} />}
        </>
    );
}
