// Finds the header row of a grid, wherever it is and however it is worded.

import type { SheetField } from '@shiftline/shared/contracts/admin/imports';
import { HEADER_SEARCH_ROWS, type Grid } from './grid';
import type { LayoutColumn } from './layouts';
import { wordKey } from './text';

export interface Header {
  grid: Grid;
  row: number;
  /** `twin` is a later column with the same heading. */
  columns: { field: SheetField; index: number; twin?: number }[];
  missing: SheetField[];
}

const HEADER_SEARCH_COLUMNS = 1000;

/** "Date (dd/mm/yyyy) *" is "date". */
const headingKey = (heading: string): string =>
  wordKey(heading.replace(/\(.*?\)|\[.*?\]/g, ''));

function readAsHeader(grid: Grid, row: number, layout: LayoutColumn[]): Header {
  const length = Math.min(grid.widthOf(row), HEADER_SEARCH_COLUMNS);
  const keys = Array.from({ length }, (_, index) =>
    headingKey(grid.text(row, index))
  );
  const header: Header = { grid, row, columns: [], missing: [] };
  for (const { field, required, headings } of layout) {
    const heading = headings.find(key => keys.includes(key));
    if (heading) {
      const [index, last] = [keys.indexOf(heading), keys.lastIndexOf(heading)];
      header.columns.push({
        field,
        index,
        twin: last > index ? last : undefined,
      });
    } else if (required) header.missing.push(field);
  }
  return header;
}

/** The first complete header, or else the row that comes nearest to one. */
export function findHeader(grid: Grid, layout: LayoutColumn[]): Header {
  let best = readAsHeader(grid, 0, layout);
  const end = Math.min(grid.height, HEADER_SEARCH_ROWS);
  for (let row = 1; row < end && best.missing.length > 0; row++) {
    const header = readAsHeader(grid, row, layout);
    if (header.missing.length < best.missing.length) best = header;
  }
  return best;
}
