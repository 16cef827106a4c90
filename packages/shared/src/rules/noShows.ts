// Whether a bus left a stop early, and whether a no-show is the rider's fault.

import type { Booking, BookingStatus } from '../contracts/bookings';
import { minutesBehind } from './progress';
import { millis, SECOND_MS, type Time } from './time';

/** A bus that is more than this ahead of its printed time is early. */
export const EARLY_BEYOND_S = 60;

interface Pickup {
  pickupAt: Time;
  busLeftAt: Time | null;
}

/** Null unless the bus left over a minute early. `leftEarlySql` agrees. */
export const minutesLeftEarly = ({ pickupAt, busLeftAt }: Pickup) =>
  busLeftAt && millis(pickupAt) - millis(busLeftAt) > EARLY_BEYOND_S * SECOND_MS
    ? minutesBehind(busLeftAt, pickupAt)
    : null;

export const leftEarlySql = (pickupAt: string, busLeftAt: string) =>
  `${pickupAt} - ${busLeftAt} > interval '${EARLY_BEYOND_S} seconds'`;

export const countsAgainstRider = (
  seat: Pickup & { status: BookingStatus; excused: boolean }
): boolean =>
  seat.status === 'no_show' && !seat.excused && minutesLeftEarly(seat) === null;

/** The seat was released because its trip was cut short. */
export const wasCutOff = (
  { cancelCause }: Pick<Booking, 'cancelCause'>,
  { cutShort }: Pick<Booking, 'cutShort'>
): boolean => cutShort && cancelCause === 'trip';
