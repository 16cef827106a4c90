// Records which sign-in shares a trip's location, and its changes of bus.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ShareFromOnePhone implements MigrationInterface {
  name = 'ShareFromOnePhone1799366400003';

  async up(runner: QueryRunner) {
    await runner.query(`ALTER TABLE "trips"
      ADD "sharingSignInId" uuid,
      ADD "awaitsTakeOver" boolean NOT NULL DEFAULT false,
      ADD "handovers" jsonb NOT NULL DEFAULT '[]'`);
  }

  async down(runner: QueryRunner) {
    await runner.query(`ALTER TABLE "trips"
      DROP "sharingSignInId", DROP "awaitsTakeOver", DROP "handovers"`);
  }
}
