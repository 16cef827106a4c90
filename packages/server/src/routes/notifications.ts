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

export const notificationRoutes = [
  forwardList(notificationsApi.list, listNotifications),
  forward(notificationsApi.unreadCount, countUnread),
  forward(notificationsApi.acknowledge, acknowledge),
  forward(notificationsApi.markRead, markRead),
  forward(notificationsApi.registerPushToken, savePushToken),

  forward(announcementsApi.send, announce),
  forward(announcementsApi.reach, reachOfAnnouncement),
];
