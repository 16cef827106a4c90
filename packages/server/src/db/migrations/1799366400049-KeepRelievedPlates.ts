// Keeps the plate of a bus that broke down on the road and was replaced.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class KeepRelievedPlates implements MigrationInterface {
  name = 'KeepRelievedPlates1799366400049';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE trips ADD "relievedPlates" jsonb');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE trips DROP "relievedPlates"');
  }
}
