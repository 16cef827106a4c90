// Messages from an admin to many people.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import {
  announce,
  reachOfAnnouncement,
} from '../../services/announcements/announce';
import { handle } from '../handle';

export const announcementRoutes = [
  handle(announcementsApi.send, ({ ctx, caller, body }) =>
    announce(ctx, caller, body)
  ),
  handle(announcementsApi.reach, ({ ctx, caller, body }) =>
    reachOfAnnouncement(ctx, caller, body)
  ),
];
