import fc from 'fast-check';

import type { Caller } from './client';

/** Every documented route, such as `GET /schedules`, with its OpenAPI operation. */
export async function listOperations(stranger: Caller) {
  const { paths } = await stranger.read('/openapi.json');
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { name: `${method} ${path}`, method, path, ...operation };
    }),
  );
}

const AWKWARD = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  '',
  ' ',
  '\0',
  '\ud800',
  '１２',
  "'; drop table accounts; --",
  '__proto__',
  'x'.repeat(1500),
  '0000-00-00',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  [],
  [[]],
  {},
];
const AWKWARD_TEXT = ['a\0b', '\ud800', '寝室 🛏', '<b>', '%', '\\', '9'.repeat(30)];
const EDGE_DATES = ['1900-01-01', '1970-01-01', '2999-12-31'];

/**
 * Values for a JSON schema: nearly all valid, so that they get past validation, and a few not.
 * `known` gives values by property name, for what no schema can say, such as an id that exists.
 */
export function valuesFor(
  schema: any,
  known: Record<string, unknown[]>,
  name = '',
): fc.Arbitrary<unknown> {
  const recurse = (part: any, key = name) => valuesFor(part, known, key);
  const date = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .integer({ min: 1, max: 12 })
        .map((day) => `2027-01-${String(day).padStart(2, '0')}`),
    },
    fc.constantFrom(...EDGE_DATES),
  );

  function valid(): fc.Arbitrary<unknown> {
    if ('const' in schema) return fc.constant(schema.const);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    const choices =
      schema.anyOf ??
      schema.oneOf ??
      (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
    if (choices) return fc.oneof(...choices.map((choice) => recurse(choice)));
    if (schema.format === 'date') return date;
    if (schema.format === 'date-time')
      return fc
        .tuple(date, fc.constantFrom('T00:00:00Z', 'T23:59:59.999999+14:00', 'T06:30:00-23:59'))
        .map((parts) => parts.join(''));
    switch (schema.type) {
      case 'object': {
        const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [
          key,
          recurse(part, key),
        ]);
        return fc.record(Object.fromEntries(fields), {
          requiredKeys: schema.required ?? [],
          noNullPrototype: true,
        });
      }
      case 'array':
        return fc.array(recurse(schema.items ?? {}), {
          minLength: schema.minItems,
          maxLength: Math.max(2, schema.minItems ?? 0),
        });
      case 'integer':
      case 'number':
        return fc.integer({ min: schema.minimum ?? 0, max: schema.maximum ?? 1000 });
      case 'boolean':
        return fc.boolean();
      case 'string':
        return schema.pattern && !schema.pattern.includes('\\P{')
          ? fc.stringMatching(new RegExp(schema.pattern))
          : fc.oneof(
              { weight: 3, arbitrary: fc.string({ minLength: 1 }) },
              fc.constantFrom(...AWKWARD_TEXT),
            );
      default:
        return fc.constant(null);
    }
  }

  return fc.oneof(
    { weight: 40, arbitrary: valid() },
    { weight: 1, arbitrary: fc.constantFrom(...AWKWARD) },
    ...(known[name] ? [{ weight: 200, arbitrary: fc.constantFrom(...known[name]) }] : []),
  );
}
