// Failures and timezones in words.

import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';

export function describeFailure(error: unknown): string {
  if (isNoConnection(error))
    return 'No connection. Check your network and try again.';
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Try again.';
}

/** "America/New York" */
export const nameZone = (timezone: string) => timezone.replaceAll('_', ' ');
