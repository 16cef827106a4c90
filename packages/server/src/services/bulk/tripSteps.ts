// Splits work on trips into steps that each hold their locks briefly.

import type { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Tx } from '../context';
import type { BulkStep } from './runSteps';

const SEATS_PER_STEP = 400;
/** Changing a trip takes about as long as changing this many seats. */
const TRIP_IN_SEATS = 5;

export function tripSteps(
  trips: TripEntity[],
  run: (tx: Tx, trips: TripEntity[]) => Promise<void>
): BulkStep[] {
  const batches: TripEntity[][] = [];
  let seats = Infinity;
  for (const trip of trips) {
    if (seats >= SEATS_PER_STEP) {
      batches.push([]);
      seats = 0;
    }
    batches.at(-1)?.push(trip);
    seats += trip.seatsTaken + TRIP_IN_SEATS;
  }
  return batches.map(batch => ({
    items: idsOf(batch),
    run: tx => run(tx, batch),
  }));
}
