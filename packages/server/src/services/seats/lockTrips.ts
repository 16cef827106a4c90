// Takes trips' locks in id order. Whoever changes a trip or its seats holds it.

import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import type { Tenant, Tx } from '../context';
import { found } from '../refusal';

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
