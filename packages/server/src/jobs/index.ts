import type { Job } from './scheduler';

export const allJobs: Job[] = [];
