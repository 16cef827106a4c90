// Keeps a record of a seat that was moved off a failed bus.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class KeepFailedRides implements MigrationInterface {
  name = 'KeepFailedRides1799366400048';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TYPE cancel_cause ADD VALUE IF NOT EXISTS 'bus_failed'`
    );
  }

  // PostgreSQL can't remove a value from an enum.
  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `UPDATE bookings SET "cancelCause" = 'rider' WHERE "cancelCause" = 'bus_failed'`
    );
  }
}
