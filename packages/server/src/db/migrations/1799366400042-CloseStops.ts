// Adds stop closures, the copy that trips keep of them, and the stops that a
// diverted seat goes back to.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CloseStops implements MigrationInterface {
  name = 'CloseStops1799366400042';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE stop_closures (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(), "orgId" uuid NOT NULL,
        "stopId" uuid NOT NULL CONSTRAINT stop_closures_stop REFERENCES stops ON DELETE CASCADE,
        "replacementStopId" uuid CONSTRAINT stop_closures_replacement REFERENCES stops ON DELETE CASCADE,
        "returnStopId" uuid, "returnReplacementId" uuid,
        "meetingPoint" text, lat float8, lng float8, reason text,
        "fromDate" date NOT NULL, "untilDate" date NOT NULL);
      CREATE INDEX stop_closures_by_end ON stop_closures ("orgId", "untilDate");

      ALTER TABLE trips ADD "closedStops" jsonb;
      ALTER TABLE bookings ADD "usualStopId" uuid, ADD "usualDropOffId" uuid;
      ALTER TABLE stops ADD "replacedById" uuid;
      ALTER TABLE routes ADD "reroutedAt" timestamptz`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE routes DROP "reroutedAt";
      ALTER TABLE stops DROP "replacedById";
      ALTER TABLE bookings DROP "usualStopId", DROP "usualDropOffId";
      ALTER TABLE trips DROP "closedStops";
      DROP TABLE stop_closures`);
  }
}
