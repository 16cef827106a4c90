// Gives locked trips a new time, shift date, driver or bus, and tells everyone
// whom that touches.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { TripChange } from '@shiftline/shared/contracts/notices';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import type { Caller, Tx } from '../context';
import { byId, idsOf } from '../records';
import { differences } from '../seats/differences';
import { tellDrivers, tellRiders, type TripNews } from '../seats/tellOfTrips';
import { readAdminTrips } from './adminTrips';
import { checkRevisions } from './checkRevisions';
import type { TripRevision } from './revisions';
import { writeRevisions } from './writeRevisions';

interface RevisedTrip {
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
  await tellRiders(tx, caller, idsOf(seats), news);
  await tellDrivers(tx, caller, keptDriver, news);
  await tellDrivers(tx, caller, newDriver, { kind: 'trip_assigned' });
}

export async function reviseTrips(
  tx: Tx,
  caller: Caller,
  revisions: readonly TripRevision[]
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
  const later = byId(await readAdminTrips(tx, caller, ids));
  const revised = earlier.map(before => ({
    before,
    after: later.get(before.id) ?? before,
  }));
  await tellOfRevised(tx, caller, revised, seatChanges);
  return revised;
}
