// The caller's inbox, and admins' announcements.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import {
  announce,
  reachOfAnnouncement,
} from '../services/announcements/announce';
import {
  acknowledge,
  countUnread,
  listNotifications,
  markRead,
  savePushToken,
} from '../services/notifications/inbox';
import { forward, forwardList } from './forward';
import { handle } from './handle';

export const notificationRoutes = [
  forwardList(notificationsApi.list, listNotifications),
  forward(notificationsApi.unreadCount, countUnread),
  handle(notificationsApi.acknowledge, ({ ctx, caller, body }) =>
    acknowledge(ctx, caller, body.ids)
  ),
  handle(notificationsApi.markRead, ({ ctx, caller, body }) =>
    markRead(ctx, caller, body.ids)
  ),
  handle(notificationsApi.registerPushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx, caller, body.token)
  ),

  forward(announcementsApi.send, announce),
  forward(announcementsApi.reach, reachOfAnnouncement),
];
