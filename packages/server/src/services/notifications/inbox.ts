// A user's own notifications: listing, acknowledging and reading them.

import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import {
  INBOX_PAGE_SIZE,
  MAX_UNREAD_COUNT,
  type InboxQuery,
} from '@shiftline/shared/contracts/notifications';
import { daysBefore } from '@shiftline/shared/rules/time';
import { Any, IsNull, LessThan, MoreThan, Not, Or } from 'typeorm';
import { NotificationEntity } from '../../db/entities/Notification';
import { UserEntity } from '../../db/entities/User';
import { prepared } from '../../db/sql';
import type { Caller, Context, Sendable } from '../context';

const KEPT_DAYS = 180;
const SEEN = { acknowledged: true, mailDueAt: null };

export function listNotifications(
  ctx: Context,
  { id: userId, orgId }: Caller,
  { before, only }: InboxQuery
) {
  const page = ctx.db
    .createQueryBuilder(NotificationEntity, 'notice')
    .select('id, kind, payload, "sentAt", read')
    .where({ orgId, userId })
    .orderBy('"sentAt"', 'DESC')
    .addOrderBy('seq', 'DESC')
    .limit(INBOX_PAGE_SIZE);
  if (only)
    page.andWhere({
      acknowledged: false,
      sentAt: MoreThan(daysBefore(ctx.clock.now(), 1)),
    });
  if (before)
    page.andWhere(
      `("sentAt", seq) < (SELECT "sentAt", seq FROM notifications
        WHERE id = :before AND "userId" = :userId)`,
      { before, userId }
    );
  return page.getRawMany<Sendable<NotificationRecord>>();
}

const selectUnreadCount = prepared<{ count: number }>(
  'unread-count',
  `SELECT count(*) FROM (
     SELECT FROM notifications WHERE "orgId" = $1 AND "userId" = $2 AND NOT read
     LIMIT ${MAX_UNREAD_COUNT}) unread`
);

export async function countUnread({ db }: Context, { id, orgId }: Caller) {
  const [unread] = await selectUnreadCount(db, [orgId, id]);
  return { count: unread?.count ?? 0 };
}

export async function acknowledge(
  { db }: Context,
  { id: userId, orgId }: Caller,
  ids: string[]
): Promise<void> {
  await db.update(NotificationEntity, { orgId, userId, id: Any(ids) }, SEEN);
}

/** What someone has read in the app needn't be mailed to them either. */
export async function markRead(
  { db }: Context,
  { id: userId, orgId }: Caller,
  ids?: string[]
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
  pushToken: string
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
