// All about one trip: its passengers, and its planned and actual stop times.

import type {
  AdminPassenger,
  StopTime,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { TripStopTimeEntity } from '../../db/entities/TripStopTime';
import { queryRows } from '../../db/sql';
import type { Caller, Context, Sendable } from '../context';
import { stopTimesOf } from '../tracking/stopTimes';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { readAdminTrip } from './adminTrips';

/** A rider who cancelled and booked again is listed once, with the seat. */
const readPassengers = ({ db }: Context, tripId: string) =>
  queryRows<Sendable<AdminPassenger>>(
    db,
    `SELECT * FROM (
       SELECT DISTINCT ON (b."riderId") b.id AS "bookingId", b."riderId",
         rider."fullName", rider.email, rider."noMailbox", b.status, b.source,
         b."stopId", b."stopName", b."pickupAt", b."dropOffStopId",
         b."destinationName", b."checkedInAt", b."checkInMethod"
       FROM bookings b JOIN users rider ON rider.id = b."riderId"
       WHERE b."tripId" = $1
       ORDER BY b."riderId", b.status = 'cancelled', b."createdAt" DESC
     ) passenger ORDER BY status = 'cancelled', "pickupAt", "fullName"`,
    [tripId]
  );

/** A finished trip keeps the stops that it had. An open one has the route's. */
async function readVisits(ctx: Context, caller: Caller, tripId: string) {
  const kept = await ctx.db.find(TripStopTimeEntity, {
    where: { tripId },
    order: { seq: 'ASC' },
  });
  return kept.length > 0
    ? kept
    : stopTimesOf(await readTrackedTrip(ctx, caller, tripId));
}

export async function readTripRecord(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Sendable<TripRecord>> {
  const trip = await readAdminTrip(ctx, caller, id);
  const [passengers, visits] = await Promise.all([
    readPassengers(ctx, id),
    readVisits(ctx, caller, id),
  ]);
  const stops = visits.map((visit, index): Sendable<StopTime> => ({
    stopId: visit.stopId,
    name: visit.stopName,
    scheduledAt: visit.plannedAt,
    actualAt: index === 0 ? visit.leftAt : visit.arrivedAt,
  }));
  return { ...trip, passengers, stops };
}
