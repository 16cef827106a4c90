// Problems' statements.

import { missedStopSchema } from '@shiftline/shared/contracts/admin/problems';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { driverProblemKindSchema } from '@shiftline/shared/contracts/problems';
import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import { dueToStartSql } from '@shiftline/shared/rules/stranded';
import { z } from 'zod';
import { isoText, statement } from '../../db/statement';

// These two are prepared: a report has to reach riders as fast as a position.
export const updateTripProblem = statement({
  name: 'set-trip-problem',
  params: ['tripId', 'openId', 'shown'],
  text: `
    WITH replaced AS (
      UPDATE problems SET status = 'closed'
      WHERE "tripId" = $tripId AND status = 'open' AND id IS DISTINCT FROM $openId
        AND kind IN ('${driverProblemKindSchema.options.join("', '")}')
    ), outdated AS (
      -- A position in flight then reads the trip again, and can't undo this news.
      UPDATE trip_tracks SET revision = revision + 1 WHERE "tripId" = $tripId
    )
    UPDATE trips SET problem = $shown WHERE id = $tripId`,
});

export const selectWaitingSeats = statement({
  name: 'waiting-seats',
  params: ['tripId', 'stopIds'],
  row: z.object({ id: idSchema, riderId: idSchema, pickupAt: z.date() }),
  text: `SELECT id, "riderId", "pickupAt" FROM bookings
    WHERE "tripId" = $tripId AND status = 'booked' AND "stopId" = ANY($stopIds)`,
});

const VISITS = `
  SELECT "stopId", "stopName", "plannedAt" AS "pickupAt", "leftAt" AS "busLeftAt",
    count("arrivedAt") OVER (ORDER BY seq DESC) > 0 AS reached,
    count("arrivedAt") OVER () > 0 AS "wasTracked"
  FROM trip_stop_times WHERE "tripId" = t.id`;

/** Without positions, a trip that ran long enough is taken to have got there. */
const ENDED_BEFORE = `NOT reached AND ("wasTracked"
  OR t."endedAt" < visit."pickupAt" + greatest(t."startedAt" - ${dueToStartSql('t')}, '0'))`;

/** Over a whole day's trips. It is SQL for its window functions. */
export const selectMissedStops = statement({
  params: ['orgId', 'since', 'until'],
  row: missedStopSchema,
  text: `
    SELECT t.id AS "tripId", t."routeName", t.direction, ${isoText('t', 'departAt')},
      visit."stopName", ${isoText('visit', 'pickupAt', 'busLeftAt')}, riders
    FROM trips t
    JOIN LATERAL (${VISITS}) visit
      ON ${ENDED_BEFORE} OR ${leftEarlySql('visit."pickupAt"', 'visit."busLeftAt"')}
    JOIN LATERAL (
      SELECT count(*) AS riders FROM bookings
      WHERE "tripId" = t.id AND "stopId" = visit."stopId" AND status = 'no_show' AND NOT excused
    ) waiting ON riders > 0
    WHERE t."orgId" = $orgId AND t.status = 'completed' AND t."departAt" BETWEEN $since AND $until
    ORDER BY t."departAt" DESC, t.id, visit."pickupAt"`,
});
