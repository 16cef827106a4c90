// Books a request's seat, giving up the one that it replaces.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { lockTrips } from '../bookings/lockTrips';
import { BY_REQUEST, placeBooking } from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Caller, Tx } from '../context';
import { activeSeatOn, type Candidate, type SeatOptions } from './matching';
import { seatOptionsFor } from './seatOptions';

/** Locks the trips in question, then reads them as they are under the lock. */
export async function lockSeatOptions(
  tx: Tx,
  caller: Caller,
  request: ExtraRequest,
  reachMin?: number
): Promise<SeatOptions> {
  const read = () => seatOptionsFor(tx, caller, request, reachMin);
  const { candidates, activeSeats } = await read();
  await lockTrips(
    tx,
    caller,
    [...candidates, ...activeSeats].map(({ tripId }) => tripId)
  );
  return read();
}

export async function bookRequest(
  tx: Tx,
  caller: Caller,
  { riderId }: ExtraRequest,
  { tripId, stopId, dropOffStopId, shiftDate }: Candidate,
  options: SeatOptions
) {
  const held = activeSeatOn(options, shiftDate);
  const kept = held?.tripId === tripId ? held : undefined;
  const released = kept ? undefined : held;
  if (released)
    await releaseBookings(tx, caller, { bookingIds: [released.id] }, 'request');
  const { bookingId } = await placeBooking(
    tx,
    caller,
    { riderId, tripId, stopId, dropOffStopId, replaces: kept?.id },
    BY_REQUEST
  );
  return { link: { tripId, bookingId }, releasedPickupAt: released?.pickupAt };
}
