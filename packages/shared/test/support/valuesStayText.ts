// A property of any set of texts: i18next's own syntax inside a value is inert.

import { strictEqual } from 'node:assert';
import fc from 'fast-check';

const PLACEHOLDER = /{{(\w+)[^}]*}}/g;
const SYNTAX = [
  '{{',
  '}}',
  '$t(',
  ')',
  '$t(common.and)',
  '$t(common.back)',
  '$&',
  '"',
  ', ',
  '\n',
  'a',
];

const entriesOf = (texts: object, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[prefix + name, text]]
      : entriesOf(text, `${prefix}${name}.`)
  );

/** Returns how many texts it checked. */
export function checkValuesStayText(texts: object, translate): number {
  const withValues = entriesOf(texts).filter(([, text]) => text.includes('{{'));
  for (const [seed, [key, text]] of withValues.entries()) {
    const found = [...text.matchAll(PLACEHOLDER)];
    const own = found.flatMap(([whole, name]) => [whole, `{{- ${name}}}`]);
    const typed = fc.string({ unit: fc.constantFrom(...SYNTAX, ...own) });
    const shape = found.map(([whole, name]) => [
      name,
      /count|,/.test(whole) ? fc.constant(7) : typed,
    ]);
    fc.assert(
      fc.property(fc.record(Object.fromEntries(shape)), values =>
        strictEqual(
          translate(key, { ...values }),
          text.replace(PLACEHOLDER, (_, name) => values[name])
        )
      ),
      { seed, numRuns: 25 }
    );
  }
  return withValues.length;
}
