import { randomUUID } from 'node:crypto';
import { quote, toDecimal } from '@townpick/rules';
import { checkOut } from '@townpick/server/bookings/checkout.js';
import { moveBooking } from '@townpick/server/bookings/moves.js';
import { slotsWithPlaces } from '@townpick/server/catalog/availability.js';
import { sql } from '@townpick/server/db/sql.js';
import { saveReview } from '@townpick/server/reviews/reviews.js';
import { COMMENTS } from './people.js';
import { dayIn, ownerOf } from './sampler.js';

const STARS = [5, 5, 4, 5, 5, 5, 4, 5, 3, 5, 4];

const commentsUsed = { 3: 0, 4: 0, 5: 0 };
const nextComment = (stars) => COMMENTS[stars][commentsUsed[stars]++ % COMMENTS[stars].length];

async function detailsFor(db, shopper, offer, { count, inDays, note }) {
    if (offer.type === 'product') {
        return {
            quantity: count,
            recipient: shopper.fullName,
            phone: shopper.phone,
            address: 'Rua do Sol 24, 2.º',
            cityId: offer.cityId,
        };
    }
    const slots = await slotsWithPlaces(db, offer, { from: dayIn(inDays), to: dayIn(inDays + 7) });
    const { date, time } = slots.find(({ remaining }) => remaining >= count);
    return { date, time, people: count, note };
}

async function book(
    context,
    shopper,
    offer,
    { count = 2, inDays = 1, paymentMethod = offer.paymentMethods[0], note },
) {
    const { total, dueNow } = quote(offer, count, paymentMethod);
    return checkOut(context, shopper, randomUUID(), {
        offerId: offer.id,
        paymentMethod,
        total: toDecimal(total, offer.currency),
        amountDue: toDecimal(dueNow, offer.currency),
        paymentRef: `test-${randomUUID()}`,
        ...(await detailsFor(context.db, shopper, offer, { count, inDays, note })),
    });
}

/** Books, and then moves the booking back by whole weeks, so that it keeps its weekday. */
async function bookInThePast(context, shopper, offer, weeksAgo) {
    const { id } = await book(context, shopper, offer, { count: offer.type === 'product' ? 1 : 2 });
    const earlier = sql`make_interval(weeks => ${weeksAgo})`;
    await context.db.run(sql`
        UPDATE bookings SET status = 'completed', created_at = created_at - ${earlier}, date = date - ${earlier},
            starts_at = starts_at - ${earlier}, ends_at = ends_at - ${earlier}
        WHERE id = ${id}`);
}

/** Completed bookings of every offer, most of them with a review. They leave today's stock as it is. */
export async function addPastTrade({ context }, customers) {
    const { db } = context;
    const offers = await db.all(sql`SELECT * FROM public_offers ORDER BY title`);
    for (const [place, offer] of offers.entries()) {
        await db.run(sql`UPDATE offers SET stock = NULL WHERE id = ${offer.id}`);
        for (let turn = place; turn < place + 3 + ((place * 5) % 11); turn++) {
            const customer = customers[turn % customers.length];
            await bookInThePast(context, customer, offer, 2 + (turn % 3));
            const stars = STARS[(turn + place) % STARS.length];
            if (turn % 6 > 0)
                await saveReview(db, customer.id, offer.id, {
                    stars,
                    comment: nextComment(stars),
                });
        }
        await db.run(sql`UPDATE offers SET stock = ${offer.stock} WHERE id = ${offer.id}`);
    }
    await db.run(sql`
        UPDATE reviews r SET created_at = b.happens_at + interval '1 day'
        FROM bookings b WHERE b.user_id = r.user_id AND b.offer_id = r.offer_id`);
}

/** What the sample shopper has coming up, and what the sample vendor has to answer. */
export async function addOpenTrade({ context, offerTitled }, shopper, customers) {
    async function place(buyer, title, { confirmed, ...choices }) {
        const offer = await offerTitled(title);
        const { id } = await book(context, buyer, offer, choices);
        if (confirmed) await moveBooking(context, ownerOf(offer), id, 'confirm');
    }

    await place(shopper, 'Spring bouquet', { count: 1, paymentMethod: 'online', confirmed: true });
    await place(shopper, 'Late-night jazz set', { count: 3, inDays: 3, confirmed: true });
    await place(shopper, 'Sunrise balloon flight', {
        inDays: 9,
        paymentMethod: 'partial',
        note: "It's our first flight, and a birthday surprise.",
    });
    await bookInThePast(context, shopper, await offerTitled('Ten-piece sushi tasting'), 2);

    await place(customers[0], 'Sunset kayak tour', {
        count: 4,
        inDays: 2,
        note: 'One of us is twelve. Is that all right?',
    });
    await place(customers[1], 'Sunset kayak tour', { confirmed: true });
    await place(customers[2], 'First climb on real rock', { inDays: 4, confirmed: true });
    await place(customers[3], 'Wood-fired pizza and a drink', { count: 4, paymentMethod: 'online' });
    await place(customers[4], 'Make your own pizza', { inDays: 3, paymentMethod: 'online', confirmed: true });
}
