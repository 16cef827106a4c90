// Copies each trip's route name and plate onto it, keeps removed timetables for
// their past trips, and moves idempotency keys out of the activity record.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class KeepTripFacts implements MigrationInterface {
  name = 'KeepTripFacts1799366400002';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE trips ADD "routeName" text, ADD plate text;
      UPDATE trips SET "routeName" = routes.name, plate = vehicles.plate
        FROM routes, vehicles WHERE routes.id = "routeId" AND vehicles.id = "vehicleId";
      ALTER TABLE trips ALTER "routeName" SET NOT NULL, ALTER plate SET NOT NULL`);

    // Past trips whose timetable was deleted get a removed one in its place.
    await runner.query(`
      ALTER TABLE timetables ADD "removedAt" timestamptz;
      WITH orphan AS (
        UPDATE trips SET "timetableId" = id
        WHERE "timetableId" IS NULL AND "timetableDate" IS NOT NULL
          AND (status <> 'scheduled' OR "departAt" <= now())
        RETURNING *
      )
      INSERT INTO timetables (id, "orgId", "routeId", "vehicleId", "driverId",
        "departTime", weekdays, "fromDate", "removedAt")
      SELECT id, "orgId", "routeId", "vehicleId", "driverId",
        '00:00', '{}', "timetableDate", now() FROM orphan`);

    // A call with a key used its hash as the id of its line of activity.
    await runner.query(`
      CREATE TABLE idempotency_keys (
        hash uuid PRIMARY KEY,
        "orgId" uuid NOT NULL CONSTRAINT "FK_6382a81c9124d8e56e874bee802" REFERENCES organisations,
        "resultId" uuid);
      INSERT INTO idempotency_keys SELECT id, "orgId", "subjectId" FROM activities
        WHERE subject IN ('trip', 'timetable', 'announcement')
          AND summary ~ '^(Added|Announced) ';
      ALTER TABLE activities ALTER "actorId" DROP NOT NULL`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DELETE FROM activities WHERE "actorId" IS NULL;
      ALTER TABLE activities ALTER "actorId" SET NOT NULL;
      DROP TABLE idempotency_keys;
      DELETE FROM timetables WHERE "removedAt" IS NOT NULL;
      ALTER TABLE timetables DROP "removedAt";
      ALTER TABLE trips DROP "routeName", DROP plate`);
  }
}
