// The caller's inbox.

import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import {
  acknowledge,
  countUnread,
  listNotifications,
  markRead,
  savePushToken,
} from '../services/notifications/inbox';
import { asList, handle } from './handle';

export const notificationRoutes = [
  handle(notificationsApi.list, ({ ctx, caller, query }) =>
    asList(listNotifications(ctx, caller, query))
  ),
  handle(notificationsApi.unreadCount, ({ ctx, caller }) =>
    countUnread(ctx, caller)
  ),
  handle(notificationsApi.acknowledge, ({ ctx, caller, body }) =>
    acknowledge(ctx, caller, body.ids)
  ),
  handle(notificationsApi.markRead, ({ ctx, caller, body }) =>
    markRead(ctx, caller, body.ids)
  ),
  handle(notificationsApi.registerPushToken, ({ ctx, caller, body }) =>
    savePushToken(ctx, caller, body.token)
  ),
];
