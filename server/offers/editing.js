import { INSTANT_OFFER_FIELDS, readPrice } from '@townpick/rules';
import { requireCategory } from '../catalog/categories.js';
import { requireCity } from '../catalog/cities.js';
import { endOfDay } from '../catalog/schedule.js';
import { assignmentsOf, sql, valuesOf } from '../db/sql.js';
import { invalid } from '../http/errors.js';
import { ownGallery } from '../media/uploads.js';
import { withdrawSubmission } from '../trust/submissions.js';
import { pick, reviseChanges, workingCopy } from '../trust/workingCopy.js';
import { lockAndReadVendor } from '../vendors/reading.js';
import { getOwnOffer, lockAndReadOwnOffer, presentPrices, workingOffer } from './reading.js';
import { REVIEWED_FIELDS } from './review.js';

/** Reads every amount again, so that a move to a city with another currency keeps the figures as shown. */
function readAmounts(working, edits, currency) {
    const shown = { ...presentPrices(working), ...edits };
    const amounts = {};
    for (const field of ['price', 'oldPrice', 'deliveryFee']) {
        const { value = null, error } = shown[field]?.trim() ? readPrice(shown[field], currency) : {};
        if (error) throw invalid({ [field]: error });
        amounts[field] = value;
    }
    return { ...amounts, deliveryFee: amounts.deliveryFee ?? 0 };
}

/** Checks what the edits refer to, and turns them into the values that the row keeps. */
async function resolveEdits(tx, ownerId, offer, edits) {
    if (offer.publishedAt && edits.type && edits.type !== offer.type) {
        throw invalid({ type: 'A published offer keeps its type. Create a new offer instead.' });
    }
    if (edits.categoryId) await requireCategory(tx, edits.categoryId);
    const working = workingOffer(offer);
    const city = await requireCity(tx, edits.cityId ?? working.cityId);
    return {
        ...edits,
        ...readAmounts(working, edits, city.currency),
        media: await ownGallery(tx, ownerId, edits.media),
        expiresAt: edits.lastDay ? endOfDay(edits.lastDay, city.timeZone) : edits.expiresAt,
    };
}

async function saveEdits(tx, user, offerId, sent) {
    const offer = await lockAndReadOwnOffer(tx, user.vendorId, offerId);
    const edits = await resolveEdits(tx, user.id, offer, sent);
    // An earlier expiry applies at once. A later one differs from this, and so waits for review.
    const expiresAt =
        offer.expiresAt && edits.expiresAt < offer.expiresAt ? edits.expiresAt : offer.expiresAt;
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
