// Which of a rider's bookings still lie ahead.

import type { Booking, BookingStatus } from '../contracts/bookings';
import { millis, type Time } from './time';
import { isOpenStatus, isOverdue } from './trips';

export const ACTIVE_STATUSES: readonly BookingStatus[] = ['booked', 'attended'];

export const isActive = ({ status }: { status: BookingStatus }): boolean =>
  ACTIVE_STATUSES.includes(status);

export const isActiveSql = (booking: string) =>
  `${booking}.status IN ('${ACTIVE_STATUSES.join("', '")}')`;

/** The rider wanted the seat, and the office took it or cancelled its trip. */
export const wasTakenAway = (cause: Booking['cancelCause']): boolean =>
  cause === 'trip' || cause === 'admin';

/** Earliest first. A trip stays past its departure, until it ends. */
export const upcomingBookings = (
  bookings: readonly Booking[],
  now: Time
): Booking[] =>
  bookings
    .filter(
      booking =>
        isActive(booking) &&
        isOpenStatus(booking.tripStatus) &&
        !isOverdue(booking.finishAt, now)
    )
    .sort((a, b) => millis(a.pickupAt) - millis(b.pickupAt));
