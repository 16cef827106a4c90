// Cancels booked seats. A rider who is on board keeps theirs.

import type { CancelCause } from '@shiftline/shared/contracts/bookings';
import { isTripOver } from '@shiftline/shared/rules/trips';
import { Any, In, type FindOptionsWhere } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { idsOf } from '../../lib/collections';
import type { Tenant, Tx } from '../context';
import type { Facts } from '../facts';
import { recordRoomChanged } from '../network/comingWork';
import { lockTrips } from './lockTrips';

/**
 * `tripIds` takes in no-shows, for a trip that is cut short after its end.
 * `riderIds` means those riders' seats on trips that aren't over.
 */
type SeatFilter =
  { bookingIds: string[] } | { tripIds: string[] } | { riderIds: string[] };

function conditionOf(filter: SeatFilter): FindOptionsWhere<BookingEntity> {
  if ('bookingIds' in filter) return { id: Any(filter.bookingIds) };
  if ('tripIds' in filter)
    return { tripId: Any(filter.tripIds), status: In(['booked', 'no_show']) };
  return { riderId: Any(filter.riderIds) };
}

export async function releaseBookings(
  tx: Tx,
  { orgId }: Tenant,
  filter: SeatFilter,
  cause: CancelCause
): Promise<Facts['seatsReleased'][]> {
  const now = tx.clock.now();
  const where = { status: 'booked' as const, ...conditionOf(filter), orgId };
  const tripIds =
    'tripIds' in filter
      ? filter.tripIds
      : (await tx.db.findBy(BookingEntity, where)).map(({ tripId }) => tripId);
  const trips = await lockTrips(tx, { orgId }, tripIds);
  if ('riderIds' in filter)
    where.tripId = Any(idsOf(trips.filter(trip => !isTripOver(trip, now))));

  const { raw: released } = await tx.db
    .createQueryBuilder()
    .update(BookingEntity)
    .set({ status: 'cancelled', cancelledAt: now, cancelCause: cause })
    .where(where)
    .returning('id AS "bookingId", "riderId", "tripId", "cancelCause" AS cause')
    .execute();
  recordRoomChanged(tx, { orgId }, trips);
  tx.record({ orgId }, 'seatsReleased', released);
  return released;
}
