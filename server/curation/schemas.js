import { LIMITS, minorDigits } from '@townpick/rules';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import * as catalog from '../catalog/schemas.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';

const sort = input.wholeNumber(-1_000_000, 1_000_000).optional();

/** "europe/lisbon" is Europe/Lisbon. Intl also swaps Kyiv for its older name, which is not wanted. */
function inProperCase(zone) {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions();
    return timeZone.toLowerCase() === zone.toLowerCase() ? timeZone : zone;
}

export const newCity = z.object({
    name: input.text(LIMITS.name, 'Enter the name of the city.'),
    area: input.clearableText(LIMITS.name).optional(),
    parentId: input.id.nullish(),
    lat: input.latitude,
    lng: input.longitude,
    timeZone: z
        .string()
        .trim()
        .max(LIMITS.name)
        .refine((zone) => IANAZone.isValidZone(zone), 'Choose a time zone like Europe/Lisbon.')
        .transform(inProperCase),
    currency: z
        .string()
        .trim()
        .toUpperCase()
        .refine((code) => minorDigits(code) !== undefined, 'Choose a currency like EUR.'),
});

export const newCategory = z.object({
    name: input.text(LIMITS.name, 'Enter a name.'),
    icon: z.string().regex(/^[a-z][a-z\d-]{0,40}$/, 'Choose an icon.'),
    sort,
});

export const newBanner = z.object({
    imageUrl: input.uploadUrl,
    headline: input.text(LIMITS.title, 'Enter a headline.'),
    offerId: input.id.nullish(),
    cityId: input.id.nullish(),
    active: z.boolean().optional(),
    sort,
});

export const newPick = z.object({
    offerId: input.id,
    note: input.text(LIMITS.pickNote, 'Say why we picked it.').transform((note) => note.replace(/\s+/g, ' ')),
    endsAt: input.instant.nullish(),
    lastDay: input.day.nullish(),
    sort,
});

export const newOrder = z.object({ ids: z.array(input.id).max(1000) });

const featuring = {
    offer: z
        .object({ id: output.id, title: z.string(), vendorName: z.string(), imageUrl: output.url.nullable() })
        .nullable(),
    hiddenBecause: z
        .enum(['switched_off', 'ended', 'offer_hidden', 'offer_expired', 'offer_sold_out'])
        .nullable(),
};

export const banner = catalog.banner.extend(featuring);

export const pick = z.object({
    id: output.id,
    offerId: output.id,
    note: z.string(),
    sort: z.number(),
    endsAt: output.instant.nullable(),
    lastDay: output.day.nullable(),
    ...featuring,
});
