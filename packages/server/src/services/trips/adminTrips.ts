// Trips with the driver's name and the number on board, as admins see them.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import { found } from '../../lib/refusal';
import { TRIP_COLUMNS } from './readTrips';

/** By departure. `condition` is on trips `t`, and its values start at `$2`. */
export const adminTripsWhere = (
  { db }: Context,
  { orgId }: Caller,
  condition: string,
  values: unknown[]
): Promise<AdminTrip[]> =>
  queryRows(
    db,
    `SELECT ${TRIP_COLUMNS}, t."timetableId", d."fullName" AS "driverName",
       d.active AND d.role = 'driver' AS "driverActive",
       CASE WHEN t."startedAt" IS NULL THEN 0 ELSE (
         SELECT count(*) FROM bookings
         WHERE "tripId" = t.id AND status = 'attended') END AS "onBoard"
     FROM trips t
     JOIN routes r ON r.id = t."routeId"
     JOIN vehicles v ON v.id = t."vehicleId"
     JOIN users d ON d.id = t."driverId"
     WHERE t."orgId" = $1 AND (${condition})
     ORDER BY t."departAt", r.name, t.id`,
    [orgId, ...values]
  );

export const readAdminTrips = (
  ctx: Context,
  caller: Caller,
  ids: readonly string[]
) => adminTripsWhere(ctx, caller, 't.id = ANY($2)', [ids]);

export async function readAdminTrip(ctx: Context, caller: Caller, id: string) {
  const [trip] = await readAdminTrips(ctx, caller, [id]);
  return found(trip, 'Trip');
}

/** Those on the trip's own route come first. */
export async function listAlternatives(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<AdminTrip[]> {
  const { routeId, direction, shiftDate } = await readAdminTrip(
    ctx,
    caller,
    id
  );
  const trips = await adminTripsWhere(
    ctx,
    caller,
    `t.id <> $2 AND t.direction = $3 AND t."shiftDate" = $4
     AND t."departAt" BETWEEN $4::date - 2 AND $4::date + 3
     AND t.status IN ('scheduled', 'started') AND t."finishAt" > $5
     AND t."seatsTaken" < t.capacity`,
    [id, direction, shiftDate, overdueIfDueBy(ctx.clock.now())]
  );
  return [
    ...trips.filter(trip => trip.routeId === routeId),
    ...trips.filter(trip => trip.routeId !== routeId),
  ];
}
