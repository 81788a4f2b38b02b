import { listCities, requireCity } from '../catalog/cities.js';
import { sql } from '../db/sql.js';
import { conflict, invalid } from '../http/errors.js';

const FIXED_ONCE_USED = ['currency', 'timeZone', 'parentId'];

async function isInUse(tx, id) {
    const { inUse } = await tx.one(sql`
        SELECT EXISTS (SELECT FROM cities WHERE parent_id = ${id})
            OR EXISTS (SELECT FROM vendors WHERE ${id} IN (city_id, changed_city_id))
            OR EXISTS (SELECT FROM offers WHERE ${id} IN (city_id, changed_city_id))
            OR EXISTS (SELECT FROM bookings WHERE offer_city_id = ${id}) AS in_use`);
    return inUse;
}

async function checkArea(tx, area) {
    const parent = await requireCity(tx, area.parentId, 'parentId');
    if (parent.parentId || parent.id === area.id)
        throw invalid({ parentId: 'An area belongs to a whole city.' });
    if (area.currency !== parent.currency)
        throw invalid({ currency: `An area uses its city's currency, ${parent.currency}.` });
    if (area.timeZone !== parent.timeZone)
        throw invalid({ timeZone: `An area uses its city's time zone, ${parent.timeZone}.` });
}

export const cities = {
    table: 'cities',
    noun: 'city',
    list: ({ db }) => listCities(db),

    async prepare(tx, fields, { stored }) {
        const city = { ...stored, ...fields };
        const movesFixedField = stored && FIXED_ONCE_USED.some((field) => city[field] !== stored[field]);
        if (movesFixedField && (await isInUse(tx, stored.id))) {
            throw conflict(
                'in_use',
                'This city is in use, so it keeps its currency, its time zone and the city it is part of.',
            );
        }
        if (city.parentId) await checkArea(tx, city);
        return fields;
    },

    afterRename: (tx, id, name) =>
        tx.run(sql`UPDATE cities SET name = ${name} WHERE parent_id = ${id} AND area IS NOT NULL`),
};
