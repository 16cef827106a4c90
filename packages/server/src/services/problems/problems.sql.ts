// Finds missed stops in a whole day's trips. It is SQL for its window functions.

import { missedStopSchema } from '@shiftline/shared/contracts/admin/problems';
import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import { isoText, statement } from '../../db/statement';

const VISITS = `
  SELECT "stopId", "stopName", "plannedAt" AS "pickupAt", "leftAt" AS "busLeftAt",
    count("arrivedAt") OVER (ORDER BY seq DESC) > 0 AS reached,
    count("arrivedAt") OVER () > 0 AS "wasTracked"
  FROM trip_stop_times WHERE "tripId" = t.id`;

/** Without positions, a trip that ran long enough is taken to have got there. */
const ENDED_BEFORE = `NOT reached AND ("wasTracked"
  OR t."endedAt" < greatest(t."startedAt", t."departAt") + (visit."pickupAt" - t."departAt"))`;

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
