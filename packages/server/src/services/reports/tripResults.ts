// The trips of a range with their counts. The report and every export start
// here, which is why their totals agree.

import type { ReportRange } from '@shiftline/shared/contracts/admin/reports';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import {
  formatInZone,
  MINUTE_MS,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import type { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { idsOf, memoize } from '../../lib/collections';
import { readRoute } from '../network/readRoutes';
import { batchesOf } from '../../lib/batches';

export interface TripResult extends Pick<
  TripEntity,
  | 'id'
  | 'routeId'
  | 'direction'
  | 'departAt'
  | 'finishAt'
  | 'shiftDate'
  | 'status'
  | 'startedAt'
  | 'endedAt'
> {
  routeName: string;
  plate: string;
  driverName: string;
  /** None on a cancelled trip. */
  seats: number;
  booked: number;
  attended: number;
  noShows: number;
  cancelled: number;
  /** From the first stop. Without positions, when it was started, if later. */
  leftAt: Date | null;
  /** At the last stop, as its positions show. */
  arrivedAt: Date | null;
}

export interface TripsOfRange {
  batches(size: number): AsyncIterable<TripResult[]>;
  /** The organisation's clock time, in a Date's UTC fields. */
  onLocalClock(time: Date): Date;
}

const RESULTS = `
  SELECT t.id, t."routeId", t.direction, t."departAt", t."finishAt",
    t."shiftDate", t.status, t."startedAt", t."endedAt", r.name AS "routeName",
    v.plate, d."fullName" AS "driverName", counted.*,
    CASE t.status WHEN 'cancelled' THEN 0 ELSE t.capacity END AS seats,
    coalesce(
      (SELECT "leftAt" FROM trip_stop_times WHERE "tripId" = t.id
       ORDER BY seq LIMIT 1),
      CASE WHEN t."startedAt" IS NOT NULL
        THEN greatest(t."startedAt", t."departAt") END
    ) AS "leftAt",
    (SELECT "arrivedAt" FROM trip_stop_times WHERE "tripId" = t.id
     ORDER BY seq DESC LIMIT 1) AS "arrivedAt"
  FROM unnest($1::uuid[]) WITH ORDINALITY AS wanted(id, position)
  JOIN trips t ON t.id = wanted.id
  JOIN routes r ON r.id = t."routeId"
  JOIN vehicles v ON v.id = t."vehicleId"
  JOIN users d ON d.id = t."driverId"
  CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE status <> 'cancelled') AS booked,
      count(*) FILTER (WHERE status = 'attended') AS attended,
      count(*) FILTER (WHERE status = 'no_show') AS "noShows",
      count(*) FILTER (WHERE status = 'cancelled') AS cancelled
    FROM bookings WHERE "tripId" = t.id
  ) counted
  ORDER BY position`;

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
  const { start, end } = spanOfDates(from, to, timezone);
  const trips = await queryRows<{ id: string }>(
    ctx.db,
    `SELECT t.id FROM trips t JOIN routes r ON r.id = t."routeId"
     WHERE t."orgId" = $1 AND "departAt" >= $2 AND "departAt" < $3
       AND ($4::uuid IS NULL OR "routeId" = $4)
     ORDER BY "departAt", r.name, t.id`,
    [caller.orgId, start, end, routeId]
  );
  const ids = idsOf(trips);

  return {
    async *batches(size) {
      for (const batch of batchesOf(ids, size))
        yield await queryRows<TripResult>(ctx.db, RESULTS, [batch]);
    },
    onLocalClock: localClock(timezone),
  };
}

/** Negative when early, and null when unknown. */
export const minutesLate = (due: Date, actual: Date | null): number | null =>
  actual && minutesBehind(due, actual);
