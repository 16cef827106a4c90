// Remembers every row, to tell what a call changed and to take it back.

import { prepared } from '../../src/db/sql';

/** Events in transit, and the count of sign-in attempts. */
const NOT_DATA = ['socket_io_attachments', 'allowances'];

export async function createCheckpoint({ db }) {
  const tables: string[] = db.dataSource.entityMetadatas
    .map(({ tableName }) => tableName)
    .filter(table => !NOT_DATA.includes(table));

  const selectRows = prepared<{ row: string }>(
    'every-row',
    tables
      .map(table => `SELECT '${table} ' || t::text AS row FROM ${table} t`)
      .join(' UNION ALL ')
  );
  const readRows = async () => (await selectRows(db, [])).map(({ row }) => row);
  // One statement, so that tables which refer to each other need no order.
  const onEveryTable = (statement: (table: string) => string) =>
    `WITH ${tables.map(table => `on_${table} AS (${statement(table)})`)} SELECT`;

  await db.query('CREATE SCHEMA saved');
  for (const table of tables)
    await db.query(`CREATE TABLE saved.${table} AS TABLE ${table}`);
  // The trigger counts the seats again as their bookings come back.
  await db.query('UPDATE saved.trips SET "seatsTaken" = 0');
  const rows = await readRows();

  /** Returns the rows that had changed, both as they were and as they became. */
  async function rollBack(): Promise<string[]> {
    const now = await readRows();
    const changed = [
      ...rows.filter(row => !now.includes(row)),
      ...now.filter(row => !rows.includes(row)),
    ];
    if (changed.length > 0)
      await db.query(`
        SET LOCAL synchronous_commit = off;
        ${onEveryTable(table => `DELETE FROM ${table}`)};
        ${onEveryTable(table => `INSERT INTO ${table} TABLE saved.${table}`)}`);
    return changed;
  }

  return { rows, rollBack };
}
