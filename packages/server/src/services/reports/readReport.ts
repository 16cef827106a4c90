// Sums a range's trips by date and by departure.

import type {
  Report,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import {
  addFigures,
  noFigures,
  sumByKey,
} from '@shiftline/shared/rules/figures';
import {
  addDays,
  daysBetween,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import pLimit from 'p-limit';
import { compareNames } from '@shiftline/shared/rules/search';
import type { Caller, Context } from '../context';
import { readRoute } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { selectFigures } from './reports.sql';

const DAYS_PER_READ = 5;
/** PostgreSQL gives a read one core. All of a server's reports share these. */
const READS_AT_ONCE = 3;

const withConnection = pLimit(READS_AT_ONCE);

function* spansOf({ from, to }: ReportRange, timezone: string) {
  const lastDay = daysBetween(from, to);
  for (let day = 0; day <= lastDay; day += DAYS_PER_READ) {
    const until = Math.min(day + DAYS_PER_READ - 1, lastDay);
    yield spanOfDates(addDays(from, day), addDays(from, until), timezone);
  }
}

export async function readReport(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<Report> {
  const { routeId } = range;
  if (routeId) await readRoute(ctx, caller, routeId);
  const { timezone } = await readOrganisation(ctx, caller);
  // Its own limit too, so that a short report needn't wait behind a year's.
  const parts = await pLimit(READS_AT_ONCE).map(
    spansOf(range, timezone),
    span =>
      withConnection(() =>
        selectFigures(ctx.db, { ...caller, ...span, routeId, timezone })
      )
  );

  const totals = noFigures();
  const days: Report['days'] = [];
  const departures = new Map<string, Report['departures'][number]>();
  for (const { date, departure, ...figures } of parts.flat()) {
    if (departure)
      sumByKey(
        departures,
        departure.routeId + departure.time,
        departure,
        figures
      );
    if (!date) continue;
    days.push({ date, ...figures });
    addFigures(totals, figures);
  }
  return {
    totals,
    days,
    departures: [...departures.values()].sort(
      (a, b) =>
        compareNames(a.routeName, b.routeName) || compareNames(a.time, b.time)
    ),
  };
}
