// All about one trip: its passengers, and its planned and actual stop times.

import type {
  AdminPassenger,
  StopTime,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { BookingEntity } from '../../db/entities/Booking';
import { TripStopTimeEntity } from '../../db/entities/TripStopTime';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context, Sendable } from '../context';
import { stopTimesOf } from '../tracking/stopTimes';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { readAdminTrip } from './adminTrips';

/** A rider who cancelled and booked again is listed once, with the seat. */
const readPassengers = ({ db }: Context, tripId: string) =>
  db
    .createQueryBuilder(BookingEntity, 'b')
    .innerJoin(UserEntity, 'rider', 'rider.id = b.riderId')
    .select('b.id AS "bookingId", "riderId", "fullName", email, "noMailbox"')
    .addSelect('"staffNumber", mobile')
    .addSelect(
      'status, source, "stopId", "stopName", "pickupAt", "checkedInAt"'
    )
    .addSelect('"dropOffStopId", "destinationName", "checkInMethod"')
    .addSelect('excused, "cancelCause"')
    .addSelect(
      `b.status = 'cancelled' AND EXISTS (SELECT FROM bookings other
        WHERE other."riderId" = b.riderId AND other."shiftDate" = b.shiftDate
          AND other.direction = b.direction AND ${isActiveSql('other')})`,
      'rebooked'
    )
    .where(
      `b.id IN (SELECT DISTINCT ON ("riderId") id FROM bookings WHERE "tripId" = :tripId
        ORDER BY "riderId", status = 'cancelled', "createdAt" DESC)`,
      { tripId }
    )
    .orderBy(`status = 'cancelled', "pickupAt", "fullName"`)
    .getRawMany<Omit<Sendable<AdminPassenger>, 'busLeftAt'>>();

/** A finished trip keeps the stops that it had. An open one has the route's. */
async function readStopTimes(ctx: Context, caller: Caller, tripId: string) {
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
  const [seats, visits] = await Promise.all([
    readPassengers(ctx, id),
    readStopTimes(ctx, caller, id),
  ]);
  const stops = visits.map((visit, index): Sendable<StopTime> => ({
    stopId: visit.stopId,
    name: visit.stopName,
    scheduledAt: visit.plannedAt,
    actualAt: index === 0 ? visit.leftAt : visit.arrivedAt,
  }));
  const passengers = seats.map(seat => ({
    ...seat,
    busLeftAt:
      visits.find(({ stopId }) => stopId === seat.stopId)?.leftAt ?? null,
  }));
  return { ...trip, passengers, stops };
}
