// The order in which Confirm books a sheet's seats.

import { addToGroup } from '../../lib/collections';
import { batchesOf, eachInTurns } from '../../lib/batches';
import type { RowSeatRequest } from './planShifts';

const TRIPS_FILLED_AT_ONCE = 50;

/** Seats move, and so free each other, only within one of these. */
const legOf = ({ bus }: RowSeatRequest) => bus.shiftDate + bus.direction;

/**
 * A trip stays locked from its first seat until the commit, and Start and End
 * wait for that lock. So the trips that may be running by then go last.
 */
export function inStages(requests: readonly RowSeatRequest[]) {
  const legsWithDueMoves = new Set(
    requests
      .filter(({ bus, leaves }) => leaves && (leaves.isDue || bus.isDue))
      .map(legOf)
  );
  const stages: Record<'first' | 'last', RowSeatRequest[]> = {
    first: [],
    last: [],
  };
  for (const request of requests) {
    const isLast = request.bus.isDue || legsWithDueMoves.has(legOf(request));
    stages[isLast ? 'last' : 'first'].push(request);
  }
  return stages;
}

/**
 * Moves free seats, so they go first: a leg's all at once, as some may swap.
 * New seats go trip by trip, so that a trip's count is written about once.
 */
export async function inRounds(
  requests: RowSeatRequest[]
): Promise<RowSeatRequest[][]> {
  const movesByLeg = new Map<string, RowSeatRequest[]>();
  const newByTrip = new Map<string, RowSeatRequest[]>();
  await eachInTurns(requests, request =>
    request.replaces
      ? addToGroup(movesByLeg, legOf(request), request)
      : addToGroup(newByTrip, request.tripId, request)
  );
  const batches = [...batchesOf([...newByTrip.values()], TRIPS_FILLED_AT_ONCE)];
  return [...movesByLeg.values(), ...batches.map(trips => trips.flat())];
}
