// Empties the outbox, the most urgent mail first.

import type { RelayFault } from '@shiftline/shared/contracts/admin/today';
import { daysBefore } from '@shiftline/shared/rules/time';
import { Any, LessThan, LessThanOrEqual } from 'typeorm';
import {
  BounceEntity,
  SentMailEntity,
  type MailRelayEntity,
} from '../../../db/entities/MailRelay';
import { QueuedMailEntity } from '../../../db/entities/QueuedMail';
import { idsOf } from '../../../lib/collections';
import type { Context, Mail } from '../../context';
import { decryptMail } from './encryptMail';
import type { ClaimedMail } from './outbox.sql';
import { claimBatch, releaseRelay, retryTime } from './relay';
import { renderMail } from './renderMail';
import { smtpFaultOf, type SmtpFault } from './smtpFaults';
import { SMTP_CONNECTIONS } from './smtpMailer';

// Keeps a sweep short, since a shutdown waits for it.
const BATCHES_PER_SWEEP = 10;
const LONGEST_RETRY_MIN = 5;
const LONGEST_BULK_RETRY_MIN = 60;
const BOUNCES_KEPT_DAYS = 180;

type Outcome = 'sent' | 'unwanted' | SmtpFault;
type TriedMail = ClaimedMail & { outcome: Outcome };

const leavesOutbox = (outcome: Outcome) =>
  outcome === 'sent' || outcome === 'bounced' || outcome === 'unwanted';

const stopsAllMail = (outcome: Outcome) =>
  outcome === 'unreachable' || outcome === 'login' || outcome === 'quota';

async function deliver(ctx: Context, mail: ClaimedMail): Promise<Outcome> {
  let rendered: Mail | undefined;
  try {
    const content = await decryptMail(ctx, mail.content);
    rendered = renderMail(content, mail, ctx.settings.PUBLIC_URL);
    await ctx.mailer.send(rendered);
    return 'sent';
  } catch (err) {
    const fault = rendered ? smtpFaultOf(err) : 'deferred';
    ctx.log.warn(
      { err, fault, mailId: mail.id, attempts: mail.attempts },
      fault === 'bounced' ? 'mail rejected' : 'mail delayed'
    );
    return fault;
  }
}

/** After a fault that stops all mail, the rest share it without being tried. */
async function deliverAll(ctx: Context, mails: ClaimedMail[]) {
  const tried: TriedMail[] = [];
  const waiting = mails.values();
  let stoppedBy: Outcome | undefined;

  async function sendOnOneConnection() {
    for (const mail of waiting) {
      const outcome = mail.isWanted
        ? (stoppedBy ?? (await deliver(ctx, mail)))
        : 'unwanted';
      if (stopsAllMail(outcome)) stoppedBy = outcome;
      if (leavesOutbox(outcome)) await ctx.db.delete(QueuedMailEntity, mail.id);
      tried.push({ ...mail, outcome });
    }
  }
  await Promise.all(
    Array.from({ length: SMTP_CONNECTIONS }, sendOnOneConnection)
  );
  return tried;
}

/**
 * "Relaying denied" may hold for all addresses or for a few. It is the relay's
 * fault unless other mail has gone out since the refused one was first tried.
 */
function relayFaultOf(
  tried: TriedMail[],
  relay: MailRelayEntity
): RelayFault | null {
  const outcomes = tried.map(({ outcome }) => outcome);
  const refusesAll =
    !outcomes.includes('sent') &&
    tried.some(
      ({ outcome, attempts }) =>
        outcome === 'refused' && (attempts === 1 || relay.fault)
    );
  return outcomes.find(stopsAllMail) ?? (refusesAll ? 'refused' : null);
}

async function recordBounces({ db, clock }: Context, tried: TriedMail[]) {
  const addresses = (outcome: Outcome) => [
    ...new Set(
      tried.filter(mail => mail.outcome === outcome).map(mail => mail.email)
    ),
  ];
  await db.delete(BounceEntity, { address: Any(addresses('sent')) });
  for (const address of addresses('bounced'))
    await db.upsert(BounceEntity, { address, bouncedAt: clock.now() }, [
      'address',
    ]);
}

/** Sends one batch, of these mails or any. True if another may follow at once. */
export async function sendQueuedMail(
  ctx: Context,
  ids?: readonly string[]
): Promise<boolean> {
  const batch = await claimBatch(ctx, ids);
  if (!batch) return false;
  const tried = await deliverAll(ctx, batch.mails);
  const fault = relayFaultOf(tried, batch.relay);
  const pausedUntil = await releaseRelay(ctx, batch.relay, fault);
  if (fault) ctx.log.warn({ fault, pausedUntil }, 'mail paused');

  const unsent = tried.filter(({ outcome }) => outcome !== 'sent');
  await ctx.db.delete(SentMailEntity, { id: Any(idsOf(unsent)) });
  await recordBounces(ctx, tried);
  for (const { id, outcome, attempts, isBulk } of unsent) {
    if (leavesOutbox(outcome)) continue;
    const longestMin = isBulk ? LONGEST_BULK_RETRY_MIN : LONGEST_RETRY_MIN;
    const dueAt =
      pausedUntil ?? retryTime(ctx.clock.now(), attempts, longestMin);
    await ctx.db.update(QueuedMailEntity, id, { dueAt, isDeferred: !fault });
  }
  return !fault;
}

export async function sweepOutbox(ctx: Context): Promise<void> {
  const dueAt = LessThanOrEqual(ctx.clock.now());
  if (!(await ctx.db.existsBy(QueuedMailEntity, { dueAt }))) return;
  for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
    if (!(await sendQueuedMail(ctx))) return;
  }
}

export const deleteOldBounces = ({ db, clock }: Context) =>
  db.delete(BounceEntity, {
    bouncedAt: LessThan(daysBefore(clock.now(), BOUNCES_KEPT_DAYS)),
  });
