import { mapPage, pageOf } from '../db/page.js';
import { sql, when } from '../db/sql.js';
import { cardUrl } from '../media/urls.js';
import { reviewBlock } from './submissions.js';

export const QUEUE_KINDS = ['vendors', 'offers', 'reports', 'appeals'];

/** The name and picture of each item: the approved ones, or those sent in where it has none yet. */
const labelsFor = (db, items) =>
    db.all(sql`
        SELECT v.status, v.verified, coalesce(v.name, v.changes ->> 'name') AS vendor_name,
            coalesce(o.title, o.changes ->> 'title') AS offer_title,
            coalesce(o.city_id, o.changed_city_id, v.city_id, v.changed_city_id) AS city_id,
            coalesce(o.image_path, first_picture(o.changes -> 'media'), v.logo_path, v.changes ->> 'logoPath') AS image_path
        FROM unnest(${items.map((item) => item.vendorId)}::uuid[], ${items.map((item) => item.offerId)}::uuid[])
            WITH ORDINALITY AS item (vendor_id, offer_id, place)
        JOIN vendors v ON v.id = item.vendor_id
        LEFT JOIN offers o ON o.id = item.offer_id
        ORDER BY place`);

async function countByKind(db) {
    const rows = await db.all(sql`SELECT kind, count(*) FROM queue GROUP BY kind`);
    return Object.fromEntries(
        QUEUE_KINDS.map((kind) => [kind, rows.find((row) => row.kind === kind)?.count ?? 0]),
    );
}

export async function listQueue({ db, settings }, { kind, ...paging }) {
    const waiting = sql`SELECT * FROM queue ${when(kind, sql`WHERE kind = ${kind}`)}`;
    const page = await pageOf(db, waiting, { by: ['created_at', 'id'] }, paging);
    const [labels, counts] = await Promise.all([labelsFor(db, page.items), countByKind(db)]);
    return mapPage({ ...page, counts }, (item, place) => ({
        imageUrl: cardUrl(settings, labels[place].imagePath),
        onHold:
            ['vendors', 'offers'].includes(item.kind) && reviewBlock(item.subject, labels[place]) !== null,
        ...item,
        ...labels[place],
    }));
}
