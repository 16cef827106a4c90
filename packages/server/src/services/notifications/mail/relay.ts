// Lets one server at a time use the relay, and pauses all of them when it fails.
// Both are times in a row, not locks, so slow SMTP ties up no connection.

import type { RelayFault } from '@shiftline/shared/contracts/admin/today';
import { addMinutes, MINUTE_MS } from '@shiftline/shared/rules/time';
import { MailRelayEntity, RELAY_ID } from '../../../db/entities/MailRelay';
import { URGENCIES } from '../../../db/entities/QueuedMail';
import { idsOf } from '../../../lib/collections';
import { inTransaction, type Context } from '../../context';
import { claimMails } from './outbox.sql';
import { countAsSent, readRoom } from './pace';
import { SMTP_IDLE_MS } from './smtpMailer';

const BATCH_SIZE = 12;
// Should a server die while sending, others take over the relay and its batch.
const HOLD_MIN = 1;
const CLAIM_MIN = 2;
/** By then a server's idle connections have closed. */
const HOLD_AFTER_BATCH_MIN = (2 * SMTP_IDLE_MS) / MINUTE_MS;
const LONGEST_PAUSE_MIN = 1;

/** 15 seconds after the first failure, then twice as long each time. */
export const retryTime = (now: Date, failures: number, longestMin: number) =>
  addMinutes(now, Math.min(0.25 * 2 ** (failures - 1), longestMin));

const isAhead = (time: Date | null, now: Date) => time !== null && time > now;

/** Mails named by id are tried during a pause too: somebody is waiting for them. */
export const claimBatch = (ctx: Context, ids?: readonly string[]) =>
  inTransaction(ctx, async tx => {
    const relay = await tx.db.findOneOrFail(MailRelayEntity, {
      where: { id: RELAY_ID },
      lock: { mode: 'pessimistic_write' },
    });
    const now = tx.clock.now();
    const mailerId = tx.mailer.id ?? null;
    if (relay.mailerId !== mailerId && isAhead(relay.heldUntil, now))
      return null;
    if (!ids && isAhead(relay.pausedUntil, now)) return null;

    const room = await readRoom(tx, BATCH_SIZE);
    const mails = await claimMails(tx.db, {
      now,
      until: addMinutes(now, CLAIM_MIN),
      ids,
      limit: BATCH_SIZE,
      room,
      leastUrgent: URGENCIES.findLast(urgency => room[urgency] > 0),
      // It may refuse only some addresses, so every other retry takes other mail.
      leastTriedFirst: relay.fault === 'refused' && relay.failures % 2 === 0,
    });
    if (mails.length === 0) return null;
    await countAsSent(tx, idsOf(mails));
    const heldUntil = addMinutes(now, HOLD_MIN);
    await tx.db.update(MailRelayEntity, RELAY_ID, { mailerId, heldUntil });
    return { relay, mails };
  });

/** Records how a batch went. Returns the end of the pause that a fault causes. */
export async function releaseRelay(
  { db, clock }: Context,
  before: MailRelayEntity,
  fault: RelayFault | null
): Promise<Date | null> {
  const now = clock.now();
  let { failures, pausedUntil } = before;
  if (!fault) [failures, pausedUntil] = [0, null];
  else if (!isAhead(pausedUntil, now))
    pausedUntil = retryTime(now, ++failures, LONGEST_PAUSE_MIN);

  const heldUntil = addMinutes(now, HOLD_AFTER_BATCH_MIN);
  await db.update(MailRelayEntity, RELAY_ID, {
    fault,
    failures,
    pausedUntil,
    heldUntil,
  });
  return pausedUntil;
}
