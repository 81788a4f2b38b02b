import { sql, when } from '../db/sql.js';
import { invalid, notFound } from '../http/errors.js';

export const listCities = (db) =>
    db.all(sql`SELECT * FROM cities ORDER BY name, whole_city_id, area NULLS FIRST`);

/** The city that an input names, or a refusal beside that input. */
export async function requireCity(db, cityId, field = 'cityId') {
    const city = await db.one(sql`SELECT * FROM cities WHERE id = ${cityId}`);
    if (!city) throw invalid({ [field]: 'Choose a city from the list.' });
    return city;
}

/** The whole city of the row that is nearest by the haversine formula. */
export async function nearestCity(db, { lat, lng }) {
    const city = await db.one(sql`
        SELECT whole.*, round((2 * 6371 * asin(least(1, sqrt(
            sind((near.lat - ${lat}) / 2) ^ 2 + cosd(near.lat) * cosd(${lat}) * sind((near.lng - ${lng}) / 2) ^ 2
        ))))::numeric, 3) AS distance_km
        FROM cities near JOIN cities whole ON whole.id = near.whole_city_id
        ORDER BY distance_km LIMIT 1`);
    if (!city) throw notFound('Townpick has no cities yet.');
    return city;
}

/** The places that a choice covers: a city with its areas, or an area with its city-wide row. */
export const placesCoveredBy = (cityId) => sql`ARRAY(
    SELECT place.id FROM cities chosen
    JOIN cities place ON chosen.id IN (place.id, place.parent_id) OR place.id = chosen.parent_id
    WHERE chosen.id = ${cityId})`;

/** A condition on the offers `o`. The first half is implied by the second, and is what indexes serve. */
export const withinLocation = (cityId) =>
    when(
        cityId,
        sql`AND o.whole_city_id = (SELECT whole_city_id FROM cities WHERE id = ${cityId})
            AND o.city_id = ANY (${placesCoveredBy(cityId)})`,
    );
