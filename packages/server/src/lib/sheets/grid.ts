// One sheet of any file format, as text.

import { IMPORT_LIMITS } from '@shiftline/shared/contracts/admin/imports';

export const EXCEL_LAST_ROW = 1_048_576;

/** How far down the header may be. */
export const HEADER_SEARCH_ROWS = 100;

/** A sheet with more filled rows than this is past the limit for certain. */
export const MAX_FILLED_ROWS = IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS;

/** Rows and columns count from 0. */
export interface Grid {
  /** Null for CSV. */
  name: string | null;
  height: number;
  widthOf(row: number): number;
  isHidden?(row: number): boolean;
  /** `expected` tells what a number without a date or time format stands for. */
  text(row: number, column: number, expected?: 'date' | 'time'): string;
}

const MAX_COLUMNS = 1200;

export const rowTexts = (grid: Grid, row: number): string[] =>
  Array.from(
    { length: Math.min(grid.widthOf(row), MAX_COLUMNS) },
    (_, column) => grid.text(row, column)
  );

/** 0 is "A" and 26 is "AA". */
export const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));
