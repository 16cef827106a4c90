// The scale beside a report's chart.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scaleUpTo } from '../src/screens/reports/ranges';

test('its steps are round, and whole even with no rides', () => {
  expect(scaleUpTo(0)).toEqual([0, 1]);
  expect(scaleUpTo(7)).toEqual([0, 2, 4, 6, 8]);
  expect(scaleUpTo(21_600)).toEqual([0, 5000, 10_000, 15_000, 20_000, 25_000]);
});

test('the highest bar ends in the last of at most five steps', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), highest => {
      const scale = scaleUpTo(highest);
      expect(scale.length).toBeLessThanOrEqual(6);
      expect(scale.at(-2)).toBeLessThan(highest);
      expect(scale.at(-1)).toBeGreaterThanOrEqual(highest);
    }),
    { seed: 21 }
  );
});
