// Lets an import be a roster: its days, its questions and the codes explained.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ImportRosters implements MigrationInterface {
  name = 'ImportRosters1799366400021';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE import_people (
        "importId" uuid NOT NULL,
        id int NOT NULL,
        "orgId" uuid NOT NULL,
        "userId" uuid,
        "fullName" text NOT NULL,
        "staffNumber" text,
        "routeName" text,
        days json NOT NULL,
        tally jsonb NOT NULL,
        CONSTRAINT import_people_key PRIMARY KEY ("importId", id));
      CREATE TABLE import_codes (
        "orgId" uuid NOT NULL CONSTRAINT import_codes_org REFERENCES organisations,
        code text NOT NULL,
        meaning text NOT NULL,
        CONSTRAINT import_codes_key PRIMARY KEY ("orgId", code));
      ALTER TABLE import_jobs
        ADD layout text NOT NULL DEFAULT 'table',
        ADD "firstDayQuestion" json,
        ADD answers json NOT NULL DEFAULT '{}',
        ADD "peopleMeant" json NOT NULL DEFAULT '{}',
        ADD findings json NOT NULL DEFAULT '{}';
      ALTER TABLE import_rows ADD days json;
      ALTER TYPE row_outcome ADD VALUE IF NOT EXISTS 'released'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      UPDATE import_rows SET outcome = 'changed' WHERE outcome = 'released';
      ALTER TABLE import_rows DROP days;
      ALTER TABLE import_jobs DROP layout, DROP "firstDayQuestion", DROP answers,
        DROP "peopleMeant", DROP findings;
      DROP TABLE import_codes, import_people`);
  }
}
