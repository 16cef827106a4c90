// Imports' statements.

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
        unnest($days::json[])) given ${onConflict}`,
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

/** A write over a set. A code may say why someone is off, so it isn't kept. */
export const forgetCodes = statement({
  params: ['importId', 'codes'],
  text: `
    UPDATE import_rows SET days = NULL, cells = (cells::jsonb - 'shift' - 'status')::json
    WHERE "importId" = $importId AND (days IS NOT NULL
      OR ARRAY[lower(cells ->> 'shift'), lower(cells ->> 'status')] && $codes::text[])`,
});

/** A write over a set: someone for whom a newer sheet books a trip isn't off. */
export const deleteDaysOff = statement({
  params: ['userIds', 'dates'],
  text: `
    DELETE FROM roster_days USING unnest($userIds::uuid[], $dates::date[]) booked(id, day)
    WHERE "userId" = booked.id AND date = booked.day AND duty ->> 'kind' IN ('off', 'no_bus')`,
});
