// What a rider can do about a trip, given the seats that they already hold.

import type { Booking } from '../contracts/bookings';
import type { Organisation } from '../contracts/me';
import type { Trip } from '../contracts/trips';
import { isActive, isChoice, wasCutShort, wasTakenAway } from './bookings';
import { canStillPickUp, isStranded, pickupOn } from './stranded';
import { millis, type Time } from './time';
import {
  availabilityOf,
  cancellingClosesAt,
  hasReached,
  isOverdue,
  type Availability,
} from './trips';

/** `seat_fixed`: their other seat for this shift can no longer move. */
type BookingObstacle =
  Exclude<Availability, 'open'> | 'seat_fixed' | 'already_rode';

export type BookingOption =
  | { kind: 'book' }
  | { kind: 'booked' | 'switch'; held: Booking }
  | { kind: 'none'; obstacle: BookingObstacle };

type Cutoffs = Pick<Organisation, 'bookingCutoffMin' | 'cancelCutoffMin'>;

type Shift = Pick<Trip, 'direction' | 'shiftDate'>;

export const sharesSlot = (a: Shift, b: Shift) =>
  a.direction === b.direction && a.shiftDate === b.shiftDate;

const bookingsInShift = (shift: Shift, bookings: readonly Booking[]) =>
  bookings.filter(booking => sharesSlot(booking, shift));

/** A rider has at most one in each direction on a shift date. */
export const seatInShift = (
  shift: Shift,
  bookings: readonly Booking[]
): Booking | undefined => bookingsInShift(shift, bookings).find(isActive);

/** The rider's seat on a trip or, if they have left that trip, the new seat. */
export function followSeat(
  bookings: readonly Booking[],
  { tripId, bookingId }: { tripId: string; bookingId?: string | null }
): Booking | undefined {
  const seats = bookings.filter(
    seat => seat.tripId === tripId || seat.id === bookingId
  );
  const [first] = seats;
  return (
    seats.find(({ status }) => status !== 'cancelled') ??
    (first && (seatInShift(first, bookings) ?? first))
  );
}

/** The seat that has taken the place of one read earlier, if any has. */
export function changedSince(
  shown: Booking,
  bookings: readonly Booking[]
): Booking | undefined {
  const seat = seatInShift(shown, bookings);
  return seat?.id === shown.id && isChoice(seat, shown) ? undefined : seat;
}

const isReplaced = (seat: Booking, bookings: readonly Booking[]) =>
  bookingsInShift(seat, bookings).some(
    other =>
      other !== seat &&
      (isActive(other) || millis(other.createdAt) > millis(seat.createdAt))
  );

/** The upcoming seats that an admin cancelled, unless they are rebooked. */
export const lostSeats = (bookings: readonly Booking[], now: Time): Booking[] =>
  bookings.filter(
    seat =>
      wasTakenAway(seat.cancelCause) &&
      !wasCutShort(seat) &&
      !hasReached(now, seat.finishAt) &&
      !isReplaced(seat, bookings)
  );

/** A seat whose trip was cut short, while its rider may still need a ride. */
export const seatCutShort = (
  bookings: readonly Booking[],
  now: Time
): Booking | undefined =>
  bookings.find(
    seat =>
      wasCutShort(seat) &&
      !isOverdue(seat.finishAt, now) &&
      !isReplaced(seat, bookings)
  );

export const canGiveUp = (seat: Booking, cutoffs: Cutoffs, now: Time) =>
  seat.status === 'booked' &&
  (!hasReached(now, cancellingClosesAt(seat.departAt, cutoffs)) ||
    isStranded(seat, now));

type BookableTrip = Shift &
  Pick<Trip, 'id' | 'status' | 'departAt' | 'seatsLeft' | 'problem'>;

/** For a rider stranded in its shift, a trip stays open until their pickup. */
function availabilityFor(
  trip: BookableTrip,
  bookings: readonly Booking[],
  cutoffs: Cutoffs,
  now: Time
): Availability {
  const availability = availabilityOf(trip, cutoffs, now);
  const staysOpen =
    availability === 'closed' &&
    bookingsInShift(trip, bookings).some(
      seat =>
        isStranded(seat, now) && canStillPickUp(trip, pickupOn(trip, seat), now)
    );
  if (!staysOpen) return availability;
  return trip.seatsLeft > 0 ? 'open' : 'full';
}

export function bookingOptionFor(
  trip: BookableTrip,
  bookings: readonly Booking[],
  cutoffs: Cutoffs,
  now: Time
): BookingOption {
  const held = seatInShift(trip, bookings);
  const availability = availabilityFor(trip, bookings, cutoffs, now);
  if (held?.tripId === trip.id && availability !== 'cancelled')
    return { kind: 'booked', held };
  if (availability !== 'open') return { kind: 'none', obstacle: availability };
  if (!held) return { kind: 'book' };
  if (isStranded(held, now)) return { kind: 'switch', held };
  if (held.status === 'attended')
    return { kind: 'none', obstacle: 'already_rode' };
  return canGiveUp(held, cutoffs, now)
    ? { kind: 'switch', held }
    : { kind: 'none', obstacle: 'seat_fixed' };
}
