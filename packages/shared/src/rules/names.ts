// Names as they read in a sentence: as phrases, and in English for the portal.

import type { Route } from '../contracts/routes';
import { firstFew, phrase } from '../words/phrase';
import { word } from '../words/word';
import { formatDate } from './time';

type NamedRoute = Pick<Route, 'name' | 'direction'>;
type Dates = { fromDate: string; untilDate: string };

/** "North line to work" */
export const routePhrase = ({ name, direction }: NamedRoute) =>
  phrase(`common.route.${direction}`, { name });

export const nameRoute = (route: NamedRoute) => word(routePhrase(route));

/** "Mon 18 Jan 2027 to Fri 22 Jan 2027", or just the one day */
export function datesPhrase(dates: Dates, pattern = 'ddd D MMM YYYY') {
  const from = formatDate(dates.fromDate, pattern);
  const until = formatDate(dates.untilDate, pattern);
  return from === until ? from : phrase('calendar.range', { from, until });
}

/** "Mon 18 Jan to Fri 22 Jan", or just the one day, in the reader's language */
export const daysPhrase = ({ fromDate, untilDate }: Dates) =>
  fromDate === untilDate
    ? { date: fromDate }
    : phrase('calendar.range', {
        from: { date: fromDate },
        until: { date: untilDate },
      });

export const nameDates = (dates: Dates) => word(datesPhrase(dates));

export const listNames = (names: readonly string[], most?: number) =>
  word(firstFew(names, most));
