// Moves riders to other trips, and tells them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { boardingStops, twinOf } from '@shiftline/shared/rules/stops';
import { readBookings } from './readBookings';
import type { Caller, Tx } from '../context';
import { byId } from '../../lib/collections';
import { found, Refusal } from '../../lib/refusal';
import { findStop, readRoutes } from '../network/readRoutes';
import { differences } from '../notifications/differences';
import { lockTrips } from './lockTrips';
import { placeBookings, type SeatRequest } from './placeBookings';
import { seatRefusal } from './seatRefusals';
import { tellRiders } from '../notifications/tripNotices';
import { nameRiders } from '../activity/names';

export interface Move {
  booking: Booking;
  toTripId: string;
}

function wishFor(
  { booking, toTripId }: Move,
  route: Route,
  routes: Route[]
): SeatRequest {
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

  const earlier = byId(moves.map(({ booking }) => booking));
  const ids = [...earlier.keys()];
  const later = byId(await readBookings(tx, caller, ids));
  await tellRiders(tx, caller, ids, {
    kind: 'trip_changed',
    changes({ bookingId }) {
      const [before, after] = [earlier, later].map(bookings =>
        bookings.get(bookingId ?? '')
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
}
