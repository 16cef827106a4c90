// Queues mail in the transaction of its cause, so that SMTP can neither fail
// that transaction nor lose its mail.

import { idsOf } from '../../../lib/collections';
import type { Context } from '../../context';
import type { EncryptedMail } from './encryptMail';
import type { MailContent } from './mailContent';
import { insertMails } from './outbox.sql';

export type OutboxContext = Pick<Context, 'db' | 'clock'>;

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
  { db, clock }: OutboxContext,
  mails: readonly OutgoingMail[]
): Promise<string[]> {
  const given = { now: clock.now(), mails: JSON.stringify(mails) };
  return idsOf(await insertMails(db, given));
}
