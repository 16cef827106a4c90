// Gives mail an urgency, topics and an address of its own, and adds what the
// servers share about the relay.

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PaceMail implements MigrationInterface {
  name = 'PaceMail1799366400010';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE mail_relay (
        id integer PRIMARY KEY,
        "mailerId" uuid,
        "heldUntil" timestamptz,
        fault text,
        failures integer NOT NULL DEFAULT 0,
        "pausedUntil" timestamptz);
      INSERT INTO mail_relay (id) VALUES (1);
      CREATE TABLE sent_mails (id uuid PRIMARY KEY, "sentAt" timestamptz NOT NULL);
      CREATE TABLE bounces (address text PRIMARY KEY, "bouncedAt" timestamptz NOT NULL);
      ALTER TABLE notifications ADD "laterTripIds" uuid[];

      CREATE TYPE mail_urgency AS ENUM ('immediate', 'urgent', 'normal', 'bulk');
      ALTER TABLE queued_mails
        ALTER "userId" DROP NOT NULL,
        ADD address text,
        ADD urgency mail_urgency NOT NULL DEFAULT 'normal',
        ADD "queuedAt" timestamptz NOT NULL DEFAULT now(),
        ADD "isDeferred" boolean NOT NULL DEFAULT false,
        ADD topics text[] NOT NULL DEFAULT '{}',
        ADD CONSTRAINT queued_mails_addressed
          CHECK ("userId" IS NOT NULL OR address IS NOT NULL);
      DROP INDEX queued_mails_by_urgency;
      CREATE INDEX queued_mails_by_urgency ON queued_mails (urgency, attempts, "expiresAt")`);

    // Waiting news stays equally urgent, and so in order. Codes are encrypted,
    // and the rest are invitations.
    await runner.query(`
      UPDATE queued_mails SET topics = array_remove(ARRAY[payload ->> 'tripId',
          payload ->> 'requestId', payload #>> '{seat,tripId}'], NULL)
        FROM notifications
        WHERE notifications.id = "notificationId" AND kind <> 'announcement';
      UPDATE queued_mails SET urgency = 'immediate', topics = '{code}'
        WHERE jsonb_typeof(letter) = 'string';
      UPDATE queued_mails SET urgency = 'bulk', topics = '{invitation}'
        WHERE "notificationId" IS NULL AND urgency = 'normal'`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DELETE FROM queued_mails WHERE address IS NOT NULL;
      ALTER TABLE queued_mails ALTER "userId" SET NOT NULL, DROP address,
        DROP urgency, DROP "queuedAt", DROP "isDeferred", DROP topics;
      CREATE INDEX queued_mails_by_urgency ON queued_mails ("expiresAt", "dueAt");
      DROP TYPE mail_urgency;
      ALTER TABLE notifications DROP "laterTripIds";
      DROP TABLE mail_relay, sent_mails, bounces`);
  }
}
