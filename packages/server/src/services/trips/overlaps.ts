// Finds the trips that already need a driver or a bus at a planned time.

import type {
  Overlap,
  OverlapQuery,
} from '@shiftline/shared/contracts/admin/trips';
import type { Time } from '@shiftline/shared/rules/time';
import { queryRows } from '../../db/sql';
import type { Caller, Context, Sendable } from '../context';
import { readRoute } from '../network/readRoutes';
import { DRAFT_RUNNING_TIME } from './addTrips';

const MAX_NAMED = 5;

interface PlannedTrips {
  routeId: string;
  vehicleId: string;
  driverId: string;
  departures: readonly Time[];
  /** The trips that these would replace. */
  exceptTripIds: readonly string[];
}

export const findOverlaps = (
  { db }: Context,
  { orgId }: Caller,
  { routeId, vehicleId, driverId, departures, exceptTripIds }: PlannedTrips
): Promise<Sendable<Overlap>[]> =>
  queryRows(
    db,
    `SELECT DISTINCT trip.id AS "tripId", route.name AS "routeName",
       trip."departAt", trip."finishAt",
       driver."fullName" AS "driverName", vehicle.plate
     FROM (SELECT $2::uuid AS "routeId",
       unnest($5::timestamptz[]) AS "departAt") draft
     JOIN trips trip ON (trip."vehicleId" = $3 OR trip."driverId" = $4)
       AND trip."departAt" > draft."departAt" - interval '24 hours'
       AND trip."departAt" < draft."departAt" + ${DRAFT_RUNNING_TIME}
       AND trip."finishAt" > draft."departAt"
     JOIN routes route ON route.id = trip."routeId"
     LEFT JOIN vehicles vehicle
       ON vehicle.id = trip."vehicleId" AND vehicle.id = $3
     LEFT JOIN users driver ON driver.id = trip."driverId" AND driver.id = $4
     WHERE trip."orgId" = $1 AND trip.status IN ('scheduled', 'started')
       AND trip.id <> ALL($6)
     ORDER BY trip."departAt" LIMIT ${MAX_NAMED}`,
    [orgId, routeId, vehicleId, driverId, departures, exceptTripIds]
  );

export async function overlapsOfTrip(
  ctx: Context,
  caller: Caller,
  { departAt, exceptTripId, ...crew }: OverlapQuery
) {
  await readRoute(ctx, caller, crew.routeId);
  return findOverlaps(ctx, caller, {
    ...crew,
    departures: [departAt],
    exceptTripIds: exceptTripId ? [exceptTripId] : [],
  });
}
