// Days, months and date patterns, in German.

import type { AppWords } from '../../translation';

export const calendar: AppWords['calendar'] = {
  pickerLocale: 'de-DE',
  patterns: {
    day: 'ddd D. MMM',
    shortDay: 'ddd D.',
    longDay: 'dddd, D. MMMM',
    dayOfMonth: 'D',
    weekday: 'dddd',
    shortWeekday: 'ddd',
    month: 'MMMM YYYY',
  },
  weekdays: 'Sonntag, Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag',
  monthsAfterDay:
    'Januar, Februar, März, April, Mai, Juni, Juli, August, September, Oktober, November, Dezember',
  months:
    'Januar, Februar, März, April, Mai, Juni, Juli, August, September, Oktober, November, Dezember',
};
