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
    ],
    text: `
      INSERT INTO import_rows ("importId", "orgId", id, cells, outcome, problem, note, basis)
      SELECT $importId, $orgId, given.* FROM ROWS FROM (
        unnest($id::int[]), json_array_elements($cells), unnest($outcome::row_outcome[]),
        unnest($problem::json[]), unnest($note::text[]), unnest($basis::text[])) given ${onConflict}`,
  });

export const insertImportRows = writeRows('');

export const upsertImportRows = writeRows(`
  ON CONFLICT ("importId", id) DO UPDATE SET
    outcome = excluded.outcome, problem = excluded.problem, note = excluded.note,
    basis = excluded.basis`);
