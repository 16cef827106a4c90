// Lets a driver seat a rider who hasn't booked, unless the organisation forbids it.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class WalkOns implements MigrationInterface {
  name = 'WalkOns1799366400004';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TYPE booking_source ADD VALUE IF NOT EXISTS 'walk_on';
      ALTER TYPE cancel_cause ADD VALUE IF NOT EXISTS 'driver';
      ALTER TABLE organisations ADD "allowWalkOns" boolean NOT NULL DEFAULT true;
      CREATE TABLE walk_ons (
        "tripId" uuid CONSTRAINT walk_ons_trip REFERENCES trips ON DELETE CASCADE,
        "riderId" uuid CONSTRAINT walk_ons_rider REFERENCES users ON DELETE CASCADE,
        "askedAt" timestamptz,
        "formerSeat" jsonb,
        PRIMARY KEY ("tripId", "riderId")
      )`);
  }

  // PostgreSQL can't remove a value from an enum.
  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE walk_ons;
      ALTER TABLE organisations DROP "allowWalkOns"`);
  }
}
