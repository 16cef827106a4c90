// Opens a round of riders' calls. It is SQL because every booking runs it.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { isSignedIn } from '../activeSession.sql';

/** A seat is a rider's shift date and direction. A move touches two trips. */
const GIVEN = `
  SELECT given.index, given."riderId", given."receivedAt", trip.*,
    coalesce(given."tripId", trip."tripId") AS "toTripId",
    concat_ws(' ', given."riderId", trip."shiftDate", trip.direction) AS seat,
    (${isSignedIn('given."riderId"', 'given.role', 'given."signInId"')}) IS TRUE AS "isSignedIn"
  FROM json_to_recordset($calls) AS given(index int, "riderId" uuid, role text, "signInId" uuid,
    "tripId" uuid, "bookingId" uuid, "receivedAt" timestamptz)
  CROSS JOIN LATERAL (
    SELECT id AS "tripId", "shiftDate", direction FROM trips WHERE "orgId" = $orgId AND id = CASE
      WHEN given."bookingId" IS NULL THEN given."tripId"
      ELSE (SELECT "tripId" FROM bookings
        WHERE id = given."bookingId" AND "riderId" = given."riderId") END
    LIMIT 1
  ) trip`;

/** Locks rows in id order, and selects the ids of those that it skipped. */
const skippedOf = (table: string, ids: string, lock: string) => {
  const row = `SELECT true FROM ${table} WHERE id = wanted.id AND "orgId" = $orgId`;
  return `ARRAY(SELECT id FROM (${ids} ORDER BY 1 OFFSET 0) wanted(id)
    WHERE CASE WHEN (${row} ${lock}) THEN false ELSE (${row}) END)`;
};

const RIDER_IDS = 'SELECT DISTINCT "riderId" FROM given';
const TRIP_IDS =
  'SELECT "tripId" FROM given UNION SELECT "toTripId" FROM given';

const openRound = (name: string, onLock: '' | 'SKIP LOCKED') =>
  statement({
    name,
    params: ['orgId', 'calls', 'waitingSeats', 'lockedIds'],
    row: z.object({
      index: z.int(),
      seat: z.string(),
      /** The locked trip or rider. */
      waitsFor: idSchema.nullable(),
      isSignedIn: z.boolean(),
    }),
    text: `
    WITH given AS MATERIALIZED (${GIVEN}), skipped AS MATERIALIZED (
      SELECT ${skippedOf('users', RIDER_IDS, `FOR SHARE ${onLock}`)}
        || ${skippedOf('trips', TRIP_IDS, `FOR NO KEY UPDATE ${onLock}`)}
        || $lockedIds::uuid[] AS ids
    ), judged AS MATERIALIZED (
      SELECT given.*, min(CASE
        WHEN "riderId" = ANY(ids) OR seat = ANY($waitingSeats) THEN "riderId"
        WHEN "toTripId" = ANY(ids) THEN "toTripId"
        WHEN "tripId" = ANY(ids) THEN "tripId"
        END::text) OVER (PARTITION BY "riderId", "shiftDate", direction) AS "waitsFor"
      FROM given, skipped
    ), latest AS (
      INSERT INTO seat_calls AS stored ("riderId", "shiftDate", direction, "receivedAt")
      SELECT "riderId", "shiftDate", direction, max("receivedAt") FROM judged
      WHERE "waitsFor" IS NULL AND "isSignedIn" GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
      ON CONFLICT ("riderId", "shiftDate", direction)
      DO UPDATE SET "receivedAt" = excluded."receivedAt"
      WHERE stored."receivedAt" <= excluded."receivedAt"
      RETURNING "riderId", "shiftDate", direction
    )
    SELECT index, seat, "waitsFor", "isSignedIn" FROM judged
    WHERE NOT "isSignedIn" OR ("riderId", "shiftDate", direction) NOT IN (SELECT * FROM latest)`,
  });

/**
 * Each locks the riders and then their trips, and notes when each call arrived.
 * It returns the calls that must wait, those that a later one has overtaken, and
 * those whose sign-in has ended.
 */
export const openRoundOrSkip = openRound('open-round-or-skip', 'SKIP LOCKED');
export const openRoundOrWait = openRound('open-round-or-wait', '');
