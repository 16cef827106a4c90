// Reads the rows under a header, passing over what isn't part of the table.

import type {
  FirstDayQuestion,
  Layout,
} from '@shiftline/shared/contracts/admin/importQuestions';
import { IMPORT_LIMITS } from '@shiftline/shared/contracts/admin/imports';
import {
  PERSON_FIELDS,
  type Cells,
  type ImportKind,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { badRequest } from '../refusal';
import { tooManyRows } from './faults';
import { isShiftList, type Header } from './findHeader';
import { isHeadingOf } from './layouts';
import { TIME_AFTER_DATE } from './times';

export interface SheetRow {
  /** As Excel numbers it. */
  row: number;
  /** Empty cells are left out. */
  cells: Cells;
  /** In a grid, the text under each day. `resolveDay` reads the keys. */
  days?: Record<string, string> | null;
}

export interface Table {
  header: Header;
  layout: Layout;
  firstDayQuestion?: FirstDayQuestion | null;
  rows: SheetRow[];
  /** Headings that stand among a grid's days and weren't read. */
  notDays?: string[];
  /** The numbers of a grid's rows that have nothing under any day. */
  blank: number[];
  /** The numbers of rows that hold a subheading, a total or a remark. */
  notes: number[];
  /** Those whose status says so, as in an export. */
  cancelled: number[];
}

export const isNothing = (text: string) =>
  /^(\p{Pd}+|n\/?a|none|null)$/iu.test(text);

const TOTAL = /\b((sub)?totals?|totales|headcount|summe|gesamt|razem)\b/i;
const CANCELLED =
  /^(cancell?ed|storniert|abgesagt|(cancel|anul)ad[oa]|anulowan|odwołan)/i;
/** Na and Null are names. */
const NAMES: SheetField[] = ['name', 'firstName', 'surname'];
/** A row without an email that fills at most so many cells is a note. */
const NOTE_CELLS: Record<ImportKind, number> = { shifts: 2, people: 1 };

const EXPECTED: Partial<Record<SheetField, 'date' | 'time'>> = {
  date: 'date',
  endDate: 'date',
  time: 'time',
  pickupTime: 'time',
  start: 'time',
  end: 'time',
};

/** What the admin needs in order to choose the columns. */
export const headingsOf = ({ grid, columns }: Header) => ({
  sheetName: grid.name,
  headings: columns.map(({ index, ...heading }) => heading),
});

export function readCells(header: Header, row: number): Cells {
  const { grid, columns } = header;
  const cells: Cells = {};
  for (const { field, index, letters, text: heading } of columns) {
    const text = field && grid.text(row, index, EXPECTED[field]);
    if (!text) continue;
    if (isNothing(text) && !(NAMES.includes(field) && /^\w+$/.test(text)))
      continue;
    if ((cells[field] ??= text) === text) continue;
    const first = columns.find(column => column.field === field);
    throw badRequest(
      `repeated_column.${first?.text === heading ? 'same' : 'alike'}`,
      {
        first: first?.letters ?? '',
        second: letters,
        firstHeading: first?.text ?? '',
        heading,
        row: row + 1,
      }
    ).with({ details: headingsOf(header) });
  }
  // Some exports write every number as a decimal.
  cells.staffNumber &&= cells.staffNumber.replace(/^(\d+)\.0$/, '$1');
  return cells;
}

const repeatsHeader = (kind: ImportKind, { columns }: Header, cells: Cells) =>
  columns.every(({ field, text }) => {
    const typed = field && cells[field];
    return !typed || typed === text || isHeadingOf(kind, field, typed);
  });

export const isTotal = ({ grid }: Header, row: number, cells: Cells) =>
  [
    grid.text(row, 0),
    cells.date,
    ...PERSON_FIELDS.map(field => cells[field]),
  ].some((text = '') => TOTAL.test(text));

export function readTable(header: Header, kind: ImportKind): Table {
  const layout = isShiftList(header.columns) ? 'list' : 'table';
  const table: Table = {
    header,
    layout,
    rows: [],
    blank: [],
    notes: [],
    cancelled: [],
  };
  const hasDates = header.columns.some(({ field }) => field === 'date');

  for (let row = header.row + 1; row < header.grid.height; row++) {
    if (header.grid.widthOf(row) === 0) continue;
    const cells = readCells(header, row);
    if (!hasDates && cells.start)
      cells.date = cells.start.toLowerCase().replace(TIME_AFTER_DATE, '');
    if (!(cells.email ?? cells.name)?.includes('@')) {
      const filled = new Set(Object.values(cells)).size;
      if (filled === 0 || (filled > 1 && repeatsHeader(kind, header, cells)))
        continue;
      // A lone name straight under the others is a person who lacks the rest.
      const continues = (table.rows.at(-1)?.row ?? header.row + 1) === row;
      const isPerson =
        PERSON_FIELDS.some(field => field !== 'email' && cells[field]) &&
        (kind === 'people'
          ? continues && !cells.email
          : filled > 1 && cells.date);
      // A CSV keeps a merged name only in its first row.
      const isShift = filled > 1 && cells.date && (cells.shift ?? cells.start);
      if (
        (filled <= NOTE_CELLS[kind] && !isPerson && !isShift) ||
        isTotal(header, row, cells)
      ) {
        table.notes.push(row + 1);
        continue;
      }
    }
    if (kind === 'shifts' && CANCELLED.test(cells.status ?? '')) {
      table.cancelled.push(row + 1);
      continue;
    }
    if (table.rows.length === IMPORT_LIMITS.rows) throw tooManyRows();
    table.rows.push({ row: row + 1, cells });
  }
  return table;
}
