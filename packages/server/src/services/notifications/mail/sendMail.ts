// Empties the outbox. A mail is claimed for a while, not held under a lock, so
// a slow SMTP server ties up no database connection.

import { addMinutes } from '@shiftline/shared/rules/time';
import { QueuedMailEntity } from '../../../db/entities/QueuedMail';
import { queryRows } from '../../../db/sql';
import type { Context } from '../../context';
import type { MailContent, Recipient } from './mailContent';
import { renderMail } from './renderMail';
import { decryptMail, type EncryptedMail } from './encryptMail';
import { isRecipientRejected } from './smtpMailer';

const BATCH_SIZE = 10;
// Keeps a sweep short, since a shutdown waits for it.
const BATCHES_PER_SWEEP = 10;
/** After this another server takes over, should the claiming one have died. */
const CLAIM_MIN = 2;
const FIRST_RETRY_MIN = 0.25;
const LONGEST_RETRY_MIN = 5;

interface ClaimedMail extends Recipient {
  id: string;
  content: MailContent | EncryptedMail;
  attempts: number;
  isWanted: boolean;
}

function claim({ db, clock }: Context, ids?: readonly string[]) {
  const now = clock.now();
  return queryRows<ClaimedMail>(
    db,
    `WITH due AS (
       SELECT id FROM queued_mails mail
       WHERE "dueAt" <= $1 AND ($3::uuid[] IS NULL OR id = ANY($3))
         AND NOT EXISTS (
           SELECT FROM queued_mails
           WHERE "userId" = mail."userId" AND turn < mail.turn)
       ORDER BY "expiresAt", "dueAt" LIMIT ${BATCH_SIZE}
       FOR UPDATE SKIP LOCKED
     )
     UPDATE queued_mails mail SET "dueAt" = $2, attempts = attempts + 1
     FROM due, users JOIN organisations ON organisations.id = users."orgId"
     WHERE mail.id = due.id AND users.id = mail."userId"
     RETURNING mail.id, letter AS content, attempts, email, "fullName",
       organisations.name AS organisation,
       users.active AND NOT "noMailbox" AND "expiresAt" > $1
         AND NOT EXISTS (
           SELECT FROM trips WHERE id = mail."tripId" AND status = 'completed')
         AND NOT EXISTS (
           SELECT FROM notifications
           WHERE id = mail."notificationId" AND acknowledged) AS "isWanted"`,
    [now, addMinutes(now, CLAIM_MIN), ids]
  );
}

/** False when it has to be tried again. */
async function deliver(ctx: Context, mail: ClaimedMail): Promise<boolean> {
  try {
    const content = await decryptMail(ctx, mail.content);
    await ctx.mailer.send(renderMail(content, mail, ctx.settings.PUBLIC_URL));
    return true;
  } catch (err) {
    const isFinal = isRecipientRejected(err);
    ctx.log.warn(
      { err, mailId: mail.id, attempts: mail.attempts },
      isFinal ? 'mail rejected' : 'mail delayed'
    );
    return isFinal;
  }
}

async function settle(ctx: Context, mail: ClaimedMail): Promise<boolean> {
  if (!mail.isWanted || (await deliver(ctx, mail))) {
    await ctx.db.delete(QueuedMailEntity, mail.id);
    return true;
  }
  const waitMin = Math.min(
    FIRST_RETRY_MIN * 2 ** (mail.attempts - 1),
    LONGEST_RETRY_MIN
  );
  await ctx.db.update(QueuedMailEntity, mail.id, {
    dueAt: addMinutes(ctx.clock.now(), waitMin),
  });
  return false;
}

/** Sends one batch, of these mails or any. True if one left the outbox. */
export async function sendQueuedMail(
  ctx: Context,
  ids?: readonly string[]
): Promise<boolean> {
  const mails = await claim(ctx, ids);
  const settled = await Promise.all(mails.map(mail => settle(ctx, mail)));
  return settled.includes(true);
}

export async function sweepOutbox(ctx: Context): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
    if (!(await sendQueuedMail(ctx))) return;
  }
}
