// Takes, in order, the locks that moving or releasing bookings needs.

import { queryRows } from '../../db/sql';
import type { Tenant, Tx } from '../context';
import { lockTrips } from './lockTrips';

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
