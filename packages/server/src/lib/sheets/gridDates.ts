// Works out the date of each of a grid's days. Where the sheet doesn't settle
// the month, a day is labelled by its distance from the first, which is asked for.

import type { FirstDayQuestion } from '@shiftline/shared/contracts/admin/importQuestions';
import { dateSchema } from '@shiftline/shared/contracts/fields';
import { addDays, addMonths, formatDate } from '@shiftline/shared/rules/time';
import { monthsIn, weekdaysNamed } from './calendarNames';
import { dateReadings, fitsWeekday } from './dates';
import { readDayHeading, type DayHeading } from './dayHeadings';
import { twoDigits } from './times';

/** The days of one header, and the other text in and above it. */
interface DatedBlock {
  days: DayHeading[];
  titles: string[];
}

/** "+1/18" is the 18th of the month after the first day's, and "+3" three days after it. */
const RELATIVE = /\+(-?\d+)(?:\/(\d+))?$/;
const WEEK_NUMBER = /\b(?:week|wk|kw|woche|semana|tydzień)\W*(\d\d?)\b/i;
const DATE_IN_TITLE =
  /\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-]\d{2,4}|\d\d?(?:st|nd|rd|th|\.)? \p{L}{3,}(?: 20\d\d)?/gu;
/** The day on which a sheet was made says nothing of the days that it covers. */
const DATE_OF_ISSUE = new RegExp(
  '\\b(?:printed|issued|updated|revised|created|exported|generated|published|stand|erstellt|gedruckt|ge(?:ä|ae)ndert|' +
    'actualizado|impreso|emitido|wydrukowano|sporządzono|aktualizacja)' +
    `\\D{1,16}(?:${DATE_IN_TITLE.source}|\\d\\d?, 20\\d\\d)`,
  'giu'
);
const WHOLE_MONTH = 20;
const HALF_A_YEAR_WEEKS = 26;

/** The label as a typed date. Undefined while the first day is unknown. */
export function resolveDay(
  label: string,
  firstDate: string | null | undefined
) {
  const [relative, offset, number] = RELATIVE.exec(label) ?? [];
  if (!relative) return label;
  if (!firstDate) return undefined;
  return label.replace(
    relative,
    number
      ? `${addMonths(firstDate.slice(0, 7), Number(offset))}-${twoDigits(number)}`
      : addDays(firstDate, Number(offset))
  );
}

const yearsIn = (titles: string[]) => [
  ...new Set(titles.join(' ').match(/\b20\d\d\b(?!-\d{4})/g)),
];

const datesIn = (titles: string[], near: Date) =>
  (titles.join('\n').match(DATE_IN_TITLE) ?? []).flatMap(text =>
    Object.values(dateReadings(text, near)).filter(date => date !== null)
  );

/** As YYYY-MM. One with no year is the nearest. */
function monthsInTitles(titles: string[], near: Date): string[] {
  const named = yearsIn(titles);
  const years =
    named.length > 0
      ? named
      : [-1, 0, 1].map(step => near.getUTCFullYear() + step);
  const away = (month: string) => Math.abs(Date.parse(month) - +near);
  const numbers = titles.flatMap(title => {
    const figures = /(?<![\d./-])(0?[1-9]|1[0-2])[./]20\d\d\b/.exec(title)?.[1];
    return figures && !WEEK_NUMBER.test(title)
      ? Number(figures)
      : monthsIn(title);
  });
  const months = numbers.flatMap(number =>
    years
      .map(year => `${year}-${twoDigits(number)}`)
      .sort((a, b) => away(a) - away(b))
      .slice(0, 1)
  );
  return [...new Set(months)];
}

/** Counts on from `last`, the place of the day before these. */
function countOn(days: DayHeading[], last?: { offset: number; step: number }) {
  return days.map(({ number, weekday = '' }, index) => {
    const { offset = 0, step: before = 0 } = last ?? {};
    if (number)
      return (last = {
        offset: offset + Number(number < before),
        step: number,
      });
    const distance = (to: number) => (to - before + 6) % 7;
    const next = weekdaysNamed(days[index + 1]?.weekday ?? '');
    const named = weekdaysNamed(weekday).sort(
      (a, b) => distance(a) - distance(b)
    );
    const step =
      (!last && named.find(one => next.includes((one % 7) + 1))) ||
      named[0] ||
      1;
    return (last = { offset: last ? offset + distance(step) + 1 : 0, step });
  });
}
type Place = ReturnType<typeof countOn>[number];

const labelsOf = (days: DayHeading[], places: Place[]) =>
  days.map(({ number, weekday = '' }, index) =>
    `${weekday} +${places[index]?.offset}${number ? `/${number}` : ''}`.trim()
  );

