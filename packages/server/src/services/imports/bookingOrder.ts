// The order in which Confirm books a sheet's seats.

import { addToGroup } from '../../lib/collections';
import { batchesOf, eachInTurns } from '../../lib/batches';
import type { RowWish } from './planShifts';

const TRIPS_FILLED_AT_ONCE = 50;

/** Seats move, and so free each other, only within one of these. */
const legOf = ({ bus }: RowWish) => bus.shiftDate + bus.direction;

/**
 * A trip stays locked from its first seat until the commit, and Start and End
 * wait for that lock. So the trips that may be running by then go last.
 */
export function inStages(wishes: readonly RowWish[]) {
  const legsWithDueMoves = new Set(
    wishes
      .filter(({ bus, leaves }) => leaves && (leaves.isDue || bus.isDue))
      .map(legOf)
  );
  const stages: Record<'first' | 'last', RowWish[]> = { first: [], last: [] };
  for (const wish of wishes) {
    const isLast = wish.bus.isDue || legsWithDueMoves.has(legOf(wish));
    stages[isLast ? 'last' : 'first'].push(wish);
  }
  return stages;
}

/**
 * Moves free seats, so they go first: a leg's all at once, as some may swap.
 * New seats go trip by trip, so that a trip's count is written about once.
 */
export async function inRounds(wishes: RowWish[]): Promise<RowWish[][]> {
  const movesByLeg = new Map<string, RowWish[]>();
  const newByTrip = new Map<string, RowWish[]>();
  await eachInTurns(wishes, wish =>
    wish.replaces
      ? addToGroup(movesByLeg, legOf(wish), wish)
      : addToGroup(newByTrip, wish.tripId, wish)
  );
  const batches = [...batchesOf([...newByTrip.values()], TRIPS_FILLED_AT_ONCE)];
  return [...movesByLeg.values(), ...batches.map(trips => trips.flat())];
}
