// Gives a trip the minutes to its first stop, and the time it was cancelled.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TimeFirstStops implements MigrationInterface {
  name = 'TimeFirstStops1799366400059';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE trips ADD "firstStopMin" integer NOT NULL DEFAULT 0, ADD "cancelledAt" timestamptz;
      UPDATE trips SET "firstStopMin" = first.minutes FROM (
        SELECT "routeId", min("offsetMin") AS minutes FROM stops
        WHERE "archivedAt" IS NULL GROUP BY 1
      ) first
      WHERE trips."routeId" = first."routeId" AND first.minutes > 0 AND status = 'scheduled'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE trips DROP "firstStopMin", DROP "cancelledAt"'
    );
  }
}
