import { randomUUID } from 'node:crypto';
import { quote, toDecimal } from '@townpick/rules';
import { sql } from '@townpick/server/db/sql.js';
import { ok } from './client.js';
import { dayIn, instantIn } from './time.js';

/** What the app would send for `count` people or items of an offer's row. Other fields override it. */
export function checkoutBody(offer, { count = 1, paymentMethod = 'cash', ...fields } = {}) {
    const { total, dueNow } = quote(offer, count, paymentMethod);
    const details =
        offer.type === 'service'
            ? { date: dayIn(7), time: offer.slots[0].start, people: count }
            : {
                  quantity: count,
                  recipient: 'Ana Ribeiro',
                  phone: '+351 912 345 678',
                  address: 'Rua das Flores 8',
                  cityId: offer.cityId,
              };
    return {
        offerId: offer.id,
        paymentMethod,
        total: toDecimal(total, offer.currency),
        amountDue: toDecimal(dueNow, offer.currency),
        paymentRef: dueNow > 0 ? `test-${randomUUID()}` : undefined,
        ...details,
        ...fields,
    };
}

export const sendCheckout = (shopper, body, key = randomUUID()) =>
    shopper.post('/bookings', body, { 'idempotency-key': key });

export const book = (shopper, offer, choices) => sendCheckout(shopper, checkoutBody(offer, choices));

/** Makes moves on a booking in turn, each of which must succeed, and gives it as it then stands. */
export async function moveThrough(client, booking, ...actions) {
    let moved = booking;
    for (const action of actions) moved = await ok(client.post(`/bookings/${booking.id}/${action}`));
    return moved;
}

/** Stands in for time passing: the reservation now starts that many hours from now, and lasts one. */
export const startInHours = (db, booking, hours) =>
    db.run(sql`
        UPDATE bookings SET starts_at = ${instantIn(hours / 24)}, ends_at = ${instantIn((hours + 1) / 24)}
        WHERE id = ${booking.id}`);
