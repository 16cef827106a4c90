// Gives timetables changes with a date, closures a choice of lines and shifts,
// and trips a list of the fields that were set by hand.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DateChanges implements MigrationInterface {
  name = 'DateChanges1799366400040';

  // An edited trip keeps each field in which it differs from its timetable.
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE timetables
        ADD changes jsonb NOT NULL DEFAULT '[]',
        ADD "dayOffset" integer NOT NULL DEFAULT 0;
      ALTER TABLE closures
        ADD "routeIds" uuid[] NOT NULL DEFAULT '{}',
        ADD "shiftIds" uuid[] NOT NULL DEFAULT '{}';
      ALTER TABLE trips ADD pinned text[] NOT NULL DEFAULT '{}';

      UPDATE trips SET pinned = array_remove(ARRAY[
        CASE WHEN (leaves.at = t."timetableDate" + plan."departTime"::time
          AND extract(isodow FROM t."timetableDate") = ANY(plan.weekdays)
          AND t."timetableDate" BETWEEN plan."fromDate" AND coalesce(plan."untilDate", 'infinity')
        ) IS NOT TRUE THEN 'departAt' END,
        CASE WHEN t."shiftDate" <> leaves.at::date + coalesce(plan."shiftOffsetDays",
          -(t.direction = 'to_home' AND leaves.at::time < org."nightShiftEndsBy"::time)::int
        ) THEN 'shiftDate' END,
        CASE WHEN t."driverId" <> plan."driverId" THEN 'driverId' END,
        CASE WHEN t."vehicleId" <> plan."vehicleId" THEN 'vehicleId' END
      ], NULL)
      FROM trips t
      JOIN organisations org ON org.id = t."orgId"
      LEFT JOIN timetables plan ON plan.id = t."timetableId"
      CROSS JOIN LATERAL (SELECT t."departAt" AT TIME ZONE org.timezone AS at) leaves
      WHERE t.id = trips.id AND t."editedByHand";
      ALTER TABLE trips DROP "editedByHand"`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE trips ADD "editedByHand" boolean NOT NULL DEFAULT false;
      UPDATE trips SET "editedByHand" = true WHERE pinned <> '{}';
      ALTER TABLE trips DROP pinned;
      ALTER TABLE closures DROP "routeIds", DROP "shiftIds";
      ALTER TABLE timetables DROP changes, DROP "dayOffset"`);
  }
}
