// Which shift dates and seats fall in an absence.

import type { AwayDates } from '../contracts/absences';
import type { Booking } from '../contracts/bookings';
import { includesDate } from './time';

export const isAwayOn = (shiftDate: string, absences: readonly AwayDates[]) =>
  absences.some(absence => includesDate(absence, shiftDate));

/** Those that an absence would release. A rider who is on board keeps theirs. */
export const seatsDuring = (dates: AwayDates, seats: readonly Booking[]) =>
  seats.filter(
    ({ status, shiftDate }) =>
      status === 'booked' && isAwayOn(shiftDate, [dates])
  );
