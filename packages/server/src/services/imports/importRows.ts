// Keeps an import's rows between the preview and Confirm, and afterwards.

import { isDeepStrictEqual } from 'node:util';
import type {
  Cells,
  ImportRow,
  RowFilter,
  RowOutcome,
} from '@shiftline/shared/contracts/admin/imports';
import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { ImportRowEntity } from '../../db/entities/ImportRow';
import { readPage } from '../../db/paging';
import { queryRows } from '../../db/sql';
import type { Context, Tx } from '../context';
import { parseDate, type Dating } from '../../lib/sheets/dates';
import { parseTime } from '../../lib/sheets/times';
import { batchesOf, eachInTurns } from '../../lib/batches';
import { parseDirection } from '../../lib/sheets/words';

const ROWS_PER_READ = 2000;

const outcomesOf = (show: RowFilter): RowOutcome[] => {
  if (show === 'all') return ['new', 'changed', 'unchanged', 'error'];
  return show === 'ready' ? ['new', 'changed'] : [show];
};

// Column by column, which PostgreSQL takes apart faster than records.
const INSERT = `
  INSERT INTO import_rows ("importId", "orgId", id, cells, outcome, problem, note)
  SELECT $1, $2, given.* FROM ROWS FROM (
    unnest($3::int[]), json_array_elements($4), unnest($5::row_outcome[]),
    unnest($6::json[]), unnest($7::text[])) given`;

const writeWith =
  (statement: string) =>
  async (tx: Tx, job: ImportJobEntity, rows: readonly ImportRow[]) => {
    for (const batch of batchesOf(rows))
      await queryRows(tx.db, statement, [
        job.id,
        job.orgId,
        batch.map(({ row }) => row),
        JSON.stringify(batch.map(({ cells }) => cells)),
        batch.map(({ outcome }) => outcome),
        batch.map(({ problem }) => problem),
        batch.map(({ note }) => note),
      ]);
  };

export const insertRows = writeWith(INSERT);

const updateRows = writeWith(
  `${INSERT} ON CONFLICT ("importId", id) DO UPDATE SET
     outcome = excluded.outcome, problem = excluded.problem, note = excluded.note`
);

const sameVerdict = (a: ImportRow, b: ImportRow | undefined) =>
  a.outcome === b?.outcome &&
  a.note === b.note &&
  isDeepStrictEqual(a.problem, b.problem);

/** Writes the verdicts that differ. Both lists hold the same rows in order. */
export async function saveVerdicts(
  tx: Tx,
  job: ImportJobEntity,
  before: readonly ImportRow[],
  after: readonly ImportRow[]
): Promise<void> {
  const revised: ImportRow[] = [];
  await eachInTurns(after.entries(), ([index, row]) => {
    if (!sameVerdict(row, before[index])) revised.push(row);
  });
  await updateRows(tx, job, revised);
}

export async function* rowBatches(
  { db }: Context,
  job: ImportJobEntity,
  show: RowFilter
): AsyncGenerator<ImportRow[]> {
  // By spans of row numbers: the planner knows nothing of a fresh import, and
  // would sort all of its rows for each LIMIT.
  const last = await db.maximum(ImportRowEntity, 'id', { importId: job.id });
  for (let after = 0; after < (last ?? 0); after += ROWS_PER_READ) {
    yield await queryRows<ImportRow>(
      db,
      `SELECT id AS "row", cells, outcome, problem, note FROM import_rows
       WHERE "importId" = $1 AND id > $2 AND id <= $3 AND outcome = ANY($4)
       ORDER BY id`,
      [job.id, after, after + ROWS_PER_READ, outcomesOf(show)]
    );
  }
}

export async function readAllRows(
  ctx: Context,
  job: ImportJobEntity
): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  for await (const batch of rowBatches(ctx, job, 'all')) rows.push(...batch);
  return rows;
}

/** Cells in their standard spelling, or as typed where they make no sense. */
export const asUnderstood = (
  { date, direction, time, ...cells }: Cells,
  dating: Dating
): Cells => {
  const way = direction && parseDirection(direction);
  return {
    ...cells,
    date: date && (parseDate(date, dating) ?? date),
    direction: way ? DIRECTION_NAMES[way] : direction,
    time: time && (parseTime(time) ?? time),
  };
};

const cell = (field: keyof Cells) => `"line"."cells" ->> '${field}'`;

export async function readRowPage(
  { db }: Context,
  job: ImportJobEntity,
  query: PageQuery<'row' | 'email'> & { show: RowFilter }
): Promise<Page<ImportRow>> {
  const builder = db
    .createQueryBuilder(ImportRowEntity, 'line')
    .select('line.id', 'row')
    .addSelect(['cells', 'outcome', 'problem', 'note'])
    .where({ importId: job.id })
    .andWhere('line.outcome = ANY(:outcomes)', {
      outcomes: outcomesOf(query.show),
    });
  const { items, total } = await readPage<ImportRow, 'row' | 'email'>(
    builder,
    query,
    {
      search: [cell('email'), cell('name'), cell('route'), cell('stop')],
      sort: { row: 'line.id', email: `lower(${cell('email')})` },
    }
  );
  return {
    items: items.map(row => ({
      ...row,
      cells: asUnderstood(row.cells, job),
    })),
    total,
  };
}
