// An admin adds, changes or removes a timetable, or asks what that would do.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import type {
  Timetable,
  TimetableEdit,
  TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { nameRoute } from '@shiftline/shared/rules/names';
import { TimetableEntity } from '../../db/entities/Timetable';
import { recordActivity, type ActivityEntry } from '../activity/recordActivity';
import { lookForRepeat } from '../idempotency';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { holdCrew } from '../trips/crew';
import { findOverlaps } from '../trips/overlaps';
import { idsOf } from '../../lib/collections';
import { conflict, invalid } from '../../lib/refusal';
import { asCarried, carryTrips, daysCarried } from './acrossMidnight';
import { lockCalendar } from './readTimetables';
import { horizonOf, type Calendar } from './departures';
import { readTimetable, tripsMadeBy } from './readTimetables';
import { planSchedules, type Schedule } from './schedulePlan';
import { applySchedules, describePlan } from './applySchedule';

interface TimetableChange {
  /** Left out for a new timetable. */
  id?: string;
  /** Left out to remove it. */
  fields?: TimetableFields;
}

const withoutDepartures = (timetable: Timetable): Schedule => ({
  ...timetable,
  weekdays: [],
});

async function scheduleAfter(
  tx: Tx,
  caller: Caller,
  { id, fields }: TimetableChange
): Promise<Schedule & { carriedDays: number }> {
  const saved = id ? await readTimetable(tx, caller, id) : undefined;
  if (!fields) {
    if (!saved) throw invalid('Give a timetable’s id, its fields or both');
    return { ...withoutDepartures(saved), carriedDays: 0 };
  }
  const { route } = await holdCrew(tx, caller, fields);
  if (saved && saved.routeId !== route.id)
    throw invalid(
      'A timetable keeps its route. Add another for that one',
      'routeId'
    );
  return {
    ...fields,
    id: id ?? randomUUID(),
    direction: route.direction,
    carriedDays: saved ? daysCarried(saved.departTime, fields.departTime) : 0,
  };
}

function activityOf(
  verb: string,
  { id, routeName, direction, departTime, driverName, plate }: Timetable
): ActivityEntry {
  const route = nameRoute({ name: routeName, direction });
  return {
    subject: 'timetable',
    subjectId: id,
    summary: `${verb} the timetable of ${route} at ${departTime} (${driverName}, ${plate})`,
  };
}

async function writeTimetable(
  tx: Tx,
  caller: Caller,
  calendar: Calendar,
  change: TimetableChange & { fields: TimetableFields }
): Promise<Timetable> {
  const schedule = await scheduleAfter(tx, caller, change);
  await tx.db.upsert(
    TimetableEntity,
    {
      ...change.fields,
      id: schedule.id,
      orgId: caller.orgId,
      madeUntil: horizonOf(calendar),
    },
    ['id']
  );
  await carryTrips(tx, caller, schedule.id, schedule.carriedDays);
  await applySchedules(tx, caller, [schedule], calendar);
  return readTimetable(tx, caller, schedule.id);
}

export const addTimetable = (
  ctx: Context,
  caller: Caller,
  input: Repeatable<TimetableFields>
) =>
  inTransaction(ctx, async tx => {
    const { idempotencyKey, ...fields } = input;
    const { activityId, earlier } = await lookForRepeat(tx, caller, input);
    if (earlier?.subjectId) return readTimetable(tx, caller, earlier.subjectId);

    const calendar = await lockCalendar(tx, caller);
    const added = await writeTimetable(tx, caller, calendar, { fields });
    await recordActivity(tx, caller, {
      ...activityOf('Added', added),
      id: activityId,
    });
    return added;
  });

export const editTimetable = (
  ctx: Context,
  caller: Caller,
  id: string,
  { versionRead, ...fields }: TimetableEdit
) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, caller);
    const saved = await readTimetable(tx, caller, id);
    if (isDeepStrictEqual(saved, { ...saved, ...fields })) return saved;
    // An edit replaces every field, so a stale one would undo a colleague's.
    if (versionRead !== undefined && versionRead !== saved.version)
      throw conflict(
        'timetable_changed',
        'Someone has just changed this timetable. Review your changes again'
      );

    const edited = await writeTimetable(tx, caller, calendar, { id, fields });
    await recordActivity(tx, caller, activityOf('Changed', edited));
    return edited;
  });

export const removeTimetable = (ctx: Context, caller: Caller, id: string) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, caller);
    const timetable = await readTimetable(tx, caller, id);
    await applySchedules(tx, caller, [withoutDepartures(timetable)], calendar);
    await tx.db.delete(TimetableEntity, id);
    await recordActivity(tx, caller, activityOf('Removed', timetable));
  });

export const previewTimetable = (
  ctx: Context,
  caller: Caller,
  change: TimetableChange
) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, caller);
    const schedule = await scheduleAfter(tx, caller, change);
    const made = await tripsMadeBy(tx, [schedule], calendar);
    const trips = made.map(trip => asCarried(trip, schedule.carriedDays));
    const plan = planSchedules([schedule], trips, calendar);
    const revised = [...plan.restore, ...plan.revise].map(({ next }) => next);
    const overlaps = await findOverlaps(tx, caller, {
      ...schedule,
      departures: [...plan.create, ...revised].map(({ departAt }) => departAt),
      exceptTripIds: idsOf(trips),
    });
    return describePlan(tx, caller, plan, overlaps);
  });
