// A user's inbox, and what their phone reports about it.

import { z } from 'zod';
import { endpoint, EVERYONE } from './endpoint';
import { idSchema, listOf, requiredText } from './fields';
import { notificationSchema } from './notices';

export const INBOX_PAGE_SIZE = 50;
export const MAX_UNREAD_COUNT = 100;

const inboxQuerySchema = z.object({
  /** The id of the last one of the previous page. */
  before: idSchema.optional(),
  /** `unacknowledged`: those of the last day that no phone has shown. */
  only: z.literal('unacknowledged').optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

const idsSchema = z.array(idSchema).max(200);

export const notificationsApi = {
  list: endpoint({
    method: 'get',
    path: '/notifications',
    summary: `Your notifications, newest first, ${INBOX_PAGE_SIZE} at a time`,
    roles: EVERYONE,
    query: inboxQuerySchema,
    reply: listOf(notificationSchema),
  }),
  unreadCount: endpoint({
    method: 'get',
    path: '/notifications/unread',
    summary: `How many you haven’t read, counted up to ${MAX_UNREAD_COUNT}`,
    roles: EVERYONE,
    reply: z.object({ count: z.number().int() }),
  }),
  acknowledge: endpoint({
    method: 'post',
    path: '/notifications/ack',
    summary: 'Report that a phone has shown these, so they aren’t emailed',
    roles: EVERYONE,
    body: z.object({ ids: idsSchema }),
  }),
  markRead: endpoint({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark these as read, or all of them when no ids are given',
    roles: EVERYONE,
    body: z.object({ ids: idsSchema.optional() }),
  }),
  registerPushToken: endpoint({
    method: 'put',
    path: '/me/push-token',
    summary: 'Name the installation that last took delivery for you',
    roles: EVERYONE,
    body: z.object({ token: requiredText(500) }),
  }),
};
