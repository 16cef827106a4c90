// A roster to upload, as HR would keep it: people down, days across. It corrects
// next week, and adds the week after.

import {
  addDays,
  datesFrom,
  formatDate,
  localDate,
  startOfWeek,
} from '@shiftline/shared/rules/time';
import { TOWN_TIMEZONE } from '../town/grid';
import { SHIFTS } from './lines';
import { emailOf } from './logins';
import { WORKERS, shiftOn, type Worker } from './workers';

/** Next week's first days for the first rows. The preview has to ask what TR means. */
const CORRECTIONS = [['Sick', 'Sick'], ['E', 'L', 'N'], ['TR'], ['OFF']];

function codeOn(worker: Worker, date: string) {
  const shift = shiftOn(worker, date);
  return shift ? SHIFTS[shift].codes[0] : 'OFF';
}

export function sampleRoster(now: Date): string {
  const monday = addDays(startOfWeek(localDate(now, TOWN_TIMEZONE)), 7);
  const dates = datesFrom(monday, 14);
  const rows = WORKERS.filter(
    ({ shift, workdays }) => shift && workdays.length > 0
  )
    .sort((a, b) => Number(b.rotates) - Number(a.rotates))
    .map((worker, row) => [
      worker.fullName,
      emailOf(worker.fullName),
      ...dates.map(
        (date, day) => CORRECTIONS[row]?.[day] ?? codeOn(worker, date)
      ),
    ]);
  const days = dates.map(date => formatDate(date, 'ddd D MMM YYYY'));
  return [['Name', 'Email', ...days], ...rows].join('\r\n');
}
