// Finds the header row of a sheet, and settles what each column is read as:
// by the admin's choice, else by an earlier one, else by its heading.

import { hash } from 'node:crypto';
import {
  chosenField,
  PERSON_FIELDS,
  sheetFieldSchema,
  type Heading,
  type ImportKind,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { columnLetters, HEADER_SEARCH_ROWS, rowTexts, type Grid } from './grid';
import { fieldsOf, REQUIRED } from './layouts';
import { wordKey } from './text';
import { timeAfterDate } from './times';

export type Column = Heading & { index: number };

export interface Header {
  grid: Grid;
  row: number;
  columns: Column[];
  missing: SheetField[];
}

/** An admin's choice, kept for files with the same headings in any order. */
export interface SavedColumns {
  headingsHash: string;
  /** By `columnIds`. */
  fields: Record<string, SheetField | null>;
}

export interface HeaderOptions {
  kind: ImportKind;
  /** As `columnChoiceSchema` has it. */
  columns?: string;
  savedColumns?: SavedColumns[];
}

const ROWS_SAMPLED = 5;

/** A heading's words, or its place if it has none or shares them. */
function columnIds(columns: Column[]): string[] {
  const keys = columns.map(({ text }) => wordKey(text));
  return columns.map(({ letters }, at) => {
    const key = keys[at];
    return key && keys.indexOf(key) === at ? key : `column ${letters}`;
  });
}

const hashOf = (kind: ImportKind, columns: Column[]) =>
  hash(
    'sha256',
    [kind, ...columns.flatMap(({ text }) => wordKey(text) || []).sort()].join()
  );

export const toSavedColumns = (
  kind: ImportKind,
  columns: Column[]
): SavedColumns => ({
  headingsHash: hashOf(kind, columns),
  fields: Object.fromEntries(
    columnIds(columns).map((id, at) => [id, columns[at]?.field ?? null])
  ),
});

/** Those with a heading, or with something in the rows under `row`. */
export function columnsUnder(
  grid: Grid,
  row: number,
  headings: string[]
): Column[] {
  const below = Array.from({ length: ROWS_SAMPLED }, (_, at) =>
    rowTexts(grid, row + 1 + at)
  );
  const length = Math.max(...[headings, ...below].map(cells => cells.length));
  return Array.from({ length }, (_, index) => ({
    index,
    letters: columnLetters(index),
    text: headings[index] ?? '',
    field: null,
  })).filter(({ index, text }) => text || below.some(cells => cells[index]));
}

export function withFields(
  columns: Column[],
  { kind, columns: choice, savedColumns = [] }: HeaderOptions
): Column[] {
  const headingsHash = hashOf(kind, columns);
  const saved = savedColumns.find(one => one.headingsHash === headingsHash);
  const savedFields = new Map(Object.entries(saved?.fields ?? {}));
  const fields =
    (choice && columns.map(({ letters }) => chosenField(choice, letters))) ||
    (saved && columnIds(columns).map(id => savedFields.get(id))) ||
    fieldsOf(
      kind,
      columns.map(({ text }) => text)
    );
  return columns.map((column, at) => ({
    ...column,
    field: fields[at] ?? null,
  }));
}

export const usingOnly = (fields: SheetField[], columns: Column[]): Column[] =>
  columns.map(column =>
    column.field && !fields.includes(column.field)
      ? { ...column, field: null }
      : column
  );

const hasAny = (columns: Column[], ...fields: SheetField[]) =>
  columns.some(({ field }) => field && fields.includes(field));

/** Its rows give shifts, and say nothing of single trips. */
export const isShiftList = (columns: Column[]) =>
  hasAny(columns, 'date', 'start') &&
  !hasAny(columns, 'direction', 'time', 'pickupTime') &&
  (hasAny(columns, 'shift', 'start') || !hasAny(columns, 'route'));

/** The roster books each person's own route and stop. */
const LIST_FIELDS: SheetField[] = [
  ...PERSON_FIELDS,
  'date',
  'endDate',
  'shift',
  'start',
  'end',
  'status',
];
const TABLE_FIELDS = sheetFieldSchema.exclude(['endDate']).options;

export const missingFrom = (columns: Column[], required: SheetField[][]) =>
  required
    .filter(group => !hasAny(columns, ...group))
    .flatMap(group => group.slice(0, 1));

export const countUsed = ({ columns }: Header): number =>
  columns.filter(({ field }) => field).length;

/** How much a row looks like a header. A title fills fewer cells than one. */
export const likeness = (header: Header): number =>
  2 * countUsed(header) + header.columns.filter(({ text }) => text).length;

function readAsHeader(grid: Grid, row: number, options: HeaderOptions): Header {
  const columns = withFields(
    columnsUnder(grid, row, rowTexts(grid, row)),
    options
  );
  // Planning programs export a shift's start with its date.
  const [start, another] = columns.filter(({ field }) => field === 'start');
  const startsAreDated =
    start && !another && timeAfterDate(grid.text(row + 1, start.index, 'time'));
  const missing = missingFrom(columns, REQUIRED[options.kind]).filter(
    field => field !== 'date' || !startsAreDated
  );
  return { grid, row, columns, missing };
}

/** The first complete header, or else the row that comes nearest to one. */
export function findHeader(grid: Grid, options: HeaderOptions): Header {
  // A choice of columns would fit every row.
  const unchosen = { ...options, columns: undefined };
  let best = readAsHeader(grid, 0, unchosen);
  const end = Math.min(grid.height, HEADER_SEARCH_ROWS);
  for (let row = 1; row < end && best.missing.length > 0; row++) {
    const header = readAsHeader(grid, row, unchosen);
    if (header.missing.length === 0 || likeness(header) > likeness(best))
      best = header;
  }
  const header = readAsHeader(grid, best.row, options);
  if (header.missing.length > 0) return header;
  const fields = isShiftList(header.columns) ? LIST_FIELDS : TABLE_FIELDS;
  return { ...header, columns: usingOnly(fields, header.columns) };
}
