// Names as they read in a sentence.

import type { Route } from '../contracts/routes';
import { formatNumber } from './counts';
import { formatDate } from './time';
import { DIRECTION_NAMES } from './trips';

/** "North line to work" */
export const nameRoute = ({
  name,
  direction,
}: Pick<Route, 'name' | 'direction'>): string =>
  `${name} ${DIRECTION_NAMES[direction].toLowerCase()}`;

/** "Mon 18 Jan 2027 to Fri 22 Jan 2027", or just the one day */
export const nameDates = (
  { fromDate, untilDate }: { fromDate: string; untilDate: string },
  pattern = 'ddd D MMM YYYY'
): string =>
  [...new Set([fromDate, untilDate])]
    .map(date => formatDate(date, pattern))
    .join(' to ');

/** "Ana, Ben and Cem", or "Ana, Ben and 12 more" */
export function listNames(names: readonly string[], most = 10): string {
  const rest = names.length - most;
  const parts =
    rest > 0 ? [...names.slice(0, most), `${formatNumber(rest)} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
