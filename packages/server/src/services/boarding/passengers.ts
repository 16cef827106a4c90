// A trip's passenger list, for its driver and admins.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import { TripEntity } from '../../db/entities/Trip';
import { prepared } from '../../db/sql';
import { isoText } from '../../db/statement';
import { found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { requireCrew } from '../tracking/tripGuards';

const passengersWhere = (name: string, condition: string) =>
  prepared<Passenger>(
    name,
    `SELECT b.id AS "bookingId", b."riderId", u."fullName", b."stopId",
       b."dropOffStopId", b.status, b."checkInMethod",
       ${isoText('b', 'checkedInAt')}
     FROM bookings b JOIN users u ON u.id = b."riderId"
     WHERE b."orgId" = $1 AND b.status <> 'cancelled' AND ${condition}
     ORDER BY b."pickupAt", u."fullName", b.id`
  );

const ofTrip = passengersWhere('passengers', 'b."tripId" = $2');
const ofBooking = passengersWhere('passenger', 'b.id = $2');

export async function listPassengers(
  { db }: Context,
  caller: Caller,
  tripId: string
): Promise<Passenger[]> {
  const { orgId } = caller;
  const trip = await db.findOneBy(TripEntity, { id: tripId, orgId });
  requireCrew(caller, found(trip, 'trip'));
  return ofTrip(db, [orgId, tripId]);
}

export async function readPassenger(
  { db }: Context,
  { orgId }: Caller,
  bookingId: string
): Promise<Passenger> {
  const [passenger] = await ofBooking(db, [orgId, bookingId]);
  return found(passenger, 'booking');
}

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
