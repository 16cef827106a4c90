// Judges seat requests and writes the good ones. It is SQL because booking is a
// hot path, and an import places thousands of seats at once.
//
// Each look-up is lateral with a LIMIT, which pins it to an index. So the one
// cached plan suits a single booking and an import of 200,000 alike.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import {
  replacementSql,
  stopsOfTripSql,
} from '@shiftline/shared/rules/closedStops';
import { isActivePassengerSql } from '@shiftline/shared/rules/roles';
import {
  BOOKING_WINDOW_DAYS,
  isTripOverSql,
} from '@shiftline/shared/rules/trips';
import { z } from 'zod';
import { IS_OPEN } from '../../db/entities/ExtraRequest';
import { statement } from '../../db/statement';
import { stopsOfRouteSql } from '../network/stops.sql';
import { SEAT_REFUSAL_CODES } from './seatRefusals';

const REQUEST_COLUMNS = `index int, "riderId" uuid, "tripId" uuid, "stopId" uuid,
  "dropOffStopId" uuid, replaces uuid, trades boolean, "arrivedAt" timestamptz, "rosterDate" date`;

/** Each request with its rider, who is locked before any trip. */
const REQUESTED = `
  SELECT request.*, rider.*
  FROM json_to_recordset($requests) AS request(${REQUEST_COLUMNS})
  LEFT JOIN LATERAL (
    SELECT ${isActivePassengerSql('users')} AS rides, "routeId" AS "ownRouteId"
    FROM users WHERE id = request."riderId" AND "orgId" = $orgId LIMIT 1 FOR SHARE
  ) rider ON true`;

/** Hidden from the planner, which would otherwise plan each call anew to drop the rules that are off. */
const policy = (flag: string) => `(SELECT $${flag}::boolean)`;

/** The rules that a policy turns on. */
const POLICY_REFUSAL = `CASE
  WHEN ${policy('ownRouteOnly')} AND (request."ownRouteId" IN (trip."routeId", seen."pairedRouteId"))
    IS NOT TRUE THEN 'not_your_route'
  WHEN NOT ${policy('withinBookingWindow')} THEN NULL
  WHEN coalesce(request."arrivedAt", $now)
    >= trip."departAt" - seen."bookingCutoffMin" * interval '1 min' THEN 'booking_closed'
  WHEN $now < trip."departAt" - interval '${BOOKING_WINDOW_DAYS * 24} hours' THEN 'not_open_yet'
  END`;

/**
 * Looked up once for all who ask for the same trip and stops. `trip` is as it
 * stands under its lock, and `seen` as it was before the wait.
 */
const JOURNEYS = `(
    SELECT "tripId", "stopId", "dropOffStopId", array_agg(requested) AS requests
    FROM requested GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
  ) asked
  LEFT JOIN LATERAL (
    SELECT * FROM trips WHERE id = asked."tripId" AND "orgId" = $orgId
    LIMIT 1 FOR NO KEY UPDATE
  ) trip ON true
  LEFT JOIN LATERAL (
    SELECT revision, "seatsTaken",
      (SELECT "pairedRouteId" FROM routes WHERE ${policy('ownRouteOnly')} AND id = t."routeId"),
      (SELECT "bookingCutoffMin" FROM organisations WHERE id = $orgId)
    FROM trips t WHERE id = trip.id LIMIT 1
  ) seen ON true
  LEFT JOIN LATERAL (
    SELECT ${replacementSql('trip', 'asked."stopId"')} AS "stopId",
      ${replacementSql('trip', 'stops.id')} AS "dropOffStopId", id AS "askedEndId"
    FROM ${stopsOfRouteSql('trip."routeId"')} AND trip."closedStops" IS NOT NULL
      AND id = coalesce(asked."dropOffStopId", id)
    ORDER BY seq DESC LIMIT 1
  ) diverted ON true
  CROSS JOIN LATERAL (
    SELECT coalesce(diverted."stopId", asked."stopId") AS "stopId",
      coalesce(diverted."dropOffStopId", asked."dropOffStopId") AS "dropOffStopId"
  ) ends
  LEFT JOIN LATERAL (
    SELECT * FROM ${stopsOfTripSql('trip')} WHERE id = ends."stopId" LIMIT 1
  ) stop ON true
  LEFT JOIN LATERAL (
    SELECT name, "offsetMin" FROM ${stopsOfTripSql('trip')}
    WHERE seq > stop.seq AND id = coalesce(ends."dropOffStopId", id)
    ORDER BY seq DESC LIMIT 1
  ) destination ON true`;

