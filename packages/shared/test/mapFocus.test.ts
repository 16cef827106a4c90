// What a map's camera is told to show.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf } from '../src/look/mapFocus';

const degrees = fc.double({ min: -80, max: 80, noNaN: true });
const points = fc.array(fc.record({ lat: degrees, lng: degrees }), {
  minLength: 1,
});

test('bounds hold every point, and never shrink to one', () => {
  fc.assert(
    fc.property(points, focus => {
      const { north, south, east, west } = boundsOf(focus);
      const outside = focus.filter(
        ({ lat, lng }) => lat < south || lat > north || lng < west || lng > east
      );
      expect(outside).toEqual([]);
      expect(Math.min(north - south, east - west)).toBeGreaterThan(0.0039);
    }),
    { seed: 1 }
  );
});
