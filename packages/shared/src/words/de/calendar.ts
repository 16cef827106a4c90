// Dates in a sentence, in German.

import type { Words } from '../translation';

export const calendar: Words['calendar'] = {
  date: '{{weekday}} {{day}}. {{month}}',
  dateAndTime: '{{date}} um {{time}}',
  range: '{{from}} bis {{until}}',
  weekdays: 'So, Mo, Di, Mi, Do, Fr, Sa',
  months: 'Jan, Feb, März, Apr, Mai, Juni, Juli, Aug, Sep, Okt, Nov, Dez',
};