const EACH_REQUEST = `
  CROSS JOIN LATERAL unnest(asked.requests)
    AS request(${REQUEST_COLUMNS}, rides boolean, "ownRouteId" uuid)
  LEFT JOIN LATERAL (
    SELECT * FROM bookings
    WHERE "riderId" = request."riderId" AND "shiftDate" = trip."shiftDate"
      AND direction = trip.direction AND ${isActiveSql('bookings')} LIMIT 1
  ) held ON true
  LEFT JOIN LATERAL (
    SELECT id FROM absences WHERE ${policy('skipsAbsent')} AND "userId" = request."riderId"
      AND trip."shiftDate" BETWEEN "fromDate" AND "untilDate" LIMIT 1
  ) absence ON true
  CROSS JOIN LATERAL (
    SELECT held."tripId" IS DISTINCT FROM trip.id AND request.trades IS NOT TRUE AS "needsSeat",
      ${POLICY_REFUSAL} AS "policyRefusal",
      trip.capacity - trip."seatsTaken"
        - CASE WHEN ${policy('behindWaitingList')} THEN trip.waiting ELSE 0 END AS "seatsLeft"
  ) need`;

/** Why a request on its own can't be written. The first that applies counts. */
const OBSTACLE = `CASE
  WHEN trip.id IS NULL THEN 'unknown_trip'
  WHEN request.rides IS NULL THEN 'unknown_rider'
  WHEN NOT request.rides THEN 'not_a_rider'
  WHEN trip.status = 'cancelled' THEN 'trip_cancelled'
  WHEN trip.revision <> seen.revision THEN 'raced'
  WHEN (held."tripId", held."stopId", held."dropOffStopId")
      IS NOT DISTINCT FROM (trip.id, ends."stopId", ends."dropOffStopId")
    AND held.id = coalesce(request.replaces, held.id) THEN 'unchanged'
  WHEN ${isTripOverSql('trip', '$now')} THEN 'trip_over'
  WHEN held."tripId" IS DISTINCT FROM trip.id AND "policyRefusal" IS NOT NULL
    THEN "policyRefusal"
  WHEN stop.seq IS NULL THEN 'unknown_stop'
  WHEN destination.name IS NULL
    AND coalesce(diverted."stopId", diverted."dropOffStopId") IS NOT NULL THEN 'stop_closed'
  WHEN destination.name IS NULL AND request."dropOffStopId" IS NULL THEN 'last_stop'
  WHEN destination.name IS NULL THEN 'bad_drop_off'
  WHEN held.status = 'attended'
    AND (held."tripId" = trip.id OR held.id <> ALL($strandedIds::uuid[])) THEN 'already_rode'
  WHEN held.id IS NOT NULL AND held.id IS DISTINCT FROM request.replaces THEN 'already_booked'
  WHEN held.id IS NULL AND request.replaces IS NOT NULL THEN 'not_movable'
  WHEN held.id IS NULL AND absence.id IS NOT NULL THEN 'away'
  WHEN NOT "needsSeat" OR "seatsLeft" > 0 THEN NULL
  -- The last seat went while we waited, perhaps to this very rider.
  WHEN trip."seatsTaken" <> seen."seatsTaken" THEN 'raced'
  ELSE 'trip_full'
  END`;

/** A seat that stays at its replacement stop still goes back to the usual one. */
const usualStop = (usual: string, end: string, asked: string) => `CASE
  WHEN diverted."${end}" IS NOT NULL THEN ${asked}
  WHEN ${replacementSql('trip', `held."${usual}"`)} = ends."${end}" THEN held."${usual}"
  END AS "${usual}"`;

const JUDGED = `
  SELECT request.index, request."riderId", request."tripId", ends.*,
    ${usualStop('usualStopId', 'stopId', 'request."stopId"')},
    ${usualStop('usualDropOffId', 'dropOffStopId', '"askedEndId"')},
    trip."shiftDate", trip.direction, trip."driverId",
    coalesce(held.id, gen_random_uuid()) AS "bookingId", held."tripId" AS "heldTripId",
    request."rosterDate", "needsSeat", "seatsLeft",
    stop.name AS "stopName", stop."meetingPoint", destination.name AS "destinationName",
    trip."departAt" + stop."offsetMin" * interval '1 min' AS "pickupAt",
    trip."departAt" + destination."offsetMin" * interval '1 min' AS "arriveAt",
    ${OBSTACLE} AS obstacle
  FROM ${JOURNEYS} ${EACH_REQUEST}`;

