// Gives people and organisations a language.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ChooseLanguages implements MigrationInterface {
  name = 'ChooseLanguages1799366400045';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE organisations ADD language text NOT NULL DEFAULT 'en';
      ALTER TABLE users ADD language text, ADD "ownLanguage" text`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE organisations DROP language;
      ALTER TABLE users DROP language, DROP "ownLanguage"`);
  }
}
