// Lets a request end in a taxi, and records what the sweeps have done about it.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class FollowUpRequests implements MigrationInterface {
  name = 'FollowUpRequests1799366400031';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE extra_requests
        ADD "taxiNote" text,
        ADD "awaitsTimetable" boolean NOT NULL DEFAULT false,
        ADD escalated boolean NOT NULL DEFAULT false,
        ADD expired boolean NOT NULL DEFAULT false;
      CREATE INDEX extra_requests_open ON extra_requests ("riderId")
        WHERE status IN ('pending', 'approved') AND "bookingId" IS NULL
          AND "taxiNote" IS NULL AND NOT expired`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE extra_requests
        DROP "taxiNote", DROP "awaitsTimetable", DROP escalated, DROP expired`);
  }
}
