// Building blocks for request schemas.
import { LIMITS, readEmail, readPhone, readText } from '@townpick/rules';
import { z } from 'zod';

z.config({
    customError: ({ input, path }) =>
        input === undefined ? `${path?.at(-1) ?? 'A value'} is required.` : undefined,
});

/** A string field that one of the shared readers cleans up or refuses. */
export const readWith = (reader) =>
    z.string().transform((typed, { issues }) => {
        const { value, error } = reader(typed);
        if (error) issues.push({ code: 'custom', message: error, input: typed });
        return value;
    });

/** As `readWith`, for a field that null or blank text clears. */
export const clearable = (reader) =>
    readWith((typed) => (typed.trim() ? reader(typed) : { value: null })).nullable();

/** `missing` is the message for blank text. Without one, blank text is accepted. */
export const text = (max, missing) =>
    readWith((typed) => readText(typed, { max, missing })).meta({ maxLength: max });

export const clearableText = (max) => clearable((typed) => readText(typed, { max }));

export const wholeNumber = (min, max) =>
    z.int(`Enter a whole number from ${min} to ${max}.`).min(min).max(max);

const inOurEra = [
    (value) => value >= '2000' && value < '3000',
    { error: 'Choose a year from 2000 to 2999.', abort: true },
];

export const id = z.guid('That is not a valid id.').toLowerCase();
export const email = readWith(readEmail);
export const phone = readWith(readPhone);
export const count = wholeNumber(1, LIMITS.count);
export const day = z.iso.date({ error: 'Give a day as YYYY-MM-DD.', abort: true }).refine(...inOurEra);
export const time = z.iso.time({ precision: -1, error: 'Give a time as HH:mm.' });
export const instant = z.iso
    .datetime({ offset: true, error: 'Give an instant in ISO 8601.', abort: true })
    .refine(...inOurEra)
    .transform((value) => new Date(value).toISOString());
/** Only its currency says how to read an amount, so the logic that knows it calls `readAmount`. */
export const amount = z
    .string('Give an amount as a decimal string, like "13.95".')
    .max(40, 'That amount is too large.');

export const latitude = z.number('Give a latitude from -90 to 90.').min(-90).max(90);
export const longitude = z.number('Give a longitude from -180 to 180.').min(-180).max(180);
export const uploadUrl = z.string().min(1, 'Upload the file first.').max(LIMITS.link);

/** Media items as the list of their addresses, in gallery order. */
export const gallery = z
    .array(z.object({ url: uploadUrl, order: z.number().optional() }))
    .max(LIMITS.galleryItems, `A gallery holds at most ${LIMITS.galleryItems} items.`)
    .transform((items) => items.toSorted((a, b) => (a.order ?? 0) - (b.order ?? 0)).map(({ url }) => url));

export const withReason = z.object({ reason: text(LIMITS.reason, 'Give a reason.') });

export const byId = z.object({ id });

export const queryNumber = (schema) =>
    z.string().trim().min(1, 'Give a number.').transform(Number).pipe(schema);

export const commaList = (item, max) =>
    z
        .string()
        .transform((list) =>
            list
                .split(',')
                .map((entry) => entry.trim())
                .filter(Boolean),
        )
        .pipe(z.array(item).max(max, `List at most ${max}.`));

export const paging = z.object({
    cursor: z.string().max(1000).optional(),
    limit: queryNumber(wholeNumber(1, 100)).default(20),
});
