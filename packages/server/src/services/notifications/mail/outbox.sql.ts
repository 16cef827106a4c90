// The outbox's statements. Both write over a set.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../../db/statement';
import type { EncryptedMail } from './encryptMail';
import type { MailContent } from './mailContent';

export const insertMails = statement({
  params: ['now', 'mails'],
  row: z.object({ id: idSchema }),
  text: `INSERT INTO queued_mails ("orgId", "dueAt", "userId", letter, "expiresAt",
      "tripId", "notificationId", turn)
    SELECT users."orgId", $now, mail.*
    FROM json_to_recordset($mails) AS mail("userId" uuid, content jsonb,
      "expiresAt" timestamptz, "tripId" uuid, "notificationId" uuid, turn bigint)
    JOIN users ON users.id = mail."userId"
    WHERE users.active AND NOT users."noMailbox"
    RETURNING id`,
});

const claimedMailSchema = z.object({
  id: idSchema,
  content: z.custom<MailContent | EncryptedMail>(),
  attempts: z.number(),
  email: z.string(),
  fullName: z.string(),
  organisation: z.string(),
  isWanted: z.boolean(),
});
export type ClaimedMail = z.infer<typeof claimedMailSchema>;

export const claimMails = statement({
  params: ['now', 'until', 'ids', 'limit'],
  row: claimedMailSchema,
  text: `WITH due AS (
      SELECT id FROM queued_mails mail
      WHERE "dueAt" <= $now AND ($ids::uuid[] IS NULL OR id = ANY($ids))
        AND NOT EXISTS (
          SELECT FROM queued_mails
          WHERE "userId" = mail."userId" AND turn < mail.turn)
      ORDER BY "expiresAt", "dueAt" LIMIT $limit
      FOR UPDATE SKIP LOCKED
    )
    UPDATE queued_mails mail SET "dueAt" = $until, attempts = attempts + 1
    FROM due, users JOIN organisations ON organisations.id = users."orgId"
    WHERE mail.id = due.id AND users.id = mail."userId"
    RETURNING mail.id, letter AS content, attempts, email, "fullName",
      organisations.name AS organisation,
      users.active AND NOT "noMailbox" AND "expiresAt" > $now
        AND NOT EXISTS (
          SELECT FROM trips WHERE id = mail."tripId" AND status = 'completed')
        AND NOT EXISTS (
          SELECT FROM notifications
          WHERE id = mail."notificationId" AND acknowledged) AS "isWanted"`,
});
