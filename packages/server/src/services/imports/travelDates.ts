// Reads when a row's bus leaves. A date is that of the shift, unless its heading,
// a time in its cell or an hour past 24 makes it the day of travel.

import type { Findings } from '@shiftline/shared/contracts/admin/importQuestions';
import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import { addDays, daysBetween, formatDate } from '@shiftline/shared/rules/time';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { eachInTurns } from '../../lib/batches';
import { addToGroup, memoize } from '../../lib/collections';
import {
  dateReadings,
  isUtcInstant,
  parseDate,
  readTypedDate,
  type DateContext,
} from '../../lib/sheets/dates';
import { onTheClock, parseTime, timeAfterDate } from '../../lib/sheets/times';
import type { Directory, Person } from './directory';
import { isProblem, missing, problem } from './rowResult';

export function dateOf(
  text: string,
  context: DateContext
): string | RowProblem {
  const date = parseDate(text, context);
  if (date) return date;
  if (isUtcInstant(text)) return problem('date', 'utcDate');
  const { dateOrder, uploadedAt } = context;
  const { day_first, month_first } = readTypedDate(text, uploadedAt).readings;
  const plain = dateOrder
    ? { day_first, month_first }[dateOrder]
    : day_first === month_first && day_first;
  const readings = Object.values(dateReadings(text, uploadedAt)).flatMap(
    reading => (reading ? formatDate(reading, 'D MMMM') : [])
  );
  const contradicted =
    plain || (readings.length === 0 && (day_first ?? month_first));
  if (contradicted)
    return problem('date', 'weekday', {
      date: formatDate(contradicted, 'D MMMM YYYY'),
      weekday: formatDate(contradicted, 'dddd'),
    });

  if (readings.length === 0) return problem('date', 'notADate');
  return dateOrder
    ? problem('date', 'swapped', {
        order: phrase(`imports.order.${dateOrder}`),
      })
    : problem('date', 'unclearDate', { dates: joined(readings, 'or') });
}

export interface Timing {
  /** The one in the row's date cell. */
  typedDate: string;
  date: string;
  /** `date` is the day that the bus leaves. */
  isTravelDate: boolean;
  time: string | undefined;
  pickupTime: string | undefined;
}

export function timingOf(
  cells: Cells,
  job: ImportJobEntity
): Timing | RowProblem {
  const typedDate = cells.date ? dateOf(cells.date, job) : missing('date');
  if (isProblem(typedDate)) return typedDate;
  const field = cells.time || !cells.pickupTime ? 'time' : 'pickupTime';
  const text = cells[field];
  // Midnight is how programs write a plain date.
  const besideDate =
    timeAfterDate(cells.date ?? '')?.replace('00:00', '') || undefined;
  const time = text ? parseTime(text) : besideDate;
  if (time === null) return problem(field, 'notATime');

  const ownDates = Object.values(
    dateReadings(text && timeAfterDate(text) ? text : '', job.uploadedAt)
  ).flatMap(date => (date && date > '2000' ? date : []));
  const ownDate = ownDates.find(
    date => Math.abs(daysBetween(typedDate, date)) <= 1
  );
  if (ownDates.length > 0 && !ownDate) return problem(field, 'otherDay');
  const clock = time && onTheClock(time);
  const isNextDay = clock !== time;
  return {
    typedDate,
    date: ownDate ?? addDays(typedDate, Number(isNextDay)),
    isTravelDate:
      Boolean(ownDate ?? besideDate) ||
      isNextDay ||
      job.answers.datesAre === 'travel',
    time: field === 'time' ? clock : undefined,
    pickupTime: field === 'time' ? undefined : clock,
  };
}

type Ride = Timing & { rider: Person; route: { direction: string } };

/** Finds a rider whose mornings home follow their evenings in only as days of travel. */
export async function nightQuestion(
  { job, directory }: { job: ImportJobEntity; directory: Directory },
  rides: Ride[]
): Promise<Findings['nightQuestion']> {
  if (job.answers.datesAre) return job.findings.nightQuestion ?? null;
  const goingInOn = memoize((_date: string) => new Set<Person>());
  const mornings = new Map<Person, { date: string; time: string }[]>();
  await eachInTurns(
    rides,
    ({ rider, route, date, isTravelDate, pickupTime, time = pickupTime }) => {
      if (!time || isTravelDate) return;
      if (route.direction === 'to_work' && time >= '15:00')
        goingInOn(date).add(rider);
      if (
        route.direction === 'to_home' &&
        time < directory.organisation.nightShiftEndsBy
      )
        addToGroup(mornings, rider, { date, time });
    }
  );
  const dayBefore = memoize((date: string) => addDays(date, -1));
  for (const [rider, all] of mornings) {
    const unpaired = all.filter(({ date }) => !goingInOn(date).has(rider));
    const asTravel = all.filter(({ date }) =>
      goingInOn(dayBefore(date)).has(rider)
    );
    const [example] = asTravel;
    if (example && asTravel.length > all.length - unpaired.length)
      return { name: rider.fullName, ...example };
  }
  return null;
}
