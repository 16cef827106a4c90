// What checking says of one row.

import type {
  Cells,
  ImportRow,
  Problem,
  RowOutcome,
  SheetField,
} from '@shiftline/shared/contracts/admin/imports';
import type { SheetRow } from '../../lib/sheets/readTable';

export const problem = (
  field: SheetField,
  cause: string,
  hint: string
): Problem => ({ field, cause, hint });

export const isProblem = (value: unknown): value is Problem =>
  typeof value === 'object' && value !== null && 'cause' in value;

export const missing = (field: SheetField): Problem =>
  problem(field, `No ${field}`, 'Fill in this cell');

export const deactivated = (fullName: string): Problem =>
  problem(
    'email',
    'Deactivated employee',
    `Reactivate ${fullName} under Users first`
  );

export const didYouMean = (name: string | undefined, otherwise: string) =>
  name ? `Did you mean ${name}?` : otherwise;

/** For a cell that holds #N/A, #REF! or the like. */
export const brokenFormula = (cells: Cells, field: SheetField) =>
  /(^| )#(N\/A|[A-Z/0]+[!?])( |$)/.test(cells[field] ?? '')
    ? problem(field, 'Formula error', 'Mend the formula, or type the value')
    : undefined;

export const rejected = (
  { row, cells }: SheetRow,
  why: Problem
): ImportRow => ({
  row,
  cells,
  outcome: 'error',
  problem: brokenFormula(cells, why.field) ?? why,
  note: null,
});

export const accepted = (
  { row, cells }: SheetRow,
  outcome: Exclude<RowOutcome, 'error'>,
  note: string | null
): ImportRow => ({ row, cells, outcome, problem: null, note });

export const isReady = ({ outcome }: ImportRow): boolean =>
  outcome === 'new' || outcome === 'changed';
