// A row's date, or why its cell doesn't give one.

import type {
  DateOrder,
  Problem,
} from '@shiftline/shared/contracts/admin/imports';
import { formatDate } from '@shiftline/shared/rules/time';
import {
  dateReadings,
  isUtcInstant,
  parseDate,
  withoutWeekday,
  type Dating,
} from '../../lib/sheets/dates';
import { problem } from './verdict';

const ORDER_WORDS: Record<DateOrder, string> = {
  day_first: 'the day first',
  month_first: 'the month first',
};

const fault = (cause: string, hint: string) => problem('date', cause, hint);

export function dateOf(text: string, dating: Dating): string | Problem {
  const date = parseDate(text, dating);
  if (date) return date;
  if (isUtcInstant(text))
    return fault('Not a local date', 'Write the shift date without a time');
  const plain = parseDate(withoutWeekday(text), dating);
  if (plain)
    return fault(
      'Weekday and date disagree',
      formatDate(plain, 'D MMMM YYYY [is a] dddd')
    );

  const readings = Object.values(dateReadings(text, dating.uploadedAt)).flatMap(
    reading => (reading ? formatDate(reading, 'D MMMM') : [])
  );
  if (readings.length === 0)
    return fault('Not a date', 'Write it as in 18 Jan 2027');
  return dating.dateOrder
    ? fault(
        'Day and month swapped',
        `The other dates have ${ORDER_WORDS[dating.dateOrder]}`
      )
    : fault(
        'Day and month unclear',
        `This may be ${readings.join(' or ')}. Say which comes first`
      );
}
