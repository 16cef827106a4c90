// Keeps trips."seatsTaken" true whichever statement writes bookings, so that
// the trip's check refuses any write that would oversell it.

import type { MigrationInterface, QueryRunner } from 'typeorm';

const taken = `SELECT "tripId", 1 AS seats FROM after_rows WHERE status <> 'cancelled'`;
const freed = `SELECT "tripId", -1 AS seats FROM before_rows WHERE status <> 'cancelled'`;

const TRIGGERS = [
  { event: 'insert', tables: 'NEW TABLE AS after_rows', changes: taken },
  { event: 'delete', tables: 'OLD TABLE AS before_rows', changes: freed },
  {
    event: 'update',
    tables: 'OLD TABLE AS before_rows NEW TABLE AS after_rows',
    changes: `${taken} UNION ALL ${freed}`,
  },
];

export class CountSeats implements MigrationInterface {
  name = 'CountSeats1799366400001';

  async up(runner: QueryRunner): Promise<void> {
    for (const { event, tables, changes } of TRIGGERS) {
      // A loop, not a join: a cached join plan would suit one row or a whole
      // import, never both.
      await runner.query(`
        CREATE FUNCTION count_seats_on_${event}() RETURNS trigger
        LANGUAGE plpgsql AS $$
        DECLARE change record;
        BEGIN
          FOR change IN
            SELECT "tripId", sum(seats) AS seats FROM (${changes}) changes
            GROUP BY 1 HAVING sum(seats) <> 0 ORDER BY 1
          LOOP
            UPDATE trips SET "seatsTaken" = "seatsTaken" + change.seats
            WHERE id = change."tripId";
          END LOOP;
          RETURN NULL;
        END $$`);
      await runner.query(`
        CREATE TRIGGER count_seats_on_${event} AFTER ${event} ON bookings
        REFERENCING ${tables}
        FOR EACH STATEMENT EXECUTE FUNCTION count_seats_on_${event}()`);
    }
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const { event } of TRIGGERS) {
      await runner.query(`DROP FUNCTION count_seats_on_${event} CASCADE`);
    }
  }
}
