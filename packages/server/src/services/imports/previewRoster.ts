// Has the roster's planner say what a sheet's days would do, and stores that
// person by person.

import type {
  Findings,
  PreviewDay,
  PreviewPerson,
} from '@shiftline/shared/contracts/admin/importQuestions';
import { isGap } from '@shiftline/shared/rules/roster';
import { addDays, daysBetween } from '@shiftline/shared/rules/time';
import { phrase } from '@shiftline/shared/words/phrase';
import { eachInTurns } from '../../lib/batches';
import { byId } from '../../lib/collections';
import type { Caller, Tx } from '../context';
import { changesAnything } from '../roster/applyRoster';
import type { PlannedDay } from '../roster/planLeg';
import { planRosterByLine, type RosterInput } from '../roster/planRoster';
import { nameIn } from './findPeople';
import { insertPeople } from './importPeople';
import { addLeftOut } from './leftOut';
import { problem, type RowResult } from './rowResult';
import type { OpenSheet, SheetPerson } from './sheetRoster';

const OUTCOMES = { book: 'new', move: 'changed', release: 'released' } as const;
const MAX_CAUSES_LISTED = 50;

export const toPreviewDay = (
  { row, omission }: Pick<PreviewDay, 'row' | 'omission'>,
  day: PlannedDay,
  instantText = (ms: number) => new Date(ms).toISOString()
): PreviewDay => ({
  date: day.date,
  row,
  omission,
  duty: day.duty,
  before: day.before?.duty,
  saves: changesAnything(day) || undefined,
  legs: day.legs.map(({ direction, state, action, held, ride = held }) => ({
    direction,
    state,
    action: action ?? undefined,
    pickupAt: ride && instantText(ride.pickupAt),
    fromTripId: action || !held?.rosterDate ? held?.tripId : undefined,
  })),
});

export function gapIn({ date, legs }: PreviewDay) {
  for (const { state, direction } of legs)
    if (isGap(state))
      return problem('date', 'gap', {
        cause: phrase(`imports.gaps.${state}`),
        way: phrase(`imports.way.${direction}`),
        date: { date },
      });
  return undefined;
}

/** A list covers the days between its dates too, as long as those are near each other. */
function datesCovered({
  dates,
  job,
  firstDate,
  lastDate,
}: OpenSheet): string[] {
  const listed = [...dates]
    .filter(date => date >= firstDate && date <= lastDate)
    .sort();
  if (job.layout === 'grid') return listed;
  return listed.flatMap((date, index) => {
    const gap = daysBetween(date, listed[index + 1] ?? date);
    return Array.from({ length: gap > 1 && gap < 7 ? gap : 1 }, (_, days) =>
      addDays(date, days)
    );
  });
}

/** Each near match stands alone, to be answered. Unknown codes are asked about apart. */
function causesOf(rows: RowResult[]): Findings['causes'] {
  const causes = new Map<string, Findings['causes'][number]>();
  const askedApart = problem('shift', 'unknownCode', { code: '' }).cause;
  for (const { row, cells, problem: fault } of rows) {
    if (!fault || fault.cause === askedApart) continue;
    const { cause, meant } = fault;
    const typed = nameIn(cells) ?? cells.email ?? cells.staffNumber ?? '';
    const key = meant ? typed + meant.id : cause;
    const group = causes.get(key) ?? { ...fault, typed, row, rows: 0 };
    causes.set(key, { ...group, rows: group.rows + 1 });
  }
  return [...causes.values()]
    .sort((a, b) => Number(Boolean(a.meant)) - Number(Boolean(b.meant)))
    .slice(0, MAX_CAUSES_LISTED);
}

/** Also gives each of `rows` the outcome and any gap of its days. */
export async function previewRoster(
  tx: Tx,
  caller: Caller,
  sheet: OpenSheet,
  rows: RowResult[]
): Promise<Partial<Findings>> {
  const { job, people, directory } = sheet;
  const dates = datesCovered(sheet);
  const findings = {
    dates,
    people: people.size,
    causes:
      job.layout === 'table'
        ? causesOf(rows).filter(({ meant }) => meant)
        : causesOf(rows),
    leftOut: await addLeftOut(tx, caller, sheet, dates),
  };

  const routes = byId(directory.routes);
  const unsaved = new Map<string, SheetPerson & { id: number }>();
  const inputs: RosterInput[] = [];
  await eachInTurns(people.values(), person => {
    const { rider, days } = person;
    if (days.size === 0 && (rider || job.layout === 'table')) return;
    const id = unsaved.size + 1;
    unsaved.set(rider?.id ?? `${id}`, { id, ...person });
    for (const { date, duty } of days.values())
      if (rider && duty) inputs.push({ userId: rider.id, date, duty });
  });

  /** Lets go of their days, so that a large roster is never held whole. */
  function take(key: string): PreviewPerson[] {
    const person = unsaved.get(key);
    if (!person) return [];
    const { id, rider, cells } = person;
    const days = [...person.days.values()].sort((a, b) =>
      a.date < b.date ? -1 : 1
    );
    person.days.clear();
    unsaved.delete(key);
    return [
      {
        id,
        userId: rider?.id ?? null,
        fullName: rider?.fullName ?? nameIn(cells) ?? cells.email ?? '',
        staffNumber: (rider ?? cells).staffNumber ?? null,
        routeName: routes.get(rider?.routeId ?? '')?.name ?? null,
        days,
      },
    ];
  }

  const rowsByNumber = new Map(
    inputs.length > 0 ? rows.map(line => [line.row, line]) : []
  );
  for await (const line of planRosterByLine(tx, caller, inputs)) {
    const userIds = new Set<string>();
    await eachInTurns(line, planned => {
      const days = unsaved.get(planned.userId)?.days;
      const day = toPreviewDay(
        days?.get(planned.date) ?? {},
        planned,
        sheet.instantText
      );
      days?.set(day.date, day);
      userIds.add(planned.userId);

      const row = rowsByNumber.get(day.row ?? 0);
      if (!row || row.problem || job.layout === 'table') return;
      row.problem = gapIn(day) ?? null;
      const action = day.legs.find(leg => leg.action)?.action;
      if (row.problem) row.outcome = 'error';
      else if (day.saves && row.outcome === 'unchanged')
        row.outcome = action ? OUTCOMES[action] : 'changed';
    });
    await insertPeople(tx, job, [...userIds].flatMap(take));
  }
  await insertPeople(tx, job, [...unsaved.keys()].flatMap(take));
  return findings;
}
