// An admin books, moves and releases seats for riders.

import type {
  RiderSeat,
  SeatMove,
} from '@shiftline/shared/contracts/admin/bookings';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { recordActivity } from '../activity/recordActivity';
import { readBooking, readBookings } from './readBookings';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { moveRiders, type Move } from './moveRiders';
import { nameRiders } from '../activity/names';
import { conflict, notFound } from '../../lib/refusal';
import { lockSeats } from './lockTrips';
import { placeBooking } from './placeBookings';
import { tellRiders } from '../notifications/tripNotices';
import { nameTrips } from '../activity/names';
import { revokeSeats } from './revokeSeats';

async function recordSeats(
  tx: Tx,
  caller: Caller,
  seats: readonly Pick<Booking, 'riderId' | 'tripId'>[],
  summarise: (riders: string, trips: string) => string
) {
  const tripIds = seats.map(({ tripId }) => tripId);
  if (tripIds.length === 0) return;
  await recordActivity(tx, caller, {
    subject: 'booking',
    subjectId: tripIds[0],
    summary: summarise(
      await nameRiders(tx, seats),
      await nameTrips(tx, caller, tripIds)
    ),
  });
}

/** Moves those with a trip to go to, and releases the rest. */
export async function reseat(
  tx: Tx,
  caller: Caller,
  seats: readonly { booking: Booking; toTripId?: string | null }[]
): Promise<void> {
  const settled = seats
    .map(({ booking }) => booking)
    .filter(({ status }) => status === 'attended' || status === 'no_show');
  if (settled.length > 0)
    throw conflict(
      'attendance_recorded',
      `Attendance is already recorded for ${await nameRiders(tx, settled)}`
    );

  const bookingIds = seats.flatMap(({ booking, toTripId }) =>
    toTripId ? [] : booking.id
  );
  const released = await revokeSeats(tx, caller, { bookingIds }, 'admin');
  await recordSeats(
    tx,
    caller,
    released,
    (riders, trips) => `Released ${riders} from ${trips}`
  );

  const moves = seats.flatMap(({ booking, toTripId }): Move[] =>
    toTripId && toTripId !== booking.tripId ? [{ booking, toTripId }] : []
  );
  if (moves.length === 0) return;
  await moveRiders(tx, caller, moves);
  const targets = await nameTrips(
    tx,
    caller,
    moves.map(move => move.toTripId)
  );
  await recordSeats(
    tx,
    caller,
    moves.map(({ booking }) => booking),
    (riders, trips) => `Moved ${riders} from ${trips} to ${targets}`
  );
}

export const bookRider = (ctx: Context, caller: Caller, seat: RiderSeat) =>
  inTransaction(ctx, async tx => {
    const { outcome, bookingId } = await placeBooking(tx, caller, seat, {
      source: 'admin',
    });
    if (outcome === 'placed') {
      await tellRiders(tx, caller, [bookingId], { kind: 'trip_assigned' });
      await recordSeats(
        tx,
        caller,
        [seat],
        (rider, trip) => `Booked ${rider} on ${trip}`
      );
    }
    return readBooking(tx, caller, bookingId);
  });

/** Without a trip to move to, the seats are released. */
export const reseatRiders = (
  ctx: Context,
  caller: Caller,
  { bookingIds, tripId }: Pick<SeatMove, 'bookingIds'> & Partial<SeatMove>
) =>
  inTransaction(ctx, async tx => {
    await lockSeats(tx, caller, bookingIds, tripId ? [tripId] : []);
    const bookings = await readBookings(tx, caller, bookingIds);
    if (bookings.length < new Set(bookingIds).size) throw notFound('Booking');
    await reseat(
      tx,
      caller,
      bookings.map(booking => ({ booking, toTripId: tripId }))
    );
    return readBookings(tx, caller, bookingIds);
  });
