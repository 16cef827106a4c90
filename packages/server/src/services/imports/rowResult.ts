// The result of checking a row, and the summary of all rows.

import type { Layout } from '@shiftline/shared/contracts/admin/importQuestions';
import {
  MAX_ERRORS_LISTED,
  READY_OUTCOMES,
  type ImportCounts,
  type ImportRow,
  type RowProblem,
  type RowError,
  type RowOutcome,
} from '@shiftline/shared/contracts/admin/imports';
import {
  PERSON_FIELDS,
  type Cells,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import type { imports } from '@shiftline/shared/words/en/admin/imports';
import {
  phrase,
  type KeyUnder,
  type Phrase,
  type ValuesArgument,
  type ValuesOf,
} from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { LRUCache } from 'lru-cache';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import type { ImportRowEntity } from '../../db/entities/ImportRow';
import type { SheetRow } from '../../lib/sheets/readTable';

/** What a row does, and the state of things that this rests on. */
export type Effect = Pick<ImportRowEntity, 'outcome' | 'basis'>;
export type RowResult = ImportRow & Effect & SheetRow;
/** At Confirm, `shown` is what the preview said of it. */
export type RowToCheck = SheetRow & { shown?: RowResult };

const texts = new LRUCache<string, string, Phrase>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) => word(context),
});

/** A sheet repeats few texts many times, and i18next is slow beside a look-up. */
const wordOnce = (text: Phrase) =>
  texts.memo(text.key + JSON.stringify(text.values), { context: text });

type ProblemKey = keyof typeof imports.problems;

export const problem = <Key extends ProblemKey>(
  field: SheetField,
  key: Key,
  ...[values]: ValuesArgument<`imports.problems.${Key}.${'cause' | 'hint'}`>
): RowProblem => ({
  field,
  cause: wordOnce({ key: `imports.problems.${key}.cause`, values }),
  hint: wordOnce({ key: `imports.problems.${key}.hint`, values }),
});

export const note = <Key extends KeyUnder<'imports.notes'>>(
  key: Key,
  values: ValuesOf<`imports.notes.${Key}`>
) => wordOnce({ key: `imports.notes.${key}`, values });

export const isProblem = (value: unknown): value is RowProblem =>
  typeof value === 'object' && value !== null && 'cause' in value;

export const missing = (field: SheetField & keyof typeof imports.fields) =>
  problem(field, 'missing', { field: phrase(`imports.fields.${field}`) });

/** The cell to point at for a fault that concerns the row's person. */
export const personFieldIn = (cells: Cells) =>
  cells.email
    ? 'email'
    : (PERSON_FIELDS.find(field => cells[field]) ?? 'email');

export const didYouMean = (name: string | undefined, unknown: RowProblem) =>
  name
    ? { ...unknown, hint: wordOnce(phrase('imports.didYouMean', { name })) }
    : unknown;

/** For a cell that holds #N/A, #REF! or the like. */
export const brokenFormula = (cells: Cells, field: SheetField) =>
  /(^| )#(N\/A|[A-Z/0]+[!?])( |$)/.test(cells[field] ?? '')
    ? problem(field, 'formula')
    : undefined;

export const rejected = (
  { row, cells, days }: SheetRow,
  why: RowProblem
): RowResult => ({
  row,
  cells,
  days,
  outcome: 'error',
  problem: brokenFormula(cells, why.field) ?? why,
  note: null,
  basis: null,
});

export const accepted = (
  { row, cells, days }: SheetRow,
  outcome: Exclude<RowOutcome, 'error'>,
  note: string | null,
  basis: string | null = null
): RowResult => ({ row, cells, days, outcome, problem: null, note, basis });

export const isReady = ({ outcome }: Effect): boolean =>
  READY_OUTCOMES.includes(outcome);

/** Confirm does only what its preview showed. */
export function changedSincePreview(
  { shown, cells }: RowToCheck,
  now: Effect,
  cause: KeyUnder<'imports.sincePreview'>
): RowProblem | undefined {
  if (!shown || !isReady(now)) return undefined;
  const isAsShown = shown.basis
    ? shown.basis === now.basis
    : shown.outcome === now.outcome;
  if (isAsShown) return undefined;
  return problem(personFieldIn(cells), 'sincePreview', {
    cause: phrase(`imports.sincePreview.${cause}`),
  });
}

/** "Cell E209 (“Canal Brige”): Unknown stop. Did you mean Canal Bridge?" */
function errorMessage(
  { row, cells }: ImportRow,
  { field, cause, hint }: RowProblem,
  columns: Cells
): string {
  const [column, value] = [columns[field], cells[field]];
  const place = column
    ? phrase('imports.cell', { column, row })
    : phrase('imports.row', { row });
  return word(
    value
      ? phrase('imports.errorInValue', { place, value, cause, hint })
      : phrase('imports.error', { place, cause, hint })
  );
}

export const noCounts = (): ImportCounts => ({
  new: 0,
  changed: 0,
  unchanged: 0,
  released: 0,
  error: 0,
});

/** The seats of roster days aren't counted here, but by `addUpPeople`. */
export function countRows(
  counts: ImportCounts,
  layout: Layout,
  {
    outcome,
    hasProblem,
    count,
  }: { outcome: RowOutcome; hasProblem: boolean; count: number }
) {
  if (hasProblem) counts.error += count;
  if (layout !== 'table' || outcome === 'error') return;
  // A ready row with a problem gives up the seat of an old shift.
  if (hasProblem) counts.released += count;
  if (outcome !== 'released') counts[outcome] = (counts[outcome] ?? 0) + count;
}

export function summarise(
  rows: readonly ImportRow[],
  { columns, layout }: Pick<ImportJobEntity, 'columns' | 'layout'>
): Pick<ImportJobEntity, 'rowCount' | 'counts' | 'errors'> {
  const counts = noCounts();
  const errors: RowError[] = [];
  for (const line of rows) {
    const { row, outcome, problem } = line;
    countRows(counts, layout, {
      outcome,
      hasProblem: Boolean(problem),
      count: 1,
    });
    if (problem && errors.length < MAX_ERRORS_LISTED)
      errors.push({ row, message: errorMessage(line, problem, columns) });
  }
  return { rowCount: rows.length, counts, errors };
}
