// Sums a range's trips by date, departure, operator, stop and rider.

import type {
  NoShowRider,
  Report,
  ReportRange,
  StopBoardings,
} from '@shiftline/shared/contracts/admin/reports';
import {
  addFigures,
  noFigures,
  sumByKey,
  sumTallies,
} from '@shiftline/shared/rules/figures';
import { compareNames } from '@shiftline/shared/rules/search';
import { daysBetween } from '@shiftline/shared/rules/time';
import pLimit from 'p-limit';
import type { EntityManager } from 'typeorm';
import { batchesOf } from '../../lib/batches';
import type { Caller, Context } from '../context';
import {
  selectBoardings,
  selectNoShowRiders,
  selectReport,
} from './reports.sql';
import { readScope, type Scope } from './tripResults';

/** Routes times days. */
const ROUTE_DAYS_PER_READ = 1000;
/** PostgreSQL gives a read one core. All of a server's reports share these. */
const READS_AT_ONCE = 3;

const withConnection = pLimit(READS_AT_ONCE);

/** Reads a few routes at a time, side by side. */
async function readByRoutes<Row>(
  ctx: Context,
  scope: Scope,
  range: ReportRange,
  select: (db: EntityManager, scope: Scope) => Promise<Row[]>
): Promise<Row[]> {
  const days = daysBetween(range.from, range.to) + 1;
  // Its own limit too, so that a short report needn't wait behind a year's.
  const parts = await pLimit(READS_AT_ONCE).map(
    batchesOf(scope.routeIds, Math.ceil(ROUTE_DAYS_PER_READ / days)),
    routeIds => withConnection(() => select(ctx.db, { ...scope, routeIds }))
  );
  return parts.flat();
}

export async function readReport(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<Report> {
  const scope = await readScope(ctx, caller, range);
  const parts = await readByRoutes(ctx, scope, range, selectReport);
  const totals = noFigures();
  const days = new Map<string, Report['days'][number]>();
  for (const { date, ...figures } of parts.flatMap(part => part.days)) {
    sumByKey(days, date, { date }, figures);
    addFigures(totals, figures);
  }

  const lines = new Map<string, Report['operators'][number]>();
  for (const { routeId, ...tally } of parts.flatMap(part => part.operators)) {
    const line = { ...tally, routeName: scope.lineNameOf(routeId) };
    const key = JSON.stringify([line.operator, line.routeName]);
    const other = lines.get(key);
    lines.set(key, { ...line, ...(other && sumTallies([line, other])) });
  }

  return {
    totals,
    days: [...days.values()].sort((a, b) => a.date.localeCompare(b.date)),
    departures: parts
      .flatMap(part => part.departures)
      .sort(
        (a, b) =>
          compareNames(a.routeName, b.routeName) || compareNames(a.time, b.time)
      ),
    operators: [...lines.values()].sort(
      (a, b) =>
        Number(!a.operator) - Number(!b.operator) ||
        compareNames(a.operator ?? '', b.operator ?? '') ||
        compareNames(a.routeName, b.routeName)
    ),
  };
}

export async function listBoardings(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<StopBoardings[]> {
  const scope = await readScope(ctx, caller, range);
  const stops = await readByRoutes(ctx, scope, range, selectBoardings);
  return stops.sort(
    (a, b) =>
      b.boardings - a.boardings ||
      compareNames(a.stopName, b.stopName) ||
      compareNames(a.routeName, b.routeName)
  );
}

export async function listNoShowRiders(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<NoShowRider[]> {
  const scope = await readScope(ctx, caller, range);
  return withConnection(() => selectNoShowRiders(ctx.db, scope));
}
