// Empties the outbox. A mail is claimed for a while, not held under a lock, so
// a slow SMTP server ties up no database connection.

import { addMinutes } from '@shiftline/shared/rules/time';
import { QueuedMailEntity } from '../../../db/entities/QueuedMail';
import type { Context } from '../../context';
import { decryptMail } from './encryptMail';
import { claimMails, type ClaimedMail } from './outbox.sql';
import { renderMail } from './renderMail';
import { isRecipientRejected } from './smtpMailer';

const BATCH_SIZE = 10;
// Keeps a sweep short, since a shutdown waits for it.
const BATCHES_PER_SWEEP = 10;
/** After this another server takes over, should the claiming one have died. */
const CLAIM_MIN = 2;
const FIRST_RETRY_MIN = 0.25;
const LONGEST_RETRY_MIN = 5;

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
  const now = ctx.clock.now();
  const until = addMinutes(now, CLAIM_MIN);
  const mails = await claimMails(ctx.db, {
    now,
    until,
    ids,
    limit: BATCH_SIZE,
  });
  const settled = await Promise.all(mails.map(mail => settle(ctx, mail)));
  return settled.includes(true);
}

export async function sweepOutbox(ctx: Context): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
    if (!(await sendQueuedMail(ctx))) return;
  }
}
