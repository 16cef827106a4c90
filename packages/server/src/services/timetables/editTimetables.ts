// An admin adds, changes or removes a timetable, or asks what that would do.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type {
  Timetable,
  TimetableBatch,
  TimetableEdit,
  TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { routePhrase } from '@shiftline/shared/rules/names';
import { addDays, DAY_MIN, minuteOfDay } from '@shiftline/shared/rules/time';
import { Any, MoreThan } from 'typeorm';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { badRequest, conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { lockTrips } from '../bookings/lockTrips';
import type { Caller, Tenant, Tx } from '../context';
import { createOnce } from '../idempotency';
import { transactional } from '../transactional';
import { holdCrew } from '../trips/crew';
import { selectOverlaps } from '../trips/writeTrips.sql';
import { applySchedules, describePlan } from './applySchedule';
import { horizonOf, type Calendar } from './departures';
import { lockCalendar, readTimetable, tripsMadeBy } from './readTimetables';
import { planSchedules, type Schedule } from './schedulePlan';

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
    if (!saved) throw badRequest('invalid.nothingToPreview');
    return { ...withoutDepartures(saved), carriedDays: 0 };
  }
  const { route } = await holdCrew(tx, caller, fields);
  if (saved && saved.routeId !== route.id)
    throw badRequest('invalid.timetableKeepsRoute').at('routeId');
  return {
    ...fields,
    id: id ?? randomUUID(),
    direction: route.direction,
    carriedDays: saved ? daysCarried(saved.departTime, fields.departTime) : 0,
  };
}

const recordTimetable = (
  tx: Tx,
  caller: Caller,
  action: 'added' | 'changed' | 'removed',
  { id, routeName, direction, departTime, driverName, plate }: Timetable
) =>
  recordActivity(tx, caller, `timetable.${action}`, id, {
    route: routePhrase({ name: routeName, direction }),
    time: departTime,
    driver: driverName,
    plate,
  });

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

async function insertTimetable(
  tx: Tx,
  caller: Caller,
  fields: TimetableFields
) {
  const calendar = await lockCalendar(tx, caller);
  const added = await writeTimetable(tx, caller, calendar, { fields });
  await recordTimetable(tx, caller, 'added', added);
  return added.id;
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

export const editTimetable = transactional(
  async (tx, caller, id: string, { versionRead, ...fields }: TimetableEdit) => {
    const calendar = await lockCalendar(tx, caller);
    const saved = await readTimetable(tx, caller, id);
    if (isDeepStrictEqual(saved, { ...saved, ...fields })) return saved;
    // An edit replaces every field, so a stale one would undo a colleague's.
    if (versionRead !== undefined && versionRead !== saved.version)
      throw conflict('timetable_changed');

    const edited = await writeTimetable(tx, caller, calendar, { id, fields });
    await recordTimetable(tx, caller, 'changed', edited);
    return edited;
  }
);

export const removeTimetable = transactional(async (tx, caller, id: string) => {
  const calendar = await lockCalendar(tx, caller);
  const timetable = await readTimetable(tx, caller, id);
  await applySchedules(tx, caller, [withoutDepartures(timetable)], calendar);
  // Its trips that were edited by hand still run, as if added by hand.
  await tx.db.update(
    TripEntity,
    {
      timetableId: id,
      status: 'scheduled',
      departAt: MoreThan(calendar.now),
    },
    { timetableId: null }
  );
  const madeTrips = await tx.db.existsBy(TripEntity, { timetableId: id });
  await tx.db[madeTrips ? 'softDelete' : 'delete'](TimetableEntity, id);
  await recordTimetable(tx, caller, 'removed', timetable);
});

export const previewTimetable = transactional(
  async (tx, caller, change: TimetableChange) => {
    const calendar = await lockCalendar(tx, caller);
    const schedule = await scheduleAfter(tx, caller, change);
    const made = await tripsMadeBy(tx, [schedule], calendar);
    const trips = made.map(trip => asCarried(trip, schedule.carriedDays));
    const plan = planSchedules([schedule], trips, calendar);
    const revised = [...plan.restore, ...plan.revise].map(({ next }) => next);
    const overlaps = await selectOverlaps(tx.db, {
      ...schedule,
      orgId: caller.orgId,
      departures: [...plan.create, ...revised].map(({ departAt }) => departAt),
      exceptTripIds: idsOf(trips),
    });
    return describePlan(tx, caller, plan, overlaps);
  }
);

const SAME_BUS_WITHIN_MIN = 6 * 60;

/**
 * A 23:50 that becomes 00:10 is the same bus twenty minutes later, not most of a
 * day earlier, so its trips go over to the next date: 1 then, -1 back, else 0.
 */
function daysCarried(from: string, to: string): number {
  const gap = minuteOfDay(to) - minuteOfDay(from);
  return DAY_MIN - Math.abs(gap) <= SAME_BUS_WITHIN_MIN ? -Math.sign(gap) : 0;
}

/** The trip as `carryTrips` would leave it. */
const asCarried = (trip: TripEntity, days: number): TripEntity => ({
  ...trip,
  timetableDate: trip.timetableDate && addDays(trip.timetableDate, days),
});

async function carryTrips(
  tx: Tx,
  tenant: Tenant,
  timetableId: string,
  days: number
): Promise<void> {
  if (days === 0) return;
  const ids = idsOf(await tx.db.findBy(TripEntity, { timetableId }));
  await lockTrips(tx, tenant, ids);
  // One trip a date is checked row by row, so they leave the timetable meanwhile.
  await tx.db.update(
    TripEntity,
    { id: Any(ids) },
    { timetableId: null, timetableDate: () => `"timetableDate" + ${days}` }
  );
  await tx.db.update(TripEntity, { id: Any(ids) }, { timetableId });
}
