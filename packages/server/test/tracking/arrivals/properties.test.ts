// What holds of the estimator for any stops and fixes.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drive, point } from '../../support/madeUpRoads';
import { ride, STRAIGHT, taught } from './ride';

test('whatever the stops and fixes, estimates are in order and never in the past', () => {
  const place = fc
    .tuple(fc.nat(12), fc.nat(12))
    .map(([east, north]) => point([east ** 3, north ** 3]));
  const spaced = (field: string, gaps, minLength: number) =>
    fc
      .array(fc.tuple(place, gaps), { minLength, maxLength: 12 })
      .map(entries => {
        let total = -(entries[0]?.[1] ?? 0);
        return entries.map(([where, gap]) => ({
          ...where,
          [field]: (total += gap),
        }));
      });
  const traces = spaced('t', fc.nat(200), 0);

  fc.assert(
    fc.property(
      spaced('offsetMin', fc.nat(9), 2),
      fc.array(traces, { maxLength: 3 }),
      traces,
      (stops, history, trace) => {
        for (const { t, estimates, run } of ride(stops, trace, {
          model: taught(stops, history),
        })) {
          expect(estimates).toHaveLength(stops.length);
          expect(
            estimates.every(
              (time, index) =>
                time >= (estimates[index - 1] ?? t) && time < Infinity
            )
          ).toBe(true);
          expect(run.visits.slice(0, -1).every(({ passed }) => passed)).toBe(
            true
          );
        }
      }
    ),
    { seed: 3, numRuns: 150 }
  );
});

test('through any noise, a bus on its route passes each stop once, in order', () => {
  const trace = drive(-60, [
    [0, 0, 60],
    [3000, 0, 60],
    [6000, 0, 60],
    [9000, 0],
    [12_000, 0, 30],
  ]);
  const wobble = fc
    .integer({ min: -20, max: 20 })
    .map(metres => metres / 100_000);
  const noise = fc.array(fc.tuple(wobble, wobble), {
    minLength: trace.length,
    maxLength: trace.length,
  });
  fc.assert(
    fc.property(noise, errors => {
      const noisy = trace.map(({ t, lat, lng }, index) => ({
        t,
        lat: lat + errors[index][0],
        lng: lng + errors[index][1],
      }));
      const counts = ride(STRAIGHT, noisy).map(({ passed }) => passed);
      expect(counts).toEqual(counts.toSorted());
      expect(new Set(counts).size).toBe(5);
    }),
    { seed: 4, numRuns: 30 }
  );
});
