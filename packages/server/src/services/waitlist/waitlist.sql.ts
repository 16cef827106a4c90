// The waiting list's statements. A roster puts many on it at once.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** Someone who still waits keeps their place. Anyone else goes to the back. */
export const upsertWaits = statement({
  params: ['orgId', 'now', 'waits'],
  text: `INSERT INTO waits AS stored
      ("orgId", "tripId", "riderId", "stopId", "dropOffStopId", until, "rosterDate")
    SELECT $orgId, given.* FROM json_to_recordset($waits) AS given("tripId" uuid,
      "riderId" uuid, "stopId" uuid, "dropOffStopId" uuid, until timestamptz, "rosterDate" date)
    ON CONFLICT ("tripId", "riderId") DO UPDATE SET status = 'waiting', until = excluded.until,
      "stopId" = excluded."stopId", "dropOffStopId" = excluded."dropOffStopId",
      seq = CASE WHEN stored.status = 'waiting' AND (stored.until <= $now) IS NOT TRUE
        THEN stored.seq ELSE excluded.seq END,
      -- As with a seat, a rider who picks other stops takes it over from the roster.
      "rosterDate" = coalesce(excluded."rosterDate", CASE
        WHEN stored.status = 'waiting' AND (stored."stopId", stored."dropOffStopId")
          IS NOT DISTINCT FROM (excluded."stopId", excluded."dropOffStopId")
        THEN stored."rosterDate" END)`,
});

const IN_LINE = `FROM waits WHERE "tripId" = trips.id AND waits.status = 'waiting'`;

export const recountLines = statement({
  params: ['tripIds'],
  row: z.object({ riderIds: z.array(idSchema) }),
  text: `UPDATE trips SET waiting = (SELECT count(*) ${IN_LINE}) WHERE id = ANY($tripIds)
    RETURNING ARRAY(SELECT "riderId"::text ${IN_LINE}) AS "riderIds"`,
});

/** Prepared: every open app asks on each event, and few riders wait. */
export const selectAnyWait = statement({
  name: 'any-wait',
  params: ['id'],
  text: `SELECT FROM waits WHERE "riderId" = $id AND status = 'waiting' LIMIT 1`,
});
