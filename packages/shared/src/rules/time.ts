// Moves between instants and an organisation's calendar. Dates are YYYY-MM-DD
// text throughout, so the zone of the phone or server never plays a part.

import moment from 'moment-timezone';

export type Time = Date | string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;

/** How far a phone's corrected clock, or another server's, may be off. */
export const CLOCK_SKEW_MS = 30 * SECOND_MS;

const DATE = 'YYYY-MM-DD';

export const millis = (time: Time): number =>
  typeof time === 'number' ? time : new Date(time).getTime();

export const addMinutes = (time: Time, minutes: number): Date =>
  new Date(millis(time) + minutes * MINUTE_MS);

export const daysBefore = (time: Time, days: number): Date =>
  new Date(millis(time) - days * DAY_MS);

export const timezoneNames = (): string[] => moment.tz.names();

export const formatInZone = (time: Time, timezone: string, pattern: string) =>
  moment.tz(millis(time), timezone).format(pattern);

export const localDate = (time: Time, timezone: string): string =>
  formatInZone(time, timezone, DATE);

/** "05:10" */
export const localTime = (time: Time, timezone: string): string =>
  formatInZone(time, timezone, 'HH:mm');

export const minuteOfDay = (clockTime: string): number =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** "06:15" for 375, and for that minute of any other day. */
export const clockOf = (minute: number): string =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

/** What the zone's clocks show, to the minute, counted as if it were UTC. */
export const wallClockMs = (time: Time, timezone: string): number =>
  Date.parse(formatInZone(time, timezone, 'YYYY-MM-DDTHH:mm[Z]'));

/** A time that summer time skips moves forward; a repeated one is the first. */
export const instantAt = (
  date: string,
  clockTime: string,
  timezone: string
): Date =>
  moment.tz(`${date} ${clockTime}`, `${DATE} HH:mm`, timezone).toDate();

/** From the start of `from` up to, but not including, the day after `to`. */
export const spanOfDates = (from: string, to: string, timezone: string) => ({
  start: instantAt(from, '00:00', timezone),
  end: instantAt(addDays(to, 1), '00:00', timezone),
});

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const datesFrom = (first: string, length: number): string[] =>
  Array.from({ length }, (_, days) => addDays(first, days));

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Both ends count. With no `untilDate` there is no end. */
export const includesDate = (
  { fromDate, untilDate }: { fromDate: string; untilDate: string | null },
  date: string
) => fromDate <= date && date <= (untilDate ?? date);

export const addMonths = (month: string, months: number): string =>
  moment.utc(month, 'YYYY-MM').add(months, 'months').format('YYYY-MM');

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date: string): number =>
  new Date(date).getUTCDay() || 7;

/** Its Monday. */
export const startOfWeek = (date: string) => addDays(date, 1 - weekdayOf(date));

interface CalendarNames {
  weekdays: string[];
  weekdaysShort: string[];
  /** `format` follows a day's number: "styczeń", but "14 stycznia". */
  months: Record<'standalone' | 'format', string[]>;
  monthsShort: string[];
}

/** Dates are written with these names from here on. Weeks start on Sunday. */
export function setCalendarNames(names: CalendarNames): void {
  moment.updateLocale(moment.locale(), names);
}

/** "Tue 12 Jan" unless another pattern is given. */
export const formatDate = (date: string, pattern = 'ddd D MMM'): string =>
  moment.utc(date, DATE).format(pattern);
