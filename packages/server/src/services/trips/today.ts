// The dispatcher's board: running trips, overdue ones and the next to leave.

import {
  NEVER_RAN_WITHIN_DAYS,
  type Today,
} from '@shiftline/shared/contracts/admin/today';
import {
  daysBefore,
  localDate,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import {
  And,
  Between,
  LessThan,
  LessThanOrEqual,
  MoreThanOrEqual,
  Not,
} from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import type { Caller, Context, Sendable } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { idsOf } from '../../lib/collections';
import { readRoutes } from '../network/readRoutes';
import { readProgressOfTrips } from '../tracking/readProgress';
import { adminTripsWhere } from './adminTrips';

const NEXT_TRIPS_SHOWN = 40;
/** Late in the evening, the board looks past midnight. */
const LOOKS_AHEAD_HOURS = 8;

/** `$2` is now, `$3` the end of today, and a trip due in by `$4` is past. */
const ON_THE_BOARD = `t.id = ANY(ARRAY(
  SELECT id FROM trips WHERE status = 'started' AND "orgId" = $1
  UNION ALL
  SELECT id FROM trips WHERE "orgId" = $1 AND status = 'scheduled'
    AND "departAt" BETWEEN $4::timestamptz - interval '24 hours' AND $2
    AND "finishAt" > $4
  UNION ALL (
    SELECT id FROM trips WHERE "orgId" = $1 AND status = 'scheduled'
      AND "departAt" > $2
      AND "departAt" < greatest($3, $2 + interval '${LOOKS_AHEAD_HOURS} hours')
    ORDER BY "departAt", id LIMIT ${NEXT_TRIPS_SHOWN})))`;

export async function readToday(
  ctx: Context,
  caller: Caller
): Promise<Sendable<Today>> {
  const { orgId } = caller;
  const { timezone } = await readOrganisation(ctx, caller);
  const now = ctx.clock.now();
  const date = localDate(now, timezone);
  const { start, end } = spanOfDates(date, date, timezone);

  const trips = await adminTripsWhere(ctx, caller, ON_THE_BOARD, [
    now,
    end,
    overdueIfDueBy(now),
  ]);
  const running = trips.filter(({ status }) => status === 'started');
  const [progress, routes, tripsToday, neverRan] = await Promise.all([
    readProgressOfTrips(ctx, caller, idsOf(running)),
    readRoutes(
      ctx,
      caller,
      trips.map(({ routeId }) => routeId)
    ),
    ctx.db.countBy(TripEntity, {
      orgId,
      status: Not('cancelled'),
      departAt: And(MoreThanOrEqual(start), LessThan(end)),
    }),
    ctx.db.countBy(TripEntity, {
      orgId,
      status: 'scheduled',
      departAt: Between(daysBefore(now, NEVER_RAN_WITHIN_DAYS), now),
      finishAt: LessThanOrEqual(overdueIfDueBy(now)),
    }),
  ]);
  const lines = routes.map(({ id, polyline }) => ({ id, polyline }));
  return { trips, progress, lines, tripsToday, neverRan };
}
