// Queues mail in the transaction of its cause, so that SMTP can neither fail
// that transaction nor lose its mail.

import { queryRows } from '../../../db/sql';
import type { Context } from '../../context';
import { idsOf } from '../../../lib/collections';
import type { MailContent } from './mailContent';
import type { EncryptedMail } from './encryptMail';

export type Postbox = Pick<Context, 'db' | 'clock'>;

export interface OutgoingMail {
  userId: string;
  content: MailContent | EncryptedMail;
  /** It is dropped if still unsent by then. The soonest to expire goes first. */
  expiresAt: Date;
  /** It is dropped once this trip has ended. */
  tripId?: string | null;
  /** It is dropped once a phone has shown this notification. */
  notificationId?: string;
  /** Keeps a user's news in order: "booked" must not follow "cancelled". */
  turn?: number;
}

/** The ids of what it queued. People who get no mail are left out. */
export async function queueMail(
  { db, clock }: Postbox,
  mails: readonly OutgoingMail[]
): Promise<string[]> {
  const queued = await queryRows<{ id: string }>(
    db,
    `INSERT INTO queued_mails ("orgId", "dueAt", "userId", letter, "expiresAt",
       "tripId", "notificationId", turn)
     SELECT users."orgId", $1, mail.*
     FROM json_to_recordset($2) AS mail("userId" uuid, content jsonb,
       "expiresAt" timestamptz, "tripId" uuid, "notificationId" uuid, turn bigint)
     JOIN users ON users.id = mail."userId"
     WHERE users.active AND NOT users."noMailbox"
     RETURNING id`,
    [clock.now(), JSON.stringify(mails)]
  );
  return idsOf(queued);
}
