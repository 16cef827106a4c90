// The sweeps that tidy up after trips have run.

import { HOUR_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { deleteOldPositions } from '../services/tracking/deleteOldPositions';
import { learnFromFinishedTrips } from '../services/tracking/learnFromTrips';
import { closeForgottenTrips } from '../services/workflows/runTrip';
import type { Job } from './scheduler';

export const autoCloseJob: Job = {
  name: 'close forgotten trips',
  everyMs: 30 * SECOND_MS,
  run: closeForgottenTrips,
};

export const learningJob: Job = {
  name: 'learn from finished trips',
  everyMs: 5 * SECOND_MS,
  run: learnFromFinishedTrips,
};

export const positionRetentionJob: Job = {
  name: 'delete old positions',
  everyMs: HOUR_MS,
  run: deleteOldPositions,
};
