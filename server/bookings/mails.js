import { toDecimal, WEEKDAYS } from '@townpick/rules';
import { sql } from '../db/sql.js';
import { enqueue } from '../jobs/queue.js';
import { letter } from '../mail/letter.js';
import { BOOKING_ROWS } from './reading.js';

const READERS = { shopper: sql`b.user_id`, vendor: sql`b.vendor_owner_id` };
const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

const money = (amount, { currency }) => `${toDecimal(amount, currency)} ${currency}`;

const refundNote = (booking) =>
    booking.amountPaid > 0
        ? `The ${money(booking.amountPaid, booking)} paid online is being refunded.`
        : 'Nothing was charged.';

// For each event and side: the start of the subject, then the paragraphs.
const NEWS = {
    pending: {
        shopper: ({ kind, vendorName }) => [
            `Your ${kind} was sent`,
            `${vendorName} still needs to confirm. We will tell you when they do.`,
        ],
        vendor: ({ kind }) => [`New ${kind}`, 'Confirm or cancel it under Incoming, in your Vendor area.'],
    },
    confirmed: {
        shopper: ({ kind, vendorName }) => [
            `Your ${kind} is confirmed`,
            `${vendorName} has confirmed your ${kind}.`,
        ],
    },
    delivered: {
        shopper: ({ vendorName }) => [
            'Your order was delivered',
            `${vendorName} has marked your order as delivered.`,
        ],
    },
    vendorSuspended: {
        shopper: ({ kind, vendorName }) => [
            `Your ${kind} still stands`,
            `${vendorName} is not taking new bookings right now. Your ${kind} stands.`,
            'If you would rather not keep it, cancel it in My bookings. Anything paid online is refunded.',
        ],
    },
    cancelled: {
        shopper: (booking) => [
            `Your ${booking.kind} was cancelled`,
            booking.cancelledBy === 'vendor'
                ? `${booking.vendorName} has cancelled your ${booking.kind}.`
                : `${booking.vendorName} is not taking bookings right now, so we have cancelled your ${booking.kind}.`,
            refundNote(booking),
        ],
        vendor: (booking) => [
            'A booking was cancelled',
            `The shopper has cancelled this ${booking.kind}.`,
            refundNote(booking),
        ],
    },
};

function slotFacts({ date, time, endTime, offerCityName, units, vendorAddress, note }) {
    const day = `${WEEKDAYS[new Date(date).getUTCDay()]} ${LONG_DATE.format(new Date(date))}`;
    return {
        When: `${day}, ${time}–${endTime} in ${offerCityName}`,
        Where: vendorAddress,
        People: units,
        Note: note,
    };
}

const deliveryFacts = ({ units, recipient, address, cityName, phone }) => ({
    Quantity: units,
    'Deliver to': address && `${recipient}, ${address}, ${cityName}`,
    Phone: phone,
});

const moneyFacts = (booking) => ({
    Total: money(booking.total, booking),
    'Paid online': booking.amountPaid > 0 && money(booking.amountPaid, booking),
    'In cash': booking.total > booking.amountPaid && money(booking.total - booking.amountPaid, booking),
});

export const queueBookingNews = (tx, bookingId, event, sides) =>
    enqueue(
        tx,
        'mailBookingNews',
        sides.map((side) => ({ bookingId, event, side })),
    );

export async function mailBookingNews({ db, mail }, { bookingId, event, side }) {
    const booking = await db.oneWide(sql`
        SELECT b.kind, b.title, b.reference, b.units, b.vendor_name, b.vendor_address, b.shopper_name,
            b.date, b.time, b.end_time, b.offer_city_name, b.note, b.recipient, b.address, b.city_name, b.phone,
            b.total, b.amount_paid, b.currency, b.cancelled_by, b.cancel_reason, reader.email
        FROM (${BOOKING_ROWS}) b JOIN users reader ON reader.id = ${READERS[side]}
        WHERE b.id = ${bookingId}`);
    // The reader may have deleted their account since.
    if (!booking) return;
    const [headline, ...paragraphs] = NEWS[event][side](booking);
    await mail.send(
        letter({
            to: booking.email,
            subject: `${headline}: ${booking.title}`,
            paragraphs,
            facts: {
                Offer: booking.title,
                Reference: booking.reference,
                Shopper: side === 'vendor' && booking.shopperName,
                ...(booking.kind === 'reservation' ? slotFacts(booking) : deliveryFacts(booking)),
                ...(event === 'cancelled' ? { Reason: booking.cancelReason } : moneyFacts(booking)),
            },
        }),
    );
}
