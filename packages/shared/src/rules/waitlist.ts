// How long a rider waits for a seat, and which other buses would do meanwhile.

import type { Booking } from '../contracts/bookings';
import type { Direction } from '../contracts/fields';
import type { Organisation } from '../contracts/me';
import type { Hours } from '../contracts/shifts';
import type { Trip } from '../contracts/trips';
import { canGiveUp, seatInShift } from './bookingOptions';
import { SERVES_WITHIN_MIN, servesShift, shiftServedBy } from './shifts';
import { addMinutes, millis, MINUTE_MS, type Time } from './time';
import { availabilityOf } from './trips';

const REST_BEFORE_PICKUP_MIN = 8 * 60;

/** So that nobody is booked in their sleep. Null means when booking closes. */
export const defaultWaitEnd = (direction: Direction, pickupAt: Time) =>
  direction === 'to_work'
    ? addMinutes(pickupAt, -REST_BEFORE_PICKUP_MIN)
    : null;

/** Whether the rider could book the trip, or switch to it, if it weren't full. */
export function canWaitFor(
  trip: Departure & Pick<Trip, 'id' | 'status' | 'seatsLeft'>,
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

type Departure = Pick<Trip, 'direction' | 'shiftDate'> & { departAt: Time };

/** Whether one bus can stand in for another, going by their times alone. */
export const leavesAround = (a: Departure, b: Departure) =>
  a.direction === b.direction &&
  a.shiftDate === b.shiftDate &&
  Math.abs(millis(a.departAt) - millis(b.departAt)) <=
    SERVES_WITHIN_MIN * MINUTE_MS;

/** The route's other buses for a trip's shift, or around its time, nearest first. */
export function otherBusesFor(
  full: Pick<Trip, 'id' | 'routeId' | 'finishAt'> & Departure,
  trips: readonly Trip[],
  shifts: readonly Hours[],
  timezone: string
): Trip[] {
  const span = shiftServedBy(full, shifts, timezone)?.span;
  const gap = (trip: Trip) =>
    Math.abs(millis(trip.departAt) - millis(full.departAt));
  return trips
    .filter(({ id, routeId }) => id !== full.id && routeId === full.routeId)
    .filter(
      trip => leavesAround(trip, full) && (!span || servesShift(trip, span))
    )
    .sort((a, b) => gap(a) - gap(b));
}
