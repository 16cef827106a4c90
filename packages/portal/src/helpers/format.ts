// Formats errors, figures and small pieces of text for display.

import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';

export function errorMessage(error: unknown): string {
  if (isNoConnection(error))
    return 'No connection. Check your network and try again.';
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Try again.';
}

/** "America/New York" */
export const formatTimezone = (timezone: string) =>
  timezone.replaceAll('_', ' ');

export const formatPercent = (percent: number | null, digits = 0): string =>
  percent === null ? '–' : `${Number(percent.toFixed(digits))}%`;

/** "350 m", "1.2 km" */
export const formatDistance = (metres: number): string =>
  metres < 995
    ? `${Math.round(metres / 10) * 10} m`
    : `${(metres / 1000).toFixed(1)} km`;

/** "0473 · North line". Skips empty parts. */
export const dotJoin = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const formatStaffNumber = (number: string) => `No.\u00a0${number}`;
