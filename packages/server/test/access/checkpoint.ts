// Remembers every row, to tell what a call changed and to take it back.

import { z } from 'zod';
import { statement } from '../../src/db/statement';

/** Events in transit, the count of sign-in attempts and the order of calls. */
const NOT_DATA = ['socket_io_attachments', 'allowances', 'seat_calls'];

export async function createCheckpoint({ db }) {
  const tables: string[] = db.dataSource.entityMetadatas
    .map(({ tableName }) => tableName)
    .filter(table => !NOT_DATA.includes(table));

  function reader(name: string, valueOf: (table: string) => string) {
    const selects = tables.map(
      table => `SELECT ${valueOf(table)} FROM ${table} t`
    );
    const select = statement({
      name,
      params: [],
      row: z.object({ list: z.array(z.string().nullable()) }),
      // One row, because the test server checks each against its schema.
      text: `SELECT ARRAY(${selects.join(' UNION ALL ')})::text[] AS list`,
    });
    return async () => (await select(db, {}))[0].list;
  }
  const readRows = reader('every-row', table => `'${table} ' || t::text`);
  // Far quicker than the rows: xmin is the transaction that wrote each.
  const readVersions = reader('every-version', () => 'sum(xmin::text::bigint)');
  // One statement, so that tables which refer to each other need no order.
  const onEveryTable = (statement: (table: string) => string) =>
    `WITH ${tables.map(table => `on_${table} AS (${statement(table)})`)} SELECT`;

  await db.query('CREATE SCHEMA saved');
  for (const table of tables)
    await db.query(`CREATE TABLE saved.${table} AS TABLE ${table}`);
  // The trigger counts the seats again as their bookings come back.
  await db.query('UPDATE saved.trips SET "seatsTaken" = 0');
  const rows = await readRows();
  let versions = String(await readVersions());

  /** Returns the rows that had changed, both as they were and as they became. */
  async function rollBack(): Promise<string[]> {
    if (String(await readVersions()) === versions) return [];
    const now = await readRows();
    await db.query(`
      SET LOCAL synchronous_commit = off;
      ${onEveryTable(table => `DELETE FROM ${table}`)};
      ${onEveryTable(table => `INSERT INTO ${table} TABLE saved.${table}`)}`);
    versions = String(await readVersions());
    return [
      ...rows.filter(row => !now.includes(row)),
      ...now.filter(row => !rows.includes(row)),
    ];
  }

  return { rows, rollBack };
}
