// Carries out, or only describes, what timetables and closures ask of trips.

import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Caller, Sendable, Tenant, Tx } from '../context';
import { reachOfTrips } from '../notifications/reach';
import { insertTrips } from '../trips/addTrips';
import { callOffTrips } from '../trips/cancelTrips';
import {
  checkRevisions,
  reviseTrips,
  writeRevisions,
  type TripRevision,
} from '../trips/reviseTrips';
import type { Calendar } from './departures';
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
  return {
    added: plan.create.length + plan.restore.length,
    changed: plan.revise.length,
    cancelled: plan.cancel.length,
    untouched: plan.untouched.length,
    riders: await reachOfTrips(tx, caller, touchedBy(plan)),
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
  const { cancel, revise, restore } = planSchedules(
    schedules,
    locked,
    calendar
  );

  await callOffTrips(tx, tenant, cancel, { cancelledByHand: false });
  await reviseTrips(tx, tenant, revise);
  await insertTrips(tx, tenant, outline.create);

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

export async function applyAllTimetables(tx: Tx, tenant: Tenant) {
  const calendar = await lockCalendar(tx, tenant);
  await applySchedules(tx, tenant, await readTimetables(tx, tenant), calendar);
}
