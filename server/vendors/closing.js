import { cancelBooking } from '../bookings/moves.js';
import { sql } from '../db/sql.js';
import { forgetUploads } from '../media/uploads.js';

/**
 * Winds up the business of an account that is being deleted. Its row stays for bookings to point at.
 * The caller holds the vendor's lock.
 */
export async function closeVendor(tx, ownerId) {
    const { id } = await tx.one(sql`SELECT id FROM vendors WHERE owner_id = ${ownerId}`);

    const open = await tx.all(
        sql`SELECT id FROM bookings WHERE vendor_id = ${id} AND status IN ('pending', 'confirmed')`,
    );
    for (const booking of open) await cancelBooking(tx, booking.id, { by: 'townpick' });
    await tx.run(sql`UPDATE bookings SET image_path = NULL, cancel_reason = NULL WHERE vendor_id = ${id}`);

    await tx.run(sql`
        UPDATE offers SET status = 'archived', description = '', media = '[]', changes = '{}' WHERE vendor_id = ${id}`);
    for (const table of [sql`offer_words`, sql`picks`, sql`banners`]) {
        await tx.run(
            sql`DELETE FROM ${table} WHERE offer_id IN (SELECT id FROM offers WHERE vendor_id = ${id})`,
        );
    }
    const lastSent = await tx.one(sql`
        SELECT snapshot ->> 'registrationNumber' AS number FROM submissions
        WHERE subject_id = ${id} ORDER BY created_at DESC LIMIT 1`);
    for (const table of [sql`submissions`, sql`appeals`, sql`reports`]) {
        await tx.run(sql`DELETE FROM ${table} WHERE vendor_id = ${id}`);
    }
    await tx.run(sql`UPDATE history SET reason = NULL WHERE vendor_id = ${id}`);
    await forgetUploads(tx, ownerId);

    // A suspended vendor's number stays, so that an admin is warned if it applies again.
    await tx.run(sql`
        UPDATE vendors
        SET registration_number = CASE status WHEN 'suspended'
                THEN coalesce(registration_number, ${lastSent?.number}, changes ->> 'registrationNumber') END,
            verified = false, checks = '{}', changes = '{}', directory_words = '{}', name = NULL, legal_name = NULL,
            category_id = NULL, city_id = NULL, description = '', logo_path = NULL, cover_path = NULL, media = '[]',
            documents = '{}', phone = NULL, email = NULL, website = NULL, facebook = NULL, instagram = NULL,
            tiktok = NULL, address = NULL, lat = NULL, lng = NULL
        WHERE id = ${id}`);
}
