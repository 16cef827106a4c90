// How a date is written in a sentence. The lists start with Sunday and January.

export const calendar = {
  date: '{{weekday}} {{day}} {{month}}',
  dateAndTime: '{{date}} at {{time}}',
  range: '{{from}} to {{until}}',
  weekdays: 'Sun, Mon, Tue, Wed, Thu, Fri, Sat',
  months: 'Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec',
} as const;
