// Reads the rows of a grid: each person's cells, by the day that they stand under.

import { IMPORT_LIMITS } from '@shiftline/shared/contracts/admin/imports';
import { badRequest } from '../refusal';
import { monthsIn } from './calendarNames';
import { tooManyDays } from './faults';
import type { Block, Day, GridHeader } from './findBlocks';
import { rowTexts, type Grid } from './grid';
import { dayLabeller } from './gridDates';
import {
  isNothing,
  isTotal,
  readCells,
  type SheetRow,
  type Table,
} from './readTable';
import { parseTime } from './times';

const TITLE_ROWS = 6;

/** A start and an end become hours, without their sum. Anything else is asked about whole. */
function readDay(grid: Grid, row: number, { columns }: Day): string {
  const expected = columns.length > 1 ? 'time' : undefined;
  const texts = columns
    .map(at => grid.text(row, at, expected))
    .filter(text => text && !isNothing(text));
  if (texts.length < 2) return texts[0] ?? '';
  const [first = '', ...others] = new Set(texts);
  const expectedCells = parseTime(first) ? 1 : 0;
  const endsWithSum =
    others.length === expectedCells + 1 &&
    /^[\d.,:]+$/.test(others.at(-1) ?? '');
  return [first, ...(endsWithSum ? others.slice(0, -1) : others)].join('-');
}

const isClockTime = (text = '') => /[:.]\d\d/.test(text) && parseTime(text);

/** Someone may have a row of starts, and under it one of ends. Undefined if not. */
function joinHours(starts: string[], ends: string[]): string[] | undefined {
  const isEnd = (text = '', day: number) => text && text !== starts[day];
  const fits =
    ends.some(isEnd) &&
    ends.every(
      (end, day) =>
        !isEnd(end, day) || (isClockTime(starts[day]) && isClockTime(end))
    );
  return fits
    ? starts.map((start, day) =>
        isEnd(ends[day], day) ? `${start}-${ends[day]}` : start
      )
    : undefined;
}

/** The text around a block's days, down from the row after the last person's. */
function titlesOf(
  grid: Grid,
  { top, bottom, days }: Block,
  from: number
): string[] {
  const titles: string[] = [];
  for (let row = Math.max(from, top - TITLE_ROWS); row <= bottom; row++)
    titles.push(
      ...rowTexts(grid, row).slice(0, row < top ? undefined : days[0]?.column)
    );
  const hasMonth = titles.some(title => monthsIn(title).length > 0);
  return [
    ...new Set(hasMonth || from > 0 ? titles : [...titles, grid.name ?? '']),
  ].filter(Boolean);
}

/** Headings among the days that have a figure but mean no day, such as "Mo 18 stocktake". */
function oddHeadings(
  { grid, columns }: GridHeader,
  { top, bottom, days }: Block
): string[] {
  const [first = 0, last = 0] = [days[0]?.column, days.at(-1)?.end];
  const isRead = (at: number) =>
    days.some(({ column, end }) => at >= column && at < end) ||
    columns.some(({ index, field }) => field && index === at);
  return [...new Set([top, bottom])].flatMap(row =>
    rowTexts(grid, row).filter(
      (text, at) =>
        at >= first - 1 && at <= last && /\d/.test(text) && !isRead(at)
    )
  );
}

export function readGrid(header: GridHeader, near: Date): Table {
  const { grid, blocks } = header;
  const table: Table = {
    header,
    layout: 'grid',
    rows: [],
    notes: [],
    cancelled: [],
    blank: [],
  };
  const { label, question } = dayLabeller(near);
  let dayCount = 0;
  const unfilled: SheetRow[] = [];

  blocks.forEach((block, index) => {
    const titles = titlesOf(grid, block, table.rows.at(-1)?.row ?? 0);
    const labels = label({ days: block.days, titles });
    const twice = labels.findIndex((one, at) => labels.indexOf(one) < at);
    const again = block.days[twice];
    if (again)
      throw badRequest('repeated_column.day', {
        heading: again.text,
        row: block.top + 1,
      });
    const byDay = (texts: string[]) =>
      Object.fromEntries(labels.map((day, at) => [day, texts[at] ?? '']));

    for (
      let row = block.bottom + 1;
      row < (blocks[index + 1]?.top ?? grid.height);
      row++
    ) {
      if (grid.widthOf(row) === 0) continue;
      const cells = readCells(header, row);
      const texts = block.days.map(day => readDay(grid, row, day));
      const names = Object.values(cells);
      const above = table.rows.at(-1);
      const hours =
        above?.row === row &&
        names.every(name => Object.values(above.cells).includes(name)) &&
        joinHours(
          labels.map(day => above.days?.[day] ?? ''),
          texts
        );
      if (hours) {
        above.days = byDay(hours);
        continue;
      }
      const [person] = names;
      // A subheading may be merged across the days.
      const isFilled = texts.some(
        text => text && (!person || names.some(name => name !== text))
      );
      const isEntry = person && !isTotal(header, row, cells);
      if (!isEntry || !isFilled) {
        const isMonth = [person, ...texts].some(
          text => text && monthsIn(text).length > 0
        );
        if ((person || isFilled) && !isMonth)
          (isFilled ? table.notes : table.blank).push(row + 1);
      }
      if (!isEntry) continue;
      if ((dayCount += texts.length) > IMPORT_LIMITS.gridCells)
        throw tooManyDays();
      const days = byDay(isFilled ? texts : []);
      (isFilled ? table.rows : unfilled).push({ row: row + 1, cells, days });
    }
  });
  // Someone whose days are all blank may have seats to ask about.
  const rows =
    table.rows.length > 0
      ? [...table.rows, ...unfilled].sort((a, b) => a.row - b.row)
      : [];
  return {
    ...table,
    rows,
    firstDayQuestion: question(),
    notDays: blocks.flatMap(block => oddHeadings(header, block)),
  };
}
