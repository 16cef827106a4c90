// An admin adds, changes or removes a timetable, or asks what that would do.

import { runMinutesOf } from '@shiftline/shared/rules/stops';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type {
  EditScope,
  TimetableBatch,
  TimetableEdit,
  TimetableFields,
  TimetablePreview,
} from '@shiftline/shared/contracts/admin/timetables';
import { includesDate, localDate } from '@shiftline/shared/rules/time';
import {
  pickTerms,
  termsThatDiffer,
  type Dates,
} from '@shiftline/shared/rules/timetables';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { badRequest, conflict, notFound } from '../../lib/refusal';
import type { Caller, Context, Tx } from '../context';
import { createOnce } from '../idempotency';
import { readRoute } from '../network/readRoutes';
import { lockSetup } from '../organisations/lockSetup';
import { lockCalendar, type Calendar } from '../shifts/calendar';
import { transactional } from '../transactional';
import { holdCrew } from '../trips/crew';
import { changeTimetables } from './applyCalendar';
import {
  addMissingTrips,
  describePlan,
  overlapsOfPlan,
  saveVersions,
} from './applySchedule';
import type { Schedule } from './departures';
import {
  readSchedules,
  readTimetable,
  tripsMadeBy,
  withoutDepartures,
} from './readTimetables';
import { findExceptions, planSchedules } from './schedulePlan';
import { recordEdit, recordTimetable } from './timetableActivity';
import { amend, sharedDates } from './versions';

async function readSchedule(tx: Tx, caller: Caller, id: string) {
  const [schedule] = await readSchedules(tx, caller, [id]);
  if (!schedule || schedule.removed) throw notFound('timetable');
  return schedule;
}

async function newSchedule(
  tx: Tx,
  caller: Caller,
  fields: TimetableFields
): Promise<Schedule> {
  await holdCrew(tx, caller, fields);
  const route = await readRoute(tx, caller, fields.routeId);
  return {
    ...fields,
    id: randomUUID(),
    routeName: route.name,
    direction: route.direction,
    runMin: runMinutesOf(route.stops),
    changes: [],
    dayOffset: 0,
  };
}

/** The dates of the planned changes that an edit overrules. */
function overruledBy(saved: Schedule, dates: Dates, edit: object) {
  return saved.changes
    .filter((change, index) => {
      const planned = termsThatDiffer(
        saved.changes[index - 1] ?? saved,
        change
      );
      return (
        includesDate(dates, change.applyFrom) &&
        termsThatDiffer(change, { ...change, ...edit }).some(term =>
          planned.includes(term)
        )
      );
    })
    .map(({ applyFrom }) => applyFrom);
}

async function editSchedule(
  tx: Tx,
  caller: Caller,
  { now, timezone }: Calendar,
  saved: Schedule,
  input: TimetableFields & EditScope
) {
  await holdCrew(tx, caller, input);
  if (saved.routeId !== input.routeId)
    throw badRequest('invalid.timetableKeepsRoute').at('routeId');
  const today = localDate(now, timezone);
  const dates = sharedDates(
    { fromDate: input.applyFrom ?? today, untilDate: input.applyUntil ?? null },
    { fromDate: today, untilDate: null }
  );
  if (!dates) throw badRequest('invalid.datesOutOfOrder').at('applyUntil');

  const edit = pickTerms(input, input.only);
  const endsBefore = ({ untilDate }: Pick<Dates, 'untilDate'>) =>
    untilDate !== null && untilDate < dates.fromDate;
  const versions = [saved, ...saved.changes, { ...saved, ...edit }];
  if (dates.fromDate > today && versions.every(endsBefore))
    throw badRequest('invalid.timetableEndsBefore').at('applyFrom');
  return {
    dates,
    edited: amend(saved, dates, today, () => edit),
    replaced: overruledBy(saved, dates, edit),
  };
}

/** Throws the refusal that carrying it out would. */
async function planEdit(
  tx: Tx,
  caller: Caller,
  calendar: Calendar,
  [before, after]: [Schedule, Schedule]
) {
  const trips = await tripsMadeBy(tx, [after], calendar);
  const plan = planSchedules([after], trips, calendar);
  const { byHand, tooLate } = findExceptions([before, after], trips, calendar);
  const effect = {
    ...(await describePlan(tx, caller, plan)),
    untouched: byHand.length,
    tooLate: tooLate.map(({ departAt }) => departAt),
  };
  return { plan, effect };
}

