import sql, { empty, join, raw } from 'sql-template-tag';

export { join, raw, sql };

/** A fragment that is left out unless the condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);

/** A query's rows as one JSON value, so that one statement can give several lists. Keys are as selected. */
export const asList = (query) => sql`(SELECT coalesce(json_agg(listed), '[]') FROM (${query}) listed)`;

const column = (field) => `"${field.replace(/[A-Z]/g, '_$&').toLowerCase()}"`;
const definedEntries = (row) => Object.entries(row).filter(([, value]) => value !== undefined);

// In both helpers the keys become column names, so they must come from our code or a schema.
// Pass an array for a jsonb column through JSON.stringify, or pg sends it as a SQL array.

/** `(a, b) VALUES ($1, $2)`, for the fields that are not undefined. */
export function valuesOf(row) {
    const entries = definedEntries(row);
    return sql`(${raw(entries.map(([field]) => column(field)).join())}) VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `a = $1, b = $2`, for the fields that are not undefined. With none, the update changes nothing. */
export function assignmentsOf(row) {
    const assignments = definedEntries(row).map(([field, value]) => sql`${raw(column(field))} = ${value}`);
    return assignments.length > 0 ? join(assignments) : sql`id = id`;
}
