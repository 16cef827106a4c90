// Takes trips' locks in id order. Whoever changes a trip or its seats holds it.

import { isActivePassenger } from '@shiftline/shared/rules/roles';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { conflict, found } from '../../lib/refusal';
import type { Tenant, Tx } from '../context';

/** The trips as they are under the lock. Unknown ids are left out. */
export const lockTrips = (
  tx: Tx,
  { orgId }: Tenant,
  tripIds: readonly string[]
): Promise<TripEntity[]> =>
  tx.db.find(TripEntity, {
    where: { orgId, id: Any([...new Set(tripIds)]) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });

export async function lockTrip(
  tx: Tx,
  tenant: Tenant,
  tripId: string
): Promise<TripEntity> {
  const [trip] = await lockTrips(tx, tenant, [tripId]);
  return found(trip, 'trip');
}

/** Nobody else can book them or move their seats until the commit. */
export const lockUser = ({ db }: Tx, { orgId }: Tenant, id: string) =>
  db.findOne(UserEntity, {
    where: { id, orgId },
    lock: { mode: 'for_no_key_update' },
  });

/** Also refuses anyone who can't ride. */
export async function lockRider(
  tx: Tx,
  { orgId }: Tenant,
  id: string
): Promise<UserEntity> {
  const user = found(await lockUser(tx, { orgId }, id), 'user');
  if (!isActivePassenger(user)) throw conflict('not_a_rider');
  return user;
}

/** Their riders, then their trips along with any that they may move to. */
export async function lockSeats(
  tx: Tx,
  tenant: Tenant,
  bookingIds: readonly string[],
  otherTripIds: readonly string[]
) {
  const seats = await tx.db
    .createQueryBuilder(BookingEntity, 'seat')
    .innerJoin(UserEntity, 'rider', 'rider.id = seat.riderId')
    .select('seat.tripId', 'tripId')
    .where({ orgId: tenant.orgId, id: Any(bookingIds) })
    .orderBy('rider.id')
    .setLock('pessimistic_read', undefined, ['rider'])
    .getRawMany<{ tripId: string }>();
  const tripIds = seats.map(({ tripId }) => tripId);
  return lockTrips(tx, tenant, [...tripIds, ...otherTripIds]);
}
