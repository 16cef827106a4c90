// Nothing wakes a closed app, so what no phone has shown in time is emailed.

import { Any, LessThanOrEqual } from 'typeorm';
import { NotificationEntity } from '../../db/entities/Notification';
import { QueuedMailEntity } from '../../db/entities/QueuedMail';
import { idsOf } from '../../lib/collections';
import { inTransaction, type Context, type Tx } from '../context';
import { sweepBatches } from '../sweep';
import { queueMail } from './mail/outbox';
import { contentStillTrue, mailOf } from './noticeMail';
import {
  claimDueNotices,
  lockMailOrder,
  outdateEarlierMails,
} from './notifications.sql';

const BATCH_SIZE = 500;

async function moveToOutbox(tx: Tx, noticeIds: string[]) {
  await lockMailOrder(tx.db, {});
  const notices = await claimDueNotices(tx.db, { ids: noticeIds });
  const wanted = notices.filter(({ isSettled }) => !isSettled);
  const ids = await queueMail(
    tx,
    wanted.map(notice => mailOf(tx, notice))
  );

  const untrue: string[] = [];
  for (const { mailId, topics, ...notice } of await outdateEarlierMails(tx.db, {
    ids,
  })) {
    const content = contentStillTrue(notice, topics);
    if (content) await tx.db.update(QueuedMailEntity, mailId, { content });
    else untrue.push(mailId);
  }
  await tx.db.delete(QueuedMailEntity, { id: Any(untrue) });
}

export async function mailUnacknowledged(ctx: Context): Promise<void> {
  const due = await ctx.db
    .createQueryBuilder(NotificationEntity, 'notice')
    .select('id')
    .where({ mailDueAt: LessThanOrEqual(ctx.clock.now()) })
    .orderBy('seq')
    .getRawMany<{ id: string }>();
  await sweepBatches(ctx, 'mail notifications', idsOf(due), BATCH_SIZE, ids =>
    inTransaction(ctx, tx => moveToOutbox(tx, ids))
  );
}
