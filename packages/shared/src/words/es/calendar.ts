// Dates in a sentence, in Spanish.

import type { Words } from '../translation';

export const calendar: Words['calendar'] = {
  date: '{{weekday}} {{day}} {{month}}',
  dateAndTime: '{{date}} a {{time, article}}',
  range: '{{from}} a {{until}}',
  weekdays: 'dom, lun, mar, mié, jue, vie, sáb',
  months: 'ene, feb, mar, abr, may, jun, jul, ago, sep, oct, nov, dic',
};
