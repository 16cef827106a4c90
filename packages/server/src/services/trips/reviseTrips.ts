// Gives locked trips a new time, shift date, driver or bus, and tells everyone
// whom that touches.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { TripChange } from '@shiftline/shared/contracts/notices';
import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { listNames } from '@shiftline/shared/rules/names';
import { millis } from '@shiftline/shared/rules/time';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { queryRows } from '../../db/sql';
import { byId, idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { retimeTrips } from '../bookings/retimeTrips';
import type { Caller, Tx } from '../context';
import { differences } from '../notifications/differences';
import {
  tellDrivers,
  tellRiders,
  type TripNews,
} from '../notifications/tripNotices';
import { readAdminTrips } from './adminTrips';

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

type TripTerms = Pick<
  TripEntity,
  'departAt' | 'shiftDate' | 'driverId' | 'vehicleId'
>;

export interface TripRevision {
  /** As it is now, under its lock. */
  trip: TripEntity;
  next: TripTerms;
}

/** Reads `revisionRows`, given as `$1`. */
export const NEXT_TERMS = `json_to_recordset($1) AS next(id uuid,
  "departAt" timestamptz, "shiftDate" date, "driverId" uuid, "vehicleId" uuid)`;

export const revisionRows = (revisions: readonly TripRevision[]): string =>
  JSON.stringify(revisions.map(({ trip, next }) => ({ ...next, id: trip.id })));

export const changesAnything = ({ trip, next }: TripRevision): boolean =>
  millis(trip.departAt) !== millis(next.departAt) ||
  trip.shiftDate !== next.shiftDate ||
  trip.driverId !== next.driverId ||
  trip.vehicleId !== next.vehicleId;

interface Clash {
  tripId: string;
  bookingId: string;
  fullName: string;
}

/** Those who booked last, and aren't on board, are the ones left over. */
const SEATLESS = `
  SELECT "tripId", "bookingId", "fullName" FROM (
    SELECT b."tripId", b.id AS "bookingId", rider."fullName", vehicle.capacity,
      row_number() OVER (PARTITION BY b."tripId"
        ORDER BY b.status = 'booked', b."createdAt", b.id) AS seat
    FROM ${NEXT_TERMS}
    JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
    JOIN bookings b ON b."tripId" = next.id AND b.status <> 'cancelled'
    JOIN users rider ON rider.id = b."riderId"
  ) seated WHERE seat > capacity ORDER BY "fullName"`;

const DOUBLE_BOOKED = `
  WITH revised AS (SELECT * FROM ${NEXT_TERMS})
  SELECT b."tripId", b.id AS "bookingId", rider."fullName"
  FROM revised
  JOIN bookings b ON b."tripId" = revised.id
    AND b."shiftDate" <> revised."shiftDate"
  JOIN bookings other ON other."riderId" = b."riderId"
    AND other."shiftDate" = revised."shiftDate"
    AND other.direction = b.direction
  JOIN users rider ON rider.id = b."riderId"
  WHERE b.status IN ('booked', 'attended')
    AND other.status IN ('booked', 'attended')
    AND NOT EXISTS (SELECT FROM revised leaving
      WHERE leaving.id = other."tripId"
        AND leaving."shiftDate" <> other."shiftDate")
  ORDER BY rider."fullName"`;

const CHECKS = [
  {
    code: 'too_few_seats',
    statement: SEATLESS,
    explain: (riders: string, trips: string) =>
      `That bus has too few seats for ${trips}: ${riders} would have none. Move or release riders first`,
  },
  {
    code: 'double_booked',
    statement: DOUBLE_BOOKED,
    explain: (riders: string, trips: string) =>
      `${riders} would have two seats in one direction for the same shift. Move or release them from ${trips} first`,
  },
];

export async function checkRevisions(
  tx: Tx,
  caller: Caller,
  revisions: readonly TripRevision[]
): Promise<void> {
  const values = [revisionRows(revisions)];
  for (const { code, statement, explain } of CHECKS) {
    const riders = await queryRows<Clash>(tx.db, statement, values);
    if (riders.length === 0) continue;
    const names = new Set(riders.map(({ fullName }) => fullName));
    const tripIds = riders.map(({ tripId }) => tripId);
    const trips = await nameTrips(tx, caller, tripIds);
    throw conflict(code, explain(listNames([...names]), trips), { riders });
  }
}

/**
 * The double-booking index is checked row by row. So when a week of trips all
 * move to the next shift date, Friday has to make room before Thursday moves.
 */
function inTurns(revisions: readonly TripRevision[]): TripRevision[][] {
  const byDate = (moving: TripRevision[]) =>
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

/** Tells nobody. Returns what changed for each booking. */
export async function writeRevisions(
  tx: Tx,
  caller: Caller,
  revisions: readonly TripRevision[]
): Promise<Map<string, TripChange[]>> {
  for (const turn of inTurns(revisions)) {
    await queryRows(
      tx.db,
      `UPDATE trips t SET "departAt" = next."departAt",
         "shiftDate" = next."shiftDate", "driverId" = next."driverId",
         "vehicleId" = vehicle.id, capacity = vehicle.capacity,
         "qrVersion" = "qrVersion" + (t."driverId" <> next."driverId")::int,
         "relievedAt" = "relievedAt" || CASE
           WHEN t.status = 'started' AND t."driverId" <> next."driverId"
           THEN jsonb_build_object(t."driverId", $2::text) ELSE '{}' END
       FROM ${NEXT_TERMS}
       JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
       WHERE t.id = next.id`,
      [revisionRows(turn), tx.clock.now().toISOString()]
    ).catch(explainViolation);
  }
  const tripIds = revisions.map(({ trip }) => trip.id);
  return retimeTrips(tx, caller, tripIds);
}
