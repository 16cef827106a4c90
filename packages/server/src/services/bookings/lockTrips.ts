// Takes trips' locks in id order. Whoever changes a trip or its seats holds it.

import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import { found } from '../../lib/refusal';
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
  return found(trip, 'Trip');
}

/** Their riders, then their trips along with any that they may move to. */
export async function lockSeats(
  tx: Tx,
  tenant: Tenant,
  bookingIds: readonly string[],
  otherTripIds: readonly string[]
) {
  const seats = await queryRows<{ tripId: string }>(
    tx.db,
    `SELECT b."tripId" FROM bookings b JOIN users rider ON rider.id = b."riderId"
     WHERE b."orgId" = $1 AND b.id = ANY($2)
     ORDER BY rider.id FOR SHARE OF rider`,
    [tenant.orgId, bookingIds]
  );
  const tripIds = seats.map(({ tripId }) => tripId);
  return lockTrips(tx, tenant, [...tripIds, ...otherTripIds]);
}
