// Reads, in one statement, all that tracking needs to know of a trip.

import type { TripStatus } from '@shiftline/shared/contracts/trips';
import { prepared } from '../../db/sql';
import type { PlannedStop } from './arrivals/course';
import type { Audience, Context, Tenant } from '../context';
import { found } from '../../lib/refusal';
import type { Track } from './track';

type Reader = Pick<Context, 'db'>;

export interface TrackedTrip {
  id: string;
  orgId: string;
  routeId: string;
  driverId: string;
  status: TripStatus;
  departAt: Date;
  startedAt: Date | null;
  timezone: string;
  riderIds: string[];
  stops: (PlannedStop & { id: string; name: string })[];
  /** Only for a finished trip. */
  stopTimes:
    { stopId: string; plannedAt: string; arrivedAt: string | null }[] | null;
  modelStamp: string | null;
  track: Track | null;
  revision: number;
}

const tripsWhere = (name: string, condition: string) =>
  prepared<TrackedTrip>(
    name,
    `SELECT t.id, t."orgId", t."routeId", t."driverId", t.status, t."departAt",
       t."startedAt", k.track, coalesce(k.revision, 0) AS revision,
       (SELECT timezone FROM organisations WHERE id = $1),
       (SELECT stamp FROM route_models WHERE "routeId" = t."routeId") AS "modelStamp",
       (SELECT coalesce(json_agg("riderId"), '[]') FROM bookings
        WHERE "tripId" = t.id AND status <> 'cancelled') AS "riderIds",
       (SELECT coalesce(json_agg(stop ORDER BY seq), '[]') FROM (
          SELECT id, seq, name, lat, lng, "offsetMin" FROM stops
          WHERE "routeId" = t."routeId" AND "archivedAt" IS NULL) stop) AS stops,
       (SELECT json_agg(past ORDER BY seq) FROM trip_stop_times past
        WHERE "tripId" = t.id AND t.status = 'completed') AS "stopTimes"
     FROM trips t LEFT JOIN trip_tracks k ON k."tripId" = t.id
     WHERE t."orgId" = $1 AND ${condition}`
  );

const byId = tripsWhere('tracked-trip', 't.id = $2');
const byIds = tripsWhere('tracked-trips', 't.id = ANY($2)');

export async function readTrackedTrip(
  { db }: Reader,
  { orgId }: Tenant,
  tripId: string
): Promise<TrackedTrip> {
  const [trip] = await byId(db, [orgId, tripId]);
  return found(trip, 'trip');
}

export const readTrackedTrips = (
  { db }: Reader,
  { orgId }: Tenant,
  tripIds: readonly string[]
) => byIds(db, [orgId, tripIds]);

export const audienceOf = (trip: TrackedTrip): Audience => ({
  userIds: [trip.driverId, ...trip.riderIds],
  adminsOf: trip.orgId,
});
