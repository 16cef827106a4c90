// Writes notifications in the transaction of their cause.

import type { Notice } from '@shiftline/shared/contracts/notices';
import { queryRows } from '../../db/sql';
import type { Caller, Sendable, Tx } from '../context';

export type AddressedNotice = Sendable<Notice> & { userId: string };

export async function notify(
  tx: Tx,
  { orgId }: Pick<Caller, 'orgId'>,
  notices: readonly AddressedNotice[]
): Promise<void> {
  if (notices.length === 0) return;
  await queryRows(
    tx.db,
    `INSERT INTO notifications ("orgId", "sentAt", "userId", kind, payload)
     SELECT $1, $2, notice.* FROM json_to_recordset($3)
       AS notice("userId" uuid, kind notification_kind, payload jsonb)`,
    [orgId, tx.clock.now(), JSON.stringify(notices)]
  );
  const userIds = [...new Set(notices.map(({ userId }) => userId))];
  tx.publish({ userIds }, 'notifications:changed', null);
}
