// From an uploaded file to the rows of its table.

import {
  SHEET_COLUMNS,
  type Cells,
  type DateOrder,
  type DateQuestion,
  type ImportKind,
} from '@shiftline/shared/contracts/admin/imports';
import { decideDateOrder } from './dates';
import { emptyFile, unreadable } from './faults';
import { findHeader, type Header } from './findHeader';
import { columnLetters } from './grid';
import { LAYOUTS } from './layouts';
import { openFile, type Upload } from './openFile';
import { readTable, type SheetRow, type Table } from './readTable';
import { allOf, oneOf } from './text';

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
const MAX_NOTES_NAMED = 10;

const quoted = (text: string | null) => `“${text}”`;

function missingColumns(kind: ImportKind, headers: Header[]) {
  const [nearest] = headers
    .filter(({ grid }) => grid.height > 0)
    .sort((a, b) => a.missing.length - b.missing.length);
  if (!nearest) return emptyFile();
  const { grid, row, columns, missing } = nearest;
  const place = grid.name ? `Sheet ${quoted(grid.name)}` : 'The file';
  if (missing.length === 0)
    return unreadable(
      'empty',
      `${place} has no rows under its headings. Fill it in and upload it again`
    );

  const titles = SHEET_COLUMNS[kind]
    .filter(({ field }) => missing.includes(field))
    .map(({ title }) => quoted(title));
  const cure =
    columns.length > 0
      ? `Add ${titles.length > 1 ? 'these headings' : 'that heading'} in row ${row + 1}`
      : 'Put these headings above the rows';
  return unreadable(
    'missing_column',
    `${place} has no ${oneOf(titles)} column. ${cure}, or start from the template`
  );
}

function remarksOn({ notes }: Table, others: Table[]): string[] {
  const remarks: string[] = [];
  if (others.length > 0) {
    const names = others.map(({ header }) => quoted(header.grid.name));
    remarks.push(
      `One sheet is read from each file. To import ${oneOf(names)} as well, move it to the front and upload the workbook again.`
    );
  }
  if (notes.length > 0) {
    const named = notes.slice(0, MAX_NOTES_NAMED).map(String);
    if (notes.length > named.length)
      named.push(`${notes.length - named.length} more`);
    remarks.push(
      notes.length === 1
        ? `Row ${allOf(named)} has no email and looks like a note, so it was passed over.`
        : `Rows ${allOf(named)} have no email and look like notes, so they were passed over.`
    );
  }
  return remarks;
}

export async function readSheet(
  upload: Upload,
  kind: ImportKind
): Promise<Sheet> {
  const layout = LAYOUTS[kind];
  const grids = await openFile(
    upload,
    grid => findHeader(grid, layout).columns.length
  );
  const headers = grids.map(grid => findHeader(grid, layout));
  const [table, ...others] = headers
    .filter(({ missing }) => missing.length === 0)
    .map(header => readTable(header, NOTE_CELLS[kind]))
    .filter(({ rows }) => rows.length > 0);
  if (!table) throw missingColumns(kind, headers);

  const { header, rows } = table;
  return {
    sheetName: header.grid.name,
    columns: Object.fromEntries(
      header.columns.map(({ field, index }) => [field, columnLetters(index)])
    ),
    remarks: remarksOn(table, others),
    ...decideDateOrder(rows.map(({ cells }) => cells.date ?? '')),
    rows,
  };
}
