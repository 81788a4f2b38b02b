import { BOOKING_MOVES, BOOKING_STATUSES, LIMITS, PAYMENT_METHODS } from '@townpick/rules';
import { z } from 'zod';
import { namedVendor } from '../catalog/schemas.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';

export const checkoutHeaders = z.looseObject({
    'idempotency-key': z.string('Send an Idempotency-Key header of up to 200 characters.').min(1).max(200),
});

// The offer's type decides which of the optional fields are needed.
export const checkoutRequest = z.object({
    offerId: input.id,
    paymentMethod: z.enum(PAYMENT_METHODS, 'Choose how you will pay.'),
    total: input.amount,
    amountDue: input.amount,
    paymentRef: input.text(500).nullish(),
    date: input.day.nullish(),
    time: input.time.nullish(),
    people: input.count.nullish(),
    note: input.text(LIMITS.note).nullish(),
    quantity: input.count.nullish(),
    recipient: input.text(LIMITS.name).nullish(),
    phone: input.phone.nullish(),
    address: input.text(LIMITS.address).nullish(),
    cityId: input.id.nullish(),
});

export const listQuery = input.paging.extend({ segment: z.enum(['upcoming', 'past']).default('upcoming') });

export const incomingQuery = input.paging.extend({ reference: input.text(LIMITS.keyword).optional() });

export const cancellation = z.object({ reason: input.text(LIMITS.reason).nullish() }).nullish();

export const booking = z.object({
    id: output.id,
    reference: z.string(),
    userId: output.id.nullable(),
    offerId: output.id,
    kind: z.enum(['reservation', 'order']),
    status: z.enum(BOOKING_STATUSES),
    actions: z.array(z.enum([...Object.keys(BOOKING_MOVES), 'rate'])),
    blocked: z
        .record(z.string(), z.string())
        .describe('Why an action that the status allows cannot be taken now'),
    createdAt: output.instant,

    title: z.string(),
    imageUrl: output.url.nullable(),
    vendor: namedVendor.extend({ address: z.string().nullable(), phone: z.string().nullable() }),
    shopper: z.object({ name: z.string(), phone: z.string().nullable() }).nullable(),
    offerCityName: z.string(),
    timeZone: z.string(),

    date: output.day.nullable(),
    time: output.time.nullable(),
    endTime: output.time.nullable(),
    startsAt: output.instant.nullable(),
    endsAt: output.instant.nullable(),
    people: z.number().nullable(),
    note: z.string().nullable(),

    quantity: z.number().nullable(),
    recipient: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    cityId: output.id.nullable(),
    cityName: z.string().nullable(),
    deliveredElsewhere: z.boolean(),

    currency: z.string(),
    unitPrice: output.amount,
    line: output.amount,
    deliveryFee: output.amount,
    total: output.amount,
    paymentMethod: z.enum(PAYMENT_METHODS),
    partialPercent: z.number().nullable(),
    amountPaid: output.amount,
    dueInCash: output.amount,
    paymentRef: z.string().nullable(),
    refund: z.object({ state: z.enum(['pending', 'refunded']), amount: output.amount }).nullable(),

    cancelledBy: z.enum(['shopper', 'vendor', 'townpick']).nullable(),
    cancelReason: z.string().nullable(),
});
