// Finds where a rider would board and get off on another trip, and whether its
// bus is still to come there.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  stopsOfTrip,
  type HasClosedStops,
} from '@shiftline/shared/rules/closedStops';
import { metresBetween } from '@shiftline/shared/rules/geo';
import { boardingStops, twinOf } from '@shiftline/shared/rules/stops';
import { isPickupAhead } from '@shiftline/shared/rules/stranded';
import { addMinutes } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { TripTrackEntity } from '../../db/entities/TripTrack';
import { byId, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Context, Sendable, Tenant } from '../context';
import { readRoutes } from '../network/readRoutes';

type Target = Pick<
  Sendable<Trip>,
  'id' | 'routeId' | 'status' | 'departAt' | 'startedAt'
> &
  Pick<Trip, 'problem' | 'firstStopMin'> &
  HasClosedStops;

/** An estimate is as old as the last position. */
const ESTIMATE_HOLDS_MIN = 2;

/** By the bus's positions, or else the timetable. `index` is among the trip's stops. */
export function isStillToCome(
  trip: Target,
  track: TripTrackEntity['track'] | undefined,
  [stop, index]: [Stop, number],
  now: Date
): boolean {
  const visit = track?.run.visits[index];
  if (visit) return !visit.passed;
  const seconds = track?.estimates[index];
  return seconds === undefined
    ? isPickupAhead(trip, timeAtStop(trip.departAt, stop), now)
    : addMinutes(trip.departAt, seconds / 60 + ESTIMATE_HOLDS_MIN) >= now;
}

/** Returns what plans the move of any of these seats to any of these trips. */
export async function readMovePlanner(
  ctx: Context,
  tenant: Tenant,
  seats: readonly Booking[],
  targets: readonly Target[]
) {
  const routeIds = [...targets, ...seats].map(({ routeId }) => routeId);
  const routes = byId(await readRoutes(ctx, tenant, [...new Set(routeIds)]));
  const tracks = await ctx.db.findBy(TripTrackEntity, {
    tripId: Any(idsOf(targets.filter(({ status }) => status === 'started'))),
  });

  function routeOf(trip: Target | Booking) {
    const route = found(routes.get(trip.routeId), 'route');
    return { ...route, stops: stopsOfTrip(route.stops, trip) };
  }

  return (seat: Booking, trip: Target) => {
    const { stopId: id, stopName: name, stopLat: lat, stopLng: lng } = seat;
    const route = routeOf(trip);
    const start = { id, name, lat, lng };
    const pickup = found(twinOf(start, boardingStops(route)), 'stop');
    const index = route.stops.indexOf(pickup);

    const { stops } = routeOf(seat);
    const chosen = stops.find(stop => stop.id === seat.dropOffStopId);
    const end = found(chosen ?? stops.at(-1), 'stop');
    const dropOff = found(twinOf(end, route.stops.slice(index + 1)), 'stop');
    const track = tracks.find(({ tripId }) => tripId === trip.id)?.track;
    return {
      stopId: pickup.id,
      dropOffStopId:
        chosen || dropOff !== route.stops.at(-1) ? dropOff.id : undefined,
      pickupAt: timeAtStop(trip.departAt, pickup),
      pickup: {
        name: pickup.name,
        metres: Math.round(metresBetween(start, pickup)),
      },
      dropOff: {
        name: dropOff.name,
        metres: Math.round(metresBetween(end, dropOff)),
      },
      isAhead: isStillToCome(trip, track, [pickup, index], ctx.clock.now()),
    };
  };
}
