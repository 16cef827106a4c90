// Collapsing a long list of stops around the key ones.

import fc from 'fast-check';
import { collapseBetween } from '../../src/screens/rider/tracking/collapseBetween';

test('folding keeps the order, shows each key, and hides no lone item', () => {
  const stops = Array.from({ length: 20 }, (_, index) => index);
  fc.assert(
    fc.property(fc.subarray(stops, { minLength: 1, maxLength: 4 }), keys => {
      const rows = collapseBetween(stops, stop => keys.includes(stop));
      expect(rows.flat()).toEqual(stops.slice(keys[0], keys.at(-1)! + 1));
      expect(rows).toEqual(expect.arrayContaining(keys));
      expect(rows.length).toBeLessThan(2 * keys.length);
      expect(rows).not.toContainEqual([expect.anything()]);
    }),
    { seed: 3 }
  );
});
