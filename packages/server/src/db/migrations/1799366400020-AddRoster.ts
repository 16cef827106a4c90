// Adds shifts and the roster, and marks the seats that a roster day makes.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddRoster implements MigrationInterface {
  name = 'AddRoster1799366400020';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE shifts (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL CONSTRAINT "FK_0276a7ee56f82cc15c438673740" REFERENCES organisations,
        name text NOT NULL, codes text[] NOT NULL,
        "startTime" text NOT NULL, "endTime" text NOT NULL);
      CREATE INDEX shifts_by_organisation ON shifts ("orgId");

      CREATE TABLE roster_days (
        "userId" uuid CONSTRAINT "FK_f7b45ce22993661aa6d89dd4b2f" REFERENCES users ON DELETE CASCADE,
        date date, "orgId" uuid NOT NULL, duty jsonb NOT NULL,
        "setAt" timestamptz NOT NULL, "openLegs" jsonb, "notifyOn" date,
        "releasedIds" uuid[], PRIMARY KEY ("userId", date));
      CREATE INDEX roster_days_by_date ON roster_days ("orgId", date);
      CREATE INDEX roster_days_open ON roster_days ("orgId", date) WHERE "openLegs" IS NOT NULL;
      CREATE INDEX roster_days_untold ON roster_days ("notifyOn") WHERE "notifyOn" IS NOT NULL;

      ALTER TABLE bookings ADD "rosterDate" date;
      ALTER TABLE users ADD "booksRosteredShifts" boolean NOT NULL DEFAULT true;
      ALTER TYPE cancel_cause ADD VALUE IF NOT EXISTS 'roster'`);
  }

  // PostgreSQL can't drop an enum's value, so it stays unused.
  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      UPDATE bookings SET "cancelCause" = 'admin' WHERE "cancelCause" = 'roster';
      ALTER TABLE users DROP "booksRosteredShifts";
      ALTER TABLE bookings DROP "rosterDate";
      DROP TABLE roster_days, shifts`);
  }
}
