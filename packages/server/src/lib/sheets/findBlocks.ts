// Finds the headers of a grid with people down and days across. A header has up
// to three rows, and each one further down starts another block.

import { PERSON_FIELDS } from '@shiftline/shared/contracts/admin/sheets';
import { memoize } from '../collections';
import { monthsIn, weekdaysNamed } from './calendarNames';
import {
  readDayHeading,
  readDayRow,
  spellsAWeek,
  type DayHeading,
  type DayRow,
} from './dayHeadings';
import {
  columnsUnder,
  missingFrom,
  usingOnly,
  withFields,
  type Column,
  type Header,
  type HeaderOptions,
} from './findHeader';
import { HEADER_SEARCH_ROWS, rowTexts, type Grid } from './grid';
import { fieldsOf } from './layouts';

export interface Day extends DayHeading {
  /** One, or those of its start and end. */
  columns: number[];
  /** The first column after it. */
  end: number;
}

export interface Block {
  /** The first and last row of its header. */
  top: number;
  bottom: number;
  days: Day[];
}

export type GridHeader = Header & { blocks: Block[] };

const ROWS_SAMPLED = 30;

const range = (from: number, until: number) =>
  Array.from({ length: until - from }, (_, at) => from + at);

const fieldOf = (text: string) => (text ? fieldsOf('shifts', [text])[0] : null);
const headsPeople = (text: string) =>
  PERSON_FIELDS.some(field => field === fieldOf(text));

/** Joins a row of dates or numbers with a row of weekdays. */
function joinRows(rows: DayRow[]): DayHeading[] {
  const worth = ({ days: [first], days, isCertain }: DayRow) =>
    (first?.dates || first?.number ? 4 * days.length : 0) +
    (first?.dates ? 2 : 0) +
    Number(isCertain);
  const [main, ...others] = rows.toSorted((a, b) => worth(b) - worth(a));
  const rest = others.flatMap(({ days }) => days);
  return (main?.days ?? []).map(day => ({
    ...day,
    weekday:
      day.weekday ??
      rest.find(({ column, weekday }) => weekday && column === day.column)
        ?.weekday,
  }));
}

/** A day also has the columns after it that have no heading of their own. */
function spreadDays(
  headings: DayHeading[],
  dayRows: string[][],
  parts: string[]
): Day[] {
  let width = Math.max(1, parts.length - (headings[0]?.column ?? 0));
  return headings.map((day, index) => {
    const { column } = day;
    const limit = headings[index + 1]?.column ?? column + width;
    const end =
      range(column, limit).find(at =>
        dayRows.some(
          texts =>
            texts[at] &&
            texts[at] !== texts[column] &&
            weekdaysNamed(texts[at]).length === 0
        )
      ) ?? limit;
    width = end - column;
    const all = range(column, end);
    const named = all.filter(at =>
      ['shift', 'start', 'end'].includes(fieldOf(parts[at] ?? '') ?? '')
    );
    const hours = named.filter(at => fieldOf(parts[at] ?? '') !== 'shift');
    const code = named.filter(at => !hours.includes(at));
    return {
      ...day,
      end,
      columns: [code, hours, all].find(some => some.length > 0) ?? all,
    };
  });
}

