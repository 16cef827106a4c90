// Which of a rider's bookings still lie ahead.

import type { Booking, BookingStatus, SeatChoice } from '../contracts/bookings';
import { wasCutOff } from './noShows';
import { addMinutes, millis, type Time } from './time';
import {
  AUTO_CLOSE_AFTER_MIN,
  hasReached,
  isOpenStatus,
  isOverdue,
  isTripOver,
  startOpensAt,
} from './trips';

export const ACTIVE_STATUSES: readonly BookingStatus[] = ['booked', 'attended'];

export const isActive = ({ status }: { status: BookingStatus }): boolean =>
  ACTIVE_STATUSES.includes(status);

export const isActiveSql = (booking: string) =>
  `${booking}.status IN ('${ACTIVE_STATUSES.join("', '")}')`;

/** Those that are held on trips that aren't over. */
export const comingSeats = (bookings: readonly Booking[], now: Time) =>
  bookings.filter(
    seat =>
      isActive(seat) &&
      !isTripOver({ status: seat.tripStatus, finishAt: seat.finishAt }, now)
  );

/** Whether a seat or a wait is on this trip, between these stops. */
export const isChoice = (seat: SeatChoice, choice: SeatChoice) =>
  seat.tripId === choice.tripId &&
  seat.stopId === choice.stopId &&
  seat.dropOffStopId === (choice.dropOffStopId ?? null);

/** The rider wanted the seat, and the office took it or cancelled its trip. */
export const wasTakenAway = (cause: Booking['cancelCause']): boolean =>
  cause === 'trip' || cause === 'admin';

/** Not for a rider who had given the seat up by then. */
export const wasCutShort = (
  seat: Pick<Booking, 'cutShort' | 'status' | 'cancelCause'>
): boolean =>
  seat.status === 'cancelled' ? wasCutOff(seat, seat) : seat.cutShort;

/**
 * Earliest first. A running trip stays however late it is, until it is time
 * for the rider's next one: its driver may have forgotten End.
 */
export function upcomingBookings(
  bookings: readonly Booking[],
  now: Time
): Booking[] {
  const open = bookings
    .filter(booking => isActive(booking) && isOpenStatus(booking.tripStatus))
    .sort((a, b) => millis(a.pickupAt) - millis(b.pickupAt));
  const inTime = open.filter(({ finishAt }) => !isOverdue(finishAt, now));
  if (inTime.some(({ departAt }) => hasReached(now, startOpensAt(departAt))))
    return inTime;
  // A copy saved for offline use may not know that the trip has been closed.
  const mayStillRun = ({ tripStatus, finishAt }: Booking) =>
    tripStatus === 'started' &&
    !isOverdue(addMinutes(finishAt, AUTO_CLOSE_AFTER_MIN), now);
  return open.filter(seat => inTime.includes(seat) || mayStillRun(seat));
}
