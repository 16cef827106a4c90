// Proposes the coming trips that repeat what a rider has lately been doing.

import type { Booking, UsualTrip } from '../contracts/bookings';
import type { Organisation } from '../contracts/me';
import type { Route, Stop } from '../contracts/routes';
import type { Trip } from '../contracts/trips';
import { habitsOf, slotKey } from './habits';
import { boardingStops, defaultStops } from './stops';
import { localDate, localTime, type Time } from './time';
import { availabilityOf } from './trips';

interface UsualWeekFacts {
  now: Time;
  settings: Pick<Organisation, 'timezone' | 'bookingCutoffMin'>;
  routes: readonly Route[];
  homeStop?: Stop;
  /** The coming trips of the rider's routes, by departure. */
  trips: readonly Trip[];
  /** Of any status, from HABIT_DAYS ago on. */
  bookings: readonly Booking[];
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
}: UsualWeekFacts): UsualTrip[] {
  const { rideFor } = habitsOf(bookings, localDate(now, settings.timezone));
  // A cancelled seat isn't proposed again, unless it went with its trip or an absence.
  const decided = new Set(
    bookings
      .filter(
        ({ cancelCause }) => cancelCause !== 'trip' && cancelCause !== 'absence'
      )
      .map(seat => slotKey(seat))
  );
  const proposals = new Map<string, UsualTrip>();

  for (const trip of trips) {
    const slot = slotKey(trip);
    const availability = availabilityOf(trip, settings, now);
    if (availability !== 'open' && availability !== 'full') continue;
    if (decided.has(slot) || proposals.get(slot)?.trip.seatsLeft) continue;

    const habit = rideFor(trip);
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
