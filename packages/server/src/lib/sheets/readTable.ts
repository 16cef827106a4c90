// Reads the rows under a header, passing over what isn't part of the table.

import {
  IMPORT_LIMITS,
  type Cells,
} from '@shiftline/shared/contracts/admin/imports';
import { badRequest } from '../refusal';
import { tooManyRows } from './faults';
import { headingKey, type Header } from './findHeader';
import { columnLetters } from './grid';
import type { LayoutField } from './layouts';

export interface SheetRow {
  /** As Excel numbers it. */
  row: number;
  /** Empty cells are left out. */
  cells: Cells;
}

export interface Table {
  header: Header;
  rows: SheetRow[];
  /** The numbers of rows that hold a subheading, a total or a remark. */
  notes: number[];
  /** Those whose status says so, as in an export. */
  cancelled: number[];
}

type ReadCells = Partial<Record<LayoutField, string>>;

const NOTHING = /^(\p{Pd}+|n\/?a|none|null)$/iu;
const TOTAL = /\b((sub)?totals?|headcount)\b/i;
const CANCELLED = /^cancell?ed/i;

const expectedIn = (field: LayoutField) =>
  field === 'date' || field === 'time' ? field : undefined;

function readCells({ grid, row: top, columns }: Header, row: number) {
  const cells: ReadCells = {};
  for (const { field, index, twin } of columns) {
    const own = grid.text(row, index, expectedIn(field));
    const other = twin ? grid.text(row, twin, expectedIn(field)) : '';
    if (own && other && own !== other)
      throw badRequest('repeated_column', {
        first: columnLetters(index),
        second: columnLetters(twin ?? index),
        heading: grid.text(top, index),
        row: row + 1,
      });
    const text = own || other;
    const isName = field === 'name' || field === 'surname';
    if (text && (isName || !NOTHING.test(text))) cells[field] = text;
  }
  return cells;
}

/** A name split over two columns becomes one. */
function keptCells({ surname, status, ...cells }: ReadCells): Cells {
  if (!surname) return cells;
  const { name = '' } = cells;
  const isWhole =
    name.endsWith(` ${surname}`) || name.startsWith(`${surname},`);
  return { ...cells, name: isWhole ? name : `${name} ${surname}`.trim() };
}

const repeatsHeader = ({ columns }: Header, cells: ReadCells) =>
  columns.every(
    ({ field, required, headings }) =>
      !required || headings.includes(headingKey(cells[field] ?? ''))
  );

const isTotal = ({ grid }: Header, row: number, cells: ReadCells) =>
  [grid.text(row, 0), cells.email, cells.date].some((text = '') =>
    TOTAL.test(text)
  );

/** A row that names nobody and fills at most `noteCells` cells is a note. */
export function readTable(header: Header, noteCells: number): Table {
  const table: Table = { header, rows: [], notes: [], cancelled: [] };

  for (let row = header.row + 1; row < header.grid.height; row++) {
    if (header.grid.widthOf(row) === 0) continue;
    const cells = readCells(header, row);
    if (!cells.email?.includes('@')) {
      const filled = new Set(Object.values(cells)).size;
      if (filled === 0 || repeatsHeader(header, cells)) continue;
      // A lone name straight under the others is a person who lacks an email.
      const continues = (table.rows.at(-1)?.row ?? header.row + 1) === row;
      const isPerson = continues && cells.name && !cells.email;
      if ((filled <= noteCells && !isPerson) || isTotal(header, row, cells)) {
        table.notes.push(row + 1);
        continue;
      }
    }
    if (cells.status && CANCELLED.test(cells.status)) {
      table.cancelled.push(row + 1);
      continue;
    }
    if (table.rows.length === IMPORT_LIMITS.rows) throw tooManyRows();
    table.rows.push({
      row: row + 1,
      cells: cells.surname || cells.status ? keptCells(cells) : cells,
    });
  }
  return table;
}
