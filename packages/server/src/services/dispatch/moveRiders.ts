// Moves riders to other trips, or takes them off theirs, and tells them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { listNames } from '@shiftline/shared/rules/names';
import { boardingStops, twinOf } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { readBookings } from '../bookings/readBookings';
import type { Caller, Context, Tx } from '../context';
import { found, notFound, Refusal } from '../refusal';
import { findStop, readRoutes } from '../routes/readRoutes';
import { lockTrips } from '../seats/lockTrips';
import { placeBookings, type SeatWish } from '../seats/placeBookings';
import { releaseBookings } from '../seats/releaseBookings';
import { seatRefusal } from '../seats/seatRefusals';
import { tellRiders } from '../seats/tellOfTrips';
import { tripAudience } from '../seats/tripAudience';
import { differences } from './reviseTrips';

export interface Move {
  booking: Booking;
  toTripId: string;
}

export async function nameRiders(
  { db }: Context,
  seats: readonly { riderId: string }[]
): Promise<string> {
  const riders = await db.find(UserEntity, {
    where: { id: Any(seats.map(({ riderId }) => riderId)) },
    order: { fullName: 'ASC' },
  });
  return listNames(riders.map(({ fullName }) => fullName));
}

/** The bookings as they are once their trips, and any others, are locked. */
export async function lockBookings(
  tx: Tx,
  caller: Caller,
  ids: readonly string[],
  otherTripIds: readonly string[] = []
): Promise<Booking[]> {
  const seen = await readBookings(tx, caller, ids);
  if (seen.length < new Set(ids).size) throw notFound('Booking');
  const tripIds = seen.map(({ tripId }) => tripId);
  await lockTrips(tx, caller, [...tripIds, ...otherTripIds]);
  return readBookings(tx, caller, ids);
}

function wishFor(
  { booking, toTripId }: Move,
  route: Route,
  routes: Route[]
): SeatWish {
  const { stopId: id, stopName: name, stopLat: lat, stopLng: lng } = booking;
  const pickup = found(
    twinOf({ id, name, lat, lng }, boardingStops(route)),
    'Stop'
  );
  const dropOff = findStop(routes, booking.dropOffStopId);
  const onward = route.stops.filter(({ seq }) => seq > pickup.seq);
  return {
    riderId: booking.riderId,
    replaces: booking.id,
    tripId: toTripId,
    stopId: pickup.id,
    dropOffStopId: dropOff && twinOf(dropOff, onward)?.id,
  };
}

async function wishesFor(tx: Tx, caller: Caller, moves: readonly Move[]) {
  const targets = await lockTrips(
    tx,
    caller,
    moves.map(move => move.toTripId)
  );
  const routeIds = [...targets, ...moves.map(({ booking }) => booking)].map(
    ({ routeId }) => routeId
  );
  const routes = await readRoutes(tx, caller, routeIds);
  return moves.map(move => {
    const target = targets.find(({ id }) => id === move.toTripId);
    const route = routes.find(({ id }) => id === target?.routeId);
    return wishFor(move, found(route, 'Trip'), routes);
  });
}

/** All or none: a refusal names the riders that it concerns. */
export async function moveRiders(
  tx: Tx,
  caller: Caller,
  moves: readonly Move[]
): Promise<void> {
  const wishes = await wishesFor(tx, caller, moves);
  const placements = await placeBookings(tx, caller, wishes, {
    source: 'admin',
  });
  const codes = placements.map(one => one.outcome === 'refused' && one.code);
  const code = codes.find(Boolean);
  if (code) {
    const { status, body } = seatRefusal(code);
    const refused = wishes.filter((_, index) => codes[index] === code);
    const message = `${await nameRiders(tx, refused)} can’t be moved. ${body.message}`;
    throw new Refusal(status, { code: body.code, message });
  }

  const earlier = moves.map(({ booking }) => booking);
  const ids = earlier.map(({ id }) => id);
  const later = await readBookings(tx, caller, ids);
  await tellRiders(tx, caller, ids, {
    kind: 'trip_changed',
    changes({ bookingId }) {
      const [before, after] = [earlier, later].map(bookings =>
        bookings.find(({ id }) => id === bookingId)
      );
      if (!before || !after) return [];
      return differences({
        pickupAt: [before.pickupAt, after.pickupAt],
        stop: [before.stopName, after.stopName],
        dropOff: [before.destinationName, after.destinationName],
        vehicle: [before.plate, after.plate],
      });
    },
  });
  const leftTripIds = earlier.map(({ tripId }) => tripId);
  tx.publish(
    await tripAudience(tx, caller, leftTripIds),
    'trips:changed',
    null
  );
}

export async function releaseRiders(
  tx: Tx,
  caller: Caller,
  bookingIds: string[]
) {
  const released = await releaseBookings(tx, caller, { bookingIds }, 'admin');
  await tellRiders(
    tx,
    caller,
    released.map(({ id }) => id),
    {
      kind: 'trip_cancelled',
      tripRuns: true,
    }
  );
  return released;
}
