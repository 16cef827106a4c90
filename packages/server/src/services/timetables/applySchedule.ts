// Carries out, or only describes, what timetables and closures ask of trips.

import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import type { Caller, Sendable, Tx } from '../context';
import { checkRevisions } from '../trips/reviseTrips';
import { insertTrips } from '../trips/addTrips';
import { reachOfTrips } from '../notifications/reach';
import { reviseTrips } from '../trips/reviseTrips';
import type { TripRevision } from '../trips/reviseTrips';
import { writeRevisions } from '../trips/reviseTrips';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import { tellDrivers } from '../notifications/tripNotices';
import { lockCalendar } from './readTimetables';
import type { Calendar } from './departures';
import { readTimetables, tripsMadeBy } from './readTimetables';
import {
  planSchedules,
  type Schedule,
  type SchedulePlan,
} from './schedulePlan';
import { callOffTrips } from '../trips/cancelTrips';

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
  caller: Caller,
  schedules: readonly Schedule[],
  calendar: Calendar
): Promise<void> {
  // Planned twice, so that only the trips that change are locked against riders.
  const trips = await tripsMadeBy(tx, schedules, calendar);
  const outline = planSchedules(schedules, trips, calendar);
  const locked = await lockTrips(tx, caller, touchedBy(outline));
  const { cancel, revise, restore } = planSchedules(
    schedules,
    locked,
    calendar
  );

  await callOffTrips(tx, caller, cancel, { cancelledByHand: false });
  await reviseTrips(tx, caller, revise);
  await tx.db.update(
    TripEntity,
    { id: Any(tripIdsOf(restore)) },
    { status: 'scheduled' }
  );
  await writeRevisions(tx, caller, restore);
  const added = [
    ...(await insertTrips(tx, caller, outline.create)),
    ...restore.map(({ trip, next }) => ({ ...next, id: trip.id })),
  ];
  await tellDrivers(tx, caller, added, { kind: 'trip_assigned' });
}

/** For after a closure has gone, or the timezone or night shift has changed. */
export async function applyAllTimetables(
  tx: Tx,
  caller: Caller
): Promise<void> {
  const calendar = await lockCalendar(tx, caller);
  await applySchedules(tx, caller, await readTimetables(tx, caller), calendar);
}
