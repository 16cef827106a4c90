// Adds drivers' and riders' reports, trips cut short, excused no-shows, and how
// to reach the transport desk.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ReportProblems implements MigrationInterface {
  name = 'ReportProblems1799366400005';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TYPE problem_kind AS ENUM ('delayed', 'broken_down',
        'not_picked_up', 'was_on_board', 'lost_item', 'safety', 'other');
      CREATE TYPE problem_status AS ENUM ('open', 'closed', 'withdrawn');
      CREATE TABLE problems (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL CONSTRAINT "FK_813e5ea92bd468b3ec53d601574" REFERENCES organisations,
        "tripId" uuid NOT NULL CONSTRAINT "FK_1212a1f819f8e00f21140549d60" REFERENCES trips ON DELETE CASCADE,
        "reporterId" uuid NOT NULL CONSTRAINT "FK_bbf6f0e212df5fe0fbb0f095bfd" REFERENCES users,
        kind problem_kind NOT NULL,
        minutes int,
        note text,
        "reportedAt" timestamptz NOT NULL,
        "tappedAt" timestamptz,
        status problem_status NOT NULL DEFAULT 'open',
        answer text,
        "answeredAt" timestamptz,
        "answeredById" uuid CONSTRAINT "FK_a04985055c5f1de124f2f60f6d2" REFERENCES users
      );
      CREATE INDEX problems_by_status ON problems ("orgId", status, "reportedAt");
      CREATE INDEX problems_by_trip ON problems ("tripId");

      ALTER TABLE trips ADD "cutShort" boolean NOT NULL DEFAULT false,
        ADD problem jsonb, ADD "lateStartMailedFor" timestamptz;
      CREATE INDEX trips_to_start ON trips ("departAt") WHERE status = 'scheduled';
      ALTER TABLE bookings ADD excused boolean NOT NULL DEFAULT false;
      CREATE INDEX bookings_excused ON bookings ("tripId") WHERE excused;
      ALTER TABLE organisations ADD "deskPhone" text, ADD "emergencyPhone" text,
        ADD "dutyEmails" text[] NOT NULL DEFAULT '{}'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE organisations DROP "deskPhone", DROP "emergencyPhone", DROP "dutyEmails";
      ALTER TABLE bookings DROP excused;
      DROP INDEX trips_to_start;
      ALTER TABLE trips DROP "cutShort", DROP problem, DROP "lateStartMailedFor";
      DROP TABLE problems;
      DROP TYPE problem_kind, problem_status`);
  }
}