/** Of a rider's requests that exclude each other, the later ones wait a round. */
const CONTENDING = `
  SELECT *, obstacle IS NULL AND 1 = row_number() OVER (
    PARTITION BY "riderId", "shiftDate", direction, obstacle IS NULL ORDER BY index
  ) AS contends FROM judged`;

/** Each trip's free seats go to the earliest requests. */
const DECIDED = `
  SELECT *, CASE
    WHEN NOT contends THEN coalesce(obstacle, 'raced')
    WHEN "needsSeat" AND "seatsLeft" < count(*) FILTER (WHERE contends AND "needsSeat")
      OVER (PARTITION BY "tripId" ORDER BY index) THEN 'trip_full'
    WHEN "heldTripId" IS NOT NULL THEN 'moved'
    ELSE 'placed'
  END AS outcome FROM contending`;

/** The columns that a move replaces. */
const journey = (table: string) =>
  [
    'tripId',
    'stopId',
    'dropOffStopId',
    'usualStopId',
    'usualDropOffId',
    'stopName',
    'meetingPoint',
    'pickupAt',
    'destinationName',
    'arriveAt',
  ]
    .map(column => `${table}"${column}"`)
    .join(', ');

const WRITTEN = `
  INSERT INTO bookings AS held
    (id, "orgId", "createdAt", source, "rosterDate", "riderId", "shiftDate", direction, ${journey('')})
  SELECT "bookingId", $orgId, $now, $source::booking_source, "rosterDate",
    "riderId", "shiftDate", direction, ${journey('')}
  FROM decided WHERE outcome IN ('placed', 'moved')
  ON CONFLICT ("riderId", "shiftDate", direction) WHERE ${isActiveSql('held')}
  DO UPDATE SET (${journey('')}) = (${journey('excluded.')}),
    -- A check-in, or an admin's "not on board", applied to the old trip only.
    status = 'booked', "checkedInAt" = NULL,
    ("checkInMethod", "checkedInById") = (
      SELECT held."checkInMethod", held."checkedInById" WHERE held."tripId" = excluded."tripId"),
    source = CASE WHEN ${policy('keepSource')} THEN held.source ELSE excluded.source END,
    "rosterDate" = CASE WHEN ${policy('keepSource')} THEN held."rosterDate" ELSE excluded."rosterDate" END
  WHERE held.id = excluded.id AND (held.status = 'booked' OR held.id = ANY($strandedIds))
  RETURNING id`;

const resultSchema = z.object({
  index: z.int(),
  /** `raced`: another write got in between, so the request is judged again. */
  outcome: z.enum([
    'placed',
    'moved',
    'unchanged',
    'raced',
    ...SEAT_REFUSAL_CODES,
  ]),
  bookingId: idSchema,
  riderId: idSchema,
  tripId: idSchema,
  driverId: idSchema.nullable(),
  heldTripId: idSchema.nullable(),
  // These two spare most bookings a query each.
  riderWaits: z.literal(true).nullable(),
  hasOpenRequest: z.literal(true).nullable(),
});
export type PlacementResult = z.infer<typeof resultSchema>;

export const judgeAndWrite = statement({
  name: 'place-bookings',
  params: [
    'orgId',
    'requests',
    'strandedIds',
    'now',
    'source',
    'keepSource',
    'ownRouteOnly',
    'skipsAbsent',
    'withinBookingWindow',
    'behindWaitingList',
  ],
  row: resultSchema,
  text: `
    WITH requested AS MATERIALIZED (${REQUESTED}), judged AS MATERIALIZED (${JUDGED}),
      contending AS (${CONTENDING}), decided AS MATERIALIZED (${DECIDED}), written AS (${WRITTEN})
    SELECT index, "bookingId", "riderId", "driverId", "tripId", "heldTripId",
      CASE WHEN outcome IN ('placed', 'moved') AND "bookingId" NOT IN (SELECT id FROM written)
        THEN 'raced' ELSE outcome END AS outcome,
      (SELECT true FROM waits WHERE "riderId" = decided."riderId" AND status = 'waiting'
        LIMIT 1) AS "riderWaits",
      (SELECT true FROM extra_requests WHERE "riderId" = decided."riderId" AND ${IS_OPEN}
        LIMIT 1) AS "hasOpenRequest"
    FROM decided`,
});
