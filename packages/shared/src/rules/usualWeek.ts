// Proposes the coming trips that repeat what a rider has lately been doing.

import type { Booking, UsualTrip } from '../contracts/bookings';
import type { Organisation } from '../contracts/me';
import type { Route, Stop } from '../contracts/routes';
import type { Trip } from '../contracts/trips';
import { boardingStops, defaultStops } from './stops';
import { addDays, localTime, type Time } from './time';
import { availabilityOf } from './trips';

const WEEKS_BACK = [1, 2, 3, 4];
export const PATTERN_DAYS = 7 * WEEKS_BACK.length + 1;

interface RiderWeek {
  now: Time;
  settings: Pick<Organisation, 'timezone' | 'bookingCutoffMin'>;
  routes: readonly Route[];
  homeStop?: Stop;
  /** The coming trips of the rider's routes, by departure. */
  trips: readonly Trip[];
  /** Of any status, from PATTERN_DAYS ago on. */
  bookings: readonly Booking[];
}

type Slot = Pick<Trip, 'shiftDate' | 'direction'>;
const keyOf = ({ shiftDate, direction }: Slot) => `${shiftDate} ${direction}`;

/**
 * The latest ride on this weekday, if it was last week's or not the only one.
 * So a week off doesn't end a habit, and an old one-off doesn't make one.
 */
function habitFor({ shiftDate, direction }: Slot, rides: Map<string, Booking>) {
  const weeks = WEEKS_BACK.map(back =>
    rides.get(keyOf({ direction, shiftDate: addDays(shiftDate, -7 * back) }))
  );
  const ridden = weeks.filter(ride => ride !== undefined);
  return weeks[0] ?? (ridden.length > 1 ? ridden[0] : undefined);
}

/** The habit's stops while the route still has them, else the defaults. */
function stopsFor(habit: Booking, route: Route, homeStop?: Stop) {
  const usual = defaultStops(route, { stop: homeStop });
  const stopId = habit.usualStopId ?? habit.stopId;
  const dropOffId = habit.usualDropOffId ?? habit.dropOffStopId;
  const pickup =
    boardingStops(route).find(({ id }) => id === stopId) ?? usual.pickup;
  const dropOff =
    route.stops.find(({ id }) => id === dropOffId) ?? usual.dropOff;
  return (
    pickup && {
      stopId: pickup.id,
      dropOffStopId: dropOff && dropOff.seq > pickup.seq ? dropOff.id : null,
    }
  );
}

/** A full trip is proposed too, so that the rider learns of the gap. */
export function proposeUsualWeek({
  now,
  settings,
  routes,
  homeStop,
  trips,
  bookings,
}: RiderWeek): UsualTrip[] {
  const rides = new Map(
    bookings
      .filter(
        ({ status, source }) => status !== 'cancelled' && source !== 'request'
      )
      .map(booking => [keyOf(booking), booking])
  );
  // A cancelled seat isn't proposed again, unless it went with its trip or an absence.
  const decided = new Set(
    bookings
      .filter(
        ({ cancelCause }) => cancelCause !== 'trip' && cancelCause !== 'absence'
      )
      .map(keyOf)
  );
  const proposals = new Map<string, UsualTrip>();

  for (const trip of trips) {
    const slot = keyOf(trip);
    const availability = availabilityOf(trip, settings, now);
    if (availability !== 'open' && availability !== 'full') continue;
    if (decided.has(slot) || proposals.get(slot)?.trip.seatsLeft) continue;

    const habit = habitFor(trip, rides);
    const route = routes.find(({ id }) => id === trip.routeId);
    if (!habit || !route) continue;
    if (
      localTime(habit.departAt, settings.timezone) !==
      localTime(trip.departAt, settings.timezone)
    )
      continue;

    const stops = stopsFor(habit, route, homeStop);
    if (stops) proposals.set(slot, { trip, ...stops });
  }
  return [...proposals.values()];
}
