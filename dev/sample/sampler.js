import { join } from 'node:path';
import { addEntry } from '@townpick/server/curation/lists.js';
import { sql, valuesOf } from '@townpick/server/db/sql.js';
import { storeDocument, storeMedia } from '@townpick/server/media/uploads.js';
import { createOffer } from '@townpick/server/offers/editing.js';
import { submitOffer } from '@townpick/server/offers/review.js';
import { approveSubmission } from '@townpick/server/trust/decisions.js';
import { startApplication } from '@townpick/server/vendors/editing.js';
import { submitProfile } from '@townpick/server/vendors/review.js';

const mediaFile = (name) => join(import.meta.dirname, 'media', name);

export const dayIn = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const slugOf = (name) =>
    name
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z]/g, '');

export const addUser = (db, fields) => db.one(sql`INSERT INTO users ${valuesOf(fields)} RETURNING *`);

/** Makes sample vendors and offers the way people do: by applying, uploading, submitting and approving. */
export function createSampler(context, { admin, cities, categories }) {
    const { db } = context;
    const uploads = new Map();
    let vendorCount = 0;
    let offerCount = 0;

    async function upload(owner, name) {
        const key = `${owner.id} ${name}`;
        if (!uploads.has(key)) uploads.set(key, (await storeMedia(context, owner.id, mediaFile(name))).path);
        return uploads.get(key);
    }

    /** A subject's two pictures, with the named one first. */
    async function picturesOf(owner, picture) {
        const other = picture.endsWith('-detail') ? picture.replace('-detail', '') : `${picture}-detail`;
        return [await upload(owner, `offers/${picture}.jpg`), await upload(owner, `offers/${other}.jpg`)];
    }

    const approve = ({ id, checks }) => approveSubmission(db, admin.id, id, checks);

    /** Fills in a whole application, and gives its owner. */
    async function apply({
        name,
        logo,
        category,
        city,
        address,
        description,
        offers: [[picture]],
        login,
        ...fields
    }) {
        const number = ++vendorCount;
        const slug = slugOf(name);
        const owner = await addUser(
            db,
            login ?? { email: `${slug}@townpick.test`, fullName: `Owner of ${name}` },
        );
        const media = await picturesOf(owner, picture);
        const { id } = await startApplication(context, owner, {
            ...{ name, address, description, media },
            categoryId: categories[category].id,
            cityId: cities[city].id,
            lat: cities[city].lat,
            lng: cities[city].lng,
            logoUrl: logo && (await upload(owner, `logos/${logo}.png`)),
            coverUrl: media[0],
            phone: `+351 210 000 ${100 + number}`,
            email: `hello@${slug}.example`,
            website: `https://${slug}.example/`,
            instagram: `https://www.instagram.com/${slug}.example`,
            legalName: `${name}, Lda.`,
            registrationNumber: `PT 500 000 ${100 + number}`,
            documents: [(await storeDocument(context, owner.id, mediaFile('certificate.png'))).path],
            ...fields,
        });
        return { ...owner, role: 'vendor', vendorId: id };
    }

    async function verifiedVendor(vendor) {
        const owner = await apply(vendor);
        await approve(await submitProfile(db, owner.vendorId));
        return owner;
    }

    async function draftOffer(
        owner,
        [picture, title, price, oldPrice, description, { video, category, expired, ...fields }],
    ) {
        const videos = video ? [await upload(owner, `video/${video}.mp4`)] : [];
        return createOffer(context, owner, {
            ...{ title, price, oldPrice, description },
            type: 'service',
            media: [...(await picturesOf(owner, picture)), ...videos],
            categoryId: categories[category]?.id,
            paymentMethods: ['cash', 'online'],
            lastDay: dayIn(45 + ((offerCount++ * 7) % 60)),
            ...fields,
        });
    }

    const sendOffer = async (owner, offer) =>
        submitOffer(context, owner.vendorId, (await draftOffer(owner, offer)).id);

    return {
        context,
        admin,
        cities,
        upload,
        apply,
        verifiedVendor,
        draftOffer,
        sendOffer,
        publishOffer: async (owner, offer) => (await approve(await sendOffer(owner, offer))).subjectId,
        curate: (list, fields) => addEntry(context, list, admin.id, fields),
        offerTitled: (title) => db.one(sql`SELECT * FROM public_offers WHERE title = ${title}`),
    };
}

export const ownerOf = (offer) => ({ id: offer.vendorOwnerId, vendorId: offer.vendorId });