/** The dates of a block that begins on `first`, if they exist and fit their weekdays. */
function datesStartingOn(
  first: string,
  days: DayHeading[]
): string[] | undefined {
  if (!dateSchema.safeParse(first).success) return undefined;
  const dates = labelsOf(days, countOn(days)).map(
    label => resolveDay(label, first)?.slice(-10) ?? ''
  );
  // A template for any month ends with days that a short month lacks.
  const fits = (date: string, index: number) =>
    dateSchema.safeParse(date).success
      ? fitsWeekday(date, days[index]?.weekday)
      : days.length > WHOLE_MONTH && index >= days.length - 3;
  return dates[0] === first && dates.every(fits) ? dates : undefined;
}

/** The first date, if the block's titles and weekdays leave only one. */
function settleFirstDate(
  { days, titles }: DatedBlock,
  near: Date
): string | undefined {
  const number = days[0]?.number;
  const months = number ? monthsInTitles(titles, near) : [];
  const candidates = new Set([
    ...datesIn(titles, near),
    // "January" may head 28 December to 3 January.
    ...months.flatMap(month =>
      [0, -1].map(step => `${addMonths(month, step)}-${twoDigits(number ?? 1)}`)
    ),
  ]);
  const rated = [...candidates].flatMap(first => {
    const dates = datesStartingOn(first, days);
    if (!dates) return [];
    const inMonths = months.map(
      month => dates.filter(date => date.startsWith(month)).length
    );
    const score =
      inMonths.filter(Boolean).length +
      Number(inMonths.some(count => count >= WHOLE_MONTH));
    return score > 0 || months.length === 0 ? { first, score } : [];
  });
  const [best, next] = rated.sort((a, b) => b.score - a.score);
  return best?.score === next?.score ? undefined : best?.first;
}

function questionOn({ days }: DatedBlock, near: Date): FirstDayQuestion {
  const { number, weekday } = days[0] ?? {};
  const today = near.toISOString().slice(0, 10);
  const nearby = number
    ? Array.from(
        { length: 14 },
        (_, at) =>
          `${addMonths(today.slice(0, 7), at - 1)}-${twoDigits(number)}`
      )
    : Array.from({ length: 28 }, (_, at) => addDays(today, at - 6));
  return {
    heading: [weekday, number].filter(Boolean).join(' '),
    dates: nearby
      .filter(first => (datesStartingOn(first, days)?.at(-1) ?? '') >= today)
      .slice(0, 4),
  };
}

/** "18 Jan" under a title that names one year is of that year. */
function withYear({ days, titles }: DatedBlock, near: Date): string[] {
  const [year, another] = yearsIn(titles);
  const spansYears =
    new Set(days.map(({ dates }) => formatDate(dates?.[0] ?? '', 'YYYY')))
      .size > 1;
  return days.map(({ text, weekday }) => {
    const dated = `${text} ${year}`;
    const takesYear =
      year && !another && !spansYears && readDayHeading(dated, near)?.dates;
    const date = takesYear ? dated : text;
    return weekday && !text.toLowerCase().includes(weekday.toLowerCase())
      ? `${weekday} ${date}`
      : date;
  });
}

const weekNumberOf = ({ titles }: DatedBlock) =>
  Number(WEEK_NUMBER.exec(titles.join(' '))?.[1]);

/** Call `label` with each block from the top. One with no month of its own follows the last. */
export function dayLabeller(near: Date) {
  const known = new Map<string, string[]>();
  let question: FirstDayQuestion | null = null;
  let run: { firstDate?: string; last?: Place; week?: number } | undefined;

  function label({ days, titles }: DatedBlock): string[] {
    const block = {
      days,
      titles: titles.join('\n').replace(DATE_OF_ISSUE, '').split('\n'),
    };
    if (days[0]?.dates) return withYear(block, near);
    const firstDate = settleFirstDate(block, near);
    const heading = days
      .map(({ number, weekday }) => number ?? weekday?.toLowerCase())
      .join();
    // Weekdays alone are a repeated header, unless the week's number differs.
    const week = days[0]?.number ? '' : weekNumberOf(block) || '';
    const repeated = known.get(heading + week);
    const months = monthsInTitles(block.titles, near);
    const isElsewhere =
      months.length > 0 &&
      !months.some(month => repeated?.join().includes(month));
    if (repeated && !firstDate && !(isElsewhere && run?.firstDate))
      return repeated;

    if (!run && !firstDate) question = questionOn(block, near);
    if (!run || firstDate) run = { firstDate };
    // Numbered weeks may skip some, or count down. A new year starts them again.
    const weeksOn = week && run.week ? week - run.week : 1;
    if (run.last && weeksOn !== 0 && Math.abs(weeksOn) < HALF_A_YEAR_WEEKS)
      run.last = { ...run.last, offset: run.last.offset + 7 * (weeksOn - 1) };
    // A longer block spans weeks that its number doesn't count.
    run.week = (days.length <= 7 && week) || undefined;
    const places = countOn(days, run.last);
    run.last = places.at(-1);
    const labels = labelsOf(days, places).map(
      one => resolveDay(one, run?.firstDate) ?? one
    );
    known.set(heading, labels).set(heading + week, labels);
    return labels;
  }
  return { label, question: () => question };
}
