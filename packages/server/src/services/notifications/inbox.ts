// A user's own notifications: listing, acknowledging and reading them.

import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import {
  INBOX_PAGE_SIZE,
  type InboxQuery,
} from '@shiftline/shared/contracts/notifications';
import { daysBefore } from '@shiftline/shared/rules/time';
import type { Language } from '@shiftline/shared/words/languages';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import { word } from '@shiftline/shared/words/word';
import { Any, IsNull, LessThan, MoreThan, Not, Or } from 'typeorm';
import { NotificationEntity } from '../../db/entities/Notification';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context } from '../context';
import { READERS_LANGUAGE } from '../organisations/language.sql';
import { selectAnyUnseen, selectUnreadCount } from './notifications.sql';

const KEPT_DAYS = 180;
const SEEN = { acknowledged: true, mailDueAt: null };

export async function listNotifications(
  ctx: Context,
  { id: userId, orgId }: Caller,
  { before, only }: InboxQuery
) {
  const since = daysBefore(ctx.clock.now(), 1);
  if (only && (await selectAnyUnseen(ctx.db, { userId, since })).length === 0)
    return [];
  const page = ctx.db
    .createQueryBuilder(NotificationEntity, 'notice')
    .innerJoin(OrganisationEntity, 'org', 'org.id = notice.orgId')
    .innerJoin(UserEntity, 'person', 'person.id = notice.userId')
    .select('"notice".id, kind, payload, "sentAt", read, timezone')
    .addSelect(READERS_LANGUAGE, 'language')
    .where({ orgId, userId })
    .orderBy('"sentAt"', 'DESC')
    .addOrderBy('seq', 'DESC')
    .limit(INBOX_PAGE_SIZE);
  if (only) page.andWhere({ acknowledged: false, sentAt: MoreThan(since) });
  if (before)
    page.andWhere(
      `("sentAt", seq) < (SELECT "sentAt", seq FROM notifications
        WHERE id = :before AND "userId" = :userId)`,
      { before, userId }
    );
  const rows = await page.getRawMany<
    NotificationRecord & { timezone: string; language: Language }
  >();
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
