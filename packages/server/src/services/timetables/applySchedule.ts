// Carries out, or only describes, what timetables and closures ask of trips.

import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { isDriverNews } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Caller, Sendable, Tenant, Tx } from '../context';
import { reachOfTrips } from '../notifications/reach';
import { insertTrips } from '../trips/addTrips';
import { callOffTrips } from '../trips/cancelTrips';
import {
  changesAnything,
  checkRevisions,
  reviseTrips,
  writeRevisions,
  type TripRevision,
} from '../trips/reviseTrips';
import { horizonOf, type Calendar } from './departures';
import { lockCalendar, readTimetables, tripsMadeBy } from './readTimetables';
import {
  planSchedules,
  type Schedule,
  type SchedulePlan,
} from './schedulePlan';

const tripIdsOf = (revisions: readonly TripRevision[]) =>
  revisions.map(({ trip }) => trip.id);

const touchedBy = ({ restore, revise, cancel }: SchedulePlan) => [
  ...tripIdsOf([...restore, ...revise]),
  ...idsOf(cancel),
];

/** Throws the refusal that carrying it out would. */
export async function describePlan(
  tx: Tx,
  caller: Caller,
  plan: SchedulePlan,
  overlaps: Sendable<ScheduleEffect>['overlaps'] = []
): Promise<Sendable<ScheduleEffect>> {
  await checkRevisions(tx, caller, plan.revise);
  const revise = plan.revise.filter(
    ({ trip, next }) =>
      isDriverNews(next, tx.clock.now()) ||
      changesAnything({ trip, next: { ...next, driverId: trip.driverId } })
  );
  return {
    added: plan.create.length + plan.restore.length,
    changed: plan.revise.length,
    cancelled: plan.cancel.length,
    untouched: plan.untouched.length,
    riders: await reachOfTrips(tx, caller, touchedBy({ ...plan, revise })),
    overlaps,
  };
}

/** Brings these timetables' future trips in line with them. */
export async function applySchedules(
  tx: Tx,
  tenant: Tenant,
  schedules: readonly Schedule[],
  calendar: Calendar
): Promise<void> {
  // Planned twice, so that only the trips that change are locked against riders.
  const trips = await tripsMadeBy(tx, schedules, calendar);
  const outline = planSchedules(schedules, trips, calendar);
  const locked = await lockTrips(tx, tenant, touchedBy(outline));
  const plan = planSchedules(schedules, locked, calendar);
  await carryOutPlan(tx, tenant, { ...plan, create: outline.create });
}

/** The trips that it changes have to be locked. */
export async function carryOutPlan(
  tx: Tx,
  tenant: Tenant,
  { cancel, revise, create, restore }: SchedulePlan
): Promise<void> {
  await callOffTrips(tx, tenant, cancel, { cancelledByHand: false });
  await reviseTrips(tx, tenant, revise);
  if (create.length > 0) await insertTrips(tx, tenant, create);
  if (restore.length === 0) return;

  await tx.db.update(
    TripEntity,
    { id: Any(tripIdsOf(restore)) },
    { status: 'scheduled' }
  );
  await writeRevisions(tx, tenant, restore);
  tx.record(
    tenant,
    'tripsAdded',
    restore.map(({ trip, next }) => ({
      ...next,
      id: trip.id,
      notifyDriver: true,
    }))
  );
}

/** Makes these timetables' trips up to the horizon. */
export async function addMissingTrips(
  tx: Tx,
  tenant: Tenant,
  timetableIds: string[],
  options: { notifyDriver: boolean }
): Promise<void> {
  const calendar = await lockCalendar(tx, tenant);
  const timetables = await readTimetables(tx, tenant, timetableIds);
  const trips = await tripsMadeBy(tx, timetables, calendar);
  const { create } = planSchedules(timetables, trips, calendar);
  await insertTrips(tx, tenant, create, options);
  await tx.db.update(
    TimetableEntity,
    { id: Any(timetableIds) },
    { madeUntil: horizonOf(calendar) }
  );
}
