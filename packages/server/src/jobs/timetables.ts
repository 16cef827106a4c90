// The sweep that makes each new day's timetabled trips.

import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { extendTimetables } from '../services/timetables/extendTimetables';
import type { Job } from './scheduler';

export const timetablesJob: Job = {
  name: 'timetables',
  everyMs: 10 * MINUTE_MS,
  run: extendTimetables,
};
