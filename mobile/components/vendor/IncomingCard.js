import { useBookingMove } from '../../hooks/bookings';
import { useOffline } from '../../stores/connection';
import { askFirst } from '../../stores/overlays';
import { isAboveZero } from '../../utils/bookings';
import { callPhone } from '../../utils/links';
import { showMoney } from '../../utils/money';
import { BookingSummary, CancellationNotes, ReceiptLine } from '../bookings';
import { ReasonButton } from '../forms';
import { Button, IconButton, IconLine, Notice, Row, Stack, Text } from '../ui';

const ONWARD_MOVES = { confirm: 'Confirm', deliver: 'Mark delivered', complete: 'Complete' };

// These take Confirm's place on the card and cannot be undone, so a stray second tap must not make them.
const QUESTIONS = {
    deliver: {
        title: 'Has it been delivered?',
        message: 'It can no longer be cancelled after this.',
        yes: 'Yes, delivered',
    },
    complete: {
        title: 'Is it all done?',
        message: 'This closes the booking, and the shopper can rate it.',
        yes: 'Yes, complete it',
    },
};

function Moves({ booking }) {
    const { id, kind, actions, blocked, amountPaid, currency } = booking;
    const offline = useOffline();
    const move = useBookingMove(id);
    const onward = Object.keys(ONWARD_MOVES).find((action) => actions.includes(action) || blocked[action]);
    if (!onward) return null;

    async function moveOn() {
        const question = QUESTIONS[onward];
        if (!question || (await askFirst({ ...question, harmless: true }))) move.start({ action: onward });
    }

    const cancellation = {
        title: `Cancel this ${kind}?`,
        subtitle: booking.title,
        message: isAboveZero(amountPaid)
            ? `The shopper gets ${showMoney(amountPaid, currency)} back.`
            : undefined,
        readBy: 'the shopper',
        action: `Cancel ${kind}`,
        onSubmit: (reason) => move.run({ action: 'cancel', reason }),
    };
    return (
        <>
            {blocked[onward] && <IconLine icon="information-circle-outline">{blocked[onward]}</IconLine>}
            <Row>
                {actions.includes('cancel') && (
                    <ReasonButton title="Cancel" compact fill disabled={offline} sheet={cancellation} />
                )}
                <Button
                    title={ONWARD_MOVES[onward]}
                    compact
                    fill
                    busy={move.busy}
                    disabled={offline || Boolean(blocked[onward])}
                    onPress={moveOn}
                />
            </Row>
        </>
    );
}

export function IncomingCard({ booking }) {
    const { shopper, status, currency } = booking;
    const isOver = status === 'cancelled' || status === 'completed';
    return (
        <BookingSummary
            booking={booking}
            role="group"
            aria-label={booking.reference}
            byline={<Text variant="smallReference">{booking.reference}</Text>}
        >
            <Row>
                <Stack gap={3} fill>
                    <Text variant="strong">{shopper?.name ?? 'Deleted account'}</Text>
                    {booking.note && <IconLine icon="chatbubble-outline">{booking.note}</IconLine>}
                    {booking.address && (
                        <IconLine icon="location-outline">
                            {booking.recipient}, {booking.address}, {booking.cityName}
                        </IconLine>
                    )}
                    {shopper && <IconLine icon="call-outline">{shopper.phone ?? 'No phone given'}</IconLine>}
                </Stack>
                {shopper?.phone && (
                    <IconButton
                        icon="call"
                        label={`Call ${shopper.name}`}
                        variant="soft"
                        onPress={() => callPhone(shopper.phone)}
                    />
                )}
            </Row>
            {booking.deliveredElsewhere && !isOver && (
                <Notice
                    tone="pending"
                    message={`This goes to ${booking.cityName}, outside ${booking.offerCityName}.`}
                />
            )}
            <CancellationNotes booking={booking} side="vendor" />
            {status !== 'cancelled' && (
                <Stack gap={0}>
                    {isAboveZero(booking.amountPaid) && (
                        <ReceiptLine label="Paid online" amount={booking.amountPaid} currency={currency} />
                    )}
                    <ReceiptLine
                        label={isOver ? 'In cash' : 'Cash to collect'}
                        amount={booking.dueInCash}
                        currency={currency}
                        weight="total"
                    />
                </Stack>
            )}
            {/* The list reuses a card for other bookings, and a move under way must not follow it. */}
            <Moves key={booking.id} booking={booking} />
        </BookingSummary>
    );
}
