// Sums up an import's rows for its summary.

import {
  MAX_ERRORS_LISTED,
  type Cells,
  type ImportRow,
  type Problem,
  type RowError,
} from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';

/** "Cell E209 (“Canal Brige”): Unknown stop. Did you mean Canal Bridge?" */
function errorMessage(
  { row, cells }: ImportRow,
  { field, cause, hint }: Problem,
  columns: Cells
): string {
  const place = columns[field] ? `Cell ${columns[field]}${row}` : `Row ${row}`;
  const value = cells[field] ? ` (“${cells[field]}”)` : '';
  return `${place}${value}: ${cause}. ${hint}`;
}

export function tally(
  rows: readonly ImportRow[],
  columns: Cells
): Pick<ImportJobEntity, 'rowCount' | 'counts' | 'errors'> {
  const counts = { new: 0, changed: 0, unchanged: 0, error: 0 };
  const errors: RowError[] = [];
  for (const line of rows) {
    const { row, outcome, problem } = line;
    counts[outcome]++;
    if (problem && errors.length < MAX_ERRORS_LISTED)
      errors.push({ row, message: errorMessage(line, problem, columns) });
  }
  return { rowCount: rows.length, counts, errors };
}
