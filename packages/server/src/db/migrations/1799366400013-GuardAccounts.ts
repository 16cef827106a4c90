// Records when a sign-in began, gives codes a backup code, and erases the home
// points of people who no longer ride.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class GuardAccounts implements MigrationInterface {
  name = 'GuardAccounts1799366400013';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE sign_ins ADD "startedAt" timestamptz;
      ALTER TABLE sign_in_codes ADD "backupHash" text;
      UPDATE users SET "homeLat" = NULL, "homeLng" = NULL
        WHERE NOT active OR role NOT IN ('rider', 'manager')`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE sign_ins DROP "startedAt";
      ALTER TABLE sign_in_codes DROP "backupHash"`);
  }
}
