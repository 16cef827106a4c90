// Cancels scheduled trips with their bookings.

import type { TripCancellation } from '@shiftline/shared/contracts/admin/trips';
import { canBecome } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf, onlyIdOf } from '../../lib/collections';
import { conflict, notFound } from '../../lib/refusal';
import { nameRiders, nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockWithDisplaced, reseatFrom } from '../bookings/adminBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import { seatRefusal } from '../bookings/seatRefusals';
import type { Context, Tenant, Tx } from '../context';
import { transactional } from '../transactional';

/** The trips have to be scheduled and locked. Returns the seats that went. */
export async function callOffTrips(
  tx: Tx,
  tenant: Tenant,
  trips: readonly TripEntity[],
  { cancelledByHand }: Pick<TripEntity, 'cancelledByHand'>
) {
  if (trips.length === 0) return [];
  const tripIds = idsOf(trips);
  await tx.db.update(
    TripEntity,
    { id: Any(tripIds) },
    { status: 'cancelled', cancelledByHand, cancelledAt: tx.clock.now() }
  );
  const seats = await releaseBookings(tx, tenant, { tripIds }, 'trip');
  tx.record(tenant, 'tripsCancelled', trips);
  return seats;
}

/** Of the chosen trips that were found, returns those still to cancel. */
export async function checkCancellation(
  ctx: Context,
  tenant: Tenant,
  chosen: readonly TripEntity[],
  { tripIds, displaced = [] }: TripCancellation
) {
  if (chosen.length < new Set(tripIds).size) throw notFound('trip');
  if (displaced.some(({ toTripId }) => toTripId && tripIds.includes(toTripId)))
    throw seatRefusal('trip_cancelled');
  const trips = chosen.filter(({ status }) => status !== 'cancelled');
  const started = trips.filter(({ status }) => !canBecome(status, 'cancelled'));
  if (started.length > 0)
    throw conflict('trip_started.cancel', {
      trips: await nameTrips(ctx, tenant, idsOf(started)),
    });
  return trips;
}

/** All or none. Those that are cancelled already are passed over. */
export const cancelTrips = transactional(
  async (tx, caller, { tripIds, displaced = [] }: TripCancellation) => {
    const withTargets = await lockWithDisplaced(tx, caller, tripIds, displaced);
    const locked = withTargets.filter(({ id }) => tripIds.includes(id));
    const trips = await checkCancellation(tx, caller, locked, {
      tripIds,
      displaced,
    });

    await reseatFrom(tx, caller, tripIds, displaced);
    const seats = await callOffTrips(tx, caller, trips, {
      cancelledByHand: true,
    });
    if (trips.length > 0)
      await recordActivity(
        tx,
        caller,
        seats.length > 0 ? 'trip.cancelledWithSeats' : 'trip.cancelled',
        onlyIdOf(trips),
        {
          riders: await nameRiders(tx, seats),
          trips: await nameTrips(tx, caller, idsOf(trips)),
        }
      );
    return { cancelled: trips.length };
  }
);
