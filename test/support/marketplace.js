import assert from 'node:assert/strict';
import { sql } from '@townpick/server/db/sql.js';
import { book } from './checkout.js';
import { ok } from './client.js';
import { eventually } from './eventually.js';
import { everyDayAt } from './given.js';
import { dayIn } from './time.js';
import { startTownpick } from './townpick.js';
import { uploadDocument, uploadPicture } from './uploads.js';

export const A_SERVICE = { type: 'service', title: 'Bread class', slots: everyDayAt('10:00', '11:00', 8) };

/** An admin's decisions. Each gives the call, for the test to say what should come of it. */
export const decisionsBy = (admin) => ({
    approve: ({ id, checks }) => admin.post(`/admin/submissions/${id}/approve`, { checks }),
    decline: ({ id }, reason = 'The photo is blurred.') =>
        admin.post(`/admin/submissions/${id}/decline`, { reason }),
    suspend: ({ id }, choices) =>
        admin.post(`/admin/vendors/${id}/suspend`, { reason: 'Orders never arrive.', ...choices }),
    reinstate: ({ id }) => admin.post(`/admin/vendors/${id}/reinstate`),
    revoke: ({ id }, reason = 'The registration has lapsed.') =>
        admin.post(`/admin/vendors/${id}/revoke`, { reason }),
    takeDown: ({ id }, reason = 'The saving is not real.') =>
        admin.post(`/admin/offers/${id}/takedown`, { reason }),
});

/** A profile or an offer as it was created, with its owner's calls on it. */
const ownedAt = (path, owner, created) => ({
    ...created,
    owner,
    read: () => ok(owner.get(path)),
    edit: (fields) => owner.patch(path, fields),
    submit: () => owner.post(`${path}/submit`),
    /** Saves these fields, sends them for review and gives the submission. */
    async send(fields = {}) {
        await ok(this.edit(fields));
        return ok(this.submit());
    },
});

/** `startTownpick`, with an admin, and with vendors and offers that get where they are by the real routes. */
export async function startMarketplace(options) {
    const townpick = await startTownpick(options);
    const { db, given } = townpick;
    const admin = await given.admin();
    const decide = decisionsBy(admin);
    let serial = 1000;

    /** A complete application that has not been sent. */
    async function applicant(fields, account) {
        const number = serial++;
        const owner = await given.shopper(account);
        const profile = {
            name: 'Corner Bakery',
            categoryId: (await given.usualCategory()).id,
            cityId: (await given.usualCity()).id,
            address: 'Rua do Forno 3',
            phone: `+351 21 000 ${number}`,
            legalName: 'Forno da Esquina Lda',
            registrationNumber: `REG-77${number}`,
            ...fields,
        };
        await ok(owner.post('/vendor', profile));
        const documents = [await uploadDocument(owner)];
        return ownedAt('/vendor', owner, await ok(owner.patch('/vendor', { documents })));
    }

    async function draftOffer({ owner }, fields) {
        const draft = await ok(
            owner.post('/vendor/offers', {
                type: 'product',
                title: 'Sourdough box',
                media: [{ url: await uploadPicture(owner) }],
                price: '30',
                paymentMethods: ['cash', 'online'],
                lastDay: dayIn(60),
                ...fields,
            }),
        );
        const path = `/vendor/offers/${draft.id}`;
        return { ...ownedAt(path, owner, draft), archive: () => owner.post(`${path}/archive`) };
    }

    async function approved(subject) {
        await ok(decide.approve(await ok(subject.submit())));
        return subject;
    }

    /** Checks out at the approved price. */
    const buy = async (shopper, { id }, choices) =>
        book(shopper, await db.one(sql`SELECT * FROM offers WHERE id = ${id}`), choices);

    /** Orders a product, and has its vendor see the order through. */
    async function completedOrder(shopper, offer, choices) {
        const booking = await ok(buy(shopper, offer, choices));
        for (const move of ['confirm', 'deliver', 'complete'])
            await ok(offer.owner.post(`/bookings/${booking.id}/${move}`));
        return booking;
    }

    /** Waits for every job that is due, after which a mail that has not come never will. */
    const jobsDone = () =>
        eventually(async () =>
            assert.deepEqual(
                await db.all(sql`SELECT task_identifier FROM graphile_worker.jobs WHERE run_at <= now()`),
                [],
            ),
        );

    return {
        ...townpick,
        admin,
        decide,
        applicant,
        draftOffer,
        verifiedVendor: async (fields, account) => approved(await applicant(fields, account)),
        liveOffer: async (vendor, fields) => approved(await draftOffer(vendor, fields)),
        buy,
        completedOrder,
        jobsDone,
        historyOf: async ({ id }) => (await ok(admin.get(`/admin/vendors/${id}/history`))).items,
        queueOf: async ({ id }) =>
            (await ok(admin.get('/admin/queue?limit=100'))).items.filter(({ vendorId }) => vendorId === id),
    };
}