async function insertTimetable(
  tx: Tx,
  caller: Caller,
  fields: TimetableFields
) {
  await lockSetup(tx, caller);
  const schedule = await newSchedule(tx, caller, fields);
  const { id } = schedule;
  await tx.db.insert(TimetableEntity, { ...fields, id, orgId: caller.orgId });
  await addMissingTrips(tx, caller, [id], { notifyDriver: true });
  await recordTimetable(tx, caller, 'added', schedule);
  return id;
}

export const addTimetable = transactional(
  async (tx, caller, input: WithIdempotencyKey<TimetableFields>) => {
    const { idempotencyKey, ...fields } = input;
    const id = await createOnce(tx, caller, input, () =>
      insertTimetable(tx, caller, fields)
    );
    return readTimetable(tx, caller, id);
  }
);

export const addTimetables = transactional(
  (tx, caller, batch: TimetableBatch) =>
    createOnce(tx, caller, batch, async () => {
      for (const fields of batch.items)
        await insertTimetable(tx, caller, fields);
      return null;
    })
);

export async function editTimetable(
  ctx: Context,
  caller: Caller,
  id: string,
  { versionRead, ...input }: TimetableEdit
) {
  await changeTimetables(ctx, caller, async (tx, calendar) => {
    const saved = await readSchedule(tx, caller, id);
    const edit = await editSchedule(tx, caller, calendar, saved, input);
    const isNew = !isDeepStrictEqual(saved, edit.edited);
    // An edit replaces every field, so a stale one would undo a colleague's.
    const { version } = await readTimetable(tx, caller, id);
    if (isNew && (versionRead ?? version) !== version)
      throw conflict('timetable_changed');

    const { effect } = await planEdit(tx, caller, calendar, [
      saved,
      edit.edited,
    ]);
    if (isNew) {
      await saveVersions(tx, [edit.edited]);
      await recordEdit(tx, caller, { ...edit, saved, effect });
    }
    // A repeat still mends the trips that the first try had to leave.
    return { work: { timetableIds: [id] } };
  });
  return readTimetable(ctx, caller, id);
}

export async function removeTimetable(
  ctx: Context,
  caller: Caller,
  id: string
) {
  await changeTimetables(ctx, caller, async (tx, calendar) => {
    const saved = await readSchedule(tx, caller, id);
    const { effect } = await planEdit(tx, caller, calendar, [
      saved,
      withoutDepartures(saved),
    ]);
    const madeTrips = await tx.db.existsBy(TripEntity, { timetableId: id });
    await tx.db[madeTrips ? 'softDelete' : 'delete'](TimetableEntity, id);
    await recordTimetable(tx, caller, 'removed', saved, effect);
    return { work: { timetableIds: [id] } };
  });
}

async function schedulesToCompare(
  tx: Tx,
  caller: Caller,
  calendar: Calendar,
  { id, fields, ...scope }: TimetablePreview
): Promise<{ pair: [Schedule, Schedule]; replaced?: string[] }> {
  if (!id) {
    if (!fields) throw badRequest('invalid.nothingToPreview');
    const added = await newSchedule(tx, caller, fields);
    return { pair: [withoutDepartures(added), added] };
  }
  const saved = await readSchedule(tx, caller, id);
  if (!fields) return { pair: [saved, withoutDepartures(saved)] };
  const input = { ...fields, ...scope };
  const edit = await editSchedule(tx, caller, calendar, saved, input);
  return { pair: [saved, edit.edited], replaced: edit.replaced };
}

export const previewTimetable = transactional(
  async (tx, caller, change: TimetablePreview) => {
    const calendar = await lockCalendar(tx, caller);
    const { pair, replaced = [] } = await schedulesToCompare(
      tx,
      caller,
      calendar,
      change
    );
    const { plan, effect } = await planEdit(tx, caller, calendar, pair);
    const overlaps = await overlapsOfPlan(tx, caller, plan);
    return { ...effect, replaced, overlaps };
  }
);
