// Rows have camelCase keys, days and instants as the strings that the API sends, and amounts as numbers.
import pg from 'pg';

/** Sessions run in UTC, so `text` is like "2027-01-07 22:02:48.1234+00". A Date costs several times more. */
function toIsoInstant(text) {
    const fraction = text.slice(20, text.indexOf('+'));
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const [DATE_ARRAY, TEXT_ARRAY] = [1182, 1009];

export const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(DATE_ARRAY, pg.types.getTypeParser(TEXT_ARRAY));
types.setTypeParser(TIMESTAMPTZ, toIsoInstant);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

const toCamelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

export function rowReaderFor(columns) {
    const keys = columns.map(toCamelCase);
    // Copies of one object share its layout, which V8 reads several times faster than one grown key by key.
    const blank = Object.fromEntries(keys.map((key) => [key, null]));
    return (cells) => {
        const row = { ...blank };
        keys.forEach((key, index) => (row[key] = cells[index]));
        return row;
    };
}

/** JSON has no type for an instant, so a column is one if its name ends in `_at`. */
export function jsonRowReaderFor(columns) {
    const readRow = rowReaderFor(columns);
    const isInstant = columns.map((column) => column.endsWith('_at'));
    return (json) =>
        readRow(
            Object.values(json).map((cell, index) => (cell && isInstant[index] ? toIsoInstant(cell) : cell)),
        );
}
