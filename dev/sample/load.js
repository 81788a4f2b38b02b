import { addAddress } from '@townpick/server/accounts/addresses.js';
import { categories as categoryList } from '@townpick/server/curation/categories.js';
import { cities as cityList } from '@townpick/server/curation/cities.js';
import { banners, picks } from '@townpick/server/curation/featured.js';
import { addEntry } from '@townpick/server/curation/lists.js';
import { openDatabase } from '@townpick/server/db/database.js';
import { sql } from '@townpick/server/db/sql.js';
import { createTestPayments } from '../server/testPayments.js';
import { addCasework } from './casework.js';
import { BANNERS, PICKS, VENDORS } from './catalogue.js';
import { CUSTOMER_NAMES, LOGINS } from './people.js';
import { CATEGORY_ICONS, CITIES } from './places.js';
import { addUser, createSampler } from './sampler.js';
import { addOpenTrade, addPastTrade } from './trade.js';

async function addPlaces(context, admin) {
    const [cities, categories] = [{}, {}];
    for (const [key, { parent, ...city }] of Object.entries(CITIES)) {
        cities[key] = await addEntry(context, cityList, admin.id, { ...city, parentId: cities[parent]?.id });
    }
    for (const [name, icon] of Object.entries(CATEGORY_ICONS)) {
        categories[name] = await addEntry(context, categoryList, admin.id, { name, icon });
    }
    return { cities, categories };
}

async function addShoppers({ context: { db }, cities }) {
    const shopper = await addUser(db, LOGINS.shopper);
    await addAddress(db, shopper.id, {
        label: 'Home',
        recipient: shopper.fullName,
        phone: shopper.phone,
        address: 'Rua do Sol 24, 2.º',
        cityId: cities.lisbon.id,
    });
    const customers = [];
    for (const [index, fullName] of CUSTOMER_NAMES.entries()) {
        customers.push(
            await addUser(db, {
                email: `customer${index + 1}@townpick.test`,
                fullName,
                phone: `+351 930 000 ${200 + index}`,
            }),
        );
    }
    return { shopper, customers };
}

async function addFeatured({ admin, cities, curate, upload, offerTitled }) {
    for (const [title, note] of Object.entries(PICKS))
        await curate(picks, { offerId: (await offerTitled(title)).id, note });
    for (const { picture, headline, offer, city } of BANNERS) {
        await curate(banners, {
            imageUrl: await upload(admin, `banners/${picture}.jpg`),
            headline,
            offerId: offer && (await offerTitled(offer)).id,
            cityId: cities[city]?.id,
        });
    }
}

async function load(context) {
    const { db } = context;
    const admin = await addUser(db, LOGINS.admin);
    const sampler = createSampler(context, { admin, ...(await addPlaces(context, admin)) });
    const { shopper, customers } = await addShoppers(sampler);

    // Each vendor's first two offers have been on sale for weeks. A third is new, and has no reviews yet.
    const [established, fresh] = [[], []];
    for (const vendor of VENDORS) {
        const owner = await sampler.verifiedVendor({
            ...vendor,
            login: vendor === VENDORS[0] ? LOGINS.vendor : undefined,
        });
        vendor.offers.forEach((offer, place) => (place < 2 ? established : fresh).push([owner, offer]));
    }
    for (const [owner, offer] of established) await sampler.publishOffer(owner, offer);
    await db.run(
        sql`UPDATE offers SET published_at = now() - interval '30 days' - random() * interval '10 days'`,
    );
    await db.run(
        sql`UPDATE submissions SET created_at = now() - interval '41 days', decided_at = now() - interval '40 days'`,
    );
    await addPastTrade(sampler, customers);
    for (const [owner, offer] of fresh) await sampler.publishOffer(owner, offer);

    const ended = VENDORS.flatMap(({ offers }) => offers)
        .filter((offer) => offer.at(-1).expired)
        .map(([, title]) => title);
    await db.run(sql`UPDATE offers SET expires_at = now() - interval '3 days' WHERE title = ANY (${ended})`);

    await addOpenTrade(sampler, shopper, customers);
    await addFeatured(sampler);
    await addCasework(sampler, customers);
    // Nobody needs the hundreds of mails that all this has queued.
    await db.run(sql`SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

/** Fills a database that has no accounts yet. It is one transaction, so an interrupted load leaves nothing. */
export async function loadSampleDataOnce(settings) {
    const database = openDatabase(settings.databaseUrl);
    try {
        await database.transaction(async (tx) => {
            if (await tx.one(sql`SELECT id FROM users LIMIT 1`)) return;
            console.log('Loading the sample data…');
            await load({
                settings,
                db: { ...tx, transaction: (work) => work(tx) },
                payments: createTestPayments(),
            });
        });
    } finally {
        await database.close();
    }
}
