// Nothing wakes a closed app, so what no phone has shown in time is emailed.

import { inTransaction, type Context, type Tx } from '../context';
import { queueMail } from './mail/outbox';
import { mailOf } from './noticeMail';
import { claimDueNotices } from './notifications.sql';

const BATCH_SIZE = 500;

/** Returns how many it claimed. */
async function moveBatchToOutbox(tx: Tx): Promise<number> {
  const notices = await claimDueNotices(tx.db, {
    now: tx.clock.now(),
    limit: BATCH_SIZE,
  });
  const wanted = notices.filter(({ isSettled }) => !isSettled);
  if (wanted.length > 0) await queueMail(tx, wanted.map(mailOf));
  return notices.length;
}

export async function mailUnacknowledged(ctx: Context): Promise<void> {
  let claimed;
  do claimed = await inTransaction(ctx, moveBatchToOutbox);
  while (claimed === BATCH_SIZE);
}
