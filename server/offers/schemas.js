import { LIMITS, OFFER_TYPES, PARTIAL_PERCENT, PAYMENT_METHODS, slotsProblem } from '@townpick/rules';
import { z } from 'zod';
import { offerTerms } from '../catalog/schemas.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { reviewState } from '../trust/submissionSchemas.js';

const slots = z
    .array(
        z.object({
            weekday: input.wholeNumber(0, 6),
            start: input.time,
            end: input.time,
            capacity: input.wholeNumber(1, LIMITS.stock),
        }),
    )
    .max(LIMITS.slots, `An offer can have at most ${LIMITS.slots} weekly slots.`)
    .refine((list) => !slotsProblem(list), { error: (issue) => slotsProblem(issue.input) });

export const offerEdits = z
    .object({
        type: z.enum(OFFER_TYPES, 'Choose a service or a product.').nullable(),
        title: input.clearableText(LIMITS.title),
        description: input.text(LIMITS.description),
        categoryId: input.id,
        cityId: input.id,
        media: input.gallery,
        price: input.amount.nullable(),
        oldPrice: input.amount.nullable(),
        deliveryFee: input.amount.nullable(),
        paymentMethods: z
            .array(z.enum(PAYMENT_METHODS))
            .max(10)
            .transform((chosen) => PAYMENT_METHODS.filter((method) => chosen.includes(method))),
        partialPercent: input.wholeNumber(PARTIAL_PERCENT.min, PARTIAL_PERCENT.max).nullable(),
        stock: input.wholeNumber(0, LIMITS.stock).nullable(),
        maxPeople: input.count.nullable(),
        slots,
        firstDay: input.day.nullable(),
        closedDates: z
            .array(input.day)
            .max(LIMITS.closedDates, `An offer can have at most ${LIMITS.closedDates} closed dates.`)
            .transform((days) => [...new Set(days)].sort()),
        expiresAt: input.instant.nullable(),
        lastDay: input.day.nullable(),
    })
    .partial();

export const offerVersion = offerTerms.extend({
    id: output.id,
    type: z.enum(OFFER_TYPES).nullable(),
    title: z.string().nullable(),
    categoryId: output.id,
    cityId: output.id,
    currency: z.string(),
    price: output.amount.nullable(),
    oldPrice: output.amount.nullable(),
    expiresAt: output.instant.nullable(),
    lastDay: output.day.nullable(),
});

export const ownOffer = offerVersion.extend({
    vendorId: output.id,
    state: z.enum(['draft', 'live', 'expired', 'archived', 'taken_down']),
    review: reviewState,
    takedownReason: z.string().nullable(),
    approvedLastDay: output.day.nullable(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
});
