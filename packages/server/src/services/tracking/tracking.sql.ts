// Tracking's statements. Each report runs one read and one write, prepared.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { tripProblemSchema } from '@shiftline/shared/contracts/problems';
import { tripStatusSchema } from '@shiftline/shared/contracts/trips';
import { stopsOfTripSql } from '@shiftline/shared/rules/closedStops';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { callerCheck } from '../activeSession.sql';
import type { PlannedStop } from './arrivals/course';
import type { Track } from './track';

const stopTimeRow = z.object({
  stopId: idSchema,
  plannedAt: z.string(),
  arrivedAt: z.string().nullable(),
});

const trackedTripRow = z.object({
  id: idSchema,
  orgId: idSchema,
  routeId: idSchema,
  driverId: idSchema,
  plate: z.string(),
  status: tripStatusSchema,
  departAt: z.date(),
  startedAt: z.date().nullable(),
  sharingSignInId: idSchema.nullable(),
  awaitsTakeOver: z.boolean(),
  handovers: z.array(z.object({ after: z.string().nullable() })),
  problem: tripProblemSchema.nullable(),
  hasClosedStops: z.boolean(),
  timezone: z.string(),
  riderIds: z.array(idSchema),
  stops: z.array(z.custom<PlannedStop & { id: string; name: string }>()),
  /** Only for a finished trip. */
  stopTimes: z.array(stopTimeRow.loose()).nullable(),
  modelStamp: z.string().nullable(),
  track: z.custom<Track>().nullable(),
  revision: z.number(),
});
export type TrackedTrip = z.infer<typeof trackedTripRow>;

const selectTrackedTrips = <Param extends string = never>(
  name: string,
  condition: string,
  params: readonly Param[] = []
) =>
  statement({
    name,
    params: ['orgId', 'id', ...params],
    row: trackedTripRow,
    text: `SELECT t.id, t."orgId", t."routeId", t."driverId", t.status, t."departAt",
        t."startedAt", k.track, coalesce(k.revision, 0) AS revision,
        t."sharingSignInId", t."awaitsTakeOver", t.handovers, t.problem, t.plate,
        t."closedStops" IS NOT NULL AS "hasClosedStops",
        (SELECT timezone FROM organisations WHERE id = $orgId),
        (SELECT stamp FROM route_models WHERE "routeId" = t."routeId") AS "modelStamp",
        (SELECT coalesce(json_agg("riderId"), '[]') FROM bookings
         WHERE "tripId" = t.id AND status <> 'cancelled') AS "riderIds",
        (SELECT coalesce(json_agg(stop ORDER BY seq), '[]') FROM (
           SELECT id, seq, name, lat, lng, "offsetMin"
           FROM ${stopsOfTripSql('t')}) stop) AS stops,
        (SELECT json_agg(past ORDER BY seq) FROM trip_stop_times past
         WHERE "tripId" = t.id AND t.status = 'completed') AS "stopTimes"
      FROM trips t LEFT JOIN trip_tracks k ON k."tripId" = t.id
      WHERE t."orgId" = $orgId AND ${condition}`,
  });
export const selectTrip = selectTrackedTrips('tracked-one', 't.id = $id');
export const selectTrips = selectTrackedTrips('tracked-all', 't.id = ANY($id)');
export const selectTripIfSignedIn = selectTrackedTrips(
  'tracked-if-signed-in',
  `t.id = $id AND ${callerCheck.condition}`,
  callerCheck.params
);

/** By the lock, a report that races End or Take over lands before it or not at all. */
export const upsertTrack = statement({
  name: 'save-track',
  params: [
    'id',
    'sharingSignInId',
    'awaitsTakeOver',
    'revision',
    'track',
    'trace',
    'waitsForDisk',
  ],
  text: `WITH saved AS (
      INSERT INTO trip_tracks AS k ("tripId", "orgId", revision, track)
      SELECT id, "orgId", $revision::int + 1, $track FROM trips
      WHERE id = $id AND status = 'started' AND "awaitsTakeOver" = $awaitsTakeOver
        AND "sharingSignInId" IS NOT DISTINCT FROM $sharingSignInId FOR SHARE
      ON CONFLICT ("tripId") DO UPDATE
      SET revision = excluded.revision, track = excluded.track
      WHERE k.revision = $revision
      RETURNING "tripId", "orgId"
    ), traced AS (
      INSERT INTO vehicle_positions
        ("tripId", "orgId", lat, lng, heading, speed, "recordedAt")
      SELECT * FROM saved, json_to_recordset($trace) AS fix(lat float8,
        lng float8, heading float8, speed float8, "recordedAt" timestamptz)
      ON CONFLICT DO NOTHING
    )
    SELECT FROM saved WHERE CASE WHEN $waitsForDisk THEN true
      ELSE set_config('synchronous_commit', 'off', true) = 'off' END`,
});

/** A write over a set, with a different age for each organisation. */
export const deleteExpiredPositions = statement({
  params: ['now', 'limit'],
  row: z.object({ tripId: idSchema }),
  text: `DELETE FROM vehicle_positions WHERE ctid = ANY(ARRAY(
      SELECT old.ctid FROM organisations o, LATERAL (
        SELECT ctid FROM vehicle_positions
        WHERE "orgId" = o.id AND "recordedAt" <
          $now::timestamptz - o."positionRetentionDays" * interval '24 hours'
        FOR UPDATE SKIP LOCKED) old
      LIMIT $limit)) RETURNING "tripId"`,
});
