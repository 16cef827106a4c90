// The sweep that deletes old imports.

import { HOUR_MS } from '@shiftline/shared/rules/time';
import { forgetOldImports } from '../services/imports/importJobs';
import type { Job } from './scheduler';

export const forgetOldImportsJob: Job = {
  name: 'forget old imports',
  everyMs: HOUR_MS,
  run: forgetOldImports,
};
