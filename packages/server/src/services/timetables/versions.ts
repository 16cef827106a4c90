// A timetable's present terms and the changes that are planned for it.

import type { TimetableTerms } from '@shiftline/shared/contracts/admin/timetables';
import {
  addDays,
  DAY_MIN,
  includesDate,
  minuteOfDay,
} from '@shiftline/shared/rules/time';
import {
  edgesOf,
  pickTerms,
  termsOn,
  termsThatDiffer,
  type Dates,
} from '@shiftline/shared/rules/timetables';
import type { TimetableEntity } from '../../db/entities/Timetable';

export type Versions = TimetableTerms &
  Pick<TimetableEntity, 'changes' | 'dayOffset'>;

/** Undefined if they share no date. */
export function sharedDates(a: Dates, b: Dates): Dates | undefined {
  const fromDate = a.fromDate > b.fromDate ? a.fromDate : b.fromDate;
  const [untilDate = null] = [a.untilDate, b.untilDate].filter(Boolean).sort();
  const shared = { fromDate, untilDate };
  return includesDate(shared, fromDate) ? shared : undefined;
}

const SAME_BUS_WITHIN_MIN = 6 * 60;

/**
 * A 23:50 that becomes 00:10 is the same bus twenty minutes later, not most of a
 * day earlier, so its trips go over to the next date: 1 then, -1 back, else 0.
 */
function daysCarried(from: TimetableTerms, to: TimetableTerms): number {
  const gap = minuteOfDay(to.departTime) - minuteOfDay(from.departTime);
  return DAY_MIN - Math.abs(gap) <= SAME_BUS_WITHIN_MIN ? -Math.sign(gap) : 0;
}

/** Each version, with its first and last day narrowed to those that it governs. */
export function periodsOf(timetable: Versions) {
  const versions = [{ ...timetable, applyFrom: '' }, ...timetable.changes];
  let nextOffset = timetable.dayOffset;
  return versions.flatMap((version, index) => {
    const next = versions[index + 1];
    const carried = next ? daysCarried(version, next) : 0;
    const dayOffset = nextOffset;
    nextOffset += carried;
    // A 00:10 on the day of the change can't become the 23:50 of the day before.
    const untilDate = next && addDays(next.applyFrom, carried < 0 ? 0 : -1);
    const dates = sharedDates(version, {
      fromDate: version.applyFrom,
      untilDate: untilDate ?? null,
    });
    return dates ? { ...pickTerms(version), ...dates, dayOffset } : [];
  });
}

/** Makes a change the present once nothing before it is left to run. */
export function asOf<Timetable extends Versions>(
  timetable: Timetable,
  today: string
): Timetable {
  const [first, ...changes] = timetable.changes;
  if (!first) return timetable;
  const { applyFrom, ...terms } = first;
  const isDue =
    applyFrom <= today ||
    (applyFrom <= timetable.fromDate && applyFrom <= terms.fromDate);
  if (!isDue) return timetable;
  const dayOffset = timetable.dayOffset + daysCarried(timetable, terms);
  return asOf({ ...timetable, ...terms, dayOffset, changes }, today);
}

/** Edits every version that holds on those dates, and no other day. */
export function amend<Timetable extends Versions>(
  timetable: Timetable,
  dates: Dates,
  today: string,
  edit: (terms: TimetableTerms) => Partial<TimetableTerms>
): Timetable {
  const starts = new Set([
    ...timetable.changes.map(({ applyFrom }) => applyFrom),
    ...edgesOf(dates),
  ]);
  const changes = [...starts]
    .sort()
    .map(applyFrom => {
      const terms = pickTerms(termsOn<TimetableTerms>(timetable, applyFrom));
      const edited = includesDate(dates, applyFrom) && edit(terms);
      return { ...terms, ...edited, applyFrom };
    })
    .filter(
      (version, index, all) =>
        termsThatDiffer(all[index - 1] ?? timetable, version).length > 0
    );
  return asOf({ ...timetable, changes }, today);
}

export const pickVersions = (timetable: Versions): Versions => ({
  ...pickTerms(timetable),
  changes: timetable.changes,
  dayOffset: timetable.dayOffset,
});
