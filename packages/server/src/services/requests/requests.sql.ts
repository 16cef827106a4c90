// Requests' statements.

import { bookingStatusSchema } from '@shiftline/shared/contracts/bookings';
import { dateSchema, idSchema } from '@shiftline/shared/contracts/fields';
import { extraRequestSchema } from '@shiftline/shared/contracts/requests';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { replacementSql } from '@shiftline/shared/rules/closedStops';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** A manager who was deactivated or given another role counts as none. */
export const APPROVES_FOR_RIDER = `approver.id = rider."managerId"
  AND approver.id <> rider.id AND approver.role = 'manager' AND approver.active`;

/** A write over a set. It returns each request's previous manager. */
export const updateApprovers = statement({
  params: ['orgId'],
  row: extraRequestSchema.pick({ id: true, riderId: true, managerId: true }),
  text: `
    UPDATE extra_requests request SET "managerId" = approver.id, escalated = false
    FROM extra_requests earlier,
      users rider LEFT JOIN users approver ON ${APPROVES_FOR_RIDER}
    WHERE request."orgId" = $orgId AND request.status = 'pending' AND NOT request.expired
      AND earlier.id = request.id AND rider.id = request."riderId"
      AND request."managerId" IS DISTINCT FROM approver.id
    RETURNING earlier.id, earlier."riderId", earlier."managerId"`,
});

/** A write over a set. Only the requests' managers and the admins were asked. */
export const updateApproversNotices = statement({
  params: ['orgId', 'ids', 'managerIds', 'outcome'],
  row: z.object({ userId: idSchema }),
  text: `
    UPDATE notifications SET read = true, acknowledged = true, "mailDueAt" = NULL,
      payload = payload || jsonb_build_object('outcome', $outcome::text)
    WHERE "userId" = ANY($managerIds::uuid[] ||
        ARRAY(SELECT id FROM users WHERE "orgId" = $orgId AND role = 'admin'))
      AND kind = 'request_submitted' AND payload ->> 'requestId' = ANY($ids)
    RETURNING "userId"`,
});

/** Prepared: every rider's Home asks, most have none, and the list's joins are slow to plan. */
export const selectAnyRequest = statement({
  name: 'any-request',
  params: ['id'],
  text: 'SELECT FROM extra_requests WHERE "riderId" = $id LIMIT 1',
});

const tripOfJourneySchema = z.object({
  /** The journey's place in the list. */
  index: z.number(),
  tripId: idSchema,
  shiftDate: dateSchema,
  departAt: z.date(),
  pickupAt: z.date(),
});

// These two join a given list, so that a page of requests takes two queries.
export const selectCandidates = statement({
  params: ['ways', 'reach', 'now'],
  row: tripOfJourneySchema.extend({
    routeName: z.string(),
    isOwnRoute: z.boolean(),
    usualPickupAt: z.date(),
    stopId: idSchema,
    dropOffStopId: idSchema.nullable(),
    plate: z.string(),
    seatsLeft: z.number(),
  }),
  // The OFFSET keeps it a look-up by index. As a join it reads every past trip.
  text: `
    SELECT way.index, way."routeName", way."isOwnRoute", way."stopId",
      way."dropOffStopId", t.id AS "tripId", t."shiftDate", t."departAt", t.plate,
      t.capacity - t."seatsTaken" AS "seatsLeft",
      t."departAt" + way."offsetMin" * interval '1 min' AS "usualPickupAt",
      t."departAt" + coalesce(
        (SELECT "offsetMin" FROM stops WHERE id = ${replacementSql('t', 'way."stopId"')}),
        way."offsetMin") * interval '1 min' AS "pickupAt"
    FROM json_to_recordset($ways) AS way(index int, "routeId" uuid, "routeName" text,
      "isOwnRoute" boolean, "stopId" uuid, "dropOffStopId" uuid, "offsetMin" int,
      "idealDeparture" timestamptz)
    CROSS JOIN LATERAL (
      SELECT *
      FROM trips WHERE "routeId" = way."routeId"
        AND "departAt" >= way."idealDeparture" - $reach::interval
        AND "departAt" < way."idealDeparture" + $reach::interval + interval '1 min'
      OFFSET 0
    ) t
    WHERE NOT ${isTripOverSql('t', '$now')}
    ORDER BY t."departAt", t.plate`,
});

export const selectActiveSeats = statement({
  params: ['journeys'],
  row: tripOfJourneySchema.extend({
    id: idSchema,
    status: bookingStatusSchema,
    isSameWay: z.boolean(),
    stopId: idSchema,
    dropOffStopId: idSchema.nullable(),
  }),
  text: `
    SELECT journey.index, b.id, b."tripId", b.status, b."shiftDate", b."pickupAt",
      t."departAt", b."stopId", b."dropOffStopId",
      b.direction = journey.direction AS "isSameWay"
    FROM json_to_recordset($journeys)
      AS journey(index int, "riderId" uuid, direction direction, date date)
    JOIN bookings b USING ("riderId")
    JOIN trips t ON t.id = b."tripId"
    WHERE b."shiftDate" BETWEEN journey.date - 2 AND journey.date + 2
      AND ${isActiveSql('b')}`,
});
