// The full names of days and months, and how dates are written, in moment's terms.

export const calendar = {
  /** For iOS's pickers: one with the 24-hour clock that the app shows. */
  pickerLocale: 'en-GB',
  patterns: {
    day: 'ddd D MMM',
    shortDay: 'ddd D',
    longDay: 'dddd D MMMM',
    dayOfMonth: 'D',
    weekday: 'dddd',
    shortWeekday: 'ddd',
    month: 'MMMM YYYY',
  },
  weekdays: 'Sunday, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday',
  /** Some languages have another form after a day's number. */
  monthsAfterDay:
    'January, February, March, April, May, June, July, August, September, October, November, December',
  months:
    'January, February, March, April, May, June, July, August, September, October, November, December',
} as const;
