// The sweeps that mail unseen notifications and delete old ones.

import { HOUR_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { deleteOldNotifications } from '../services/notifications/inbox';
import { mailUnacknowledged } from '../services/notifications/mailUnacknowledged';
import type { Job } from './scheduler';

export const mailNotificationsJob: Job = {
  name: 'mail unacknowledged notifications',
  everyMs: 2 * SECOND_MS,
  run: mailUnacknowledged,
};

export const cleanUpNotificationsJob: Job = {
  name: 'clean up notifications',
  everyMs: 6 * HOUR_MS,
  run: deleteOldNotifications,
};
