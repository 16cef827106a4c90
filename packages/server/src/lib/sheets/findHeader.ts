// Finds the header row of a grid, wherever it is and however it is worded.

import { HEADER_SEARCH_ROWS, type Grid } from './grid';
import type { LayoutColumn, LayoutField } from './layouts';
import { wordKey } from './text';

export interface Header {
  grid: Grid;
  row: number;
  /** `twin` is a later column with the same heading. */
  columns: (LayoutColumn & { index: number; twin?: number })[];
  missing: LayoutField[];
}

const HEADER_SEARCH_COLUMNS = 1000;

/** "Date (dd/mm/yyyy) *" is "date". */
export const headingKey = (heading: string): string =>
  wordKey(heading.replace(/\(.*?\)|\[.*?\]/g, ''));

function readAsHeader(grid: Grid, row: number, layout: LayoutColumn[]): Header {
  const length = Math.min(grid.widthOf(row), HEADER_SEARCH_COLUMNS);
  const keys = Array.from({ length }, (_, index) =>
    headingKey(grid.text(row, index))
  );
  const header: Header = { grid, row, columns: [], missing: [] };
  for (const column of layout) {
    const heading = column.headings.find(key => keys.includes(key));
    if (heading) {
      const [index, last] = [keys.indexOf(heading), keys.lastIndexOf(heading)];
      header.columns.push({
        ...column,
        index,
        twin: last > index ? last : undefined,
      });
    } else if (column.required) header.missing.push(column.field);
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
