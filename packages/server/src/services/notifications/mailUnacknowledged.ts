// Nothing wakes a closed app, so what no phone has shown in time is emailed.

import { queryRows } from '../../db/sql';
import { inTransaction, type Context, type Tx } from '../context';
import { queueMail } from './mail/outbox';
import { mailOf, type UnacknowledgedNotice } from './noticeMail';

const BATCH_SIZE = 500;

const CLAIM_DUE = `
  WITH due AS (
    SELECT id FROM notifications WHERE "mailDueAt" <= $1
    ORDER BY "mailDueAt" LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  ),
  claimed AS (
    UPDATE notifications notice SET "mailDueAt" = NULL
    FROM due WHERE notice.id = due.id RETURNING notice.*
  )
  SELECT notice.id, seq, "userId", kind, payload, "sentAt", timezone, "finishAt",
    users.role = 'admin' AS "isForAdmin",
    kind = 'request_submitted' AND EXISTS (
      SELECT FROM extra_requests
      WHERE id = (payload ->> 'requestId')::uuid AND status <> 'pending'
    ) AS "isSettled"
  FROM claimed notice
  JOIN users ON users.id = "userId"
  JOIN organisations ON organisations.id = notice."orgId"
  LEFT JOIN trips ON trips.id =
    coalesce(payload ->> 'tripId', payload #>> '{seat,tripId}')::uuid`;

/** Returns how many it claimed. */
async function moveBatchToOutbox(tx: Tx): Promise<number> {
  const notices = await queryRows<
    UnacknowledgedNotice & { isSettled: boolean }
  >(tx.db, CLAIM_DUE, [tx.clock.now()]);
  const wanted = notices.filter(({ isSettled }) => !isSettled);
  if (wanted.length > 0) await queueMail(tx, wanted.map(mailOf));
  return notices.length;
}

export async function mailUnacknowledged(ctx: Context): Promise<void> {
  let claimed;
  do claimed = await inTransaction(ctx, moveBatchToOutbox);
  while (claimed === BATCH_SIZE);
}