function findBlocks(grid: Grid, near: Date): Block[] {
  const read = memoize((text: string) => readDayHeading(text, near));
  const dayRowAt = memoize((row: number) =>
    readDayRow(rowTexts(grid, row), read)
  );
  const isPersonHeading = memoize(headsPeople);
  const namesPeople = (row: number) =>
    rowTexts(grid, row).some(text => isPersonHeading(text));
  /** The row has someone under a heading for people, whatever their codes or job title look like. */
  const listsSomeone = (row: number, headerRows: number[]) =>
    rowTexts(grid, row).some(
      (text, column) =>
        text &&
        !isPersonHeading(text) &&
        headerRows.some(header => isPersonHeading(grid.text(header, column)))
    );
  /** Lone letters such as L and N are days only beside a heading for people. */
  function mayBeHeader(row: number) {
    const days = rowTexts(grid, row).map(text => read(text));
    return (
      days.some(day => day?.isPlain || day?.dates || day?.number) ||
      (days.some(Boolean) && namesPeople(row))
    );
  }
  const blocks: Block[] = [];

  for (let row = 0; row < grid.height; row++) {
    const last = blocks.at(-1);
    if (!last && row === HEADER_SEARCH_ROWS) break;
    if (!mayBeHeader(row)) continue;
    const found = dayRowAt(row);
    const [first] = found?.days ?? [];
    if (!found || !first) continue;
    const isPossible =
      found.days.length > 1 || (first.dates && first.isPlain && !last);
    if (!found.isCertain && !(isPossible && namesPeople(row))) continue;
    const isSomeones =
      last &&
      !first.isPlain &&
      listsSomeone(row, range(last.top, last.bottom + 1)) &&
      !(found.isCertain && headsABlock(rowTexts(grid, row), found, last));
    if (isSomeones) continue;
    // Dates beside the days, such as those of a contract, start no block.
    const isAside =
      last &&
      !found.days.some(({ column }) =>
        last.days.some(day => day.column === column)
      );
    if (isAside && last.days.length >= found.days.length) continue;

    const holdsCodes = (other: number, letters = dayRowAt(other)) =>
      letters &&
      isWeekdayRow(letters) &&
      !letters.days.every(({ isPlain }) => isPlain) &&
      !spellsAWeek(letters) &&
      (!namesPeople(other) || listsSomeone(other, [row])) &&
      rowTexts(grid, other).slice(0, first.column).some(Boolean);
    const belongs = (other: number) =>
      other > (last?.bottom ?? -1) &&
      !holdsCodes(other) &&
      found.days.every(({ column }) =>
        dayRowAt(other)?.days.some(day => day.column === column)
      ) &&
      // Under dates or numbers only weekdays can follow, and the other way round.
      isWeekdayRow(dayRowAt(other)) !== isWeekdayRow(found) &&
      !(first.weekday && !isWeekdayRow(found));
    const rows = [row - 1, row, row + 1]
      .filter(other => other === row || belongs(other))
      .slice(0, 2);
    // Codes such as MO and DO aren't weekdays, unless they repeat the header.
    const repeats = last?.days.every(
      ({ column, text }) => grid.text(row, column) === text
    );
    if (
      rows.length === 1 &&
      isWeekdayRow(found) &&
      repeats === false &&
      !namesPeople(row)
    )
      continue;
    const next = Math.max(...rows) + 1;
    const under = rowTexts(grid, next);
    const hasParts = under
      .slice(first.column)
      .some(text => ['start', 'shift'].includes(fieldOf(text) ?? ''));
    const days = spreadDays(
      joinRows(rows.flatMap(other => dayRowAt(other) ?? [])),
      rows.map(other => rowTexts(grid, other)),
      hasParts ? under : []
    );
    const endsBelow =
      hasParts ||
      (namesPeople(next) &&
        !dayRowAt(next)?.isCertain &&
        !(
          listsSomeone(next, rows) && days.some(({ column }) => under[column])
        ));
    row = endsBelow ? next : next - 1;
    blocks.push({ top: Math.min(...rows), bottom: row, days });
  }
  // A title's two dates aren't a header.
  const [first, second] = blocks;
  // Dates in row after row are a table's columns.
  const isTable =
    first &&
    second &&
    second.top === first.bottom + 1 &&
    second.days.length === first.days.length &&
    second.days[0]?.dates;
  if (isTable) return [];
  const isTitle =
    first &&
    second &&
    first.days.length === 2 &&
    second.days.length > 2 &&
    !namesPeople(first.top);
  return isTitle ? blocks.slice(1) : blocks;
}

/** Codes may count up for a few days, but then give way to others. */
const headsABlock = (texts: string[], { days }: DayRow, last: Block) =>
  texts.some(text => monthsIn(text).length > 0) ||
  last.days.filter(({ column }) => texts[column]).length <= 1.25 * days.length;

const isWeekdayRow = (row: DayRow | undefined) =>
  !row?.days.some(({ dates, number }) => dates || number);

/** Without a heading for it, the names are in the column with the most different words. */
function guessNames(grid: Grid, { bottom, days }: Block, columns: Column[]) {
  const variety = ({ index }: Column) =>
    new Set(
      range(bottom + 1, bottom + ROWS_SAMPLED)
        .map(row => grid.text(row, index))
        .filter(text => /\p{L}{2}/u.test(text))
    ).size;
  const [best] = columns
    .filter(
      column => column.index < (days[0]?.column ?? 0) && variety(column) > 0
    )
    .sort((a, b) => variety(b) - variety(a));
  return best && !fieldOf(best.text) ? best : undefined;
}

export function findGridHeader(
  grid: Grid,
  options: HeaderOptions,
  near: Date
): GridHeader | undefined {
  const blocks = findBlocks(grid, near);
  const [block] = blocks;
  if (!block) return undefined;
  const { top, bottom, days } = block;
  // A table's only row may hold two dates.
  if (bottom === grid.height - 1 && days.length === 2 && top > 0)
    return undefined;
  const [above = [], ...rows] = range(top - 1, bottom + 1).map(row =>
    rowTexts(grid, row)
  );
  const headings = range(0, Math.max(...rows.map(({ length }) => length))).map(
    index => {
      const texts = rows.map(cells => cells[index] ?? '');
      return (
        [...texts, above[index] ?? ''].find(headsPeople) ??
        texts.findLast(Boolean) ??
        ''
      );
    }
  );
  const beside = columnsUnder(grid, bottom, headings).filter(
    ({ index }) =>
      !days.some(({ column, end }) => index >= column && index < end)
  );
  const read = usingOnly(PERSON_FIELDS, withFields(beside, options));
  const names =
    read.some(({ field }) => field) || options.columns
      ? undefined
      : guessNames(grid, block, read);
  const columns = read.map(column =>
    column === names ? { ...column, field: 'name' as const } : column
  );
  return {
    grid,
    row: bottom,
    columns,
    blocks,
    missing: missingFrom(columns, [['name', ...PERSON_FIELDS]]),
  };
}
