import { randomUUID } from 'node:crypto';
import { grantAdmin } from '@townpick/server/accounts/users.js';
import { sql, valuesOf } from '@townpick/server/db/sql.js';
import { indexOffer } from '@townpick/server/search/indexing.js';
import { createClient, ok } from './client.js';
import { instantIn } from './time.js';

const once = (make) => {
    let made;
    return () => (made ??= make());
};

export const everyDayAt = (start, end, capacity) =>
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end, capacity }));

/**
 * Sets the scene for a test. People sign in through the real routes and come back as API clients.
 * Catalogue rows are written as approval leaves them: fields are columns, amounts are minor units.
 */
export function createGiven({ url, db, mailbox }) {
    const guest = createClient(url);
    const row = (table, fields) => db.one(sql`INSERT INTO ${sql([table])} ${valuesOf(fields)} RETURNING *`);

    async function shopper({ email = `${randomUUID()}@example.test`, fullName = 'Ana Ribeiro' } = {}) {
        await ok(guest.post('/auth/code', { email }));
        const code = await mailbox.codeFor(email);
        const { token, user } = await ok(guest.post('/auth/token', { email, code, fullName }));
        return { ...createClient(url, token), user };
    }

    async function admin({ email = `${randomUUID()}@example.test` } = {}) {
        await grantAdmin(db, email);
        return shopper({ email });
    }

    const city = (fields) =>
        row('cities', {
            name: 'Lisbon',
            lat: 38.7223,
            lng: -9.1393,
            timeZone: 'Europe/Lisbon',
            currency: 'EUR',
            ...fields,
        });
    const category = (fields) => row('categories', { name: 'Activities', icon: 'bicycle', ...fields });
    const usualCity = once(city);
    const usualCategory = once(category);

    /** A verified vendor's row, with its `owner` signed in. */
    async function vendor(fields = {}) {
        const owner = await shopper({ fullName: 'Rui Matos' });
        await db.run(sql`UPDATE users SET role = 'vendor' WHERE id = ${owner.user.id}`);
        const checkedAt = instantIn(-3);
        const stored = await row('vendors', {
            ownerId: owner.user.id,
            verified: true,
            name: 'Ventomar Outdoors',
            description: 'Small-group trips on the water and in the air.',
            phone: '+351 210 000 100',
            email: 'hello@ventomar.example',
            address: 'Rua do Cais 12',
            legalName: 'Ventomar Lda',
            registrationNumber: randomUUID().slice(0, 13),
            checks: { registration: checkedAt, address: checkedAt, phone: checkedAt },
            ...fields,
            cityId: fields.cityId ?? (await usualCity()).id,
            categoryId: fields.categoryId ?? (await usualCategory()).id,
            media: JSON.stringify(fields.media ?? []),
        });
        return { ...stored, owner: { ...owner, user: { ...owner.user, role: 'vendor' } } };
    }
    const usualVendor = once(vendor);

    /** A published offer's row, with its `vendor`. */
    async function offer({ vendor: chosenVendor, media = [], slots = [], ...fields }) {
        const seller = chosenVendor ?? (await usualVendor());
        const stored = await row('offers', {
            vendorId: seller.id,
            cityId: seller.cityId,
            categoryId: seller.categoryId,
            status: 'published',
            description: 'Everything you need is included.',
            paymentMethods: ['cash', 'online', 'partial'],
            partialPercent: 30,
            publishedAt: instantIn(0),
            expiresAt: instantIn(90),
            media: JSON.stringify(media),
            slots: JSON.stringify(slots),
            ...fields,
        });
        await indexOffer(db, stored.id);
        return { ...stored, vendor: seller };
    }

    return {
        row,
        shopper,
        admin,
        city,
        category,
        usualCity,
        usualCategory,
        vendor,
        product: (fields) =>
            offer({ type: 'product', title: 'Spring bouquet', price: 3000, deliveryFee: 1000, ...fields }),
        service: (fields) =>
            offer({
                type: 'service',
                title: 'Sunset kayak tour',
                price: 10000,
                slots: everyDayAt('10:00', '11:00', 8),
                ...fields,
            }),
    };
}
