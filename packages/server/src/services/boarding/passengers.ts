// A trip's passenger list, for its driver and admins.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import { Not, type FindOptionsWhere } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { isoText } from '../../db/statement';
import { found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { requireCrew } from '../tracking/tripGuards';
import { namesakeHint } from './checkIn.sql';

export async function readCrewTrip(
  { db }: Context,
  caller: Caller,
  id: string
) {
  const { orgId } = caller;
  const trip = found(await db.findOneBy(TripEntity, { id, orgId }), 'trip');
  requireCrew(caller, trip);
  return trip;
}

const readPassengers = (
  { db }: Context,
  where: FindOptionsWhere<BookingEntity>
) =>
  db
    .createQueryBuilder(BookingEntity, 'b')
    .innerJoin(UserEntity, 'rider', 'rider.id = b.riderId')
    .select('b.id AS "bookingId", "riderId", "fullName", "stopId", status')
    .addSelect([
      '"dropOffStopId", "checkInMethod"',
      isoText('b', 'checkedInAt'),
    ])
    .addSelect(namesakeHint('rider'))
    .where(where)
    .orderBy('"pickupAt", "fullName", b.id')
    .getRawMany<Passenger>();

export async function listPassengers(
  ctx: Context,
  caller: Caller,
  tripId: string
): Promise<Passenger[]> {
  await readCrewTrip(ctx, caller, tripId);
  return readPassengers(ctx, { tripId, status: Not('cancelled') });
}

export const readPassenger = async (ctx: Context, id: string) =>
  found((await readPassengers(ctx, { id }))[0], 'booking');

export function publishAttendance(
  { publish }: Context,
  trip: Pick<TripEntity, 'id' | 'orgId' | 'driverId'>,
  passenger: Passenger
): void {
  publish(
    { userIds: [trip.driverId, passenger.riderId], adminsOf: trip.orgId },
    'trip:attendance',
    { tripId: trip.id, passenger }
  );
}
