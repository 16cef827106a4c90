// The preview's made-up bus.

import { metresBetween } from '@shiftline/shared/rules/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planJourney } from '../../dev/town/journey';

const place = fc.record({
  lat: fc.double({ min: 51.95, max: 52.15, noNaN: true }),
  lng: fc.double({ min: 9.9, max: 10.2, noNaN: true }),
});

test('the made-up bus calls at any stops on time, in town or out of it', () => {
  fc.assert(
    fc.property(fc.array(place, { minLength: 2, maxLength: 4 }), places => {
      const stops = places.map((stop, index) => ({
        ...stop,
        offsetMin: index * 12,
      }));
      const journey = planJourney(stops);
      for (const stop of stops) {
        const bus = journey(stop.offsetMin * 60);
        expect(metresBetween(bus, stop)).toBeLessThan(1);
        expect(bus.heading).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 510, numRuns: 25 }
  );
});
