// Turns a timetable's clock time and weekdays into dated departures.

import type {
  ClosureFields,
  TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Organisation } from '@shiftline/shared/contracts/me';
import {
  addDays,
  daysBetween,
  instantAt,
  localDate,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';

const DAYS_AHEAD = 28;

export const PATTERN_FIELDS = [
  'direction',
  'departTime',
  'weekdays',
  'fromDate',
  'untilDate',
  'shiftOffsetDays',
] as const;

export type Pattern = Pick<
  TimetableFields & { direction: Direction },
  (typeof PATTERN_FIELDS)[number]
>;

/** All that decides, besides the timetable, when its buses leave. */
export interface Calendar extends Pick<
  Organisation,
  'timezone' | 'nightShiftEndsBy'
> {
  now: Date;
  closures: Pick<ClosureFields, 'fromDate' | 'untilDate'>[];
}

export interface Departure {
  timetableDate: string;
  departAt: Date;
  shiftDate: string;
}

export const horizonOf = ({
  now,
  timezone,
}: Pick<Calendar, 'now' | 'timezone'>): string =>
  addDays(localDate(now, timezone), DAYS_AHEAD);

export const isClosed = (
  shiftDate: string,
  { closures }: Pick<Calendar, 'closures'>
): boolean =>
  closures.some(
    ({ fromDate, untilDate }) => fromDate <= shiftDate && shiftDate <= untilDate
  );

const runsOn = ({ weekdays, fromDate, untilDate }: Pattern, date: string) =>
  weekdays.includes(weekdayOf(date)) &&
  fromDate <= date &&
  (untilDate === null || date <= untilDate);

/** From the start of today. */
export function departuresOf(
  pattern: Pattern,
  calendar: Calendar,
  until = horizonOf(calendar)
): Departure[] {
  const { now, timezone } = calendar;
  const today = localDate(now, timezone);
  const length = daysBetween(today, until) + 1;
  return Array.from({ length }, (_, day) => addDays(today, day))
    .filter(date => runsOn(pattern, date))
    .map(timetableDate => {
      const departAt = instantAt(timetableDate, pattern.departTime, timezone);
      const shiftDate =
        pattern.shiftOffsetDays === null
          ? defaultShiftDate(departAt, pattern.direction, calendar)
          : addDays(timetableDate, pattern.shiftOffsetDays);
      return { timetableDate, departAt, shiftDate };
    })
    .filter(({ shiftDate }) => !isClosed(shiftDate, calendar));
}
