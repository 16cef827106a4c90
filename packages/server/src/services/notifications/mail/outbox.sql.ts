// The outbox's statements. Both write over a set.

import { idSchema, languageSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../../db/statement';
import { READERS_LANGUAGE } from '../../organisations/language.sql';
import type { EncryptedMail } from './encryptMail';
import type { MailContent, PlainText } from './mailContent';

// These three read `mail`, left-joined to its `person`.
export const ADDRESS = 'coalesce(mail.address, person.email)';

const IS_REACHABLE = `(mail."userId" IS NULL OR person.active
  AND (mail.address IS NOT NULL OR NOT person."noMailbox"))`;

export const isWantedSql = (now: string) => `(
  ${IS_REACHABLE} AND mail."expiresAt" > ${now}
  AND NOT EXISTS (
    SELECT FROM trips WHERE id = mail."tripId" AND status = 'completed')
  AND NOT EXISTS (
    SELECT FROM notifications WHERE id = mail."notificationId" AND acknowledged))`;

export const insertMails = statement({
  params: ['now', 'mails'],
  row: z.object({ id: idSchema }),
  text: `WITH mail AS (
      SELECT * FROM json_to_recordset($mails) AS given("orgId" uuid,
        "userId" uuid, address text, content jsonb, urgency mail_urgency,
        "expiresAt" timestamptz, "tripId" uuid, "notificationId" uuid,
        turn bigint, topics text[], replaces text)
    ),
    replaced AS (
      DELETE FROM queued_mails earlier USING mail
      WHERE mail.replaces IS NOT NULL AND earlier."userId" = mail."userId"
        AND mail.replaces = ANY(earlier.topics)
    )
    INSERT INTO queued_mails ("orgId", "userId", address, letter, urgency,
      "queuedAt", "dueAt", "expiresAt", "tripId", "notificationId", turn, topics)
    SELECT coalesce(person."orgId", mail."orgId"), "userId", address, content,
      urgency, $now, $now, "expiresAt", "tripId", "notificationId", turn,
      array_remove(topics || replaces, NULL)
    FROM mail LEFT JOIN users person ON person.id = mail."userId"
    WHERE ${IS_REACHABLE}
    RETURNING id`,
});

const claimedMailSchema = z.object({
  id: idSchema,
  content: z.custom<MailContent | PlainText | EncryptedMail>(),
  isBulk: z.boolean(),
  attempts: z.number(),
  email: z.string(),
  fullName: z.string(),
  organisation: z.string(),
  language: languageSchema,
  isWanted: z.boolean(),
});
export type ClaimedMail = z.infer<typeof claimedMailSchema>;

/** `room` says, by urgency, how many mails may go up to and including one of it. */
export const claimMails = statement({
  params: [
    'now',
    'until',
    'ids',
    'limit',
    'room',
    'leastUrgent',
    'leastTriedFirst',
  ],
  row: claimedMailSchema,
  text: `WITH due AS (
      SELECT id, "userId", urgency FROM queued_mails mail
      WHERE "dueAt" <= $now AND urgency <= $leastUrgent
        AND ($ids::uuid[] IS NULL OR id = ANY($ids))
        AND NOT EXISTS (
          SELECT FROM queued_mails
          WHERE "userId" = mail."userId" AND turn < mail.turn
            AND urgency <= mail.urgency AND address IS NOT DISTINCT FROM mail.address)
      ORDER BY CASE WHEN $leastTriedFirst THEN attempts END,
        urgency, attempts, "expiresAt"
      LIMIT $limit FOR UPDATE SKIP LOCKED
    ),
    numbered AS (SELECT *, row_number() OVER (ORDER BY urgency) AS place FROM due)
    UPDATE queued_mails mail SET "dueAt" = $until, attempts = attempts + 1
    FROM organisations org,
      numbered LEFT JOIN users person ON person.id = numbered."userId"
    WHERE mail.id = numbered.id AND org.id = mail."orgId"
      AND place <= ($room::jsonb ->> numbered.urgency::text)::int
    RETURNING mail.id, letter AS content, mail.urgency = 'bulk' AS "isBulk",
      attempts, ${ADDRESS} AS email,
      coalesce(person."fullName", mail.address) AS "fullName",
      org.name AS organisation, ${READERS_LANGUAGE} AS language,
      ${isWantedSql('$now')} AS "isWanted"`,
});
