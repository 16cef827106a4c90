// Recognises a row of days at the top of a grid: dates, day numbers or weekdays.

import { daysBetween } from '@shiftline/shared/rules/time';
import { weekdaysNamed } from './calendarNames';
import { readTypedDate } from './dates';

export interface DayHeading {
  column: number;
  text: string;
  /** With a day and a month, each date that it can mean. */
  dates?: string[];
  /** Otherwise the day of the month, if it has one. */
  number?: number;
  /** As it is written. */
  weekday?: string;
  /** It can't well be a code, hours or a sum. */
  isPlain: boolean;
}

export interface DayRow {
  days: DayHeading[];
  /** It is a header wherever it stands. */
  isCertain: boolean;
}

const NUMBERED =
  /^(?:(\p{L}+)[.,\s-]*)?(\d\d?)(st|nd|rd|th)?(?:[.,\s(-]+(\p{L}+)?[.)]?)?$/iu;
/** "6-14" and "7.5" are more often hours than dates. */
const TWO_FIGURES = /^\d+\W+\d+$/;
const UNMISTAKABLE_RUN = 5;

type Reading = Omit<DayHeading, 'column'> | undefined;

export function readDayHeading(text: string, near: Date): Reading {
  const { readings, weekday } = readTypedDate(text, near);
  const dates = Object.values(readings).filter(date => date !== null);
  // A serial number such as 46405 may be a staff number.
  const isPlain = !TWO_FIGURES.test(text) && !/^\d{5}$/.test(text);
  return dates.length > 0
    ? { text, dates, weekday, isPlain }
    : readWithoutMonth(text);
}

function readWithoutMonth(text: string): Reading {
  const [, before, figures, ordinal, after] = NUMBERED.exec(text) ?? [];
  const weekday = figures
    ? (before ?? after)
    : /^\p{L}+(?=\.?$)/u.exec(text)?.[0];
  if (weekday && weekdaysNamed(weekday).length === 0) return undefined;
  const isPlain = Boolean(ordinal) || (weekday ?? '').length > 1;
  if (!figures) return weekday ? { text, weekday, isPlain } : undefined;
  const number = Number(figures);
  return number >= 1 && number <= 31
    ? { text, number, weekday, isPlain }
    : undefined;
}

const isNextWorkday = (from: number, to: number) =>
  to === from + 1 || (to === 1 && from >= 5);

/** A roster may leave out weekends, and one with plain dates any days. */
function follows(a: DayHeading, b: DayHeading): boolean {
  const isPlain = a.isPlain && b.isPlain;
  const isNear = (days: number) => days >= 1 && days <= (isPlain ? 7 : 3);
  if (a.dates && b.dates)
    return (
      isPlain ||
      a.dates.some(from => b.dates?.some(to => isNear(daysBetween(from, to))))
    );
  if (a.dates || b.dates) return false;
  if (a.number && b.number)
    return [0, 28, 29, 30, 31].some(month =>
      isNear(month + Number(b.number) - Number(a.number))
    );
  if (a.number || b.number) return false;
  return weekdaysNamed(a.weekday ?? '').some(from =>
    weekdaysNamed(b.weekday ?? '').some(
      to => isPlain || isNextWorkday(from, to)
    )
  );
}

/** "M T W T F" is a week, but "M M M M M" is someone's mornings. */
export function spellsAWeek({ days }: DayRow): boolean {
  const [first = [], ...rest] = days.map(day =>
    weekdaysNamed(day.weekday ?? '')
  );
  const ends = rest.reduce(
    (before, named) =>
      named.filter(to => before.some(from => isNextWorkday(from, to))),
    first
  );
  return days.length >= UNMISTAKABLE_RUN && ends.length > 0;
}

/** The longest run of days in a row. A merged heading counts once. */
export function readDayRow(
  texts: string[],
  read: (text: string) => ReturnType<typeof readDayHeading>
): DayRow | undefined {
  let run: DayHeading[] = [];
  let days = run;
  const alone = texts.map(text => (text ? read(text) : undefined));
  // Beside "lun 18", "mar 19" is a Tuesday and not in March.
  const hasNumberedDays = alone.some(
    heading => heading?.number && heading.weekday && heading.isPlain
  );
  const headings = alone.map(
    heading =>
      (hasNumberedDays && heading?.dates && readWithoutMonth(heading.text)) ||
      heading
  );
  // A date may have its weekday in a cell beside it.
  const hasDates =
    headings.filter(heading => heading?.dates && heading.isPlain).length > 1;
  headings.forEach((heading, column) => {
    if (!heading || (hasDates && !heading.dates)) return;
    const { text } = heading;
    const [day, last] = [{ column, ...heading }, run.at(-1)];
    // Saturday and Sunday may both be "S".
    if (
      last?.text === text &&
      (day.isPlain || day.number || !follows(last, day))
    )
      return;
    if (last && !follows(last, day)) run = [];
    if (run.push(day) > days.length) days = run;
  });

  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return undefined;
  // As in a title "From, 18 Jan, to, 24 Jan".
  const between = texts
    .slice(first.column, last.column)
    .filter(text => text && !read(text));
  if (days.length <= 2 * between.length) return undefined;
  // Single letters such as M, T and F are more often someone's codes.
  const least = first.dates || first.number ? UNMISTAKABLE_RUN : Infinity;
  return {
    days,
    isCertain:
      days.length >= (days.every(({ isPlain }) => isPlain) ? 2 : least),
  };
}
