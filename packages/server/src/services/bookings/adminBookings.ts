// An admin books, moves and releases seats for riders.

import type {
  RiderSeat,
  SeatMove,
} from '@shiftline/shared/contracts/admin/bookings';
import type { Displaced } from '@shiftline/shared/contracts/admin/trips';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isStranded } from '@shiftline/shared/rules/stranded';
import type { KeyUnder } from '@shiftline/shared/words/phrase';
import { byId } from '../../lib/collections';
import { conflict, found, notFound } from '../../lib/refusal';
import { nameRiders, nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Tx } from '../context';
import { transactional } from '../transactional';
import { lockSeats } from './lockTrips';
import {
  moveRiders,
  rebookRiders,
  wasLostWithTrip,
  type Move,
} from './moveRiders';
import { BY_ADMIN, placeBooking } from './placeBookings';
import { readBooking, readBookings } from './readBookings';
import { releaseBookings } from './releaseBookings';

export async function recordSeats(
  tx: Tx,
  caller: Caller,
  action: KeyUnder<'activity.booking'>,
  seats: readonly Pick<Booking, 'riderId' | 'tripId'>[],
  targetIds: string[] = []
) {
  const tripIds = seats.map(({ tripId }) => tripId);
  if (tripIds.length === 0) return;
  await recordActivity(tx, caller, `booking.${action}`, tripIds[0], {
    riders: await nameRiders(tx, seats),
    trips: await nameTrips(tx, caller, tripIds),
    targets: await nameTrips(tx, caller, targetIds),
  });
}

/**
 * Moves those with a trip to go to, and releases the rest. Returns the new id
 * of each seat that had been lost with its trip.
 */
async function reseat(
  tx: Tx,
  caller: Caller,
  seats: readonly { booking: Booking; toTripId?: string | null }[]
) {
  const settled = seats
    .filter(
      ({ booking, toTripId }) =>
        !toTripId || !isStranded(booking, tx.clock.now())
    )
    .map(({ booking }) => booking)
    .filter(({ status }) => status === 'attended' || status === 'no_show');
  if (settled.length > 0)
    throw conflict('attendance_recorded', {
      riders: await nameRiders(tx, settled),
    });

  const bookingIds = seats.flatMap(({ booking, toTripId }) =>
    toTripId ? [] : booking.id
  );
  const released = await releaseBookings(tx, caller, { bookingIds }, 'admin');
  await recordSeats(tx, caller, 'released', released);

  const moves = seats.flatMap(({ booking, toTripId }): Move[] =>
    toTripId && toTripId !== booking.tripId ? [{ booking, toTripId }] : []
  );
  const lost = moves.filter(({ booking }) => wasLostWithTrip(booking));
  const held = moves.filter(({ booking }) => !wasLostWithTrip(booking));
  await moveRiders(tx, caller, held);
  const rebooked = await rebookRiders(tx, caller, lost);
  const made = [
    ...held,
    ...lost.filter((_, index) => rebooked[index]?.outcome === 'placed'),
  ];
  await recordSeats(
    tx,
    caller,
    'moved',
    made.map(({ booking }) => booking),
    made.map(({ toTripId }) => toTripId)
  );
  return new Map(
    lost.map(({ booking }, index) => [booking.id, rebooked[index]?.bookingId])
  );
}

/** Returns these trips, along with those that their riders move to. */
export const lockWithDisplaced = (
  tx: Tx,
  caller: Caller,
  tripIds: readonly string[],
  displaced: Displaced
) =>
  lockSeats(
    tx,
    caller,
    displaced.map(({ bookingId }) => bookingId),
    [...tripIds, ...displaced.flatMap(({ toTripId }) => toTripId ?? [])]
  );

/** Reseats riders of locked trips. One who has left them meanwhile is passed over. */
export async function reseatFrom(
  tx: Tx,
  caller: Caller,
  tripIds: readonly string[],
  displaced: Displaced
) {
  if (displaced.length === 0) return;
  const ids = displaced.map(({ bookingId }) => bookingId);
  const bookings = byId(await readBookings(tx, caller, ids));
  const seats = displaced.map(({ bookingId, toTripId }) => ({
    booking: found(bookings.get(bookingId), 'booking'),
    toTripId,
  }));
  await reseat(
    tx,
    caller,
    seats.filter(
      ({ booking }) =>
        tripIds.includes(booking.tripId) && booking.status !== 'cancelled'
    )
  );
}

export const bookRider = transactional(async (tx, caller, seat: RiderSeat) => {
  const { outcome, bookingId } = await placeBooking(tx, caller, seat, BY_ADMIN);
  if (outcome === 'placed') await recordSeats(tx, caller, 'booked', [seat]);
  return readBooking(tx, caller, bookingId);
});

/** Without a trip to move to, the seats are released. */
export const reseatRiders = transactional(
  async (
    tx,
    caller,
    {
      bookingIds,
      fromTripIds,
      tripId,
    }: Pick<SeatMove, 'bookingIds'> & Partial<SeatMove>
  ) => {
    await lockSeats(tx, caller, bookingIds, tripId ? [tripId] : []);
    const bookings = await readBookings(tx, caller, bookingIds);
    if (bookings.length < new Set(bookingIds).size) throw notFound('booking');
    const elsewhere = bookings.filter(
      seat =>
        fromTripIds &&
        seat.tripId !== tripId &&
        !fromTripIds.includes(seat.tripId)
    );
    if (elsewhere.length > 0)
      throw conflict('seat_moved', {
        riders: await nameRiders(tx, elsewhere),
        trips: await nameTrips(
          tx,
          caller,
          elsewhere.map(seat => seat.tripId)
        ),
      });
    const newIds = await reseat(
      tx,
      caller,
      bookings.map(booking => ({ booking, toTripId: tripId }))
    );
    return readBookings(
      tx,
      caller,
      bookingIds.map(id => newIds.get(id) ?? id)
    );
  }
);
