// When a trip can be booked, cancelled and started, and which shift it serves.

import type { Direction } from '../contracts/fields';
import type { Organisation } from '../contracts/me';
import type { TripStatus } from '../contracts/trips';
import { withFallback } from '../words/unknownValues';
import {
  addDays,
  datesFrom,
  addMinutes,
  daysBefore,
  localDate,
  localTime,
  millis,
  type Time,
} from './time';

export const BOOKING_WINDOW_DAYS = 7;
export const START_OPENS_MIN = 30;
export const AUTO_CLOSE_AFTER_MIN = 6 * 60;
/** How long past its last stop a trip that nobody started or ended counts. */
export const OVERDUE_AFTER_MIN = 60;

export const DIRECTION_NAMES: Record<Direction, string> = withFallback(
  {
    to_work: 'To work',
    to_home: 'To home',
  },
  String
);

const NEXT_STATUSES: Record<TripStatus, TripStatus[]> = withFallback(
  {
    scheduled: ['started', 'cancelled'],
    started: ['completed'],
    completed: [],
    cancelled: [],
  },
  () => []
);

export const canBecome = (from: TripStatus, to: TripStatus): boolean =>
  NEXT_STATUSES[from].includes(to);

export const isOpenStatus = (status: TripStatus): boolean =>
  NEXT_STATUSES[status].length > 0;

export const timeAtStop = (departAt: Time, stop: { offsetMin: number }): Date =>
  addMinutes(departAt, stop.offsetMin);

/** A seven-day window from now covers eight dates. */
export const bookableDates = (today: string): string[] =>
  datesFrom(today, BOOKING_WINDOW_DAYS + 1);

export const bookingOpensAt = (departAt: Time): Date =>
  daysBefore(departAt, BOOKING_WINDOW_DAYS);

export const bookingClosesAt = (
  departAt: Time,
  { bookingCutoffMin }: Pick<Organisation, 'bookingCutoffMin'>
): Date => addMinutes(departAt, -bookingCutoffMin);

export const cancellingClosesAt = (
  departAt: Time,
  { cancelCutoffMin }: Pick<Organisation, 'cancelCutoffMin'>
): Date => addMinutes(departAt, -cancelCutoffMin);

export const startOpensAt = (departAt: Time): Date =>
  addMinutes(departAt, -START_OPENS_MIN);

/** True from the very moment itself: at exactly 30 minutes it is closed. */
export const hasReached = (now: Time, moment: Time): boolean =>
  millis(now) >= millis(moment);

/** A trip that was due at its last stop by this time no longer counts. */
export const overdueIfDueBy = (now: Time): Date =>
  addMinutes(now, -OVERDUE_AFTER_MIN);

export const isOverdue = (finishAt: Time, now: Time): boolean =>
  hasReached(overdueIfDueBy(now), finishAt);

interface TripState {
  status: TripStatus;
  finishAt: Time;
}

/** A running trip is never over, however late. `isTripOverSql` says the same. */
export const isTripOver = ({ status, finishAt }: TripState, now: Time) =>
  status === 'scheduled' ? isOverdue(finishAt, now) : status !== 'started';

/** No trip takes a day, and the bound on departure lets an index skip history. */
export const isTripOverSql = (trip: string, now: string) => `NOT (
  ${trip}.status = 'started' OR ${trip}.status = 'scheduled'
  AND ${trip}."departAt" > CAST(${now} AS timestamptz) - interval '1 day'
  AND ${trip}."finishAt" > CAST(${now} AS timestamptz) - interval '${OVERDUE_AFTER_MIN} min')`;

/** Over, and not just because it was cancelled: nobody would still expect it. */
export const isTripPast = (trip: TripState, now: Time) =>
  trip.status === 'cancelled'
    ? isOverdue(trip.finishAt, now)
    : isTripOver(trip, now);

/** More than 24 hours ahead, a new driver is no news to a trip's riders. */
export const isDriverNews = (trip: { departAt: Time }, now: Time) =>
  hasReached(now, daysBefore(trip.departAt, 1));

export type Availability =
  'open' | 'full' | 'closed' | 'not_open_yet' | 'cancelled';

/** Whether a rider could take a seat now. */
export function availabilityOf(
  trip: { status: TripStatus; departAt: Time; seatsLeft: number },
  settings: Pick<Organisation, 'bookingCutoffMin'>,
  now: Time
): Availability {
  if (trip.status === 'cancelled') return 'cancelled';
  if (trip.status === 'completed') return 'closed';
  if (hasReached(now, bookingClosesAt(trip.departAt, settings)))
    return 'closed';
  if (!hasReached(now, bookingOpensAt(trip.departAt))) return 'not_open_yet';
  return trip.seatsLeft > 0 ? 'open' : 'full';
}

/** A morning trip home ends the night shift that began the day before. */
export function defaultShiftDate(
  departAt: Time,
  direction: Direction,
  {
    timezone,
    nightShiftEndsBy,
  }: Pick<Organisation, 'timezone' | 'nightShiftEndsBy'>
): string {
  const date = localDate(departAt, timezone);
  const endsNightShift =
    direction === 'to_home' && localTime(departAt, timezone) < nightShiftEndsBy;
  return endsNightShift ? addDays(date, -1) : date;
}

export const oppositeOf = (direction: Direction): Direction =>
  direction === 'to_work' ? 'to_home' : 'to_work';
