import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  splitIntoLanes,
  splitIntoSteps,
} from '../../src/services/imports/bookingOrder';

const leg = fc.record({ from: fc.option(fc.nat(3)), to: fc.nat(3) });

test('no step overfills a bus or parts a rider’s two legs', async () => {
  const splitsWell = fc.asyncProperty(
    fc.array(fc.tuple(leg, leg), { maxLength: 40, size: 'max' }),
    fc.integer({ min: 1, max: 8 }),
    async (riders, size) => {
      const buses = Array.from({ length: 8 }, () => ({
        shiftDate: '2027-01-14',
        seatsTaken: 0,
        capacity: 0,
      }));
      const seats = riders.flatMap((legs, rider) =>
        legs.map(({ from, to }, way) => ({
          riderId: `rider ${rider}`,
          bus: buses[4 * way + to],
          leaves: from === null ? undefined : buses[4 * way + from],
        }))
      );
      const count = (some, side, bus) =>
        some.filter(seat => seat[side] === bus).length;
      // Each bus is full before the sheet, or after it.
      for (const bus of buses) {
        bus.seatsTaken = count(seats, 'leaves', bus);
        bus.capacity = Math.max(bus.seatsTaken, count(seats, 'bus', bus));
      }

      const steps = await splitIntoSteps(seats, size);

      expect(steps.flat()).toHaveLength(seats.length);
      for (const step of steps) {
        expect(new Set(step.map(seat => seat.riderId)).size).toBe(
          step.length / 2
        );
        for (const bus of buses) {
          bus.seatsTaken +=
            count(step, 'bus', bus) - count(step, 'leaves', bus);
          expect(bus.seatsTaken).toBeLessThanOrEqual(bus.capacity);
        }
      }
    }
  );
  await fc.assert(splitsWell, { seed: 15, numRuns: 200 });
});

test('a large sheet’s lanes share no bus, and lose no seat', async () => {
  const buses = [14, 15, 16, 17, 18].map(day => ({
    shiftDate: `2027-01-${day}`,
    seatsTaken: 0,
    capacity: 1000,
  }));
  const seats = Array.from({ length: 1000 }, (_, rider) =>
    buses.map(bus => ({ riderId: `rider ${rider}`, bus }))
  ).flat();

  const steps = await splitIntoLanes(seats);

  const lanesOf = bus =>
    steps.flatMap(({ lane, step }) =>
      step.some(seat => seat.bus === bus) ? lane : []
    );
  expect(buses.map(bus => [...new Set(lanesOf(bus))])).toEqual([
    [0],
    [0],
    [1],
    [1],
    [2],
  ]);
  expect(new Set(steps.flatMap(({ step }) => step)).size).toBe(seats.length);
});
