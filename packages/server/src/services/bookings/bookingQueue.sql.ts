// Orders riders' calls across servers. It is SQL because every booking runs it.

import { z } from 'zod';
import { statement } from '../../db/statement';

/**
 * Locks each rider's seat for a shift date and direction, and notes when the
 * call arrived. Returns the calls that a later one has got ahead of.
 */
export const recordSeatCalls = statement({
  name: 'record-seat-calls',
  params: ['orgId', 'calls'],
  row: z.object({ index: z.int() }),
  text: `
    WITH given AS MATERIALIZED (
      SELECT given.*, trip.*
      FROM json_to_recordset($calls) AS given(index int, "riderId" uuid,
        "tripId" uuid, "bookingId" uuid, "receivedAt" timestamptz)
      CROSS JOIN LATERAL (
        SELECT "shiftDate", direction FROM trips WHERE "orgId" = $orgId AND id = CASE
          WHEN given."bookingId" IS NULL THEN given."tripId"
          ELSE (SELECT "tripId" FROM bookings
            WHERE id = given."bookingId" AND "riderId" = given."riderId") END
        LIMIT 1
      ) trip
    ), latest AS (
      INSERT INTO seat_calls AS stored ("riderId", "shiftDate", direction, "receivedAt")
      SELECT "riderId", "shiftDate", direction, max("receivedAt") FROM given
      GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
      ON CONFLICT ("riderId", "shiftDate", direction)
      DO UPDATE SET "receivedAt" = excluded."receivedAt"
      WHERE stored."receivedAt" <= excluded."receivedAt"
      RETURNING "riderId", "shiftDate", direction
    )
    SELECT index FROM given
    WHERE ("riderId", "shiftDate", direction) NOT IN (SELECT * FROM latest)`,
});
