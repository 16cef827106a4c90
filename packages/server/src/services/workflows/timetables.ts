// An admin adds, changes or removes a timetable, or asks what that would do.

import { randomUUID } from 'node:crypto';
import type {
  Timetable,
  TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { nameRoute } from '@shiftline/shared/rules/names';
import { TimetableEntity } from '../../db/entities/Timetable';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { holdCrew } from '../dispatch/crew';
import { findOverlaps } from '../dispatch/overlaps';
import { idsOf } from '../records';
import { invalid } from '../refusal';
import {
  asCarried,
  carryTrips,
  daysCarried,
} from '../timetables/acrossMidnight';
import { lockCalendar } from '../timetables/calendar';
import { horizonOf } from '../timetables/departures';
import { readTimetable, tripsMadeBy } from '../timetables/readTimetables';
import { planSchedules, type Schedule } from '../timetables/schedulePlan';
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

function recordTimetable(
  tx: Tx,
  caller: Caller,
  verb: string,
  { id, routeName, direction, departTime, driverName, plate }: Timetable
) {
  const route = nameRoute({ name: routeName, direction });
  return recordActivity(tx, caller, {
    subject: 'timetable',
    subjectId: id,
    summary: `${verb} the timetable of ${route} at ${departTime} (${driverName}, ${plate})`,
  });
}

export const saveTimetable = (
  ctx: Context,
  caller: Caller,
  fields: TimetableFields,
  id?: string
) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, caller);
    const schedule = await scheduleAfter(tx, caller, { id, fields });
    await tx.db.upsert(
      TimetableEntity,
      {
        ...fields,
        id: schedule.id,
        orgId: caller.orgId,
        madeUntil: horizonOf(calendar),
      },
      ['id']
    );
    await carryTrips(tx, caller, schedule.id, schedule.carriedDays);
    await applySchedules(tx, caller, [schedule], calendar);

    const timetable = await readTimetable(tx, caller, schedule.id);
    await recordTimetable(tx, caller, id ? 'Changed' : 'Added', timetable);
    return timetable;
  });

export const removeTimetable = (ctx: Context, caller: Caller, id: string) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, caller);
    const timetable = await readTimetable(tx, caller, id);
    await applySchedules(tx, caller, [withoutDepartures(timetable)], calendar);
    await tx.db.delete(TimetableEntity, id);
    await recordTimetable(tx, caller, 'Removed', timetable);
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
