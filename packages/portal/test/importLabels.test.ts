// What an applied import calls the rows that needed attention.

import { expect, test } from 'vitest';
import { outcomeLabels } from '../src/screens/imports/labels';

test.each([
  ['table', 0, 'Skipped'],
  ['table', 1, 'Need attention'],
  ['grid', 0, 'Need attention'],
])('a %s that released %i seats: %s', (layout, released, label) => {
  const job = {
    kind: 'shifts',
    status: 'applied',
    layout,
    counts: { released },
  };
  expect(outcomeLabels(job).error).toBe(label);
});
