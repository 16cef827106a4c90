// Queues mail in the transaction of its cause, so that SMTP can neither fail
// that transaction nor lose its mail.

import type { Urgency } from '../../../db/entities/QueuedMail';
import { idsOf } from '../../../lib/collections';
import type { Context } from '../../context';
import type { EncryptedMail } from './encryptMail';
import type { MailContent, PlainText } from './mailContent';
import { insertMails } from './outbox.sql';

export type OutboxContext = Pick<Context, 'db' | 'clock'>;

/** A user's mail goes to their email, unless it names another address. */
type Destination =
  { userId: string; address?: string } | { orgId: string; address: string };

export type OutgoingMail = Destination & {
  content: MailContent | PlainText | EncryptedMail;
  urgency: Urgency;
  /** It is dropped if still unsent by then. */
  expiresAt: Date;
  /** It is dropped once this trip has ended. */
  tripId?: string | null;
  /** It is dropped once a phone has shown this notification. */
  notificationId?: string;
  /** Keeps a user's equally urgent news in order. */
  turn?: number;
  /** What it tells of. Later news of the same never arrives before it. */
  topics?: string[];
  /** A topic on which only a user's newest mail counts, such as their code. */
  replaces?: string;
};

/** The ids of what it queued. People who get no mail are left out. */
export async function queueMail(
  { db, clock }: OutboxContext,
  mails: readonly OutgoingMail[]
): Promise<string[]> {
  const given = { now: clock.now(), mails: JSON.stringify(mails) };
  return idsOf(await insertMails(db, given));
}
