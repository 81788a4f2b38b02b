import { sql } from '../db/sql.js';

const changeStock = (tx, offerId, change) =>
    tx.run(sql`UPDATE offers SET stock = stock + ${change} WHERE id = ${offerId} AND stock IS NOT NULL`);

export const takeStock = (tx, { offerId, units }) => changeStock(tx, offerId, -units);
export const returnStock = (tx, { offerId, units }) => changeStock(tx, offerId, units);
