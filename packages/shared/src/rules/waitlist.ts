// How long a rider waits for a seat, and which other buses would do meanwhile.

import type { Booking } from '../contracts/bookings';
import type { Direction } from '../contracts/fields';
import type { Organisation } from '../contracts/me';
import type { Hours } from '../contracts/shifts';
import type { Trip } from '../contracts/trips';
import { canGiveUp, seatInShift } from './bookingOptions';
import { SERVES_WITHIN_MIN, servesShift, shiftServedBy } from './shifts';
import { addMinutes, millis, MINUTE_MS, type Time } from './time';
import { availabilityOf, hasReached } from './trips';

const REST_BEFORE_PICKUP_MIN = 8 * 60;
const STAYS_AWAKE_MS = 30 * MINUTE_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** So that nobody is booked in their sleep. Null means when booking closes. */
export const defaultWaitEnd = (direction: Direction, pickupAt: Time) =>
  direction === 'to_work'
    ? addMinutes(pickupAt, -REST_BEFORE_PICKUP_MIN)
    : null;

/** The same for a rider who joins now, and so is awake for a little longer. */
export function restedWaitEnd(
  direction: Direction,
  { pickupAt, closesAt, now }: Record<'pickupAt' | 'closesAt' | 'now', Time>
): string | null {
  const usual = defaultWaitEnd(direction, pickupAt);
  if (!usual) return null;
  const quarters = Math.round((millis(now) + STAYS_AWAKE_MS) / QUARTER_HOUR_MS);
  const end = Math.max(millis(usual), quarters * QUARTER_HOUR_MS);
  return hasReached(end, closesAt) ? null : new Date(end).toISOString();
}

/** Whether a wait that ends then runs into the hours of rest. */
export function isLateWaitEnd(direction: Direction, pickupAt: Time, end: Time) {
  const usual = defaultWaitEnd(direction, pickupAt);
  return usual !== null && millis(end) > millis(usual);
}

/** Whether the rider could book the trip, or switch to it, if it weren't full. */
export function canWaitFor(
  trip: TripTime & Pick<Trip, 'id' | 'status' | 'seatsLeft'>,
  bookings: readonly Booking[],
  settings: Organisation,
  now: Time
): boolean {
  const held = seatInShift(trip, bookings);
  return (
    availabilityOf(trip, settings, now) === 'full' &&
    (!held || (held.tripId !== trip.id && canGiveUp(held, settings, now)))
  );
}

type TripTime = Pick<Trip, 'direction' | 'shiftDate'> & { departAt: Time };
type Bus = TripTime & Pick<Trip, 'id' | 'routeId'> & { finishAt: Time };

/** Whether one bus can stand in for another, going by their times alone. */
export const leavesAround = (a: TripTime, b: TripTime) =>
  a.direction === b.direction &&
  a.shiftDate === b.shiftDate &&
  Math.abs(millis(a.departAt) - millis(b.departAt)) <=
    SERVES_WITHIN_MIN * MINUTE_MS;

/** The route's other buses for a trip's shift, or around its time, nearest first. */
export function otherBusesFor<Other extends Bus>(
  full: Bus,
  trips: readonly Other[],
  shifts: readonly Hours[],
  timezone: string
): Other[] {
  const span = shiftServedBy(full, shifts, timezone)?.span;
  const gap = (trip: Bus) =>
    Math.abs(millis(trip.departAt) - millis(full.departAt));
  return trips
    .filter(({ id, routeId }) => id !== full.id && routeId === full.routeId)
    .filter(
      trip => leavesAround(trip, full) && (!span || servesShift(trip, span))
    )
    .sort((a, b) => gap(a) - gap(b));
}
