// From an uploaded file to the rows of its table.

import type {
  DateOrder,
  DateQuestion,
  UploadQuery,
} from '@shiftline/shared/contracts/admin/imports';
import {
  SHEET_COLUMNS,
  type Cells,
  type Heading,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/sheets';
import {
  firstFew,
  joined,
  phrase,
  type KeyUnder,
} from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { badRequest } from '../refusal';
import { decideDateOrder, type DateContext } from './dates';
import { emptyFile } from './faults';
import {
  countUsed,
  findHeader,
  likeness,
  toSavedColumns,
  type Header,
  type HeaderOptions,
  type SavedColumns,
} from './findHeader';
import { openFile, type Upload } from './openFile';
import { headingsOf, readTable, type SheetRow, type Table } from './readTable';
import { tidy } from './text';

export type ReadOptions = HeaderOptions &
  Pick<UploadQuery, 'sheet'> &
  Pick<DateContext, 'uploadedAt'>;

export interface Sheet {
  sheetName: string | null;
  /** Each field's column letters. */
  columns: Cells;
  headings: Heading[];
  /** Set if the admin chose the columns. */
  chosen?: SavedColumns;
  remarks: string[];
  dateOrder: DateOrder | null;
  dateQuestion: DateQuestion | null;
  rows: SheetRow[];
}

const oneOf = (texts: string[]) =>
  joined(
    texts.map(text => phrase('imports.quoted', { text })),
    'or'
  );

function missingColumns(kind: ImportKind, headers: Header[]) {
  const [nearest] = headers
    .filter(({ grid }) => grid.height > 0)
    .sort(
      (a, b) => a.missing.length - b.missing.length || likeness(b) - likeness(a)
    );
  if (!nearest) return emptyFile();
  const { grid, row, columns, missing } = nearest;
  const place = grid.name
    ? phrase('imports.sheet', { name: grid.name })
    : phrase('imports.file');
  if (missing.length === 0) return badRequest('empty.table', { place });

  const titles = SHEET_COLUMNS[kind]
    .filter(({ field }) => missing.includes(field))
    .map(({ title }) => title);
  const refusal = badRequest(
    `missing_column.${countUsed(nearest) > 0 ? 'some' : 'all'}`,
    {
      place,
      titles: oneOf(titles),
      count: titles.length,
      row: row + 1,
    }
  );
  // Taking someone's row for the headings would drop them.
  const hasHeadings = !columns.some(({ text }) => text.includes('@'));
  return hasHeadings ? refusal.with({ details: headingsOf(nearest) }) : refusal;
}

function remarkOn(rows: number[], key: KeyUnder<'imports.remarks'>): string[] {
  const values = { rows: firstFew(rows), count: rows.length };
  return rows.length > 0
    ? [word(phrase(`imports.remarks.${key}`, values))]
    : [];
}

function remarksOn({ header, rows, notes, cancelled }: Table): string[] {
  const hidden = rows
    .map(({ row }) => row)
    .filter(row => header.grid.isHidden?.(row - 1));
  return [
    ...remarkOn(hidden, 'hidden'),
    ...remarkOn(notes, 'notes'),
    ...remarkOn(cancelled, 'cancelled'),
  ];
}

const isCalled = (wanted: string, name: string) =>
  name.toLowerCase() === tidy(wanted).toLowerCase();

/** With a sheet for each week or team, only the admin knows which is meant. */
function chooseTable(tables: Table[], wanted: string | undefined) {
  const sheets = tables.flatMap(({ header }) => header.grid.name ?? []);
  if (sheets.length <= (wanted ? 0 : 1)) return tables[0];
  const chosen = tables[sheets.findIndex(name => isCalled(wanted ?? '', name))];
  if (chosen) return chosen;
  throw badRequest(`which_sheet.${wanted ? 'unknown' : 'several'}`, {
    wanted: wanted ?? '',
    sheets: oneOf(sheets),
  }).with({ details: { sheets } });
}

/** With no heading that we know, the split into the most cells fits best. */
const fitOf = (header: Header) =>
  countUsed(header) + 1 - 1 / (1 + likeness(header));

export async function readSheet(
  upload: Upload,
  options: ReadOptions
): Promise<Sheet> {
  const { kind, sheet, uploadedAt } = options;
  const unchosen = { ...options, columns: undefined };
  const grids = await openFile(upload, grid =>
    fitOf(findHeader(grid, unchosen))
  );
  const headers = grids.map(grid =>
    findHeader(
      grid,
      sheet && grid.name && !isCalled(sheet, grid.name) ? unchosen : options
    )
  );
  const tables = headers
    .filter(({ missing }) => missing.length === 0)
    .map(header => readTable(header, kind))
    .filter(({ rows }) => rows.length > 0);
  const table = chooseTable(tables, sheet);
  if (!table) throw missingColumns(kind, headers);

  const { header, rows } = table;
  return {
    ...headingsOf(header),
    columns: Object.fromEntries(
      header.columns
        .toReversed()
        .flatMap(({ field, letters }) => (field ? [[field, letters]] : []))
    ),
    chosen: options.columns ? toSavedColumns(kind, header.columns) : undefined,
    remarks: remarksOn(table),
    ...decideDateOrder(
      rows.map(({ cells }) => cells.date ?? ''),
      uploadedAt
    ),
    rows,
  };
}
