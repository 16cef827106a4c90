// Keeps which column of a sheet was read as what, and what a row's preview
// rested on. A row of a staff list can deactivate someone.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ChooseColumns implements MigrationInterface {
  name = 'ChooseColumns1799366400015';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE import_columns (
        "orgId" uuid NOT NULL CONSTRAINT import_columns_org REFERENCES organisations,
        "headingsHash" text NOT NULL,
        fields json NOT NULL,
        CONSTRAINT import_columns_key PRIMARY KEY ("orgId", "headingsHash"));
      ALTER TABLE import_jobs ADD headings json NOT NULL DEFAULT '[]';
      ALTER TABLE import_rows ADD basis text;
      ALTER TYPE row_outcome ADD VALUE IF NOT EXISTS 'deactivated'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      UPDATE import_rows SET outcome = 'changed' WHERE outcome = 'deactivated';
      ALTER TABLE import_rows DROP basis;
      ALTER TABLE import_jobs DROP headings;
      DROP TABLE import_columns`);
  }
}
