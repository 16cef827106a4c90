// Adds riders' absences, and has names sort as people expect.

import type { MigrationInterface, QueryRunner } from 'typeorm';

const NAME_COLUMNS = [
  ['users', 'fullName'],
  ['routes', 'name'],
  ['vehicles', 'plate'],
  ['trips', 'routeName'],
  ['trips', 'plate'],
  ['closures', 'name'],
  ['import_jobs', 'fileName'],
];

const collateNames = (collation: string) =>
  NAME_COLUMNS.map(
    ([table, column]) =>
      `ALTER TABLE ${table} ALTER "${column}" TYPE text COLLATE "${collation}"`
  ).join(';');

export class AddAbsencesAndNameOrder implements MigrationInterface {
  name = 'AddAbsencesAndNameOrder1799366400016';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE absences (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL CONSTRAINT "FK_6260b1ae17972da9fae5d5e1461" REFERENCES organisations,
        "userId" uuid NOT NULL CONSTRAINT "FK_51dd37b347f1eb519b1e9a50202" REFERENCES users,
        "fromDate" date NOT NULL,
        "untilDate" date NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX absences_by_user ON absences ("userId", "fromDate", "untilDate");
      CREATE INDEX absences_by_end ON absences ("orgId", "untilDate");
      ALTER TYPE cancel_cause ADD VALUE IF NOT EXISTS 'absence';

      CREATE COLLATION natural_order (provider = icu, locale = 'en-u-kn-true');
      ${collateNames('natural_order')};
      ANALYZE users, routes, vehicles, trips`);
  }

  // PostgreSQL can't drop an enum's value, so it stays unused.
  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ${collateNames('default')};
      DROP COLLATION natural_order;
      DROP TABLE absences`);
  }
}
