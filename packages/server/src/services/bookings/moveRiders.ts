// Moves riders to other trips, and tells them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { phrase } from '@shiftline/shared/words/phrase';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { nameRiders } from '../activity/names';
import type { Caller, Tx } from '../context';
import { differences, seatDifferences } from '../notifications/differences';
import { lockTrips } from './lockTrips';
import {
  BY_ADMIN,
  MOVED_BY_ADMIN,
  placeBookings,
  seatedOrThrow,
} from './placeBookings';
import { readMovePlanner } from './planMoves';
import { readBookings } from './readBookings';
import { seatRefusal } from './seatRefusals';

export interface Move {
  booking: Booking;
  toTripId: string;
}

/** All or none: a refusal names the riders that it concerns. */
async function placeMoves(
  tx: Tx,
  caller: Caller,
  moves: readonly Move[],
  policy: typeof BY_ADMIN
) {
  if (moves.length === 0) return [];
  const targets = await lockTrips(
    tx,
    caller,
    moves.map(move => move.toTripId)
  );
  const seats = moves.map(({ booking }) => booking);
  const planMove = await readMovePlanner(tx, caller, seats, targets);
  const targetsById = byId(targets);
  const requests = moves.map(({ booking, toTripId: tripId }) => {
    const trip = found(targetsById.get(tripId), 'trip');
    const isRebooked =
      wasLostWithTrip(booking) &&
      trip.direction === booking.direction &&
      trip.shiftDate === booking.shiftDate;
    return {
      ...planMove(booking, trip),
      tripId,
      riderId: booking.riderId,
      replaces: isRebooked ? undefined : booking.id,
    };
  });
  const placements = await placeBookings(tx, caller, requests, policy);
  const codes = placements.map((one, index) => {
    if (one.outcome === 'refused') return one.code;
    const isMissed = one.outcome !== 'unchanged' && !requests[index]?.isAhead;
    return isMissed && 'pickup_passed';
  });
  const code = codes.find(Boolean);
  if (code) {
    const refusal = seatRefusal(code);
    const refused = requests.filter((_, index) => codes[index] === code);
    const riders = await nameRiders(tx, refused);
    const { reason } = refusal.parts;
    throw refusal.with({
      reason: phrase('common.ridersNotMoved', { riders, reason }),
    });
  }
  return placements.map(seatedOrThrow);
}

export const wasLostWithTrip = (seat: Booking) =>
  seat.status === 'cancelled' && seat.cancelCause === 'trip';

/** For riders whose trip was cancelled or cut short. */
export const rebookRiders = (tx: Tx, caller: Caller, moves: readonly Move[]) =>
  placeMoves(tx, caller, moves, BY_ADMIN);

export async function moveRiders(
  tx: Tx,
  caller: Caller,
  moves: readonly Move[]
): Promise<void> {
  await placeMoves(tx, caller, moves, MOVED_BY_ADMIN);
  const earlier = moves.map(({ booking }) => booking);
  const later = byId(await readBookings(tx, caller, idsOf(earlier)));
  const changed = earlier.map(before => {
    const after = later.get(before.id) ?? before;
    const changes = [
      ...seatDifferences(before, after),
      ...differences({ vehicle: [before.plate, after.plate] }),
    ];
    return { ...after, bookingId: after.id, changes };
  });
  tx.record(caller, 'seatsChanged', changed);
}
