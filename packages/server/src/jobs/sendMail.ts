// The sweep that empties the outbox.

import { SECOND_MS } from '@shiftline/shared/rules/time';
import { sweepOutbox } from '../services/mail/sendMail';
import type { Job } from './scheduler';

export const sendMailJob: Job = {
  name: 'send mail',
  everyMs: SECOND_MS,
  run: sweepOutbox,
};
