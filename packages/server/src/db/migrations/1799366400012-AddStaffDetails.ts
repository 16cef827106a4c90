// Gives people a staff number, a mobile, the import that added them and an
// expiry for a temporary password.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddStaffDetails implements MigrationInterface {
  name = 'AddStaffDetails1799366400012';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE users ADD "staffNumber" text, ADD mobile text,
        ADD "importId" uuid, ADD "passwordExpiresAt" timestamptz;
      CREATE UNIQUE INDEX users_staff_number ON users ("orgId", lower("staffNumber"))
        WHERE "staffNumber" IS NOT NULL`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE users DROP "staffNumber", DROP mobile, DROP "importId",
        DROP "passwordExpiresAt"`);
  }
}
