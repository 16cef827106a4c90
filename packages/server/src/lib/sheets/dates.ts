// Reads typed dates, and decides the order of day and month.

import type {
  DateOrder,
  DateQuestion,
} from '@shiftline/shared/contracts/admin/importQuestions';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays, DAY_MS, weekdayOf } from '@shiftline/shared/rules/time';
import { monthNamed, weekdaysNamed } from './calendarNames';
import { TIME_AFTER_DATE, twoDigits } from './times';

type Readings = DateQuestion['readings'];

/** What settles the parts that a typed date leaves open. */
export interface DateContext {
  dateOrder: DateOrder | null;
  /** A date without a year is the one within half a year of this. */
  uploadedAt: Date;
}

const SERIAL_ZERO = '1899-12-30';
const HALF_YEAR_MS = 183 * DAY_MS;
const FILLER = /\b(?:of|de)\b|(?<=\d)(?:st|nd|rd|th| ?r)\b|[年月日]/g;
const PART = /\d+|[^\d\s,./()\p{Pd}'’]+/gu;

function calendarDate(
  year: string | undefined,
  month: string,
  day: string,
  near: Date
): string | null {
  const rest = `${twoDigits(monthNamed(month) ?? month)}-${twoDigits(day)}`;
  // Most cells of a grid end here, and a refusal by the schema is slow.
  if (!/^\d\d-\d\d$/.test(rest)) return null;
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

function readingsOfParts(parts: string[], near: Date): Readings {
  const [a, b, c, extra] =
    /^(20\d\d)([01]\d)(\d\d)$/.exec(parts.join())?.slice(1) ?? parts;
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

/** The word, first or last, that stands for the weekday. */
function weekdayIn(parts: string[], text: string): string | undefined {
  const words = parts.filter(part => /\D/.test(part));
  const figures = parts.length - words.length;
  return [parts[0], parts.at(-1)].find((word = '') => {
    if (!words.includes(word)) return false;
    // Before a whole date in figures it is one in some language.
    if (figures === 3 && word === parts[0]) return true;
    // "Mar" is a month, and in Spanish a weekday.
    const isMonth =
      words.length === 1 && monthNamed(word) && !/\d[./]\d/.test(text);
    return !isMonth && weekdaysNamed(word).length > 0;
  });
}

/** What the text means under each order, whether or not its weekday fits. */
export function readTypedDate(
  typed: string,
  near: Date
): { readings: Readings; weekday?: string } {
  if (isUtcInstant(typed) || !/\d/.test(typed))
    return { readings: eitherWay(null) };
  if (/^[4-6]\d{4}([.,]\d+)?$/.test(typed))
    return { readings: eitherWay(addDays(SERIAL_ZERO, parseInt(typed))) };
  const text = typed
    .toLowerCase()
    .replace(TIME_AFTER_DATE, '')
    .replace(FILLER, ' ');
  const parts: string[] = text.match(PART) ?? [];
  const weekday = weekdayIn(parts, text);
  if (weekday) parts.splice(parts.indexOf(weekday), 1);
  return { readings: readingsOfParts(parts, near), weekday };
}

export function fitsWeekday(date: string, word = ''): boolean {
  const named = weekdaysNamed(word);
  return named.length === 0 || named.includes(weekdayOf(date));
}

/** The date that the text means under each order, or null if it means none. */
export function dateReadings(text: string, near: Date): Readings {
  const { readings, weekday } = readTypedDate(text, near);
  const ifItFits = (date: string | null) =>
    date && fitsWeekday(date, weekday) ? date : null;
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
