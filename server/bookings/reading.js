import { bookingOptions, toDecimal } from '@townpick/rules';
import { mapPage, pageOf } from '../db/page.js';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { cardUrl } from '../media/urls.js';

/** The bookings `b`, with what their screens and mails show of the people and places in them. */
export const BOOKING_ROWS = sql`
    SELECT b.*, u.full_name AS shopper_name, u.phone AS shopper_phone,
        v.owner_id AS vendor_owner_id, v.verified AS vendor_verified, v.status = 'suspended' AS vendor_suspended,
        v.address AS vendor_address, v.phone AS vendor_phone,
        place.label AS offer_city_name, place.time_zone, destination.label AS city_name,
        coalesce(destination.whole_city_id <> place.whole_city_id, false) AS delivered_elsewhere,
        p.payment_ref, p.state AS payment_state
    FROM bookings b
    JOIN vendors v ON v.id = b.vendor_id
    JOIN cities place ON place.id = b.offer_city_id
    LEFT JOIN cities destination ON destination.id = b.city_id
    LEFT JOIN users u ON u.id = b.user_id
    LEFT JOIN payments p ON p.id = b.payment_id`;

const REFUND_STATES = { refunding: 'pending', refunded: 'refunded' };

export function presentBooking(settings, booking, side) {
    const decimal = (amount) => toDecimal(amount, booking.currency);
    const refundState = REFUND_STATES[booking.paymentState];
    const { actions, blocked } = bookingOptions(booking, side, Date.now());
    return {
        actions,
        blocked,
        imageUrl: cardUrl(settings, booking.imagePath),
        people: booking.kind === 'reservation' ? booking.units : null,
        quantity: booking.kind === 'order' ? booking.units : null,
        line: decimal(booking.total - booking.deliveryFee),
        dueInCash: decimal(booking.total - booking.amountPaid),
        refund: refundState ? { state: refundState, amount: decimal(booking.amountPaid) } : null,
        shopper: booking.userId && {
            name: booking.shopperName,
            phone: booking.phone ?? booking.shopperPhone,
        },
        vendor: {
            id: booking.vendorId,
            name: booking.vendorName,
            verified: booking.vendorVerified && !booking.vendorSuspended,
            address: booking.vendorAddress,
            phone: booking.vendorPhone,
        },
        // Adding keys after a leading spread is over ten times slower in V8, so the row comes after them.
        ...booking,
        unitPrice: decimal(booking.unitPrice),
        deliveryFee: decimal(booking.deliveryFee),
        total: decimal(booking.total),
        amountPaid: decimal(booking.amountPaid),
        paymentRef: side === 'shopper' ? booking.paymentRef : null,
    };
}

export const readBooking = (db, bookingId) => db.oneWide(sql`${BOOKING_ROWS} WHERE b.id = ${bookingId}`);

/** The user's side of a booking. To anyone else, it does not exist. */
export function sideOf(user, booking) {
    if (booking && booking.userId === user.id) return 'shopper';
    if (booking && booking.vendorId === user.vendorId) return 'vendor';
    throw notFound('We could not find that booking.');
}

export async function getBooking({ db, settings }, user, bookingId) {
    const booking = await readBooking(db, bookingId);
    return presentBooking(settings, booking, sideOf(user, booking));
}

const IS_UPCOMING = sql`(b.status IN ('pending', 'confirmed') AND (b.kind = 'order' OR b.ends_at > now()))`;

export async function listMyBookings({ db, settings }, user, { segment, ...paging }) {
    const past = segment === 'past';
    const rows = sql`${BOOKING_ROWS} WHERE b.user_id = ${user.id} AND ${past ? sql`NOT ${IS_UPCOMING}` : IS_UPCOMING}`;
    const page = await pageOf(
        db,
        rows,
        { by: ['happens_at', 'id'], descending: past, counted: !past },
        paging,
    );
    return mapPage(page, (booking) => presentBooking(settings, booking, 'shopper'));
}
