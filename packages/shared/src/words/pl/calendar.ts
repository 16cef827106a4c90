// Dates in a sentence, in Polish.

import type { Words } from '../translation';

export const calendar: Words['calendar'] = {
  date: '{{weekday}} {{day}} {{month}}',
  dateAndTime: '{{date}} o {{time}}',
  range: '{{from}} – {{until}}',
  weekdays: 'ndz., pon., wt., śr., czw., pt., sob.',
  months: 'sty, lut, mar, kwi, maj, cze, lip, sie, wrz, paź, lis, gru',
};
