// Carries out, or only describes, what timetables and closures ask of trips.

import type { ScheduleEffect } from '@shiftline/shared/contracts/admin/timetables';
import { isDriverNews } from '@shiftline/shared/rules/trips';
import { Any, Raw } from 'typeorm';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { groupBy, idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import type { Sendable, Tenant, Tx } from '../context';
import { horizonOf, lockCalendar } from '../shifts/calendar';
import { insertTrips, type TripDraft } from '../trips/addTrips';
import { callOffTrips } from '../trips/cancelTrips';
import { reviewOfTrips, type TripFate } from '../trips/reviewTrips';
import {
  checkRevisions,
  reviseTrips,
  termsChanged,
  writeRevisions,
  type TripRevision,
} from '../trips/reviseTrips';
import { selectOverlaps } from '../trips/writeTrips.sql';
import type { Schedule } from './departures';
import { readSchedules, tripsMadeBy } from './readTimetables';
import { planSchedules, type SchedulePlan } from './schedulePlan';
import { pickVersions } from './versions';

export type Effect = Sendable<ScheduleEffect>;

const tripIdsOf = (revisions: readonly TripRevision[]) =>
  revisions.map(({ trip }) => trip.id);

function fateOf({ trip, next }: TripRevision, now: Date): TripFate {
  const changed = termsChanged(trip, next);
  return {
    id: trip.id,
    departAt: next.departAt,
    outcome: changed.includes('departAt') ? 'moved' : 'kept',
    told: changed.some(term =>
      term === 'driverId' ? isDriverNews(next, now) : term !== 'shiftDate'
    ),
  };
}

/** Throws the refusal that carrying it out would. */
export async function describePlan(
  tx: Tx,
  tenant: Tenant,
  { create, restore, revise, cancel }: SchedulePlan
): Promise<Effect> {
  await checkRevisions(tx, tenant, revise);
  const added = [...create, ...restore.map(({ next }) => next)];
  const fates = [
    ...revise.map(revision => fateOf(revision, tx.clock.now())),
    ...cancel.map(trip => ({ ...trip, outcome: 'lost' as const, told: true })),
  ];
  return {
    ...(await reviewOfTrips(tx, tenant, fates, added)),
    added: added.length,
    changed: revise.length,
    cancelled: cancel.length,
    untouched: 0,
    shared: 0,
    tooLate: [],
    replaced: [],
    overlaps: [],
  };
}

/** The other trips that would need the same driver or bus at the same time. */
export async function overlapsOfPlan(
  tx: Tx,
  { orgId }: Tenant,
  { create, restore, revise, cancel }: SchedulePlan
): Promise<Effect['overlaps']> {
  const revised = [...restore, ...revise];
  const drafts: TripDraft[] = [
    ...create,
    ...revised.map(({ trip, next }) => ({ ...next, routeId: trip.routeId })),
  ];
  const byCrew = groupBy(
    drafts,
    one => one.routeId + one.driverId + one.vehicleId
  );

  const overlaps = new Map<string, Effect['overlaps'][number]>();
  for (const [crew, ...more] of byCrew.values()) {
    if (!crew) continue;
    const found = await selectOverlaps(tx.db, {
      ...crew,
      orgId,
      departures: [crew, ...more].map(({ departAt }) => departAt),
      exceptTripIds: [...tripIdsOf(revised), ...idsOf(cancel)],
    });
    for (const overlap of found) overlaps.set(overlap.tripId, overlap);
  }
  return [...overlaps.values()].sort((a, b) => +a.departAt - +b.departAt);
}

/** The trips that it changes have to be locked. */
export async function carryOutPlan(
  tx: Tx,
  tenant: Tenant,
  { cancel, revise, restore }: Omit<SchedulePlan, 'create'>
): Promise<void> {
  await callOffTrips(tx, tenant, cancel, { cancelledByHand: false });
  await reviseTrips(tx, tenant, revise);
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

const MAX_CHANGES = 60;

export async function saveVersions(tx: Tx, schedules: readonly Schedule[]) {
  for (const schedule of schedules) {
    if (schedule.changes.length > MAX_CHANGES)
      throw conflict('too_many_changes', { limit: MAX_CHANGES });
    await tx.db.update(TimetableEntity, schedule.id, pickVersions(schedule));
  }
}

/** Makes these timetables' trips up to the horizon, and their due changes the present. */
export async function addMissingTrips(
  tx: Tx,
  tenant: Tenant,
  timetableIds: string[],
  options: { notifyDriver: boolean }
): Promise<void> {
  const calendar = await lockCalendar(tx, tenant);
  const schedules = await readSchedules(tx, tenant, timetableIds);
  const trips = await tripsMadeBy(tx, schedules, calendar);
  const { create } = planSchedules(schedules, trips, calendar);
  await insertTrips(tx, tenant, create, options);

  const where = { id: Any(timetableIds) };
  await tx.db.update(TimetableEntity, where, {
    madeUntil: horizonOf(calendar),
  });
  const changing = idsOf(
    await tx.db.findBy(TimetableEntity, {
      ...where,
      changes: Raw(changes => `${changes} <> '[]'`),
    })
  );
  await saveVersions(
    tx,
    schedules.filter(({ id }) => changing.includes(id))
  );
}
