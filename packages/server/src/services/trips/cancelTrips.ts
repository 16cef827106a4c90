// Cancels scheduled trips with their bookings, and tells riders and drivers.

import { canBecome } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { conflict, notFound } from '../../lib/refusal';
import { lockTrips } from '../bookings/lockTrips';
import { tellDrivers } from '../notifications/tripNotices';
import { nameTrips } from '../activity/names';
import { revokeSeats } from '../bookings/revokeSeats';

/** The trips have to be scheduled and locked. */
export async function callOffTrips(
  tx: Tx,
  caller: Caller,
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
  await revokeSeats(tx, caller, { tripIds }, 'trip');
  await tellDrivers(tx, caller, trips, {
    kind: 'trip_cancelled',
    tripRuns: false,
  });
  tx.publish({ adminsOf: caller.orgId }, 'trips:changed', null);
}

/** All or none. Those that are cancelled already are passed over. */
export const cancelTrips = (
  ctx: Context,
  caller: Caller,
  tripIds: readonly string[]
) =>
  inTransaction(ctx, async tx => {
    const locked = await lockTrips(tx, caller, tripIds);
    if (locked.length < new Set(tripIds).size) throw notFound('Trip');
    const trips = locked.filter(({ status }) => status !== 'cancelled');

    const started = trips.filter(
      ({ status }) => !canBecome(status, 'cancelled')
    );
    if (started.length > 0)
      throw conflict(
        'trip_started',
        `A trip that has started can’t be cancelled: ${await nameTrips(tx, caller, idsOf(started))}`
      );

    await callOffTrips(tx, caller, trips, { cancelledByHand: true });
    if (trips.length > 0)
      await recordActivity(tx, caller, {
        subject: 'trip',
        subjectId: trips.length === 1 ? trips[0]?.id : undefined,
        summary: `Cancelled ${await nameTrips(tx, caller, idsOf(trips))}`,
      });
    return { cancelled: trips.length };
  });
