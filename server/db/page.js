import { invalid } from '../http/errors.js';
import { join, raw, sql, when } from './sql.js';

// Counting stops here, so that a first page costs the same however many rows follow.
const COUNT_UP_TO = 50;

function readCursor(cursor, length) {
    const values = Buffer.from(cursor, 'base64url').toString().split('\x1f');
    if (values.length !== length) throw invalid({ cursor: 'This page is out of date. Reload the list.' });
    return values;
}

/**
 * One page of `rows`, by keyset, so that no row repeats or is skipped. `by` names the non-null
 * columns to order by, ending with a unique one. With `counted`, the first page also has `total`,
 * and `totalIsCapped` when there are more rows than were counted.
 */
export async function pageOf(db, rows, { by, descending = false, counted = false }, { cursor, limit }) {
    const columns = raw(by.join(', '));
    const order = raw(by.map((name) => (descending ? `${name} DESC` : name)).join(', '));
    const after =
        cursor &&
        sql`WHERE (${columns}) ${raw(descending ? '<' : '>')} (${join(readCursor(cursor, by.length))})`;
    const counting = counted && !cursor;
    const found = await db.all(sql`
        SELECT *, concat_ws(chr(31), ${columns}) AS position ${when(counting, sql`, count(*) OVER () AS rows_counted`)}
        FROM (SELECT * FROM (${rows}) listed ${when(after, after)}
              ORDER BY ${order} LIMIT ${Math.max(limit, counting ? COUNT_UP_TO : 0) + 1}) ahead
        ORDER BY ${order} LIMIT ${limit + 1}`);

    const items = found.slice(0, limit);
    const nextCursor = found.length > limit ? Buffer.from(items.at(-1).position).toString('base64url') : null;
    if (!counting) return { items, nextCursor };
    const count = found[0]?.rowsCounted ?? 0;
    return { items, nextCursor, total: Math.min(count, COUNT_UP_TO), totalIsCapped: count > COUNT_UP_TO };
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });
