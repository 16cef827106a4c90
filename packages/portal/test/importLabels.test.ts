// What an applied import calls the rows that needed attention.

import { expect, test } from 'vitest';
import {
  describeLateFaults,
  outcomeLabels,
} from '../src/screens/imports/labels';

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

test.each([
  ['table', /could no longer be applied$/],
  ['grid', /could no longer be applied in full$/],
])('a %s whose bus was cancelled after the preview', (layout, text) => {
  const job = { layout, counts: { released: 0 }, failedSincePreview: 1 };
  expect(describeLateFaults(job)).toMatch(text);
});
