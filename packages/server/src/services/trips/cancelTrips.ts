// Cancels scheduled trips with their bookings.

import { canBecome } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf, onlyIdOf } from '../../lib/collections';
import { conflict, notFound } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockTrips } from '../bookings/lockTrips';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Tenant, Tx } from '../context';
import { transactional } from '../transactional';

/** The trips have to be scheduled and locked. */
export async function callOffTrips(
  tx: Tx,
  tenant: Tenant,
  trips: readonly TripEntity[],
  { cancelledByHand }: Pick<TripEntity, 'cancelledByHand'>
): Promise<void> {
  if (trips.length === 0) return;
  const tripIds = idsOf(trips);
  await tx.db.update(
    TripEntity,
    { id: Any(tripIds) },
    { status: 'cancelled', cancelledByHand }
  );
  await releaseBookings(tx, tenant, { tripIds }, 'trip');
  tx.record(tenant, 'tripsCancelled', trips);
}

/** All or none. Those that are cancelled already are passed over. */
export const cancelTrips = transactional(
  async (tx, caller, tripIds: readonly string[]) => {
    const locked = await lockTrips(tx, caller, tripIds);
    if (locked.length < new Set(tripIds).size) throw notFound('trip');
    const trips = locked.filter(({ status }) => status !== 'cancelled');

    const started = trips.filter(
      ({ status }) => !canBecome(status, 'cancelled')
    );
    if (started.length > 0)
      throw conflict('trip_started.cancel', {
        trips: await nameTrips(tx, caller, idsOf(started)),
      });

    await callOffTrips(tx, caller, trips, { cancelledByHand: true });
    if (trips.length > 0)
      await recordActivity(tx, caller, 'trip.cancelled', onlyIdOf(trips), {
        trips: await nameTrips(tx, caller, idsOf(trips)),
      });
    return { cancelled: trips.length };
  }
);
