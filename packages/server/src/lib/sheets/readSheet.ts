// From an uploaded file to the rows of its table.

import type {
  Answers,
  DateOrder,
  DateQuestion,
  FirstDayQuestion,
  Layout,
} from '@shiftline/shared/contracts/admin/importQuestions';
import type { UploadQuery } from '@shiftline/shared/contracts/admin/imports';
import {
  SHEET_COLUMNS,
  type SheetField,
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
import { findGridHeader, type GridHeader } from './findBlocks';
import {
  countUsed,
  findHeader,
  likeness,
  toSavedColumns,
  type Header,
  type HeaderOptions,
  type SavedColumns,
} from './findHeader';
import type { Grid } from './grid';
import { resolveDay } from './gridDates';
import { datesUnder, isHeadingOf } from './layouts';
import { openFile, type Upload } from './openFile';
import { readGrid } from './readGrid';
import { headingsOf, readTable, type SheetRow, type Table } from './readTable';
import { tidy } from './text';
import { isOff, parseEmployment } from './words';

export type ReadOptions = HeaderOptions &
  Pick<UploadQuery, 'sheet'> &
  Pick<DateContext, 'uploadedAt'>;

export interface Sheet {
  sheetName: string | null;
  /** Each field's column letters. */
  columns: Cells;
  headings: Heading[];
  layout: Layout;
  firstDayQuestion: FirstDayQuestion | null;
  /** What the headings already answer. */
  answers: Answers;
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
  if (missing.length === 0)
    return badRequest(`empty.${'blocks' in nearest ? 'days' : 'table'}`, {
      place,
    });

  const titles = SHEET_COLUMNS[kind]
    .filter(({ field }) => missing.includes(field))
    .map(({ title }) => title);
  const extent = countUsed(nearest) > 0 ? 'some' : 'all';
  const refusal = badRequest(
    `missing_column.${kind === 'shifts' ? 'layout' : extent}`,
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

const quoted = (text: string) => word(phrase('imports.quoted', { text }));

function remarkOn(
  rows: (number | string)[],
  key: KeyUnder<'imports.remarks'>
): string[] {
  const values = { rows: firstFew(rows), count: rows.length };
  return rows.length > 0
    ? [word(phrase(`imports.remarks.${key}`, values))]
    : [];
}

function remarksOn({
  header,
  layout,
  rows,
  notes,
  blank,
  cancelled,
  notDays,
}: Table): string[] {
  const hidden = rows
    .map(({ row }) => row)
    .filter(row => header.grid.isHidden?.(row - 1));
  const unused = (field: SheetField) =>
    header.columns.filter(
      column => !column.field && isHeadingOf('shifts', field, column.text)
    );
  // A grid's status has no date: someone who is sick today may work next week.
  const notWorking = unused('status').flatMap(({ index }) =>
    rows.flatMap(({ row, days }) => {
      const status = header.grid.text(row - 1, index);
      const works = Object.values(days ?? {}).some(day => day && !isOff(day));
      return works && (isOff(status) || parseEmployment(status) === 'left')
        ? row
        : [];
    })
  );
  const endDates =
    layout === 'table' && rows[0]?.cells.date ? unused('endDate') : [];
  return [
    ...remarkOn(notWorking, 'notWorking'),
    ...remarkOn(
      endDates.map(({ text }) => quoted(text)),
      'endDate'
    ),
    ...remarkOn([...new Set(notDays)].map(quoted), 'notDays'),
    ...remarkOn(hidden, 'hidden'),
    ...remarkOn(notes, 'notes'),
    ...remarkOn(blank, 'blank'),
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

/** The commas in "Mon, 18 Jan" split a header, but not the rows under it. */
const reachesDays = ({ grid, row, blocks }: GridHeader) =>
  [1, 2, 3].some(
    below =>
      grid.widthOf(row + below) > Math.max(1, blocks[0]?.days[0]?.column ?? 0)
  );

/** With no heading that we know, the split into the most cells fits best. */
const fitOf = (header: Header | GridHeader) =>
  ('blocks' in header && reachesDays(header) ? 2 : 0) +
  countUsed(header) +
  1 -
  1 / (1 + likeness(header));

/** A sheet is a grid if it has a row of days and no complete table. */
function headerOf(grid: Grid, options: ReadOptions): Header | GridHeader {
  const header = findHeader(grid, options);
  if (header.missing.length === 0 || options.kind !== 'shifts') return header;
  return findGridHeader(grid, options, options.uploadedAt) ?? header;
}

function typedDates(rows: SheetRow[]): Set<string> {
  const dates = new Set<string>();
  for (const { cells, days } of rows)
    for (const label of days
      ? Object.keys(days)
      : [cells.date ?? '', cells.endDate ?? ''])
      dates.add(label);
  return new Set([...dates].flatMap(label => resolveDay(label, null) ?? []));
}

export async function readSheet(
  upload: Upload,
  options: ReadOptions
): Promise<Sheet> {
  const { kind, sheet, uploadedAt } = options;
  const unchosen = { ...options, columns: undefined };
  const grids = await openFile(upload, grid => fitOf(headerOf(grid, unchosen)));
  const headers = grids.map(grid =>
    headerOf(
      grid,
      sheet && grid.name && !isCalled(sheet, grid.name) ? unchosen : options
    )
  );
  const tables = headers
    .filter(({ missing }) => missing.length === 0)
    .map(header =>
      'blocks' in header
        ? readGrid(header, uploadedAt)
        : readTable(header, kind)
    )
    .filter(({ rows }) => rows.length > 0);
  const table = chooseTable(tables, sheet);
  if (!table) throw missingColumns(kind, headers);

  const { header, rows, layout, firstDayQuestion = null } = table;
  // Notes and lists follow the roster. A sheet before it may be the real one.
  const unread = headers
    .slice(0, sheet ? 0 : headers.indexOf(header))
    .flatMap(({ grid, missing }) =>
      missing.length > 0 && grid.height > rows.length
        ? quoted(grid.name ?? '')
        : []
    );
  const dateHeading = header.columns.find(({ field }) => field === 'date');
  return {
    layout,
    firstDayQuestion,
    answers: { datesAre: datesUnder(dateHeading?.text ?? '') },
    ...headingsOf(header),
    columns: Object.fromEntries(
      header.columns
        .toReversed()
        .flatMap(({ field, letters }) => (field ? [[field, letters]] : []))
    ),
    chosen: options.columns ? toSavedColumns(kind, header.columns) : undefined,
    remarks: [...remarkOn(unread, 'sheets'), ...remarksOn(table)],
    ...decideDateOrder(typedDates(rows), uploadedAt),
    rows,
  };
}
