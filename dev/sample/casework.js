// Work for the admin's queue, and a vendor in every state.
import { sql } from '@townpick/server/db/sql.js';
import { editOffer } from '@townpick/server/offers/editing.js';
import { submitOffer } from '@townpick/server/offers/review.js';
import { declineSubmission } from '@townpick/server/trust/decisions.js';
import { fileReport } from '@townpick/server/trust/reports.js';
import { appealSuspension, revokeVendor, suspendVendor } from '@townpick/server/trust/standing.js';
import { editProfile } from '@townpick/server/vendors/editing.js';
import { submitProfile } from '@townpick/server/vendors/review.js';
import { ownerOf } from './sampler.js';

const SATURDAYS = { slots: [{ weekday: 6, start: '10:00', end: '12:00', capacity: 6 }] };

const business = (state, name, category, city, picture, description) => ({
    ...{ name, category, city, description },
    address: 'Rua Nova 15',
    offers: [[picture]],
    login: { email: `${state}@townpick.test`, fullName: `Owner of ${name}` },
});

async function addVendorsInEachState({ context: { db }, admin, apply, verifiedVendor }) {
    await apply(
        business(
            'unsubmitted',
            'Forno do Largo',
            'Products',
            'lisbon',
            'bakery-box',
            'Bread and cakes from a stone oven.',
        ),
    );

    const declined = await apply(
        business('declined', 'Unhas da Vila', 'Beauty', 'porto', 'manicure', 'A two-chair nail studio.'),
    );
    const { id } = await submitProfile(db, declined.vendorId);
    await declineSubmission(
        db,
        admin.id,
        id,
        'The certificate is too blurred to read. Please send a sharper photo.',
    );

    const revoked = await verifiedVendor(
        business('revoked', 'Adega Ribeirinha', 'Events', 'porto', 'wine-tasting', 'Tastings by the river.'),
    );
    await revokeVendor(db, admin.id, revoked.vendorId, {
        reason: 'The business has moved from the address that we checked.',
    });

    const phone = '+351 220 555 019';
    const suspended = await verifiedVendor({
        ...business(
            'suspended',
            'Rota Rápida Tours',
            'Activities',
            'porto',
            'climbing',
            'Day trips from Porto.',
        ),
        phone,
    });
    await suspendVendor(db, admin.id, suspended.vendorId, {
        reason: 'Shoppers were charged more than the offer price on two separate visits.',
    });
    await appealSuspension(
        db,
        suspended.vendorId,
        'A new guide used the wrong price list. We have refunded both groups and retrained the team.',
    );

    const waiting = await apply({
        ...business(
            'waiting',
            'Trilho Norte',
            'Activities',
            'porto',
            'kayak',
            'Guided river and mountain days.',
        ),
        phone,
    });
    await submitProfile(db, waiting.vendorId);
}

async function addOffersInReview({ context, admin, draftOffer, sendOffer, offerTitled }) {
    const kayak = await offerTitled('Sunset kayak tour');
    const vendor = ownerOf(kayak);
    await editOffer(context, vendor, kayak.id, {
        title: 'Sunset kayak tour with picnic',
        price: '34',
        oldPrice: '42',
        paymentMethods: ['cash', 'online'],
    });
    await submitOffer(context, vendor.vendorId, kayak.id);

    await draftOffer(vendor, ['kayak-detail', 'Full-moon paddle', null, null, '', {}]);
    const { id } = await sendOffer(vendor, [
        'climbing-detail',
        'Cliff day for two',
        '59',
        '240',
        'A full day on the crag.',
        SATURDAYS,
    ]);
    await declineSubmission(
        context.db,
        admin.id,
        id,
        'We could not find this sold at the old price. Use the price that you normally charge.',
    );

    const spa = ownerOf(await offerTitled('Hot stone massage'));
    await sendOffer(spa, [
        'facial-detail',
        'Green clay facial',
        '29',
        '40',
        'A deep cleanse and a clay mask, in 45 minutes.',
        SATURDAYS,
    ]);
    await editProfile(context, spa.vendorId, { phone: '+351 210 000 990' });
    await submitProfile(context.db, spa.vendorId);
}

async function addReports({ context: { db }, offerTitled }, customers) {
    const pizza = await offerTitled('Wood-fired pizza and a drink');
    const review = await db.one(sql`SELECT id FROM reviews WHERE stars = 3 LIMIT 1`);
    await fileReport(db, customers[5].id, {
        subject: 'offer',
        subjectId: pizza.id,
        reason: 'The drink was added to our bill, although the offer includes it.',
    });
    await fileReport(db, customers[6].id, {
        subject: 'vendor',
        subjectId: pizza.vendorId,
        reason: 'They were closed when we arrived for our booking.',
    });
    await fileReport(db, customers[7].id, {
        subject: 'review',
        subjectId: review.id,
        reason: 'This seems to be about another place.',
    });
}

export async function addCasework(sampler, customers) {
    await addVendorsInEachState(sampler);
    await addOffersInReview(sampler);
    await addReports(sampler, customers);
    for (const table of [sql`submissions`, sql`reports`]) {
        await sampler.context.db.run(sql`
            UPDATE ${table} SET created_at = now() - random() * interval '60 hours' WHERE status IN ('pending', 'open')`);
    }
}
