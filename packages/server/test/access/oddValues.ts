// Values to try in a field, made from its schema.

import type { Field } from './fields';

const WRONG_BY_TYPE = {
  string: [7, { $ne: null }],
  number: ['many', [1, 2]],
  integer: ['many', 1.5, 1e300],
  boolean: ['yes'],
  array: [{ length: 1e9 }],
  object: [[[]]],
};
const WRONG_BY_FORMAT = {
  uuid: ["1' OR '1'='1", '\0'],
  date: ['2027-02-30', '0000-01-01', '13/01/2027'],
  'date-time': [
    '2027-01-13T25:00:00Z',
    '2027-01-13T05:00:00',
    '9999-12-31T23:59:59Z',
  ],
  email: ['a@example.test\r\nBcc: b@example.test'],
};
const AWKWARD_BY_FORMAT = {
  uuid: [],
  date: ['2000-01-01', '2099-12-31'],
  'date-time': [
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59-23:59',
    // The present moment, with an offset and digits that PostgreSQL can't read.
    `2027-01-13T01:00:00.${'0'.repeat(200)}+23:00`,
  ],
  email: ["o'brien+a_b@example.test"],
};
const AWKWARD_TEXT = ['', 'a\0b', `'"\\%_ :id $1 =1+1 <b>\r\n🚌`];

/** Each breaks the field's type, format or bounds. */
export function wrongValues({ path, schema }: Field, given): unknown[] {
  const { type, format, maxLength, maxItems, minimum, maximum } = schema;
  // In an address everything is text, so only a repeated key is a wrong type.
  const mistyped = {
    params: [],
    query: path.length > 1 ? [['a', 'b']] : [],
    body: WRONG_BY_TYPE[type] ?? [],
  }[path[0]];
  return [
    ...mistyped,
    ...(WRONG_BY_FORMAT[format] ??
      (schema.enum || schema.const || schema.pattern ? ['constructor'] : [])),
    ...(maxLength ? ['x'.repeat(maxLength + 1)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill(given?.[0])] : []),
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
  ];
}

/** Each may pass the schema, and so reach the service and the database. */
export function awkwardValues({ path, schema }: Field, given): unknown[] {
  const { type, format, maxLength = 1000, maxItems = 1000 } = schema;
  const { minimum = -1e300, maximum = 1e300 } = schema;
  if (path[0] === 'params') return [];
  const halfPair = path[0] === 'body' ? ['a\ud800'] : [];
  const byType = {
    null: () => [null],
    boolean: () => [true, false],
    integer: () => [minimum, maximum],
    number: () => [minimum, maximum, 1e-300],
    array: () => [[], Array(maxItems).fill(given?.[0])],
    object: () => [{}],
    string: () =>
      schema.enum?.slice(0, 10) ??
      AWKWARD_BY_FORMAT[format] ??
      (schema.pattern
        ? ['00:00', '23:59:59', '2000-01', '2099-12', '000000'].filter(text =>
            new RegExp(schema.pattern).test(text)
          )
        : [...AWKWARD_TEXT, ...halfPair, 'İ'.repeat(maxLength)]),
  };
  return [...byType[type](), ...(given === undefined ? [] : [undefined])];
}
