import { requireCategory } from '../catalog/categories.js';
import { requireCity } from '../catalog/cities.js';
import { sql } from '../db/sql.js';
import { conflict, invalid, notAllowed } from '../http/errors.js';
import { ownGallery, ownPicturePath, ownUploads } from '../media/uploads.js';
import { reviseChanges } from '../trust/workingCopy.js';
import { directoryWords } from './directory.js';
import { getVendor, lockAndReadVendor } from './reading.js';

/** Checks what the edits refer to, and turns the addresses of uploads into their paths. */
async function resolveEdits(tx, ownerId, { logoUrl, coverUrl, media, documents, ...edits }) {
    if (edits.cityId) await requireCity(tx, edits.cityId);
    if (edits.categoryId) await requireCategory(tx, edits.categoryId);
    const proofs =
        documents && (await ownUploads(tx, ownerId, documents, { field: 'documents', kinds: ['document'] }));
    return {
        ...edits,
        logoPath: await ownPicturePath(tx, ownerId, logoUrl, 'logoUrl'),
        coverPath: await ownPicturePath(tx, ownerId, coverUrl, 'coverUrl'),
        media: await ownGallery(tx, ownerId, media),
        documents: proofs?.map(({ path }) => path),
    };
}

async function saveEdits(tx, vendorId, edits) {
    const vendor = await lockAndReadVendor(tx, vendorId);
    const changes = await reviseChanges(tx, vendor, await resolveEdits(tx, vendor.ownerId, edits));
    const edited = { ...vendor, ...changes };
    if ((edited.lat === null) !== (edited.lng === null))
        throw invalid({ lat: 'A position needs a latitude and a longitude.' });
    await tx.run(sql`
        UPDATE vendors SET changes = ${changes}, directory_words = ${directoryWords(vendor, edited)} WHERE id = ${vendorId}`);
}

export async function startApplication(context, user, profile) {
    if (user.role === 'admin') throw notAllowed('Not allowed: an admin cannot sell on Townpick.');
    const vendorId = await context.db.transaction(async (tx) => {
        const owner = await tx.one(
            sql`UPDATE users SET role = 'vendor' WHERE id = ${user.id} AND role = 'shopper' RETURNING id`,
        );
        if (!owner) throw conflict('already_vendor', 'This account has a business already.');
        const { id } = await tx.one(sql`INSERT INTO vendors (owner_id) VALUES (${user.id}) RETURNING id`);
        await saveEdits(tx, id, profile);
        return id;
    });
    return getVendor(context, vendorId);
}

export async function editProfile(context, vendorId, edits) {
    await context.db.transaction((tx) => saveEdits(tx, vendorId, edits));
    return getVendor(context, vendorId);
}
