// Keeps the waits that a walk-on ended, so that an undo can resume them.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class KeepFormerWaits implements MigrationInterface {
  name = 'KeepFormerWaits1799366400060';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE walk_ons ADD "formerWaitIds" uuid[]');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE walk_ons DROP "formerWaitIds"');
  }
}
