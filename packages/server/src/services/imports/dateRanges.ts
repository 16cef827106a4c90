// The days that a row of a list covers, from its date to its end date.

import {
  IMPORT_LIMITS,
  type RowProblem,
} from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import { shiftOfDuty } from '@shiftline/shared/rules/roster';
import { endsNextDay } from '@shiftline/shared/rules/shifts';
import { datesFrom, daysBetween } from '@shiftline/shared/rules/time';
import { eachInTurns } from '../../lib/batches';
import { memoize } from '../../lib/collections';
import { tooManyDays } from '../../lib/sheets/faults';
import type { SheetRow } from '../../lib/sheets/readTable';
import { parseTime } from '../../lib/sheets/times';
import { isProblem, problem } from './rowResult';
import type { OpenSheet } from './sheetRoster';

/** By row number, for the rows that have both dates. Days that are over are left out. */
export async function readDateRanges(
  { dateIn, duties, firstDate, lastDate }: OpenSheet,
  rows: readonly SheetRow[]
) {
  const dayNumber = memoize((date: string) => daysBetween(firstDate, date));

  function spanOf(cells: Cells) {
    const [from, until] = [
      dateIn(cells.date ?? ''),
      dateIn(cells.endDate ?? ''),
    ];
    if (isProblem(from)) return from;
    if (isProblem(until)) return { ...until, field: 'endDate' } as const;
    if (until < from) return problem('endDate', 'endsBeforeStart');
    if (until > lastDate)
      return problem('endDate', 'tooFarAhead', { year: until.slice(0, 4) });
    const duty = duties.knownDuty(duties.dutyCell(cells)?.text ?? '');
    const shift = duty && shiftOfDuty(duty, duties.shifts);
    return {
      first: dayNumber(from),
      last: dayNumber(until),
      /** Days from one such shift's start to its end. Undefined if it is none. */
      shiftDays: shift && Number(endsNextDay(shift)),
      endsAtMidnight: parseTime(cells.end ?? '') === '00:00',
    };
  }

  const spans = new Map<number, ReturnType<typeof spanOf>>();
  await eachInTurns(rows, ({ row, cells }) => {
    if (cells.date && cells.endDate) spans.set(row, spanOf(cells));
  });
  // Planning programs give each shift a row, and a night the date of its morning.
  const listsSingleShifts = [...spans.values()].every(
    span =>
      isProblem(span) ||
      span.shiftDays === undefined ||
      span.last - span.first === span.shiftDays
  );

  const calendar =
    spans.size > 0 ? datesFrom(firstDate, dayNumber(lastDate) + 1) : [];
  const ranges = new Map<number, (string | RowProblem)[]>();
  let dayCount = 0;
  for (const [row, span] of spans) {
    if (isProblem(span)) {
      ranges.set(row, [span]);
      continue;
    }
    const { first, last, shiftDays, endsAtMidnight } = span;
    const omitsLast =
      last > first &&
      (shiftDays === undefined ? endsAtMidnight : listsSingleShifts);
    const dates = calendar.slice(
      Math.max(first, 0),
      Math.max(omitsLast ? last : last + 1, 0)
    );
    if ((dayCount += dates.length) > IMPORT_LIMITS.gridCells)
      throw tooManyDays();
    if (dates.length > 0) ranges.set(row, dates);
  }
  return ranges;
}
