import { LIMITS, OFFER_CHECKS, VENDOR_CHECKS } from '@townpick/rules';
import { z } from 'zod';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { offerVersion } from '../offers/schemas.js';
import { review } from '../reviews/schemas.js';
import { profileVersion, vendorSummary } from '../vendors/schemas.js';
import { QUEUE_KINDS } from './queue.js';
import { submission } from './submissionSchemas.js';

const reportSubject = z.enum(['offer', 'vendor', 'review']);

export const queueQuery = input.paging.extend({ kind: z.enum(QUEUE_KINDS).optional() });

export const approval = z
    .object({
        checks: z
            .array(z.enum([...VENDOR_CHECKS, ...OFFER_CHECKS]))
            .max(10)
            .default([]),
    })
    .nullish();

export const suspension = input.withReason.extend({ cancelConfirmed: z.boolean().default(false) });

export const newAppeal = z.object({
    message: input.text(LIMITS.description, 'Tell us why we should look again.'),
});

export const newReport = input.withReason.extend({ subject: reportSubject, subjectId: input.id });

export const queue = output
    .page(
        z.object({
            id: output.id,
            kind: z.enum(QUEUE_KINDS),
            subject: reportSubject,
            isEdit: z.boolean(),
            changeCount: z.number(),
            onHold: z.boolean(),
            vendorId: output.id,
            vendorName: z.string(),
            offerId: output.id.nullable(),
            offerTitle: z.string().nullable(),
            cityId: output.id,
            imageUrl: output.url.nullable(),
            createdAt: output.instant,
        }),
    )
    .extend({ counts: z.record(z.enum(QUEUE_KINDS), z.number()) });

const duplicate = z.object({
    id: output.id,
    name: z.string().nullable(),
    state: z.string(),
    same: z.array(z.string()),
});

const earlierPrice = z.object({
    price: output.amount,
    oldPrice: output.amount.nullable(),
    currency: z.string(),
    approvedAt: output.instant,
});

export const submissionDetail = submission.extend({
    blocked: z.string().nullable(),
    vendor: vendorSummary,
    profile: z
        .object({ before: profileVersion.nullable(), after: profileVersion, duplicates: z.array(duplicate) })
        .optional(),
    offer: z
        .object({
            before: offerVersion.nullable(),
            after: offerVersion,
            earlierPrices: z.array(earlierPrice),
        })
        .optional(),
});

const sums = z.array(z.object({ amount: output.amount, currency: z.string() }));

export const impact = z.object({
    liveOffers: z.number(),
    pendingBookings: z.number(),
    confirmedBookings: z.number(),
    refundsForPending: sums,
    refundsForAll: sums,
});

export const decision = z.object({
    id: z.number(),
    action: z.string(),
    subjectId: output.id,
    offerTitle: z.string().nullable(),
    adminId: output.id,
    adminName: z.string().nullable(),
    checks: z.array(z.string()),
    reason: z.string().nullable(),
    createdAt: output.instant,
});

export const takenDownOffer = z.object({
    id: output.id,
    vendorId: output.id,
    title: z.string(),
    status: z.string(),
});

export const report = z.object({
    id: output.id,
    subject: reportSubject,
    subjectId: output.id,
    reason: z.string(),
    status: z.enum(['open', 'dismissed', 'upheld']),
    createdAt: output.instant,
});

export const reportDetail = report.extend({
    reporterName: z.string(),
    vendor: vendorSummary,
    offer: z
        .object({ id: output.id, title: z.string(), imageUrl: output.url.nullable(), status: z.string() })
        .nullable(),
    review: review.nullable(),
});
