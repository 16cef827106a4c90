// The one statement that judges wishes for seats and writes the good ones.

import {
  BOOKING_WINDOW_DAYS,
  OVERDUE_AFTER_MIN,
} from '@shiftline/shared/rules/trips';
import { prepared } from '../../db/sql';
import type { SeatRefusalCode } from './seatRefusals';

export interface Verdict {
  index: number;
  /** `raced`: another write got in between, so the wish is judged again. */
  outcome: 'placed' | 'moved' | 'unchanged' | 'raced' | SeatRefusalCode;
  bookingId: string;
  riderId: string;
  driverId: string;
  tripId: string;
  heldTripId: string | null;
}

// Each look-up is lateral with a LIMIT, which pins it to an index. So the one
// cached plan suits a single booking and an import of 200,000 alike.
export const judgeAndWrite = prepared<Verdict>(
  'place-bookings',
  `WITH wished AS MATERIALIZED (
    SELECT wish.*, rider.*
    FROM json_to_recordset($2) AS wish(index int, "riderId" uuid, "tripId" uuid,
      "stopId" uuid, "dropOffStopId" uuid, replaces uuid, trades boolean)
    LEFT JOIN LATERAL (
      SELECT active AND role IN ('rider', 'manager') AS rides,
        "routeId" AS "ownRouteId"
      FROM users WHERE id = wish."riderId" AND "orgId" = $1 LIMIT 1 FOR SHARE
    ) rider ON true
  ),
  judged AS MATERIALIZED (
    SELECT wish.index, wish."riderId", wish."tripId", wish."stopId",
      wish."dropOffStopId", trip."shiftDate", trip.direction, trip."driverId",
      coalesce(held.id, gen_random_uuid()) AS "bookingId",
      held."tripId" AS "heldTripId", "needsSeat",
      trip.capacity - trip."seatsTaken" AS "seatsLeft",
      stop.name AS "stopName", stop."meetingPoint",
      trip."departAt" + stop."offsetMin" * interval '1 min' AS "pickupAt",
      destination.name AS "destinationName",
      trip."departAt" + destination."offsetMin" * interval '1 min' AS "arriveAt",
      CASE
        WHEN trip.id IS NULL THEN 'unknown_trip'
        WHEN wish.rides IS NULL THEN 'unknown_rider'
        WHEN NOT wish.rides THEN 'not_a_rider'
        WHEN trip.status = 'cancelled' THEN 'trip_cancelled'
        WHEN trip.revision <> seen.revision THEN 'raced'
        WHEN (held."tripId", held."stopId", held."dropOffStopId")
          IS NOT DISTINCT FROM (trip.id, wish."stopId", wish."dropOffStopId")
          AND held.id = coalesce(wish.replaces, held.id) THEN 'unchanged'
        WHEN trip.status = 'completed' OR trip.status = 'scheduled'
          AND $3 >= trip."finishAt" + interval '${OVERDUE_AFTER_MIN} min'
          THEN 'trip_over'
        WHEN $4::booking_source = 'self' AND held."tripId" IS DISTINCT FROM trip.id
          AND seen."riderRefusal" IS NOT NULL THEN seen."riderRefusal"
        WHEN stop.seq IS NULL THEN 'unknown_stop'
        WHEN destination.name IS NULL AND wish."dropOffStopId" IS NULL
          THEN 'last_stop'
        WHEN destination.name IS NULL THEN 'bad_drop_off'
        WHEN held.status = 'attended' THEN 'already_rode'
        WHEN held.id IS NOT NULL AND held.id IS DISTINCT FROM wish.replaces
          THEN 'already_booked'
        WHEN held.id IS NULL AND wish.replaces IS NOT NULL THEN 'not_movable'
        WHEN NOT "needsSeat" OR trip."seatsTaken" < trip.capacity THEN NULL
        -- The last seat went while we waited, perhaps to this very rider.
        WHEN trip."seatsTaken" <> seen."seatsTaken" THEN 'raced'
        ELSE 'trip_full'
      END AS obstacle
    FROM (SELECT * FROM wished ORDER BY "tripId") wish
    -- Locking gives the trip as it is now; "seen" is from before the wait.
    LEFT JOIN LATERAL (
      SELECT * FROM trips WHERE id = wish."tripId" AND "orgId" = $1
      LIMIT 1 FOR NO KEY UPDATE
    ) trip ON true
    LEFT JOIN LATERAL (
      SELECT t.revision, t."seatsTaken", CASE
        WHEN (wish."ownRouteId" IN (r.id, r."pairedRouteId")) IS NOT TRUE
          THEN 'not_your_route'
        WHEN $3 >= trip."departAt" - o."bookingCutoffMin" * interval '1 min'
          THEN 'booking_closed'
        WHEN $3 < trip."departAt" - interval '${BOOKING_WINDOW_DAYS * 24} hours'
          THEN 'not_open_yet'
        END AS "riderRefusal"
      FROM trips t
      JOIN routes r ON r.id = t."routeId"
      JOIN organisations o ON o.id = t."orgId"
      WHERE t.id = trip.id LIMIT 1
    ) seen ON true
    LEFT JOIN LATERAL (
      SELECT * FROM stops WHERE id = wish."stopId"
        AND "routeId" = trip."routeId" AND "archivedAt" IS NULL LIMIT 1
    ) stop ON true
    LEFT JOIN LATERAL (
      SELECT name, "offsetMin" FROM stops
      WHERE "routeId" = trip."routeId" AND "archivedAt" IS NULL
        AND seq > stop.seq AND id = coalesce(wish."dropOffStopId", id)
      ORDER BY seq DESC LIMIT 1
    ) destination ON true
    LEFT JOIN LATERAL (
      SELECT * FROM bookings WHERE "riderId" = wish."riderId"
        AND "shiftDate" = trip."shiftDate" AND direction = trip.direction
        AND status IN ('booked', 'attended') LIMIT 1
    ) held ON true
    CROSS JOIN LATERAL (
      SELECT held."tripId" IS DISTINCT FROM trip.id
        AND wish.trades IS NOT TRUE AS "needsSeat"
    ) need
  ),
  -- Of a rider's wishes that exclude each other, the later ones wait a round.
  singled AS (
    SELECT *, obstacle IS NULL AND 1 = row_number() OVER (
      PARTITION BY "riderId", "shiftDate", direction, obstacle IS NULL
      ORDER BY index) AS contends
    FROM judged
  ),
  decided AS MATERIALIZED (
    SELECT *, CASE
      WHEN NOT contends THEN coalesce(obstacle, 'raced')
      WHEN "needsSeat" AND "seatsLeft" < count(*)
        FILTER (WHERE contends AND "needsSeat")
        OVER (PARTITION BY "tripId" ORDER BY index) THEN 'trip_full'
      WHEN "heldTripId" IS NOT NULL THEN 'moved'
      ELSE 'placed' END AS outcome
    FROM singled
  ),
  written AS (
    INSERT INTO bookings AS held (id, "orgId", "createdAt", source, "riderId",
      "tripId", "shiftDate", direction, "stopId", "dropOffStopId", "stopName",
      "meetingPoint", "pickupAt", "destinationName", "arriveAt")
    SELECT "bookingId", $1, $3, $4, "riderId", "tripId", "shiftDate", direction,
      "stopId", "dropOffStopId", "stopName", "meetingPoint", "pickupAt",
      "destinationName", "arriveAt"
    FROM decided WHERE outcome IN ('placed', 'moved')
    ON CONFLICT ("riderId", "shiftDate", direction)
      WHERE status IN ('booked', 'attended')
    DO UPDATE SET "tripId" = excluded."tripId", "stopId" = excluded."stopId",
      "dropOffStopId" = excluded."dropOffStopId",
      "stopName" = excluded."stopName",
      "meetingPoint" = excluded."meetingPoint",
      "pickupAt" = excluded."pickupAt", "arriveAt" = excluded."arriveAt",
      "destinationName" = excluded."destinationName",
      -- An admin's word that the rider isn't on board was about the old trip.
      ("checkInMethod", "checkedInById") = (
        SELECT held."checkInMethod", held."checkedInById"
        WHERE held."tripId" = excluded."tripId"),
      source = CASE WHEN $5 THEN held.source ELSE excluded.source END
    WHERE held.id = excluded.id AND held.status = 'booked'
    RETURNING id
  )
  SELECT index, "bookingId", "riderId", "driverId", "tripId", "heldTripId", CASE
    WHEN outcome IN ('placed', 'moved')
      AND "bookingId" NOT IN (SELECT id FROM written) THEN 'raced'
    ELSE outcome END AS outcome
  FROM decided`
);
