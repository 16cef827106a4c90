// Saves the roster days that a preview showed, unless they have changed since.

import type {
  PreviewDay,
  PreviewPerson,
} from '@shiftline/shared/contracts/admin/importQuestions';
import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Duty } from '@shiftline/shared/contracts/roster';
import { dutyKey } from '@shiftline/shared/rules/roster';
import { phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { ImportPersonEntity } from '../../db/entities/ImportPerson';
import { ImportRowEntity } from '../../db/entities/ImportRow';
import { groupBy, memoize } from '../../lib/collections';
import type { BulkStep } from '../bulk/runSteps';
import type { Caller, Context, Tx } from '../context';
import { applyRoster, splitRoster } from '../roster/applyRoster';
import type { PlannedDay } from '../roster/planLeg';
import type { RosterInput } from '../roster/planRoster';
import { changingPeople, selectPeople, tallyOf } from './importPeople';
import { gapIn, toPreviewDay } from './previewRoster';
import { problem } from './rowResult';
import { MAX_DAYS_AHEAD } from './sheetRoster';

interface ShownDay extends Required<RosterInput> {
  personId: number;
  /** Below zero, apart from the numbers of rows. */
  item: number;
  before: string | undefined;
  /** From `legsKey`. */
  legs: string;
}

/** What became of a day, where that isn't what the preview showed. */
type Revision = { shown: ShownDay } & (
  { done: PlannedDay } | { fault: RowProblem }
);

const legsKey = (legs: PreviewDay['legs']) =>
  legs.reduce(
    (key, { state, action, fromTripId }) =>
      `${key} ${state} ${action} ${fromTripId}`,
    ''
  );

async function readDaysLeft(
  ctx: Context,
  job: ImportJobEntity,
  done: ReadonlySet<unknown>
) {
  // Few values recur hundreds of thousands of times, so each is held once.
  const once = memoize((text: string) => text);
  const duties = new Map<string, Duty>();
  const left: ShownDay[] = [];
  for await (const { id: personId, userId, days } of changingPeople(ctx, job))
    days.forEach(({ date, duty, before, saves, legs }, index) => {
      const item = -(personId * 2 * MAX_DAYS_AHEAD + index);
      if (!userId || !duty || !saves || done.has(item)) return;
      const known = duties.get(dutyKey(duty)) ?? duty;
      duties.set(dutyKey(duty), known);
      left.push({
        personId,
        item,
        userId,
        date: once(date),
        duty: known,
        before: before && once(dutyKey(before)),
        legs: once(legsKey(legs)),
      });
    });
  return left;
}

async function revise(tx: Tx, job: ImportJobEntity, revisions: Revision[]) {
  if (revisions.length === 0) return;
  const byPerson = groupBy(revisions, ({ shown }) => shown.personId);
  const people = await selectPeople(tx, job, 'all')
    .andWhere({ id: Any([...byPerson.keys()]) })
    .getRawMany<PreviewPerson>();
  const importId = job.id;

  for (const person of people) {
    const faults = new Map<number, RowProblem>();
    const days = person.days.map(day => {
      const revision = byPerson
        .get(person.id)
        ?.find(({ shown }) => shown.date === day.date);
      if (!revision) return day;
      const { date, row } = day;
      const revised =
        'done' in revision
          ? toPreviewDay(day, revision.done)
          : { date, row, unread: revision.fault.cause, legs: [] };
      const fault = 'done' in revision ? gapIn(revised) : revision.fault;
      if (row && fault) faults.set(row, fault);
      return revised;
    });
    await tx.db.update(
      ImportPersonEntity,
      { importId, id: person.id },
      { days, tally: tallyOf({ ...person, days }) }
    );
    for (const [id, fault] of faults)
      await tx.db.update(
        ImportRowEntity,
        { importId, id },
        { outcome: 'error', problem: fault, note: null }
      );
  }
}

/** A day replaces only the duty, and takes only the seats, that its preview showed. */
const isAsShown = ({ duty, before, legs }: PlannedDay, shown?: ShownDay) =>
  [shown?.before, dutyKey(duty)].includes(before && dutyKey(before.duty)) &&
  legs.every(
    ({ action, held }) =>
      !action ||
      !held ||
      Boolean(held.rosterDate) ||
      shown?.legs.includes(held.tripId)
  );

async function saveDays(
  tx: Tx,
  caller: Caller,
  job: ImportJobEntity,
  days: ShownDay[]
) {
  const unsavedOn = memoize((_date: string) => new Map<string, ShownDay>());
  for (const day of days) unsavedOn(day.date).set(day.userId, day);
  const unsaved = ({ date, userId }: RosterInput) =>
    unsavedOn(date).get(userId);
  const saved = await applyRoster(tx, caller, days, {
    sideBySide: true,
    accepts: day => isAsShown(day, unsaved(day)),
  });
  const revisions: Revision[] = [];
  for (const done of saved) {
    const shown = unsaved(done);
    unsavedOn(done.date).delete(done.userId);
    if (shown && shown.legs !== legsKey(toPreviewDay({}, done, () => '').legs))
      revisions.push({ shown, done });
  }
  const fault = problem('date', 'sincePreview', {
    cause: phrase('imports.sincePreview.dayChanged'),
  });
  for (const shown of days.filter(unsaved)) revisions.push({ shown, fault });
  await revise(tx, job, revisions);
}

export async function planRosterSteps(
  ctx: Context,
  caller: Caller,
  job: ImportJobEntity,
  done: ReadonlySet<unknown>
): Promise<BulkStep[]> {
  const steps = await splitRoster(
    ctx,
    caller,
    await readDaysLeft(ctx, job, done)
  );
  return steps.map(({ lane, days }) => ({
    lane,
    items: days.map(({ item }) => item),
    run: tx => saveDays(tx, caller, job, days),
  }));
}

export async function markDaysNotSaved(
  tx: Tx,
  job: ImportJobEntity,
  done: ReadonlySet<unknown>
) {
  const fault = problem('date', 'notSaved');
  const left = await readDaysLeft(tx, job, done);
  await revise(
    tx,
    job,
    left.map(shown => ({ shown, fault }))
  );
}
