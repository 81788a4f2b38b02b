import { toDecimal } from '@townpick/rules';
import { DateTime } from 'luxon';
import { enqueue } from '../jobs/queue.js';
import { mailUser } from '../mail/mailUser.js';
import { readBooking } from './reading.js';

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
    const day = DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('cccc d MMMM yyyy');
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

/** Each side has a job of its own, so that retrying one mail never repeats the other. */
export async function queueBookingNews(tx, bookingId, event, sides) {
    for (const side of sides) await enqueue(tx, 'mailBookingNews', { bookingId, event, side });
}

export async function mailBookingNews(context, { bookingId, event, side }) {
    const booking = await readBooking(context.db, bookingId);
    const [headline, ...paragraphs] = NEWS[event][side](booking);
    await mailUser(context, side === 'shopper' ? booking.userId : booking.vendorOwnerId, {
        subject: `${headline}: ${booking.title}`,
        paragraphs,
        facts: {
            Offer: booking.title,
            Reference: booking.reference,
            Shopper: side === 'vendor' && booking.shopperName,
            ...(booking.kind === 'reservation' ? slotFacts(booking) : deliveryFacts(booking)),
            ...(event === 'cancelled' ? { Reason: booking.cancelReason } : moneyFacts(booking)),
        },
    });
}
