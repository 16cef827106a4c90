// Shares out the free seats among the rows that want one.

import { eachInTurns } from '../../lib/batches';
import type { ScheduledTrip, ExistingSeat } from './schedule';

export interface Claim {
  /** Filled in this order. */
  buses: ScheduledTrip[];
  moves?: ExistingSeat;
}

/** Each claim's bus. A claim that finds all of its buses full is left out. */
export async function allotSeats(
  claims: readonly Claim[]
): Promise<Map<Claim, ScheduledTrip>> {
  const allotted = new Map<Claim, ScheduledTrip>();
  const change = new Map<ScheduledTrip, number>();
  const count = (trip: ScheduledTrip, seats: number) =>
    change.set(trip, (change.get(trip) ?? 0) + seats);

  function seat(claim: Claim) {
    const bus = claim.buses.find(trip => {
      // Those in line go before a newcomer, but not before riders who swap buses.
      const kept = claim.moves ? 0 : trip.waiting;
      return trip.seatsTaken + (change.get(trip) ?? 0) + kept < trip.capacity;
    });
    if (!bus) return;
    count(bus, 1);
    allotted.set(claim, bus);
  }

  // All movers leave first, so that two full buses can swap riders. One who
  // finds no room keeps their seat, which may in turn shut out another.
  let movers = claims.filter(
    ({ moves, buses }) => moves && !buses.includes(moves.trip)
  );
  while (allotted.size < movers.length) {
    for (const { moves } of movers) if (moves) count(moves.trip, -1);
    await eachInTurns(movers, seat);
    if (allotted.size === movers.length) break;
    movers = movers.filter(claim => allotted.has(claim));
    allotted.clear();
    change.clear();
  }

  await eachInTurns(claims, claim => {
    const { moves, buses } = claim;
    if (!moves) seat(claim);
    else if (buses.includes(moves.trip)) allotted.set(claim, moves.trip);
  });
  return allotted;
}
