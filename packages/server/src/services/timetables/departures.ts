// Turns timetables' clock times and weekdays into the trips that they ask for.

import type { TimetableTerms } from '@shiftline/shared/contracts/admin/timetables';
import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  addDays,
  addMinutes,
  daysBetween,
  includesDate,
  instantAt,
  localDate,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { horizonOf, isClosed, type Calendar } from '../shifts/calendar';
import type { TripDraft } from '../trips/addTrips';
import { periodsOf, type Versions } from './versions';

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

interface Departure {
  date: string;
  departAt: Date;
  shiftDate: string;
}

export type Draft = Required<TripDraft> &
  Departure & { direction: Direction; finishAt: Date };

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
