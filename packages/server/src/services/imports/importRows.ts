// Keeps an import's rows between the preview and Confirm, and afterwards.

import { isDeepStrictEqual } from 'node:util';
import {
  MAX_ERRORS_LISTED,
  READY_OUTCOMES,
  type ImportRow,
  type RowFilter,
} from '@shiftline/shared/contracts/admin/imports';
import {
  PERSON_FIELDS,
  type Cells,
} from '@shiftline/shared/contracts/admin/sheets';
import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Any, Between, IsNull, Not } from 'typeorm';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { ImportRowEntity } from '../../db/entities/ImportRow';
import { readPage } from '../../db/paging';
import { batchesInTurns, nextTurn } from '../../lib/batches';
import { parseDate, type DateContext } from '../../lib/sheets/dates';
import { parseTime, timeAfterDate } from '../../lib/sheets/times';
import { parseDirection } from '../../lib/sheets/words';
import type { BulkStep } from '../bulk/runSteps';
import type { Caller, Context, Tx } from '../context';
import { insertImportRows, upsertImportRows } from './imports.sql';
import {
  countRows,
  noCounts,
  summarise,
  type RowResult,
  type RowToCheck,
} from './rowResult';

/** Checks ready rows again: their results in order, and the steps that apply them. */
export type PlanImport = (
  ctx: Context,
  caller: Caller,
  job: ImportJobEntity,
  ready: readonly RowToCheck[]
) => Promise<{ rows: RowResult[]; steps: BulkStep[] }>;

const ROWS_PER_READ = 2000;

function whereShown(show: RowFilter) {
  if (show === 'all') return {};
  if (show === 'error') return { problem: Not(IsNull()) };
  return { outcome: Any(show === 'ready' ? READY_OUTCOMES : [show]) };
}

const writeWith =
  (write: typeof insertImportRows) =>
  async (tx: Tx, job: ImportJobEntity, rows: readonly RowResult[]) => {
    for await (const batch of batchesInTurns(rows))
      await write(tx.db, {
        importId: job.id,
        orgId: job.orgId,
        id: batch.map(({ row }) => row),
        cells: JSON.stringify(batch.map(({ cells }) => cells)),
        outcome: batch.map(({ outcome }) => outcome),
        problem: batch.map(({ problem }) => problem),
        note: batch.map(({ note }) => note),
        basis: batch.map(({ basis }) => basis),
        days: batch
          .map(({ days }) => (days ? JSON.stringify(days) : ''))
          .join('\n'),
      });
  };

export const insertRows = writeWith(insertImportRows);
export const updateRows = writeWith(upsertImportRows);

const sameResult = (a: RowResult, b: RowResult | undefined) =>
  a.outcome === b?.outcome &&
  a.note === b.note &&
  a.basis === b.basis &&
  isDeepStrictEqual(a.problem, b.problem);

/** The results that differ. Both lists hold the same rows in order. */
export const revisedRows = (
  before: readonly RowResult[],
  after: readonly RowResult[]
) => after.filter((row, index) => !sameResult(row, before[index]));

const selectRows = (db: Context['db'], job: ImportJobEntity, show: RowFilter) =>
  db
    .createQueryBuilder(ImportRowEntity, 'line')
    .select('line.id', 'row')
    .addSelect(['cells', 'outcome', 'problem', 'note'])
    .where({ importId: job.id, ...whereShown(show) });

export async function* rowBatches(
  { db }: Context,
  job: ImportJobEntity,
  show: RowFilter
): AsyncGenerator<RowResult[]> {
  // By spans of row numbers: the planner knows nothing of a fresh import, and
  // would sort all of its rows for each LIMIT.
  const last = await db.maximum(ImportRowEntity, 'id', { importId: job.id });
  for (let after = 0; after < (last ?? 0); after += ROWS_PER_READ)
    yield await selectRows(db, job, show)
      .addSelect(['basis', 'days'])
      .andWhere({ id: Between(after + 1, after + ROWS_PER_READ) })
      .orderBy('line.id')
      .getRawMany<RowResult>();
}

export async function readRows(
  ctx: Context,
  job: ImportJobEntity,
  show: RowFilter
): Promise<RowResult[]> {
  const rows: RowResult[] = [];
  for await (const batch of rowBatches(ctx, job, show)) {
    rows.push(...batch);
    await nextTurn();
  }
  return rows;
}

/** The counts and first errors of the rows as they are stored. */
export async function readSummary({ db }: Context, job: ImportJobEntity) {
  const failed = await selectRows(db, job, 'error')
    .orderBy('line.id')
    .limit(MAX_ERRORS_LISTED)
    .getRawMany<ImportRow>();
  const groups = await selectRows(db, job, 'all')
    .select('outcome, problem IS NOT NULL AS "hasProblem", count(*)')
    .groupBy('1, 2')
    .getRawMany<Parameters<typeof countRows>[2]>();
  const counts = noCounts();
  for (const group of groups) countRows(counts, job.layout, group);
  return { counts, errors: summarise(failed, job).errors };
}

/** Cells in their standard spelling, or as typed where they make no sense. */
export const normaliseCells = (
  { date, direction, time, ...cells }: Cells,
  dateContext: DateContext
): Cells => {
  const way = direction && parseDirection(direction);
  // A date with its time is the day of travel, so neither may be lost.
  const hasBoth = (text: string) =>
    ![null, '00:00'].includes(timeAfterDate(text));
  return {
    ...cells,
    date:
      date && !hasBoth(date) ? (parseDate(date, dateContext) ?? date) : date,
    direction: way ? DIRECTION_NAMES[way] : direction,
    time: time && !hasBoth(time) ? (parseTime(time) ?? time) : time,
  };
};

const SEARCHED = [...PERSON_FIELDS, 'route', 'stop'].map(field => `"${field}"`);
/** Parses each row's cells once, where `->>` would for every field. */
const SEARCHED_CELLS = `(SELECT concat_ws(' ', ${SEARCHED.join()})
  FROM json_to_record(cells) AS cell(${SEARCHED.map(field => `${field} text`).join()}))`;

export async function readRowPage(
  { db }: Context,
  job: ImportJobEntity,
  query: PageQuery<'row' | 'email'> & { show: RowFilter }
): Promise<Page<ImportRow>> {
  const { items, total } = await readPage<ImportRow, 'row' | 'email'>(
    selectRows(db, job, query.show),
    query,
    {
      search: [SEARCHED_CELLS],
      sort: { row: 'line.id', email: `lower(cells ->> 'email')` },
    }
  );
  return {
    items: items.map(row => ({
      ...row,
      cells: normaliseCells(row.cells, job),
    })),
    total,
  };
}
