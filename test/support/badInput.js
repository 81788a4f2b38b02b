// Requests drawn from an OpenAPI operation. Most values fit their schema, so that the few which do not
// also reach the logic behind it.
import fc from 'fast-check';

const AWKWARD_TEXT = [
    ...[
        '',
        ' ',
        '\u0000',
        'a\u0000b',
        '\ud83d',
        '\u200b',
        '😀'.repeat(120),
        'ﷺ'.repeat(100),
        'x'.repeat(6000),
    ],
    ...["'", '"', '\\', '%', '_', '{', '{a,b}', ':*&|!', '$1', '../..', 'constructor', '__proto__', 'null'],
    ...['0', '-1', '1.5', '1e999', 'NaN', '2147483648', '9'.repeat(20), '999999999.99'],
    ...[
        '0000-00-00',
        '0000-01-01',
        '2027-02-30',
        '2999-12-31',
        '9999-12-31',
        '24:00',
        '2999-12-31T23:59:59-23:59',
    ],
    ...['00000000-0000-0000-0000-000000000000', 'http://'],
    // Cursors of the right length that hold the wrong things.
    ...['YR9i', 'YR9iH2M'],
];
const AWKWARD_VALUES = [null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, [], [null], [[]], {}];

const junk = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
    { weight: 2, arbitrary: fc.constantFrom(...AWKWARD_VALUES) },
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
);

/** Every field, or the required ones and a few more. However many there are, about one is bad. */
function objects({ properties, required = [] }, examples) {
    const names = Object.keys(properties);
    const odds = Math.max(4, names.length);
    const values = fc.record(
        Object.fromEntries(names.map((name) => [name, sometimesBad(properties[name], name, examples, odds)])),
    );
    const few = fc.subarray(names, { maxLength: Math.min(2, names.length) });
    return fc
        .tuple(values, fc.oneof(fc.constant(names), few))
        .map(([all, chosen]) =>
            Object.fromEntries([...required, ...chosen].map((name) => [name, all[name]])),
        );
}

function fitting(schema, name, examples) {
    if (schema.anyOf) {
        const options = schema.anyOf.filter(({ type }) => type !== 'null');
        return fc.oneof(...options.map((option) => fitting(option, name, examples)));
    }
    if (schema.items) return fc.array(sometimesBad(schema.items, name, examples), { maxLength: 3 });
    if (schema.properties) return objects(schema, examples);
    const example = examples[name] ?? schema.enum ?? examples[schema.format];
    if (example !== undefined) return fc.constantFrom(...[example].flat());
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'string') return fc.constant('Some text');
    return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1);
}

const sometimesBad = (schema, name, examples, odds = 8) =>
    fc.oneof({ weight: odds, arbitrary: fitting(schema, name, examples) }, junk);

function parametersIn(place, { parameters = [] }) {
    const chosen = parameters.filter((parameter) => parameter.in === place);
    return {
        properties: Object.fromEntries(chosen.map(({ name, schema }) => [name, schema])),
        required: chosen.filter(({ required }) => required).map(({ name }) => name),
    };
}

const encode = (value) =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const encodeEach = (values) => Object.entries(values).map(([name, value]) => [name, encode(value)]);

/** An arbitrary `{ url, body, headers }`. `examples` has values that fit, by a field's name or format. */
export const requestsFor = (path, operation, examples) => {
    const bodySchema = operation.requestBody?.content['application/json']?.schema;
    return fc
        .record({
            params: objects(parametersIn('path', operation), examples),
            query: objects(parametersIn('query', operation), examples),
            headers: objects(parametersIn('header', operation), examples),
            body: bodySchema
                ? sometimesBad(bodySchema, 'body', examples)
                : fc.oneof(fc.constant(undefined), junk),
        })
        .map(({ params, query, headers, body }) => {
            const filledPath = path.replace(/\{(.+?)\}/g, (_, name) => encode(params[name] ?? ''));
            const pairs = encodeEach(query).map((pair) => pair.join('='));
            return {
                url: `${filledPath}?${pairs.join('&')}`,
                body,
                headers: Object.fromEntries(encodeEach(headers)),
            };
        });
};
