// Writes notifications in the transaction of their cause.

import type { Notice } from '@shiftline/shared/contracts/notices';
import { addMinutes } from '@shiftline/shared/rules/time';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import type { Sendable, Tenant, Tx } from '../context';
import { insertNotifications } from './notifications.sql';

/** How long a phone has to acknowledge one before it goes out by mail. */
const MAIL_AFTER_MIN = 1;

export type AddressedNotice = Sendable<Notice> & {
  userId: string;
  /** The trips of the payload's `laterPickups`. */
  laterTripIds?: string[];
};

export type AnnouncementDetails = Omit<
  Extract<Notice, { kind: 'announcement' }>['payload'],
  'message'
>;

/** An announcement's `message`, for apps that don't know the rest of its payload. */
export function announcementText(
  details: AnnouncementDetails,
  timezone: string
): string {
  const payload = { ...details, message: '' };
  const { title, body } = describeNotice(
    { kind: 'announcement', payload },
    timezone
  );
  return `${title}\n${body}`;
}

export const announcementTo = (
  userId: string,
  details: AnnouncementDetails,
  timezone: string
): AddressedNotice => ({
  userId,
  kind: 'announcement',
  payload: { ...details, message: announcementText(details, timezone) },
});

export async function notify(
  tx: Tx,
  { orgId }: Tenant,
  notices: readonly AddressedNotice[]
): Promise<void> {
  if (notices.length === 0) return;
  const now = tx.clock.now();
  await insertNotifications(tx.db, {
    orgId,
    now,
    mailDueAt: addMinutes(now, MAIL_AFTER_MIN),
    notices: JSON.stringify(notices),
  });
  const userIds = [...new Set(notices.map(({ userId }) => userId))];
  tx.publish({ userIds }, 'notifications:changed', null);
}
