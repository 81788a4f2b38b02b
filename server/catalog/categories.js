import { sql } from '../db/sql.js';

export const listCategories = (db) => db.all(sql`SELECT * FROM categories ORDER BY sort, name`);
