// Gathers what a grid or a list says of each person's days.

import type { PreviewDay } from '@shiftline/shared/contracts/admin/importQuestions';
import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type {
  Cells,
  SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { dutyKey } from '@shiftline/shared/rules/roster';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { eachInTurns } from '../../lib/batches';
import { memoize } from '../../lib/collections';
import { cachedInstantText } from '../../lib/instantText';
import { resolveDay } from '../../lib/sheets/gridDates';
import type { SheetRow } from '../../lib/sheets/readTable';
import type { Caller, Context } from '../context';
import { readDateRanges } from './dateRanges';
import type { Directory, Person } from './directory';
import { readDuties, whyUnread } from './duties';
import { personCellsKey, riderFinder } from './findPeople';
import {
  accepted,
  isProblem,
  missing,
  problem,
  rejected,
  type RowResult,
} from './rowResult';
import { dateOf } from './travelDates';

export const MAX_DAYS_AHEAD = 400;

export interface SheetPerson {
  /** Undefined for someone who wasn't found. */
  rider?: Person;
  cells: Cells;
  days: Map<string, PreviewDay>;
  /** The dates on which a row books them a single trip, with that row. */
  tripRows?: Map<string, number>;
}

/** What each check of a shift sheet reads its cells with, and collects. */
export async function openSheet(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  job: ImportJobEntity
) {
  const people = new Map<Person | string, SheetPerson>();
  const today = localDate(ctx.clock.now(), directory.organisation.timezone);
  const dates = new Set<string>();

  function personFor(
    rider: Person | undefined,
    cells: Cells = {}
  ): SheetPerson {
    const key = rider ?? personCellsKey(cells);
    const person = people.get(key) ?? { rider, cells, days: new Map() };
    people.set(key, person);
    return person;
  }

  return {
    job,
    directory,
    duties: await readDuties(ctx, caller),
    ...riderFinder(directory, job),
    dateIn: memoize((label: string) => {
      const text = resolveDay(label, job.answers.firstDate);
      return text ? dateOf(text, job) : problem('date', 'unclearMonth');
    }),
    /** Last night's shift may still need its bus home. */
    firstDate: addDays(today, -1),
    lastDate: addDays(today, MAX_DAYS_AHEAD),
    instantText: cachedInstantText(),
    dates,
    people,
    personFor,
    addTripRow(rider: Person, date: string, row: number) {
      dates.add(date);
      (personFor(rider).tripRows ??= new Map()).set(date, row);
    },
  };
}

export type OpenSheet = Awaited<ReturnType<typeof openSheet>>;

const NO_LEGS: PreviewDay['legs'] = [];

/** Fills `sheet.people`. A row has the problem of its first faulty cell, and its other cells count. */
export async function gatherDays(
  sheet: OpenSheet,
  sheetRows: readonly SheetRow[]
) {
  const { duties } = sheet;
  const unread = memoize((field: SheetField) =>
    memoize((text: string) => whyUnread(field, text))
  );
  const ranges = await readDateRanges(sheet, sheetRows);
  let pastCells = 0;

  function addDay(
    { days }: SheetPerson,
    row: number,
    date: string | RowProblem,
    { field, text }: { field: SheetField; text: string }
  ): RowProblem | undefined {
    if (isProblem(date)) return text ? date : undefined;
    if (date > sheet.lastDate)
      return problem('date', 'tooFarAhead', { year: date.slice(0, 4) });
    if (date < sheet.firstDate) return void (text && pastCells++);
    sheet.dates.add(date);
    if (!text) return undefined;

    const [duty, first] = [duties.dutyOf(text), days.get(date)];
    if (first) {
      if (duty && first.duty && dutyKey(duty) === dutyKey(first.duty))
        return undefined;
      // Neither is taken, since either may be the wrong one.
      days.set(date, { date, row, unread: text, legs: NO_LEGS });
      return problem(field, 'otherDuty', {
        row: first.row ?? row,
        date: { date },
      });
    }
    days.set(date, {
      date,
      row,
      duty,
      unread: duty ? undefined : text,
      legs: NO_LEGS,
    });
    return duty ? undefined : unread(field)(text);
  }

  function addListed(person: SheetPerson, { row, cells }: SheetRow) {
    if (!cells.date) return [missing('date')];
    const cell = duties.dutyCell(cells) ?? {
      field: 'status',
      text: cells.status ?? '',
    };
    const dates = ranges.get(row) ?? [sheet.dateIn(cells.date)];
    return dates.map(date => addDay(person, row, date, cell));
  }

  function check(line: SheetRow): RowResult {
    const { row, cells, days } = line;
    const rider = sheet.riderIn(cells);
    const isSubheading =
      isProblem(rider) && days && !Object.values(days).some(Boolean);
    if (isSubheading) return accepted(line, 'unchanged', null);
    const person = sheet.personFor(isProblem(rider) ? undefined : rider, cells);
    const problems = days
      ? Object.entries(days).map(([label, text]) =>
          addDay(person, row, sheet.dateIn(label), { field: 'shift', text })
        )
      : addListed(person, line);
    const fault = [rider, ...problems].find(isProblem);
    return fault ? rejected(line, fault) : accepted(line, 'unchanged', null);
  }

  const rows: RowResult[] = [];
  await eachInTurns(sheetRows, line => rows.push(check(line)));
  return { rows, findings: { pastCells } };
}
