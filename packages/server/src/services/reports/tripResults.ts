// The trips of a range with their counts. The report and every export start
// here, which is why their totals agree.

import type { ReportRange } from '@shiftline/shared/contracts/admin/reports';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import { formatInZone, MINUTE_MS } from '@shiftline/shared/rules/time';
import { TripEntity } from '../../db/entities/Trip';
import { whereDatesAre, whereGiven } from '../../db/filters';
import { batchesOf } from '../../lib/batches';
import { idsOf, memoize } from '../../lib/collections';
import type { Caller, Context } from '../context';
import { readRoute } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { selectTripResults, type TripResult } from './reports.sql';

export interface TripsOfRange {
  batches(size: number): AsyncIterable<TripResult[]>;
  /** The organisation's clock time, in a Date's UTC fields. */
  onLocalClock(time: Date): Date;
}

/** Clocks change only on a quarter hour. */
const QUARTER_MS = 15 * MINUTE_MS;

function localClock(timezone: string) {
  const offsetAt = memoize(
    (ms: number) =>
      Date.parse(formatInZone(ms, timezone, 'YYYY-MM-DDTHH:mm[Z]')) - ms
  );
  return (time: Date) => {
    const ms = time.getTime();
    return new Date(ms + offsetAt(ms - (ms % QUARTER_MS)));
  };
}

export async function readTripsOfRange(
  ctx: Context,
  caller: Caller,
  { from, to, routeId }: ReportRange
): Promise<TripsOfRange> {
  if (routeId) await readRoute(ctx, caller, routeId);
  const { timezone } = await readOrganisation(ctx, caller);
  const trips = ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .select('id')
    .orderBy('"departAt", "routeName", id');
  whereGiven(trips, { orgId: caller.orgId, routeId });
  whereDatesAre(trips, 'trip.departAt', { from, to }, timezone);
  const ids = idsOf(await trips.getRawMany());

  return {
    async *batches(size) {
      for (const tripIds of batchesOf(ids, size))
        yield await selectTripResults(ctx.db, { tripIds });
    },
    onLocalClock: localClock(timezone),
  };
}

/** Negative when early, and null when unknown. */
export const minutesLate = (due: Date, actual: Date | null): number | null =>
  actual && minutesBehind(due, actual);
