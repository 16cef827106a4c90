// How a driver's phone works out by itself which stop it has reached.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { visitAt, withVisit } from '../../src/rules/stopVisits';

const at = minutes => new Date(minutes * 60_000).toISOString();
const north = metres => ({ lat: 52 + metres / 111_250, lng: 10 });

/** Stops lie on one road, ten minutes apart. A fix is [minute, metres]. */
function follow(metresOfStops, fixes) {
  const places = metresOfStops.map((metres, id) => ({ id, ...north(metres) }));
  const stops = places.map(({ id }) => ({
    stopId: id,
    scheduledAt: at(id * 10),
    arrivedAt: null,
    passed: false,
  }));
  return fixes
    .map(([minute, metres]) => ({ ...north(metres), recordedAt: at(minute) }))
    .reduce((known, fix) => withVisit(known, visitAt(fix, known, places)), {
      tripId: 'trip',
      stops,
    })
    .stops.map(stop => (stop.passed ? 'x' : stop.arrivedAt ? '@' : '-'))
    .join('');
}

const LINE = [0, 2000, 4000, 6000];

test('a stop is reached, held through a wandering fix, then passed', () => {
  const fixes = [
    [0, 20],
    [1, 170],
    [2, 400],
  ];
  expect(follow(LINE, fixes.slice(0, 2))).toBe('@---');
  expect(follow(LINE, fixes)).toBe('x---');
});

test('the drive from a depot at the last stop reaches nothing', () => {
  expect(
    follow(LINE, [
      [40, 6000],
      [45, 4000],
    ])
  ).toBe('----');
});

test('a later stop that the road passes early isn’t reached', () => {
  expect(
    follow(
      [0, 2000, 4000, 1000],
      [
        [0, 0],
        [5, 1000],
      ]
    )
  ).toBe('x---');
});

test('after a gap in the fixes the last stop is reached, and never left', () => {
  expect(
    follow(LINE, [
      [0, 0],
      [28, 6000],
      [35, 9000],
    ])
  ).toBe('xxx@');
});

test('of two gates side by side, the nearer counts', () => {
  expect(
    follow(
      [0, 2000, 2100],
      [
        [0, 0],
        [10, 2000],
        [11, 2100],
      ]
    )
  ).toBe('xx@');
});

test('whatever the fixes, progress only moves forward', () => {
  const metres = fc.integer({ min: 0, max: 12 }).map(step => step * 500);
  fc.assert(
    fc.property(fc.array(metres, { minLength: 1 }), trail => {
      const fixes = trail.map((place, index) => [index * 6, place]);
      const before = follow(LINE, fixes.slice(0, -1));
      const after = follow(LINE, fixes);
      expect(after).toMatch(/^x{0,3}@?-*$/);
      expect(after >= before).toBe(true);
    }),
    { seed: 510 }
  );
});
