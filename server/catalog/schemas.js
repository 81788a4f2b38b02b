import { LIMITS, OFFER_TYPES, PAYMENT_METHODS } from '@townpick/rules';
import { z } from 'zod';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { daysBetween } from './schedule.js';

export const locationQuery = z.object({ cityId: input.id.optional() });

export const feedQuery = locationQuery.extend({
    viewed: input.commaList(input.id, LIMITS.viewedOffers).default([]),
});

export const positionQuery = z.object({
    lat: input.queryNumber(input.latitude),
    lng: input.queryNumber(input.longitude),
});

export const dayRange = z
    .object({ from: input.day, to: input.day })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot be before the first.' })
    .refine(({ from, to }) => daysBetween(from, to) < LIMITS.availabilityDays, {
        path: ['to'],
        error: `Ask for at most ${LIMITS.availabilityDays} days.`,
    });

export const city = z.object({
    id: output.id,
    parentId: output.id.nullable(),
    name: z.string(),
    area: z.string().nullable(),
    label: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    currency: z.string(),
});

export const nearestCity = city.extend({ distanceKm: z.number() });

export const category = z.object({ id: output.id, name: z.string(), icon: z.string(), sort: z.number() });

export const banner = z.object({
    id: output.id,
    imageUrl: output.url,
    headline: z.string(),
    offerId: output.id.nullable(),
    offer: z
        .object({ title: z.string(), vendorName: z.string(), price: output.amount, currency: z.string() })
        .nullable(),
    cityId: output.id.nullable(),
    active: z.boolean(),
    sort: z.number(),
});

export const namedVendor = z.object({ id: output.id, name: z.string(), verified: z.boolean() });

export const card = z.object({
    id: output.id,
    type: z.enum(OFFER_TYPES),
    title: z.string(),
    imageUrl: output.url.nullable(),
    price: output.amount,
    oldPrice: output.amount.nullable(),
    currency: z.string(),
    expiresAt: output.instant,
    expired: z.boolean(),
    soldOut: z.boolean(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    categoryId: output.id,
    cityId: output.id,
    vendorId: output.id,
    vendor: namedVendor,
});

export const feed = z.object({
    banners: z.array(banner),
    categories: z.array(category),
    picks: z.array(card),
    new: z.array(card),
    popular: z.array(card),
    discover: z.array(card),
});

const weeklySlot = z.object({
    weekday: z.number(),
    start: output.time,
    end: output.time,
    capacity: z.number(),
});

/** What an offer's public page and its editor both hold. */
export const offerTerms = z.object({
    status: z.enum(['draft', 'published', 'archived']),
    description: z.string(),
    media: z.array(output.mediaItem),
    timeZone: z.string(),
    deliveryFee: output.amount,
    paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    partialPercent: z.number().nullable(),
    stock: z.number().nullable(),
    maxPeople: z.number().nullable(),
    slots: z.array(weeklySlot),
    firstDay: output.day.nullable(),
    closedDates: z.array(output.day),
    bookingCount: z.number(),
    createdAt: output.instant,
    publishedAt: output.instant.nullable(),
});

export const offer = card.extend({
    ...offerTerms.shape,
    categoryName: z.string(),
    cityName: z.string(),
    availablePaymentMethods: z.array(z.enum(PAYMENT_METHODS)),
    pickNote: z.string().nullable(),
    vendor: namedVendor.extend({ logoUrl: output.url.nullable(), address: z.string().nullable() }),
});

export const slot = z.object({
    date: output.day,
    time: output.time,
    endTime: output.time,
    startsAt: output.instant,
    endsAt: output.instant,
    remaining: z.number(),
});
