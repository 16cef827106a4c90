// Carries a changed departure or stop into open trips and their bookings.

import type { TripChange } from '@shiftline/shared/contracts/notices';
import { queryRows } from '../../db/sql';
import type { Tenant, Tx } from '../context';
import { differences, type BeforeAndAfter } from '../notifications/differences';
import { tripAudience } from '../notifications/tripEvents';

/**
 * The trips have to be locked. Returns what changed for each booking that did,
 * by booking id.
 */
export async function retimeTrips(
  tx: Tx,
  tenant: Tenant,
  tripIds: readonly string[]
): Promise<Map<string, TripChange[]>> {
  const bookings = await queryRows<BeforeAndAfter & { id: string }>(
    tx.db,
    `WITH trip AS (
       UPDATE trips SET revision = revision + 1,
         "finishAt" = "departAt" + interval '1 min' * (
           SELECT max("offsetMin") FROM stops
           WHERE "routeId" = trips."routeId" AND "archivedAt" IS NULL)
       WHERE "orgId" = $1 AND id = ANY($2) AND status IN ('scheduled', 'started')
       RETURNING id, "departAt", (
         SELECT id FROM stops
         WHERE "routeId" = trips."routeId" AND "archivedAt" IS NULL
         ORDER BY seq DESC LIMIT 1) AS "lastStopId"
     )
     UPDATE bookings b SET "stopName" = stop.name,
       "meetingPoint" = stop."meetingPoint",
       "pickupAt" = trip."departAt" + stop."offsetMin" * interval '1 min',
       "destinationName" = destination.name,
       "arriveAt" = trip."departAt" + destination."offsetMin" * interval '1 min'
     FROM trip
     JOIN bookings was ON was."tripId" = trip.id
     JOIN stops stop ON stop.id = was."stopId"
     JOIN stops destination
       ON destination.id = coalesce(was."dropOffStopId", trip."lastStopId")
     WHERE b.id = was.id AND b.status = 'booked'
     RETURNING b.id, ARRAY[was."pickupAt", b."pickupAt"] AS "pickupAt",
       ARRAY[was."stopName", b."stopName"] AS stop,
       ARRAY[was."meetingPoint", b."meetingPoint"] AS "meetingPoint",
       ARRAY[was."destinationName", b."destinationName"] AS "dropOff"`,
    [tenant.orgId, tripIds]
  );
  tx.publish(await tripAudience(tx, tenant, tripIds), 'trips:changed', null);
  return new Map(
    bookings
      .map(({ id, ...values }) => [id, differences(values)] as const)
      .filter(([, changes]) => changes.length > 0)
  );
}
