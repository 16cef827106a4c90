import { cleanUpSignInsJob } from './cleanUpSignIns';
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
  autoCloseJob,
  learningJob,
  positionRetentionJob,
  sendMailJob,
  timetablesJob,
];
