// Gives locked trips a new time, shift date, driver or bus, and tells everyone
// whom that touches.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { TripChange } from '@shiftline/shared/contracts/notices';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { millis } from '@shiftline/shared/rules/time';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { violates } from '../../db/errors';
import { queryRows } from '../../db/sql';
import type { Caller, Tx } from '../context';
import { conflict } from '../refusal';
import { retimeTrips } from '../seats/retimeTrips';
import { tellDrivers, tellRiders, type TripNews } from '../seats/tellOfTrips';
import { readAdminTrips } from './adminTrips';
import {
  checkRevisions,
  NEXT_TERMS,
  revisionRows,
  type Revision,
} from './revisionChecks';

export const changesAnything = ({ trip, next }: Revision): boolean =>
  millis(trip.departAt) !== millis(next.departAt) ||
  trip.shiftDate !== next.shiftDate ||
  trip.driverId !== next.driverId ||
  trip.vehicleId !== next.vehicleId;

/**
 * The double-booking index is checked row by row. So when a week of trips all
 * move to the next shift date, Friday has to make room before Thursday moves.
 */
function inTurns(revisions: readonly Revision[]): Revision[][] {
  const byDate = (moving: Revision[]) =>
    [...new Set(moving.map(({ next }) => next.shiftDate))]
      .sort()
      .map(date => moving.filter(({ next }) => next.shiftDate === date));
  const where = (test: (from: string, to: string) => boolean) =>
    revisions.filter(({ trip, next }) => test(trip.shiftDate, next.shiftDate));
  return [
    where((from, to) => to === from),
    ...byDate(where((from, to) => to < from)),
    ...byDate(where((from, to) => to > from)).reverse(),
  ];
}

function explainViolation(error: unknown): never {
  if (violates(error, 'trips_one_running'))
    throw conflict('driver_busy', 'That driver is running another trip');
  if (violates(error, 'bookings_one_per_direction'))
    throw conflict(
      'double_booked',
      'A rider has just booked another seat for that shift. Try again to see who'
    );
  throw error;
}

/** Writes the terms and tells nobody. Returns what changed for each booking. */
export async function writeRevisions(
  tx: Tx,
  caller: Caller,
  revisions: readonly Revision[]
): Promise<Map<string, TripChange[]>> {
  for (const turn of inTurns(revisions)) {
    await queryRows(
      tx.db,
      `UPDATE trips t SET "departAt" = next."departAt",
         "shiftDate" = next."shiftDate", "driverId" = next."driverId",
         "vehicleId" = vehicle.id, capacity = vehicle.capacity,
         "qrVersion" = "qrVersion" + (t."driverId" <> next."driverId")::int
       FROM ${NEXT_TERMS}
       JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
       WHERE t.id = next.id`,
      [revisionRows(turn)]
    ).catch(explainViolation);
  }
  const tripIds = revisions.map(({ trip }) => trip.id);
  return retimeTrips(tx, caller, tripIds);
}

export const differences = (
  values: Partial<Record<TripChange['field'], [string, string]>>
): TripChange[] =>
  Object.entries(values)
    .filter(([, [from, to]]) => from !== to)
    .map(([field, [from, to]]) => ({ field, from, to }) as TripChange);

export interface RevisedTrip {
  before: AdminTrip;
  after: AdminTrip;
}

async function tellOfRevised(
  tx: Tx,
  caller: Caller,
  revised: RevisedTrip[],
  seatChanges: Map<string, TripChange[]>
) {
  const tripChanges = new Map<string, TripChange[]>();
  const keptDriver: AdminTrip[] = [];
  const newDriver: AdminTrip[] = [];
  for (const { before, after } of revised) {
    const changes = differences({
      departAt: [before.departAt, after.departAt],
      driver: [before.driverName, after.driverName],
      vehicle: [before.plate, after.plate],
    });
    if (changes.length > 0) tripChanges.set(after.id, changes);
    if (before.driverId !== after.driverId) newDriver.push(after);
    else if (changes.length > 0) keptDriver.push(after);
  }
  const news: TripNews = {
    kind: 'trip_changed',
    changes: ({ tripId, bookingId }) => [
      ...(seatChanges.get(bookingId ?? '') ?? []),
      ...(tripChanges.get(tripId) ?? []),
    ],
  };
  const seats = await tx.db.find(BookingEntity, {
    select: { id: true },
    where: {
      tripId: Any([...tripChanges.keys()]),
      status: In(ACTIVE_STATUSES),
    },
  });
  await tellRiders(
    tx,
    caller,
    seats.map(({ id }) => id),
    news
  );
  await tellDrivers(tx, caller, keptDriver, news);
  await tellDrivers(tx, caller, newDriver, { kind: 'trip_assigned' });
}

export async function reviseTrips(
  tx: Tx,
  caller: Caller,
  revisions: readonly Revision[]
): Promise<RevisedTrip[]> {
  if (revisions.length === 0) return [];
  await checkRevisions(tx, caller, revisions);
  const ids = revisions.map(({ trip }) => trip.id);
  const earlier = await readAdminTrips(tx, caller, ids);

  // Told first, so that the notice names the time and bus they know.
  const relieved = revisions
    .filter(({ trip, next }) => trip.driverId !== next.driverId)
    .map(({ trip }) => trip);
  await tellDrivers(tx, caller, relieved, {
    kind: 'trip_cancelled',
    tripRuns: true,
  });

  const seatChanges = await writeRevisions(tx, caller, revisions);
  const later = await readAdminTrips(tx, caller, ids);
  const laterById = new Map(later.map(trip => [trip.id, trip]));
  const revised = earlier.map(before => ({
    before,
    after: laterById.get(before.id) ?? before,
  }));
  await tellOfRevised(tx, caller, revised, seatChanges);
  return revised;
}
