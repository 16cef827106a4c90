// Reads typed dates and times, and decides the order of day and month.

import type {
  DateOrder,
  DateQuestion,
} from '@shiftline/shared/contracts/admin/imports';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays } from '@shiftline/shared/rules/time';

type Readings = DateQuestion['readings'];

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );
const SERIAL_ZERO = '1899-12-30';
const TIME_AFTER_DATE =
  /(?:(?<=\d)t|,? (?:at )?)(\d{1,2}:\d\d)(?::\d\d(?:\.\d+)?)?( ?[ap]\.?m\.?)?(z|[+-]\d\d:?\d\d)?$/;
const FILLER =
  /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of)\b|(?<=\d)(?:st|nd|rd|th)\b|[年月日]/g;
const CLOCK =
  /^(\d{1,2}?)(?: ?[:.h]? ?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m?\.?|h|hrs?|uhr)?$/;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

function calendarDate(year: string, month: string, day: string): string | null {
  const named = MONTHS.findIndex(
    name => month.length > 2 && name.startsWith(month)
  );
  const date = [
    year.length === 2 ? `20${year}` : year,
    twoDigits(named < 0 ? month : named + 1),
    twoDigits(day),
  ].join('-');
  return dateSchema.safeParse(date).success ? date : null;
}

const eitherWay = (date: string | null): Readings => ({
  day_first: date,
  month_first: date,
});

/** The date that the text means under each order, or null if it means none. */
export function dateReadings(text: string): Readings {
  const date = text.toLowerCase().replace(TIME_AFTER_DATE, '');
  if (/^[4-6]\d{4}([.,]\d+)?$/.test(date))
    return eitherWay(addDays(SERIAL_ZERO, parseInt(date)));

  const parts: string[] =
    /^(20\d\d)([01]\d)(\d\d)$/.exec(date)?.slice(1) ??
    date.replace(FILLER, ' ').match(/\d+|[^\d\s,./()\p{Pd}'’]+/gu) ??
    [];
  const [a, b, c, extra] = parts;
  if (!a || !b || !c || extra) return eitherWay(null);
  if (/^\d{4}$/.test(a)) return eitherWay(calendarDate(a, b, c));
  if (/\D/.test(a)) return eitherWay(calendarDate(c, a, b));
  if (/\D/.test(b)) return eitherWay(calendarDate(c, b, a));
  return {
    day_first: calendarDate(c, b, a),
    month_first: calendarDate(c, a, b),
  };
}

/** Without an order, only a date that reads the same both ways is known. */
export function parseDate(
  text: string,
  order: DateOrder | null
): string | null {
  const readings = dateReadings(text);
  if (order) return readings[order];
  return readings.day_first === readings.month_first
    ? readings.day_first
    : null;
}

/** A column decides its order when its one-way dates all point the same way. */
export function decideDateOrder(column: Iterable<string>): {
  dateOrder: DateOrder | null;
  dateQuestion: DateQuestion | null;
} {
  const telling = [...new Set(column)]
    .map(example => ({ example, readings: dateReadings(example) }))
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

/** The local time in a cell that holds a date and a time. */
function timeAfterDate(text: string): string | null {
  const [, clock, half = '', zone] =
    TIME_AFTER_DATE.exec(text.toLowerCase()) ?? [];
  return clock && !zone ? parseClock(clock + half) : null;
}

function parseClock(text: string): string | null {
  const [, hourText, minute = '00', half] = CLOCK.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || Number(minute) > 59 || hour > (half ? 12 : 23)) return null;
  const fromMidnight = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(fromMidnight)}:${minute}`;
}

/** "05:10", from "5:10", "5.10 am", "0510" or Excel's fraction of a day. */
export function parseTime(text: string): string | null {
  if (/^0[.,](\d|\d{3,})$/.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * 24 * 60);
    return parseClock(`${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`);
  }
  return parseClock(text.toLowerCase()) ?? timeAfterDate(text);
}
