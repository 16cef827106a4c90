// Gives vehicles and their trips an operator, and lets reports count by stop.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddOperators implements MigrationInterface {
  name = 'AddOperators1799366400044';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE vehicles ADD operator text COLLATE natural_order;
      ALTER TABLE trips ADD operator text COLLATE natural_order;
      DROP INDEX bookings_by_trip;
      CREATE INDEX bookings_by_trip ON bookings ("tripId", status, "stopId");
      CREATE INDEX stop_times_left_early ON trip_stop_times ("tripId", seq, "stopId")
        WHERE "plannedAt" - "leftAt" > interval '60 seconds'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX bookings_by_trip;
      CREATE INDEX bookings_by_trip ON bookings ("tripId", status);
      DROP INDEX stop_times_left_early;
      ALTER TABLE trips DROP operator;
      ALTER TABLE vehicles DROP operator`);
  }
}
