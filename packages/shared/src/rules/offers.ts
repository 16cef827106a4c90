// What a rider can do about a trip, given the seats that they already hold.

import type { Booking } from '../contracts/bookings';
import type { Organisation } from '../contracts/me';
import type { Trip } from '../contracts/trips';
import { isActive } from './bookings';
import type { Time } from './time';
import {
  availabilityOf,
  cancellingClosesAt,
  hasReached,
  type Availability,
} from './trips';

/** `seat_fixed`: their other seat for this shift can no longer move. */
type BookingObstacle = Exclude<Availability, 'open'> | 'seat_fixed';

export type Offer =
  | { kind: 'book' }
  | { kind: 'booked' | 'switch'; held: Booking }
  | { kind: 'none'; obstacle: BookingObstacle };

type Cutoffs = Pick<Organisation, 'bookingCutoffMin' | 'cancelCutoffMin'>;

/** A rider has at most one in each direction on a shift date. */
export const seatInShift = (
  { direction, shiftDate }: Pick<Trip, 'direction' | 'shiftDate'>,
  bookings: readonly Booking[]
): Booking | undefined =>
  bookings.find(
    booking =>
      isActive(booking) &&
      booking.direction === direction &&
      booking.shiftDate === shiftDate
  );

export const canGiveUp = (seat: Booking, cutoffs: Cutoffs, now: Time) =>
  seat.status === 'booked' &&
  !hasReached(now, cancellingClosesAt(seat.departAt, cutoffs));

export function offerOf(
  trip: Trip,
  bookings: readonly Booking[],
  cutoffs: Cutoffs,
  now: Time
): Offer {
  const held = seatInShift(trip, bookings);
  const availability = availabilityOf(trip, cutoffs, now);
  if (held?.tripId === trip.id && availability !== 'cancelled')
    return { kind: 'booked', held };
  if (availability !== 'open') return { kind: 'none', obstacle: availability };
  if (!held) return { kind: 'book' };
  return canGiveUp(held, cutoffs, now)
    ? { kind: 'switch', held }
    : { kind: 'none', obstacle: 'seat_fixed' };
}
