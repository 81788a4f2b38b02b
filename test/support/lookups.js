import { ok } from './client.js';
import { dayIn } from './time.js';

export const idsOf = (things) => things.map(({ id }) => id);

export const titlesOf = (things) => things.map(({ title }) => title);

export const stockOf = async (client, offer) => (await ok(client.get(`/offers/${offer.id}`))).stock;

export const slotsOf = async (client, offer, from, to = from) =>
    (await ok(client.get(`/offers/${offer.id}/availability?from=${from}&to=${to}`))).items;

/** The places left in the slot that `checkoutBody` chooses. */
export const placesLeft = async (client, offer) => (await slotsOf(client, offer, dayIn(7)))[0].remaining;

/** Every item of a list, read page by page. */
export async function everyItem(client, path, query = {}) {
    const { items, nextCursor } = await ok(client.get(`${path}?${new URLSearchParams(query)}`));
    return nextCursor
        ? [...items, ...(await everyItem(client, path, { ...query, cursor: nextCursor }))]
        : items;
}

export const upcomingOf = (shopper) => everyItem(shopper, '/bookings', { segment: 'upcoming' });
