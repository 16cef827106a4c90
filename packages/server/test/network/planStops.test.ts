// What holds of reversed and reordered stops.

import { routeInputSchema } from '@shiftline/shared/contracts/admin/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planStops, reverseStops } from '../../src/services/network/planStops';

const EMPTY = { id: 'route', direction: 'to_work', stops: [] };
const RUNS = { seed: 6, numRuns: 100 };

const routes = fc
  .array(fc.nat(25), { minLength: 1, maxLength: 12 })
  .map(gaps =>
    gaps.reduce((offsets, gap) => [...offsets, offsets.at(-1) + gap], [0])
  )
  .map(offsets =>
    offsets.map((offsetMin, index) => ({
      name: `Stop ${index}`,
      lat: index,
      lng: 10,
      offsetMin,
    }))
  )
  .map(inputs => ({ ...EMPTY, stops: planStops(EMPTY, inputs).stops }));

test('a return route is valid, and its own return is the route again', () => {
  fc.assert(
    fc.property(routes, ({ stops }) => {
      const back = routeInputSchema.shape.stops.parse(reverseStops(stops));
      expect(stops).toMatchObject(reverseStops(back));
    }),
    RUNS
  );
});

test('in any order, a stop that is named again keeps its id and the rest are removed', () => {
  const edits = routes.chain(route =>
    fc.tuple(fc.constant(route), fc.shuffledSubarray(route.stops))
  );
  fc.assert(
    fc.property(edits, ([route, kept]) => {
      const plan = planStops(
        route,
        kept.map(({ id, ...stop }) => stop)
      );
      expect(plan.stops).toEqual(
        kept.map((stop, index) => ({ ...stop, seq: index + 1 }))
      );
      expect(plan.removed).toEqual(
        route.stops.filter(stop => !kept.includes(stop))
      );
    }),
    RUNS
  );
});
