// Refusing a long text costs linear time. Normalising is the one step that is
// quadratic, so this measures how much text reaches it.

import { optionalText } from '@shiftline/shared/contracts/fields';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { tidy } from '../../src/lib/sheets/text';
import { routeTable } from '../../src/routes';
import { fieldsOf, withValue } from './fields';

const LONGEST_NORMALISED = 5000;

const readers = routeTable.flatMap(({ endpoint }) =>
  fieldsOf(endpoint)
    .filter(
      ({ path, schema }) => schema.type === 'string' && path[0] !== 'params'
    )
    .map(
      ({ path: [part, ...path] }) =>
        text =>
          endpoint[part].safeParse(withValue({}, path, text))
    )
);

const longText = fc
  .tuple(
    fc.string({
      unit: fc.constantFrom(...'\u0301\u0316a0.@- '),
      minLength: 1,
      maxLength: 3,
    }),
    fc.integer({ min: 10_000, max: 40_000 })
  )
  .map(([unit, times]) => `a${unit.repeat(times)}!`);

afterEach(() => vi.restoreAllMocks());

test('no field or cell is normalised beyond a fixed length', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  fc.assert(
    fc.property(longText, text => {
      normalize.mockClear();
      for (const read of [...readers, tidy]) read(text);
      const lengths = normalize.mock.contexts.map(({ length }) => length);
      expect(Math.max(...lengths)).toBeLessThan(LONGEST_NORMALISED);
    }),
    {
      seed: 15,
      numRuns: 20,
      examples: [['a' + '\u0301\u0316'.repeat(125_000)]],
    }
  );
});

test('a limit counts letters, however their accents are typed', () => {
  const text = 'ệ'.repeat(200);
  expect(optionalText(200).parse(text.normalize('NFD'))).toBe(text);
  expect(
    optionalText(200).safeParse(text.repeat(9)).error.issues
  ).toMatchObject([{ message: 'Use at most 200 characters' }]);
});
