// Numbers and failures in words.

import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';

export const formatNumber = (value: number): string =>
  value.toLocaleString('en-GB');

/** "1 rider", "1,200 riders" */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export function describeFailure(error: unknown): string {
  if (isNoConnection(error))
    return 'No connection. Check your network and try again.';
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Try again.';
}
