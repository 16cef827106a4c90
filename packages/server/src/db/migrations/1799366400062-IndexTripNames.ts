// Lets the admin's list search and sort trips by name without reading them.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class IndexTripNames implements MigrationInterface {
  name = 'IndexTripNames1799366400062';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      'CREATE INDEX trips_by_names ON trips ("orgId", "driverId", "routeName", plate)'
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX trips_by_names');
  }
}
