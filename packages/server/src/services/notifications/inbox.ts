// A user's own notifications: listing, acknowledging and reading them.

import type { InboxQuery } from '@shiftline/shared/contracts/notifications';
import { daysBefore } from '@shiftline/shared/rules/time';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import { word } from '@shiftline/shared/words/word';
import { Any, IsNull, LessThan, Not, Or } from 'typeorm';
import { NotificationEntity } from '../../db/entities/Notification';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context } from '../context';
import { selectInboxPage, selectUnreadCount } from './notifications.sql';

const KEPT_DAYS = 180;
const SEEN = { acknowledged: true, mailDueAt: null };

export async function listNotifications(
  ctx: Context,
  { id: userId, orgId }: Caller,
  { before, only }: InboxQuery
) {
  const rows = await selectInboxPage(ctx.db, {
    orgId,
    userId,
    before,
    since: only ? daysBefore(ctx.clock.now(), 1) : '-infinity',
    withAcknowledged: !only,
  });
  return rows.map(({ timezone, language, ...record }) => ({
    ...record,
    ...describeNotice(record, timezone, text => word(text, language)),
  }));
}

export async function countUnread({ db }: Context, caller: Caller) {
  const [unread] = await selectUnreadCount(db, caller);
  return { count: unread?.count ?? 0 };
}

export async function acknowledge(
  { db }: Context,
  { id: userId, orgId }: Caller,
  { ids }: { ids: string[] }
): Promise<void> {
  await db.update(NotificationEntity, { orgId, userId, id: Any(ids) }, SEEN);
}

/** What someone has read in the app needn't be mailed to them either. */
export async function markRead(
  { db }: Context,
  { id: userId, orgId }: Caller,
  { ids }: { ids?: string[] }
): Promise<void> {
  await db.update(
    NotificationEntity,
    { orgId, userId, read: false, ...(ids && { id: Any(ids) }) },
    { ...SEEN, read: true }
  );
}

export async function savePushToken(
  { db }: Context,
  { id, orgId }: Caller,
  { token: pushToken }: { token: string }
): Promise<void> {
  // Each start of the app repeats it, and a write would wait for any import.
  const other = Or(IsNull(), Not(pushToken));
  await db.update(UserEntity, { id, orgId, pushToken: other }, { pushToken });
}

export async function deleteOldNotifications(ctx: Context): Promise<void> {
  await ctx.db.delete(NotificationEntity, {
    sentAt: LessThan(daysBefore(ctx.clock.now(), KEPT_DAYS)),
  });
}
