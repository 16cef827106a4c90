import { cleanUpSignInsJob } from './cleanUpSignIns';
import { forgetOldImportsJob } from './forgetOldImports';
import { mailNotificationsJob, cleanUpNotificationsJob } from './notifications';
import {
  autoCloseJob,
  learningJob,
  positionRetentionJob,
} from './runningTrips';
import { sendMailJob } from './sendMail';
import { timetablesJob } from './timetables';
import type { Job } from './scheduler';

export const allJobs: Job[] = [
  cleanUpSignInsJob,
  forgetOldImportsJob,
  mailNotificationsJob,
  cleanUpNotificationsJob,
  autoCloseJob,
  learningJob,
  positionRetentionJob,
  sendMailJob,
  timetablesJob,
];
