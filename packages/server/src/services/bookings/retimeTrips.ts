// Carries a changed departure or stop into open trips and their bookings.

import { idsOf } from '../../lib/collections';
import type { Handler, Tenant, Tx } from '../context';
import type { Facts } from '../facts';
import { lockComingTrips } from '../network/comingWork';
import { planSeats } from '../network/planSeats';
import { differences } from '../notifications/differences';
import { tripAudience } from '../notifications/tripEvents';
import { updateTripTimes } from './bookings.sql';
import { MOVED_BY_ADMIN, placeBookings, seatedOrThrow } from './placeBookings';

/** The trips have to be locked. Returns the seats that changed. */
export async function retimeTrips(
  tx: Tx,
  { orgId }: Tenant,
  tripIds: readonly string[]
): Promise<Facts['seatsChanged'][]> {
  const seats = await updateTripTimes(tx.db, { orgId, tripIds });
  tx.record(
    { orgId },
    'tripsTouched',
    tripIds.map(id => ({ id }))
  );
  return seats.flatMap(({ bookingId, riderId, tripId, ...values }) => {
    const changes = differences(values);
    return changes.length > 0 ? { bookingId, riderId, tripId, changes } : [];
  });
}

export const moveSeatsToNewStops: Handler<'stopsChanged'> = async (
  tx,
  tenant,
  edits
) => {
  for (const { route, plan } of edits) {
    const tripIds = idsOf(
      await lockComingTrips(tx, tenant, { routeId: route.id })
    );
    const seats = await planSeats(tx, tenant, route, plan);
    const moves = seats.flatMap(({ move }) => move ?? []);
    const policy = { ...MOVED_BY_ADMIN, keepSource: true };
    (await placeBookings(tx, tenant, moves, policy)).forEach(seatedOrThrow);
    await retimeTrips(tx, tenant, tripIds);

    // Phones read a route's stops along with the account.
    tx.publish(
      await tripAudience(tx, tenant, tripIds),
      'account:changed',
      null
    );
    const changed = seats.flatMap(({ seat, changes }) =>
      changes ? { ...seat, bookingId: seat.id, changes } : []
    );
    tx.record(tenant, 'seatsChanged', changed);
  }
};
