// Words a timetable's changes for the activity record.

import type { Review } from '@shiftline/shared/contracts/admin/review';
import type { TimetableTerms } from '@shiftline/shared/contracts/admin/timetables';
import { datesPhrase, routePhrase } from '@shiftline/shared/rules/names';
import { addDays, formatDate, startOfWeek } from '@shiftline/shared/rules/time';
import { termsOn, type Dates } from '@shiftline/shared/rules/timetables';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import type { Caller, Tx } from '../context';
import { describeSeats } from '../notifications/review';
import type { Schedule } from './departures';
import { readCrewNames } from './readTimetables';

const DAY = 'D MMM YYYY';
const SHIFT_DATES = ['dayBefore', 'sameDay', 'dayAfter'] as const;

/** "from 18 Jan 2027", or "for 18 Jan 2027 to 22 Jan 2027" */
export const describeDates = ({ fromDate, untilDate }: Dates) =>
  untilDate
    ? phrase('changes.forDates', {
        dates: datesPhrase({ fromDate, untilDate }, DAY),
      })
    : phrase('changes.fromDate', { date: formatDate(fromDate, DAY) });

const nameOf = ({ routeName: name, direction }: Schedule) =>
  routePhrase({ name, direction });

export async function recordTimetable(
  tx: Tx,
  caller: Caller,
  action: 'added' | 'removed',
  schedule: Schedule,
  review?: Review
) {
  const { driverName, plate } = (await readCrewNames(tx, [schedule]))(schedule);
  await recordActivity(tx, caller, `timetable.${action}`, schedule.id, {
    route: nameOf(schedule),
    time: schedule.departTime,
    driver: driverName,
    plate,
    seats: review ? describeSeats(review) : '',
  });
}

interface Edit {
  saved: Schedule;
  edited: Schedule;
  dates: Dates;
  /** The dates of the planned changes that it overrules. */
  replaced: string[];
  effect: Review;
}

export async function recordEdit(
  tx: Tx,
  caller: Caller,
  { saved, edited, dates, replaced, effect }: Edit
) {
  const before = termsOn<TimetableTerms>(saved, dates.fromDate);
  const after = termsOn<TimetableTerms>(edited, dates.fromDate);
  const namesOf = await readCrewNames(tx, [before, after]);
  const monday = startOfWeek(dates.fromDate);
  const factsOf = (terms: TimetableTerms) => ({
    departure: terms.departTime,
    weekdays: joined(
      terms.weekdays.map(day => ({ weekday: addDays(monday, day - 1) })),
      'and'
    ),
    firstDay: formatDate(terms.fromDate, DAY),
    lastDay: terms.untilDate && formatDate(terms.untilDate, DAY),
    shiftDate: phrase(
      `changes.shiftDate.${SHIFT_DATES[(terms.shiftOffsetDays ?? NaN) + 1] ?? 'automatic'}`
    ),
    driver: namesOf(terms).driverName,
    bus: namesOf(terms).plate,
  });
  const changes = [
    describeChanges(factsOf(before), factsOf(after)) ?? [],
    replaced.map(date =>
      phrase('changes.replacedPlan', { date: formatDate(date, DAY) })
    ),
  ].flat();
  await recordActivity(tx, caller, 'timetable.changed', saved.id, {
    route: nameOf(saved),
    time: before.departTime,
    dates: describeDates(dates),
    // Two drivers may have one name.
    changes:
      changes.length > 0
        ? joined(changes, ', ')
        : phrase('changes.field.driver'),
    seats: describeSeats(effect),
  });
}
