// Writes notifications in the transaction of their cause.

import type { Notice } from '@shiftline/shared/contracts/notices';
import { addMinutes } from '@shiftline/shared/rules/time';
import { queryRows } from '../../db/sql';
import type { Sendable, Tenant, Tx } from '../context';

/** How long a phone has to acknowledge one before it goes out by mail. */
const MAIL_AFTER_MIN = 1;

export type AddressedNotice = Sendable<Notice> & { userId: string };

export async function notify(
  tx: Tx,
  { orgId }: Tenant,
  notices: readonly AddressedNotice[]
): Promise<void> {
  if (notices.length === 0) return;
  const now = tx.clock.now();
  await queryRows(
    tx.db,
    `INSERT INTO notifications
       ("orgId", "sentAt", "mailDueAt", "userId", kind, payload)
     SELECT $1, $2, $3, notice.* FROM json_to_recordset($4)
       AS notice("userId" uuid, kind notification_kind, payload jsonb)`,
    [orgId, now, addMinutes(now, MAIL_AFTER_MIN), JSON.stringify(notices)]
  );
  const userIds = [...new Set(notices.map(({ userId }) => userId))];
  tx.publish({ userIds }, 'notifications:changed', null);
}
