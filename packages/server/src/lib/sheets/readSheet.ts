// From an uploaded file to the rows of its table.

import {
  SHEET_COLUMNS,
  type Cells,
  type DateOrder,
  type DateQuestion,
  type ImportKind,
  type UploadQuery,
} from '@shiftline/shared/contracts/admin/imports';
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
import { findHeader, type Header } from './findHeader';
import { columnLetters } from './grid';
import { LAYOUTS } from './layouts';
import { openFile, type Upload } from './openFile';
import { readTable, type SheetRow, type Table } from './readTable';
import { tidy } from './text';

export type ReadOptions = Pick<UploadQuery, 'kind' | 'sheet'> &
  Pick<DateContext, 'uploadedAt'>;

export interface Sheet {
  sheetName: string | null;
  /** Each field's column letters. */
  columns: Cells;
  remarks: string[];
  dateOrder: DateOrder | null;
  dateQuestion: DateQuestion | null;
  rows: SheetRow[];
}

const NOTE_CELLS: Record<ImportKind, number> = { shifts: 2, people: 1 };

const oneOf = (texts: string[]) =>
  joined(
    texts.map(text => phrase('imports.quoted', { text })),
    'or'
  );

function missingColumns(kind: ImportKind, headers: Header[]) {
  const [nearest] = headers
    .filter(({ grid }) => grid.height > 0)
    .sort((a, b) => a.missing.length - b.missing.length);
  if (!nearest) return emptyFile();
  const { grid, row, columns, missing } = nearest;
  const place = grid.name
    ? phrase('imports.sheet', { name: grid.name })
    : phrase('imports.file');
  if (missing.length === 0) return badRequest('empty.table', { place });

  const titles = SHEET_COLUMNS[kind]
    .filter(({ field }) => missing.includes(field))
    .map(({ title }) => title);
  return badRequest(`missing_column.${columns.length > 0 ? 'some' : 'all'}`, {
    place,
    titles: oneOf(titles),
    count: titles.length,
    row: row + 1,
  });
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

/** With a sheet for each week or team, only the admin knows which is meant. */
function chooseTable(tables: Table[], wanted: string | undefined) {
  const sheets = tables.flatMap(({ header }) => header.grid.name ?? []);
  if (sheets.length <= (wanted ? 0 : 1)) return tables[0];
  const key = tidy(wanted ?? '').toLowerCase();
  const chosen = tables[sheets.findIndex(name => name.toLowerCase() === key)];
  if (chosen) return chosen;
  throw badRequest(`which_sheet.${wanted ? 'unknown' : 'several'}`, {
    wanted: wanted ?? '',
    sheets: oneOf(sheets),
  }).with({ details: { sheets } });
}

export async function readSheet(
  upload: Upload,
  { kind, sheet, uploadedAt }: ReadOptions
): Promise<Sheet> {
  const layout = LAYOUTS[kind];
  const grids = await openFile(
    upload,
    grid => findHeader(grid, layout).columns.length
  );
  const headers = grids.map(grid => findHeader(grid, layout));
  const tables = headers
    .filter(({ missing }) => missing.length === 0)
    .map(header => readTable(header, NOTE_CELLS[kind]))
    .filter(({ rows }) => rows.length > 0);
  const table = chooseTable(tables, sheet);
  if (!table) throw missingColumns(kind, headers);

  const { header, rows } = table;
  return {
    sheetName: header.grid.name,
    columns: Object.fromEntries(
      header.columns.map(({ field, index }) => [field, columnLetters(index)])
    ),
    remarks: remarksOn(table),
    ...decideDateOrder(
      rows.map(({ cells }) => cells.date ?? ''),
      uploadedAt
    ),
    rows,
  };
}
