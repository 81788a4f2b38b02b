import {
    LIMITS,
    readEmail,
    readPhone,
    readSocialLink,
    readText,
    readWebsite,
    toPlainCharacters,
    VENDOR_STATES,
} from '@townpick/rules';
import { z } from 'zod';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { reviewState } from '../trust/submissionSchemas.js';

const socialLink = (network) => input.clearable((typed) => readSocialLink(typed, network));

export const profileEdits = z
    .object({
        name: input.text(LIMITS.name, 'Enter the name of your business.'),
        categoryId: input.id,
        cityId: input.id,
        description: input.text(LIMITS.description),
        logoUrl: input.uploadUrl.nullable(),
        coverUrl: input.uploadUrl.nullable(),
        media: input.gallery,
        phone: input.clearable(readPhone),
        email: input.clearable(readEmail),
        website: input.clearable(readWebsite),
        facebook: socialLink('facebook'),
        instagram: socialLink('instagram'),
        tiktok: socialLink('tiktok'),
        address: input.clearableText(LIMITS.address),
        lat: input.latitude.nullable(),
        lng: input.longitude.nullable(),
        legalName: input.clearableText(LIMITS.title),
        registrationNumber: input.clearable((typed) =>
            readText(toPlainCharacters(typed), { max: LIMITS.registrationNumber }),
        ),
        documents: z
            .array(input.uploadUrl)
            .max(LIMITS.documents, `Add at most ${LIMITS.documents} documents.`),
    })
    .partial();

export const application = profileEdits.required({ name: true, categoryId: true, cityId: true });

export const directoryQuery = input.paging.extend({
    q: input.text(LIMITS.keyword).optional(),
    state: z.enum(VENDOR_STATES).optional(),
});

const optionalText = z.string().nullable();

const barePage = z.object({
    id: output.id,
    name: z.string(),
    logoUrl: output.url.nullable(),
    address: optionalText,
    phone: optionalText,
    email: optionalText,
    media: z.array(output.mediaItem),
});

const pageDetails = z.object({
    categoryId: output.id,
    cityId: output.id,
    description: z.string(),
    coverUrl: output.url.nullable(),
    website: optionalText,
    facebook: optionalText,
    instagram: optionalText,
    tiktok: optionalText,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
});

const checks = z.record(z.string(), output.instant).describe('When each check was last made');
const rating = { ratingAvg: z.number(), ratingCount: z.number() };

export const publicPage = barePage.extend({
    verified: z.boolean().describe('While false, the page is bare: the optional fields are left out'),
    ...pageDetails.extend({ categoryName: z.string(), cityName: z.string(), checks, ...rating }).partial()
        .shape,
});

export const profileVersion = barePage.extend({
    ...pageDetails.shape,
    legalName: optionalText,
    registrationNumber: optionalText,
    documents: z.array(output.url),
});

export const appeal = z.object({
    id: output.id,
    message: z.string(),
    status: z.enum(['open', 'accepted', 'declined']),
    answer: optionalText,
    createdAt: output.instant,
});

const standing = {
    verified: z.boolean(),
    status: z.enum(['active', 'suspended']),
    state: z.enum(VENDOR_STATES),
    review: reviewState,
};

export const vendor = profileVersion.extend({
    ...standing,
    ownerId: output.id,
    checks,
    reason: optionalText.describe('Why it was declined, revoked or suspended'),
    decidedAt: output.instant.nullable(),
    appeal: appeal.nullable(),
});

export const vendorSummary = profileVersion
    .pick({ id: true, name: true, logoUrl: true, categoryId: true, cityId: true })
    .extend({ ...standing, openReports: z.number() });

export const dashboard = z.object({
    toConfirm: z.number(),
    waitingSince: output.instant.nullable(),
    confirmed: z.number(),
    liveOffers: z.number(),
    offersInReview: z.number(),
    hasPublished: z.boolean(),
    availablePaymentMethods: z.array(z.string()),
    ...rating,
});
