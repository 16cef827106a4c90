// Moves riders to other trips, and tells them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { boardingStops, twinOf } from '@shiftline/shared/rules/stops';
import { phrase } from '@shiftline/shared/words/phrase';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { nameRiders } from '../activity/names';
import type { Caller, Tx } from '../context';
import { findStop, readRoutes } from '../network/readRoutes';
import { differences } from '../notifications/differences';
import { lockTrips } from './lockTrips';
import {
  MOVED_BY_ADMIN,
  placeBookings,
  type SeatRequest,
} from './placeBookings';
import { readBookings } from './readBookings';
import { seatRefusal } from './seatRefusals';

export interface Move {
  booking: Booking;
  toTripId: string;
}

function seatRequestFor(
  { booking, toTripId }: Move,
  route: Route,
  routes: Route[]
): SeatRequest {
  const { stopId: id, stopName: name, stopLat: lat, stopLng: lng } = booking;
  const pickup = found(
    twinOf({ id, name, lat, lng }, boardingStops(route)),
    'stop'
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

async function seatRequestsFor(tx: Tx, caller: Caller, moves: readonly Move[]) {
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
    return seatRequestFor(move, found(route, 'trip'), routes);
  });
}

/** All or none: a refusal names the riders that it concerns. */
export async function moveRiders(
  tx: Tx,
  caller: Caller,
  moves: readonly Move[]
): Promise<void> {
  const requests = await seatRequestsFor(tx, caller, moves);
  const placements = await placeBookings(tx, caller, requests, MOVED_BY_ADMIN);
  const codes = placements.map(one => one.outcome === 'refused' && one.code);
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

  const earlier = moves.map(({ booking }) => booking);
  const later = byId(await readBookings(tx, caller, idsOf(earlier)));
  const changed = earlier.map(before => {
    const after = later.get(before.id) ?? before;
    const changes = differences({
      pickupAt: [before.pickupAt, after.pickupAt],
      stop: [before.stopName, after.stopName],
      dropOff: [before.destinationName, after.destinationName],
      vehicle: [before.plate, after.plate],
    });
    return { ...after, bookingId: after.id, changes };
  });
  tx.record(caller, 'seatsChanged', changed);
}
