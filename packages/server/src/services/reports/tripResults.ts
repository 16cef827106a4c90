// The trips of a range with their counts. The report and every export start
// here, which is why their totals agree.

import {
  reportTripSchema,
  type ReportRange,
  type ReportTrip,
  type ReportTripsQuery,
  type TripChoice,
} from '@shiftline/shared/contracts/admin/reports';
import type { Page } from '@shiftline/shared/contracts/paging';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import {
  MINUTE_MS,
  spanOfDates,
  wallClockMs,
} from '@shiftline/shared/rules/time';
import { RouteEntity } from '../../db/entities/Route';
import { batchesOf } from '../../lib/batches';
import { byId, idsOf, memoize } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import {
  selectChosenTrips,
  selectTripResults,
  type TripResult,
} from './results.sql';

interface TripsOfRange {
  batches(size: number): AsyncIterable<TripResult[]>;
  /** The organisation's clock time, in a Date's UTC fields. */
  onLocalClock(time: Date): Date;
}

/** Clocks change only on a quarter hour. */
const QUARTER_MS = 15 * MINUTE_MS;

function localClock(timezone: string) {
  const offsetAt = memoize((ms: number) => wallClockMs(ms, timezone) - ms);
  return (time: Date) => {
    const ms = time.getTime();
    return new Date(ms + offsetAt(ms - (ms % QUARTER_MS)));
  };
}

export type Scope = Awaited<ReturnType<typeof readScope>>;

/** Its routes, archived ones included, keep every statement to the tenant. */
export async function readScope(
  ctx: Context,
  caller: Caller,
  { from, to, routeId }: ReportRange
) {
  const routes = await ctx.db.find(RouteEntity, {
    select: { id: true, name: true, direction: true, pairedRouteId: true },
    where: { orgId: caller.orgId },
  });
  const routesById = byId(routes);
  const routeWith = (id: string) => found(routesById.get(id), 'route');
  const { timezone } = await readOrganisation(ctx, caller);
  return {
    ...spanOfDates(from, to, timezone),
    routeIds: idsOf(routeId ? [routeWith(routeId)] : routes),
    /** A line goes by the name that its route to work has today. */
    lineNameOf(id: string) {
      const { name, direction, pairedRouteId } = routeWith(id);
      return direction === 'to_home' && pairedRouteId
        ? routeWith(pairedRouteId).name
        : name;
    },
    timezone,
    now: ctx.clock.now(),
  };
}

async function readTripIds({ db }: Context, scope: Scope, choice: TripChoice) {
  const { countedAs, operator, withoutOperator, routeName, time } = choice;
  const routeIds = scope.routeIds.filter(
    id => !routeName || scope.lineNameOf(id) === routeName
  );
  const filters = { countedAs, operator, withoutOperator, routeIds, time };
  return idsOf(await selectChosenTrips(db, { ...scope, ...filters }));
}

export async function readTripsOfRange(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<TripsOfRange> {
  const scope = await readScope(ctx, caller, range);
  const ids = await readTripIds(ctx, scope, {});
  return {
    async *batches(size) {
      for (const tripIds of batchesOf(ids, size))
        yield await selectTripResults(ctx.db, { ...scope, tripIds });
    },
    onLocalClock: localClock(scope.timezone),
  };
}

export async function listReportTrips(
  ctx: Context,
  caller: Caller,
  { page, pageSize, ...query }: ReportTripsQuery
): Promise<Page<ReportTrip>> {
  const scope = await readScope(ctx, caller, query);
  const ids = await readTripIds(ctx, scope, query);
  const tripIds = ids.slice((page - 1) * pageSize, page * pageSize);
  const results = await selectTripResults(ctx.db, { ...scope, tripIds });
  return {
    items: results.map(({ departAt, ...result }) =>
      reportTripSchema.parse({ ...result, departAt: departAt.toISOString() })
    ),
    total: ids.length,
  };
}

/** Negative when early, and null when unknown. */
export const minutesLate = (due: Date, actual: Date | null): number | null =>
  actual && minutesBehind(due, actual);
