// Reads typed dates, and decides the order of day and month.

import type {
  DateOrder,
  DateQuestion,
} from '@shiftline/shared/contracts/admin/imports';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays, DAY_MS, weekdayOf } from '@shiftline/shared/rules/time';
import { TIME_AFTER_DATE, twoDigits } from './times';

type Readings = DateQuestion['readings'];

/** What settles the parts that a typed date leaves open. */
export interface DateContext {
  dateOrder: DateOrder | null;
  /** A date without a year is the one within half a year of this. */
  uploadedAt: Date;
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );
const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const SERIAL_ZERO = '1899-12-30';
const HALF_YEAR_MS = 183 * DAY_MS;
const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** A word before a whole date in figures is a weekday in some language. */
const OTHER_WEEKDAY = /^\p{L}+[., ]+(?=\d+[./-]\d+[./-]\d+$)/u;
const FILLER = /\bof\b|(?<=\d)(?:st|nd|rd|th)\b|[年月日]/g;

/** From 1, or 0 if the word begins none of the names. */
const numberOf = (names: string[], word = '') =>
  names.findIndex(name => word.length > 2 && name.startsWith(word)) + 1;

function calendarDate(
  year: string | undefined,
  month: string,
  day: string,
  near: Date
): string | null {
  const rest = `${twoDigits(numberOf(MONTHS, month) || month)}-${twoDigits(day)}`;
  const date = year
    ? `${year.length === 2 ? '20' : ''}${year}-${rest}`
    : [1, 0, -1]
        .map(step => `${near.getUTCFullYear() + step}-${rest}`)
        .find(one => Math.abs(Date.parse(one) - +near) <= HALF_YEAR_MS);
  return dateSchema.safeParse(date).data ?? null;
}

const eitherWay = (date: string | null): Readings => ({
  day_first: date,
  month_first: date,
});

function readingsOfFigures(text: string, near: Date): Readings {
  if (/^[4-6]\d{4}([.,]\d+)?$/.test(text))
    return eitherWay(addDays(SERIAL_ZERO, parseInt(text)));

  const parts: string[] =
    /^(20\d\d)([01]\d)(\d\d)$/.exec(text)?.slice(1) ??
    text.replace(FILLER, ' ').match(/\d+|[^\d\s,./()\p{Pd}'’]+/gu) ??
    [];
  const [a, b, c, extra] = parts;
  if (!a || !b || extra) return eitherWay(null);
  if (/^\d{4}$/.test(a)) return eitherWay(calendarDate(a, b, c ?? '', near));
  const [dayFirst, monthFirst] = [
    calendarDate(c, b, a, near),
    calendarDate(c, a, b, near),
  ];
  return /\D/.test(a + b)
    ? eitherWay(dayFirst ?? monthFirst)
    : { day_first: dayFirst, month_first: monthFirst };
}

/** Midnight UTC is how programs write a plain date. Any other hour may be a day off. */
export const isUtcInstant = (text: string): boolean =>
  /\d[t ](?!00:00)[\d:.]+z$/i.test(text);

export const withoutWeekday = (text: string): string =>
  text.toLowerCase().replace(WEEKDAY, ' ').trim();

/** The date that the text means under each order, or null if it means none. */
export function dateReadings(text: string, near: Date): Readings {
  if (isUtcInstant(text)) return eitherWay(null);
  const figures = withoutWeekday(text)
    .replace(TIME_AFTER_DATE, '')
    .replace(OTHER_WEEKDAY, '');
  const readings = readingsOfFigures(figures, near);
  const weekday = numberOf(WEEKDAYS, WEEKDAY.exec(text.toLowerCase())?.[1]);
  const ifItFits = (date: string | null) =>
    date && weekday && weekdayOf(date) !== weekday ? null : date;
  return {
    day_first: ifItFits(readings.day_first),
    month_first: ifItFits(readings.month_first),
  };
}

/** Without an order, only a date that reads the same both ways is known. */
export function parseDate(
  text: string,
  { dateOrder, uploadedAt }: DateContext
): string | null {
  const readings = dateReadings(text, uploadedAt);
  if (dateOrder) return readings[dateOrder];
  return readings.day_first === readings.month_first
    ? readings.day_first
    : null;
}

/** A column decides its order when its one-way dates all point the same way. */
export function decideDateOrder(
  column: Iterable<string>,
  near: Date
): { dateOrder: DateOrder | null; dateQuestion: DateQuestion | null } {
  const telling = [...new Set(column)]
    .map(example => ({ example, readings: dateReadings(example, near) }))
    .filter(({ readings }) => readings.day_first !== readings.month_first);
  const onlyDayFirst = telling.some(({ readings }) => !readings.month_first);
  const onlyMonthFirst = telling.some(({ readings }) => !readings.day_first);
  if (onlyDayFirst !== onlyMonthFirst) {
    const dateOrder = onlyDayFirst ? 'day_first' : 'month_first';
    return { dateOrder, dateQuestion: null };
  }
  const twoWay = telling.find(
    ({ readings }) => readings.day_first && readings.month_first
  );
  return { dateOrder: null, dateQuestion: twoWay ?? telling[0] ?? null };
}
