// Which shift dates and seats fall in an absence.

import type { AwayDates } from '../contracts/absences';
import type { Booking } from '../contracts/bookings';

export const isAwayOn = (shiftDate: string, absences: readonly AwayDates[]) =>
  absences.some(
    ({ fromDate, untilDate }) => fromDate <= shiftDate && shiftDate <= untilDate
  );

/** Those that an absence would release. A rider who is on board keeps theirs. */
export const seatsDuring = (dates: AwayDates, seats: readonly Booking[]) =>
  seats.filter(
    ({ status, shiftDate }) =>
      status === 'booked' && isAwayOn(shiftDate, [dates])
  );
