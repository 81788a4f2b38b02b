import { sql } from '../db/sql.js';
import { invalid } from '../http/errors.js';

export const CATEGORIES = sql`SELECT * FROM categories ORDER BY sort, name`;

export const listCategories = (db) => db.all(CATEGORIES);

export async function requireCategory(db, categoryId) {
    const category = await db.one(sql`SELECT id FROM categories WHERE id = ${categoryId}`);
    if (!category) throw invalid({ categoryId: 'Choose a category from the list.' });
}
