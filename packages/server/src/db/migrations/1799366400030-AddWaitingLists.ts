// Lets riders wait in line for a seat on a full trip.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddWaitingLists implements MigrationInterface {
  name = 'AddWaitingLists1799366400030';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE trips ADD waiting int NOT NULL DEFAULT 0;
      CREATE TYPE wait_status AS ENUM ('waiting', 'seated', 'missed', 'left');
      CREATE TABLE waits (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        seq bigserial,
        "orgId" uuid NOT NULL CONSTRAINT waits_organisation REFERENCES organisations,
        "tripId" uuid NOT NULL CONSTRAINT waits_trip REFERENCES trips ON DELETE CASCADE,
        "riderId" uuid NOT NULL CONSTRAINT waits_rider REFERENCES users ON DELETE CASCADE,
        "stopId" uuid NOT NULL CONSTRAINT waits_stop REFERENCES stops,
        "dropOffStopId" uuid CONSTRAINT waits_drop_off REFERENCES stops,
        until timestamptz,
        "rosterDate" date,
        status wait_status NOT NULL DEFAULT 'waiting'
      );
      CREATE UNIQUE INDEX waits_once_per_trip ON waits ("tripId", "riderId");
      CREATE INDEX waits_open ON waits ("riderId") WHERE status = 'waiting';
      CREATE INDEX waits_by_status ON waits ("orgId", status)`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE waits;
      DROP TYPE wait_status;
      ALTER TABLE trips DROP waiting`);
  }
}
