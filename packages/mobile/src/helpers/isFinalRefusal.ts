// Tells a call that is worth sending again from one that never will be.

import { isRefusal, type ApiError } from '@shiftline/shared/client/apiError';

/** A lapsed sign-in and a rate limit both pass. */
const PASSING_STATUSES = [401, 429];

export const isFinalRefusal = (error: unknown): error is ApiError =>
  isRefusal(error) && !PASSING_STATUSES.includes(error.status);
