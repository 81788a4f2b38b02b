import { showMoney } from '../../utils/money';
import { Notice } from '../ui';

function whoCancelled({ cancelledBy, vendor }, side) {
    if (cancelledBy === side) return 'you';
    return { shopper: 'the shopper', vendor: vendor.name, townpick: 'Townpick' }[cancelledBy];
}

/** Who cancelled a booking and why, and where its refund stands, as `side` reads it. */
export function CancellationNotes({ booking, side }) {
    const { status, cancelledBy, cancelReason, refund, currency } = booking;
    if (status !== 'cancelled') return null;
    const reason = cancelledBy === 'townpick' ? 'The business had stopped taking bookings.' : cancelReason;
    return (
        <>
            <Notice
                tone="neutral"
                icon="close-circle-outline"
                title={`Cancelled by ${whoCancelled(booking, side)}`}
                message={reason}
            />
            {refund?.state === 'pending' && (
                <Notice
                    tone="pending"
                    icon="time-outline"
                    title={`A refund of ${showMoney(refund.amount, currency)} is on its way`}
                />
            )}
            {refund?.state === 'refunded' && (
                <Notice
                    tone="confirmed"
                    icon="checkmark-circle-outline"
                    title={`${showMoney(refund.amount, currency)} refunded`}
                />
            )}
        </>
    );
}
