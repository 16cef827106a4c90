// Days, months and date patterns, in Polish.

import type { AppWords } from '../../translation';

export const calendar: AppWords['calendar'] = {
  pickerLocale: 'pl-PL',
  patterns: {
    day: 'ddd D MMM',
    shortDay: 'ddd D',
    longDay: 'dddd, D MMMM',
    dayOfMonth: 'D',
    weekday: 'dddd',
    shortWeekday: 'ddd',
    month: 'MMMM YYYY',
  },
  weekdays: 'niedziela, poniedziałek, wtorek, środa, czwartek, piątek, sobota',
  monthsAfterDay:
    'stycznia, lutego, marca, kwietnia, maja, czerwca, lipca, sierpnia, września, października, listopada, grudnia',
  months:
    'Styczeń, Luty, Marzec, Kwiecień, Maj, Czerwiec, Lipiec, Sierpień, Wrzesień, Październik, Listopad, Grudzień',
};
