// The sweep that deletes lapsed sign-ins, codes and counts of attempts.

import { HOUR_MS } from '@shiftline/shared/rules/time';
import { deleteLapsedAllowances } from '../services/accounts/allowances';
import { deleteExpiredCodes } from '../services/accounts/signInCodes';
import { deleteLapsedSignIns } from '../services/accounts/signIns';
import type { Job } from './scheduler';

export const cleanUpSignInsJob: Job = {
  name: 'clean up sign-ins',
  everyMs: HOUR_MS,
  async run(ctx) {
    await deleteLapsedSignIns(ctx);
    await deleteExpiredCodes(ctx);
    await deleteLapsedAllowances(ctx);
  },
};
