// Suggests the trip home for the same shift as a trip to work.

import type { Booking } from '../contracts/bookings';
import type { Organisation } from '../contracts/me';
import type { Trip } from '../contracts/trips';
import { isActive } from './bookings';
import { seatInShift } from './bookingOptions';
import { localTime, millis, type Time } from './time';
import { availabilityOf } from './trips';
import {
  COMMON_STAY_MS,
  LONGEST_STAY_MS,
  SHORTEST_STAY_MS,
  stayBetween,
} from './workDays';

interface RiderTrips {
  now: Time;
  settings: Pick<Organisation, 'timezone' | 'bookingCutoffMin'>;
  trips: readonly Trip[];
  /** Past bookings show how long this rider usually stays at work. */
  bookings: readonly Booking[];
}

type TripTimes = Pick<Trip, 'direction' | 'departAt' | 'finishAt'>;

const returnsFrom = (out: TripTimes) => (back: TripTimes) =>
  back.direction === 'to_home' &&
  stayBetween(out, back) >= SHORTEST_STAY_MS &&
  stayBetween(out, back) <= LONGEST_STAY_MS;

/** The median stay after this same departure. Overtime requests don't count. */
function usualStay(outbound: TripTimes, { bookings, settings }: RiderTrips) {
  const clockTime = (leg: TripTimes) =>
    localTime(leg.departAt, settings.timezone);
  const rides = bookings.filter(
    booking => isActive(booking) && booking.source !== 'request'
  );
  const stays = rides
    .filter(({ direction }) => direction === 'to_work')
    .filter(out => clockTime(out) === clockTime(outbound))
    .flatMap(out =>
      rides.filter(returnsFrom(out)).map(back => stayBetween(out, back))
    )
    .sort((a, b) => a - b);
  return stays[Math.floor((stays.length - 1) / 2)] ?? COMMON_STAY_MS;
}

/**
 * The trip may be full, so that the rider learns of it. Another shift's trip
 * is never offered in its place.
 */
export function suggestTripHome(
  outbound: TripTimes,
  rider: RiderTrips
): Trip | undefined {
  const { now, settings, trips, bookings } = rider;
  if (outbound.direction !== 'to_work') return undefined;
  if (bookings.filter(isActive).some(returnsFrom(outbound))) return undefined;

  const stay = usualStay(outbound, rider);
  const difference = (back: Trip) =>
    Math.abs(stayBetween(outbound, back) - stay);
  const candidates = trips.filter(returnsFrom(outbound));
  const leastDifference = Math.min(...candidates.map(difference));
  const fitting = candidates
    .filter(back => difference(back) === leastDifference)
    .filter(back => !seatInShift(back, bookings))
    // On a tie prefer the later, which can't leave before the shift ends.
    .sort((a, b) => millis(b.departAt) - millis(a.departAt));

  return (
    fitting.find(back => availabilityOf(back, settings, now) === 'open') ??
    fitting.find(back => availabilityOf(back, settings, now) === 'full')
  );
}
