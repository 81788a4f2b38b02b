import { INSTANT_OFFER_FIELDS, readPrice } from '@townpick/rules';
import { requireCategory } from '../catalog/categories.js';
import { requireCity } from '../catalog/cities.js';
import { dayOf, endOfDay } from '../catalog/schedule.js';
import { assignmentsOf, sql, valuesOf } from '../db/sql.js';
import { invalid } from '../http/errors.js';
import { ownGallery } from '../media/uploads.js';
import { withdrawSubmission } from '../trust/submissions.js';
import { pick, reviseChanges, workingCopy } from '../trust/workingCopy.js';
import { lockAndReadVendor } from '../vendors/reading.js';
import { getOwnOffer, lockAndReadOwnOffer, presentPrices, workingOffer } from './reading.js';
import { REVIEWED_FIELDS } from './review.js';

const withoutPadding = (decimal) => decimal?.replace(/(\.\d*?)0+$/, '$1');

/** Reads every amount again, so that a move to a city with another currency keeps the figures as shown. */
function readAmounts(working, edits, currency) {
    const shown = presentPrices(working);
    const [amounts, problems] = [{}, {}];
    for (const field of ['price', 'oldPrice', 'deliveryFee']) {
        const typed = edits[field] === undefined ? withoutPadding(shown[field]) : edits[field];
        const { value = null, error } = typed?.trim() ? readPrice(typed, currency) : {};
        if (error) problems[field] = error;
        amounts[field] = value;
    }
    if (Object.keys(problems).length > 0) throw invalid(problems);
    return { ...amounts, deliveryFee: amounts.deliveryFee ?? 0 };
}

/** The expiry that the edits ask for, in a zone: null to clear it, and undefined to leave it. */
const expiryIn = (zone, { lastDay, expiresAt = lastDay }) => (lastDay ? endOfDay(lastDay, zone) : expiresAt);

/** A move to a city in another zone keeps the last day as shown. */
function readExpiry(working, edits, zone) {
    const sent = expiryIn(zone, edits);
    if (sent !== undefined || zone === working.timeZone) return sent;
    return expiryIn(zone, { lastDay: dayOf(working.expiresAt, working.timeZone) });
}

/** An earlier expiry applies at once, in the zone of the city that shoppers see. */
function expiryInForce({ expiresAt, timeZone }, edits) {
    const sent = expiresAt && expiryIn(timeZone, edits);
    return sent && sent < expiresAt ? sent : expiresAt;
}

/** Checks what the edits refer to, and turns them into the values that the row keeps. */
async function resolveEdits(tx, ownerId, offer, edits) {
    if (offer.publishedAt && edits.type !== undefined && edits.type !== offer.type) {
        throw invalid({ type: 'A published offer keeps its type. Create a new offer instead.' });
    }
    if (edits.categoryId) await requireCategory(tx, edits.categoryId);
    const working = workingOffer(offer);
    const city = await requireCity(tx, edits.cityId ?? working.cityId);
    return {
        ...edits,
        ...readAmounts(working, edits, city.currency),
        media: await ownGallery(tx, ownerId, edits.media),
        expiresAt: readExpiry(working, edits, city.timeZone),
    };
}

async function saveEdits(tx, user, offerId, sent) {
    const offer = await lockAndReadOwnOffer(tx, user.vendorId, offerId);
    const edits = await resolveEdits(tx, user.id, offer, sent);
    const expiresAt = expiryInForce(offer, sent);
    // A later expiry differs from the one in force, and so waits for review.
    const changes = await reviseChanges(tx, { ...offer, expiresAt }, pick(edits, REVIEWED_FIELDS));
    const instant = { ...pick(edits, INSTANT_OFFER_FIELDS), slots: JSON.stringify(edits.slots), expiresAt };
    await tx.run(sql`UPDATE offers SET ${assignmentsOf({ ...instant, changes })} WHERE id = ${offerId}`);
}

export async function createOffer(context, user, fields) {
    const { vendorId } = user;
    const offerId = await context.db.transaction(async (tx) => {
        const changes = pick(workingCopy(await lockAndReadVendor(tx, vendorId)), ['cityId', 'categoryId']);
        const { id } = await tx.one(sql`INSERT INTO offers ${valuesOf({ vendorId, changes })} RETURNING id`);
        await saveEdits(tx, user, id, fields);
        return id;
    });
    return getOwnOffer(context, vendorId, offerId);
}

export async function editOffer(context, user, offerId, edits) {
    await context.db.transaction((tx) => saveEdits(tx, user, offerId, edits));
    return getOwnOffer(context, user.vendorId, offerId);
}

export async function archiveLockedOffer(tx, offerId) {
    await tx.run(sql`UPDATE offers SET status = 'archived' WHERE id = ${offerId}`);
    // Approving a waiting edit would put the offer back on sale.
    await withdrawSubmission(tx, offerId);
}

export async function archiveOffer(context, vendorId, offerId) {
    await context.db.transaction(async (tx) => {
        await lockAndReadOwnOffer(tx, vendorId, offerId);
        await archiveLockedOffer(tx, offerId);
    });
    return getOwnOffer(context, vendorId, offerId);
}
