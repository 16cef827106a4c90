// Imports' statements.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** A write over a set, sent by column, which PostgreSQL parses faster than rows. */
const writeRows = (onConflict: string) =>
  statement({
    params: [
      'importId',
      'orgId',
      'id',
      'cells',
      'outcome',
      'problem',
      'note',
      'basis',
      'days',
    ],
    text: `
      INSERT INTO import_rows ("importId", "orgId", id, cells, outcome, problem, note, basis, days)
      SELECT $importId, $orgId, given.* FROM ROWS FROM (
        unnest($id::int[]), json_array_elements($cells), unnest($outcome::row_outcome[]),
        unnest($problem::json[]), unnest($note::text[]), unnest($basis::text[]),
        unnest(string_to_array($days, chr(10), '')::json[])) given ${onConflict}`,
  });

export const insertImportRows = writeRows('');

export const upsertImportRows = writeRows(`
  ON CONFLICT ("importId", id) DO UPDATE SET
    outcome = excluded.outcome, problem = excluded.problem, note = excluded.note,
    basis = excluded.basis`);

/** A write over a set. Each person's days are one line, so they are parsed once. */
export const insertImportPeople = statement({
  params: ['importId', 'orgId', 'people', 'days'],
  text: `
    INSERT INTO import_people
      ("importId", "orgId", id, "userId", "fullName", "staffNumber", "routeName", tally, days)
    SELECT $importId, $orgId, given.* FROM ROWS FROM (
      json_to_recordset($people) AS (id int, "userId" uuid, "fullName" text,
        "staffNumber" text, "routeName" text, tally jsonb),
      unnest(string_to_array($days, chr(10))::json[])) given`,
});

const withOff = (column: string, isCode = 'true') => `(
  SELECT json_object_agg(key, CASE WHEN ${isCode} AND lower(value COLLATE natural_order)
    IN (SELECT code FROM off) THEN 'Off' ELSE value END)
  FROM json_each_text(${column}))`;

/**
 * A write over a set. A code may say why someone is off, so it isn't kept. Only
 * a faulty row keeps its days, for the download.
 */
export const forgetCodes = statement({
  params: ['importId', 'orgId'],
  text: `
    WITH off AS (SELECT code FROM import_codes WHERE "orgId" = $orgId AND meaning = 'off')
    UPDATE import_rows SET cells = ${withOff('cells', `key IN ('shift', 'status')`)},
      days = CASE WHEN problem IS NOT NULL THEN ${withOff('days')} END
    WHERE "importId" = $importId AND (days IS NOT NULL OR EXISTS (
      SELECT FROM off WHERE code IN (lower(cells ->> 'shift' COLLATE natural_order),
        lower(cells ->> 'status' COLLATE natural_order))))`,
});

/** A count over a set: their coming seats from imports, booked or still to be. */
export const countImportedSeats = statement({
  params: ['orgId', 'userIds', 'dates', 'now', 'start', 'end'],
  row: z.object({ id: idSchema, seats: z.int() }),
  text: `
    SELECT id, count(*) AS seats FROM (
      SELECT "riderId" AS id FROM trips JOIN bookings seat ON seat."tripId" = trips.id
      WHERE trips."orgId" = $orgId AND "departAt" > $now AND "departAt" BETWEEN $start AND $end
        AND seat.status = 'booked' AND source = 'import'
        AND coalesce("rosterDate", seat."shiftDate") = ANY($dates)
      UNION ALL
      SELECT "userId" FROM roster_days,
        jsonb_to_recordset("openLegs") AS leg(until float8, "tripId" uuid)
      WHERE "orgId" = $orgId AND date = ANY($dates) AND "openLegs" IS NOT NULL
        AND leg."tripId" IS NULL AND to_timestamp(until / 1000) > $now
    ) imported WHERE id = ANY($userIds) GROUP BY id`,
});

/** A write over a set: someone for whom a newer sheet books a trip isn't off. */
export const deleteDaysOff = statement({
  params: ['userIds', 'dates'],
  text: `
    DELETE FROM roster_days USING unnest($userIds::uuid[], $dates::date[]) booked(id, day)
    WHERE "userId" = booked.id AND date = booked.day AND duty ->> 'kind' IN ('off', 'no_bus')`,
});
