// When an import's preview has to be looked at again before Confirm.

import { expect, test } from 'vitest';
import { isOutdatedPreview } from '../src/helpers/isOutdatedPreview';

const preview = (change = {}) => ({
  status: 'validated',
  rowsSaved: null,
  dateOrder: 'day_first',
  answers: {},
  counts: { new: 4, released: 2 },
  ...change,
});

test.each([
  ['nothing has changed', {}, false],
  ['a colleague chose Release', { answers: { release: ['blank'] } }, true],
  ['a colleague swapped day and month', { dateOrder: 'month_first' }, true],
  ['a new check releases more', { counts: { new: 4, released: 3 } }, true],
  ['it is being saved', { rowsSaved: 0 }, false],
  ['it has been applied', { status: 'applied' }, false],
])('%s', (_, change, expected) => {
  expect(isOutdatedPreview(preview(), preview(change))).toBe(expected);
});
