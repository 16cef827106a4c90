// Turns timetables' clock times and weekdays into the trips that they ask for.

import type { TimetableTerms } from '@shiftline/shared/contracts/admin/timetables';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Organisation } from '@shiftline/shared/contracts/me';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { shiftServedBy } from '@shiftline/shared/rules/shifts';
import {
  addDays,
  addMinutes,
  daysBetween,
  instantAt,
  localDate,
  weekdayOf,
  type Time,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import type { ClosureEntity } from '../../db/entities/Closure';
import type { TripDraft } from '../trips/addTrips';
import { includesDate, periodsOf, type Versions } from './versions';

const DAYS_AHEAD = 28;

const PATTERN_FIELDS = [
  'direction',
  'departTime',
  'weekdays',
  'fromDate',
  'untilDate',
  'shiftOffsetDays',
] as const;

type Pattern = Pick<
  TimetableTerms & { direction: Direction },
  (typeof PATTERN_FIELDS)[number]
>;

/** A timetable with all that it takes to make its trips. */
export interface Schedule extends Versions {
  id: string;
  routeId: string;
  routeName: string;
  direction: Direction;
  /** From the first stop to the last. */
  runMin: number;
}

export type ClosedDates = Pick<
  ClosureEntity,
  'fromDate' | 'untilDate' | 'routeIds' | 'shiftIds'
>;

/** All that decides, besides the timetable, when its buses leave. */
export interface Calendar extends Pick<
  Organisation,
  'timezone' | 'nightShiftEndsBy'
> {
  now: Date;
  closures: ClosedDates[];
  shifts: Shift[];
}

interface Departure {
  date: string;
  departAt: Date;
  shiftDate: string;
}

interface Run {
  routeId: string;
  direction: Direction;
  shiftDate: string;
  departAt: Time;
  finishAt: Time;
}

export type Draft = Required<TripDraft> &
  Departure & { direction: Direction; finishAt: Date };

export const horizonOf = ({
  now,
  timezone,
}: Pick<Calendar, 'now' | 'timezone'>): string =>
  addDays(localDate(now, timezone), DAYS_AHEAD);

/** A shift starts within this many days of the shift date of its buses. */
export const SHIFT_WITHIN_DAYS = 2;

/** Of each shift that a trip serves, whether it is closed. Empty far from any closure. */
export function closedShiftsOf(trip: Run, calendar: Calendar): boolean[] {
  const closures = closuresOfLine(trip, calendar).filter(
    ({ shiftIds, fromDate, untilDate }) =>
      shiftIds.length > 0 &&
      daysBetween(trip.shiftDate, fromDate) <= SHIFT_WITHIN_DAYS &&
      daysBetween(untilDate, trip.shiftDate) <= SHIFT_WITHIN_DAYS
  );
  if (closures.length === 0) return [];
  return calendar.shifts
    .flatMap(shift => shiftServedBy(trip, [shift], calendar.timezone) ?? [])
    .map(({ shift, date }) =>
      closures.some(
        closure =>
          closure.shiftIds.includes(shift.id) && includesDate(closure, date)
      )
    );
}

const closuresOfLine = ({ routeId }: Run, { closures }: Calendar) =>
  closures.filter(
    ({ routeIds }) => routeIds.length === 0 || routeIds.includes(routeId)
  );

/** A bus that a closed shift shares with a working one keeps running. */
export function isClosed(trip: Run, calendar: Calendar): boolean {
  const isDayClosed = closuresOfLine(trip, calendar).some(
    closure =>
      closure.shiftIds.length === 0 && includesDate(closure, trip.shiftDate)
  );
  if (isDayClosed) return true;
  const closed = closedShiftsOf(trip, calendar);
  return closed.length > 0 && closed.every(Boolean);
}

/** Closures aside. It begins with the start of today unless told otherwise. */
export function departuresOf(
  pattern: Pattern,
  calendar: Calendar,
  from = localDate(calendar.now, calendar.timezone),
  until = horizonOf(calendar)
): Departure[] {
  const length = daysBetween(from, until) + 1;
  return Array.from({ length }, (_, day) => addDays(from, day))
    .filter(
      date =>
        pattern.weekdays.includes(weekdayOf(date)) &&
        includesDate(pattern, date)
    )
    .map(date => {
      const departAt = instantAt(date, pattern.departTime, calendar.timezone);
      const shiftDate =
        pattern.shiftOffsetDays === null
          ? defaultShiftDate(departAt, pattern.direction, calendar)
          : addDays(date, pattern.shiftOffsetDays);
      return { date, departAt, shiftDate };
    });
}

/** The trips that these timetables ask for between two dates of departure. */
export function draftsOf(
  schedules: readonly Schedule[],
  calendar: Calendar,
  from?: string,
  until?: string
): Draft[] {
  // Hundreds of timetables share a few patterns, and timezone sums are slow.
  const byPattern = new Map<string, Departure[]>();
  function departuresIn(pattern: Pattern) {
    const key = JSON.stringify(pattern, [...PATTERN_FIELDS]);
    const departures =
      byPattern.get(key) ?? departuresOf(pattern, calendar, from, until);
    byPattern.set(key, departures);
    return departures;
  }

  return schedules.flatMap(schedule => {
    const { id: timetableId, routeId, direction, runMin } = schedule;
    const drafts = new Map<string, Draft>();
    for (const period of periodsOf(schedule))
      for (const departure of departuresIn({ ...period, direction })) {
        const timetableDate = addDays(departure.date, -period.dayOffset);
        // The last 23:50 and the first 00:10 would be the same bus twice.
        if (drafts.has(timetableDate)) continue;
        drafts.set(timetableDate, {
          ...departure,
          finishAt: addMinutes(departure.departAt, runMin),
          timetableId,
          timetableDate,
          routeId,
          direction,
          vehicleId: period.vehicleId,
          driverId: period.driverId,
        });
      }
    return [...drafts.values()].filter(draft => !isClosed(draft, calendar));
  });
}
